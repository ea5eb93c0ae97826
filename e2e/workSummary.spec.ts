import {getButton, joinAnotherSpa} from './support/app';
import {expect, test} from './support/fixtures';
import {
  exportPeriod,
  LAST_MONTH,
  openLastMonth,
  putServedBooking,
} from './support/workSummary';

test('two spas with different currencies have one total each', async ({
  page,
  spa,
  therapist,
}) => {
  const euroSpa = await joinAnotherSpa(page, {currency: 'EUR'});
  await putServedBooking(spa, therapist, {priceAmount: '50.10'});
  await putServedBooking(spa, therapist, {
    priceAmount: '80.20',
    startsInMin: -240,
  });
  await putServedBooking(euroSpa, therapist, {
    priceAmount: '90',
    startsInMin: -360,
  });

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
      startAt: `${LAST_MONTH}-15T12:00:00Z`,
      serviceName: 'Baño de vapor',
    });
    await openLastMonth(page);
  });

  test('tapping its day lists it', async ({page}) => {
    await getButton(page, /Revenue: \$50$/).click();

    await expect(getButton(page, /Baño de vapor.*Maya Reyes/)).toBeVisible();
  });

  test('the export is a UTF-8 spreadsheet with one byte order mark', async ({
    page,
    spa,
  }) => {
    const lines = await exportPeriod(page);

    expect(lines).toEqual([
      '\uFEFF"Date","Time","Spa","Service","Minutes","Booking price","Currency"',
      expect.stringMatching(
        `^"${booking.serviceDate}","\\d\\d:00","${spa.name}","Baño de vapor","60","50.00","USD"$`,
      ),
      '',
    ]);
  });
});
