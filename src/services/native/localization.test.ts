import {getCountry, getLocales} from 'react-native-localize';

import {localization} from './localization';

jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(),
  getLocales: jest.fn(),
  getTimeZone: jest.fn(),
  uses24HourClock: jest.fn(),
}));

beforeEach(() => {
  getCountry.mockReturnValue('ES');
});

test('Latin America has its BCP 47 region code', () => {
  getLocales.mockReturnValue([{languageTag: 'es-UN'}]);
  getCountry.mockReturnValue('UN');

  expect(localization.getLocale()).toMatchObject({
    languageTag: 'es-419',
    countryCode: '419',
  });
});

test.each([
  [['ca-ES', 'es-ES', 'en-GB'], 'es-ES'],
  [['de-DE'], 'de-DE'],
])('of the languages %j, %s is selected', (languageTags, expectedTag) => {
  getLocales.mockReturnValue(languageTags.map(languageTag => ({languageTag})));

  expect(localization.getLocale().languageTag).toBe(expectedTag);
});
