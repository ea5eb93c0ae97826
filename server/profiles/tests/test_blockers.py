import pytest

from bookings.tests.factories import create_booking
from core.tests.helpers import count_queries, get_result_values
from partners.tests.requests import set_priority_status
from sos.tests.requests import raise_alert, update_alert
from spas.tests.factories import MembershipFactory

MINUTES_PER_DAY = 24 * 60


def get_blocker_types(client):
    return get_result_values(client.get("/deletion-blockers"), "type")


@pytest.mark.parametrize("status", ["pending", "confirmed", "checked_in"])
def test_open_booking_blocks(therapist_client, membership, status):
    create_booking(membership, status=status)

    assert get_blocker_types(therapist_client) == ["active_bookings"]


@pytest.mark.parametrize("status", ["completed", "cancelled", "no_show"])
def test_closed_booking_does_not_block(therapist_client, membership, status):
    create_booking(membership, status=status)

    assert get_blocker_types(therapist_client) == []


@pytest.mark.parametrize(
    ("age_min", "expected_types"),
    [(MINUTES_PER_DAY, ["active_bookings"]), (MINUTES_PER_DAY + 1, [])],
)
def test_booking_blocks_for_a_day_after_its_start(
    therapist_client, membership, age_min, expected_types
):
    create_booking(membership, starts_in_min=-age_min)

    assert get_blocker_types(therapist_client) == expected_types


def test_booking_hidden_by_a_removal_does_not_block(therapist_client, therapist):
    create_booking(MembershipFactory(therapist=therapist, status="removed"), status="checked_in")

    assert get_blocker_types(therapist_client) == []


def test_own_open_bookings_are_counted_per_spa(therapist_client, therapist, spa, membership):
    create_booking(membership, starts_in_min=0)
    create_booking(membership, starts_in_min=60)
    create_booking(membership, status="cancelled")
    create_booking(MembershipFactory(spa=spa))
    create_booking(MembershipFactory(therapist=therapist, spa__name="Aloe"), starts_in_min=120)

    blockers = therapist_client.get("/deletion-blockers").json()["results"]

    counts = {blocker["spa"]["name"]: blocker["bookingCount"] for blocker in blockers}
    assert counts == {"Aloe": 1, spa.name: 2}


@pytest.mark.parametrize(
    ("priority_status", "expected_types"),
    [
        ("active", []),
        ("payment_pending", ["payment_pending"]),
        ("refund_pending", ["refund_pending"]),
    ],
)
def test_only_an_unsettled_priority_status_blocks(
    therapist_client, platform_client, therapist, priority_status, expected_types
):
    set_priority_status(platform_client, therapist, priority_status)

    assert get_blocker_types(therapist_client) == expected_types


def test_active_sos_blocks(therapist_client, membership):
    raise_alert(therapist_client, membership.spa)

    assert get_blocker_types(therapist_client) == ["active_sos"]


def test_closed_sos_does_not_block(therapist_client, membership):
    alert_id = raise_alert(therapist_client, membership.spa).json()["id"]
    update_alert(therapist_client, alert_id, status="resolved")

    assert get_blocker_types(therapist_client) == []


def test_query_count_is_independent_of_the_row_count(therapist_client, therapist):
    expected_count = count_queries(lambda: get_blocker_types(therapist_client))
    for index in range(3):
        create_booking(MembershipFactory(therapist=therapist), starts_in_min=index * 60)

    assert count_queries(lambda: get_blocker_types(therapist_client)) == expected_count
