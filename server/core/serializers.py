from typing import Any, cast

from django.db.models import QuerySet
from rest_framework import serializers

from core.errors import Reason


def to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class ResponseSerializer(serializers.Serializer):
    # Base of every response shape. Fields are declared in snake_case and emitted in camelCase,
    # which avoids converting the keys of every row. Do not use it for input: DRF would not find
    # the `validate_<field>` methods of renamed fields. (A docstring here would become the OpenAPI
    # description of every subclass.)

    def get_fields(self) -> dict[str, serializers.Field]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = to_camel_case(name)
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = f"get_{name}"
            elif json_name != name and field.source is None:
                field.source = name
            fields[json_name] = field
        return fields


class ColumnListSerializer(serializers.ListSerializer):
    """Serializes a queryset without building model instances. Each child field must be a column."""

    def to_representation(self, data: Any) -> list[Any]:
        if not isinstance(data, QuerySet):
            return super().to_representation(data)
        fields = list(cast(serializers.Serializer, self.child).fields.values())
        return [
            {
                field.field_name: None if value is None else field.to_representation(value)
                for field, value in zip(fields, row, strict=True)
            }
            for row in data.values_list(*(str(field.source) for field in fields))
        ]


class ErrorSerializer(ResponseSerializer):
    reason = serializers.ChoiceField(choices=[(reason.value, reason.name) for reason in Reason])
    detail = serializers.CharField()
    field_errors = serializers.DictField(
        child=serializers.ListField(child=serializers.CharField()), required=False
    )
    retry_after_sec = serializers.IntegerField(required=False)

    class Meta:
        ref_name = "ErrorBody"
