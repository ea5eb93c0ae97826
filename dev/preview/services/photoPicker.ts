import type {PhotoPicker} from '../../../src/services/PhotoPicker';

const objectUrls = new Set<string>();

const chooseFile = (): Promise<File | undefined> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });

/** The browser's file dialog. It has no cropper: the server crops each photo around its center. */
export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = await chooseFile();
    if (!file) {
      return undefined;
    }
    const objectUrl = URL.createObjectURL(file);
    objectUrls.add(objectUrl);
    return objectUrl;
  },

  cropPhoto: async sourceUri => sourceUri,

  createFormPart: async photoUri => (await fetch(photoUri)).blob(),

  async deleteTemporaryFiles() {
    objectUrls.forEach(objectUrl => URL.revokeObjectURL(objectUrl));
    objectUrls.clear();
  },
};
