import logging
import secrets
import time
from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

from core.logging import current_request_id

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Gives each request an id and logs its outcome, by route pattern instead of path."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        request_id = secrets.token_hex(8)
        context_token = current_request_id.set(request_id)
        start_time = time.perf_counter()

        response = self.get_response(request)

        fields = {
            "method": request.method,
            "route": request.resolver_match and request.resolver_match.route,
            "status": response.status_code,
            "durationMs": round((time.perf_counter() - start_time) * 1000, 1),
        }
        logger.info("Request finished.", extra={"fields": fields})
        current_request_id.reset(context_token)
        response["X-Request-ID"] = request_id
        return response


class NoStoreMiddleware:
    """Keeps responses out of the phone's HTTP cache, which signing out does not clear."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        response = self.get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response
