from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from core.admin import ActionOnlyAdmin
from memberships.services import decide_membership
from spas.models import Membership, MembershipStatus


@admin.register(Membership)
class MembershipAdmin(ActionOnlyAdmin):
    list_display = ["therapist", "spa", "status", "created_at", "decided_at"]
    list_filter = ["status"]
    search_fields = ["therapist__display_name", "spa__name"]
    actions = ["approve_memberships", "reject_memberships", "remove_memberships"]

    @admin.action(permissions=["change"], description="Approve")
    def approve_memberships(self, request: HttpRequest, records: QuerySet[Membership]) -> None:
        self.apply_decision(request, records, MembershipStatus.APPROVED)

    @admin.action(permissions=["change"], description="Reject")
    def reject_memberships(self, request: HttpRequest, records: QuerySet[Membership]) -> None:
        self.apply_decision(request, records, MembershipStatus.REJECTED)

    @admin.action(permissions=["change"], description="Remove, and cancel upcoming bookings")
    def remove_memberships(self, request: HttpRequest, records: QuerySet[Membership]) -> None:
        self.apply_decision(request, records, MembershipStatus.REMOVED)

    def apply_decision(
        self, request: HttpRequest, records: QuerySet[Membership], status: str
    ) -> None:
        self.apply_service(
            request, records, lambda record: decide_membership(membership=record, status=status)
        )
