from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from core.admin import ActionOnlyAdmin
from sos.models import SosAlert, SosStatus
from sos.services import acknowledge_alert, close_alert


@admin.register(SosAlert)
class SosAlertAdmin(ActionOnlyAdmin):
    # PostgreSQL sorts nulls first in descending order, so the active alerts lead.
    ordering = ["-closed_at", "-created_at"]
    list_display = [
        "therapist",
        "spa",
        "room",
        "status",
        "created_at",
        "delivered_at",
        "acknowledged_at",
    ]
    list_filter = ["status"]
    actions = ["acknowledge_alerts", "resolve_alerts"]

    @admin.action(permissions=["change"], description="Acknowledge for the spa")
    def acknowledge_alerts(self, request: HttpRequest, alerts: QuerySet[SosAlert]) -> None:
        self.apply_service(request, alerts, lambda alert: acknowledge_alert(alert=alert))

    @admin.action(permissions=["change"], description="Resolve: the therapist says they are safe")
    def resolve_alerts(self, request: HttpRequest, alerts: QuerySet[SosAlert]) -> None:
        self.apply_service(
            request, alerts, lambda alert: close_alert(alert=alert, status=SosStatus.RESOLVED)
        )
