from typing import Any

from django import forms
from django.contrib import admin
from django.http import HttpRequest

from core.admin import SerializerValidatedForm
from spas.models import Spa, SpaManager
from spas.serializers import NewSpaSerializer, SpaManagerSerializer


class SpaForm(SerializerValidatedForm):
    serializer_class = NewSpaSerializer
    # The model's length limit applies after normalization, which removes spaces and brackets.
    front_desk_phone_number = forms.CharField(required=False)


class SpaManagerForm(SerializerValidatedForm):
    serializer_class = SpaManagerSerializer
    phone = forms.CharField()


class SpaManagerInline(admin.TabularInline):
    model = SpaManager
    form = SpaManagerForm
    extra = 0
    min_num = 1

    def get_formset(self, request: HttpRequest, obj: Any = None, **kwargs: Any) -> Any:
        # An SOS must always have a recipient.
        return super().get_formset(request, obj, validate_min=True, **kwargs)


@admin.register(Spa)
class SpaAdmin(admin.ModelAdmin):
    form = SpaForm
    inlines = [SpaManagerInline]
    ordering = ["name"]
    list_display = ["name", "city", "country_code", "active"]
    list_filter = ["active"]
    search_fields = ["name", "city"]

    def get_readonly_fields(self, request: HttpRequest, obj: Any = None) -> list[str]:
        if obj is None:
            return []
        # Stored bookings have service dates and check-in windows that derive from the zone.
        return ["id", "timezone"] if obj.bookings.exists() else ["id"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return request.user.has_perms(["spas.add_spa", "spas.add_spamanager"])

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False
