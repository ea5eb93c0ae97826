import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime

import orjson

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


class JsonFormatter(logging.Formatter):
    """Formats a record as one JSON line without personal data or secrets.

    An exception's text can quote stored values, and a request's path can hold a token. So a record
    with either one is logged with its message template instead of its arguments.
    """

    def format(self, record: logging.LogRecord) -> str:
        has_unsafe_arguments = record.exc_info or hasattr(record, "request")
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC),
            "level": record.levelname,
            "logger": record.name,
            "message": str(record.msg) if has_unsafe_arguments else record.getMessage(),
            "requestId": current_request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and (exception := record.exc_info[1]):
            entry["exception"] = type(exception).__qualname__
            entry["traceback"] = "".join(traceback.format_tb(exception.__traceback__))
        return orjson.dumps(entry).decode()
