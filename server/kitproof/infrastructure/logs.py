"""JSON log lines that carry a request id and hold no secret or record content."""

import logging
import re
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from typing import Any

from botocore.exceptions import BotoCoreError, ClientError
from celery import current_task
from django.core.exceptions import DisallowedHost, ImproperlyConfigured
from psycopg import OperationalError
from pythonjsonlogger.orjson import OrjsonFormatter
from redis import RedisError

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)

# Other exception messages can quote input: an IntegrityError prints the whole failing row.
ERRORS_WITH_LOGGED_MESSAGE = (
    BotoCoreError,
    ClientError,
    DisallowedHost,
    ImportError,
    ImproperlyConfigured,
    OperationalError,
    OSError,
    RedisError,
)
URL_CREDENTIALS_PATTERN = re.compile(r"(?<=://)[^/\s]+(?=@)")
URL_QUERY_PATTERN = re.compile(r"(?<=\?)[^\s'\"]+")


def redact_urls(text: str) -> str:
    return URL_QUERY_PATTERN.sub("[redacted]", URL_CREDENTIALS_PATTERN.sub("[redacted]", text))


def describe_exception_chain(error: BaseException | None) -> list[dict[str, Any]]:
    """Return the type, message and stack of `error` and of each of its causes."""
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return [
        {
            "type": f"{type(link).__module__}.{type(link).__qualname__}",
            "message": redact_urls(str(link)) if isinstance(link, ERRORS_WITH_LOGGED_MESSAGE) else None,
            "stack": [
                f"{frame.filename}:{frame.lineno} in {frame.name}"
                for frame in traceback.extract_tb(link.__traceback__)
            ],
        }
        for link in chain
    ]


def build_message(record: logging.LogRecord, error: BaseException | None) -> str:
    if error is not None and not record.name.startswith("kitproof."):
        # Django and Celery interpolate the exception message into their own.
        return f"{type(error).__name__} was raised."
    message = record.getMessage()
    if request_path := getattr(getattr(record, "request", None), "path", None):
        # The path of a local media URL contains its signature.
        message = message.replace(request_path, "[path]")
    return redact_urls(message)


class JsonLogFormatter(OrjsonFormatter):
    """Pass structured values as `extra={"fields": {...}}`. Other `extra` keys are not written."""

    def add_fields(
        self, log_data: dict[str, Any], record: logging.LogRecord, message_dict: dict[str, Any]
    ) -> None:
        error = record.exc_info[1] if record.exc_info else None
        log_data.update(
            time=datetime.fromtimestamp(record.created, UTC),
            level=record.levelname,
            logger=record.name,
            message=build_message(record, error),
            requestId=current_request_id.get(),
            **getattr(record, "fields", {}),
        )
        if current_task:
            request_id = getattr(current_task.request, "request_id", None) or current_task.request.id
            log_data.update(task=current_task.name, requestId=request_id)
        if error is not None:
            log_data["exceptions"] = describe_exception_chain(error)
