import {
  launchSignedInApp,
  pressButton,
  relaunchApp,
} from '../../dev/testing/app';

test('is not shown before a join request', async () => {
  const {services} = await launchSignedInApp({memberships: []});

  expect(services.permissions.requestedNames).toEqual([]);
});

test('is shown after the first join request', async () => {
  const {services} = await launchSignedInApp({memberships: []});

  await pressButton('Request to join Lotus House Spa');

  expect(services.permissions.requestedNames).toEqual(['notifications']);
});

test('is shown at the first approved launch only', async () => {
  const device = await launchSignedInApp();

  await relaunchApp(device);

  expect(device.services.permissions.requestedNames).toEqual(['notifications']);
});
