from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from core.admin import ActionOnlyAdmin
from notifications.models import Delivery
from notifications.services import retry_delivery


@admin.register(Delivery)
class DeliveryAdmin(ActionOnlyAdmin):
    list_display = ["created_at", "channel", "recipient", "status", "attempt_count", "last_error"]
    list_filter = ["status", "channel"]
    # The body of an SOS message holds its acknowledgement link.
    exclude = ["body", "signing_secret"]
    actions = ["retry_deliveries"]

    @admin.action(permissions=["change"], description="Retry")
    def retry_deliveries(self, request: HttpRequest, deliveries: QuerySet[Delivery]) -> None:
        self.apply_service(request, deliveries, lambda record: retry_delivery(delivery=record))
