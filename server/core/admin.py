from collections.abc import Callable
from typing import Any

from django import forms
from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest
from rest_framework.serializers import Serializer

from core.errors import ApiError

admin.site.site_header = admin.site.site_title = "Vetiver administration"
admin.site.site_url = None


class ActionOnlyAdmin(admin.ModelAdmin):
    """Shows records read-only. They change only through actions that call a service function."""

    ordering = ["-created_at"]
    show_full_result_count = False

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        # Actions check this permission without `obj`, and the edit form checks it with one.
        return obj is None and super().has_change_permission(request)

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def apply_service(
        self, request: HttpRequest, records: QuerySet[Any], service: Callable[[Any], object]
    ) -> None:
        """Call `service` with each record, and report every refusal."""
        success_count = 0
        for record in records:
            try:
                service(record)
            except ApiError as error:
                self.message_user(request, f"{record}: {error.detail}", messages.ERROR)
            else:
                self.log_change(request, record, request.POST["action"])
                success_count += 1
        if success_count:
            self.message_user(request, f"Updated {success_count} of {len(records)} records.")


class SerializerValidatedForm(forms.ModelForm):
    """Applies the API's validation and normalization to an admin form."""

    serializer_class: type[Serializer]

    def clean(self) -> dict[str, Any]:
        super().clean()
        serializer = self.serializer_class(data=self.cleaned_data, partial=True)
        if not serializer.is_valid():
            raise forms.ValidationError(dict(serializer.errors))
        return {**self.cleaned_data, **serializer.validated_data}
