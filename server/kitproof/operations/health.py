import time
from dataclasses import dataclass
from datetime import datetime, timedelta
from threading import Lock

import psycopg
from django.conf import settings
from django.db import connection, models
from django.utils import timezone
from redis import RedisError

from kitproof.infrastructure.redis_client import get_redis_client
from kitproof.media.storage import is_media_storage_available

# Their sum is the longest time for which a database failure goes unreported.
CACHE_SECONDS = 0.5
DATABASE_TIMEOUT_SECONDS = 2
MAX_BEAT_AGE = timedelta(minutes=2)


class ComponentStatus(models.TextChoices):
    OK = "ok"
    UNAVAILABLE = "unavailable"


class OverallStatus(models.TextChoices):
    OK = "ok"
    DEGRADED = "degraded"
    UNAVAILABLE = "unavailable"


@dataclass(frozen=True)
class Health:
    database: ComponentStatus
    redis: ComponentStatus
    storage: ComponentStatus
    beat: ComponentStatus
    last_beat_at: datetime | None

    @property
    def status(self) -> OverallStatus:
        """Records are accepted for as long as PostgreSQL is available."""
        if self.database == ComponentStatus.UNAVAILABLE:
            return OverallStatus.UNAVAILABLE
        if ComponentStatus.UNAVAILABLE in (self.redis, self.storage, self.beat):
            return OverallStatus.DEGRADED
        return OverallStatus.OK


def get_beat_key() -> str:
    return f"{settings.REDIS_KEY_PREFIX}:last-beat"


def store_beat_time() -> None:
    get_redis_client(settings.REDIS_URL).set(get_beat_key(), timezone.now().isoformat(), ex=timedelta(days=7))


def is_database_available() -> bool:
    """Open a new connection, because a query on an open one has no timeout if the server stops responding."""
    parameters = connection.get_connection_params()
    parameters["connect_timeout"] = DATABASE_TIMEOUT_SECONDS
    try:
        psycopg.connect(**parameters).close()
    except psycopg.OperationalError:
        return False
    return True


def convert_to_status(is_available: bool) -> ComponentStatus:
    return ComponentStatus.OK if is_available else ComponentStatus.UNAVAILABLE


def probe_components() -> Health:
    try:
        beat_time, is_redis_available = get_redis_client(settings.REDIS_URL).get(get_beat_key()), True
    except RedisError:
        beat_time, is_redis_available = None, False
    last_beat_at = datetime.fromisoformat(str(beat_time)) if beat_time else None
    return Health(
        database=convert_to_status(is_database_available()),
        redis=convert_to_status(is_redis_available),
        storage=convert_to_status(is_media_storage_available()),
        beat=convert_to_status(last_beat_at is not None and last_beat_at > timezone.now() - MAX_BEAT_AGE),
        last_beat_at=last_beat_at,
    )


class HealthCache:
    """Every phone polls /health, so a process probes once per CACHE_SECONDS and on one thread at a time."""

    def __init__(self) -> None:
        self.health: Health | None = None
        self.expiry_time = 0.0
        self.probe_lock = Lock()

    def get_health(self) -> Health:
        # While a probe waits for a timeout, other threads return the previous result.
        if self.probe_lock.acquire(blocking=self.health is None):
            try:
                if time.monotonic() >= self.expiry_time:
                    self.health = probe_components()
                    self.expiry_time = time.monotonic() + CACHE_SECONDS
            finally:
                self.probe_lock.release()
        assert self.health is not None
        return self.health


health_cache = HealthCache()
