import {resolveLocale} from '../../i18n/languages';
import type {Locale} from '../../services/Localization';
import type {AppThunk} from '../rootReducer';
import {selectLanguagePreference} from './preferencesSlice';

/** The value of `useLocale`, for code outside components. */
export const getAppLocale =
  (): AppThunk<Locale> =>
  (_dispatch, getState, {services}) =>
    resolveLocale(
      services.localization.getLocale(),
      selectLanguagePreference(getState()),
    );
