from uuid import UUID

from django.db.models import Q, QuerySet

from activity.models import Activity
from spas.selectors import get_approved_memberships


def get_visible_activity(*, therapist_id: UUID) -> QuerySet[Activity]:
    """Return the therapist's entries, without those about bookings at a spa that they have left."""
    spa_ids = get_approved_memberships(therapist_id=therapist_id).values("spa_id")
    return Activity.objects.filter(
        ~Q(type__startswith="booking_") | Q(spa_id__in=spa_ids), therapist_id=therapist_id
    )
