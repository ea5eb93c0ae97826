import {Appearance} from 'react-native';

import type {StartListening} from '../rootReducer';
import {selectAppearancePreference} from './preferencesSlice';

/** Overrides the system's color scheme, which the theme, the keyboard and native pickers follow. */
export const addAppearanceListeners = (
  startListening: StartListening,
): void => {
  startListening({
    predicate: (_action, state, previousState) =>
      selectAppearancePreference(state) !==
      selectAppearancePreference(previousState),
    effect: (_action, {getState}) => {
      const appearance = selectAppearancePreference(getState());
      Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
    },
  });
};
