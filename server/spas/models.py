from typing import Any
from zoneinfo import ZoneInfo

from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q

from core.models import BaseModel
from spas.search import normalize_search_text
from therapists.models import Therapist
from therapists.schedule_version import ScheduleRecord

MAX_WEBHOOK_URL_LENGTH = 500


class Spa(BaseModel):
    name = models.CharField(max_length=120)
    city = models.CharField(max_length=120)
    address = models.CharField(max_length=240, blank=True)
    country_code = models.CharField(max_length=2, help_text="ISO 3166-1 alpha-2")
    timezone = models.CharField(max_length=64, help_text="IANA time zone name")
    currency = models.CharField(max_length=3, help_text="ISO 4217")
    emergency_phone_number = models.CharField(max_length=16)
    front_desk_phone_number = models.CharField(max_length=16, blank=True)
    active = models.BooleanField(default=True)
    search_text = models.TextField(editable=False)

    class Meta:
        indexes = [
            models.Index(name="spa_name", fields=["name", "id"]),
            GinIndex(name="spa_search_text", fields=["search_text"], opclasses=["gin_trgm_ops"]),
        ]

    def __str__(self) -> str:
        return self.name

    def save(self, **kwargs: Any) -> None:
        self.search_text = normalize_search_text(f"{self.name} {self.city}")
        super().save(**kwargs)

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)


class SpaManager(BaseModel):
    spa = models.ForeignKey(Spa, on_delete=models.CASCADE, related_name="managers")
    name = models.CharField(max_length=80)
    phone = models.CharField(max_length=16)
    email = models.EmailField()

    def __str__(self) -> str:
        return self.name


class MembershipStatus(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    CANCELLED = "cancelled"
    REMOVED = "removed"


class Membership(ScheduleRecord):
    """One join request and its outcome. Asking again creates another row."""

    therapist = models.ForeignKey(Therapist, on_delete=models.CASCADE, related_name="memberships")
    spa = models.ForeignKey(Spa, on_delete=models.PROTECT, related_name="memberships")
    status = models.CharField(
        max_length=16, choices=MembershipStatus, default=MembershipStatus.PENDING
    )
    decided_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_open_membership_per_spa",
                fields=["therapist", "spa"],
                condition=Q(status__in=[MembershipStatus.PENDING, MembershipStatus.APPROVED]),
            )
        ]


class WebhookEndpoint(BaseModel):
    spa = models.OneToOneField(Spa, on_delete=models.CASCADE, related_name="webhook_endpoint")
    url = models.URLField(max_length=MAX_WEBHOOK_URL_LENGTH)
    secret = models.CharField(max_length=64)
