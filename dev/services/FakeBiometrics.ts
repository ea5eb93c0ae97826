import type {Biometrics} from '../../src/services/Biometrics';

export class FakeBiometrics implements Biometrics {}
