import {QueryStatus} from '@reduxjs/toolkit/query/react';
import {createTransform, type PersistConfig} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import type {ReviewPages} from '../api';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import type {RootState} from './rootReducer';

type QueryCache = Pick<RootState['api'], 'queries'>;

/** Raise it, and add a `migrate` step with a test, when the shape of a stored value changes. */
const STORAGE_FORMAT_VERSION = 1;

/** The queries that stay readable offline. Mutation results are never stored. */
const PERSISTED_ENDPOINTS = [
  'getActivityPages',
  'getAvailability',
  'getConfig',
  'getProfile',
  'getReviewPages',
  'getSchedule',
  'listMemberships',
  'listOverrides',
];

/** Bounds the stored size, however many pages have been loaded. */
const keepFirstPage = ({pages, pageParams}: ReviewPages): ReviewPages => ({
  pages: pages.slice(0, 1),
  pageParams: pageParams.slice(0, 1),
});

/** Keeps the last successful result of each persisted query, even while a refetch fails. */
const selectPersistedQueries = ({queries}: QueryCache): unknown => {
  const entries = Object.entries(queries).flatMap(([cacheKey, query]) => {
    if (
      !query?.data ||
      !PERSISTED_ENDPOINTS.includes(query.endpointName ?? '')
    ) {
      return [];
    }
    const {endpointName, originalArgs, data, fulfilledTimeStamp} = query;
    return [
      [
        cacheKey,
        {
          endpointName,
          originalArgs,
          data:
            endpointName === 'getReviewPages'
              ? keepFirstPage(data as ReviewPages)
              : data,
          fulfilledTimeStamp,
          status: QueryStatus.fulfilled,
        },
      ],
    ];
  });
  return {queries: Object.fromEntries(entries)};
};

export const createPersistConfig = (
  storage: KeyValueStorage,
): PersistConfig<RootState> => ({
  key: 'root',
  version: STORAGE_FORMAT_VERSION,
  storage,
  whitelist: ['api', 'preferences', 'session', 'sos'],
  transforms: [
    createTransform(selectPersistedQueries, null, {whitelist: ['api']}),
  ],
  stateReconciler: autoMergeLevel2,
  // After its default timeout of 5 s, redux-persist overwrites the stored state with an empty one.
  timeout: 0,
});
