import {useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../context/ServicesProvider';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {appUnlocked, selectIsAppActive} from '../../store/lock/lockSlice';
import {selectIsSosSheetOpen} from '../../store/sos/sosSheetSlice';
import {SENSOR_ICONS, useBiometricSensor} from './biometricSensor';
import {KeypadKey} from './KeypadKey';

/** Opens the biometric prompt once by itself, and again on each press. */
export const BiometricUnlockKey = () => {
  const {t} = useTranslation('appLock');
  const {biometrics} = useServices();
  const dispatch = useAppDispatch();
  const sensor = useBiometricSensor();
  const isAppActive = useAppSelector(selectIsAppActive);
  const isSosSheetOpen = useAppSelector(selectIsSosSheetOpen);
  const hasPromptedRef = useRef(false);
  const canPrompt = sensor !== null && isAppActive && !isSosSheetOpen;

  const showPrompt = useCallback(async (): Promise<void> => {
    hasPromptedRef.current = true;
    const isAuthenticated = await biometrics.authenticateUser({
      title: t('biometrics.promptTitle'),
      cancelLabel: t('biometrics.usePin'),
    });
    if (isAuthenticated) {
      dispatch(appUnlocked());
    }
  }, [biometrics, dispatch, t]);

  useEffect(() => {
    if (canPrompt && !hasPromptedRef.current) {
      showPrompt();
    }
  }, [canPrompt, showPrompt]);

  if (!sensor) {
    return null;
  }
  return (
    <KeypadKey
      label={t(`biometrics.unlockWith.${sensor}`)}
      icon={SENSOR_ICONS[sensor]}
      onPress={showPrompt}
    />
  );
};
