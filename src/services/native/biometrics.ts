import type {Biometrics} from '../Biometrics';

export const biometrics: Biometrics = {};
