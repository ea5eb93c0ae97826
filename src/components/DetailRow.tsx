import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {RowIcon} from './RowIcon';

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string;
}

export const DetailRow = ({icon, label, value}: DetailRowProps) => (
  <View accessible style={styles.row}>
    <RowIcon icon={icon} />
    <View style={styles.text}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.gap,
  },
  text: {flex: 1},
});
