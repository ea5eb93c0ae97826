from django.db import models

from core.models import BaseModel
from spas.models import Spa
from therapists.models import Therapist


class CheckInToken(BaseModel):
    """A therapist's standing QR code at one spa. Any number of clients can scan it."""

    therapist = models.ForeignKey(
        Therapist, on_delete=models.CASCADE, related_name="check_in_tokens"
    )
    spa = models.ForeignKey(Spa, on_delete=models.CASCADE, related_name="check_in_tokens")
    nonce = models.CharField(max_length=16)
    expires_at = models.DateTimeField()
