"""Stores outgoing messages. `notifications.tasks` sends each one at least once."""

from uuid import UUID

from celery.exceptions import OperationalError
from django.core.cache import cache
from django.db import transaction
from django.utils import timezone

from notifications.models import Channel, Delivery, DeliveryStatus
from notifications.tasks import enqueue_delivery

# The default cache is in the memory of each process.
BROKER_DOWN_CACHE_KEY = "is_broker_down"
BROKER_RETRY_DELAY_SEC = 5


def create_delivery(
    *,
    channel: Channel,
    recipient: str,
    body: str,
    therapist_id: UUID,
    subject: str = "",
    signing_secret: str = "",
    source_id: UUID | None = None,
) -> Delivery:
    delivery = Delivery.objects.create(
        channel=channel,
        recipient=recipient,
        subject=subject,
        body=body,
        signing_secret=signing_secret,
        therapist_id=therapist_id,
        source_id=source_id,
    )
    _enqueue_after_commit(delivery)
    return delivery


def discard_pending_deliveries(*, source_id: UUID) -> None:
    """Delete the unsent messages of `source_id`, except those that a worker is sending."""
    for delivery in _lock_pending_deliveries(source_id):
        delivery.delete()


def restart_pending_deliveries(*, source_id: UUID) -> None:
    """Queue the unsent messages of `source_id` now, and reset their backoff."""
    for delivery in _lock_pending_deliveries(source_id):
        delivery.attempt_count = 0
        delivery.next_attempt_at = timezone.now()
        delivery.save(update_fields=["attempt_count", "next_attempt_at"])
        _enqueue_after_commit(delivery)


def redirect_unsent_webhooks(*, previous_secret: str, url: str, secret: str) -> None:
    Delivery.objects.filter(signing_secret=previous_secret).exclude(
        status=DeliveryStatus.SENT
    ).update(recipient=url, signing_secret=secret, next_attempt_at=timezone.now())


def retry_delivery(*, delivery: Delivery) -> None:
    """Give an unsent delivery a new series of attempts."""
    Delivery.objects.filter(id=delivery.id).exclude(status=DeliveryStatus.SENT).update(
        status=DeliveryStatus.PENDING, attempt_count=0, next_attempt_at=timezone.now()
    )


def _enqueue_after_commit(delivery: Delivery) -> None:
    # If Redis is down, `robust` logs the error and `enqueue_due_deliveries` finds the row later.
    transaction.on_commit(lambda: _enqueue_unless_broker_is_down(delivery), robust=True)


def _enqueue_unless_broker_is_down(delivery: Delivery) -> None:
    """Skip a broker that has just failed: one SOS would wait for dozens of its timeouts."""
    if cache.get(BROKER_DOWN_CACHE_KEY):
        return
    try:
        enqueue_delivery(delivery)
    except OperationalError:
        cache.set(BROKER_DOWN_CACHE_KEY, True, timeout=BROKER_RETRY_DELAY_SEC)
        raise


def _lock_pending_deliveries(source_id: UUID) -> list[Delivery]:
    """Skip the rows that a worker holds: it locks their source next, so waiting would deadlock."""
    deliveries = Delivery.objects.filter(source_id=source_id, status=DeliveryStatus.PENDING)
    return list(deliveries.select_for_update(skip_locked=True))
