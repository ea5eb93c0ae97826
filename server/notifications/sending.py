import logging
from datetime import timedelta

from django.core.mail import send_mail
from django.db import transaction
from django.dispatch import Signal
from django.utils import timezone

from notifications.models import Channel, Delivery, DeliveryStatus
from notifications.sms import get_sms_gateway
from notifications.webhooks import post_webhook

logger = logging.getLogger(__name__)

# The delay before each retry: frequent for the first half hour, then sparse for about a day.
RETRY_DELAYS = [
    *[timedelta(seconds=10)] * 3,
    *[timedelta(minutes=1)] * 5,
    *[timedelta(minutes=5)] * 5,
    *[timedelta(hours=hours) for hours in (0.5, 1, 2, 4, 8, 8)],
]

# Sent with `source_id`, inside the transaction that marks a delivery as sent.
delivery_sent = Signal()


@transaction.atomic
def attempt_delivery(*, delivery_id: str) -> None:
    """Send a delivery if it is due.

    The row stays locked during the attempt. A duplicate task therefore skips it, and if the worker
    dies, the row is still pending.
    """
    delivery = (
        Delivery.objects.select_for_update(skip_locked=True)
        .filter(id=delivery_id, status=DeliveryStatus.PENDING, next_attempt_at__lte=timezone.now())
        .first()
    )
    if delivery is None:
        return

    delivery.attempt_count += 1
    try:
        _send_message(delivery)
    except Exception as error:  # An unrecorded failure would be retried forever, without backoff.
        _record_failure(delivery, error)
    else:
        delivery.status = DeliveryStatus.SENT
        delivery_sent.send(Delivery, source_id=delivery.source_id)
    delivery.save()


def _send_message(delivery: Delivery) -> None:
    match delivery.channel:
        case Channel.SMS:
            get_sms_gateway().send_message(to=delivery.recipient, text=delivery.body)
        case Channel.EMAIL:
            send_mail(delivery.subject, delivery.body, None, [delivery.recipient])
        case Channel.WEBHOOK:
            post_webhook(
                url=delivery.recipient,
                secret=delivery.signing_secret,
                message_id=str(delivery.id),
                body=delivery.body,
            )


def _record_failure(delivery: Delivery, error: Exception) -> None:
    # The error's text can contain the recipient, so only its type is logged.
    logger.warning(
        "Attempt %d of delivery %s failed with %s.",
        delivery.attempt_count,
        delivery.id,
        type(error).__name__,
    )
    delivery.last_error = repr(error)
    if delivery.attempt_count > len(RETRY_DELAYS):
        delivery.status = DeliveryStatus.FAILED
    else:
        delivery.next_attempt_at = timezone.now() + RETRY_DELAYS[delivery.attempt_count - 1]
