import {daysInWeek} from 'date-fns/constants';

import {countDaysBetween, getDateInZone} from '../utils/spaTime';
import {generatedApi, type GetWorkSummaryApiArg} from './generated';

interface CachedQuery {
  endpointName?: string;
  originalArgs?: unknown;
}

export const workSummaryApi = generatedApi.enhanceEndpoints({
  endpoints: {
    // No tags, because an invalidation evicts every period that is not on screen.
    getWorkSummary: {providesTags: [], keepUnusedDataFor: Infinity},
    exportWorkSummary: {providesTags: [], keepUnusedDataFor: 0},
  },
});

/** Whether a query is the summary of a week that is still current in some time zone. */
export const isCurrentWeekSummary = ({
  endpointName,
  originalArgs,
}: CachedQuery): boolean => {
  if (endpointName !== 'getWorkSummary') {
    return false;
  }
  const {from, to} = originalArgs as GetWorkSummaryApiArg;
  const utcDate = getDateInZone(Date.now(), 'UTC');
  return (
    countDaysBetween(from, to) < daysInWeek &&
    countDaysBetween(to, utcDate) <= 1
  );
};
