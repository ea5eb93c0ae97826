import {millisecondsInSecond} from 'date-fns/constants';
import {useSyncExternalStore} from 'react';
import {AppState, type EventSubscription} from 'react-native';

// All components share one timer, so React renders their changes in one batch.
const tickListeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;
let appStateSubscription: EventSubscription | undefined;

const emitTick = (): void => tickListeners.forEach(listener => listener());

const restartTimer = (): void => {
  clearInterval(timer);
  if (AppState.currentState !== 'background') {
    timer = setInterval(emitTick, millisecondsInSecond);
    emitTick();
  }
};

const subscribeToClock = (onTick: () => void): (() => void) => {
  if (tickListeners.size === 0) {
    appStateSubscription = AppState.addEventListener('change', restartTimer);
  }
  tickListeners.add(onTick);
  // Without a restart, the first value of a new countdown could stay for almost two seconds.
  restartTimer();
  return () => {
    tickListeners.delete(onTick);
    if (tickListeners.size === 0) {
      clearInterval(timer);
      appStateSubscription?.remove();
    }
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
