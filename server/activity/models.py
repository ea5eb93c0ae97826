from django.db import models
from django.db.models import Q

from core.models import BaseModel
from notifications.events import EventType
from spas.models import Spa
from therapists.models import Therapist

# The live events that are also stored.
ACTIVITY_TYPES = [
    EventType.MEMBERSHIP_APPROVED.value,
    EventType.MEMBERSHIP_REJECTED.value,
    EventType.MEMBERSHIP_REMOVED.value,
    EventType.BOOKING_ASSIGNED.value,
    EventType.BOOKING_UNASSIGNED.value,
    EventType.BOOKING_MOVED.value,
    EventType.BOOKING_CANCELLED.value,
    EventType.REVIEW_RECEIVED.value,
]


class Activity(BaseModel):
    """A change that someone else made, with its details at that time. It names no client."""

    therapist = models.ForeignKey(Therapist, on_delete=models.CASCADE, related_name="activities")
    spa = models.ForeignKey(Spa, on_delete=models.CASCADE, related_name="+")
    type = models.CharField(max_length=32)
    record_id = models.UUIDField(help_text="The membership, booking or review.")
    service_name = models.CharField(max_length=120, blank=True)
    start_at = models.DateTimeField(null=True)
    previous_start_at = models.DateTimeField(null=True)
    rating = models.PositiveSmallIntegerField(null=True)
    is_read = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(name="activity_newest", fields=["therapist", "-created_at"]),
            models.Index(name="activity_unread", fields=["therapist"], condition=Q(is_read=False)),
        ]
