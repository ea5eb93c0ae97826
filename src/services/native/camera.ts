import type {Camera} from '../Camera';

export const camera: Camera = {};
