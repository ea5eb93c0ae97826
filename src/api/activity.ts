import {type ActivityPage, generatedApi} from './generated';
import {type Cursor, CURSOR_PAGING_OPTIONS, keepOlderPages} from './paging';

export const activityApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    getActivityPages: build.infiniteQuery<ActivityPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING_OPTIONS,
      query: ({pageParam}) => ({url: '/activity', params: {cursor: pageParam}}),
      providesTags: ['activity'],
      onQueryStarted: keepOlderPages,
    }),
  }),
});

activityApi.enhanceEndpoints({
  endpoints: {
    markActivityRead: {
      // Clears the badge before the response. After a failure, the next refetch restores the count.
      onQueryStarted: (_readMarker, {dispatch}) => {
        dispatch(
          activityApi.util.updateQueryData(
            'getActivityPages',
            undefined,
            ({pages}) => {
              for (const page of pages) {
                page.unreadCount = 0;
              }
            },
          ),
        );
      },
      // A failure also invalidates tags, and the restored count would repeat the request endlessly.
      invalidatesTags: [],
    },
  },
});

export const {useGetActivityPagesInfiniteQuery} = activityApi;
