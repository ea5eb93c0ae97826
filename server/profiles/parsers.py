from collections.abc import Mapping
from typing import IO, Any

from rest_framework.parsers import DataAndFiles, MultiPartParser

from core.errors import ApiError, Reason

MAX_PHOTO_MB = 10
MULTIPART_OVERHEAD_BYTES = 1024
MAX_BODY_BYTES = MAX_PHOTO_MB * 1024 * 1024 + MULTIPART_OVERHEAD_BYTES


class PhotoParser(MultiPartParser):
    """Refuses an oversized upload before reading it."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> DataAndFiles:
        assert parser_context is not None
        if int(parser_context["request"].headers["Content-Length"]) > MAX_BODY_BYTES:
            raise ApiError(Reason.PAYLOAD_TOO_LARGE, f"`photo` exceeds {MAX_PHOTO_MB} MB.")
        return super().parse(stream, media_type, parser_context)
