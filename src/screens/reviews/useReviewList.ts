import {type RatingFilter, useGetReviewPagesInfiniteQuery} from '../../api';
import {flattenPages} from '../../api/paging';

/** The reviews with `rating`. Until that filter has its own response, they come from the unfiltered cache. */
export const useReviewList = (rating: RatingFilter) => {
  const unfilteredQuery = useGetReviewPagesInfiniteQuery(null);
  const filteredQuery = useGetReviewPagesInfiniteQuery(rating);
  const displayedQuery = filteredQuery.currentData
    ? filteredQuery
    : unfilteredQuery;

  const summary = unfilteredQuery.data?.pages[0];
  const reviews = flattenPages(displayedQuery.data).filter(
    review => rating === null || review.rating === rating,
  );
  const hasOlderReviews =
    rating === null || filteredQuery.currentData
      ? filteredQuery.hasNextPage
      : reviews.length < (summary?.ratingCounts[rating] ?? 0);

  return {
    summary,
    reviews,
    hasOlderReviews,
    filteredQuery,
    displayedQuery,
    refetch: () =>
      Promise.all([unfilteredQuery.refetch(), filteredQuery.refetch()]),
  };
};
