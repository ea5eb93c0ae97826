"""Sends webhooks over HTTP to a loopback receiver, which verifies them with `standardwebhooks`."""

from threading import Thread

import pytest
from standardwebhooks import WebhookVerificationError

from availability.tests.requests import build_week, put_week
from bookings.tests.factories import create_booking
from checkin.tests.requests import enter_code
from notifications.sending import RETRY_DELAYS
from notifications.tasks import enqueue_due_deliveries
from notifications.webhooks import generate_webhook_secret
from partners.tests.webhook_receiver import WebhookReceiver
from profiles.tests.requests import delete_account, update_profile
from sos.tests.requests import raise_alert, update_alert
from spas.tests.factories import MembershipFactory


@pytest.fixture
def receiver(spa_client):
    with WebhookReceiver() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        server.register_endpoint(spa_client)
        yield server
        server.shutdown()


def deliver_webhooks(receiver, webhook_type):
    """Send the due deliveries, and return the `data` of each verified webhook of one type."""
    enqueue_due_deliveries()
    payloads = receiver.verify_payloads()
    return [payload["data"] for payload in payloads if payload["type"] == webhook_type]


def get_ids(membership):
    return {"spaId": str(membership.spa_id), "therapistId": str(membership.therapist_id)}


def test_join_request_is_reported(receiver, therapist_client, spa):
    response = therapist_client.post("/memberships", {"spaId": str(spa.id)})

    [data] = deliver_webhooks(receiver, "membership.requested")
    assert data["id"] == response.json()["id"]


def test_leaving_is_reported(receiver, therapist_client, membership):
    therapist_client.delete(f"/memberships/{membership.id}")

    [data] = deliver_webhooks(receiver, "membership.ended")
    assert data["status"] == "removed"


def test_availability_change_is_reported(receiver, therapist_client, membership):
    put_week(therapist_client, build_week("09:00-17:00"))

    assert deliver_webhooks(receiver, "availability.changed") == [get_ids(membership)]


def test_availability_is_not_reported_before_approval(receiver, therapist_client, therapist, spa):
    MembershipFactory(therapist=therapist, spa=spa, status="pending")
    MembershipFactory(therapist=therapist)

    put_week(therapist_client, build_week("09:00-17:00"))

    assert deliver_webhooks(receiver, "availability.changed") == []


def test_repeated_check_in_is_reported_once(receiver, therapist_client, membership):
    booking = create_booking(membership, code="123456")

    enter_code(therapist_client, "123456")
    enter_code(therapist_client, "123456")

    [data] = deliver_webhooks(receiver, "booking.checked_in")
    assert data["externalId"] == booking.external_id


def test_sos_is_reported(receiver, therapist_client, membership):
    update_profile(therapist_client, displayName="Лена")

    raise_alert(therapist_client, membership.spa, lat=41.5, lng=-87.5)

    [data] = deliver_webhooks(receiver, "sos.raised")
    assert (data["therapistName"], data["lat"], data["lng"]) == ("Лена", 41.5, -87.5)


def test_closed_sos_is_reported(receiver, therapist_client, alert_id):
    update_alert(therapist_client, alert_id, status="false_alarm")

    [data] = deliver_webhooks(receiver, "sos.closed")
    assert data["status"] == "false_alarm"


def test_deletion_is_reported_with_ids_only(receiver, therapist_client, membership):
    delete_account(therapist_client)

    assert deliver_webhooks(receiver, "therapist.deleted") == [get_ids(membership)]


def test_signature_does_not_match_another_secret(receiver, alert_id):
    receiver.secret = generate_webhook_secret()

    with pytest.raises(WebhookVerificationError):
        deliver_webhooks(receiver, "sos.raised")


def test_refused_webhook_is_retried_with_the_same_id(receiver, alert_id, clock):
    receiver.status_code = 503
    enqueue_due_deliveries()
    clock.shift(RETRY_DELAYS[0])

    enqueue_due_deliveries()

    first_id, second_id = (headers["webhook-id"] for headers, _ in receiver.requests)
    assert first_id == second_id


def test_unsent_webhook_is_signed_with_the_new_secret(receiver, spa_client, alert_id):
    receiver.register_endpoint(spa_client)

    assert len(deliver_webhooks(receiver, "sos.raised")) == 1
