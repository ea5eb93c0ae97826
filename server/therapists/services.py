from uuid import UUID

from django.conf import settings
from django.utils import timezone

from accounts.models import User
from core.errors import ApiError, Reason
from therapists.models import Therapist


def create_therapist(*, user: User, display_name: str, terms_version: str) -> Therapist:
    """Create the profile of a user who has confirmed their age and accepted `terms_version`."""
    if terms_version != settings.TERMS_VERSION:
        raise ApiError(Reason.TERMS_OUTDATED, f"`termsVersion` must be {settings.TERMS_VERSION}.")

    therapist, is_created = Therapist.objects.get_or_create(
        user=user,
        defaults={
            "display_name": display_name,
            "terms_version": terms_version,
            "age_confirmed_at": timezone.now(),
        },
    )
    if not is_created:
        raise ApiError(Reason.PROFILE_EXISTS, f"User {user.id} already has a profile.")
    return therapist


def lock_therapists(*, therapist_ids: list[UUID]) -> list[Therapist]:
    """Lock the therapists' rows, in id order, until the enclosing transaction ends.

    Every write to a therapist's records takes this lock first and reads its inputs afterwards, so
    those writes run in sequence.
    """
    therapists = Therapist.objects.filter(pk__in=therapist_ids).order_by("pk")
    return list(therapists.select_for_update(no_key=True))


def lock_therapist(*, therapist_id: UUID) -> Therapist:
    """Lock and return one therapist, or raise `not_found` if the account is missing or deleted."""
    therapists = lock_therapists(therapist_ids=[therapist_id])
    if not therapists or therapists[0].deleted_at:
        raise ApiError(Reason.NOT_FOUND, f"Therapist {therapist_id} does not exist.")
    return therapists[0]
