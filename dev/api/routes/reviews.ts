import type {ListReviewsApiArg, ReviewPage} from '../../../src/api';
import {RATINGS} from '../../../src/screens/reviews/ratings';
import {getPage} from '../paging';
import type {RouteRequest, Routes} from '../route';

export const reviewRoutes: Routes = {
  'GET /reviews': ({
    records: {reviews},
    params,
  }: RouteRequest<unknown, ListReviewsApiArg>): ReviewPage => {
    const filterReviews = (rating: number) =>
      reviews.filter(review => review.rating === rating);
    const matches = params.rating ? filterReviews(params.rating) : reviews;
    const ratingTotal = reviews.reduce((total, {rating}) => total + rating, 0);

    return {
      averageRating: reviews.length > 0 ? ratingTotal / reviews.length : null,
      reviewCount: reviews.length,
      ratingCounts: Object.fromEntries(
        RATINGS.map(rating => [rating, filterReviews(rating).length]),
      ),
      ...getPage(matches, params.cursor),
    };
  },
};
