from django.db import models
from django.db.models import Q
from django.utils import timezone

from core.models import BaseModel


class Channel(models.TextChoices):
    SMS = "sms", "SMS"
    EMAIL = "email", "E-mail"
    WEBHOOK = "webhook"


class DeliveryStatus(models.TextChoices):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class Delivery(BaseModel):
    """An outgoing message, stored in the transaction of the change that it reports."""

    channel = models.CharField(max_length=8, choices=Channel)
    recipient = models.TextField(help_text="A phone number, an e-mail address or a URL.")
    subject = models.TextField(blank=True)
    body = models.TextField()
    signing_secret = models.TextField(blank=True)
    therapist_id = models.UUIDField(db_index=True, help_text="Whom the message is about.")
    source_id = models.UUIDField(
        null=True, blank=True, db_index=True, help_text="A record that tracks this delivery."
    )
    status = models.CharField(max_length=8, choices=DeliveryStatus, default=DeliveryStatus.PENDING)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)
    last_error = models.TextField(blank=True)

    class Meta:
        verbose_name_plural = "deliveries"
        indexes = [
            models.Index(
                name="delivery_due",
                fields=["next_attempt_at"],
                condition=Q(status=DeliveryStatus.PENDING),
            ),
            models.Index(
                name="delivery_unsent",
                fields=["signing_secret"],
                condition=~Q(status=DeliveryStatus.SENT),
            ),
        ]

    def __str__(self) -> str:
        return f"Delivery {self.id}"
