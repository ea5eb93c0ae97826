import pytest

from bookings.tests.factories import create_booking
from sos.selectors import get_current_room
from spas.tests.factories import MembershipFactory


def get_room(membership):
    return get_current_room(therapist_id=membership.therapist_id, spa_id=membership.spa_id)


@pytest.mark.parametrize(
    ("status", "starts_in_min"),
    [("checked_in", 10), ("checked_in", -30), ("checked_in", -74), ("confirmed", 0)],
)
def test_current_booking_gives_the_room(membership, status, starts_in_min):
    create_booking(membership, status=status, starts_in_min=starts_in_min, room="Cedar")

    assert get_room(membership) == "Cedar"


@pytest.mark.parametrize(
    ("status", "starts_in_min"),
    [("checked_in", -75), ("confirmed", 1), ("confirmed", -60), ("cancelled", -30)],
)
def test_other_booking_gives_no_room(membership, status, starts_in_min):
    create_booking(membership, status=status, starts_in_min=starts_in_min, room="Cedar")

    assert get_room(membership) == ""


def test_treatment_in_progress_precedes_an_early_check_in(membership):
    create_booking(membership, status="checked_in", starts_in_min=-50, room="Cedar")
    create_booking(membership, status="checked_in", starts_in_min=10, room="Birch")

    assert get_room(membership) == "Cedar"


def test_treatment_in_progress_precedes_one_that_has_ended(membership):
    create_booking(membership, status="checked_in", starts_in_min=-65, room="Birch")
    create_booking(membership, status="checked_in", starts_in_min=-5, room="Cedar")

    assert get_room(membership) == "Cedar"


def test_booking_at_another_spa_gives_no_room(therapist, membership):
    create_booking(MembershipFactory(therapist=therapist), status="checked_in", room="Cedar")

    assert get_room(membership) == ""
