import {api, type Booking, scheduleApi} from '../api';
import {UNCACHED_QUERY} from '../api/caching';
import type {StartListening} from './rootReducer';
import {selectApprovedSpas} from './selectors';

const updateSchedule = (getBookings: (bookings: Booking[]) => Booking[]) =>
  scheduleApi.util.updateQueryData('getSchedule', undefined, schedule => {
    schedule.results = getBookings(schedule.results);
  });

/** Keeps the cached schedule correct when its own refetch is late or fails. */
export const addScheduleListeners = (startListening: StartListening): void => {
  startListening({
    matcher: api.endpoints.listMemberships.matchFulfilled,
    effect: (_action, {dispatch, getOriginalState, getState}) => {
      const spaIds = selectApprovedSpas(getState()).map(spa => spa.id);
      if (
        selectApprovedSpas(getOriginalState()).some(
          spa => !spaIds.includes(spa.id),
        )
      ) {
        dispatch(
          updateSchedule(bookings =>
            bookings.filter(({spaId}) => spaIds.includes(spaId)),
          ),
        );
        // Cached totals include the bookings that are now hidden.
        for (const period of api.util.selectCachedArgsForQuery(
          getState(),
          'getWorkSummary',
        )) {
          dispatch(
            api.endpoints.getWorkSummary.initiate(period, UNCACHED_QUERY),
          );
        }
      }
    },
  });

  startListening({
    matcher: api.endpoints.checkInByCode.matchFulfilled,
    effect: ({payload}, {dispatch}) => {
      dispatch(
        updateSchedule(bookings =>
          bookings.map(booking =>
            booking.id === payload.id ? payload : booking,
          ),
        ),
      );
    },
  });
};
