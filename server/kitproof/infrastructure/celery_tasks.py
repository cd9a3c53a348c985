"""Scheduling of Celery tasks."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any

from celery import Task, current_app, shared_task
from celery.schedules import crontab
from django.conf import settings
from django.db import transaction
from kombu import Producer


def schedule_task(schedule: timedelta | crontab) -> Callable[[Callable[[], None]], Task]:
    """Declare a task that Celery beat runs on `schedule`. The task must be idempotent."""

    def register_task(function: Callable[[], None]) -> Task:
        task = shared_task(function)
        task_name = f"{function.__module__}.{function.__name__}"
        # Runs that queue up while no worker is available are superseded by the next one.
        options = {"expires": 4 * schedule.total_seconds()} if isinstance(schedule, timedelta) else {}
        current_app.conf.beat_schedule[task_name] = {
            "task": task_name,
            "schedule": schedule,
            "options": options,
        }
        return task

    return register_task


def enqueue_task(task: Task, *arguments: Any) -> None:
    """Publish `task` after the current transaction commits. A broker failure is logged, not raised.

    Work that must not be lost also needs a scheduled task that finds it in the database.
    """

    def publish_task() -> None:
        transport_options = {"max_retries": 0, "socket_timeout": settings.REDIS_TIMEOUT_SECONDS}
        with task.app.connection_for_write(transport_options=transport_options) as connection:
            task.apply_async(arguments, producer=Producer(connection), retry=False)

    transaction.on_commit(publish_task, robust=True)
