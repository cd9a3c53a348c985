from functools import cache

from django.conf import settings
from redis import Redis


@cache
def get_redis_client(url: str) -> Redis:
    timeout = settings.REDIS_TIMEOUT_SECONDS
    return Redis.from_url(url, socket_timeout=timeout, socket_connect_timeout=timeout, decode_responses=True)
