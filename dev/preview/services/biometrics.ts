import type {Biometrics} from '../../../src/services/Biometrics';

export const biometrics: Biometrics = {};
