import {Refusal} from '../../api/route';
import type {AppDriver} from '../support/AppDriver';
import {test, type Translate} from '../support/fixtures';

const openWeek = async (app: AppDriver, t: Translate) => {
  await app.launchSignedIn();
  await app.openTab(t('navigation:availability'));
};

/** Matches a translation whose `day` is any weekday. */
const matchAnyDay = (
  t: Translate,
  key: 'availability:range.addTitle' | 'availability:copy.open',
) => new RegExp(t(key, {day: '.+'}));

const toggleMonday = async (app: AppDriver, t: Translate) => {
  await openWeek(app, t);
  await app.pressControl('switch', t('availability:day.toggle', {day: ''}));
};

test('loading', async ({app, api, t}) => {
  api.pendingRoutes.add('GET /availability');
  await openWeek(app, t);
});

test('content', async ({app, t}) => {
  await openWeek(app, t);
  await app.waitForText(t('availability:day.off'));
});

test('empty', async ({app, api, t}) => {
  api.records.availabilityDays = api.records.availabilityDays.map(day => ({
    ...day,
    dayOff: true,
    ranges: [],
  }));
  await openWeek(app, t);
  await app.waitForText(t('availability:empty.title'));
});

test('error', async ({app, api, t}) => {
  api.refusals.set('GET /availability', new Refusal(500, 'server_error'));
  await openWeek(app, t);
  await app.waitForText(t('loadFailed'));
});

test('save offline', async ({app, t}) => {
  await toggleMonday(app, t);
  await app.goOffline();
  await app.pressButton(t('save'));
  await app.waitForText(t('errors:no_connection'));
});

test('overlap', async ({app, api, t}) => {
  api.records.availabilityDays[1]!.ranges = [
    {start: '09:00', end: '13:00'},
    {start: '12:15', end: '24:00'},
  ];
  await toggleMonday(app, t);
});

test('saving', async ({app, api, t}) => {
  api.pendingRoutes.add('PUT /availability');
  await toggleMonday(app, t);
  await app.pressButton(t('save'));
});

test('range sheet', async ({app, t}) => {
  await openWeek(app, t);
  await app.pressButton(matchAnyDay(t, 'availability:range.addTitle'));
});

test('copy sheet', async ({app, t}) => {
  await openWeek(app, t);
  await app.pressButton(matchAnyDay(t, 'availability:copy.open'));
});

test('conflict sheet', async ({app, api, t}) => {
  api.records.conflictingBookings = api.records.bookings.slice(7, 9);
  await toggleMonday(app, t);
  await app.pressButton(t('save'));
  await app.waitForText(t('availability:conflicts.saveAnyway'));
});

test('discard dialog', async ({app, t}) => {
  await toggleMonday(app, t);
  await app.pressButton(t('availability:week.discard'));
});

test('range sheet invalid', async ({app, page, t}) => {
  await openWeek(app, t);
  await app.pressButton(matchAnyDay(t, 'availability:range.addTitle'));
  await app.pressButton(t('availability:range.end'));
  await page.evaluate(() => window.services.timePicker.confirmTime(60));
});
