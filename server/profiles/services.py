"""Account deletion. A feature that stores personal data adds its erasure here."""

from django.contrib.admin.models import LogEntry
from django.db import transaction

from accounts.models import User
from accounts.services import erase_user, lock_user
from core.errors import ApiError, Reason
from memberships.services import end_membership
from notifications.models import Delivery
from profiles.selectors import get_deletion_blockers
from reports.services import revoke_calendar_feed
from spas.messaging import WebhookType, queue_webhook
from therapists.models import Therapist
from therapists.services import erase_profile, lock_therapist


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Erase the account of `user`, who may not have a profile yet, or raise `deletion_blocked`."""
    # The lock excludes a concurrent sign-up, whose profile would escape the erasure.
    lock_user(user_id=user.id)
    if Therapist.objects.filter(user=user).exists():
        _delete_therapist(lock_therapist(therapist_id=user.id))
    erase_user(user=user)


def _delete_therapist(therapist: Therapist) -> None:
    if blockers := get_deletion_blockers(therapist=therapist):
        blocker_types = ", ".join(blocker.type for blocker in blockers)
        raise ApiError(Reason.DELETION_BLOCKED, f"Deletion is blocked by: {blocker_types}.")

    memberships = list(therapist.memberships.all())
    for membership in memberships:
        end_membership(membership=membership)
    _erase_records(therapist)
    erase_profile(therapist=therapist)

    # Queued after the erasure, which would delete them. They carry only ids.
    for spa_id in {membership.spa_id for membership in memberships}:
        queue_webhook(
            spa_id=spa_id, therapist_id=therapist.pk, webhook_type=WebhookType.THERAPIST_DELETED
        )


def _erase_records(therapist: Therapist) -> None:
    # Deliveries come before alerts, which is the order in which a worker locks them.
    Delivery.objects.filter(therapist_id=therapist.pk).delete()
    therapist.sos_alerts.update(lat=None, lng=None, room="")
    therapist.availability_days.all().delete()
    therapist.availability_overrides.all().delete()
    therapist.activities.all().delete()
    therapist.check_in_tokens.all().delete()
    revoke_calendar_feed(therapist_id=therapist.pk)
    therapist.reviews.update(therapist=None, booking=None)
    _erase_admin_log_entries(therapist)


def _erase_admin_log_entries(therapist: Therapist) -> None:
    record_ids = [therapist.pk]
    for records in (therapist.memberships, therapist.bookings, therapist.sos_alerts):
        record_ids += records.values_list("id", flat=True)
    LogEntry.objects.filter(object_id__in=map(str, record_ids)).delete()
