from typing import Any, TypeVar

from django.db.models import Model, QuerySet
from django_filters import FilterSet
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.serializers import Serializer

ModelT = TypeVar("ModelT", bound=Model)


def validate_body(request: Request, serializer_class: type[Serializer]) -> dict[str, Any]:
    serializer = serializer_class(data=request.data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def apply_filters(
    request: Request, filterset_class: type[FilterSet], queryset: QuerySet[ModelT]
) -> QuerySet[ModelT]:
    """Return `queryset` filtered by the request's validated query parameters."""
    filterset = filterset_class(request.query_params, queryset)
    if not filterset.is_valid():
        raise ValidationError({name: list(errors) for name, errors in filterset.errors.items()})
    return filterset.qs
