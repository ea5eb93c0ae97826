import {buildTherapist, LOTUS_HOUSE} from '../../dev/api/builders';
import {buildSosAlert} from '../../dev/api/routes/sos';
import {
  launchSignedInApp,
  pressButton,
  relaunchApp,
} from '../../dev/testing/app';

test('the prompt is not shown before a join request', async () => {
  const {services} = await launchSignedInApp({memberships: []});

  expect(services.permissions.requestedNames).toEqual([]);
});

test('the prompt is shown after the first join request', async () => {
  const {services} = await launchSignedInApp({memberships: []});

  await pressButton('Request to join Lotus House Spa');

  expect(services.permissions.requestedNames).toEqual(['notifications']);
});

test('the prompt is shown at the first approved launch only', async () => {
  const device = await launchSignedInApp();

  await relaunchApp(device);

  expect(device.services.permissions.requestedNames).toEqual(['notifications']);
});

test('the prompt is not shown over an active SOS', async () => {
  const {services} = await launchSignedInApp({
    therapist: buildTherapist({activeSosId: 'sos-1'}),
    sosAlerts: [buildSosAlert({id: 'sos-1', spaId: LOTUS_HOUSE.id})],
  });

  expect(services.permissions.requestedNames).toEqual([]);
});
