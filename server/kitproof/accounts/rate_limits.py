"""The limits in `settings.RATE_LIMITS`. While Redis is unavailable, each process counts in its own memory."""

import logging
import time
from collections.abc import Callable
from functools import cache

from django.conf import settings
from django.utils.crypto import salted_hmac
from limits import parse
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter, RateLimiter
from redis import RedisError
from rest_framework.exceptions import Throttled

logger = logging.getLogger(__name__)

fallback_limiter = FixedWindowRateLimiter(MemoryStorage())


def count_attempt(limit_name: str, identifier: str) -> None:
    """Count one attempt by `identifier` atomically, and raise `Throttled` if it exceeds the limit."""
    limit = parse(settings.RATE_LIMITS[limit_name])
    key = build_key(limit_name, identifier)

    def increment_counter(limiter: RateLimiter) -> None:
        if not limiter.hit(limit, key):
            raise Throttled(wait=max(1, limiter.get_window_stats(limit, key).reset_time - time.time()))

    run_with_limiter(increment_counter)


def clear_attempts(limit_name: str, identifier: str) -> None:
    limit = parse(settings.RATE_LIMITS[limit_name])
    run_with_limiter(lambda limiter: limiter.clear(limit, build_key(limit_name, identifier)))


def build_key(limit_name: str, identifier: str) -> str:
    """Return a digest, which keeps email and IP addresses out of Redis."""
    return salted_hmac(limit_name, identifier, algorithm="sha256").hexdigest()


def run_with_limiter(operation: Callable[[RateLimiter], None]) -> None:
    try:
        operation(get_redis_limiter(settings.REDIS_URL, settings.REDIS_KEY_PREFIX))
    except RedisError as error:
        logger.warning("Rate limits are counted per process because Redis failed: %s", error)
        operation(fallback_limiter)


@cache
def get_redis_limiter(redis_url: str, key_prefix: str) -> RateLimiter:
    storage = RedisStorage(
        redis_url,
        key_prefix=f"{key_prefix}:rate-limit",
        socket_timeout=settings.REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=settings.REDIS_TIMEOUT_SECONDS,
    )
    return FixedWindowRateLimiter(storage)
