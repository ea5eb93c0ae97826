from datetime import timedelta

import pytest

from bookings.tests.factories import create_booking
from checkin.tests.requests import enter_code, issue_token, scan_qr_code
from core.tests.helpers import get_refusal, reload_record, run_concurrently
from spas.tests.factories import MembershipFactory, SpaFactory


@pytest.fixture
def qr_payload(therapist_client, membership):
    return issue_token(therapist_client, membership.spa).json()["qrPayload"]


def test_unexpired_token_is_reused(therapist_client, spa, qr_payload, clock):
    clock.shift(timedelta(minutes=14))

    assert issue_token(therapist_client, spa).json()["qrPayload"] == qr_payload


def test_token_states_its_remaining_lifetime(therapist_client, spa, qr_payload, clock):
    clock.shift(timedelta(minutes=14))

    assert issue_token(therapist_client, spa).json()["expiresInMs"] == 60_000


def test_expired_token_is_replaced(therapist_client, spa, qr_payload, clock):
    clock.shift(timedelta(minutes=15))

    assert issue_token(therapist_client, spa).json()["qrPayload"] != qr_payload


def test_token_for_another_spa_is_refused(therapist_client, membership):
    assert get_refusal(issue_token(therapist_client, SpaFactory())) == (403, "membership_required")


@pytest.mark.parametrize("starts_in_min", [30, 0, -59])
def test_scan_inside_the_window_checks_in(platform_client, membership, qr_payload, starts_in_min):
    booking = create_booking(membership, starts_in_min=starts_in_min)

    scan_qr_code(platform_client, qr_payload)

    assert reload_record(booking).status == "checked_in"


@pytest.mark.parametrize(
    "booking_fields",
    [
        {"starts_in_min": 31},
        {"starts_in_min": -61},
        {"status": "pending"},
        {"status": "cancelled"},
        {"client_id": "client-2"},
    ],
    ids=str,
)
def test_scan_for_an_ineligible_booking_is_refused(
    platform_client, membership, qr_payload, booking_fields
):
    create_booking(membership, **booking_fields)

    assert get_refusal(scan_qr_code(platform_client, qr_payload)) == (409, "no_eligible_booking")


def test_token_works_only_at_its_own_spa(platform_client, therapist, qr_payload):
    create_booking(MembershipFactory(therapist=therapist))

    assert get_refusal(scan_qr_code(platform_client, qr_payload)) == (409, "no_eligible_booking")


def test_scan_of_an_expired_token_is_refused(platform_client, membership, qr_payload, clock):
    create_booking(membership)
    clock.shift(timedelta(minutes=15))

    assert get_refusal(scan_qr_code(platform_client, qr_payload)) == (409, "qr_token_expired")


def test_altered_payload_is_refused(platform_client, qr_payload):
    assert get_refusal(scan_qr_code(platform_client, f"0{qr_payload}")) == (
        400,
        "invalid_qr_payload",
    )


def test_one_token_serves_several_clients(platform_client, membership, qr_payload):
    create_booking(membership, starts_in_min=-50)
    create_booking(membership, client_id="client-2")
    scan_qr_code(platform_client, qr_payload)

    response = scan_qr_code(platform_client, qr_payload, clientId="client-2")

    assert response.json()["status"] == "checked_in"


def test_two_matches_are_refused(platform_client, membership, qr_payload):
    create_booking(membership, starts_in_min=-50)
    create_booking(membership)

    assert get_refusal(scan_qr_code(platform_client, qr_payload)) == (409, "ambiguous_booking")


def test_booking_id_selects_one_of_two_matches(platform_client, membership, qr_payload):
    create_booking(membership, starts_in_min=-50)
    booking = create_booking(membership)

    scan_qr_code(platform_client, qr_payload, bookingId=str(booking.id))

    assert reload_record(booking).status == "checked_in"


def test_scan_prefers_the_confirmed_booking_to_a_checked_in_one(
    platform_client, membership, qr_payload
):
    create_booking(membership, starts_in_min=-55, status="checked_in")
    next_booking = create_booking(membership, starts_in_min=5)

    assert scan_qr_code(platform_client, qr_payload).json()["id"] == str(next_booking.id)


def test_repeated_scan_returns_the_same_booking(platform_client, membership, qr_payload, clock):
    create_booking(membership)
    first_booking = scan_qr_code(platform_client, qr_payload).json()
    clock.shift(timedelta(minutes=1))

    assert scan_qr_code(platform_client, qr_payload).json() == first_booking


@pytest.mark.django_db(transaction=True)
def test_concurrent_scan_and_code_report_one_check_in(
    platform_client, therapist_client, membership, qr_payload
):
    booking = create_booking(membership, code="123456")

    responses = run_concurrently(
        [
            lambda: scan_qr_code(platform_client, qr_payload),
            lambda: enter_code(therapist_client, "123456"),
        ]
    )

    reported_methods = {response.json()["checkInMethod"] for response in responses}
    assert reported_methods == {reload_record(booking).check_in_method}
