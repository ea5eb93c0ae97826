import type {TypedMutationOnQueryStarted} from '@reduxjs/toolkit/query/react';

import type {baseQuery} from './baseQuery';
import {type CalendarFeed, generatedApi, type Therapist} from './generated';

/** The `initiate` options of a request that ignores the cache and keeps no subscription. */
export const UNCACHED_QUERY = {forceRefetch: true, subscribe: false};

/** Stores a mutation's response as a query's result, so that it shows even if the refetch fails. */
export const cacheResponseAs =
  (
    endpointName: 'getCalendarFeed' | 'getProfile',
  ): TypedMutationOnQueryStarted<
    CalendarFeed | Therapist,
    unknown,
    typeof baseQuery,
    'api'
  > =>
  async (_argument, {dispatch, queryFulfilled}) => {
    // The caller of the mutation reports its failure.
    const response = await queryFulfilled.catch(() => undefined);
    if (response) {
      dispatch(
        generatedApi.util.updateQueryData(
          endpointName,
          undefined,
          () => response.data,
        ),
      );
    }
  };
