from typing import Any, TypeVar, cast

from django.db.models import QuerySet
from django_filters import FilterSet
from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.serializers import Serializer

QuerySetT = TypeVar("QuerySetT", bound=QuerySet[Any])


def validate_body(request: Request, serializer_class: type[Serializer]) -> dict[str, Any]:
    return _validate_data(request.data, serializer_class)


def validate_query(request: Request, serializer_class: type[Serializer]) -> dict[str, Any]:
    """Return the validated query parameters of a route that does not use them as filters."""
    return _validate_data(underscoreize(request.query_params.dict()), serializer_class)


def _validate_data(data: Any, serializer_class: type[Serializer]) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def apply_filters(
    request: Request, filterset_class: type[FilterSet], queryset: QuerySetT
) -> QuerySetT:
    """Return `queryset` filtered by the request's validated query parameters."""
    filterset = filterset_class(request.query_params, queryset)
    if not filterset.is_valid():
        raise ValidationError({name: list(errors) for name, errors in filterset.errors.items()})
    return cast(QuerySetT, filterset.qs)
