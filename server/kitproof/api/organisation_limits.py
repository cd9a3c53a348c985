"""Limits the concurrent requests of one organisation in one gunicorn pool. See deploy/pools.

A limited request holds a slot, which is an exclusive lock on a file. The operating system releases the lock
when its process ends, so a killed worker leaks no slot.
"""

import os
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import gettempdir
from typing import Any
from uuid import UUID

from django.conf import settings
from django.core.files import locks
from django.http import HttpRequest, HttpResponseBase, StreamingHttpResponse
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.views import APIView

from kitproof.core.import_marker import is_import_running

RETRY_AFTER_SECONDS = 2


class OrganisationLimitMixin(APIView):
    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        with ExitStack() as self.exit_stack:
            response = super().dispatch(request, *args, **kwargs)
            if isinstance(response, StreamingHttpResponse):
                # The worker stays occupied until it has sent the last chunk.
                response.streaming_content = stream_within(self.exit_stack.pop_all(), iter(response))
        return response

    def check_throttles(self, request: Request) -> None:
        super().check_throttles(request)
        if request.user.is_authenticated and (slot_count := get_slot_count(request.user.organisation_id)):
            self.exit_stack.enter_context(hold_slot(request.user.organisation_id, slot_count))


def get_slot_count(organisation_id: UUID) -> int | None:
    """Return None if the organisation's requests are not limited."""
    if settings.ORGANISATION_CONCURRENCY_DURING_IMPORT and is_import_running(organisation_id):
        return settings.ORGANISATION_CONCURRENCY_DURING_IMPORT
    return settings.ORGANISATION_CONCURRENCY


@contextmanager
def hold_slot(organisation_id: UUID, slot_count: int) -> Iterator[None]:
    """Hold one of the organisation's `slot_count` slots, or raise `Throttled` if none is free."""
    # The workers of one pool have the same parent process.
    directory = Path(gettempdir()) / f"kitproof-pool-{os.getppid()}"
    directory.mkdir(mode=0o700, exist_ok=True)
    for index in range(slot_count):
        with (directory / f"{organisation_id}-{index}.lock").open("ab") as lock_file:
            if locks.lock(lock_file, locks.LOCK_EX | locks.LOCK_NB):
                yield
                return
    message = f"The organisation has reached its limit of {slot_count} concurrent requests."
    raise Throttled(wait=RETRY_AFTER_SECONDS, detail=message, code="organisation_busy")


def stream_within(exit_stack: ExitStack, chunks: Iterator[bytes]) -> Iterator[bytes]:
    with exit_stack:
        yield from chunks
