import type {Locale, Localization} from '../../src/services/Localization';

export const US_LOCALE: Locale = {
  languageTag: 'en-US',
  countryCode: 'US',
  timeZone: 'America/Chicago',
  uses24HourClock: false,
};

export class FakeLocalization implements Localization {
  locale = US_LOCALE;

  getLocale(): Locale {
    return this.locale;
  }
}
