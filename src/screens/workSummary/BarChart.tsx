import {useTranslation} from 'react-i18next';
import {type DimensionValue, StyleSheet, View} from 'react-native';

import type {WorkSummary} from '../../api';
import {AppText} from '../../components/AppText';
import {useLocale} from '../../context/LocaleProvider';
import {spacing} from '../../theme';
import {getWeekday} from '../../utils/spaTime';
import {formatDate} from '../../utils/timeFormat';
import {Bar, BarLabel} from './Bar';
import {formatBarValue, type Metric, ZERO_TOTALS} from './metrics';
import {getPeriod, listBarDates, type Period} from './period';
import {formatAxisLabel} from './periodFormat';

interface BarChartProps {
  summary: WorkSummary;
  metric: Metric;
  period: Period;
  today: string;
  onSelectDate: (date: string) => void;
}

// A month and a year wrap into rows on one scale, which keeps each bar wide enough to tap.
const LAYOUTS = {
  week: {columnCount: 7, maxBarHeight: 120},
  month: {columnCount: 7, maxBarHeight: 30},
  year: {columnCount: 6, maxBarHeight: 72},
};

// Just under 100, so that rounding cannot push the last column into the next row.
const ROW_WIDTH_PERCENT = 99.9;

export const BarChart = ({
  summary,
  metric,
  period,
  today,
  onSelectDate,
}: BarChartProps) => {
  const {t} = useTranslation('workSummary');
  const locale = useLocale();

  const isYear = period.unit === 'year';
  const groups = isYear ? summary.months : summary.days;
  const currentDate = isYear ? getPeriod('month', today).from : today;
  const maxValue = Math.max(...groups.map(metric.getValue));
  const {columnCount, maxBarHeight} = LAYOUTS[period.unit];
  const getWidth = (columnSpan: number): DimensionValue =>
    `${(columnSpan * ROW_WIDTH_PERCENT) / columnCount}%`;

  const renderBar = (date: string) => {
    const totals = groups.find(({key}) => key === date) ?? ZERO_TOTALS;
    const value = metric.getValue(totals);
    return (
      <Bar
        key={date}
        width={getWidth(1)}
        height={value > 0 ? (value / maxValue) * maxBarHeight : 0}
        valueLabel={formatBarValue(value, locale)}
        axisLabel={formatAxisLabel(date, period.unit, locale)}
        accessibilityLabel={t('datedFigure', {
          date: formatDate(date, isYear ? 'monthWithYear' : 'long', locale),
          label: metric.label,
          value: metric.formatValue(totals),
        })}
        isCurrent={date === currentDate}
        isDisabled={date > today && totals.servedCount === 0}
        onPress={() => onSelectDate(date)}
      />
    );
  };

  return (
    <View style={styles.chart}>
      <View style={styles.grid}>
        {period.unit === 'month' && (
          <>
            {listBarDates(getPeriod('week', today)).map(date => (
              <View key={date} aria-hidden style={{width: getWidth(1)}}>
                <BarLabel>{formatAxisLabel(date, 'week', locale)}</BarLabel>
              </View>
            ))}
            <View style={{width: getWidth(getWeekday(period.from))}} />
          </>
        )}
        {listBarDates(period).map(renderBar)}
      </View>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t(isYear ? 'chartHint.month' : 'chartHint.day')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {gap: spacing.gap, paddingBottom: spacing.xs},
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.gap},
});
