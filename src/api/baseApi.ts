import {createApi} from '@reduxjs/toolkit/query/react';

import {baseQuery} from './baseQuery';

/** A screen shows cached data at once, and refetches it on mount, foreground and reconnection. */
export const baseApi = createApi({
  baseQuery,
  refetchOnFocus: true,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
