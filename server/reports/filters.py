from typing import Any

import django_filters

from bookings.filters import DateRangeForm, ServiceDateFilter


class YearRangeForm(DateRangeForm):
    max_day_count = 366


class WorkSummaryFilter(ServiceDateFilter):
    class Meta:
        form = YearRangeForm

    @classmethod
    def get_filters(cls) -> Any:
        return {**super().get_filters(), "spaId": django_filters.UUIDFilter("spa_id")}
