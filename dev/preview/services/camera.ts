import type {Camera} from '../../../src/services/Camera';

export const camera: Camera = {};
