import {toFormData} from 'axios';
import ImageCropPicker from 'react-native-image-crop-picker';

import {PhotoPermissionError} from '../PhotoPicker';
import {photoPicker} from './photoPicker';

jest.mock('react-native-image-crop-picker', () => ({
  openPicker: jest.fn(),
  openCropper: jest.fn(),
  clean: jest.fn(),
  cleanSingle: jest.fn(),
}));

const createPickerError = code => Object.assign(new Error(code), {code});

beforeEach(() => {
  ImageCropPicker.openPicker.mockResolvedValue({path: '/tmp/photo.jpg'});
  ImageCropPicker.openCropper.mockResolvedValue({path: '/tmp/photo.jpg'});
});

afterEach(() => photoPicker.deleteTemporaryFiles());

test('a picked photo is cropped to a 1024 px square JPEG', async () => {
  await photoPicker.pickPhoto();

  expect(ImageCropPicker.openPicker).toHaveBeenCalledWith(
    expect.objectContaining({
      cropping: true,
      width: 1024,
      height: 1024,
      forceJpg: true,
    }),
  );
});

test.each(['/tmp/photo.jpg', 'file:///tmp/photo.jpg'])(
  'the path %s becomes a file URI',
  async path => {
    ImageCropPicker.openPicker.mockResolvedValue({path});

    expect(await photoPicker.pickPhoto()).toBe('file:///tmp/photo.jpg');
  },
);

test('a cancelled picker returns no photo', async () => {
  ImageCropPicker.openPicker.mockRejectedValue(
    createPickerError('E_PICKER_CANCELLED'),
  );

  expect(await photoPicker.pickPhoto()).toBeUndefined();
});

test('a denied permission throws PhotoPermissionError', async () => {
  ImageCropPicker.openPicker.mockRejectedValue(
    createPickerError('E_NO_LIBRARY_PERMISSION'),
  );

  await expect(photoPicker.pickPhoto()).rejects.toThrow(PhotoPermissionError);
});

test('an unreadable photo throws the error of the library', async () => {
  const error = createPickerError('E_NO_IMAGE_DATA_FOUND');
  ImageCropPicker.openPicker.mockRejectedValue(error);

  await expect(photoPicker.pickPhoto()).rejects.toBe(error);
});

test('a crop deletes its source file', async () => {
  await photoPicker.cropPhoto('file:///cache/capture.jpg');

  expect(ImageCropPicker.cleanSingle.mock.calls).toEqual([
    ['/cache/capture.jpg'],
  ]);
});

test('a cancelled crop deletes its source file', async () => {
  ImageCropPicker.openCropper.mockRejectedValue(
    createPickerError('E_PICKER_CANCELLED'),
  );

  await photoPicker.cropPhoto('file:///cache/capture.jpg');

  expect(ImageCropPicker.cleanSingle).toHaveBeenCalledWith(
    '/cache/capture.jpg',
  );
});

test("axios passes the form part to React Native's FormData as one file", async () => {
  const nativeFormData = {append: jest.fn(), getParts: jest.fn()};

  toFormData(
    {photo: await photoPicker.createFormPart('file:///tmp/photo.jpg')},
    nativeFormData,
  );

  expect(nativeFormData.append.mock.calls).toEqual([
    [
      'photo',
      {uri: 'file:///tmp/photo.jpg', name: 'photo.jpg', type: 'image/jpeg'},
    ],
  ]);
});

test('cleanup deletes the picked photos', async () => {
  await photoPicker.pickPhoto();

  await photoPicker.deleteTemporaryFiles();

  expect(ImageCropPicker.cleanSingle).toHaveBeenCalledWith('/tmp/photo.jpg');
});

test('cleanup ignores a missing file', async () => {
  await photoPicker.pickPhoto();
  ImageCropPicker.cleanSingle.mockRejectedValueOnce(
    createPickerError('E_ERROR_WHILE_CLEANING_FILES'),
  );

  await expect(photoPicker.deleteTemporaryFiles()).resolves.toBeUndefined();
});

test('cleanup without a picked photo does not call the library', async () => {
  await photoPicker.deleteTemporaryFiles();

  expect(ImageCropPicker.clean).not.toHaveBeenCalled();
});
