import pytest

from bookings.models import Booking
from bookings.tests.factories import create_booking
from checkin.tests.requests import enter_code
from core.tests.helpers import get_refusal, run_concurrently
from partners.tests.clients import create_partner_client
from partners.tests.requests import put_booking
from spas.tests.factories import MembershipFactory


def test_assigned_booking_reaches_the_therapist(spa_client, therapist_client, membership):
    booking_id = put_booking(spa_client, membership).json()["id"]

    assert (
        therapist_client.get(f"/bookings/{booking_id}").json()["startAt"] == "2027-01-08T20:10:00Z"
    )


def test_repeated_request_returns_the_same_booking(spa_client, membership):
    first_booking = put_booking(spa_client, membership).json()

    assert put_booking(spa_client, membership).json() == first_booking


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_all_succeed(spa_client, membership):
    responses = run_concurrently([lambda: put_booking(spa_client, membership)] * 4)

    assert {response.json()["id"] for response in responses} == {str(Booking.objects.get().id)}


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_notify_the_therapist_once(spa_client, therapist, membership):
    run_concurrently([lambda: put_booking(spa_client, membership)] * 4)

    assert therapist.activities.count() == 1


def test_repeated_request_does_not_undo_a_check_in(spa_client, therapist_client, membership):
    put_booking(spa_client, membership)
    enter_code(therapist_client, "123456")

    assert put_booking(spa_client, membership).json()["status"] == "checked_in"


def test_update_without_a_code_keeps_the_code(spa_client, therapist_client, membership):
    put_booking(spa_client, membership)
    put_booking(spa_client, membership, room="Room 2", checkInCode=None)

    assert enter_code(therapist_client, "123456").status_code == 200


@pytest.mark.parametrize("field_name", ["notes", "clientDisplayName"])
def test_contact_details_are_redacted(spa_client, membership, field_name):
    response = put_booking(spa_client, membership, **{field_name: "Maya (415) 555-0132"})

    assert response.json()[field_name] == "Maya [removed]"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("startAt", "2027-01-08T14:10:00"),
        ("startAt", "9999-12-31T23:59:00Z"),
        ("durationMin", 0),
        ("priceAmount", "-1"),
        ("checkInCode", "12345"),
        ("checkInCode", None),
    ],
)
def test_invalid_field_is_named(spa_client, membership, field_name, value):
    response = put_booking(spa_client, membership, **{field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]


def test_unapproved_therapist_is_refused(spa_client, spa):
    response = put_booking(spa_client, MembershipFactory(spa=spa, status="pending"))

    assert get_refusal(response) == (409, "therapist_not_approved")


def test_new_booking_cannot_be_checked_in(spa_client, membership):
    response = put_booking(spa_client, membership, status="checked_in")

    assert get_refusal(response) == (409, "invalid_transition")


@pytest.mark.parametrize(
    ("status", "new_status"),
    [
        ("pending", "confirmed"),
        ("pending", "cancelled"),
        ("confirmed", "completed"),
        ("confirmed", "cancelled"),
        ("confirmed", "no_show"),
        ("checked_in", "completed"),
    ],
)
def test_valid_transition_is_applied(spa_client, membership, status, new_status):
    create_booking(membership, external_id="booking-1", status=status)

    assert put_booking(spa_client, membership, status=new_status).json()["status"] == new_status


@pytest.mark.parametrize(
    ("status", "new_status"),
    [
        ("pending", "completed"),
        ("confirmed", "checked_in"),
        ("checked_in", "cancelled"),
        ("cancelled", "confirmed"),
    ],
)
def test_invalid_transition_is_refused(spa_client, membership, status, new_status):
    create_booking(membership, external_id="booking-1", status=status)

    response = put_booking(spa_client, membership, status=new_status)

    assert get_refusal(response) == (409, "invalid_transition")


def test_booking_can_be_reassigned(spa_client, spa, membership):
    put_booking(spa_client, membership)
    other_membership = MembershipFactory(spa=spa)

    response = put_booking(spa_client, other_membership)

    assert response.json()["therapistId"] == str(other_membership.therapist_id)


def test_reassignment_after_check_in_is_refused(spa_client, therapist_client, spa, membership):
    put_booking(spa_client, membership)
    enter_code(therapist_client, "123456")

    response = put_booking(spa_client, MembershipFactory(spa=spa))

    assert get_refusal(response) == (409, "invalid_transition")


def test_overlap_with_another_spa_is_refused(spa_client, therapist, membership):
    create_booking(MembershipFactory(therapist=therapist), starts_in_min=69)

    assert get_refusal(put_booking(spa_client, membership)) == (409, "overlapping_booking")


@pytest.mark.parametrize(
    "booking_fields", [{"starts_in_min": 70}, {"status": "cancelled"}], ids=str
)
def test_adjacent_or_cancelled_booking_is_no_overlap(spa_client, membership, booking_fields):
    create_booking(membership, **booking_fields)

    assert put_booking(spa_client, membership).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_two_spas_cannot_book_one_slot_concurrently(spa_client, therapist, membership):
    other_membership = MembershipFactory(therapist=therapist)
    other_client = create_partner_client(spa=other_membership.spa)

    responses = run_concurrently(
        [
            lambda: put_booking(spa_client, membership),
            lambda: put_booking(other_client, other_membership),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
