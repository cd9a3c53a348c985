"""Smoke tests of deploy/ through nginx, gunicorn, uvicorn and Celery.

They need nginx, so pytest collects this file only when it is named, as .ci/run does.
"""

import json
import os
import signal
import sys
from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import contextmanager

import httpx
import pytest
from django.db import connection
from PIL import Image
from websockets.sync.client import connect

from kitproof.accounts.models import Team
from kitproof.accounts.sessions import create_session
from kitproof.core.import_marker import mark_import_running
from kitproof.media.images import encode_jpeg
from kitproof.writes.transaction import begin_write
from tests.deployment.examples import (
    HOST,
    SERVER_DIRECTORY,
    TIMEOUT_SECONDS,
    is_port_open,
    list_child_pids,
    wait_until,
)
from tests.deployment.outages import refuse_database_connections
from tests.deployment.pools import POOLS_BY_OPERATION, build_request_line

pytestmark = pytest.mark.django_db(transaction=True)

BULK_SLOT_COUNT = 2
WRITE_THREAD_COUNT = 32
WRITE_SLOT_COUNT = 12


def sign_in(tenant):
    """Return the headers of the tenant's Admin."""
    return {"Authorization": f"Bearer {create_session(tenant.admin).access}"}


def send_import(client, headers):
    return client.post("/shifts/import", headers=headers, files={"file": b"Email,Start,End\n"})


def count_blocked_connections():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT count(DISTINCT pid) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.fetchone()[0]


@contextmanager
def hold_import_locks(tenant):
    with mark_import_running(tenant.organisation.id), begin_write(tenant.admin):
        yield


@contextmanager
def occupy_bulk_slots(client, tenant):
    """Yield the futures of imports that hold all of the tenant's bulk slots and cannot finish."""
    headers = sign_in(tenant)
    with ThreadPoolExecutor(BULK_SLOT_COUNT) as executor, hold_import_locks(tenant):
        futures = [executor.submit(send_import, client, headers) for _ in range(BULK_SLOT_COUNT)]
        wait_until(lambda: count_blocked_connections() >= BULK_SLOT_COUNT)
        yield futures


@contextmanager
def send_writes_during_import(client, tenant):
    """Yield the futures of more writes than the pool has threads, once each is refused or blocked."""
    headers = sign_in(tenant)
    write_count = 2 * WRITE_THREAD_COUNT
    with ThreadPoolExecutor(write_count) as executor, hold_import_locks(tenant):
        futures = [
            executor.submit(client.post, "/teams", headers=headers, json={"name": f"Crew {index}"})
            for index in range(write_count)
        ]
        wait_until(lambda: sum(not future.done() for future in futures) == WRITE_SLOT_COUNT)
        yield futures


def find_serving_pool(deployment, client, request_line):
    access_log = deployment.directory / "kitproof.log"
    request_id = client.request(*request_line.split()).headers["X-Request-ID"]
    wait_until(lambda: request_id in access_log.read_text())
    [log_line] = [line for line in access_log.read_text().splitlines() if request_id in line]
    return log_line.split()[-1].removeprefix("kitproof_")


def test_each_operation_is_served_by_its_pool(deployment, https_client):
    serving_pools = {
        operation: find_serving_pool(deployment, https_client, build_request_line(operation) + "?unused=1")
        for operation in POOLS_BY_OPERATION
    }

    assert serving_pools == POOLS_BY_OPERATION


def test_write_is_announced_on_the_websocket(deployment, https_client, ssl_context, tenant):
    with connect(f"wss://{HOST}:{deployment.port}/ws", ssl=ssl_context, proxy=None) as websocket:
        websocket.send(json.dumps({"token": create_session(tenant.staff).access}))
        websocket.recv(TIMEOUT_SECONDS)

        team = https_client.post("/teams", headers=sign_in(tenant), json={"name": "Yard"}).json()

        assert json.loads(websocket.recv(TIMEOUT_SECONDS))["id"] == team["id"]


def test_uploaded_photo_is_served_from_its_signed_url(https_client, tenant):
    headers, files = sign_in(tenant), {"file": encode_jpeg(Image.new("RGB", (640, 480), "red"))}
    key = https_client.post("/media", headers=headers, files=files, data={"kind": "evidence"}).json()["key"]

    signed_url = https_client.get(f"/media/{key}", headers=headers).json()["url"]

    assert https_client.get(signed_url).headers["Content-Type"] == "image/jpeg"


@pytest.mark.parametrize("path", ["/media", "/assets/import"])
def test_large_upload_without_a_token_gets_401(https_client, path):
    assert https_client.post(path, files={"file": bytes(20_000_000)}).status_code == 401


def test_bulk_request_beyond_the_organisations_slots_is_told_to_retry(https_client, tenant):
    headers = sign_in(tenant)

    with occupy_bulk_slots(https_client, tenant):
        response = send_import(https_client, headers)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "2")


def test_other_organisation_can_use_the_bulk_pool(https_client, tenant, other_tenant):
    headers = sign_in(other_tenant)

    with occupy_bulk_slots(https_client, tenant):
        assert send_import(https_client, headers).status_code == 200


def test_timeout_ends_a_bulk_request_and_its_query(https_client, tenant):
    with occupy_bulk_slots(https_client, tenant) as futures:
        assert [future.result().is_server_error for future in futures] == [True, True]
        wait_until(lambda: count_blocked_connections() == 0)


def test_killed_bulk_workers_release_their_slots(deployment, https_client, tenant):
    headers = sign_in(tenant)

    with occupy_bulk_slots(https_client, tenant) as futures:
        for worker_pid in list_child_pids(deployment.pids_by_pool["bulk"]):
            os.kill(worker_pid, signal.SIGKILL)
        wait(futures)

        assert https_client.get("/shifts/import/sample.csv", headers=headers).status_code == 200


def test_writes_that_wait_for_an_import_leave_threads_for_others(https_client, tenant, other_tenant):
    headers = sign_in(other_tenant)

    with send_writes_during_import(https_client, tenant):
        assert https_client.post("/teams", headers=headers, json={"name": "Yard"}).status_code == 201


def test_each_write_during_an_import_is_stored_or_told_to_retry(https_client, tenant):
    with send_writes_during_import(https_client, tenant) as futures:
        pass

    assert {future.result().status_code for future in futures} == {201, 429}
    assert Team.unscoped.count() == WRITE_SLOT_COUNT


def test_single_pool_serves_bulk_requests(deployment, tenant):
    port = deployment.port - 1
    command = [sys.executable, *f"-m gunicorn --config python:config.gunicorn --bind {HOST}:{port}".split()]
    headers = {"X-Forwarded-Proto": "https"}

    with (
        deployment.run_command(command, SERVER_DIRECTORY, {}),
        httpx.Client(
            base_url=f"http://{HOST}:{port}", headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False
        ) as client,
    ):
        wait_until(lambda: is_port_open(port))

        assert send_import(client, sign_in(tenant)).status_code == 200


def test_health_gives_503_while_the_database_refuses_connections(deployment, https_client):
    connection.close()

    with refuse_database_connections(deployment.variables["DATABASE_URL"]):
        wait_until(lambda: https_client.get("/health").status_code == 503)

        assert https_client.get("/health").json()["database"] == "unavailable"


def test_pools_reconnect_after_a_database_outage(deployment, https_client, tenant):
    headers = sign_in(tenant)
    send_import(https_client, headers)
    connection.close()

    with refuse_database_connections(deployment.variables["DATABASE_URL"]):
        outage_status = send_import(https_client, headers).status_code

    assert (outage_status, send_import(https_client, headers).status_code) == (503, 200)


def test_worker_runs_a_task_that_beat_scheduled(https_client):
    wait_until(lambda: https_client.get("/health").json()["lastBeatAt"])

    assert https_client.get("/health").json()["beat"] == "ok"
