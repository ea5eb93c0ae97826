from datetime import timedelta

import pytest

from accounts.tests.clients import create_user_client
from bookings.tests.factories import create_booking
from memberships.services import decide_membership
from partners.tests.requests import post_review, put_booking
from spas.tests.factories import MembershipFactory


@pytest.fixture
def booking_id(spa_client, membership, clock):
    """The id of a booking at 20:10Z that was assigned a minute ago."""
    response = put_booking(spa_client, membership)
    clock.shift(timedelta(minutes=1))
    return response.json()["id"]


def list_entries(client, *field_names):
    entries = client.get("/activity").json()["results"]
    return [tuple(entry[name] for name in field_names) for entry in entries]


def test_assignment_is_recorded_with_its_details(therapist_client, booking_id):
    (entry,) = therapist_client.get("/activity").json()["results"]

    assert entry == {
        "id": entry["id"],
        "type": "booking_assigned",
        "recordId": booking_id,
        "spaName": "Lotus House Spa",
        "spaTimezone": "America/Chicago",
        "serviceName": "Swedish massage",
        "startAt": "2027-01-08T20:10:00Z",
        "previousStartAt": None,
        "rating": None,
        "isRead": False,
        "createdAt": "2027-01-08T20:00:00Z",
    }


def test_entry_names_no_client(therapist_client, booking_id):
    assert "Maya" not in therapist_client.get("/activity").text


def test_move_is_recorded_with_both_times(therapist_client, spa_client, membership, booking_id):
    put_booking(spa_client, membership, startAt="2027-01-09T16:00Z")

    assert list_entries(therapist_client, "type", "previousStartAt", "startAt") == [
        ("booking_moved", "2027-01-08T20:10:00Z", "2027-01-09T16:00:00Z"),
        ("booking_assigned", None, "2027-01-08T20:10:00Z"),
    ]


def test_cancellation_is_recorded(therapist_client, spa_client, membership, booking_id):
    put_booking(spa_client, membership, status="cancelled")

    newest_entry = list_entries(therapist_client, "type", "recordId")[0]

    assert newest_entry == ("booking_cancelled", booking_id)


def test_cancellation_with_a_new_start_records_the_time_that_the_therapist_knew(
    therapist_client, spa_client, membership, booking_id
):
    put_booking(spa_client, membership, status="cancelled", startAt="2027-01-20T16:00Z")

    newest_entry = list_entries(therapist_client, "type", "startAt")[0]

    assert newest_entry == ("booking_cancelled", "2027-01-08T20:10:00Z")


def test_reassignment_is_recorded_for_both_therapists(
    therapist_client, spa_client, spa, booking_id
):
    other_membership = MembershipFactory(spa=spa)
    other_client = create_user_client(other_membership.therapist.user)

    put_booking(spa_client, other_membership, startAt="2027-01-09T16:00Z")

    assert list_entries(therapist_client, "type", "startAt") == [
        ("booking_unassigned", "2027-01-08T20:10:00Z"),
        ("booking_assigned", "2027-01-08T20:10:00Z"),
    ]
    assert list_entries(other_client, "type", "startAt") == [
        ("booking_assigned", "2027-01-09T16:00:00Z")
    ]


def test_repeated_request_is_not_recorded(therapist_client, spa_client, membership, booking_id):
    put_booking(spa_client, membership)

    assert list_entries(therapist_client, "type") == [("booking_assigned",)]


@pytest.mark.parametrize("changes", [{"room": "204"}, {"status": "completed"}])
def test_other_change_is_not_recorded(
    therapist_client, spa_client, membership, booking_id, changes
):
    put_booking(spa_client, membership, **changes)

    assert list_entries(therapist_client, "type") == [("booking_assigned",)]


@pytest.mark.parametrize("status", ["completed", "cancelled", "no_show"])
def test_booking_that_is_created_closed_is_not_recorded(
    therapist_client, spa_client, membership, status
):
    put_booking(spa_client, membership, status=status)

    assert list_entries(therapist_client, "type") == []


@pytest.mark.parametrize(
    ("status", "decision", "expected_type"),
    [
        ("pending", "approved", "membership_approved"),
        ("pending", "rejected", "membership_rejected"),
        ("approved", "removed", "membership_removed"),
    ],
)
def test_membership_decision_is_recorded(
    therapist_client, therapist, status, decision, expected_type
):
    membership = MembershipFactory(therapist=therapist, status=status)

    decide_membership(membership=membership, status=decision)

    entries = list_entries(therapist_client, "type", "recordId")
    assert entries == [(expected_type, str(membership.id))]


def test_review_is_recorded_with_its_rating(therapist_client, platform_client, membership):
    booking = create_booking(membership, status="completed")

    review_id = post_review(platform_client, booking.id, rating=4).json()["id"]

    entries = list_entries(therapist_client, "type", "recordId", "rating")
    assert entries == [("review_received", review_id, 4)]
