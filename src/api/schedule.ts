import {HttpStatusCode} from 'axios';

import {addDaysToDate, getDateInZone} from '../utils/spaTime';
import {
  type BookingList,
  generatedApi,
  type ListBookingsApiArg,
} from './generated';

interface Schedule extends BookingList {
  /** Sent with the next request, so that an unchanged schedule is not transferred again. */
  etag?: string;
}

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
    getSchedule: build.query<Schedule, void>({
      queryFn: async (_argument, {getState}, _options, sendRequest) => {
        const cachedSchedule = selectCachedSchedule(getState());
        const {data, error, meta} = await sendRequest({
          url: '/bookings',
          params: getScheduleRange(),
          headers: {'If-None-Match': cachedSchedule?.etag},
          validateStatus: status => status < HttpStatusCode.BadRequest,
        });
        if (error) {
          return {error};
        }
        return cachedSchedule && meta?.status === HttpStatusCode.NotModified
          ? {data: cachedSchedule}
          : {data: {...(data as BookingList), etag: meta?.etag}};
      },
      providesTags: ['bookings'],
    }),
  }),
});

const selectScheduleQuery = scheduleApi.endpoints.getSchedule.select();

const selectCachedSchedule = (state: unknown): Schedule | undefined =>
  selectScheduleQuery(state as Parameters<typeof selectScheduleQuery>[0]).data;

export const {useGetScheduleQuery} = scheduleApi;
