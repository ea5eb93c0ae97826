from typing import Any

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction, OpenApiResponse

from core.serializers import ErrorSerializer, to_camel_case

ERROR_RESPONSE = OpenApiResponse(ErrorSerializer, "A refusal or a server error.")


class ApiSchema(AutoSchema):
    def _is_list_view(self, serializer: Any = None) -> bool:
        """Lists are objects with a `results` field, so no response is a bare array."""
        return False

    def _get_parameters(self) -> list[dict[str, Any]]:
        """`CAMELIZE_NAMES` does not convert the query parameters that a serializer declares."""
        return [
            parameter | {"name": to_camel_case(parameter["name"])}
            for parameter in super()._get_parameters()
        ]

    def _get_response_bodies(self, direction: Direction = "response") -> dict[str, Any]:
        error_body = self._get_response_for_code(ERROR_RESPONSE, "4XX")  # type: ignore[no-untyped-call]
        return {**super()._get_response_bodies(direction), "4XX": error_body, "5XX": error_body}
