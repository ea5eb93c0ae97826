import type {Biometrics, BiometricSensor} from '../../src/services/Biometrics';

export class FakeBiometrics implements Biometrics {
  sensor: BiometricSensor | null = 'faceId';
  /** Whether a prompt recognizes the user. */
  promptResult = true;
  promptCount = 0;

  async getSensor(): Promise<BiometricSensor | null> {
    return this.sensor;
  }

  async authenticateUser(): Promise<boolean> {
    this.promptCount += 1;
    return this.promptResult;
  }
}
