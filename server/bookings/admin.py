from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from bookings.models import Booking, BookingStatus
from bookings.services import update_booking
from core.admin import ActionOnlyAdmin


@admin.register(Booking)
class BookingAdmin(ActionOnlyAdmin):
    list_display = ["external_id", "spa", "therapist", "start_at", "service_name", "status"]
    list_filter = ["status"]
    search_fields = ["=external_id", "therapist__display_name", "spa__name"]
    actions = ["confirm_bookings", "complete_bookings", "cancel_bookings", "mark_no_shows"]

    @admin.action(permissions=["change"], description="Confirm")
    def confirm_bookings(self, request: HttpRequest, bookings: QuerySet[Booking]) -> None:
        self.set_status(request, bookings, BookingStatus.CONFIRMED)

    @admin.action(permissions=["change"], description="Complete")
    def complete_bookings(self, request: HttpRequest, bookings: QuerySet[Booking]) -> None:
        self.set_status(request, bookings, BookingStatus.COMPLETED)

    @admin.action(permissions=["change"], description="Cancel")
    def cancel_bookings(self, request: HttpRequest, bookings: QuerySet[Booking]) -> None:
        self.set_status(request, bookings, BookingStatus.CANCELLED)

    @admin.action(permissions=["change"], description="Mark as no-show")
    def mark_no_shows(self, request: HttpRequest, bookings: QuerySet[Booking]) -> None:
        self.set_status(request, bookings, BookingStatus.NO_SHOW)

    def set_status(self, request: HttpRequest, bookings: QuerySet[Booking], status: str) -> None:
        self.apply_service(
            request, bookings, lambda booking: update_booking(booking=booking, status=status)
        )
