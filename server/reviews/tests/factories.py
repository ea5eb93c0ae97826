from bookings.tests.factories import create_booking
from reviews.models import Review


def create_review(membership, *, rating=5, **fields):
    booking = create_booking(membership, status="completed")
    return Review.objects.create(
        booking=booking,
        therapist=membership.therapist,
        service_name=booking.service_name,
        rating=rating,
        **fields,
    )
