from uuid import UUID

from django.db.models import QuerySet

from spas.models import Membership


def get_latest_memberships(*, therapist_id: UUID) -> QuerySet[Membership]:
    """Return the therapist's most recent membership at each spa, oldest first."""
    latest_ids = (
        Membership.objects.filter(therapist_id=therapist_id)
        .order_by("spa_id", "-created_at")
        .distinct("spa_id")
        .values("id")
    )
    return Membership.objects.filter(id__in=latest_ids).select_related("spa").order_by("created_at")
