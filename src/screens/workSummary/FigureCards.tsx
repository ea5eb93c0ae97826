import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useStyles} from '../../context/AppThemeProvider';
import {cardShadow, radii, spacing, type Theme} from '../../theme';
import type {Metric, Totals} from './metrics';

interface FigureCardsProps {
  totals: Totals;
  metrics: Metric[];
  selectedMetricId: string;
  onSelect: (metricId: string) => void;
}

/** The totals of a period. The selected one is the chart's metric. */
export const FigureCards = ({
  totals,
  metrics,
  selectedMetricId,
  onSelect,
}: FigureCardsProps) => {
  const {t} = useTranslation('workSummary');
  const styles = useStyles(createStyles);
  return (
    <>
      <View role="radiogroup" aria-label={t('metricLabel')} style={styles.grid}>
        {metrics.map(({id, label, formatValue}) => (
          <Touchable
            key={id}
            role="radio"
            aria-label={t('figure', {label, value: formatValue(totals)})}
            aria-checked={id === selectedMetricId}
            onPress={() => onSelect(id)}
            style={[
              styles.card,
              totals.revenue.length > 1 && styles.halfWidthCard,
              id === selectedMetricId && styles.selectedCard,
            ]}>
            <AppText variant="title">{formatValue(totals)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
      <View style={styles.note}>
        <Icon name="information-outline" size={16} />
        <AppText variant="caption" color="textSecondary">
          {t('revenueNote')}
        </AppText>
      </View>
    </>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    card: {
      flexGrow: 1,
      maxWidth: '100%',
      padding: spacing.gap,
      borderWidth: 2,
      borderColor: colors.surface,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
      boxShadow: cardShadow,
    },
    halfWidthCard: {minWidth: '48%'},
    selectedCard: {borderColor: colors.primary},
    note: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: spacing.xs,
    },
  });
