import {millisecondsInMinute} from 'date-fns/constants';
import {useMemo} from 'react';

import {useTimeSelector} from '../../hooks/useCurrentTime';
import type {SpaBooking} from '../../store/selectors';
import {getEndTime} from '../../utils/bookings';

// Midnight falls on a quarter hour in every time zone.
const QUARTER_HOUR_MS = 15 * millisecondsInMinute;

/** A current time that advances only when the schedule can change: a day or a booking ends. */
export const useScheduleTime = (bookings: SpaBooking[]): number => {
  const endTimes = useMemo(() => bookings.map(getEndTime), [bookings]);
  return useTimeSelector(now =>
    Math.max(
      now - (now % QUARTER_HOUR_MS),
      ...endTimes.filter(endTime => endTime <= now),
    ),
  );
};
