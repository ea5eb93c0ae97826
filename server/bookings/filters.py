from typing import Any

import django_filters
from django import forms
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter

DATE_RANGE_PARAMETERS = [
    OpenApiParameter("from", OpenApiTypes.DATE, required=True, description="First service date."),
    OpenApiParameter("to", OpenApiTypes.DATE, required=True, description="Last service date."),
]


class DateRangeForm(forms.Form):
    max_day_count = 62

    def clean(self) -> None:
        if self.errors:
            return
        day_count = (self.cleaned_data["to"] - self.cleaned_data["from"]).days + 1
        if not 1 <= day_count <= self.max_day_count:
            self.add_error("to", f"Expected 1 to {self.max_day_count} days, got {day_count}.")


class ServiceDateFilter(django_filters.FilterSet):
    class Meta:
        form = DateRangeForm

    @classmethod
    def get_filters(cls) -> Any:
        # `from` is a Python keyword, so the filters cannot be class attributes.
        return {
            name: django_filters.DateFilter(
                "service_date", lookup, required=True, input_formats=["%Y-%m-%d"]
            )
            for name, lookup in [("from", "gte"), ("to", "lte")]
        }
