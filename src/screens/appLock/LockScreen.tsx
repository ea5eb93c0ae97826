import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Logo} from '../../components/Logo';
import {Screen} from '../../components/Screen';
import {hideToast} from '../../components/toasts';
import {useBackButton} from '../../hooks/useBackButton';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  appUnlocked,
  selectIsBiometricsEnabled,
  selectLockStatus,
} from '../../store/lock/lockSlice';
import {
  selectIsSosSheetOpen,
  sosSheetClosed,
} from '../../store/sos/sosSheetSlice';
import {sizes, spacing} from '../../theme';
import {SosBanner} from '../sos/SosBanner';
import {SosButton} from '../sos/SosButton';
import {BiometricUnlockKey} from './BiometricUnlockKey';
import {CurrentPinEntry} from './CurrentPinEntry';
import {ForgotPinButton} from './ForgotPinButton';
import {LockLoadError} from './LockLoadError';
import {PIN_ICON_SIZE, PinLayout} from './PinLayout';

export const LockScreen = () => {
  const {t} = useTranslation('appLock');
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const hasLoadFailed = useAppSelector(selectLockStatus) === 'loadFailed';
  const isBiometricsEnabled = useAppSelector(selectIsBiometricsEnabled);
  const isSosSheetOpen = useAppSelector(selectIsSosSheetOpen);

  // Keeps Back from the hidden screens. It also overrides an SOS sheet that was already open.
  useBackButton(() =>
    isSosSheetOpen ? dispatch(sosSheetClosed()) : BackHandler.exitApp(),
  );

  useEffect(() => {
    Keyboard.dismiss();
    hideToast();
  }, []);

  return (
    <Screen color="brand">
      <View style={[styles.bar, {marginTop: insets.top}]}>
        <SosButton />
      </View>
      <SosBanner />
      <PinLayout icon={<Logo size={PIN_ICON_SIZE} />}>
        {hasLoadFailed ? (
          <LockLoadError />
        ) : (
          <CurrentPinEntry
            title={t('pin.title')}
            extraKey={isBiometricsEnabled && <BiometricUnlockKey />}
            onVerified={() => dispatch(appUnlocked())}
          />
        )}
        <ForgotPinButton />
      </PinLayout>
    </Screen>
  );
};

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.sm,
  },
});
