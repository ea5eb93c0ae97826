import type {Localization} from '../../../src/services/Localization';

export const localization: Localization = {
  getLocale() {
    const {locale, timeZone, hour12} = new Intl.DateTimeFormat(undefined, {
      hour: 'numeric',
    }).resolvedOptions();
    return {
      languageTag: locale,
      countryCode: new Intl.Locale(locale).maximize().region ?? 'US',
      timeZone,
      uses24HourClock: !hour12,
    };
  },
};
