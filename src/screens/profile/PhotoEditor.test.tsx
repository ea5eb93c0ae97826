import {screen} from '@testing-library/react-native';

import {Refusal} from '../../../dev/api/route';
import {LIBRARY_PHOTO_URI} from '../../../dev/services/FakePhotoPicker';
import {
  advanceTime,
  launchSignedInApp,
  pressButton,
  pressControl,
  settleApp,
} from '../../../dev/testing/app';

const UPLOAD_ROUTE = 'PUT /therapists/me/photo';
const UPLOAD_DELAY_MS = 5000;

let api;
let services;

const pickPhoto = async () => {
  await pressButton('Add a photo');
  await pressButton('Choose from library');
};

beforeEach(async () => {
  ({api, services} = await launchSignedInApp());
  await pressControl('tab', 'Profile');
  await pressButton('Edit profile');
});

test('a picked photo is uploaded', async () => {
  await pickPhoto();

  expect(screen.getByText('Photo updated')).toBeOnTheScreen();
});

test.each(['camera', 'photoLibrary'])(
  'opening the sheet does not request the %s permission',
  async name => {
    await pressButton('Add a photo');

    expect(services.permissions.requestedNames).not.toContain(name);
  },
);

test('a denied permission links to Settings', async () => {
  services.permissions.promptResult = 'blocked';
  await pickPhoto();

  await pressButton('Open Settings');

  expect(services.permissions.hasOpenedSettings).toBe(true);
});

test('a cancelled picker uploads nothing', async () => {
  services.photoPicker.result = 'cancelled';

  await pickPhoto();

  expect(api.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

test('a picker failure is explained', async () => {
  services.photoPicker.result = new Error('Cannot find image data');

  await pickPhoto();

  expect(screen.getByText(/couldn't open that photo/)).toBeOnTheScreen();
});

test.each(['Retry', 'Save'])('%s repeats a failed upload', async buttonName => {
  api.failureMode = 'offline';
  await pickPhoto();
  api.failureMode = 'none';

  await pressButton(buttonName);

  expect(services.photoPicker.uploadedUris).toEqual([
    LIBRARY_PHOTO_URI,
    LIBRARY_PHOTO_URI,
  ]);
});

describe.each([
  [400, 'invalid_image', /couldn't read that photo/],
  [413, 'payload_too_large', /up to 10 MB/],
])('a photo refused with %i %s', (status, reason, expectedMessage) => {
  beforeEach(async () => {
    api.refusals.set(UPLOAD_ROUTE, new Refusal(status, reason));
    await pickPhoto();
  });

  test('gets a message that names the cause', () => {
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('cannot be retried', () => {
    expect(screen.queryByRole('button', {name: 'Retry'})).not.toBeOnTheScreen();
  });
});

describe('during an upload', () => {
  beforeEach(async () => {
    api.delayMs = UPLOAD_DELAY_MS;
    await pickPhoto();
  });

  test('progress is shown', () => {
    expect(
      screen.getByRole('progressbar', {name: 'Uploading your photo'}),
    ).toBeOnTheScreen();
  });

  test('leaving asks first', async () => {
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('cancelling shows no error', async () => {
    await pressButton('Cancel upload');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('Save keeps the form open until the upload ends', async () => {
    api.delayMs = 0;
    await pressButton('Save');
    expect(screen.getByLabelText('About you')).toBeOnTheScreen();

    await advanceTime(UPLOAD_DELAY_MS);
    await settleApp();

    expect(screen.queryByLabelText('About you')).not.toBeOnTheScreen();
  });
});

test('a confirmed removal deletes the photo', async () => {
  await pickPhoto();
  await pressButton('Change photo');
  await pressButton('Remove photo');

  await pressButton('Remove');

  expect(api.records.therapist.photoUrl).toBeNull();
});

test('leaving deletes the temporary files', async () => {
  await pickPhoto();

  await pressButton('Back');

  expect(services.photoPicker.temporaryUris).toEqual([]);
});
