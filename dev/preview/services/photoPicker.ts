import type {PhotoPicker} from '../../../src/services/PhotoPicker';

export const photoPicker: PhotoPicker = {};
