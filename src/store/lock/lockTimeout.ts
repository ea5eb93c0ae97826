import {millisecondsInMinute} from 'date-fns/constants';

/** The user can change the wall clock, and the monotonic clock stops while the phone sleeps. */
export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

// React Native provides this global without a type declaration.
declare const performance: {now(): number};

export const LOCK_TIMEOUT_MINUTES = 5;

export const readClocks = (): ClockReading => ({
  wallMs: Date.now(),
  monotonicMs: performance.now(),
});

/** True when either clock has passed the timeout, or the wall clock has gone backwards. */
export const hasLockTimeoutElapsed = (
  start: ClockReading,
  end: ClockReading,
): boolean => {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  return (
    wallElapsedMs < 0 ||
    Math.max(wallElapsedMs, monotonicElapsedMs) >=
      LOCK_TIMEOUT_MINUTES * millisecondsInMinute
  );
};
