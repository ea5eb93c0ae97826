from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateTimeRangeField, RangeOperators
from django.db import models
from django.db.models import Func, Q

from spas.models import Spa
from therapists.models import Therapist
from therapists.schedule_version import ScheduleRecord


class BookingStatus(models.TextChoices):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    CHECKED_IN = "checked_in"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"


# A booking in one of these statuses occupies its therapist.
OPEN_STATUSES = [BookingStatus.PENDING, BookingStatus.CONFIRMED, BookingStatus.CHECKED_IN]


class CheckInMethod(models.TextChoices):
    QR = "qr", "QR"
    CODE = "code"


class Booking(ScheduleRecord):
    # These two columns lead the indexes `unique_external_id` and `booking_schedule`.
    spa = models.ForeignKey(Spa, on_delete=models.PROTECT, related_name="bookings", db_index=False)
    therapist = models.ForeignKey(
        Therapist, on_delete=models.PROTECT, related_name="bookings", db_index=False
    )
    external_id = models.CharField(max_length=100, help_text="The id in the spa's own system.")
    client_id = models.CharField(max_length=100, help_text="The opaque id in the client app.")
    client_display_name = models.CharField()
    service_name = models.CharField(max_length=120)
    start_at = models.DateTimeField()
    duration_min = models.PositiveSmallIntegerField()
    price_amount = models.DecimalField(max_digits=14, decimal_places=3)
    currency = models.CharField(max_length=3)
    status = models.CharField(max_length=16, choices=BookingStatus)
    room = models.CharField(max_length=60, blank=True)
    notes = models.TextField(blank=True)
    check_in_required = models.BooleanField(default=False)
    check_in_code_hash = models.CharField(max_length=64, blank=True, editable=False)
    checked_in_at = models.DateTimeField(null=True, blank=True)
    check_in_method = models.CharField(  # noqa: DJ001 (null exactly when `checked_in_at` is)
        max_length=8, choices=CheckInMethod, null=True, blank=True
    )

    # Derived by `bookings.times.compute_booking_times`, and stored so that queries can use them.
    end_at = models.DateTimeField(editable=False)
    service_date = models.DateField(editable=False)
    check_in_opens_at = models.DateTimeField(editable=False)
    check_in_closes_at = models.DateTimeField(editable=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="unique_external_id", fields=["spa", "external_id"]),
            ExclusionConstraint(
                name="no_overlapping_bookings",
                expressions=[
                    ("therapist", RangeOperators.EQUAL),
                    (
                        Func(
                            "start_at",
                            "end_at",
                            function="TSTZRANGE",
                            output_field=DateTimeRangeField(),
                        ),
                        RangeOperators.OVERLAPS,
                    ),
                ],
                condition=Q(status__in=OPEN_STATUSES),
            ),
        ]
        indexes = [
            models.Index(
                name="booking_schedule",
                fields=["therapist", "service_date"],
                # What the reports read. In the table, a year of bookings takes a page for each.
                include=[
                    "spa",
                    "status",
                    "service_name",
                    "start_at",
                    "duration_min",
                    "price_amount",
                    "currency",
                ],
            ),
            models.Index(name="booking_newest", fields=["created_at"]),
            models.Index(
                name="booking_checked_in",
                fields=["end_at"],
                condition=Q(status=BookingStatus.CHECKED_IN),
            ),
        ]

    def __str__(self) -> str:
        return f"Booking {self.external_id}"
