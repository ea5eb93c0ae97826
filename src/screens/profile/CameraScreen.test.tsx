import {screen} from '@testing-library/react-native';

import {
  enterText,
  launchSignedInApp,
  pressButton,
  pressControl,
} from '../../../dev/testing/app';
import {PhotoPermissionError} from '../../services/PhotoPicker';

let services;

const openCamera = async () => {
  await pressButton('Add a photo');
  await pressButton('Take a photo');
};

beforeEach(async () => {
  ({services} = await launchSignedInApp());
  await pressControl('tab', 'Profile');
  await pressButton('Edit profile');
});

test('the shutter uploads a photo from the front camera', async () => {
  await openCamera();

  await pressButton('Take photo');

  expect(services.photoPicker.uploadedUris).toEqual([
    'file:///camera/front.jpg',
  ]);
});

test('the camera can be flipped', async () => {
  await openCamera();
  await pressButton('Use the back camera');

  await pressButton('Take photo');

  expect(services.photoPicker.uploadedUris).toEqual([
    'file:///camera/back.jpg',
  ]);
});

test('taking a photo keeps the text in the form', async () => {
  await enterText('About you', 'Unhurried.');
  await openCamera();

  await pressButton('Take photo');

  expect(screen.getByLabelText('About you')).toHaveDisplayValue('Unhurried.');
});

test('a cancelled crop returns to the viewfinder', async () => {
  services.photoPicker.result = 'cancelled';
  await openCamera();

  await pressButton('Take photo');

  expect(screen.getByRole('button', {name: 'Take photo'})).toBeEnabled();
});

test.each([
  ['denied', 'Camera access is off'],
  ['blocked', 'Camera access is off'],
  ['unavailable', /no camera we can use/],
])('a permission that is %s is explained', async (status, expectedMessage) => {
  services.permissions.promptResult = status;

  await openCamera();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("a denial of the cropper's permission is explained", async () => {
  services.photoPicker.result = new PhotoPermissionError();
  await openCamera();

  await pressButton('Take photo');

  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
});

test('a failed capture is explained', async () => {
  services.camera.failureMode = 'capture';
  await openCamera();

  await pressButton('Take photo');

  expect(screen.getByText(/couldn't take the photo/)).toBeOnTheScreen();
});

test('Retry restarts a camera that failed to start', async () => {
  services.camera.failureMode = 'start';
  await openCamera();
  services.camera.failureMode = 'none';

  await pressButton('Retry');

  expect(screen.getByRole('button', {name: 'Take photo'})).toBeOnTheScreen();
});
