import {StyleSheet, View} from 'react-native';

import {useStyles} from '../context/AppThemeProvider';
import {radii, type Theme} from '../theme';

interface MeterProps {
  /** From 0 to 1. */
  fraction: number;
}

/** A decorative horizontal bar. The text beside it states the value. */
export const Meter = ({fraction}: MeterProps) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.track}>
      <View style={[styles.fill, {width: `${fraction * 100}%`}]} />
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    track: {
      height: 6,
      overflow: 'hidden',
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    fill: {
      height: '100%',
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
  });
