import {useTranslation} from 'react-i18next';

import {showErrorToast} from '../../components/toasts';
import {ToggleRow} from '../../components/ToggleRow';
import {useServices} from '../../context/ServicesProvider';
import type {BiometricSensor} from '../../services/Biometrics';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsBiometricsEnabled} from '../../store/lock/lockSlice';
import {saveBiometricsPreference} from '../../store/lock/lockThunks';
import {SENSOR_ICONS} from './biometricSensor';

interface BiometricsRowProps {
  sensor: BiometricSensor;
}

export const BiometricsRow = ({sensor}: BiometricsRowProps) => {
  const {t} = useTranslation(['appLock', 'common']);
  const {biometrics} = useServices();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectIsBiometricsEnabled);

  // Proves that the sensor works, and has iOS ask for the Face ID permission in context.
  const confirmIdentity = (): Promise<boolean> =>
    biometrics.authenticateUser({
      title: t('biometrics.confirmTitle'),
      cancelLabel: t('common:cancel'),
    });

  const handleChange = async (isOn: boolean): Promise<void> => {
    if (isOn && !(await confirmIdentity())) {
      return;
    }
    await dispatch(saveBiometricsPreference(isOn)).catch(showErrorToast);
  };

  return (
    <ToggleRow
      icon={SENSOR_ICONS[sensor]}
      title={t(`biometrics.unlockWith.${sensor}`)}
      isOn={isEnabled}
      onChange={handleChange}
    />
  );
};
