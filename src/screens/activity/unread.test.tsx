import {screen} from '@testing-library/react-native';

import {buildActivityEntry} from '../../../dev/api/buildActivityEntry';
import {Refusal} from '../../../dev/api/route';
import {
  launchApp,
  launchSignedInApp,
  pressButton,
  setAppState,
  settleApp,
} from '../../../dev/testing/app';
import {
  backgroundApp,
  createLockedDevice,
  enterPin,
  PIN,
} from '../../../dev/testing/appLock';
import {emitMessages} from '../../../dev/testing/liveUpdates';

const READ_ROUTE = 'POST /activity/read';

/** Launches with `unreadCount` unread entries, followed by a read one. */
const launchWithUnreadEntries = (unreadCount: number) =>
  launchSignedInApp({
    activityEntries: [
      ...Array.from({length: unreadCount}, () => buildActivityEntry()),
      buildActivityEntry({isRead: true}),
    ],
  });

const receiveEntry = async ({api, services}) => {
  const entry = buildActivityEntry();
  api.records.activityEntries.unshift(entry);
  await emitMessages(services, {type: entry.type, id: entry.recordId});
  return entry;
};

const getUnreadMarks = () => screen.queryAllByLabelText('Unread');

test('the badge stops at 9+', async () => {
  await launchWithUnreadEntries(10);

  expect(screen.getByText('9+', {hidden: true})).toBeOnTheScreen();
});

test("the bell's name has the exact count", async () => {
  await launchWithUnreadEntries(10);

  expect(
    screen.getByLabelText('Activity, 10 unread updates'),
  ).toBeOnTheScreen();
});

test('opening the screen marks the entries as read on the server', async () => {
  const {api} = await launchWithUnreadEntries(2);

  await pressButton(/^Activity/);

  expect(api.records.activityEntries.filter(({isRead}) => !isRead)).toEqual([]);
});

test('the badge clears before the server answers', async () => {
  const {api} = await launchWithUnreadEntries(2);
  api.delayMs = 9000;

  await pressButton(/^Activity/);
  await pressButton('Back');

  expect(screen.getByRole('button', {name: 'Activity'})).toBeOnTheScreen();
});

test('unread entries stay marked during the visit, also on a later page', async () => {
  await launchWithUnreadEntries(4);
  await pressButton(/^Activity/);

  await pressButton('Show older activity');

  expect(getUnreadMarks()).toHaveLength(4);
});

test('an entry that arrives during the visit is marked too', async () => {
  const device = await launchWithUnreadEntries(1);
  await pressButton(/^Activity/);

  await receiveEntry(device);

  expect(getUnreadMarks()).toHaveLength(2);
});

test('the next visit marks nothing', async () => {
  await launchWithUnreadEntries(2);
  await pressButton(/^Activity/);
  await pressButton('Back');

  await pressButton('Activity');

  expect(getUnreadMarks()).toHaveLength(0);
});

describe('after the server refuses the read marker', () => {
  let api;

  beforeEach(async () => {
    ({api} = await launchWithUnreadEntries(1));
    api.refusals.set(READ_ROUTE, new Refusal(500, 'server_error'));
    await pressButton(/^Activity/);
  });

  test('the request does not repeat endlessly', async () => {
    const requestCount = api.getRequests(READ_ROUTE).length;

    await settleApp();

    expect(api.getRequests(READ_ROUTE)).toHaveLength(requestCount);
  });

  test('the next refetch restores the badge', async () => {
    await pressButton('Back');

    await setAppState('active');

    expect(
      screen.getByLabelText('Activity, 1 unread update'),
    ).toBeOnTheScreen();
  });
});

describe('an entry that arrives while the screen is open', () => {
  let device;

  beforeEach(async () => {
    const activityEntries = [buildActivityEntry()];
    device = await launchApp(await createLockedDevice({activityEntries}));
    await enterPin(PIN);
    await pressButton(/^Activity/);
  });

  test('stays unread behind another screen', async () => {
    await pressButton(/Request approved/);

    expect(await receiveEntry(device)).toMatchObject({isRead: false});
  });

  test('stays unread while the app is inactive', async () => {
    await setAppState('inactive');

    expect(await receiveEntry(device)).toMatchObject({isRead: false});
  });

  test('stays unread while the app is locked', async () => {
    await backgroundApp(10);

    expect(await receiveEntry(device)).toMatchObject({isRead: false});
  });

  test('is read once the app is unlocked', async () => {
    await backgroundApp(10);
    const entry = await receiveEntry(device);

    await enterPin(PIN);

    expect(entry).toMatchObject({isRead: true});
  });
});
