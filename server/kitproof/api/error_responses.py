"""Every error response has the body `{code, message, fieldErrors}`."""

import logging
from collections.abc import Iterator
from typing import Any

from django.db import OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import status
from rest_framework.exceptions import APIException, ErrorDetail, NotFound, ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler

from kitproof.core.errors import RequestError

logger = logging.getLogger(__name__)


def build_error_body(
    code: str, message: str, field_errors: dict[str, list[str]] | None = None
) -> dict[str, Any]:
    return {"code": code, "message": message, "fieldErrors": field_errors or {}}


def flatten_error_details(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, ErrorDetail]]:
    """Yield each message of a nested DRF error with its dotted path, such as `answers.2.value`."""
    if isinstance(detail, ErrorDetail):
        yield ".".join(path) or "body", detail
    elif isinstance(detail, dict):
        for key, child in detail.items():
            yield from flatten_error_details(child, (*path, str(key)))
    else:
        for index, child in enumerate(detail):
            yield from flatten_error_details(child, path if isinstance(child, str) else (*path, str(index)))


def build_validation_response(error: ValidationError) -> Response:
    details = list(flatten_error_details(error.detail))
    field_errors: dict[str, list[str]] = {}
    for path, detail in details:
        field_errors.setdefault(path, []).append(str(detail))
    field_names = ", ".join(field_errors)
    if all(detail.code == "does_not_exist" for _, detail in details):
        body = build_error_body("not_found", f"No record matches: {field_names}.", field_errors)
        return Response(body, status.HTTP_404_NOT_FOUND)
    body = build_error_body("validation_error", f"Invalid fields: {field_names}.", field_errors)
    return Response(body, status.HTTP_400_BAD_REQUEST)


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, ValidationError):
        return build_validation_response(error)
    if isinstance(error, OperationalError):
        logger.error("Database operation failed.", exc_info=error)
        body = build_error_body("service_unavailable", "The database is unavailable.")
        return Response(body, status.HTTP_503_SERVICE_UNAVAILABLE)
    if isinstance(error, Http404):
        error = NotFound()
    response = exception_handler(error, context)
    if response is not None and isinstance(error, APIException):
        field_errors = error.field_errors if isinstance(error, RequestError) else None
        response.data = build_error_body(str(error.get_codes()), str(error.detail), field_errors)
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body("bad_request", "The request is malformed."), status=400)


def handle_unknown_path(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body("not_found", "No route matches the path."), status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_error_body("server_error", "An unexpected error occurred."), status=500)
