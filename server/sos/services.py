from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from core.errors import ApiError, Reason
from notifications.events import EventType, publish_event
from notifications.services import discard_pending_deliveries, restart_pending_deliveries
from sos.messages import queue_closed_messages, queue_raised_messages
from sos.models import SosAlert, SosStatus
from sos.selectors import find_active_alert, get_current_room
from spas.selectors import get_member_spa
from therapists.services import lock_therapist, lock_therapists

REPEAT_INTERVAL = timedelta(minutes=2)
REPEAT_DURATION = timedelta(minutes=30)


@transaction.atomic
def raise_alert(
    *,
    therapist_id: UUID,
    alert_id: UUID,
    spa_id: UUID,
    lat: float | None = None,
    lng: float | None = None,
) -> SosAlert:
    """Store an alert together with its deliveries. A repeated `alert_id` returns that alert."""
    therapist = lock_therapist(therapist_id=therapist_id)
    if stored_alert := SosAlert.objects.filter(id=alert_id).first():
        if stored_alert.therapist_id != therapist_id:
            raise ApiError(Reason.NOT_FOUND, f"Alert {alert_id} is not available.")
        return stored_alert
    if active_alert := find_active_alert(therapist_id=therapist_id):
        raise ApiError(Reason.SOS_ALREADY_ACTIVE, f"Alert {active_alert.id} is still active.")

    alert = SosAlert.objects.create(
        id=alert_id,
        therapist=therapist,
        spa=get_member_spa(therapist_id=therapist_id, spa_id=spa_id),
        room=get_current_room(therapist_id=therapist_id, spa_id=spa_id),
        lat=lat,
        lng=lng,
        notified_at=timezone.now(),
    )
    queue_raised_messages(alert)
    return alert


@transaction.atomic
def attach_location(*, alert: SosAlert, lat: float, lng: float) -> None:
    """Store the coordinates. The first ones are sent to the spa at once."""
    _lock_alert(alert)
    _check_active(alert)
    is_first_location = alert.lat is None
    alert.lat, alert.lng = lat, lng
    alert.save(update_fields=["lat", "lng"])
    if is_first_location:
        _repeat_messages(alert)


@transaction.atomic
def close_alert(*, alert: SosAlert, status: str) -> None:
    """Mark the alert as resolved or as a false alarm. A repeated `status` changes nothing."""
    _lock_alert(alert)
    if alert.status == status:
        return
    _check_active(alert)
    alert.status = status
    alert.closed_at = timezone.now()
    alert.save(update_fields=["status", "closed_at"])
    # A call for help that arrived after the closing message would read as a new emergency.
    restart_pending_deliveries(source_id=alert.id)
    queue_closed_messages(alert)
    _publish_update(alert)


def acknowledge_alert(*, alert: SosAlert) -> None:
    unacknowledged_alerts = SosAlert.objects.filter(id=alert.id, acknowledged_at=None)
    if unacknowledged_alerts.update(acknowledged_at=timezone.now()):
        _publish_update(alert)
    alert.refresh_from_db()


def mark_alert_delivered(*, source_id: UUID | None, **kwargs: Any) -> None:
    """Receive `delivery_sent`, and record the first message of an alert that reached the spa."""
    if source_id is None:
        return
    if SosAlert.objects.filter(id=source_id, delivered_at=None).update(delivered_at=timezone.now()):
        _publish_update(SosAlert.objects.get(id=source_id))


def repeat_unacknowledged_alerts() -> None:
    now = timezone.now()
    due_alerts = SosAlert.objects.filter(
        status=SosStatus.ACTIVE,
        acknowledged_at=None,
        notified_at__lte=now - REPEAT_INTERVAL,
        created_at__gte=now - REPEAT_DURATION,
    )
    for therapist_id in due_alerts.values_list("therapist_id", flat=True):
        with transaction.atomic():
            lock_therapists(therapist_ids=[therapist_id])
            if alert := due_alerts.filter(therapist_id=therapist_id).first():
                _repeat_messages(alert)


def _lock_alert(alert: SosAlert) -> None:
    lock_therapist(therapist_id=alert.therapist_id)
    alert.refresh_from_db()


def _check_active(alert: SosAlert) -> None:
    if alert.status != SosStatus.ACTIVE:
        raise ApiError(Reason.SOS_CLOSED, f"Alert {alert.id} has the status {alert.status}.")


def _repeat_messages(alert: SosAlert) -> None:
    # Otherwise a gateway that returns after an outage would send every repeat at once.
    discard_pending_deliveries(source_id=alert.id)
    queue_raised_messages(alert)
    alert.notified_at = timezone.now()
    alert.save(update_fields=["notified_at"])


def _publish_update(alert: SosAlert) -> None:
    publish_event(
        therapist_id=alert.therapist_id, event_type=EventType.SOS_UPDATED, record_id=alert.id
    )
