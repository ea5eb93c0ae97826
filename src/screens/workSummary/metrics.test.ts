import {US_LOCALE} from '../../../dev/services/FakeLocalization';
import {formatBarValue} from './metrics';

test.each([
  [2.25, '2.3'],
  [410.5, '411'],
  [9999, '9,999'],
  [12_340, '12.3k'],
  [456_700, '457k'],
  [2_500_000, '2.5M'],
])('a bar of %d is labelled %s', (value, expectedLabel) => {
  expect(formatBarValue(value, US_LOCALE)).toBe(expectedLabel);
});
