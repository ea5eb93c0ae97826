import {
  foregroundApp,
  getButton,
  openCodeEntry,
  openQrSheet,
  readQrCode,
  submitClientCode,
} from './support/app';
import {expect, test} from './support/fixtures';
import {CHECK_IN_CODE, putBooking, scanQrCode} from './support/partner';
import {runConsoleAction} from './support/server';

test.beforeEach(async ({page, spa, therapist}) => {
  await putBooking(spa, {therapistId: therapist.id});
  await foregroundApp(page);
  await page.getByText('Maya R.', {exact: true}).waitFor();
});

test('a scan and a code both reach the Today card', async ({
  page,
  spa,
  therapist,
}) => {
  await putBooking(spa, {
    therapistId: therapist.id,
    clientId: 'client-2',
    clientDisplayName: 'Tom Becker',
    startsInMin: -25,
    durationMin: 30,
    checkInCode: '777111',
  });

  await openQrSheet(page);
  await scanQrCode(await readQrCode(page));
  await page.getByText('Maya Reyes is checked in').waitFor();
  await getButton(page, 'Done').click();

  await openCodeEntry(page);
  await submitClientCode(page, '777111');
  await page.getByText('Tom Becker is checked in').waitFor();
  await getButton(page, 'Done').click();

  await expect(page.getByLabel('Clients served: 2')).toBeVisible();
});

test.describe('after 15 minutes with the QR sheet open', () => {
  let expiredPayload: string;

  test.beforeEach(async ({page, therapist}) => {
    await page.clock.install();
    await openQrSheet(page);
    expiredPayload = await readQrCode(page);
    await runConsoleAction('expire_qr_codes', therapist.membershipId);
    await page.clock.fastForward('15:00');
    await expect.poll(() => readQrCode(page)).not.toBe(expiredPayload);
  });

  test('the new QR code checks the client in', async ({page}) => {
    const {data: booking} = await scanQrCode(await readQrCode(page));

    expect(booking.status).toBe('checked_in');
  });

  test('the old QR code is refused', async () => {
    const {data: refusal} = await scanQrCode(expiredPayload);

    expect(refusal.reason).toBe('qr_token_expired');
  });
});

test('five wrong codes lock code entry', async ({page}) => {
  await openCodeEntry(page);

  for (const wrongCode of ['000001', '000002', '000003', '000004', '000005']) {
    await submitClientCode(page, wrongCode);
    await page.getByRole('dialog').getByRole('alert').waitFor();
  }

  await expect(getButton(page, /^Try again in/)).toBeDisabled();
});

test('code entry without a connection shows the connection error', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await openCodeEntry(page);

  await submitClientCode(page, CHECK_IN_CODE);

  await expect(page.getByText('No connection – try again')).toBeVisible();
});
