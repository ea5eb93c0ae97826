import {subDays} from 'date-fns/subDays';

import {buildActivityEntry} from '../../api/buildActivityEntry';
import {Refusal} from '../../api/route';
import {recordBookingActivity} from '../../standIn/activity';
import type {AppDriver} from '../support/AppDriver';
import {NOW, test, type Translate} from '../support/fixtures';

const openActivity = async (app: AppDriver, t: Translate) => {
  await app.launchSignedIn();
  await app.pressButton(new RegExp(`^${t('navigation:activity')}`));
};

test('loading', async ({app, api, t}) => {
  api.pendingRoutes.add('GET /activity');
  await openActivity(app, t);
});

test('content', async ({app, api: {records}, t}) => {
  recordBookingActivity(records, 'booking_cancelled', records.bookings[5]!);
  records.activityEntries.push(
    buildActivityEntry({
      spa: records.spas[0],
      isRead: true,
      createdAt: subDays(NOW, 90).toISOString(),
    }),
  );
  await openActivity(app, t);
  await app.waitForText(t('activity:titles.booking_moved'));
});

test('empty offline', async ({app, api, t}) => {
  api.records.activityEntries = [];
  await openActivity(app, t);
  await app.waitForText(t('activity:empty.title'));
  await app.goOffline();
});

test('error', async ({app, api, t}) => {
  api.refusals.set('GET /activity', new Refusal(500, 'server_error'));
  await openActivity(app, t);
  await app.waitForText(t('loadFailed'));
});
