import englishNames from 'i18n-iso-countries/langs/en.json';
import spanishNames from 'i18n-iso-countries/langs/es.json';

import {i18next} from '.';
import {type AppLanguage, DEFAULT_LANGUAGE, findAppLanguage} from './languages';

const COUNTRY_NAMES: Record<AppLanguage, Record<string, string | string[]>> = {
  en: englishNames.countries,
  es: spanishNames.countries,
};

/** The names of a country, the usual one first. */
export const getCountryNames = (countryCode: string): string[] => {
  // These two territories have calling codes, but no entry in ISO 3166-1.
  if (countryCode === 'AC' || countryCode === 'TA') {
    return [i18next.t(`country.names.${countryCode}`, {ns: 'auth'})];
  }
  const language = findAppLanguage(i18next.language) ?? DEFAULT_LANGUAGE;
  return [COUNTRY_NAMES[language][countryCode] ?? []].flat();
};
