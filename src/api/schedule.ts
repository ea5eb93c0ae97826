import {addDaysToDate, getDateInZone} from '../utils/spaTime';
import {
  type BookingList,
  generatedApi,
  type ListBookingsApiArg,
} from './generated';

export const SCHEDULE_DAYS_AHEAD = 14;

/** The service dates from yesterday to the last day of the schedule, in every time zone. */
const getScheduleRange = (): ListBookingsApiArg => {
  const utcDate = getDateInZone(Date.now(), 'UTC');
  return {
    from: addDaysToDate(utcDate, -2),
    to: addDaysToDate(utcDate, SCHEDULE_DAYS_AHEAD + 1),
  };
};

export const scheduleApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    // The range is not an argument, so the cache key stays the same past midnight.
    getSchedule: build.query<BookingList, void>({
      query: () => ({url: '/bookings', params: getScheduleRange()}),
      providesTags: ['bookings'],
    }),
  }),
});

export const {useGetScheduleQuery} = scheduleApi;
