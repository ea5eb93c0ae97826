import {listCountries, searchCountries} from './countries';

const countries = listCountries('en-US');

test('every country has a name', () => {
  expect(countries.filter(({code, name}) => name === code)).toEqual([]);
});

test.each([
  ['uk', 'GB'],
  ['US', 'US'],
  [' reunion ', 'RE'],
  ['+971', 'AE'],
  ['00971', 'AE'],
])('the first result for "%s" is %s', (query, expectedCode) => {
  expect(searchCountries(countries, query)[0].code).toBe(expectedCode);
});
