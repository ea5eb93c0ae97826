from collections import defaultdict
from collections.abc import Callable
from datetime import date
from decimal import Decimal
from typing import Any, TypedDict
from uuid import UUID

from django.db.models import Count, QuerySet, Sum

from bookings.models import Booking, BookingStatus
from bookings.selectors import get_visible_bookings


class Row(TypedDict):
    """The totals of one service on one date at one spa, in one currency."""

    service_date: date
    spa_id: UUID
    service_name: str
    currency: str
    booking_count: int
    total_min: int
    total_amount: Decimal


def get_served_bookings(*, therapist_id: UUID) -> QuerySet[Booking]:
    return get_visible_bookings(therapist_id=therapist_id).filter(
        status__in=[BookingStatus.CHECKED_IN, BookingStatus.COMPLETED]
    )


def summarize_bookings(bookings: QuerySet[Booking]) -> dict[str, Any]:
    rows: list[Row] = list(
        bookings.values("service_date", "spa_id", "service_name", "currency").annotate(
            booking_count=Count("*"),
            total_min=Sum("duration_min"),
            total_amount=Sum("price_amount"),
        )
    )
    return {
        **_compute_totals(rows),
        "days": _group_totals(rows, lambda row: row["service_date"].isoformat()),
        "months": _group_totals(rows, lambda row: row["service_date"].replace(day=1).isoformat()),
        "spas": _group_totals(rows, lambda row: str(row["spa_id"])),
        "services": _group_totals(rows, lambda row: row["service_name"]),
    }


def _group_totals(rows: list[Row], get_key: Callable[[Row], str]) -> list[dict[str, Any]]:
    rows_by_key = defaultdict(list)
    for row in rows:
        rows_by_key[get_key(row)].append(row)
    return [{"key": key, **_compute_totals(rows_by_key[key])} for key in sorted(rows_by_key)]


def _compute_totals(rows: list[Row]) -> dict[str, Any]:
    amounts: dict[str, Decimal] = defaultdict(Decimal)
    for row in rows:
        amounts[row["currency"]] += row["total_amount"]
    return {
        "served_count": sum(row["booking_count"] for row in rows),
        "served_minutes": sum(row["total_min"] for row in rows),
        "revenue": [
            {"amount": amounts[currency], "currency": currency} for currency in sorted(amounts)
        ],
    }
