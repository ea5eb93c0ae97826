import {buildMembership} from '../../api/builders';
import {Refusal} from '../../api/route';
import type {AppDriver} from '../support/AppDriver';
import {test, type Translate} from '../support/fixtures';

const openSummary = async (app: AppDriver, t: Translate) => {
  await app.launchSignedIn();
  await app.pressButton(t('bookings:today.openSummary'));
};

const openPreviousPeriod = async (
  app: AppDriver,
  t: Translate,
  unit: 'month' | 'year',
) => {
  await openSummary(app, t);
  await app.pressControl('radio', t(`workSummary:units.${unit}`));
  await app.pressButton(t(`workSummary:previous.${unit}`));
  await app.waitForText(t('workSummary:byService'));
};

/** A bar's name has its date, then the metric before a colon. */
const openDay = (app: AppDriver, dayOfMonth: number) =>
  app.pressButton(new RegExp(`^\\D+ ${dayOfMonth}\\D+:`));

test('loading', async ({app, api, t}) => {
  api.pendingRoutes.add('GET /work-summary');
  await openSummary(app, t);
});

test('week', async ({app, t}) => {
  await openSummary(app, t);
  await app.waitForText(t('workSummary:byService'));
});

test('month', async ({app, t}) => {
  await openPreviousPeriod(app, t, 'month');
});

test('year offline', async ({app, t}) => {
  await openPreviousPeriod(app, t, 'year');
  await app.goOffline();
});

test('empty', async ({app, api, t}) => {
  api.records.bookings = [];
  await openSummary(app, t);
  await app.waitForText(t('workSummary:empty.title'));
});

test('error', async ({app, api, t}) => {
  api.refusals.set('GET /work-summary', new Refusal(500, 'server_error'));
  await openSummary(app, t);
  await app.waitForText(t('loadFailed'));
});

test('spa sheet', async ({app, api, t}) => {
  api.records.memberships.push(buildMembership({spa: api.records.spas.at(-1)}));
  await openSummary(app, t);
  await app.pressButton(t('workSummary:spaFilter.all'));
});

test('day', async ({app, t}) => {
  await openSummary(app, t);
  await openDay(app, 5);
});

test('day empty', async ({app, t}) => {
  await openSummary(app, t);
  await openDay(app, 6);
  await app.waitForText(t('workSummary:emptyDay.message'));
});

test('day error', async ({app, api, t}) => {
  await openPreviousPeriod(app, t, 'month');
  api.failureMode = 'offline';
  await openDay(app, 3);
  await app.waitForText(t('loadFailed'));
});

test('exporting', async ({app, api, t}) => {
  api.pendingRoutes.add('GET /work-summary/export');
  await openSummary(app, t);
  await app.pressButton(t('workSummary:export.action'));
});
