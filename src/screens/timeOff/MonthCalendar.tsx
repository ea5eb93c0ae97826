import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {useLocale} from '../../context/LocaleProvider';
import {MAX_BAR_FONT_SCALE, sizes, spacing} from '../../theme';
import {formatDate} from '../../utils/timeFormat';
import {WEEKDAYS} from '../availability/week';
import {CalendarLegend} from './CalendarLegend';
import {type DateRange, includesDate} from './dateRange';
import {DayCell} from './DayCell';
import {getMonth, listWeeks} from './month';
import {MonthHeader} from './MonthHeader';
import {useMonthBookings} from './useMonthBookings';

interface MonthCalendarProps {
  today: string;
  selection: DateRange | null;
  /** The dates of other overrides, which cannot be selected. */
  plannedRanges: DateRange[];
  onSelectDate: (date: string) => void;
}

/** On a narrower screen the card also fills the gutters, to keep its touch targets large. */
const MIN_WIDTH_WITH_GUTTERS =
  WEEKDAYS.length * sizes.touchTarget + 2 * spacing.gutter;

export const MonthCalendar = ({
  today,
  selection,
  plannedRanges,
  onSelectDate,
}: MonthCalendarProps) => {
  const locale = useLocale();
  const {width} = useWindowDimensions();
  const [month, setMonth] = useState(
    getMonth(
      selection && selection.startDate > today ? selection.startDate : today,
    ),
  );
  const bookings = useMonthBookings(month);
  const weeks = listWeeks(month);

  const countBookings = (date: string): number =>
    bookings.filter(({serviceDate}) => serviceDate === date).length;
  const isPlanned = (date: string): boolean =>
    plannedRanges.some(range => includesDate(range, date));

  return (
    <Card
      style={[
        styles.card,
        width < MIN_WIDTH_WITH_GUTTERS && styles.fullWidthCard,
      ]}>
      <MonthHeader
        month={month}
        minMonth={getMonth(today)}
        onChange={setMonth}
      />
      <View aria-hidden style={[styles.row, styles.initials]}>
        {weeks[0]?.map(date => (
          <AppText
            key={date}
            variant="captionStrong"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.column}>
            {formatDate(date, 'weekdayInitial', locale)}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.row}>
          {week.map(date => (
            <View key={date} style={styles.column}>
              {getMonth(date) === month && (
                <DayCell
                  date={date}
                  today={today}
                  selection={selection}
                  isPlanned={isPlanned(date)}
                  bookingCount={countBookings(date)}
                  onPress={() => onSelectDate(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
      <CalendarLegend />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingHorizontal: spacing.xs, paddingVertical: spacing.xs},
  fullWidthCard: {marginHorizontal: -spacing.gutter, borderRadius: 0},
  row: {flexDirection: 'row'},
  initials: {paddingBottom: spacing.xs},
  column: {flex: 1},
});
