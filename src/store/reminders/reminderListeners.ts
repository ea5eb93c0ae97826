import type {UnknownAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {REHYDRATE} from 'redux-persist';

import type {AppServices} from '../../services/AppServices';
import type {Reminder, ReminderScheduler} from '../../services/Notifications';
import type {PermissionStatus} from '../../services/Permissions';
import {appForegrounded} from '../liveUpdates/foregroundListeners';
import {selectIsSosInUse} from '../liveUpdates/liveUpdateSelectors';
import {getAppLocale} from '../preferences/locale';
import {
  selectLanguagePreference,
  selectReminderLeadMin,
} from '../preferences/preferencesSlice';
import type {AppThunk, StartListening} from '../rootReducer';
import {selectBookings, selectHasSeveralSpas} from '../selectors';
import {buildReminders} from './reminders';

/** The phone's settings that take effect when a trigger is created. */
interface DeviceSettings {
  permissionStatus: PermissionStatus;
  canScheduleExactAlarms: boolean;
  /** iOS stores a trigger as a wall-clock time in this zone. */
  timeZone: string;
}

const INPUT_SELECTORS = [
  selectBookings,
  selectHasSeveralSpas,
  selectIsSosInUse,
  selectLanguagePreference,
  selectReminderLeadMin,
];

const isLaunchOrForeground = (action: UnknownAction): boolean =>
  action.type === REHYDRATE || appForegrounded.match(action);

const readDeviceSettings = async (
  services: AppServices,
): Promise<DeviceSettings> => ({
  permissionStatus: await services.permissions.checkPermission('notifications'),
  canScheduleExactAlarms: await services.notifications.canScheduleExactAlarms(),
  timeZone: services.localization.getLocale().timeZone,
});

const getExpectedReminders =
  (): AppThunk<Reminder[]> =>
  (dispatch, getState, {services}) => {
    const state = getState();
    const leadMin = selectReminderLeadMin(state);
    if (leadMin === null) {
      return [];
    }
    return buildReminders(selectBookings(state), {
      leadMin,
      hasSeveralSpas: selectHasSeveralSpas(state),
      locale: dispatch(getAppLocale()),
      now: Date.now(),
      maxCount: services.notifications.maxReminderCount,
      isSilent: selectIsSosInUse(state),
    });
  };

/** Makes `expected` the pending reminders. `applied` is the previous set, if it is known. */
const applyReminders = async (
  scheduler: ReminderScheduler,
  expected: Reminder[],
  applied: Reminder[] | undefined,
): Promise<void> => {
  const changed = expected.filter(
    reminder => !applied?.some(other => shallowEqual(reminder, other)),
  );
  if (changed.length === 0 && expected.length === applied?.length) {
    return;
  }
  // Cancelled first, so that the count stays within the platform's limit.
  for (const pendingId of await scheduler.listPendingReminderIds()) {
    if (!expected.some(({id}) => id === pendingId)) {
      await scheduler.cancelReminder(pendingId);
    }
  }
  for (const reminder of changed) {
    await scheduler.scheduleReminder(reminder);
  }
};

export const addReminderListeners = (startListening: StartListening): void => {
  // Unknown at launch, because Android erases the alarms of a force-stopped app.
  let appliedReminders: Reminder[] | undefined;
  let appliedSettings: DeviceSettings | undefined;
  let syncQueue = Promise.resolve();

  const syncReminders =
    (shouldReadSettings: boolean): AppThunk =>
    async (dispatch, _getState, {services}) => {
      try {
        if (shouldReadSettings) {
          const settings = await readDeviceSettings(services);
          if (!shallowEqual(settings, appliedSettings)) {
            appliedSettings = settings;
            appliedReminders = undefined;
          }
        }
        const expected = dispatch(getExpectedReminders());
        await applyReminders(
          services.notifications,
          expected,
          appliedReminders,
        );
        appliedReminders = expected;
      } catch (error) {
        appliedReminders = undefined;
        services.crashReporter.recordError(error);
      }
    };

  startListening({
    predicate: (action, state, previousState) =>
      isLaunchOrForeground(action) ||
      INPUT_SELECTORS.some(
        selectInput => selectInput(state) !== selectInput(previousState),
      ),
    // Each run waits for the previous one, so the run after a sign-out cancels all that it scheduled.
    effect: (action, {dispatch}) => {
      syncQueue = syncQueue.then(() =>
        dispatch(syncReminders(isLaunchOrForeground(action))),
      );
    },
  });
};
