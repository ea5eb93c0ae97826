from datetime import datetime
from uuid import UUID

from activity.models import Activity
from notifications.events import EventType, publish_event


def record_activity(
    *,
    therapist_id: UUID,
    spa_id: UUID,
    event_type: EventType,
    record_id: UUID,
    service_name: str = "",
    start_at: datetime | None = None,
    previous_start_at: datetime | None = None,
    rating: int | None = None,
) -> None:
    """Store an entry and publish its live event."""
    Activity.objects.create(
        therapist_id=therapist_id,
        spa_id=spa_id,
        type=event_type,
        record_id=record_id,
        service_name=service_name,
        start_at=start_at,
        previous_start_at=previous_start_at,
        rating=rating,
    )
    publish_event(therapist_id=therapist_id, event_type=event_type, record_id=record_id)


def mark_activity_read(*, newest_entry: Activity) -> None:
    """Mark `newest_entry` and all older ones. An entry that arrived later stays unread."""
    Activity.objects.filter(
        therapist_id=newest_entry.therapist_id,
        is_read=False,
        created_at__lte=newest_entry.created_at,
    ).update(is_read=True)
