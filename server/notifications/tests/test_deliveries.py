from datetime import timedelta
from uuid import uuid4

import pytest
from django.db import transaction
from django.utils import timezone

from accounts.tests.sign_in import PHONE
from core.tests.helpers import reload_record, run_concurrently
from notifications.models import Channel
from notifications.sending import RETRY_DELAYS
from notifications.services import create_delivery, retry_delivery
from notifications.sms import SmsError
from notifications.tasks import enqueue_due_deliveries, send_delivery

pytestmark = pytest.mark.usefixtures("db", "clock")


def create_sms_delivery():
    return create_delivery(channel=Channel.SMS, recipient=PHONE, body="Hello", therapist_id=uuid4())


@pytest.fixture
def retrying_delivery(send_sms_mock):
    """A delivery whose first attempt has failed, as will the next ones."""
    send_sms_mock.side_effect = SmsError(f"No route to {PHONE}.")
    delivery = create_sms_delivery()
    enqueue_due_deliveries()
    return reload_record(delivery)


def run_retries(delivery, clock):
    """Run each retry when it is due, and return the delays before them."""
    delays = []
    for _ in RETRY_DELAYS:
        delays.append(reload_record(delivery).next_attempt_at - timezone.now())
        clock.shift(delays[-1])
        enqueue_due_deliveries()
    return delays


def test_repeated_task_sends_once(send_sms_mock):
    delivery = create_sms_delivery()

    send_delivery(str(delivery.id))
    send_delivery(str(delivery.id))

    send_sms_mock.assert_called_once_with(to=PHONE, text="Hello")


@pytest.mark.django_db(transaction=True)
def test_concurrent_tasks_send_once(retrying_delivery, send_sms_mock, clock):
    send_sms_mock.reset_mock(side_effect=True)
    clock.shift(RETRY_DELAYS[0])

    run_concurrently([lambda: send_delivery(str(retrying_delivery.id))] * 5)

    assert send_sms_mock.call_count == 1


@pytest.mark.django_db(transaction=True)
def test_rolled_back_change_sends_nothing(send_sms_mock):
    with transaction.atomic():
        create_sms_delivery()
        transaction.set_rollback(True)

    enqueue_due_deliveries()

    send_sms_mock.assert_not_called()


def test_delivery_stays_pending_when_the_worker_exits(send_sms_mock):
    delivery = create_sms_delivery()
    send_sms_mock.side_effect = SystemExit

    with pytest.raises(SystemExit):
        send_delivery(str(delivery.id))

    assert reload_record(delivery).status == "pending"


def test_retry_does_not_run_early(retrying_delivery, send_sms_mock, clock):
    clock.shift(RETRY_DELAYS[0] - timedelta(seconds=1))

    send_delivery(str(retrying_delivery.id))

    assert send_sms_mock.call_count == 1


def test_retry_succeeds_when_the_gateway_returns(retrying_delivery, send_sms_mock, clock):
    send_sms_mock.side_effect = None
    clock.shift(RETRY_DELAYS[0])

    enqueue_due_deliveries()

    assert reload_record(retrying_delivery).status == "sent"


def test_retries_follow_the_backoff_schedule(retrying_delivery, clock):
    assert run_retries(retrying_delivery, clock) == RETRY_DELAYS


def test_delivery_fails_after_the_last_retry(retrying_delivery, clock):
    run_retries(retrying_delivery, clock)

    assert reload_record(retrying_delivery).status == "failed"


def test_failed_delivery_is_not_attempted_again(retrying_delivery, send_sms_mock, clock):
    run_retries(retrying_delivery, clock)
    clock.shift(timedelta(days=1))

    enqueue_due_deliveries()

    assert send_sms_mock.call_count == 1 + len(RETRY_DELAYS)


def test_failed_delivery_is_sent_after_a_manual_retry(retrying_delivery, send_sms_mock, clock):
    run_retries(retrying_delivery, clock)
    send_sms_mock.side_effect = None

    retry_delivery(delivery=retrying_delivery)
    enqueue_due_deliveries()

    assert reload_record(retrying_delivery).status == "sent"


def test_failure_is_logged_without_the_recipient(retrying_delivery, caplog):
    log_text = "\n".join(record.getMessage() for record in caplog.get_records("setup"))

    assert "SmsError" in log_text
    assert PHONE not in log_text
