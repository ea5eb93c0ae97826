from typing import Any, TypedDict
from urllib.parse import parse_qs, urlsplit

from django.core.exceptions import ValidationError
from django.db import DataError
from django.db.models import QuerySet
from drf_spectacular.utils import OpenApiParameter
from rest_framework.exceptions import NotFound
from rest_framework.pagination import CursorPagination
from rest_framework.request import Request

from core.errors import ApiError, Reason

DEFAULT_PAGE_SIZE = 30

CURSOR_PARAMETER = OpenApiParameter("cursor", description="`nextCursor` of the previous page.")


class Page(TypedDict):
    results: list[Any]
    next_cursor: str | None


def get_page(
    request: Request,
    queryset: QuerySet[Any],
    *,
    ordering: tuple[str, ...],
    page_size: int = DEFAULT_PAGE_SIZE,
) -> Page:
    """Return the page that the `cursor` query parameter selects. `ordering` must be unique."""
    paginator = CursorPagination()
    paginator.ordering = ordering
    paginator.page_size = page_size
    try:
        results = paginator.paginate_queryset(queryset, request) or []
    except (NotFound, ValidationError, DataError) as error:
        raise ApiError(Reason.INVALID_INPUT, "`cursor` is not a valid cursor.") from error

    next_link = paginator.get_next_link()
    next_cursor = parse_qs(urlsplit(next_link).query)["cursor"][0] if next_link else None
    return Page(results=results, next_cursor=next_cursor)
