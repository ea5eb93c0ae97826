from typing import Any
from uuid import UUID, uuid4

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from accounts.models import User

MAX_NAME_LENGTH = 80
MAX_BIO_LENGTH = 500
MAX_EXPERIENCE_YEARS = 60
MAX_SPECIALTY_COUNT = 12
MAX_SPECIALTY_LENGTH = 40


class PriorityStatus(models.TextChoices):
    NONE = "none"
    ACTIVE = "active"
    PAYMENT_PENDING = "payment_pending"
    REFUND_PENDING = "refund_pending"


class Language(models.TextChoices):
    ENGLISH = "en"
    SPANISH = "es"


class Therapist(models.Model):
    user = models.OneToOneField(
        User, primary_key=True, on_delete=models.PROTECT, related_name="therapist"
    )
    display_name = models.CharField(max_length=MAX_NAME_LENGTH)
    bio = models.CharField(max_length=MAX_BIO_LENGTH, blank=True)
    experience_years = models.PositiveSmallIntegerField(default=0)
    specialties = ArrayField(
        models.CharField(max_length=MAX_SPECIALTY_LENGTH), default=list, blank=True
    )
    photo_id = models.UUIDField(null=True, blank=True, editable=False)
    language = models.CharField(max_length=8, choices=Language, default=Language.ENGLISH)
    late_change_sms = models.BooleanField("late changes by SMS", default=False)
    age_confirmed_at = models.DateTimeField()
    terms_version = models.CharField(max_length=32)
    priority_status = models.CharField(
        max_length=16, choices=PriorityStatus, default=PriorityStatus.NONE
    )
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    deleted_at = models.DateTimeField(null=True, blank=True)
    schedule_version = models.UUIDField(default=uuid4, editable=False)

    def __str__(self) -> str:
        return self.display_name

    def save(self, **kwargs: Any) -> None:
        # Writing back the loaded value could undo a renewal by `therapists.schedule_version`.
        self.schedule_version = uuid4()
        super().save(**kwargs)


def get_photo_path(photo_id: UUID) -> str:
    return f"photos/{photo_id}.jpg"
