"""Turns every failure into the API's error format."""

from typing import Any

from django.core.exceptions import SuspiciousOperation
from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from rest_framework import exceptions

from core.errors import ApiError, Reason
from core.serializers import ErrorSerializer, to_camel_case

REASON_BY_STATUS_CODE = {
    400: Reason.INVALID_INPUT,
    401: Reason.NOT_AUTHENTICATED,
    403: Reason.PERMISSION_DENIED,
    404: Reason.NOT_FOUND,
    405: Reason.METHOD_NOT_ALLOWED,
    406: Reason.NOT_ACCEPTABLE,
    415: Reason.UNSUPPORTED_MEDIA_TYPE,
}


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> HttpResponse | None:
    """Return the error response, or None to let Django log `exception` and answer 500."""
    error = _convert_to_api_error(exception)
    if error is None:
        return None
    response = _build_error_response(error)
    if authenticate_header := getattr(exception, "auth_header", None):
        response["WWW-Authenticate"] = authenticate_header
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    return _build_error_response(ApiError(Reason.INVALID_INPUT, "The request is malformed."))


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    return _build_error_response(ApiError(Reason.NOT_FOUND, "No resource exists at this path."))


def handle_server_error(request: HttpRequest) -> HttpResponse:
    return _build_error_response(ApiError(Reason.SERVER_ERROR, "An unhandled error occurred."))


def _convert_to_api_error(exception: Exception) -> ApiError | None:
    match exception:
        case ApiError():
            return exception
        case Http404():
            return ApiError(Reason.NOT_FOUND, str(exception))
        case SuspiciousOperation():
            return ApiError(Reason.INVALID_INPUT, str(exception))
        case exceptions.ValidationError():
            field_errors = _flatten_field_errors(exception.detail)
            detail = f"Invalid value for: {', '.join(field_errors)}."
            return ApiError(Reason.INVALID_INPUT, detail, field_errors=field_errors)
        case exceptions.APIException():
            return ApiError(REASON_BY_STATUS_CODE[exception.status_code], str(exception.detail))
        case _:
            return None


def _flatten_field_errors(errors: Any, path: tuple[str, ...] = ()) -> dict[str, list[str]]:
    """Key DRF's nested messages by dotted camelCase path, such as `managers.0.email`."""
    if isinstance(errors, list) and all(isinstance(message, str) for message in errors):
        return {".".join(path) or "nonFieldErrors": [str(message) for message in errors]}

    field_errors: dict[str, list[str]] = {}
    for key, child in errors.items() if isinstance(errors, dict) else enumerate(errors):
        field_errors |= _flatten_field_errors(child, (*path, to_camel_case(str(key))))
    return field_errors


def _build_error_response(error: ApiError) -> HttpResponse:
    body = {key: value for key, value in ErrorSerializer(error).data.items() if value is not None}
    response = JsonResponse(body, status=error.reason.status_code)
    if error.retry_after_sec is not None:
        response["Retry-After"] = error.retry_after_sec
    return response
