from django.db import models

from core.models import BaseModel
from spas.models import Spa


class ApiKey(BaseModel):
    name = models.CharField(max_length=80)
    spa = models.ForeignKey(
        Spa,
        null=True,
        blank=True,
        on_delete=models.CASCADE,
        related_name="api_keys",
        help_text="Empty for a platform key.",
    )
    key_hash = models.CharField(max_length=64, unique=True, editable=False)
    revoked_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        verbose_name = "API key"

    def __str__(self) -> str:
        return self.name
