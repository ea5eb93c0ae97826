import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useState,
} from 'react';
import {shallowEqual} from 'react-redux';

import type {Locale} from '../services/Localization';
import {addForegroundListener} from '../utils/appState';
import {useServices} from './ServicesProvider';

const LocaleContext = createContext<Locale | null>(null);

export const LocaleProvider = ({children}: PropsWithChildren) => {
  const {localization} = useServices();
  const [locale, setLocale] = useState(() => localization.getLocale());

  // The time zone and the clock format can change while the app is in the background.
  useEffect(
    () =>
      addForegroundListener(() => {
        const nextLocale = localization.getLocale();
        setLocale(current =>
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
