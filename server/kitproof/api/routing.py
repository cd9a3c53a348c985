from typing import Any

from rest_framework.routers import SimpleRouter
from rest_framework.viewsets import ViewSetMixin


def build_resource_urls(prefix: str, viewset: type[ViewSetMixin]) -> list[Any]:
    router = SimpleRouter(trailing_slash=False, use_regex_path=False)
    router.register(prefix, viewset, basename=prefix)
    return router.urls
