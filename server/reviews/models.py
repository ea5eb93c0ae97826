from django.db import models
from django.db.models import Q

from bookings.models import Booking
from core.models import BaseModel
from therapists.models import Therapist

MIN_RATING = 1
MAX_RATING = 5
RATINGS = range(MIN_RATING, MAX_RATING + 1)


class Review(BaseModel):
    """`booking` and `therapist` become null when the therapist deletes their account."""

    booking = models.OneToOneField(Booking, null=True, on_delete=models.CASCADE)
    therapist = models.ForeignKey(
        Therapist, null=True, on_delete=models.PROTECT, related_name="reviews"
    )
    service_name = models.CharField(max_length=120)
    rating = models.PositiveSmallIntegerField()
    comment = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="valid_rating", condition=Q(rating__range=(MIN_RATING, MAX_RATING))
            )
        ]
        indexes = [
            models.Index(name="review_newest", fields=["therapist", "-created_at"]),
            models.Index(name="review_rating", fields=["therapist", "rating", "-created_at"]),
        ]
