import secrets
from uuid import UUID

from django.db import transaction

from reports.models import CalendarFeed
from therapists.services import lock_therapist


@transaction.atomic
def enable_calendar_feed(*, therapist_id: UUID) -> None:
    CalendarFeed.objects.get_or_create(
        therapist=lock_therapist(therapist_id=therapist_id),
        defaults={"token": secrets.token_hex(20)},
    )


def revoke_calendar_feed(*, therapist_id: UUID) -> None:
    CalendarFeed.objects.filter(therapist_id=therapist_id).delete()
