from accounts.throttles import count_code_request
from bookings.models import Booking
from bookings.tests.factories import create_booking
from checkin.tests.requests import issue_token
from core.tests.helpers import reload_record
from dev.sample_bookings import get_sample_code
from spas.tests.factories import MembershipFactory


def run_action(client, action, record):
    return client.post("/dev/actions", {"action": action, "id": record.id}, follow=True)


def test_approval_is_applied(client, db):
    membership = MembershipFactory(status="pending")

    run_action(client, "approve_membership", membership)

    assert reload_record(membership).status == "approved"


def test_assigned_booking_is_listed_with_its_code(client, membership):
    response = run_action(client, "assign_booking", membership)

    assert get_sample_code(Booking.objects.get().external_id) in response.text


def test_scan_checks_the_booking_in(client, therapist_client, membership):
    booking = create_booking(membership)
    issue_token(therapist_client, membership.spa)

    run_action(client, "scan_qr_code", booking)

    assert reload_record(booking).status == "checked_in"


def test_clearing_sign_in_limits_allows_another_code(client, db):
    phone = "+14155550132"
    count_code_request(phone)

    client.post("/dev/actions", {"action": "clear_sign_in_limits", "id": phone})

    response = client.post("/auth/code", {"phone": phone}, content_type="application/json")
    assert response.status_code == 200


def test_refusal_is_shown(client, membership):
    booking = create_booking(membership, status="pending")

    assert "invalid_transition" in run_action(client, "complete_booking", booking).text
