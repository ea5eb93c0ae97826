import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Card} from '../../components/Card';
import {LoadError} from '../../components/LoadError';
import {StatusMessage} from '../../components/StatusMessage';
import {useLocale} from '../../context/LocaleProvider';
import {spacing} from '../../theme';
import {BarChart} from './BarChart';
import {Breakdowns} from './Breakdowns';
import {FigureCards} from './FigureCards';
import {buildMetrics} from './metrics';
import {getPeriod, getPreviousPeriod, type Period} from './period';
import {PeriodHeader} from './PeriodHeader';
import {ChartSkeleton, FiguresSkeleton} from './SummarySkeleton';
import type {useWorkSummary} from './useWorkSummary';

interface PeriodReportProps {
  query: ReturnType<typeof useWorkSummary>;
  period: Period;
  today: string;
  spaId?: string;
  onChangePeriod: (period: Period) => void;
}

export const PeriodReport = ({
  query,
  period,
  today,
  spaId,
  onChangePeriod,
}: PeriodReportProps) => {
  const {t} = useTranslation('workSummary');
  const navigation = useNavigation();
  const locale = useLocale();
  const [metricId, setMetricId] = useState<string>();

  // `query.data` would be the previous period's summary until this one arrives.
  const summary = query.currentData;
  const isLoading = !summary && !query.error;
  const metrics = summary?.servedCount ? buildMetrics(summary, locale) : [];
  const metric = metrics.find(({id}) => id === metricId) ?? metrics[0];

  const handleSelectDate = (date: string): void =>
    period.unit === 'year'
      ? onChangePeriod(getPeriod('month', date))
      : navigation.navigate('DayBookings', {date, spaId});

  return (
    <>
      <Card style={styles.chartCard}>
        <PeriodHeader
          period={period}
          today={today}
          headline={
            summary &&
            metric && {label: metric.label, value: metric.formatValue(summary)}
          }
          onChangePeriod={onChangePeriod}
        />
        {isLoading && <ChartSkeleton />}
        {summary?.servedCount === 0 && (
          <StatusMessage
            icon="chart-bar"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t(`empty.action.${period.unit}`),
              variant: 'tonal',
              onPress: () => onChangePeriod(getPreviousPeriod(period)),
            }}
          />
        )}
        {summary && metric && (
          <BarChart
            summary={summary}
            metric={metric}
            period={period}
            today={today}
            onSelectDate={handleSelectDate}
          />
        )}
      </Card>
      {!summary &&
        (isLoading ? <FiguresSkeleton /> : <LoadError query={query} />)}
      {summary && metric && (
        <>
          <FigureCards
            totals={summary}
            metrics={metrics}
            selectedMetricId={metric.id}
            onSelect={setMetricId}
          />
          <Breakdowns summary={summary} metric={metric} isForAllSpas={!spaId} />
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  chartCard: {gap: spacing.sm, padding: spacing.sm},
});
