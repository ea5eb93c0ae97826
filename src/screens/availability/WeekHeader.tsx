import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {formatDuration} from '../../i18n/duration';
import {spacing} from '../../theme';

interface WeekHeaderProps {
  totalMinutes: number;
}

export const WeekHeader = ({totalMinutes}: WeekHeaderProps) => {
  const {t} = useTranslation('availability');
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading">
        {t('week.title')}
      </AppText>
      <AppText aria-live="polite" variant="label" color="textSecondary">
        {t('week.total', {duration: formatDuration(totalMinutes)})}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    paddingVertical: spacing.xs,
  },
});
