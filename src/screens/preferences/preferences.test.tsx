import {screen} from '@testing-library/react-native';
import {Appearance} from 'react-native';

import {buildBooking} from '../../../dev/api/builders';
import {Refusal} from '../../../dev/api/route';
import {US_LOCALE} from '../../../dev/services/FakeLocalization';
import {
  createSignedInDevice,
  launchApp,
  launchSignedInApp,
  pressButton,
  pressControl,
  relaunchApp,
} from '../../../dev/testing/app';

const selectOption = async (rowName, optionName) => {
  await pressControl('tab', 'Profile');
  await pressButton(rowName);
  await pressControl('radio', optionName);
};

describe('on a device in Spain', () => {
  beforeEach(async () => {
    const device = await createSignedInDevice({
      bookings: [
        buildBooking({
          status: 'completed',
          priceAmount: '80.50',
          currency: 'EUR',
        }),
      ],
    });
    device.services.localization.locale = {
      ...US_LOCALE,
      languageTag: 'es-ES',
      countryCode: 'ES',
    };
    await launchApp(device);
  });

  test('text and dates are Spanish', () => {
    expect(screen.getByText('Hoy, vie, 8 ene')).toBeOnTheScreen();
  });

  test('money has the local format', () => {
    expect(screen.getByText('80,50 €')).toBeOnTheScreen();
  });
});

test('a selected language applies at once', async () => {
  await launchSignedInApp();

  await selectOption(/^Language/, 'Español');

  expect(screen.getByRole('tab', {name: 'Perfil'})).toBeOnTheScreen();
});

test('a selected language survives a relaunch', async () => {
  const device = await launchSignedInApp();
  await selectOption(/^Language/, 'Español');

  await relaunchApp(device);

  expect(screen.getByRole('tab', {name: 'Perfil'})).toBeOnTheScreen();
});

test('a selected language reaches the profile', async () => {
  const {api} = await launchSignedInApp();

  await selectOption(/^Language/, 'Español');

  expect(api.records.therapist.language).toBe('es');
});

test('a failed update of the profile is not retried in a loop', async () => {
  const {api} = await launchSignedInApp();
  api.refusals.set('PATCH /therapists/me', new Refusal(500, 'server_error'));

  await selectOption(/^Language/, 'Español');

  expect(api.getRequests('PATCH /therapists/me')).toHaveLength(1);
});

test('a selected appearance overrides the color scheme at launch', async () => {
  const device = await launchSignedInApp();
  await selectOption(/^Appearance/, 'Dark');
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  await relaunchApp(device);

  expect(setColorScheme).toHaveBeenCalledWith('dark');
});
