import {useEffect, useState} from 'react';

import type {IconName} from '../../components/Icon';
import {useServices} from '../../context/ServicesProvider';
import type {BiometricSensor} from '../../services/Biometrics';
import {addForegroundListener} from '../../utils/appState';

export const SENSOR_ICONS: Record<BiometricSensor, IconName> = {
  faceId: 'face-recognition',
  touchId: 'fingerprint',
  generic: 'fingerprint',
};

/** The usable sensor, or null. It is read again on foreground, since Settings can change it. */
export const useBiometricSensor = (): BiometricSensor | null => {
  const {biometrics} = useServices();
  const [sensor, setSensor] = useState<BiometricSensor | null>(null);

  useEffect(() => {
    const readSensor = async (): Promise<void> =>
      setSensor(await biometrics.getSensor());
    readSensor();
    return addForegroundListener(readSensor);
  }, [biometrics]);

  return sensor;
};
