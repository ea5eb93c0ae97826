from collections.abc import Mapping
from typing import IO, Any

from rest_framework.parsers import DataAndFiles, MultiPartParser

from core.errors import ApiError, Reason

MAX_PHOTO_MB = 10
MULTIPART_OVERHEAD_BYTES = 1024


class PhotoParser(MultiPartParser):
    """Refuses an oversized upload, before reading it where `Content-Length` shows the excess."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> DataAndFiles:
        assert parser_context is not None
        content_length = int(parser_context["request"].headers["Content-Length"])
        _check_photo_size(content_length - MULTIPART_OVERHEAD_BYTES)
        parsed_body = super().parse(stream, media_type, parser_context)
        for file in parsed_body.files.values():
            _check_photo_size(len(file))
        return parsed_body


def _check_photo_size(byte_count: int) -> None:
    if byte_count > MAX_PHOTO_MB * 1024 * 1024:
        raise ApiError(Reason.PAYLOAD_TOO_LARGE, f"`photo` exceeds {MAX_PHOTO_MB} MB.")
