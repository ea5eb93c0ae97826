import {millisecondsInSecond} from 'date-fns/constants';
import {useSyncExternalStore} from 'react';

import {addForegroundListener} from '../utils/appState';

const subscribeToClock = (onTick: () => void): (() => void) => {
  const timer = setInterval(onTick, millisecondsInSecond);
  const removeForegroundListener = addForegroundListener(onTick);
  return () => {
    clearInterval(timer);
    removeForegroundListener();
  };
};

/**
 * Evaluates `selectValue` every second, and re-renders only when its result changes. The result
 * must not change more often than once a second.
 */
export const useTimeSelector = <Value extends boolean | number | string>(
  selectValue: (now: number) => Value,
): Value =>
  useSyncExternalStore(subscribeToClock, () => selectValue(Date.now()));

/** The current time, rounded down to a multiple of `resolutionMs`. */
export const useCurrentTime = (resolutionMs: number): number =>
  useTimeSelector(now => now - (now % resolutionMs));

export const useSecondsUntil = (deadline: number): number =>
  useTimeSelector(now =>
    Math.max(0, Math.ceil((deadline - now) / millisecondsInSecond)),
  );

export const useIsBefore = (deadline: number): boolean =>
  useTimeSelector(now => now < deadline);
