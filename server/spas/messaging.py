"""Messages to a spa: its managers and its webhook endpoint."""

from collections.abc import Mapping
from enum import StrEnum
from typing import Any
from uuid import UUID

from django.utils import timezone

from core.renderers import JsonRenderer
from notifications.models import Channel
from notifications.services import create_delivery
from spas.models import SpaManager, WebhookEndpoint
from spas.selectors import get_approved_memberships


class WebhookType(StrEnum):
    MEMBERSHIP_REQUESTED = "membership.requested"
    MEMBERSHIP_ENDED = "membership.ended"
    AVAILABILITY_CHANGED = "availability.changed"
    BOOKING_CHECKED_IN = "booking.checked_in"
    SOS_RAISED = "sos.raised"
    SOS_CLOSED = "sos.closed"
    THERAPIST_DELETED = "therapist.deleted"


def queue_manager_sms(
    *, spa_id: UUID, therapist_id: UUID, text: str, source_id: UUID | None = None
) -> None:
    for manager in SpaManager.objects.filter(spa_id=spa_id):
        create_delivery(
            channel=Channel.SMS,
            recipient=manager.phone,
            body=text,
            therapist_id=therapist_id,
            source_id=source_id,
        )


def queue_manager_email(
    *, spa_id: UUID, therapist_id: UUID, subject: str, text: str, source_id: UUID | None = None
) -> None:
    for manager in SpaManager.objects.filter(spa_id=spa_id):
        create_delivery(
            channel=Channel.EMAIL,
            recipient=manager.email,
            subject=subject,
            body=text,
            therapist_id=therapist_id,
            source_id=source_id,
        )


def queue_webhook(
    *,
    spa_id: UUID,
    therapist_id: UUID,
    webhook_type: WebhookType,
    data: Mapping[str, Any] | None = None,
    source_id: UUID | None = None,
) -> None:
    """Queue a webhook if the spa has an endpoint. `data` has camelCase keys."""
    endpoint = WebhookEndpoint.objects.filter(spa_id=spa_id).first()
    if endpoint is None:
        return
    payload = {
        "type": webhook_type,
        "timestamp": timezone.now(),
        "data": {"spaId": spa_id, "therapistId": therapist_id, **(data or {})},
    }
    create_delivery(
        channel=Channel.WEBHOOK,
        recipient=endpoint.url,
        subject=webhook_type,
        body=JsonRenderer().render(payload).decode(),
        signing_secret=endpoint.secret,
        therapist_id=therapist_id,
        source_id=source_id,
    )


def queue_member_spa_webhooks(*, therapist_id: UUID, webhook_type: WebhookType) -> None:
    """Queue a webhook to every spa at which the therapist is approved."""
    for membership in get_approved_memberships(therapist_id=therapist_id):
        queue_webhook(
            spa_id=membership.spa_id, therapist_id=therapist_id, webhook_type=webhook_type
        )
