from typing import Any
from uuid import UUID, uuid4

from django.conf import settings
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.services import lock_user
from core.errors import ApiError, Reason
from notifications.events import EventType, publish_event
from therapists.models import Language, PriorityStatus, Therapist, get_photo_path


@transaction.atomic
def create_therapist(*, user: User, display_name: str, terms_version: str) -> Therapist:
    """Create the profile of a user who has confirmed their age and accepted `terms_version`."""
    if terms_version != settings.TERMS_VERSION:
        raise ApiError(Reason.TERMS_OUTDATED, f"`termsVersion` must be {settings.TERMS_VERSION}.")
    if not lock_user(user_id=user.id).is_active:
        raise ApiError(Reason.NOT_AUTHENTICATED, f"User {user.id} is not active.")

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


@transaction.atomic
def update_profile(*, therapist_id: UUID, **changes: Any) -> Therapist:
    therapist = lock_therapist(therapist_id=therapist_id)
    for field_name, value in changes.items():
        setattr(therapist, field_name, value)
    therapist.save(update_fields=changes)
    return therapist


def set_priority_status(*, therapist_id: UUID, priority_status: str) -> Therapist:
    therapist = update_profile(therapist_id=therapist_id, priority_status=priority_status)
    publish_event(
        therapist_id=therapist_id, event_type=EventType.PROFILE_UPDATED, record_id=therapist_id
    )
    return therapist


@transaction.atomic
def replace_photo(*, therapist_id: UUID, jpeg: bytes | None) -> Therapist:
    """Store `jpeg` under a new id, or remove the photo if it is None."""
    therapist = lock_therapist(therapist_id=therapist_id)
    previous_photo_id = therapist.photo_id
    therapist.photo_id = None
    if jpeg:
        therapist.photo_id = uuid4()
        default_storage.save(get_photo_path(therapist.photo_id), ContentFile(jpeg))
    therapist.save(update_fields=["photo_id"])
    # Before the commit, so that the row still refers to a file that the storage fails to delete.
    if previous_photo_id:
        default_storage.delete(get_photo_path(previous_photo_id))
    return therapist


def erase_profile(*, therapist: Therapist) -> None:
    """Blank the personal fields. The row remains, because the spas' bookings refer to it."""
    replace_photo(therapist_id=therapist.pk, jpeg=None)
    update_profile(
        therapist_id=therapist.pk,
        display_name="",
        bio="",
        experience_years=0,
        specialties=[],
        language=Language.ENGLISH,
        late_change_sms=False,
        priority_status=PriorityStatus.NONE,
        deleted_at=timezone.now(),
    )
