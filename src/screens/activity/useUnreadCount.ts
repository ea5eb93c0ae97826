import {activityApi} from '../../api';

/** Reads the cache, which `useServerSync` keeps current. */
export const useUnreadCount = (): number => {
  const {data} = activityApi.endpoints.getActivityPages.useInfiniteQueryState();
  return data?.pages[0]?.unreadCount ?? 0;
};
