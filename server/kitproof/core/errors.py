"""Exceptions that services raise. `code` is the stable value that the app translates."""

from rest_framework import status
from rest_framework.exceptions import APIException


class RequestError(APIException):
    status_code: int = status.HTTP_400_BAD_REQUEST

    def __init__(self, code: str, message: str, *, field_name: str | None = None) -> None:
        super().__init__(detail=message, code=code)
        self.field_errors = {field_name: [message]} if field_name else {}


class ForbiddenError(RequestError):
    status_code = status.HTTP_403_FORBIDDEN


class NotFoundError(RequestError):
    status_code = status.HTTP_404_NOT_FOUND


class ConflictError(RequestError):
    status_code = status.HTTP_409_CONFLICT


class TooLargeError(RequestError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE


class UnprocessableError(RequestError):
    status_code = status.HTTP_422_UNPROCESSABLE_ENTITY
