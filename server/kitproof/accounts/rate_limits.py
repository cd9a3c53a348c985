"""The limits in `settings.RATE_LIMITS`. While Redis is unavailable, each process counts in its own memory."""

import logging
import time
from collections.abc import Callable
from functools import cache
from typing import Any

from django.conf import settings
from django.utils.crypto import salted_hmac
from limits import parse
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter, RateLimiter
from redis import RedisError
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

logger = logging.getLogger(__name__)

# After a failure Redis is skipped for this long, so that requests do not each wait for its timeout.
REDIS_RETRY_SECONDS = 10

fallback_limiter = FixedWindowRateLimiter(MemoryStorage())
retry_times_by_redis_url: dict[str, float] = {}


class UserRequestThrottle(BaseThrottle):
    def allow_request(self, request: Request, view: Any) -> bool:
        if request.user.is_authenticated:
            count_attempt("requests_per_user", str(request.user.pk))
        return True


def get_client_address(request: Request) -> str:
    """Return the IP address, trusting only the X-Forwarded-For entries that PROXY_COUNT proxies added."""
    return str(BaseThrottle().get_ident(request))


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
    if time.monotonic() >= retry_times_by_redis_url.get(settings.REDIS_URL, 0):
        try:
            operation(get_redis_limiter(settings.REDIS_URL, settings.REDIS_KEY_PREFIX))
            return
        except RedisError as error:
            logger.warning("Rate limits are counted per process because Redis failed: %s", error)
            retry_times_by_redis_url[settings.REDIS_URL] = time.monotonic() + REDIS_RETRY_SECONDS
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
