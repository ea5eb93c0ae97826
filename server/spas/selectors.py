from uuid import UUID

from django.db.models import QuerySet

from core.errors import ApiError, Reason
from spas.models import Membership, MembershipStatus, Spa
from therapists.models import Therapist


def get_approved_memberships(*, therapist_id: UUID) -> QuerySet[Membership]:
    return Membership.objects.filter(therapist_id=therapist_id, status=MembershipStatus.APPROVED)


def get_member_spa(*, therapist_id: UUID, spa_id: UUID) -> Spa:
    """Return the spa, or raise `membership_required` unless the therapist is approved there."""
    memberships = get_approved_memberships(therapist_id=therapist_id).select_related("spa")
    membership = memberships.filter(spa_id=spa_id).first()
    if membership is None:
        raise ApiError(Reason.MEMBERSHIP_REQUIRED, f"No approved membership at spa {spa_id}.")
    return membership.spa


def get_approved_therapists(*, spa: Spa) -> QuerySet[Therapist]:
    return Therapist.objects.filter(
        memberships__spa=spa, memberships__status=MembershipStatus.APPROVED
    )
