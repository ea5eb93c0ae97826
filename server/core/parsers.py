from collections.abc import Mapping
from typing import IO, Any

import orjson
from djangorestframework_camel_case.util import underscoreize
from rest_framework.parsers import BaseParser

from core.errors import ApiError, Reason

MAX_JSON_BODY_BYTES = 64 * 1024


class JsonParser(BaseParser):
    """Parses a bounded JSON body and converts its keys to snake_case."""

    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(MAX_JSON_BODY_BYTES + 1)
        if len(body) > MAX_JSON_BODY_BYTES:
            raise ApiError(
                Reason.PAYLOAD_TOO_LARGE, f"The JSON body exceeds {MAX_JSON_BODY_BYTES} bytes."
            )
        try:
            return underscoreize(orjson.loads(body))
        except (orjson.JSONDecodeError, RecursionError) as error:
            raise ApiError(Reason.INVALID_INPUT, f"The JSON body is invalid: {error}") from error
