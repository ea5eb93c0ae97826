import pytest

from bookings.tests.factories import create_booking
from memberships.services import decide_membership
from notifications.models import Channel, Delivery
from notifications.tasks import enqueue_due_deliveries
from partners.tests.requests import put_booking
from profiles.tests.requests import update_profile
from spas.tests.factories import MembershipFactory

TODAY = "2027-01-08T14:10-06:00"
NEXT_WEEK = "2027-01-15T09:00-06:00"


@pytest.fixture
def sms_membership(therapist_client, membership):
    """`membership`, whose therapist has turned on late changes by SMS."""
    update_profile(therapist_client, lateChangeSms=True)
    return membership


@pytest.fixture
def booking(sms_membership):
    """The booking at `TODAY` that `put_booking` updates, stored without an SMS."""
    return create_booking(sms_membership, external_id="booking-1")


def list_texts(membership):
    deliveries = Delivery.objects.filter(
        channel=Channel.SMS, recipient=membership.therapist.user.phone
    )
    return [delivery.body for delivery in deliveries]


def test_option_is_off_by_default(spa_client, membership):
    put_booking(spa_client, membership, startAt=TODAY)

    assert list_texts(membership) == []


def test_assignment_is_sent_through_the_gateway(
    spa_client, therapist, sms_membership, send_sms_mock
):
    put_booking(spa_client, sms_membership, startAt=TODAY)

    enqueue_due_deliveries()

    send_sms_mock.assert_called_once_with(
        to=therapist.user.phone,
        text="Vetiver: New booking at Lotus House Spa: Swedish massage, Fri 8 Jan 14:10.",
    )


@pytest.mark.parametrize(
    ("start_at", "expected_count"),
    [
        pytest.param("2027-01-08T13:00:00-06:00", 0, id="ended"),
        pytest.param("2027-01-08T13:00:01-06:00", 1, id="in progress"),
        pytest.param("2027-01-09T14:00:00-06:00", 1, id="in 24 hours"),
        pytest.param("2027-01-09T14:00:01-06:00", 0, id="in over 24 hours"),
    ],
)
def test_only_a_booking_within_24_hours_is_texted(
    spa_client, sms_membership, start_at, expected_count
):
    put_booking(spa_client, sms_membership, startAt=start_at)

    assert len(list_texts(sms_membership)) == expected_count


def test_move_into_the_window_is_texted(spa_client, sms_membership):
    put_booking(spa_client, sms_membership, startAt=NEXT_WEEK)

    put_booking(spa_client, sms_membership, startAt=TODAY)

    assert list_texts(sms_membership) == [
        "Vetiver: Moved at Lotus House Spa: Swedish massage is now Fri 8 Jan 14:10"
        " (was Fri 15 Jan 09:00)."
    ]


def test_move_out_of_the_window_is_texted(spa_client, membership, booking):
    put_booking(spa_client, membership, startAt=NEXT_WEEK)

    assert list_texts(membership) == [
        "Vetiver: Moved at Lotus House Spa: Swedish massage is now Fri 15 Jan 09:00"
        " (was Fri 8 Jan 14:10)."
    ]


def test_move_that_shortens_a_booking_in_progress_is_texted(spa_client, membership, booking, clock):
    clock.move_to("2027-01-08T14:50-06:00")

    put_booking(spa_client, membership, startAt=NEXT_WEEK, durationMin=30)

    assert len(list_texts(membership)) == 1


def test_move_outside_the_window_is_not_texted(spa_client, sms_membership):
    put_booking(spa_client, sms_membership, startAt=NEXT_WEEK)

    put_booking(spa_client, sms_membership, startAt="2027-01-16T09:00-06:00")

    assert list_texts(sms_membership) == []


@pytest.mark.parametrize("start_at", [TODAY, NEXT_WEEK])
def test_cancellation_names_the_time_that_the_therapist_knew(
    spa_client, membership, booking, start_at
):
    put_booking(spa_client, membership, status="cancelled", startAt=start_at)

    assert list_texts(membership) == [
        "Vetiver: Cancelled at Lotus House Spa: Swedish massage, Fri 8 Jan 14:10."
    ]


def test_reassignment_is_texted_to_both_therapists(spa_client, spa, membership, booking):
    other_membership = MembershipFactory(spa=spa, therapist__late_change_sms=True)

    put_booking(spa_client, other_membership)

    assert list_texts(membership) == [
        "Vetiver: No longer yours at Lotus House Spa: Swedish massage, Fri 8 Jan 14:10."
    ]
    assert list_texts(other_membership) == [
        "Vetiver: New booking at Lotus House Spa: Swedish massage, Fri 8 Jan 14:10."
    ]


def test_removal_texts_only_the_cancellations_within_the_window(membership, booking):
    create_booking(membership, starts_in_min=25 * 60)

    decide_membership(membership=membership, status="removed")

    assert list_texts(membership) == [
        "Vetiver: Cancelled at Lotus House Spa: Swedish massage, Fri 8 Jan 14:10."
    ]


def test_repeated_request_is_texted_once(spa_client, sms_membership):
    put_booking(spa_client, sms_membership)
    put_booking(spa_client, sms_membership)

    assert len(list_texts(sms_membership)) == 1


def test_change_of_room_is_not_texted(spa_client, membership, booking):
    put_booking(spa_client, membership, room="204")

    assert list_texts(membership) == []


def test_text_is_in_the_language_of_the_therapist(
    spa_client, therapist_client, membership, booking
):
    update_profile(therapist_client, language="es")

    put_booking(spa_client, membership, startAt=NEXT_WEEK)

    assert list_texts(membership) == [
        "Vetiver: Cambio en Lotus House Spa: Swedish massage, vie 15 ene 09:00"
        " (antes vie 8 ene 14:10)."
    ]


@pytest.mark.parametrize("language", ["en", "es"])
def test_no_text_names_the_client(spa_client, therapist_client, sms_membership, language):
    update_profile(therapist_client, language=language)

    put_booking(spa_client, sms_membership, startAt="2027-01-08T18:00-06:00")
    put_booking(spa_client, sms_membership, startAt=TODAY)
    put_booking(spa_client, sms_membership, status="cancelled")

    assert ["Maya" in text for text in list_texts(sms_membership)] == [False] * 3
