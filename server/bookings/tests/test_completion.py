import pytest

from bookings.tasks import complete_finished_bookings
from bookings.tests.factories import create_booking
from core.tests.helpers import reload_record


@pytest.mark.parametrize(
    ("status", "minutes_since_end", "expected_status"),
    [
        ("checked_in", 120, "completed"),
        ("checked_in", 119, "checked_in"),
        ("confirmed", 600, "confirmed"),
    ],
)
def test_only_checked_in_bookings_complete_two_hours_after_their_end(
    membership, status, minutes_since_end, expected_status
):
    booking = create_booking(membership, starts_in_min=-60 - minutes_since_end, status=status)

    complete_finished_bookings()

    assert reload_record(booking).status == expected_status
