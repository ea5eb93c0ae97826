import type {TypedMutationOnQueryStarted} from '@reduxjs/toolkit/query/react';

import type {baseQuery} from './baseQuery';
import {type CalendarFeed, generatedApi} from './generated';

/** Caches the returned feed, so that a revoked URL disappears even when the refetch fails. */
const cacheFeed: TypedMutationOnQueryStarted<
  CalendarFeed,
  void,
  typeof baseQuery,
  'api'
> = async (_argument, {dispatch, queryFulfilled}) => {
  // The caller of the mutation reports its failure.
  const response = await queryFulfilled.catch(() => undefined);
  if (response) {
    dispatch(
      generatedApi.util.updateQueryData(
        'getCalendarFeed',
        undefined,
        () => response.data,
      ),
    );
  }
};

export const calendarFeedApi = generatedApi.enhanceEndpoints({
  endpoints: {
    enableCalendarFeed: {onQueryStarted: cacheFeed},
    revokeCalendarFeed: {onQueryStarted: cacheFeed},
  },
});
