from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.contrib.auth.admin import UserAdmin
from django.db.models import QuerySet
from django.http import HttpRequest

from accounts.models import User
from accounts.throttles import count_ip_address_request
from core.errors import ApiError


class RateLimitedLoginForm(AdminAuthenticationForm):
    def clean(self) -> dict[str, Any]:
        assert self.request is not None
        try:
            count_ip_address_request(self.request)
        except ApiError as error:
            message = f"Too many attempts. Try again in {error.retry_after_sec} seconds."
            raise forms.ValidationError(message) from error
        return super().clean()


admin.site.login_form = RateLimitedLoginForm


@admin.register(User)
class StaffAdmin(UserAdmin):
    """Manages platform staff. Therapists' users have no e-mail address and are not listed."""

    ordering = ["email"]
    list_display = ["email", "is_active", "is_staff", "is_superuser"]
    search_fields = ["email"]
    fieldsets = [
        (None, {"fields": ["email", "password", "is_active", "is_staff", "is_superuser", "groups"]})
    ]
    add_fieldsets = [(None, {"fields": ["email", "password1", "password2", "is_staff"]})]

    def get_queryset(self, request: HttpRequest) -> QuerySet[User]:
        return User.objects.exclude(email=None).order_by("email")

    def get_form(self, *args: Any, **kwargs: Any) -> type[forms.ModelForm]:
        form_class = super().get_form(*args, **kwargs)
        if email_field := form_class.base_fields.get("email"):
            email_field.required = True
        return form_class
