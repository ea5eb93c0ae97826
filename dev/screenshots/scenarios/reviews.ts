import {Refusal} from '../../api/route';
import type {AppDriver} from '../support/AppDriver';
import {test, type Translate} from '../support/fixtures';

const openReviews = async (app: AppDriver, t: Translate) => {
  await app.launchSignedIn();
  await app.openTab(t('navigation:reviews'));
};

test('loading', async ({app, api, t}) => {
  api.pendingRoutes.add('GET /reviews');
  await openReviews(app, t);
});

test('content', async ({app, api, t}) => {
  await openReviews(app, t);
  await app.waitForText(api.records.reviews[0]!.comment);
});

test('empty', async ({app, api, t}) => {
  api.records.reviews = [];
  await openReviews(app, t);
  await app.waitForText(t('reviews:empty.title'));
});

test('empty filter offline', async ({app, t}) => {
  await openReviews(app, t);
  await app.pressControl('radio', t('reviews:starCount', {count: 1}));
  await app.goOffline();
});

test('error', async ({app, api, t}) => {
  api.refusals.set('GET /reviews', new Refusal(500, 'server_error'));
  await openReviews(app, t);
  await app.waitForText(t('loadFailed'));
});
