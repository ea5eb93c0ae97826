import englishNames from 'i18n-iso-countries/langs/en.json';

import {i18next} from '.';

const NAMES_BY_COUNTRY: Record<string, string | string[]> =
  englishNames.countries;

/** The names of a country, the usual one first. */
export const getCountryNames = (countryCode: string): string[] => {
  // These two territories have calling codes, but no entry in ISO 3166-1.
  if (countryCode === 'AC' || countryCode === 'TA') {
    return [i18next.t(`country.names.${countryCode}`, {ns: 'auth'})];
  }
  return [NAMES_BY_COUNTRY[countryCode] ?? []].flat();
};
