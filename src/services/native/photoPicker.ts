import ImageCropPicker, {
  type Image,
  type Options,
  type PickerErrorCode,
} from 'react-native-image-crop-picker';

import {i18next} from '../../i18n';
import {lightTheme} from '../../theme';
import {PhotoPermissionError, type PhotoPicker} from '../PhotoPicker';

const PHOTO_SIDE_PX = 1024;

const temporaryUris = new Set<string>();

const getCropOptions = () =>
  ({
    mediaType: 'photo',
    cropping: true,
    width: PHOTO_SIDE_PX,
    height: PHOTO_SIDE_PX,
    forceJpg: true,
    cropperCircleOverlay: true,
    cropperActiveWidgetColor: lightTheme.colors.accent,
    cropperToolbarTitle: i18next.t('photo.cropTitle', {ns: 'profile'}),
    cropperChooseText: i18next.t('done'),
    cropperCancelText: i18next.t('cancel'),
  }) satisfies Options;

// The library uses bare paths on iOS, and `file://` URIs on Android.
const getFilePath = (pathOrUri: string): string =>
  pathOrUri.replace(/^file:\/\//, '');

const hasErrorCode = (error: unknown, code: PickerErrorCode): boolean =>
  error instanceof Error && 'code' in error && error.code === code;

/** Ignores failures, because the system may already have deleted a temporary file. */
const deleteFiles = (uris: string[]): Promise<unknown> =>
  Promise.allSettled(
    uris.map(uri => ImageCropPicker.cleanSingle(getFilePath(uri))),
  );

const resolvePhotoUri = async (
  selection: Promise<Image>,
): Promise<string | undefined> => {
  try {
    const {path} = await selection;
    const photoUri = `file://${getFilePath(path)}`;
    temporaryUris.add(photoUri);
    return photoUri;
  } catch (error) {
    if (hasErrorCode(error, 'E_PICKER_CANCELLED')) {
      return undefined;
    }
    if (hasErrorCode(error, 'E_NO_LIBRARY_PERMISSION')) {
      throw new PhotoPermissionError('The photoLibrary permission is denied.');
    }
    throw error;
  }
};

export const photoPicker: PhotoPicker = {
  pickPhoto: () =>
    resolvePhotoUri(ImageCropPicker.openPicker(getCropOptions())),

  cropPhoto: sourceUri =>
    resolvePhotoUri(
      ImageCropPicker.openCropper({...getCropOptions(), path: sourceUri}),
    ).finally(() => deleteFiles([sourceUri])),

  createFormPart: async uri => ({uri, name: 'photo.jpg', type: 'image/jpeg'}),

  async deleteTemporaryFiles() {
    const uris = [...temporaryUris];
    // Up to Android 10, `clean` would show a permission prompt to someone who picked no photo.
    if (uris.length === 0) {
      return;
    }
    temporaryUris.clear();
    // On Android, `clean` deletes the cropper's intermediate files but not its results.
    await Promise.allSettled([deleteFiles(uris), ImageCropPicker.clean()]);
  },
};
