import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';

import {DEFAULT_LANGUAGE, findAppLanguage} from '../../i18n/languages';
import type {Localization} from '../Localization';

/** The first of the user's languages that the app has, or else the first of all. */
const getPreferredLanguageTag = (): string => {
  const languageTags = getLocales().map(({languageTag}) => languageTag);
  return (
    languageTags.find(findAppLanguage) ?? languageTags[0] ?? DEFAULT_LANGUAGE
  );
};

// The library reports Latin America as "UN", for which Intl would use the formats of Spain.
const restoreRegionCode = (code: string): string =>
  code.replace(/\bUN$/, '419');

export const localization: Localization = {
  getLocale: () => ({
    languageTag: restoreRegionCode(getPreferredLanguageTag()),
    countryCode: restoreRegionCode(getCountry()),
    timeZone: getTimeZone(),
    uses24HourClock: uses24HourClock(),
  }),
};
