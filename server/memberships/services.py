from uuid import UUID

from django.db import transaction
from django.utils import timezone

from activity.services import record_activity
from bookings.selectors import get_active_bookings
from bookings.services import cancel_unserved_bookings
from core.errors import ApiError, Reason
from notifications.events import EventType
from spas.messaging import WebhookType, queue_manager_email, queue_webhook
from spas.models import Membership, MembershipStatus, Spa
from therapists.services import lock_therapist

MANAGER_TRANSITIONS: dict[str, set[str]] = {
    MembershipStatus.PENDING: {MembershipStatus.APPROVED, MembershipStatus.REJECTED},
    MembershipStatus.APPROVED: {MembershipStatus.REMOVED},
}

EVENT_TYPE_BY_DECISION: dict[str, EventType] = {
    MembershipStatus.APPROVED: EventType.MEMBERSHIP_APPROVED,
    MembershipStatus.REJECTED: EventType.MEMBERSHIP_REJECTED,
    MembershipStatus.REMOVED: EventType.MEMBERSHIP_REMOVED,
}


@transaction.atomic
def request_membership(*, therapist_id: UUID, spa: Spa) -> Membership:
    therapist = lock_therapist(therapist_id=therapist_id)
    statuses = set(therapist.memberships.filter(spa=spa).values_list("status", flat=True))
    if MembershipStatus.PENDING in statuses:
        raise ApiError(Reason.DUPLICATE_REQUEST, f"A request to spa {spa.id} is already pending.")
    if MembershipStatus.APPROVED in statuses:
        raise ApiError(Reason.MEMBERSHIP_EXISTS, f"The therapist is a member of spa {spa.id}.")

    membership = Membership.objects.create(therapist=therapist, spa=spa)
    subject = f"{therapist.display_name} asks to join {spa.name}"
    queue_manager_email(
        spa_id=spa.id,
        therapist_id=therapist_id,
        subject=subject,
        text=f"{subject} on Vetiver.\n\nApprove or decline the request in your spa's own system.",
    )
    _queue_membership_webhook(membership, WebhookType.MEMBERSHIP_REQUESTED)
    return membership


@transaction.atomic
def decide_membership(*, membership: Membership, status: str) -> None:
    """Apply a manager's approval, rejection or removal. A repeated decision changes nothing."""
    lock_therapist(therapist_id=membership.therapist_id)
    membership.refresh_from_db()
    if membership.status == status:
        return
    if status not in MANAGER_TRANSITIONS.get(membership.status, ()):
        raise ApiError(
            Reason.INVALID_TRANSITION,
            f"`status` cannot change from {membership.status} to {status}.",
        )
    _set_status(membership, status)
    record_activity(
        therapist_id=membership.therapist_id,
        spa_id=membership.spa_id,
        event_type=EVENT_TYPE_BY_DECISION[status],
        record_id=membership.id,
    )


@transaction.atomic
def end_membership(*, membership: Membership, only_if_pending: bool = False) -> None:
    """Cancel the therapist's own pending request, or leave the spa. Other statuses stay."""
    lock_therapist(therapist_id=membership.therapist_id)
    membership.refresh_from_db()
    if membership.status == MembershipStatus.PENDING:
        _set_status(membership, MembershipStatus.CANCELLED)
        _queue_membership_webhook(membership, WebhookType.MEMBERSHIP_ENDED)
    elif membership.status == MembershipStatus.APPROVED:
        if only_if_pending:
            raise ApiError(Reason.MEMBERSHIP_EXISTS, f"Membership {membership.id} is approved.")
        active_bookings = get_active_bookings(therapist_id=membership.therapist_id)
        if active_bookings.filter(spa_id=membership.spa_id).exists():
            raise ApiError(
                Reason.ACTIVE_BOOKINGS_EXIST,
                f"The therapist has active bookings at spa {membership.spa_id}.",
            )
        _set_status(membership, MembershipStatus.REMOVED)
        _queue_membership_webhook(membership, WebhookType.MEMBERSHIP_ENDED)


def _queue_membership_webhook(membership: Membership, webhook_type: WebhookType) -> None:
    queue_webhook(
        spa_id=membership.spa_id,
        therapist_id=membership.therapist_id,
        webhook_type=webhook_type,
        data={"id": membership.id, "status": membership.status},
    )


def _set_status(membership: Membership, status: str) -> None:
    membership.status = status
    membership.decided_at = timezone.now()
    membership.save(update_fields=["status", "decided_at"])
    if status == MembershipStatus.REMOVED:
        cancel_unserved_bookings(therapist_id=membership.therapist_id, spa_id=membership.spa_id)
