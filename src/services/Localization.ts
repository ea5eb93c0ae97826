export interface Locale {
  /** BCP 47, such as `en-US`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2, or `419` for Latin America. */
  countryCode: string;
  /** IANA name of the device's time zone. */
  timeZone: string;
  uses24HourClock: boolean;
}

export interface Localization {
  getLocale(): Locale;
}
