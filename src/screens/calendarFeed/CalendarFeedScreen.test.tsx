import {screen} from '@testing-library/react-native';

import {Refusal} from '../../../dev/api/route';
import {
  launchSignedInApp,
  pressButton,
  pressControl,
  readStoredText,
} from '../../../dev/testing/app';

const FEED_URL = 'https://vetiver.example/calendars/secret-token.ics';
const SERVER_ERROR = new Refusal(500, 'server_error');

const openCalendarFeed = async () => {
  await pressControl('tab', 'Profile');
  await pressButton('Calendar link');
};

const turnOffFeed = async () => {
  await pressButton('Turn off calendar link');
  await pressButton('Turn off');
};

test('turning the feed on shows its URL', async () => {
  const {api} = await launchSignedInApp();
  await openCalendarFeed();

  await pressButton('Turn on calendar link');

  expect(screen.getByText(api.records.calendarFeedUrl)).toBeOnTheScreen();
});

test('turning the feed on without a connection reports the failure', async () => {
  const {api} = await launchSignedInApp();
  await openCalendarFeed();
  api.failureMode = 'offline';

  await pressButton('Turn on calendar link');

  expect(screen.getByText('No connection – try again')).toBeOnTheScreen();
});

test('a failed first load can be retried', async () => {
  const {api} = await launchSignedInApp({calendarFeedUrl: FEED_URL});
  api.refusals.set('GET /calendar-feed', SERVER_ERROR);
  await openCalendarFeed();
  api.refusals.clear();

  await pressButton('Retry');

  expect(screen.getByText(FEED_URL)).toBeOnTheScreen();
});

describe('with the feed on', () => {
  let api;
  let services;

  beforeEach(async () => {
    ({api, services} = await launchSignedInApp({calendarFeedUrl: FEED_URL}));
    await openCalendarFeed();
  });

  test('"Add to calendar" opens the webcal: URL', async () => {
    await pressButton('Add to calendar');

    expect(services.browser.openedUrls).toEqual([
      'webcal://vetiver.example/calendars/secret-token.ics',
    ]);
  });

  test('without an app for webcal: URLs, the screen says what to do', async () => {
    services.browser.canOpenExternalUrls = false;

    await pressButton('Add to calendar');

    expect(screen.getByText(/Share it to a computer/)).toBeOnTheScreen();
  });

  test('"Share link" shares the https: URL', async () => {
    await pressButton('Share link');

    expect(services.sharing.sharedLinks).toEqual([FEED_URL]);
  });

  test('the URL is not stored', async () => {
    expect(await readStoredText(services)).not.toContain('secret-token');
  });

  test('cancelling the confirmation keeps the feed on', async () => {
    await pressButton('Turn off calendar link');

    await pressButton('Keep it on');

    expect(api.records.calendarFeedUrl).toBe(FEED_URL);
  });

  test('turning it off removes the URL, even if the refetch fails', async () => {
    api.refusals.set('GET /calendar-feed', SERVER_ERROR);

    await turnOffFeed();

    expect(screen.queryByText(FEED_URL)).not.toBeOnTheScreen();
  });

  test('a failure to turn it off keeps the URL', async () => {
    api.refusals.set('DELETE /calendar-feed', SERVER_ERROR);

    await turnOffFeed();

    expect(screen.getByText(FEED_URL)).toBeOnTheScreen();
  });
});
