import {minutesInHour} from 'date-fns/constants';

import type {WorkGroup, WorkSummary} from '../../api';
import {i18next} from '../../i18n';
import type {Locale} from '../../services/Localization';
import {getNumberFormat} from '../../utils/intl';
import {formatShortMoney, type Money} from '../../utils/money';
import {formatDecimalHours} from '../../utils/timeFormat';

export type Totals = Omit<WorkGroup, 'key'>;

/** A quantity that the chart can show. Each currency is its own, so no two share a scale. */
export interface Metric {
  id: string;
  label: string;
  isRevenue: boolean;
  getValue: (totals: Totals) => number;
  formatValue: (totals: Totals) => string;
}

export const ZERO_TOTALS: Totals = {
  servedCount: 0,
  servedMinutes: 0,
  revenue: [],
};

const t = i18next.getFixedT(null, 'workSummary');

const getRevenue = ({revenue}: Totals, currency: string): Money =>
  revenue.find(total => total.currency === currency) ?? {amount: '0', currency};

/** The currencies of a period, starting with the one that occurs on the most days. */
const listCurrencies = ({revenue, days}: WorkSummary): string[] => {
  const countDays = (currency: string): number =>
    days
      .flatMap(day => day.revenue)
      .filter(total => total.currency === currency).length;
  return revenue
    .map(({currency}) => currency)
    .sort((first, second) => countDays(second) - countDays(first));
};

export const buildMetrics = (
  summary: WorkSummary,
  locale: Locale,
): Metric[] => [
  ...listCurrencies(summary).map((currency): Metric => ({
    id: currency,
    label:
      summary.revenue.length > 1
        ? t('metrics.revenueInCurrency', {currency})
        : t('metrics.revenue'),
    isRevenue: true,
    getValue: totals => Number(getRevenue(totals, currency).amount),
    formatValue: totals =>
      formatShortMoney(getRevenue(totals, currency), locale),
  })),
  {
    id: 'clients',
    label: t('metrics.clients'),
    isRevenue: false,
    getValue: totals => totals.servedCount,
    formatValue: totals =>
      getNumberFormat(locale.languageTag, {}).format(totals.servedCount),
  },
  {
    id: 'hours',
    label: t('metrics.hours'),
    isRevenue: false,
    getValue: totals => totals.servedMinutes / minutesInHour,
    formatValue: totals => formatDecimalHours(totals.servedMinutes, locale),
  },
];

/** Shortens a value to fit above a bar. Hermes has no compact notation on iOS. */
export const formatBarValue = (value: number, locale: Locale): string => {
  const formatNumber = (number: number): string =>
    getNumberFormat(locale.languageTag, {}).format(
      number < 100 ? Math.round(number * 10) / 10 : Math.round(number),
    );
  if (value >= 1_000_000) {
    return t('millions', {value: formatNumber(value / 1_000_000)});
  }
  return value >= 10_000
    ? t('thousands', {value: formatNumber(value / 1000)})
    : formatNumber(value);
};
