import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import {useStyles} from '../../context/AppThemeProvider';
import {useLocale} from '../../context/LocaleProvider';
import {cardShadow, radii, spacing, type Theme} from '../../theme';
import {formatShortMoney} from '../../utils/money';
import {formatDecimalHours} from '../../utils/timeFormat';
import type {TodaySummary} from './todaySummary';

interface StatisticsBarProps {
  summary: TodaySummary;
  /** The currency of a zero revenue. */
  defaultCurrency: string;
  onPress: () => void;
}

interface StatisticProps {
  label: string;
  values: string[];
}

const DIVIDER_MARGIN = 11;

export const StatisticsBar = ({
  summary,
  defaultCurrency,
  onPress,
}: StatisticsBarProps) => {
  const {t} = useTranslation('bookings');
  const locale = useLocale();
  const styles = useStyles(createStyles);
  const revenue =
    summary.revenue.length > 0
      ? summary.revenue
      : [{amount: '0', currency: defaultCurrency}];

  // The whole bar takes a tap, but a screen reader gets the three statistics and the button.
  return (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={styles.bar}>
      <View style={styles.clip}>
        <View style={styles.statistics}>
          <Statistic
            label={t('today.served')}
            values={[String(summary.servedCount)]}
          />
          <Statistic
            label={t('today.hours')}
            values={[formatDecimalHours(summary.servedMinutes, locale)]}
          />
          <Statistic
            label={t('today.revenue')}
            values={revenue.map(total => formatShortMoney(total, locale))}
          />
        </View>
      </View>
      <IconButton
        icon="chevron-right"
        label={t('today.openSummary')}
        color="onBrand"
        onPress={onPress}
        style={styles.chevron}
      />
    </Touchable>
  );
};

export const StatisticsBarSkeleton = () => {
  const styles = useStyles(createStyles);
  return <View style={styles.bar} />;
};

const Statistic = ({label, values}: StatisticProps) => {
  const styles = useStyles(createStyles);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${values.join(', ')}`}
      style={styles.statistic}>
      <View style={styles.divider} />
      {values.map((value, index) => (
        <AppText
          key={index}
          variant={values.length > 1 ? 'heading' : 'display'}
          color="onBrand">
          {value}
        </AppText>
      ))}
      <AppText variant="caption" color="onBrand">
        {label}
      </AppText>
    </View>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    bar: {
      minWidth: '92%',
      minHeight: 77,
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'flex-start',
      marginLeft: -spacing.gutter,
      marginBottom: spacing.xs,
      paddingVertical: spacing.gap,
      paddingLeft: spacing.gutter,
      borderTopRightRadius: 44,
      borderBottomRightRadius: radii.control,
      backgroundColor: colors.brandStrong,
      boxShadow: cardShadow,
    },
    // Hides the divider before the first statistic of each line.
    clip: {flexGrow: 1, flexShrink: 1, overflow: 'hidden'},
    statistics: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      rowGap: spacing.sm,
      columnGap: 2 * DIVIDER_MARGIN,
    },
    statistic: {maxWidth: '100%', flexGrow: 1, justifyContent: 'flex-end'},
    chevron: {marginLeft: -spacing.gutter},
    divider: {
      position: 'absolute',
      top: spacing.sm,
      bottom: spacing.sm,
      left: -DIVIDER_MARGIN,
      width: 1,
      opacity: 0.3,
      backgroundColor: colors.onBrand,
    },
  });
