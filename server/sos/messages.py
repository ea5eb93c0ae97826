"""What a spa is told about an alert, by SMS, e-mail and webhook."""

from uuid import UUID

from sos.links import build_acknowledgement_url
from sos.models import SosAlert, SosStatus
from sos.serializers import SpaSosAlertSerializer
from spas.messaging import WebhookType, queue_manager_email, queue_manager_sms, queue_webhook


def queue_raised_messages(alert: SosAlert) -> None:
    subject = f"SOS: {alert.therapist.display_name} needs help at {alert.spa.name}"
    details = {
        "Where": alert.room,
        "Location": alert.coordinates,
        "Call": alert.therapist.user.phone,
    }
    lines = [
        f"{subject}.",
        *(f"{label}: {value}" for label, value in details.items() if value),
        f"Confirm you've seen this: {build_acknowledgement_url(alert)}",
    ]
    _queue_messages(alert, WebhookType.SOS_RAISED, subject, "\n".join(lines), source_id=alert.id)


def queue_closed_messages(alert: SosAlert) -> None:
    outcome = "is safe" if alert.status == SosStatus.RESOLVED else "says it was a false alarm"
    subject = f"SOS closed at {alert.spa.name}: {alert.therapist.display_name} {outcome}"
    _queue_messages(alert, WebhookType.SOS_CLOSED, subject, f"{subject}.", source_id=None)


def _queue_messages(
    alert: SosAlert, webhook_type: WebhookType, subject: str, text: str, *, source_id: UUID | None
) -> None:
    spa_id, therapist_id = alert.spa_id, alert.therapist_id
    queue_manager_sms(spa_id=spa_id, therapist_id=therapist_id, text=text, source_id=source_id)
    queue_manager_email(
        spa_id=spa_id, therapist_id=therapist_id, subject=subject, text=text, source_id=source_id
    )
    queue_webhook(
        spa_id=spa_id,
        therapist_id=therapist_id,
        webhook_type=webhook_type,
        data=SpaSosAlertSerializer(alert).data,
        source_id=source_id,
    )
