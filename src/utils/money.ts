import type {Locale} from '../services/Localization';
import {getNumberFormat} from './intl';

export interface Money {
  /** A non-negative decimal string with at most three decimal places. */
  amount: string;
  /** ISO 4217. */
  currency: string;
}

const DECIMAL_PLACES = 3;

const parseThousandths = (amount: string): bigint => {
  const [integerPart, fractionPart = ''] = amount.split('.');
  return BigInt(integerPart + fractionPart.padEnd(DECIMAL_PLACES, '0'));
};

const formatThousandths = (thousandths: bigint): string => {
  const digits = String(thousandths).padStart(DECIMAL_PLACES + 1, '0');
  return `${digits.slice(0, -DECIMAL_PLACES)}.${digits.slice(-DECIMAL_PLACES)}`;
};

/** Returns one exact total per currency, in order of first appearance. */
export const sumByCurrency = (prices: Money[]): Money[] => {
  const totals = new Map<string, bigint>();
  for (const {amount, currency} of prices) {
    totals.set(
      currency,
      (totals.get(currency) ?? 0n) + parseThousandths(amount),
    );
  }
  return [...totals].map(([currency, total]) => ({
    amount: formatThousandths(total),
    currency,
  }));
};

/** Formats with the currency's usual decimal places: `$50.00`. */
export const formatMoney = (
  {amount, currency}: Money,
  locale: Locale,
): string =>
  getNumberFormat(locale.languageTag, {style: 'currency', currency}).format(
    Number(amount),
  );

/** Formats a whole amount without decimal places: `$130`, but `$0.30`. */
export const formatShortMoney = (money: Money, locale: Locale): string => {
  if (!Number.isInteger(Number(money.amount))) {
    return formatMoney(money, locale);
  }
  return getNumberFormat(locale.languageTag, {
    style: 'currency',
    currency: money.currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(Number(money.amount));
};
