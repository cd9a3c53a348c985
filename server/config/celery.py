import os
from typing import Any

from celery import Celery, signals

from kitproof.infrastructure.logs import current_request_id

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("kitproof")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
# `current_app` is thread-local; request threads resolve it to the default application.
app.set_default()


@signals.setup_logging.connect
def keep_django_logging(**kwargs: Any) -> None:
    """Celery replaces the LOGGING configuration unless this signal has a receiver."""


@signals.before_task_publish.connect
def attach_request_id(headers: dict[str, Any], **kwargs: Any) -> None:
    headers["request_id"] = current_request_id.get()
