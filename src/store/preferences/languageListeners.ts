import {isAnyOf} from '@reduxjs/toolkit';
import {REHYDRATE} from 'redux-persist';

import {api} from '../../api';
import {i18next} from '../../i18n';
import {findAppLanguage} from '../../i18n/languages';
import type {StartListening} from '../rootReducer';
import {selectProfile} from '../selectors';
import {getAppLocale} from './locale';
import {languageSelected} from './preferencesSlice';

const canChangeLanguage = isAnyOf(
  languageSelected,
  api.internalActions.onFocus,
);

export const addLanguageListeners = (startListening: StartListening): void => {
  startListening({
    predicate: action => action.type === REHYDRATE || canChangeLanguage(action),
    effect: async (_action, {dispatch}) => {
      const {languageTag} = dispatch(getAppLocale());
      if (languageTag !== i18next.language) {
        await i18next.changeLanguage(languageTag);
      }
    },
  });

  // The server writes its texts about late changes in the profile's language.
  startListening({
    matcher: isAnyOf(languageSelected, api.endpoints.getProfile.matchFulfilled),
    effect: async (
      _action,
      {condition, dispatch, getState, subscribe, unsubscribe},
    ) => {
      const language = findAppLanguage(dispatch(getAppLocale()).languageTag);
      const profile = selectProfile(getState());
      if (!profile || profile.language === language) {
        return;
      }
      unsubscribe();
      const {error} = await dispatch(
        api.endpoints.updateProfile.initiate({language}, {track: false}),
      );
      // A failed update also refetches the profile, so an immediate retry would never end.
      if (error) {
        await condition(canChangeLanguage);
      }
      subscribe();
    },
  });
};
