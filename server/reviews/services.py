from django.db import transaction

from activity.services import record_activity
from bookings.models import Booking, BookingStatus
from core.errors import ApiError, Reason
from core.redaction import redact_contact_details
from notifications.events import EventType
from reviews.models import Review
from therapists.services import lock_therapist


@transaction.atomic
def create_review(*, booking: Booking, rating: int, comment: str = "") -> Review:
    # A completed booking keeps its status and its therapist, so it can be read before the lock.
    if booking.status != BookingStatus.COMPLETED:
        raise ApiError(Reason.BOOKING_NOT_COMPLETED, f"Booking {booking.id} is {booking.status}.")
    therapist = lock_therapist(therapist_id=booking.therapist_id)
    if Review.objects.filter(booking=booking).exists():
        raise ApiError(Reason.REVIEW_EXISTS, f"Booking {booking.id} already has a review.")

    review = Review.objects.create(
        booking=booking,
        therapist=therapist,
        service_name=booking.service_name,
        rating=rating,
        comment=redact_contact_details(comment, country_code=booking.spa.country_code),
    )
    record_activity(
        therapist_id=therapist.pk,
        spa_id=booking.spa_id,
        event_type=EventType.REVIEW_RECEIVED,
        record_id=review.id,
        service_name=review.service_name,
        rating=rating,
    )
    return review
