import {createAction} from '@reduxjs/toolkit';

import {api} from '../../api';
import type {PushMessage} from '../../services/PushGateway';
import type {StartListening} from '../rootReducer';
import {selectTherapistId, sessionEnded} from '../session/sessionSlice';
import {
  buildEventNotification,
  buildSummaryNotification,
  isNotifiedEvent,
} from './liveUpdateNotifications';
import {selectIsSosInUse} from './liveUpdateSelectors';
import {getInvalidatedTags} from './liveUpdateTags';

/** Events that are less than this far apart form a burst, which makes one sound. */
const BURST_GAP_MS = 10_000;
/** The later events of a burst are counted in one summary. */
const MAX_NOTIFICATIONS_PER_BURST = 3;

export const pushMessagesReceived = createAction<PushMessage[]>(
  'liveUpdates/pushMessagesReceived',
);

export const addLiveUpdateListeners = (
  startListening: StartListening,
): void => {
  let burst = {eventCount: 0, lastEventAt: 0};

  startListening({
    actionCreator: pushMessagesReceived,
    effect: ({payload: messages}, {dispatch}) => {
      dispatch(api.util.invalidateTags(getInvalidatedTags(messages)));
    },
  });

  startListening({
    actionCreator: pushMessagesReceived,
    effect: async ({payload: messages}, {dispatch, getState, extra}) => {
      const events = messages.filter(isNotifiedEvent);
      if (events.length === 0) {
        return;
      }
      const isNewBurst =
        Math.abs(Date.now() - burst.lastEventAt) >= BURST_GAP_MS;
      const earlierCount = isNewBurst ? 0 : burst.eventCount;
      const eventCount = earlierCount + events.length;
      burst = {eventCount, lastEventAt: Date.now()};

      const notifications = await Promise.all(
        events
          .slice(0, Math.max(0, MAX_NOTIFICATIONS_PER_BURST - earlierCount))
          .map(event => dispatch(buildEventNotification(event))),
      );
      // Read again, because further events can have arrived during the requests.
      const summarizedCount = burst.eventCount - MAX_NOTIFICATIONS_PER_BURST;
      if (summarizedCount > 0) {
        notifications.push(buildSummaryNotification(summarizedCount));
      }

      for (const [index, notification] of notifications.entries()) {
        if (!selectTherapistId(getState())) {
          return;
        }
        const isFirstOfBurst = isNewBurst && index === 0;
        await extra.services.notifications.showNotification({
          ...notification,
          isSilent: !isFirstOfBurst || selectIsSosInUse(getState()),
        });
      }
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: (_action, {extra}) =>
      extra.services.notifications.clearNotifications(),
  });
};
