import {buildMembership} from '../../api/builders';
import {Refusal} from '../../api/route';
import type {AppDriver} from '../support/AppDriver';
import {test, type Translate} from '../support/fixtures';

const openMySpas = async (app: AppDriver, t: Translate) => {
  await app.launchSignedIn();
  await app.openTab(t('navigation:profile'));
  await app.pressButton(t('navigation:mySpas'));
};

test('content', async ({app, api, t}) => {
  api.records.memberships.push(
    buildMembership({spa: api.records.spas.at(-1), status: 'pending'}),
  );
  await openMySpas(app, t);
});

test('empty', async ({app, api, t}) => {
  api.records.memberships = [];
  await openMySpas(app, t);
});

test('leave', async ({app, t}) => {
  await openMySpas(app, t);
  await app.pressButton(t('joinSpa:leave.action'));
});

test('leave refused', async ({app, api, t}) => {
  api.refusals.set(
    'DELETE /memberships/{id}',
    new Refusal(409, 'active_bookings_exist'),
  );
  await openMySpas(app, t);
  await app.pressButton(t('joinSpa:leave.action'));
  await app.pressButton(t('joinSpa:leave.confirm'));
  await app.waitForText(t('joinSpa:leave.refusalTitle'));
});
