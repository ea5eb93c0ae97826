import type {Locale} from '../services/Localization';

/** Each language by its own name. */
export const LANGUAGE_NAMES = {en: 'English', es: 'Español'};

export type AppLanguage = keyof typeof LANGUAGE_NAMES;
export type LanguagePreference = AppLanguage | 'system';

export const APP_LANGUAGES = Object.keys(LANGUAGE_NAMES) as AppLanguage[];
export const DEFAULT_LANGUAGE: AppLanguage = 'en';

/** The app language of a BCP 47 tag, or undefined if the app has no such translation. */
export const findAppLanguage = (languageTag: string): AppLanguage | undefined =>
  APP_LANGUAGES.find(language => language === languageTag.split('-')[0]);

/** Applies the app's language to the device's locale, and keeps its region's formats. */
export const resolveLocale = (
  deviceLocale: Locale,
  preference: LanguagePreference,
): Locale => {
  const deviceLanguage = findAppLanguage(deviceLocale.languageTag);
  const language =
    preference === 'system' ? (deviceLanguage ?? DEFAULT_LANGUAGE) : preference;
  return language === deviceLanguage
    ? deviceLocale
    : {...deviceLocale, languageTag: `${language}-${deviceLocale.countryCode}`};
};
