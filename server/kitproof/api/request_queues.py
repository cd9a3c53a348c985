"""Each class of request has its own queue and threads, so that a backlog in one does not delay the others.

A gunicorn thread only receives the body and waits for its queue, and holds no database connection.
"""

import re
import shutil
from collections.abc import Callable, Iterable
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from dataclasses import dataclass
from tempfile import SpooledTemporaryFile
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from django.core.handlers.wsgi import WSGIHandler

from kitproof.core.limits import get_max_body_bytes

MAX_IN_MEMORY_BODY_BYTES = 64 * 1024


@dataclass(frozen=True, kw_only=True)
class RequestQueue:
    name: str
    thread_count: int
    # Regular expressions for `<method> <path>`.
    patterns: tuple[str, ...]


# The first match applies. The queues other than `reads` must together have fewer threads than
# DATABASE_POOL_SIZE, so that they cannot hold every connection.
REQUEST_QUEUES = [
    RequestQueue(name="uploads", thread_count=1, patterns=(r"POST /media",)),
    RequestQueue(name="vision", thread_count=1, patterns=(r"POST /(recognise|assess)",)),
    RequestQueue(
        name="bulk",
        thread_count=2,
        patterns=(
            r"\w+ /.+\.(csv|pdf)",
            r"\w+ /.+/(import|export)",
            r"POST /hr-connection/(test|sync)",
            r"GET /audit-entries/verify",
        ),
    ),
    # These wait for a running import; see `begin_write_after_imports`.
    RequestQueue(name="assets", thread_count=1, patterns=(r"POST /assets", r"(PATCH|DELETE) /assets/.+")),
    RequestQueue(name="pulls", thread_count=2, patterns=(r"GET /sync",)),
    # Neither POST takes the write lock, and a device reads nothing until it has a token.
    RequestQueue(name="reads", thread_count=4, patterns=(r"(GET|HEAD) .*", r"POST /auth/(login|refresh)")),
    RequestQueue(name="writes", thread_count=2, patterns=(r".*",)),
]


def select_queue(method: str, path: str) -> RequestQueue:
    return next(
        queue
        for queue in REQUEST_QUEUES
        if any(re.fullmatch(pattern, f"{method} {path}", re.DOTALL) for pattern in queue.patterns)
    )


def queue_requests(application: WSGIHandler) -> WSGIApplication:
    """Return a WSGI application that runs `application` on a thread of each request's queue."""
    executors = {queue: ThreadPoolExecutor(queue.thread_count, queue.name) for queue in REQUEST_QUEUES}

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        executor = executors[select_queue(environ["REQUEST_METHOD"], environ["PATH_INFO"])]
        max_body_bytes = get_max_body_bytes(environ.get("CONTENT_TYPE", ""))
        with SpooledTemporaryFile(MAX_IN_MEMORY_BODY_BYTES) as body:
            # A slow client must not occupy a queue's thread. `limit_body_size` refuses a larger body unread.
            if 0 < int(environ.get("CONTENT_LENGTH") or 0) <= max_body_bytes:
                shutil.copyfileobj(environ["wsgi.input"], body)
                body.seek(0)
            executor.submit(
                send_response, application, environ | {"wsgi.input": body}, start_response
            ).result()
        return []

    return handle_request


def send_response(application: WSGIHandler, environ: WSGIEnvironment, start_response: StartResponse) -> None:
    """Produce, send and close the response on one thread, since a database connection is thread-local."""
    write_chunk: Callable[[bytes], object]

    def send_headers(*arguments: Any) -> Callable[[bytes], object]:
        nonlocal write_chunk
        write_chunk = start_response(*arguments)
        return write_chunk

    with closing(application(environ, send_headers)) as response:
        for chunk in response:
            write_chunk(chunk)
