import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {useStyles} from '../../context/AppThemeProvider';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {radii, spacing, type Theme, TRANSITION_DURATION_MS} from '../../theme';

interface PinDotsProps {
  digitCount: number;
  /** The dots shake each time this becomes true. */
  hasError: boolean;
}

export const PIN_LENGTH = 4;

const SHAKE_OFFSETS = [-12, 12, -6, 0];
const SHAKE_STEP_MS = TRANSITION_DURATION_MS / SHAKE_OFFSETS.length;

export const PinDots = ({digitCount, hasError}: PinDotsProps) => {
  const {t} = useTranslation('appLock');
  const styles = useStyles(createStyles);
  const translateX = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{translateX: translateX.get()}],
  }));
  const label = t('pin.progress', {digitCount, pinLength: PIN_LENGTH});
  useAnnouncement(digitCount > 0 ? label : undefined);

  useEffect(() => {
    if (hasError) {
      const steps = SHAKE_OFFSETS.map(offset =>
        withTiming(offset, {duration: SHAKE_STEP_MS}),
      );
      translateX.set(withSequence(...steps));
    }
  }, [hasError, translateX]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={label}
      style={[styles.row, shakeStyle]}>
      {Array.from({length: PIN_LENGTH}, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < digitCount && styles.filled]}
        />
      ))}
    </Animated.View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignSelf: 'center',
      gap: 20,
      marginTop: spacing.sm,
    },
    dot: {
      width: 16,
      height: 16,
      borderWidth: 2,
      borderColor: colors.onBrand,
      borderRadius: radii.pill,
    },
    filled: {backgroundColor: colors.onBrand},
  });
