import type {PhotoPicker} from '../PhotoPicker';

export const photoPicker: PhotoPicker = {};
