from contextlib import contextmanager
from datetime import timedelta
from threading import Event
from unittest.mock import patch

import pytest
from celery.exceptions import OperationalError
from django.core.cache import cache

from core.tests.helpers import run_concurrently, wait_until_lock_is_awaited
from dev.sms import read_sent_messages
from notifications.models import Delivery
from notifications.services import BROKER_DOWN_CACHE_KEY, BROKER_RETRY_DELAY_SEC
from notifications.sms import SmsError
from notifications.tasks import enqueue_due_deliveries, send_delivery
from profiles.tests.requests import delete_account
from sos.tasks import repeat_unacknowledged_alerts
from sos.tests.deliveries import deliver_texts
from sos.tests.requests import get_alert, raise_alert, update_alert

# Tasks and events are published on commit.
pytestmark = pytest.mark.django_db(transaction=True)


@contextmanager
def simulate_broker_outage():
    try:
        with patch.object(send_delivery, "apply_async", side_effect=OperationalError) as mock:
            yield mock
    finally:
        cache.delete(BROKER_DOWN_CACHE_KEY)


@pytest.fixture
def unsent_alert_id(therapist_client, membership, group_send_mock):
    """The id of an alert that is raised while the broker and the channel layer fail."""
    group_send_mock.side_effect = ConnectionError
    with simulate_broker_outage():
        return raise_alert(therapist_client, membership.spa).json()["id"]


def test_alert_is_sent_without_a_sweep(alert_id):
    assert len(read_sent_messages()) == 1


def test_alert_is_accepted_during_an_outage(therapist_client, unsent_alert_id):
    alert = get_alert(therapist_client, unsent_alert_id).json()

    assert (alert["status"], alert["deliveredAt"]) == ("active", None)


def test_alert_waits_for_a_failed_broker_only_once(therapist_client, membership):
    with simulate_broker_outage() as enqueue_mock:
        raise_alert(therapist_client, membership.spa)

    assert enqueue_mock.call_count == 1


def test_failed_broker_is_tried_again_after_a_delay(therapist_client, membership, clock):
    with simulate_broker_outage() as enqueue_mock:
        alert_id = raise_alert(therapist_client, membership.spa).json()["id"]
        clock.shift(timedelta(seconds=BROKER_RETRY_DELAY_SEC))
        update_alert(therapist_client, alert_id, status="resolved")

    assert enqueue_mock.call_count == 2


def test_alert_can_be_closed_during_an_outage(therapist_client, unsent_alert_id):
    with simulate_broker_outage():
        response = update_alert(therapist_client, unsent_alert_id, status="resolved")

    assert response.status_code == 200


def test_sweep_sends_the_alert_after_an_outage(unsent_alert_id):
    assert "Asha Nair needs help" in deliver_texts()[0]


def test_repeats_do_not_accumulate_during_an_outage(unsent_alert_id, clock):
    with simulate_broker_outage():
        for _ in range(3):
            clock.shift(timedelta(minutes=2))
            repeat_unacknowledged_alerts()

    assert len(deliver_texts()) == 1


def test_delayed_alert_is_sent_before_its_closing_message(
    therapist_client, unsent_alert_id, send_sms_mock
):
    send_sms_mock.side_effect = SmsError
    enqueue_due_deliveries()
    send_sms_mock.reset_mock(side_effect=True)

    update_alert(therapist_client, unsent_alert_id, status="resolved")

    headings = [call.kwargs["text"].partition(":")[0] for call in send_sms_mock.call_args_list]
    assert headings == ["SOS", "SOS closed at Lotus House Spa"]


def test_delivered_at_is_the_time_of_the_first_message(therapist_client, alert_id, clock):
    clock.shift(timedelta(minutes=2))

    repeat_unacknowledged_alerts()

    assert get_alert(therapist_client, alert_id).json()["deliveredAt"] == "2027-01-08T20:00:00Z"


def test_failed_messages_do_not_set_delivered_at(therapist_client, unsent_alert_id, send_sms_mock):
    send_sms_mock.side_effect = SmsError

    with patch("notifications.sending.send_mail", side_effect=ConnectionError):
        enqueue_due_deliveries()

    assert get_alert(therapist_client, unsent_alert_id).json()["deliveredAt"] is None


def test_email_is_sent_when_the_sms_gateway_fails(unsent_alert_id, send_sms_mock, mailoutbox):
    send_sms_mock.side_effect = SmsError

    enqueue_due_deliveries()

    assert len(mailoutbox) == 1


@pytest.mark.parametrize("fields", [{"status": "resolved"}, {"lat": 1, "lng": 2}], ids=str)
def test_update_does_not_wait_for_a_worker_that_is_sending(
    therapist_client, unsent_alert_id, send_sms_mock, fields
):
    delivery = Delivery.objects.get(channel="sms")
    responses = []
    send_sms_mock.side_effect = lambda **_: responses.extend(
        run_concurrently([lambda: update_alert(therapist_client, unsent_alert_id, **fields)])
    )

    with simulate_broker_outage():
        send_delivery(str(delivery.id))

    assert [response.status_code for response in responses] == [200]


def test_deletion_does_not_deadlock_with_a_worker_that_is_sending(
    therapist_client, unsent_alert_id, send_sms_mock
):
    delivery = Delivery.objects.get(channel="sms")
    with simulate_broker_outage():
        update_alert(therapist_client, unsent_alert_id, status="resolved")
    sending_started = Event()

    def send_until_deletion_waits(**_):
        sending_started.set()
        wait_until_lock_is_awaited()

    def delete_during_sending():
        sending_started.wait(timeout=10)
        return delete_account(therapist_client)

    send_sms_mock.side_effect = send_until_deletion_waits

    _, response = run_concurrently([lambda: send_delivery(str(delivery.id)), delete_during_sending])

    assert response.status_code == 204
