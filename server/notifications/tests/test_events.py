"""Which live event each change publishes."""

import pytest

from bookings.tasks import complete_finished_bookings
from bookings.tests.factories import create_booking
from checkin.tests.requests import enter_code, issue_token, scan_qr_code
from core.tests.helpers import run_concurrently
from notifications.events import get_group_name
from partners.tests.requests import post_review, put_booking, set_priority_status
from sos.tests.requests import acknowledge_alert, raise_alert, update_alert
from spas.tests.factories import MembershipFactory

# Events are published on commit.
pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def booking_id(spa_client, membership, group_send_mock):
    """The id of the spa's default booking, whose own event is discarded."""
    response = put_booking(spa_client, membership)
    group_send_mock.reset_mock()
    return response.json()["id"]


@pytest.fixture
def get_events(group_send_mock):
    def get_therapist_events(therapist):
        return [
            (message["event"]["type"], message["event"]["id"])
            for (group_name, message), _ in group_send_mock.call_args_list
            if group_name == get_group_name(therapist.pk)
        ]

    return get_therapist_events


@pytest.mark.parametrize(
    ("status", "decision"),
    [("pending", "approved"), ("pending", "rejected"), ("approved", "removed")],
)
def test_repeated_decision_is_published_once(
    spa_client, spa, therapist, get_events, status, decision
):
    membership = MembershipFactory(therapist=therapist, spa=spa, status=status)

    for _ in range(2):
        spa_client.patch(f"/partner/memberships/{membership.id}", {"status": decision})

    assert get_events(therapist) == [(f"membership_{decision}", str(membership.id))]


@pytest.mark.parametrize(
    ("status", "expected_type"),
    [("confirmed", "booking_assigned"), ("completed", "booking_updated")],
)
def test_new_booking_is_published(spa_client, membership, get_events, status, expected_type):
    response = put_booking(spa_client, membership, status=status)

    assert get_events(membership.therapist) == [(expected_type, response.json()["id"])]


@pytest.mark.parametrize(
    ("changes", "expected_type"),
    [
        ({"startAt": "2027-01-09T10:00:00Z"}, "booking_moved"),
        ({"status": "cancelled"}, "booking_cancelled"),
        ({"room": "Cedar"}, "booking_updated"),
    ],
)
def test_booking_change_is_published(
    spa_client, membership, booking_id, get_events, changes, expected_type
):
    put_booking(spa_client, membership, **changes)

    assert get_events(membership.therapist) == [(expected_type, booking_id)]


def test_repeated_put_publishes_nothing(spa_client, membership, booking_id, get_events):
    put_booking(spa_client, membership)

    assert get_events(membership.therapist) == []


def test_refused_put_publishes_nothing(spa_client, membership, booking_id, get_events):
    put_booking(spa_client, membership, external_id="overlapping-booking")

    assert get_events(membership.therapist) == []


def test_reassignment_notifies_both_therapists(spa_client, spa, therapist, booking_id, get_events):
    other_membership = MembershipFactory(spa=spa)

    put_booking(spa_client, other_membership)

    assert get_events(therapist) == [("booking_unassigned", booking_id)]
    assert get_events(other_membership.therapist) == [("booking_assigned", booking_id)]


def test_concurrent_scan_and_code_publish_one_check_in(
    platform_client, therapist_client, therapist, spa, booking_id, get_events
):
    qr_payload = issue_token(therapist_client, spa).json()["qrPayload"]

    run_concurrently(
        [
            lambda: scan_qr_code(platform_client, qr_payload),
            lambda: enter_code(therapist_client, "123456"),
        ]
    )

    assert get_events(therapist) == [("booking_checked_in", booking_id)]


def test_automatic_completion_is_published(membership, get_events):
    booking = create_booking(membership, status="checked_in", starts_in_min=-180)

    complete_finished_bookings()

    assert get_events(membership.therapist) == [("booking_updated", str(booking.id))]


def test_review_is_published(platform_client, membership, get_events):
    response = post_review(platform_client, create_booking(membership, status="completed").id)

    assert get_events(membership.therapist) == [("review_received", response.json()["id"])]


def test_priority_status_is_published(platform_client, therapist, get_events):
    set_priority_status(platform_client, therapist, "active")

    assert get_events(therapist) == [("profile_updated", str(therapist.pk))]


def test_sos_delivery_is_published_once(therapist_client, membership, get_events):
    response = raise_alert(therapist_client, membership.spa)

    assert get_events(membership.therapist) == [("sos_updated", response.json()["id"])]


def test_repeated_acknowledgement_is_published_once(spa_client, therapist, alert_id, get_events):
    acknowledge_alert(spa_client, alert_id)
    acknowledge_alert(spa_client, alert_id)

    assert get_events(therapist) == [("sos_updated", alert_id)]


def test_repeated_closing_is_published_once(therapist_client, therapist, alert_id, get_events):
    update_alert(therapist_client, alert_id, status="resolved")
    update_alert(therapist_client, alert_id, status="resolved")

    assert get_events(therapist) == [("sos_updated", alert_id)]
