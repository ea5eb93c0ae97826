import {readFile} from 'node:fs/promises';

import {
  foregroundApp,
  getButton,
  openTab,
  requestMembership,
} from './support/app';
import {expect, test} from './support/fixtures';
import {
  createSpa,
  decideMembership,
  MIDDAY_TIME_ZONE,
  putBooking,
} from './support/partner';

/** The month before the spa's current one, as `YYYY-MM`. */
const getLastMonth = () => {
  const date = new Date(
    new Date().toLocaleDateString('en-CA', {timeZone: MIDDAY_TIME_ZONE}),
  );
  date.setUTCDate(0);
  return date.toISOString().slice(0, 'YYYY-MM'.length);
};

const putServedBooking = (spa, therapist, fields = {}) =>
  putBooking(spa, {
    therapistId: therapist.id,
    status: 'completed',
    startsInMin: -120,
    ...fields,
  });

test('two spas with different currencies have one total each', async ({
  page,
  spa,
  therapist,
}) => {
  const euroSpa = await createSpa({currency: 'EUR'});
  await openTab(page, 'Profile');
  await getButton(page, /^My spas/).click();
  await getButton(page, /^Join/).click();
  await requestMembership(page, euroSpa.name);
  await decideMembership(euroSpa, 'approved');
  await putServedBooking(spa, therapist, {priceAmount: '50.10'});
  await putServedBooking(spa, therapist, {
    priceAmount: '80.20',
    startsInMin: -240,
  });
  await putServedBooking(euroSpa, therapist, {
    priceAmount: '90',
    startsInMin: -360,
  });
  await page.goto('/');

  await getButton(page, 'Open work summary').click();

  await expect(
    page
      .getByRole('radiogroup', {name: 'Show in the chart'})
      .getByRole('radio'),
  ).toHaveText(
    [
      '€90 Revenue in EUR',
      '$130.30 Revenue in USD',
      '3 Clients served',
      '3.0 Hours',
    ],
    {useInnerText: true},
  );
});

test('a relaunch without a connection shows the current week and its age', async ({
  page,
  spa,
  therapist,
}) => {
  await putServedBooking(spa, therapist);
  const revenueFigure = page.getByRole('radio', {name: 'Revenue: $50'});
  await getButton(page, 'Open work summary').click();
  await revenueFigure.waitFor();
  await page.route('**/api/**', route => route.abort());

  await page.goto('/');
  await getButton(page, 'Open work summary').click();

  await expect(revenueFigure).toBeVisible();
  await expect(page.getByRole('status')).toContainText(
    'Offline · last updated',
  );
});

test.describe('with a booking served last month', () => {
  let booking;

  test.beforeEach(async ({page, spa, therapist}) => {
    booking = await putServedBooking(spa, therapist, {
      startAt: `${getLastMonth()}-15T12:00:00Z`,
      serviceName: 'Baño de vapor',
    });
    await foregroundApp(page);
    await getButton(page, 'Open work summary').click();
    await page.getByRole('radio', {name: 'Month'}).click();
    await getButton(page, 'Previous month').click();
  });

  test('tapping its day lists it', async ({page}) => {
    await getButton(page, /Revenue: \$50$/).click();

    await expect(getButton(page, /Baño de vapor.*Maya Reyes/)).toBeVisible();
  });

  test('the export is a UTF-8 spreadsheet with one byte order mark', async ({
    page,
    spa,
  }) => {
    const downloadEvent = page.waitForEvent('download');

    await getButton(page, 'Export as spreadsheet').click();

    const download = await downloadEvent;
    const text = await readFile(await download.path(), 'utf8');
    expect(text.split('\r\n')).toEqual([
      '\uFEFF"Date","Time","Spa","Service","Minutes","Booking price","Currency"',
      expect.stringMatching(
        `^"${booking.serviceDate}","\\d\\d:00","${spa.name}","Baño de vapor","60","50.00","USD"$`,
      ),
      '',
    ]);
  });
});
