import {US_LOCALE} from '../../dev/services/FakeLocalization';
import {resolveLocale} from './languages';

test.each([
  ['es-MX', 'system', 'es-MX'],
  ['de-DE', 'system', 'en-DE'],
  ['en-US', 'es', 'es-US'],
  ['es-ES', 'en', 'en-ES'],
])(
  'a %s device with the preference "%s" uses %s',
  (languageTag, preference, expectedTag) => {
    const deviceLocale = {
      ...US_LOCALE,
      languageTag,
      countryCode: languageTag.slice(-2),
    };

    expect(resolveLocale(deviceLocale, preference).languageTag).toBe(
      expectedTag,
    );
  },
);
