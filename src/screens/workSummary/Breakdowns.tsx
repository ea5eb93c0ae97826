import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {WorkGroup, WorkSummary} from '../../api';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Meter} from '../../components/Meter';
import {useLocale} from '../../context/LocaleProvider';
import {useAppSelector} from '../../store/hooks';
import {selectApprovedSpas} from '../../store/selectors';
import {spacing} from '../../theme';
import {formatShortMoney} from '../../utils/money';
import {joinDetails} from '../../utils/text';
import type {Metric} from './metrics';

interface BreakdownsProps {
  summary: WorkSummary;
  metric: Metric;
  isForAllSpas: boolean;
}

interface BreakdownCardProps {
  title: string;
  groups: (WorkGroup & {name: string})[];
  metric: Metric;
}

export const Breakdowns = ({
  summary,
  metric,
  isForAllSpas,
}: BreakdownsProps) => {
  const {t} = useTranslation('workSummary');
  const spas = useAppSelector(selectApprovedSpas);
  const serviceGroups = summary.services.map(group => ({
    ...group,
    name: group.key,
  }));
  const spaGroups = spas.flatMap(({id, name}) => {
    const group = summary.spas.find(({key}) => key === id);
    return group ? [{...group, name}] : [];
  });

  return (
    <>
      <BreakdownCard
        title={t('byService')}
        groups={serviceGroups}
        metric={metric}
      />
      {isForAllSpas && spas.length > 1 && (
        <BreakdownCard title={t('bySpa')} groups={spaGroups} metric={metric} />
      )}
    </>
  );
};

const BreakdownCard = ({title, groups, metric}: BreakdownCardProps) => {
  const {t} = useTranslation('workSummary');
  const locale = useLocale();
  const maxValue = Math.max(...groups.map(metric.getValue));
  const rows = groups
    .map(group => ({
      key: group.key,
      name: group.name,
      value: metric.getValue(group),
      // Every currency is stated, although the meter draws only the selected one.
      text: metric.isRevenue
        ? joinDetails(
            ...group.revenue.map(total => formatShortMoney(total, locale)),
          )
        : metric.formatValue(group),
    }))
    .sort((first, second) => second.value - first.value);

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      {rows.map(({key, name, value, text}) => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={t('figure', {label: name, value: text})}
          style={styles.row}>
          <View style={styles.labels}>
            <AppText variant="label" color="textSecondary">
              {name}
            </AppText>
            <AppText variant="labelStrong">{text}</AppText>
          </View>
          {value > 0 && <Meter fraction={value / maxValue} />}
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.gap},
  row: {gap: spacing.xs},
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
  },
});
