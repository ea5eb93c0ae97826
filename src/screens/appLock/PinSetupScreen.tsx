import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Icon} from '../../components/Icon';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/toasts';
import {useAppDispatch} from '../../store/hooks';
import {removePin, savePin} from '../../store/lock/lockThunks';
import {CurrentPinEntry} from './CurrentPinEntry';
import {NewPinEntry} from './NewPinEntry';
import {PIN_ICON_SIZE, PinLayout} from './PinLayout';

type PinSetupScreenProps = StaticScreenProps<{
  action: 'set' | 'change' | 'remove';
}>;

export const PinSetupScreen = ({route}: PinSetupScreenProps) => {
  const {action} = route.params;
  const {t} = useTranslation('appLock');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [needsCurrentPin, setNeedsCurrentPin] = useState(action !== 'set');

  const finishSetup = (): void => {
    showToast('success', t(`setup.success.${action}`));
    navigation.goBack();
  };

  const handleVerified = async (): Promise<void> => {
    if (action === 'remove') {
      await dispatch(removePin());
      finishSetup();
    } else {
      setNeedsCurrentPin(false);
    }
  };

  const handleConfirmed = async (pin: string): Promise<void> => {
    await dispatch(savePin(pin));
    finishSetup();
  };

  return (
    <Screen color="brand">
      <PinLayout
        icon={
          <Icon name="lock-outline" color="onBrand" size={PIN_ICON_SIZE} />
        }>
        {needsCurrentPin ? (
          <CurrentPinEntry
            title={t('setup.currentTitle')}
            onVerified={handleVerified}
          />
        ) : (
          <NewPinEntry
            title={t(action === 'set' ? 'setup.setTitle' : 'setup.changeTitle')}
            onConfirmed={handleConfirmed}
          />
        )}
      </PinLayout>
    </Screen>
  );
};
