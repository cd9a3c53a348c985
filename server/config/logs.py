"""The logging configuration that Django, Celery, uvicorn and gunicorn share."""

import os
from typing import Any

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "kitproof.infrastructure.logs.JsonLogFormatter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    # Below WARNING, libraries log URLs, headers and task arguments.
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        name: {"handlers": [], "level": level, "propagate": True}
        for name, level in {
            "kitproof": os.environ.get("LOG_LEVEL", "INFO"),
            "django": "WARNING",
            "django.request": "ERROR",
            "gunicorn.access": "WARNING",
            "gunicorn.error": "INFO",
            "uvicorn": "WARNING",
            "uvicorn.access": "WARNING",
            "uvicorn.error": "WARNING",
        }.items()
    },
}
