import {screen} from '@testing-library/react-native';

import {US_LOCALE} from '../../../dev/services/FakeLocalization';
import {pressButton, setAppState} from '../../../dev/testing/app';
import {
  buildServedBooking,
  openWorkSummary,
} from '../../../dev/testing/workSummary';
import {i18next} from '../../i18n';
import {en} from '../../i18n/locales/en';

const pressExport = () => pressButton(i18next.t('workSummary:export.action'));

test('an export shares the bookings of the period on screen', async () => {
  const {services} = await openWorkSummary();
  await pressButton('Previous week');

  await pressExport();

  expect(services.sharing.sharedFiles).toEqual([
    {
      name: 'Vetiver-work-2026-12-28_2027-01-03.csv',
      mimeType: 'text/csv',
      text: expect.stringContaining('2026-12-29'),
    },
  ]);
});

test('a second export has the current bookings', async () => {
  const {api, services} = await openWorkSummary();
  await pressExport();
  api.records.bookings.push(buildServedBooking('2027-01-05'));

  await pressExport();

  expect(services.sharing.sharedFiles[1].text).toContain('2027-01-05');
});

test('a failed download is reported', async () => {
  const {api} = await openWorkSummary();
  api.failureMode = 'serverError';

  await pressExport();

  expect(screen.getByText(en.errors.server_error)).toBeOnTheScreen();
});

test('a failure of the share sheet is reported', async () => {
  const {services} = await openWorkSummary();
  jest
    .spyOn(services.sharing, 'shareFile')
    .mockRejectedValue(new Error('not_available'));

  await pressExport();

  expect(screen.getByText(en.errors.unexpected)).toBeOnTheScreen();
});

test("an export asks for the locale's language and decimal separator", async () => {
  const {api, services} = await openWorkSummary();
  services.localization.locale = {...US_LOCALE, languageTag: 'es-ES'};
  await setAppState('background');
  await setAppState('active');

  await pressExport();

  expect(api.getRequests('GET /work-summary/export')[0].params).toMatchObject({
    language: 'es',
    decimalSeparator: ',',
  });
});
