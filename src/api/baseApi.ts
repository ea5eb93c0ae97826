import {createApi} from '@reduxjs/toolkit/query/react';

import {baseQuery} from './baseQuery';

/** A screen shows cached data at once, and refetches it on mount, foreground and reconnection. */
export const baseApi = createApi({
  baseQuery,
  // By default, a live event would wait for every running request, such as a photo upload.
  invalidationBehavior: 'immediately',
  refetchOnFocus: true,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
