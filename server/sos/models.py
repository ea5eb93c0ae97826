from django.db import models
from django.db.models import Q

from core.models import BaseModel
from spas.models import Spa
from therapists.models import Therapist


class SosStatus(models.TextChoices):
    ACTIVE = "active"
    RESOLVED = "resolved"
    FALSE_ALARM = "false_alarm"


class SosAlert(BaseModel):
    """The app chooses `id`, so that a repeated request finds the alert that it already created."""

    therapist = models.ForeignKey(Therapist, on_delete=models.PROTECT, related_name="sos_alerts")
    spa = models.ForeignKey(Spa, on_delete=models.PROTECT, related_name="sos_alerts")
    status = models.CharField(max_length=16, choices=SosStatus, default=SosStatus.ACTIVE)
    room = models.CharField(max_length=60, blank=True)
    lat = models.FloatField(null=True, blank=True)
    lng = models.FloatField(null=True, blank=True)
    delivered_at = models.DateTimeField(null=True, blank=True)
    acknowledged_at = models.DateTimeField(null=True, blank=True)
    closed_at = models.DateTimeField(null=True, blank=True)
    notified_at = models.DateTimeField(help_text="When messages to the spa were last queued.")

    class Meta:
        verbose_name = "SOS alert"
        constraints = [
            models.UniqueConstraint(
                name="one_active_alert", fields=["therapist"], condition=Q(status=SosStatus.ACTIVE)
            )
        ]

    def __str__(self) -> str:
        return f"SOS alert {self.id}"

    @property
    def coordinates(self) -> str:
        return "" if self.lat is None else f"{self.lat:.5f},{self.lng:.5f}"
