import ReactNativeBiometrics, {
  type BiometryType,
} from 'react-native-biometrics';

import type {Biometrics, BiometricSensor} from '../Biometrics';

const SENSORS: Record<BiometryType, BiometricSensor> = {
  FaceID: 'faceId',
  TouchID: 'touchId',
  Biometrics: 'generic',
};

// The phone's passcode must not replace the app's PIN.
const client = new ReactNativeBiometrics({allowDeviceCredentials: false});

export const biometrics: Biometrics = {
  async getSensor() {
    try {
      const {biometryType} = await client.isSensorAvailable();
      return biometryType ? SENSORS[biometryType] : null;
    } catch {
      return null;
    }
  },

  async authenticateUser({title, cancelLabel}) {
    try {
      const {success} = await client.simplePrompt({
        promptMessage: title,
        cancelButtonText: cancelLabel,
      });
      return success;
    } catch {
      // The library rejects on every failure except a cancellation by the user.
      return false;
    }
  },
};
