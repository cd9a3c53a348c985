"""The progress of a running import. It is kept in Redis, because the import's transaction is still open."""

from collections.abc import Iterable, Iterator
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from itertools import chain
from typing import TypeVar, cast
from uuid import UUID

import orjson
from django.conf import settings
from django.db import models
from redis import RedisError

from kitproof.accounts.models import User
from kitproof.core.batching import split_into_batches
from kitproof.infrastructure.redis_client import get_redis_client

ROWS_PER_BATCH = 1000
PROGRESS_LIFETIME = timedelta(minutes=10)

Item = TypeVar("Item")


class ImportStage(models.TextChoices):
    READING = "reading"
    CHECKING = "checking"
    SAVING = "saving"


@dataclass
class Progress:
    stage: str = ImportStage.READING
    # None while the file is being read.
    row_count: int | None = None
    completed_row_count: int = 0


def build_progress_key(user: User, progress_id: UUID) -> str:
    return f"{settings.REDIS_KEY_PREFIX}:import-progress:{user.id}:{progress_id}"


def load_progress(user: User, progress_id: UUID) -> Progress:
    """An unknown `progress_id` gives the initial progress, since its upload may not have arrived yet."""
    with suppress(RedisError):
        if content := get_redis_client(settings.REDIS_URL).get(build_progress_key(user, progress_id)):
            return Progress(**orjson.loads(cast("str", content)))
    return Progress()


class ProgressReporter:
    """Reports nothing if `key` is None."""

    def __init__(self, key: str | None = None) -> None:
        self.key = key

    def track_batches(
        self, stage: ImportStage, rows: Iterable[Item], row_count: int | None
    ) -> Iterator[list[Item]]:
        progress = Progress(stage, row_count)
        self._store_progress(progress)
        for batch in split_into_batches(rows, ROWS_PER_BATCH):
            yield batch
            progress.completed_row_count += len(batch)
            self._store_progress(progress)

    def track_rows(self, stage: ImportStage, rows: Iterable[Item], row_count: int | None) -> Iterator[Item]:
        return chain.from_iterable(self.track_batches(stage, rows, row_count))

    def _store_progress(self, progress: Progress) -> None:
        if self.key is None:
            return
        try:
            get_redis_client(settings.REDIS_URL).set(self.key, orjson.dumps(progress), ex=PROGRESS_LIFETIME)
        except RedisError:
            # Each further attempt would delay the import by the Redis timeout.
            self.key = None
