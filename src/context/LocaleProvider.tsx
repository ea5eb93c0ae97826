import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {shallowEqual} from 'react-redux';

import {resolveLocale} from '../i18n/languages';
import type {Locale} from '../services/Localization';
import {useAppSelector} from '../store/hooks';
import {selectLanguagePreference} from '../store/preferences/preferencesSlice';
import {addForegroundListener} from '../utils/appState';
import {useServices} from './ServicesProvider';

const LocaleContext = createContext<Locale | null>(null);

export const LocaleProvider = ({children}: PropsWithChildren) => {
  const {localization} = useServices();
  const language = useAppSelector(selectLanguagePreference);
  const [deviceLocale, setDeviceLocale] = useState(() =>
    localization.getLocale(),
  );
  const locale = useMemo(
    () => resolveLocale(deviceLocale, language),
    [deviceLocale, language],
  );

  // The time zone and the clock format can change while the app is in the background.
  useEffect(
    () =>
      addForegroundListener(() => {
        const nextLocale = localization.getLocale();
        setDeviceLocale(current =>
          shallowEqual(current, nextLocale) ? current : nextLocale,
        );
      }),
    [localization],
  );

  return <LocaleContext value={locale}>{children}</LocaleContext>;
};

export const useLocale = (): Locale => {
  const locale = useContext(LocaleContext);
  if (!locale) {
    throw new Error('useLocale requires a LocaleProvider ancestor.');
  }
  return locale;
};
