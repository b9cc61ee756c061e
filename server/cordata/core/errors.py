"""One error format, `{code, detail, field?}`, for HTTP responses and socket frames."""

from collections.abc import Iterator
from typing import Any, NotRequired, TypedDict

from django.http import HttpRequest, JsonResponse
from rest_framework import status
from rest_framework.exceptions import APIException, ErrorDetail, ValidationError
from rest_framework.response import Response
from rest_framework.settings import api_settings

from .database import DATABASE_CONNECTION_ERRORS, recover_from_database_error


class ErrorBody(TypedDict):
    code: str
    detail: str
    field: NotRequired[str]


class ServiceUnavailable(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "service_unavailable"
    default_detail = "The database is unavailable. Repeat the request."
    wait = 1  # DRF sends this attribute as Retry-After.


def build_error_body(exception: APIException) -> ErrorBody:
    path, detail = next(flatten_details(exception.detail, ()))
    code = "invalid" if isinstance(exception, ValidationError) else str(detail.code)
    if not path:
        return {"code": code, "detail": str(detail)}
    field = ".".join(path)
    return {"code": code, "detail": f"{field}: {detail}", "field": field}


def flatten_details(
    details: Any, path: tuple[str, ...]
) -> Iterator[tuple[tuple[str, ...], ErrorDetail]]:
    """Yields each error in DRF's nested `details` with the path of its field."""
    if isinstance(details, ErrorDetail):
        yield path, details
        return
    for key, child in details.items() if isinstance(details, dict) else enumerate(details):
        is_message_index = isinstance(details, list) and isinstance(child, ErrorDetail)
        is_field = not is_message_index and key != api_settings.NON_FIELD_ERRORS_KEY
        yield from flatten_details(child, (*path, str(key)) if is_field else path)


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    # rest_framework.views imports the authentication and parser classes, which import this module.
    from rest_framework.views import exception_handler

    if isinstance(exception, DATABASE_CONNECTION_ERRORS):
        recover_from_database_error(exception)
        exception = ServiceUnavailable()
    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, APIException):
        response.data = build_error_body(exception)
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    error = ErrorBody(code="invalid", detail="The Host header or the query string is not valid.")
    return JsonResponse(error, status=status.HTTP_400_BAD_REQUEST)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    error = ErrorBody(code="not_found", detail="No resource has this path.")
    return JsonResponse(error, status=status.HTTP_404_NOT_FOUND)
