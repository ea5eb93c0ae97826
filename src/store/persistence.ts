import {QueryStatus} from '@reduxjs/toolkit/query/react';
import {createTransform, type PersistConfig} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import type {CursorPages} from '../api/paging';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import type {RootState} from './rootReducer';

interface CachedQuery {
  endpointName?: string;
  originalArgs?: unknown;
  data?: unknown;
  fulfilledTimeStamp?: number;
  status: QueryStatus;
}

interface QueryCache {
  queries: Record<string, CachedQuery>;
}

interface PersistedEndpoint {
  name: string;
  /** Stores only the first page, however many have been loaded. */
  isPaged?: boolean;
  /** Stores only the most recent results of an endpoint that has unlimited arguments. */
  maxEntryCount?: number;
}

/** Raise it, and add a `migrate` step with a test, when the shape of a stored value changes. */
const STORAGE_FORMAT_VERSION = 1;

/** Each write serializes the whole query cache, so the responses of a refetch share one write. */
const WRITE_THROTTLE_MS = 1000;

/** The stored slices besides the query cache. `addPersistenceListeners` writes them at once. */
export const UNTHROTTLED_SLICES = ['preferences', 'session', 'sos'] as const;

/**
 * The queries that stay readable offline. Mutation results are never stored, nor is
 * `getCalendarFeed`, whose URL is a secret.
 */
const PERSISTED_ENDPOINTS: PersistedEndpoint[] = [
  {name: 'getActivityPages', isPaged: true},
  {name: 'getAvailability'},
  {name: 'getConfig'},
  {name: 'getProfile'},
  {name: 'getReviewPages', isPaged: true},
  {name: 'getSchedule'},
  {name: 'getWorkSummary', maxEntryCount: 6},
  {name: 'listMemberships'},
  {name: 'listOverrides'},
];

const keepFirstPage = ({pages, pageParams}: CursorPages): CursorPages => ({
  pages: pages.slice(0, 1),
  pageParams: pageParams.slice(0, 1),
});

const compareNewestFirst = (first: CachedQuery, second: CachedQuery): number =>
  (second.fulfilledTimeStamp ?? 0) - (first.fulfilledTimeStamp ?? 0);

/** Keeps the last successful result of a query, even while a refetch fails. */
const buildStoredQuery = (
  {endpointName, originalArgs, data, fulfilledTimeStamp}: CachedQuery,
  {isPaged}: PersistedEndpoint,
): CachedQuery => ({
  endpointName,
  originalArgs,
  data: isPaged ? keepFirstPage(data as CursorPages) : data,
  fulfilledTimeStamp,
  status: QueryStatus.fulfilled,
});

const selectPersistedQueries = ({queries}: QueryCache): QueryCache => {
  const entries = PERSISTED_ENDPOINTS.flatMap(endpoint =>
    Object.entries(queries)
      .filter(([, query]) => query.endpointName === endpoint.name && query.data)
      .sort(([, first], [, second]) => compareNewestFirst(first, second))
      .slice(0, endpoint.maxEntryCount)
      .map(([cacheKey, query]) => [
        cacheKey,
        buildStoredQuery(query, endpoint),
      ]),
  );
  return {queries: Object.fromEntries(entries)};
};

export const createPersistConfig = (
  storage: KeyValueStorage,
): PersistConfig<RootState> => ({
  key: 'root',
  version: STORAGE_FORMAT_VERSION,
  storage,
  whitelist: ['api', ...UNTHROTTLED_SLICES],
  throttle: WRITE_THROTTLE_MS,
  transforms: [
    createTransform(selectPersistedQueries, null, {whitelist: ['api']}),
  ],
  stateReconciler: autoMergeLevel2,
  // After its default timeout of 5 s, redux-persist overwrites the stored state with an empty one.
  timeout: 0,
});
