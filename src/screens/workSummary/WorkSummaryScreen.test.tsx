import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  pressButton,
  pressControl,
  pullToRefresh,
  relaunchApp,
} from '../../../dev/testing/app';
import {emitMessages} from '../../../dev/testing/liveUpdates';
import {
  buildServedBooking,
  buildTwoSpaRecords,
  openWorkSummary,
} from '../../../dev/testing/workSummary';

const queryFigure = name => screen.queryByRole('radio', {name});
const queryButton = name => screen.queryByRole('button', {name});

describe('the current week', () => {
  test.each([
    ['Revenue: $130', 'Monday, January 4, Revenue: $80'],
    ['Clients served: 2', 'Monday, January 4, Clients served: 1'],
    ['Hours: 2.5', 'Monday, January 4, Hours: 1.5'],
  ])(
    'charts the figure "%s" when it is tapped',
    async (figureName, barName) => {
      await openWorkSummary();

      await pressControl('radio', figureName);

      expect(queryButton(barName)).toBeOnTheScreen();
    },
  );

  test('is totalled by service', async () => {
    await openWorkSummary();

    expect(screen.getByLabelText('Aromatherapy: $80')).toBeOnTheScreen();
  });

  test('is requested once', async () => {
    const {api} = await openWorkSummary();

    expect(api.getRequests('GET /work-summary')).toHaveLength(1);
  });

  test('has no next week', async () => {
    await openWorkSummary();

    expect(queryButton('Next week')).toBeDisabled();
  });

  test('is updated by a pull', async () => {
    const {api} = await openWorkSummary();
    api.records.bookings.push(buildServedBooking('2027-01-05'));

    await pullToRefresh();

    expect(queryFigure('Revenue: $180')).toBeOnTheScreen();
  });

  test('is updated by a live event', async () => {
    const device = await openWorkSummary();
    const booking = buildServedBooking('2027-01-05');
    device.api.records.bookings.push(booking);

    await emitMessages(device.services, {
      type: 'booking_updated',
      id: booking.id,
    });

    expect(queryFigure('Revenue: $180')).toBeOnTheScreen();
  });

  test('is shown after a relaunch without a connection', async () => {
    const device = await openWorkSummary();
    device.api.failureMode = 'offline';

    await relaunchApp(device);
    await pressButton('Open work summary');

    expect(queryFigure('Revenue: $130')).toBeOnTheScreen();
  });
});

describe('another period', () => {
  test("does not show the previous period's figures while it loads", async () => {
    const {api} = await openWorkSummary();
    api.delayMs = 5000;

    await pressButton('Previous week');

    expect(queryFigure(/^Revenue/)).not.toBeOnTheScreen();
  });

  test('stays cached after a live event', async () => {
    const device = await openWorkSummary();
    await pressButton('Previous week');
    await pressButton('Next week');
    await emitMessages(device.services, {type: 'subscribed'});
    device.api.failureMode = 'offline';

    await pressButton('Previous week');

    expect(queryFigure('Revenue: $70')).toBeOnTheScreen();
  });

  test('loads on Retry after a failure', async () => {
    const {api} = await openWorkSummary();
    api.failureMode = 'serverError';
    await pressButton('Previous week');
    api.failureMode = 'none';

    await pressButton('Retry');

    expect(queryFigure('Revenue: $70')).toBeOnTheScreen();
  });

  test('opens from its bar in the year', async () => {
    await openWorkSummary();
    await pressControl('radio', 'Year');
    await pressButton('Previous year');

    await pressButton('December 2026, Revenue: $70');

    expect(queryButton('Tuesday, December 29, Revenue: $70')).toBeOnTheScreen();
  });

  test('is offered when a period is empty', async () => {
    await openWorkSummary({bookings: [buildServedBooking('2026-12-29')]});

    await pressButton('See the week before');

    expect(queryFigure('Revenue: $50')).toBeOnTheScreen();
  });
});

test('one spa needs no filter', async () => {
  await openWorkSummary();

  expect(queryButton(/switch spa/)).not.toBeOnTheScreen();
});

describe('with two spas in two currencies', () => {
  beforeEach(() => openWorkSummary(buildTwoSpaRecords()));

  test.each([
    ['Revenue in USD: $130', 'Monday, January 4, Revenue in USD: $80'],
    ['Revenue in EUR: €90', 'Monday, January 4, Revenue in EUR: €90'],
  ])('"%s" is charted on its own', async (figureName, barName) => {
    await pressControl('radio', figureName);

    expect(queryButton(barName)).toBeOnTheScreen();
  });

  test('the chart opens in the currency of the most days', () => {
    expect(queryFigure(/^Revenue in USD/)).toBeChecked();
  });

  test('a service has one total per currency', () => {
    expect(
      screen.getByLabelText('Swedish massage: €90 · $50'),
    ).toBeOnTheScreen();
  });

  test('each spa has its total', () => {
    expect(screen.getByLabelText('Oak & Ember: €90')).toBeOnTheScreen();
  });

  test('the filter limits the figures to one spa', async () => {
    await pressButton('All spas, switch spa');

    await pressControl('radio', 'Oak & Ember');
    await advanceTime(1000);

    expect(queryFigure('Clients served: 1')).toBeOnTheScreen();
  });
});
