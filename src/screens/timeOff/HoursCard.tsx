import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {TimeRange} from '../../api';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {useLocale} from '../../context/LocaleProvider';
import {spacing} from '../../theme';
import {capitalizeFirstLetter} from '../../utils/text';
import {formatDate} from '../../utils/timeFormat';
import {AddRangeButton} from '../availability/AddRangeButton';
import {RangesEditor} from '../availability/RangesEditor';
import {formatRanges} from './overrideText';

interface HoursCardProps {
  date: string;
  ranges: TimeRange[];
  /** The weekly hours that `ranges` replace. */
  weeklyRanges: TimeRange[];
  onChange: (ranges: TimeRange[]) => void;
}

export const HoursCard = ({
  date,
  ranges,
  weeklyRanges,
  onChange,
}: HoursCardProps) => {
  const {t} = useTranslation('timeOff');
  const locale = useLocale();
  const dayName = formatDate(date, 'long', locale);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText role="heading" variant="bodyStrong">
            {capitalizeFirstLetter(dayName)}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {weeklyRanges.length > 0
              ? t('usualHours', {hours: formatRanges(weeklyRanges, locale)})
              : t('usuallyOff')}
          </AppText>
        </View>
        <AddRangeButton dayName={dayName} ranges={ranges} onChange={onChange} />
      </View>
      <RangesEditor dayName={dayName} ranges={ranges} onChange={onChange} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingBottom: spacing.sm},
  header: {flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.gap},
  title: {flex: 1},
});
