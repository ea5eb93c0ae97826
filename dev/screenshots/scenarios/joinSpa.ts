import {buildMembership} from '../../api/builders';
import {test} from '../support/fixtures';

test.beforeEach(({api}) => {
  api.records.memberships = [];
  api.records.activityEntries = [];
});

test('loading', async ({app, api, t}) => {
  api.pendingRoutes.add('GET /spas');
  await app.launchSignedIn();
  await app.waitForText(t('joinSpa:title'));
});

test('requested', async ({app, api, t}) => {
  const [spa, rejectingSpa] = api.records.spas;
  api.records.memberships = [
    buildMembership({spa: rejectingSpa, status: 'rejected'}),
  ];
  await app.launchSignedIn();
  await app.pressButton(t('joinSpa:requestLabel', {spaName: spa!.name}));
  await app.waitForText(t('joinSpa:status.pending'));
});

test('empty', async ({app, t}) => {
  await app.launchSignedIn();
  await app.enterText(t('joinSpa:search'), 'Atlantis');
  await app.waitForText(t('joinSpa:emptyTitle'));
});

test('offline', async ({app, t}) => {
  await app.launchSignedIn();
  await app.waitForText(t('joinSpa:request'));
  await app.goOffline();
  await app.enterText(t('joinSpa:search'), 'Oak');
  await app.waitForText(t('loadFailed'));
});
