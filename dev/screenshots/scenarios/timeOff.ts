import {Refusal} from '../../api/route';
import type {AppDriver} from '../support/AppDriver';
import {test, type Translate} from '../support/fixtures';

const OVERRIDES = [
  {id: 'weekend', startDate: '2027-01-08', endDate: '2027-01-09', ranges: []},
  {
    id: 'short-day',
    startDate: '2027-01-14',
    endDate: '2027-01-14',
    ranges: [
      {start: '10:30', end: '13:00'},
      {start: '14:00', end: '16:00'},
    ],
  },
  {id: 'trip', startDate: '2027-01-20', endDate: '2027-01-26', ranges: []},
  {id: 'new-year', startDate: '2027-12-24', endDate: '2028-01-02', ranges: []},
];

const openList = async (app: AppDriver, t: Translate) => {
  await app.launchSignedIn();
  await app.openTab(t('navigation:availability'));
  await app.pressControl('radio', t('availability:sections.timeOff'));
};

const openTrip = async (app: AppDriver, t: Translate) => {
  await openList(app, t);
  await app.pressButton(t('timeOff:dayCount', {count: 7}));
};

const selectDay = (app: AppDriver, dayOfMonth: number) =>
  app.pressControl('checkbox', new RegExp(`\\b${dayOfMonth}\\b`));

test.beforeEach(({api}) => {
  api.records.availabilityOverrides = OVERRIDES;
});

test('loading', async ({app, api, t}) => {
  api.pendingRoutes.add('GET /availability/overrides');
  await openList(app, t);
});

test('content', async ({app, t}) => {
  await openList(app, t);
  await app.waitForText(t('timeOff:add'));
});

test('empty offline', async ({app, api, t}) => {
  api.records.availabilityOverrides = [];
  await openList(app, t);
  await app.waitForText(t('timeOff:empty.title'));
  await app.goOffline();
});

test('error', async ({app, api, t}) => {
  api.refusals.set(
    'GET /availability/overrides',
    new Refusal(500, 'server_error'),
  );
  await openList(app, t);
  await app.waitForText(t('loadFailed'));
});

test('editor', async ({app, t}) => {
  await openList(app, t);
  await app.pressButton(t('timeOff:add'));
});

test('editor hours', async ({app, t}) => {
  await openList(app, t);
  await app.pressButton(t('timeOff:hours', {hours: '10:30'}));
});

test('editor overlap', async ({app, t}) => {
  await openTrip(app, t);
  await selectDay(app, 12);
  await selectDay(app, 16);
});

test('editor saving', async ({app, api, t}) => {
  api.pendingRoutes.add('POST /availability/overrides/conflicts');
  await openTrip(app, t);
  await selectDay(app, 15);
  await selectDay(app, 19);
  await app.pressButton(t('save'));
});

test('removal dialog', async ({app, t}) => {
  await openTrip(app, t);
  await app.pressButton(t('timeOff:remove.daysOff'));
});
