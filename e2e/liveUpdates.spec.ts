import {
  getButton,
  openQrSheet,
  readQrCode,
  requestMembership,
  signUp,
} from './support/app';
import {expect, test} from './support/fixtures';
import {decideMembership, putBooking, scanQrCode} from './support/partner';
import {createApiClient, createPhoneNumber} from './support/server';

test('an approval opens the tabs without a refresh', async ({page, spa}) => {
  await signUp(page, createPhoneNumber());
  await requestMembership(page, spa.name);

  await decideMembership(spa, 'approved');

  await expect(page.getByRole('tab', {name: 'Reviews'})).toBeVisible();
});

test('the notification of an assignment opens the booking', async ({
  page,
  spa,
  therapist,
}) => {
  await putBooking(spa, {therapistId: therapist.id});

  await getButton(page, /^New booking/).click();

  await expect(
    page.getByRole('heading', {name: 'Booking', exact: true}),
  ).toBeVisible();
});

test('a scan shows on the open QR sheet before the next poll', async ({
  page,
  spa,
  therapist,
}) => {
  await putBooking(spa, {therapistId: therapist.id});
  await openQrSheet(page);

  await scanQrCode(await readQrCode(page));

  await expect(page.getByText('Maya Reyes is checked in')).toBeVisible({
    timeout: 5000,
  });
});

test('a booking assigned while the socket is down appears after it reconnects', async ({
  page,
  spa,
  therapist,
}) => {
  let isSocketDown = true;
  await page.routeWebSocket(/\/events$/, socket =>
    isSocketDown ? socket.close() : socket.connectToServer(),
  );
  await Promise.all([page.waitForResponse(/\/bookings\?/), page.reload()]);
  await putBooking(spa, {therapistId: therapist.id});

  isSocketDown = false;

  await expect(page.getByText('Maya R.', {exact: true})).toBeVisible();
});

test('a revoked session signs the open app out', async ({page, spa}) => {
  await signUp(page, createPhoneNumber());
  const [request] = await Promise.all([
    page.waitForRequest(/\/memberships$/),
    requestMembership(page, spa.name),
  ]);

  await createApiClient(request.headers().authorization).post('/auth/sign-out');

  await expect(page.getByLabel('Mobile number')).toBeVisible();
});
