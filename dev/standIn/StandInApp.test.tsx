import {render, screen} from '@testing-library/react-native';

import {
  createDevice,
  createSignedInDevice,
  enterText,
  pressButton,
  pressControl,
  settleApp,
} from '../testing/app';
import {createStandIn} from './createStandIn';
import {StandInApp} from './StandInApp';

const launchStandIn = async ({services}) => {
  const standIn = createStandIn(services);
  await render(<StandInApp standIn={standIn} />);
  await settleApp();
  return standIn;
};

const openPanel = async () => {
  const standIn = await launchStandIn(await createSignedInDevice());
  await pressButton('Open stand-in controls');
  return standIn;
};

test('the displayed code signs in to the sample week', async () => {
  await launchStandIn(createDevice());
  await enterText('Mobile number', '+14155550132');
  await pressButton('Send code');

  const code = screen.getByText(/^Code \d{6}$/).children.at(-1);
  await enterText('Sign-in code', code);

  expect(screen.getByLabelText('Clients served: 2')).toBeOnTheScreen();
});

test.each([
  ['Assign a booking', 'New booking'],
  ['Move the next booking', 'Booking moved to a new time'],
  ['Cancel the next booking', 'Booking cancelled'],
  ['Leave a review', 'New review'],
  ['Remove from the spa', 'Membership ended'],
])('"%s" makes the app show "%s"', async (action, title) => {
  const {services} = await openPanel();

  await pressButton(action);

  expect(services.notifications.displayed).toMatchObject([{title}]);
});

test('a scan checks the next client in', async () => {
  await openPanel();

  await pressButton('Scan the QR code');

  expect(screen.getByLabelText('Clients served: 3')).toBeOnTheScreen();
});

test('an action without a matching record says so', async () => {
  await openPanel();

  await pressButton('Approve the request');

  expect(screen.getByText(/has no record for that action/)).toBeOnTheScreen();
});

test('the offline mode shows the banner at once', async () => {
  await openPanel();

  await pressControl('radio', 'Offline');

  expect(screen.getByText(/^Offline · last updated/)).toBeOnTheScreen();
});

test('a selected delay applies to the API', async () => {
  const {api} = await openPanel();

  await pressControl('radio', '2 s');

  expect(api.delayMs).toBe(2000);
});
