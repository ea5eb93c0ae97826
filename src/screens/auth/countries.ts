import {
  type CountryCode,
  getCountries,
  getCountryCallingCode,
} from 'libphonenumber-js';

import {getCountryNames} from '../../i18n/countryNames';
import {extractDigits} from '../../utils/digits';
import {createCollator} from '../../utils/intl';
import {normalizeSearchText} from '../../utils/text';

export interface Country {
  code: CountryCode;
  name: string;
  /** Other names that a search matches, such as "UK". */
  aliases: string[];
  callingCode: string;
}

export const getCountry = (code: CountryCode): Country => {
  const [name = code, ...aliases] = getCountryNames(code);
  return {code, name, aliases, callingCode: getCountryCallingCode(code)};
};

export const listCountries = (languageTag: string): Country[] => {
  const collator = createCollator(languageTag);
  return getCountries()
    .map(getCountry)
    .sort((first, second) => collator.compare(first.name, second.name));
};

/** Matches by calling code or by name. Exact matches, such as "US" or "UK", come first. */
export const searchCountries = (
  countries: Country[],
  query: string,
): Country[] => {
  const digits = extractDigits(query).replace(/^0+/, '');
  if (digits) {
    return countries.filter(({callingCode}) => callingCode.startsWith(digits));
  }
  const searchText = normalizeSearchText(query.replace(/[+0]/g, ''));
  const getNames = ({code, name, aliases}: Country): string[] =>
    [code, name, ...aliases].map(normalizeSearchText);

  const matches = countries.filter(country =>
    getNames(country).some(name => name.includes(searchText)),
  );
  const exactMatches = matches.filter(country =>
    getNames(country).includes(searchText),
  );
  return [...new Set([...exactMatches, ...matches])];
};
