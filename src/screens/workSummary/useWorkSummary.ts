import {useEffect} from 'react';

import {scheduleApi, workSummaryApi} from '../../api';
import type {Period} from './period';

/** The summary query of a period. It refetches after the schedule, which follows live events. */
export const useWorkSummary = ({from, to}: Period, spaId?: string) => {
  const query = workSummaryApi.useGetWorkSummaryQuery({from, to, spaId});
  const {refetch} = query;
  const {fulfilledTimeStamp: scheduleUpdatedAt} =
    scheduleApi.endpoints.getSchedule.useQueryState();

  useEffect(() => {
    refetch();
  }, [refetch, scheduleUpdatedAt]);

  return query;
};
