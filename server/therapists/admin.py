from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from accounts.services import set_user_active
from core.admin import ActionOnlyAdmin
from therapists.models import Therapist


@admin.register(Therapist)
class TherapistAdmin(ActionOnlyAdmin):
    list_display = [
        "display_name",
        "user__phone",
        "user__is_active",
        "priority_status",
        "created_at",
    ]
    list_filter = ["priority_status"]
    search_fields = ["display_name", "=user__phone"]
    actions = ["suspend_accounts", "reinstate_accounts"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Therapist]:
        return super().get_queryset(request).filter(deleted_at=None).select_related("user")

    @admin.action(permissions=["change"], description="Suspend and sign out")
    def suspend_accounts(self, request: HttpRequest, therapists: QuerySet[Therapist]) -> None:
        self.apply_service(
            request, therapists, lambda record: set_user_active(user=record.user, is_active=False)
        )

    @admin.action(permissions=["change"], description="Reinstate")
    def reinstate_accounts(self, request: HttpRequest, therapists: QuerySet[Therapist]) -> None:
        self.apply_service(
            request, therapists, lambda record: set_user_active(user=record.user, is_active=True)
        )
