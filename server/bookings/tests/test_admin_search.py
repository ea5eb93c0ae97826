import pytest
from django.contrib import admin

from bookings.models import Booking
from bookings.tests.factories import create_booking
from spas.tests.factories import MembershipFactory


@pytest.mark.parametrize("search_term", [" booking-7 ", "ingrid", "fjord"])
def test_search_matches_the_external_id_therapist_or_spa(rf, membership, search_term):
    create_booking(membership)
    other_membership = MembershipFactory(therapist__display_name="Ingrid", spa__name="Fjord Spa")
    expected_booking = create_booking(other_membership, external_id="booking-7")

    bookings, _ = admin.site.get_model_admin(Booking).get_search_results(
        rf.get("/"), Booking.objects.all(), search_term
    )

    assert list(bookings) == [expected_booking]
