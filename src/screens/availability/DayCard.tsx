import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {AvailabilityDay, TimeRange} from '../../api';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Toggle} from '../../components/Toggle';
import {useStyles} from '../../context/AppThemeProvider';
import {useLocale} from '../../context/LocaleProvider';
import {spacing, type Theme} from '../../theme';
import {capitalizeFirstLetter} from '../../utils/text';
import {AddRangeButton} from './AddRangeButton';
import {CopyDayButton} from './CopyDayButton';
import {hasOverlap} from './ranges';
import {RangesEditor} from './RangesEditor';
import {formatWeekday, getActiveRanges} from './week';

interface DayCardProps {
  day: AvailabilityDay;
  onToggle: () => void;
  onChangeRanges: (ranges: TimeRange[]) => void;
  onCopy: (weekdays: number[]) => void;
}

export const DayCard = ({
  day,
  onToggle,
  onChangeRanges,
  onCopy,
}: DayCardProps) => {
  const {t} = useTranslation('availability');
  const styles = useStyles(createStyles);
  const dayName = formatWeekday(day.weekday, useLocale());
  const ranges = getActiveRanges(day);

  return (
    <Card style={[styles.card, hasOverlap(ranges) && styles.invalidCard]}>
      <View style={styles.header}>
        <View>
          <AppText role="heading" variant="bodyStrong">
            {capitalizeFirstLetter(dayName)}
          </AppText>
          {day.dayOff && (
            <AppText variant="label" color="textSecondary">
              {t('day.off')}
            </AppText>
          )}
        </View>
        <View style={styles.controls}>
          {!day.dayOff && (
            <>
              <CopyDayButton day={day} onCopy={onCopy} />
              <AddRangeButton
                dayName={dayName}
                ranges={ranges}
                onChange={onChangeRanges}
              />
            </>
          )}
          <Toggle
            label={t('day.toggle', {day: dayName})}
            isOn={!day.dayOff}
            onChange={onToggle}
          />
        </View>
      </View>
      {!day.dayOff && (
        <RangesEditor
          dayName={dayName}
          ranges={ranges}
          onChange={onChangeRanges}
        />
      )}
    </Card>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    card: {
      paddingVertical: spacing.sm,
      borderWidth: 1,
      borderColor: colors.surface,
    },
    invalidCard: {borderColor: colors.error},
    header: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
    controls: {flexDirection: 'row', marginStart: 'auto'},
  });
