import {type ActivityPage, generatedApi} from './generated';

export const activityApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    getActivityPages: build.infiniteQuery<ActivityPage, void, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      query: ({pageParam}) => ({url: '/activity', params: {cursor: pageParam}}),
      providesTags: ['activity'],
    }),
  }),
});

export const {useGetActivityPagesInfiniteQuery} = activityApi;
