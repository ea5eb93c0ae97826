import type {InfiniteData} from '@reduxjs/toolkit/query/react';

import {generatedApi, type Review, type ReviewPage} from './generated';

/** A rating, or null for all reviews. */
export type RatingFilter = number | null;

type Cursor = ReviewPage['nextCursor'];
export type ReviewPages = InfiniteData<ReviewPage, Cursor>;

export const flattenReviewPages = (data: ReviewPages | undefined): Review[] =>
  data?.pages.flatMap(page => page.results) ?? [];

/** Appends to `data`, as one page, the reviews of `previousData` that follow its last review. */
const appendOlderReviews = (
  data: ReviewPages,
  previousData: ReviewPages,
): void => {
  const lastPage = data.pages.at(-1);
  const previousLastPage = previousData.pages.at(-1);
  if (!lastPage || !previousLastPage) {
    return;
  }
  const previousReviews = flattenReviewPages(previousData);
  const lastReviewId = lastPage.results.at(-1)?.id;
  const overlapIndex = previousReviews.findIndex(({id}) => id === lastReviewId);
  const olderReviews = previousReviews.slice(overlapIndex + 1);
  // Without an overlap, reviews could be missing between the two lists.
  if (overlapIndex >= 0 && olderReviews.length > 0) {
    data.pages.push({...previousLastPage, results: olderReviews});
    data.pageParams.push(lastPage.nextCursor);
  }
};

export const reviewsApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    getReviewPages: build.infiniteQuery<ReviewPage, RatingFilter, Cursor>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
        // A posted review never changes, so only the first page can be out of date.
        refetchCachedPages: false,
      },
      query: ({queryArg, pageParam}) => ({
        url: '/reviews',
        params: {rating: queryArg, cursor: pageParam},
      }),
      providesTags: ['reviews'],
      // A refetch drops the later pages, which would reset the list's scroll position.
      onQueryStarted: async (
        _rating,
        {getCacheEntry, queryFulfilled, updateCachedData},
      ) => {
        const previousData = getCacheEntry().data;
        const [{status}] = await Promise.allSettled([queryFulfilled]);
        if (previousData && status === 'fulfilled') {
          updateCachedData(data => appendOlderReviews(data, previousData));
        }
      },
    }),
  }),
});

export const {useGetReviewPagesInfiniteQuery} = reviewsApi;
