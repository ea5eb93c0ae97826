from django.contrib import admin
from django.db.models import Q, QuerySet
from django.http import HttpRequest

from bookings.models import Booking, BookingStatus
from bookings.services import update_booking
from core.admin import ActionOnlyAdmin
from spas.models import Spa
from therapists.models import Therapist


@admin.register(Booking)
class BookingAdmin(ActionOnlyAdmin):
    list_display = ["external_id", "spa", "therapist", "start_at", "service_name", "status"]
    list_filter = ["status"]
    search_fields = ["=external_id", "therapist__display_name", "spa__name"]
    actions = ["confirm_bookings", "complete_bookings", "cancel_bookings", "mark_no_shows"]

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Booking], search_term: str
    ) -> tuple[QuerySet[Booking], bool]:
        """Match the names first. The default search joins them to every booking."""
        if text := search_term.strip():
            queryset = queryset.filter(
                Q(external_id=text)
                | Q(therapist__in=Therapist.objects.filter(display_name__icontains=text))
                | Q(spa__in=Spa.objects.filter(name__icontains=text))
            )
        return queryset, False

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
