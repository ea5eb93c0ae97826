from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from notifications.models import Channel, Delivery, DeliveryStatus
from notifications.sending import attempt_delivery

MAX_DELIVERIES_PER_SWEEP = 2000
DELIVERY_RETENTION = timedelta(days=30)


@shared_task
def send_delivery(delivery_id: str) -> None:
    attempt_delivery(delivery_id=delivery_id)


@shared_task
def enqueue_due_deliveries() -> None:
    """Queue the retries, and the deliveries whose task was lost or never queued."""
    due_deliveries = Delivery.objects.filter(
        status=DeliveryStatus.PENDING, next_attempt_at__lte=timezone.now()
    ).order_by("next_attempt_at")
    for channel in Channel:
        for delivery in due_deliveries.filter(channel=channel)[:MAX_DELIVERIES_PER_SWEEP]:
            enqueue_delivery(delivery)


@shared_task
def purge_old_deliveries() -> None:
    Delivery.objects.filter(created_at__lt=timezone.now() - DELIVERY_RETENTION).delete()


def enqueue_delivery(delivery: Delivery) -> None:
    # One queue per channel, so that a slow webhook or mail server cannot delay an SOS text.
    send_delivery.apply_async((str(delivery.id),), queue=str(delivery.channel))
