"""Live events for a therapist's open app. An event names a record, which the app then refetches."""

import asyncio
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import channel_layers
from django.db import models, transaction

PUBLISH_TIMEOUT_SEC = 1


class EventType(models.TextChoices):
    SUBSCRIBED = "subscribed"
    MEMBERSHIP_APPROVED = "membership_approved"
    MEMBERSHIP_REJECTED = "membership_rejected"
    MEMBERSHIP_REMOVED = "membership_removed"
    BOOKING_ASSIGNED = "booking_assigned"
    BOOKING_UNASSIGNED = "booking_unassigned"
    BOOKING_MOVED = "booking_moved"
    BOOKING_CANCELLED = "booking_cancelled"
    BOOKING_CHECKED_IN = "booking_checked_in"
    BOOKING_UPDATED = "booking_updated"
    REVIEW_RECEIVED = "review_received"
    SOS_UPDATED = "sos_updated"
    PROFILE_UPDATED = "profile_updated"


def get_group_name(owner_id: UUID) -> str:
    """Return the channel group of the sockets of one user or one session."""
    return f"events.{owner_id}"


def publish_event(*, therapist_id: UUID, event_type: EventType, record_id: UUID) -> None:
    event = {"type": event_type.value, "id": str(record_id)}
    _send_after_commit(therapist_id, {"type": "forward_event", "event": event})


def close_session_sockets(*, session_id: UUID) -> None:
    _send_after_commit(session_id, {"type": "end_session"})


def _send_after_commit(owner_id: UUID, message: dict[str, Any]) -> None:
    def send_message() -> None:
        async_to_sync(_send_to_group)(get_group_name(owner_id), message)

    # `robust` logs a Redis failure instead of failing the committed request. That failure also
    # closes the sockets, and the apps refetch when they reconnect.
    transaction.on_commit(send_message, robust=True)


async def _send_to_group(group_name: str, message: dict[str, Any]) -> None:
    async with asyncio.timeout(PUBLISH_TIMEOUT_SEC):
        await channel_layers["default"].group_send(group_name, message)
