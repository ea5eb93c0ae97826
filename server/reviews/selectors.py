from typing import TypedDict
from uuid import UUID

from django.db.models import Count

from reviews.models import RATINGS, Review


class RatingSummary(TypedDict):
    average_rating: float | None
    review_count: int
    rating_counts: dict[int, int]


def get_rating_summary(*, therapist_id: UUID) -> RatingSummary:
    reviews = Review.objects.filter(therapist_id=therapist_id)
    rating_counts = dict.fromkeys(RATINGS, 0) | dict(
        reviews.values_list("rating").annotate(count=Count("*"))
    )
    review_count = sum(rating_counts.values())
    rating_total = sum(rating * count for rating, count in rating_counts.items())
    return RatingSummary(
        average_rating=rating_total / review_count if review_count else None,
        review_count=review_count,
        rating_counts=rating_counts,
    )
