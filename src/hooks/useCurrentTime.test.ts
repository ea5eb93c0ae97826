import {renderHook} from '@testing-library/react-native';

import {advanceTime, emitAppState} from '../../dev/testing/app';
import {useSecondsUntil} from './useCurrentTime';

const renderCountdown = () => {
  const deadline = Date.now() + 60_000;
  return renderHook(() => useSecondsUntil(deadline));
};

test('countdowns share one timer', async () => {
  await renderCountdown();
  await renderCountdown();
  await advanceTime(0);

  expect(jest.getTimerCount()).toBe(1);
});

test('a countdown continues after another one unmounts', async () => {
  const {unmount} = await renderCountdown();
  const {result} = await renderCountdown();

  await unmount();
  await advanceTime(5000);

  expect(result.current).toBe(55);
});

describe('after 5 seconds in the background', () => {
  let result;

  beforeEach(async () => {
    ({result} = await renderCountdown());
    await emitAppState('background');
    await advanceTime(5000);
  });

  test('the countdown has not ticked', () => {
    expect(result.current).toBe(60);
  });

  test('a return to the foreground updates it at once', async () => {
    await emitAppState('active');

    expect(result.current).toBe(55);
  });

  test('a return to the foreground restarts its timer', async () => {
    await emitAppState('active');
    await advanceTime(1000);

    expect(result.current).toBe(54);
  });
});
