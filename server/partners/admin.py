from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.template.response import TemplateResponse

from core.admin import ActionOnlyAdmin
from partners.models import ApiKey
from partners.services import create_api_key, revoke_api_key


class ApiKeyForm(forms.ModelForm):
    is_platform_key = forms.BooleanField(
        required=False, label="Platform key", help_text="Acts for every spa."
    )

    def clean(self) -> None:
        if self.cleaned_data["is_platform_key"] == bool(self.cleaned_data.get("spa")):
            raise forms.ValidationError("Choose either a spa or “Platform key”.")


@admin.register(ApiKey)
class ApiKeyAdmin(ActionOnlyAdmin):
    list_display = ["name", "spa", "created_at", "revoked_at"]
    list_select_related = ["spa"]
    search_fields = ["name", "spa__name"]
    autocomplete_fields = ["spa"]
    actions = ["revoke_api_keys"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return request.user.has_perm("partners.add_apikey")

    def get_form(
        self, request: HttpRequest, obj: Any = None, change: bool = False, **kwargs: Any
    ) -> type[forms.ModelForm]:
        form_class = forms.ModelForm if obj else ApiKeyForm
        return super().get_form(request, obj, change, form=form_class, **kwargs)

    def add_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        """Show a new key in the response. An admin message would store it in a cookie."""
        form = self.get_form(request)(request.POST)
        if not (self.has_add_permission(request) and form.is_valid()):
            return super().add_view(request, *args, **kwargs)

        api_key, key = create_api_key(name=form.cleaned_data["name"], spa=form.cleaned_data["spa"])
        self.log_addition(request, api_key, [{"added": {}}])
        context = {**self.admin_site.each_context(request), "title": api_key.name, "key": key}
        return TemplateResponse(request, "partners/created_api_key.html", context)

    @admin.action(permissions=["change"], description="Revoke")
    def revoke_api_keys(self, request: HttpRequest, api_keys: QuerySet[ApiKey]) -> None:
        self.apply_service(request, api_keys, lambda api_key: revoke_api_key(api_key=api_key))
