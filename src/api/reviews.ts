import {generatedApi, type ReviewPage} from './generated';
import {type Cursor, CURSOR_PAGING_OPTIONS, keepOlderPages} from './paging';

/** A rating, or null for all reviews. */
export type RatingFilter = number | null;

export const reviewsApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    getReviewPages: build.infiniteQuery<ReviewPage, RatingFilter, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING_OPTIONS,
      query: ({queryArg, pageParam}) => ({
        url: '/reviews',
        params: {rating: queryArg, cursor: pageParam},
      }),
      providesTags: ['reviews'],
      onQueryStarted: keepOlderPages,
    }),
  }),
});

export const {useGetReviewPagesInfiniteQuery} = reviewsApi;
