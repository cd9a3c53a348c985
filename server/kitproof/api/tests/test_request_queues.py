import re
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from threading import Barrier, Event, Semaphore, get_ident
from unittest.mock import Mock

import orjson
import pytest
from django.conf import settings
from django.http import HttpResponse

from config import wsgi
from kitproof.api.request_queues import REQUEST_QUEUES, queue_requests, select_queue
from tests.access import load_access_cases

TIMEOUT_SECONDS = 20
BACKLOG_SIZE = 20


def call_application(application, operation, **variables):
    """Return the response body, as a WSGI server would send it."""
    method, path = operation.split()
    chunks = []
    environ = {"REQUEST_METHOD": method, "PATH_INFO": path, "wsgi.input": BytesIO()} | variables
    chunks += application(environ, lambda status, headers: chunks.append)
    return b"".join(chunks)


def echo_body(environ, start_response):
    start_response("200 OK", [])
    return HttpResponse(environ["wsgi.input"].read())


@pytest.fixture
def server_threads():
    with ThreadPoolExecutor(BACKLOG_SIZE + 1) as executor:
        yield executor


@pytest.fixture
def teardown_event(server_threads):
    """Set when the test has ended, before `server_threads` are joined."""
    event = Event()
    yield event
    event.set()


@pytest.mark.parametrize(
    ("blocked_operation", "operation"),
    [
        ("POST /inspections", "GET /inspections"),
        ("POST /inspections", "GET /sync"),
        ("POST /inspections", "POST /auth/refresh"),
        ("GET /sync", "GET /inspections"),
        ("GET /reports/audit.pdf", "GET /inspections"),
        ("GET /reports/audit.pdf", "POST /assets"),
        ("POST /media", "POST /inspections"),
        ("POST /media", "POST /recognise"),
        ("POST /recognise", "POST /inspections"),
        ("POST /assets/import", "POST /inspections"),
        ("POST /assets", "POST /inspections"),
        ("POST /hr-connection/sync", "POST /inspections"),
    ],
)
def test_backlog_does_not_delay_another_class_of_request(
    server_threads, teardown_event, blocked_operation, operation
):
    blocked_threads = Semaphore(0)

    def block_backlog(environ, start_response):
        if environ.get("is_backlog"):
            blocked_threads.release()
            teardown_event.wait()
        return echo_body(environ, start_response)

    application = queue_requests(block_backlog)
    for _ in range(BACKLOG_SIZE):
        server_threads.submit(call_application, application, blocked_operation, is_backlog=True)
    for _ in range(select_queue(*blocked_operation.split()).thread_count):
        blocked_threads.acquire(timeout=TIMEOUT_SECONDS)

    response = server_threads.submit(call_application, application, operation)

    assert response.result(TIMEOUT_SECONDS) == b""


def test_stalled_bodies_do_not_delay_a_complete_request(server_threads, teardown_event):
    stalled_barrier = Barrier(BACKLOG_SIZE + 1, timeout=TIMEOUT_SECONDS)

    def read_stalled_body(size=None):
        stalled_barrier.wait()
        teardown_event.wait()
        return b""

    application = queue_requests(echo_body)

    def post_issue(body):
        return call_application(application, "POST /issues", **{"CONTENT_LENGTH": "2", "wsgi.input": body})

    for _ in range(BACKLOG_SIZE):
        server_threads.submit(post_issue, Mock(read=read_stalled_body))
    stalled_barrier.wait()

    response = server_threads.submit(post_issue, BytesIO(b"{}"))

    assert response.result(TIMEOUT_SECONDS) == b"{}"


def test_production_application_loads_before_django_is_set_up():
    process = subprocess.run(
        [sys.executable, "-m", "config.wsgi"],
        cwd=settings.BASE_DIR,
        capture_output=True,
        text=True,
        check=False,
    )

    assert process.returncode == 0, process.stderr


def test_production_application_passes_the_body_to_django(rf, transactional_db):
    request = rf.post("/auth/refresh", {"refresh": "invalid"}, "application/json")
    environ = request.environ | {"wsgi.input": BytesIO(request.body)}

    body = call_application(wsgi.application, "POST /auth/refresh", **environ)

    assert orjson.loads(body)["code"] == "token_invalid"


@pytest.mark.parametrize(
    ("content_type", "content_length"), [("application/json", "2097153"), ("multipart/form-data", "27262977")]
)
def test_oversized_body_is_not_received(content_type, content_length):
    body = BytesIO(b"content")
    variables = {"CONTENT_TYPE": content_type, "CONTENT_LENGTH": content_length, "wsgi.input": body}

    call_application(queue_requests(echo_body), "POST /media", **variables)

    assert body.tell() == 0


def test_streamed_response_stays_on_the_thread_of_its_request():
    def stream_thread_comparison(environ, start_response):
        start_response("200 OK", [])
        request_thread_id = get_ident()
        return (b"same" if get_ident() == request_thread_id else b"other" for _ in range(2))

    assert call_application(queue_requests(stream_thread_comparison), "GET /me/export") == b"samesame"


def test_failure_of_a_streamed_response_reaches_the_server():
    def fail_after_first_chunk(environ, start_response):
        start_response("200 OK", [])
        yield b"first"
        raise ConnectionError

    with pytest.raises(ConnectionError):
        call_application(queue_requests(fail_after_first_chunk), "GET /me/export")


def test_every_pattern_matches_an_operation():
    operations = [case.operation for case in load_access_cases()]

    unmatched_patterns = [
        pattern
        for queue in REQUEST_QUEUES
        for pattern in queue.patterns
        if not any(re.fullmatch(pattern, operation) for operation in operations)
    ]

    assert unmatched_patterns == []


def test_other_queues_leave_a_database_connection_for_reads():
    thread_count = sum(queue.thread_count for queue in REQUEST_QUEUES if queue.name != "reads")

    assert thread_count < settings.DATABASES["default"]["OPTIONS"]["pool"]["max_size"]
