import {Refusal} from '../../api/route';
import type {AppDriver} from '../support/AppDriver';
import {test, type Translate} from '../support/fixtures';

const openDeleteAccount = async (app: AppDriver, t: Translate) => {
  await app.launchSignedIn();
  await app.openTab(t('navigation:profile'));
  await app.pressButton(t('navigation:deleteAccount'));
};

const submitForm = async (app: AppDriver, t: Translate) => {
  const word = t('deleteAccount:confirmationWord');
  await app.enterText(t('deleteAccount:confirmationLabel', {word}), word);
  await app.pressButton(t('deleteAccount:submit'));
};

test('loading', async ({app, api, t}) => {
  api.pendingRoutes.add('GET /deletion-blockers');
  await openDeleteAccount(app, t);
});

test('blocked', async ({app, api, t}) => {
  api.records.deletionBlockers.push(
    {type: 'refund_pending', spa: null, bookingCount: 0},
    {type: 'active_sos', spa: null, bookingCount: 0},
  );
  await openDeleteAccount(app, t);
  await app.waitForText(t('deleteAccount:openSos'));
});

test('error', async ({app, api, t}) => {
  api.refusals.set('GET /deletion-blockers', new Refusal(500, 'server_error'));
  await openDeleteAccount(app, t);
  await app.waitForText(t('loadFailed'));
});

test('form offline', async ({app, api, t}) => {
  api.records.deletionBlockers = [];
  await openDeleteAccount(app, t);
  await app.waitForText(t('deleteAccount:warning.title'));
  await app.goOffline();
});

test('form refused', async ({app, api, t}) => {
  api.records.deletionBlockers = [];
  api.refusals.set('DELETE /therapists/me', new Refusal(500, 'server_error'));
  await openDeleteAccount(app, t);
  await submitForm(app, t);
});

test('form busy', async ({app, api, t}) => {
  api.records.deletionBlockers = [];
  api.pendingRoutes.add('DELETE /therapists/me');
  await openDeleteAccount(app, t);
  await submitForm(app, t);
});
