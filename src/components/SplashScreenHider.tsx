import {useEffect} from 'react';

import {useServices} from '../context/ServicesProvider';

/** Hides the native splash when it mounts, whichever screen renders beside it. */
export const SplashScreenHider = () => {
  const {splashScreen} = useServices();
  useEffect(() => {
    splashScreen.hideSplash();
  }, [splashScreen]);
  return null;
};
