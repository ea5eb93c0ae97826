import type {Locale} from '../../services/Localization';
import {getNumberFormat} from '../../utils/intl';

export const RATINGS = [1, 2, 3, 4, 5];
export const DESCENDING_RATINGS = [...RATINGS].reverse();

/** Formats 4.75 as `4.8`. */
export const formatAverageRating = (rating: number, locale: Locale): string =>
  // Rounded here, because Intl implementations round a half differently.
  getNumberFormat(locale.languageTag, {minimumFractionDigits: 1}).format(
    Math.round(rating * 10) / 10,
  );
