import socket
from datetime import UTC, datetime, timedelta

import pytest
from django.db import connection

from kitproof.operations.health import HealthCache
from kitproof.operations.tasks import record_beat
from tests.s3 import configure_s3

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def reset_health(monkeypatch):
    monkeypatch.setattr("kitproof.operations.views.health_cache", HealthCache())
    record_beat()


def get_health(client, component):
    response = client.get("/health")
    return response.status_code, response.json()["status"], response.json()[component]


def test_health_reports_each_component(client, time_machine):
    time_machine.move_to(datetime(2027, 3, 10, 9, tzinfo=UTC), tick=False)
    record_beat()

    assert client.get("/health").json() == {
        "status": "ok",
        "database": "ok",
        "redis": "ok",
        "storage": "ok",
        "beat": "ok",
        "lastBeatAt": "2027-03-10T09:00:00Z",
    }


@pytest.fixture
def database_socket(monkeypatch):
    """Point new database connections at a socket that is bound but not listening."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        monkeypatch.setitem(connection.settings_dict, "HOST", "127.0.0.1")
        monkeypatch.setitem(connection.settings_dict, "PORT", bound_socket.getsockname()[1])
        yield bound_socket


def test_database_that_refuses_connections_gives_503(client, database_socket):
    assert get_health(client, "database") == (503, "unavailable", "unavailable")


def test_database_that_never_responds_gives_503(client, database_socket):
    database_socket.listen()

    assert get_health(client, "database") == (503, "unavailable", "unavailable")


def test_unreachable_redis_only_degrades(client, settings):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        settings.REDIS_URL = f"redis://127.0.0.1:{closed_socket.getsockname()[1]}"

        assert get_health(client, "redis") == (200, "degraded", "unavailable")


def test_unwritable_media_directory_only_degrades(client, settings):
    settings.MEDIA_ROOT = __file__

    assert get_health(client, "storage") == (200, "degraded", "unavailable")


def test_existing_bucket_is_available(client, settings):
    configure_s3(settings)

    assert get_health(client, "storage") == (200, "ok", "ok")


def test_absent_bucket_only_degrades(client, settings):
    configure_s3(settings)
    settings.S3_BUCKET = "absent"

    assert get_health(client, "storage") == (200, "degraded", "unavailable")


def test_stopped_beat_only_degrades(client, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=3))

    assert get_health(client, "beat") == (200, "degraded", "unavailable")
