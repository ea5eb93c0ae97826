import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True


class AttemptLog(models.Model):
    """The recent attempts at one rate-limited action by one subject. See `core.rate_limits`."""

    key = models.CharField(primary_key=True, max_length=64)
    timestamps = ArrayField(models.DateTimeField(), default=list)
    updated_at = models.DateTimeField(auto_now=True)

    def __str__(self) -> str:
        return self.key
