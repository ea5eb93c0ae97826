import {generatedApi, type ReviewPage} from './generated';

export const reviewsApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    // The argument is a rating, or null for all reviews.
    getReviewPages: build.infiniteQuery<
      ReviewPage,
      number | null,
      string | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      query: ({queryArg, pageParam}) => ({
        url: '/reviews',
        params: {rating: queryArg, cursor: pageParam},
      }),
      providesTags: ['reviews'],
    }),
  }),
});

export const {useGetReviewPagesInfiniteQuery} = reviewsApi;
