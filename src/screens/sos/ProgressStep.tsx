import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useLocale} from '../../context/LocaleProvider';
import {spacing} from '../../theme';
import {formatTime} from '../../utils/timeFormat';

const STATUS_ICONS = {
  done: {name: 'check-circle', color: 'success'},
  pending: {name: 'progress-clock', color: 'warning'},
  skipped: {name: 'minus-circle-outline', color: 'textSecondary'},
} satisfies Record<string, ComponentProps<typeof Icon>>;

export interface ProgressStepProps {
  status: keyof typeof STATUS_ICONS;
  label: string;
  completedAt?: string;
}

export const ProgressStep = ({
  status,
  label,
  completedAt,
}: ProgressStepProps) => {
  const locale = useLocale();
  return (
    <View accessible style={styles.row}>
      <Icon {...STATUS_ICONS[status]} size={22} />
      <View style={styles.text}>
        <AppText variant="labelStrong">{label}</AppText>
        {completedAt ? (
          <AppText variant="label" color="textSecondary">
            {formatTime(Date.parse(completedAt), locale.timeZone, locale)}
          </AppText>
        ) : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
