import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';

import type {Localization} from '../Localization';

export const localization: Localization = {
  getLocale: () => ({
    languageTag: getLocales()[0]?.languageTag ?? 'en',
    countryCode: getCountry(),
    timeZone: getTimeZone(),
    uses24HourClock: uses24HourClock(),
  }),
};
