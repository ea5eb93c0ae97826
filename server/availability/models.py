from datetime import date

from django.db import models

from core.models import BaseModel
from therapists.models import Therapist

WEEKDAYS = range(7)


class AvailabilityDay(BaseModel):
    therapist = models.ForeignKey(
        Therapist, on_delete=models.CASCADE, related_name="availability_days"
    )
    weekday = models.PositiveSmallIntegerField(help_text="0 is Monday.")
    day_off = models.BooleanField(default=True)
    ranges = models.JSONField(default=list, help_text="A sorted list of `TimeRange`.")

    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_row_per_weekday", fields=["therapist", "weekday"])
        ]


class AvailabilityOverride(BaseModel):
    """Hours that replace the weekly ones on some dates. Without ranges, it is time off."""

    therapist = models.ForeignKey(
        Therapist, on_delete=models.CASCADE, related_name="availability_overrides"
    )
    start_date = models.DateField()
    end_date = models.DateField(help_text="Inclusive.")
    ranges = models.JSONField(default=list, help_text="A sorted list of `TimeRange`.")

    def includes_date(self, day: date) -> bool:
        return self.start_date <= day <= self.end_date
