import {render, screen} from '@testing-library/react-native';

import {
  createAppElement,
  createSignedInDevice,
  settleApp,
} from '../../dev/testing/app';
import {sendSos, waitForSosRetry} from '../../dev/testing/sos';

test('an unsent SOS is sent once after the app remounts in the same process', async () => {
  const device = await createSignedInDevice();
  const app = createAppElement(device);
  await render(app);
  await settleApp();
  device.api.failureMode = 'offline';
  await sendSos();

  await screen.unmount();
  await render(app);
  await settleApp();
  device.api.failureMode = 'none';
  await waitForSosRetry();

  expect(device.api.getRequests('POST /sos')).toHaveLength(1);
});
