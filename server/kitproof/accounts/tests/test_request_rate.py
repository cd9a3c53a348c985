import socket

import pytest


@pytest.fixture(autouse=True)
def lower_request_rate(settings):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"requests_per_user": "2/hour"}


def get_status_codes(client, request_count):
    return [client.get("/sites").status_code for _ in range(request_count)]


def test_rate_is_counted_for_each_user(tenant):
    assert get_status_codes(tenant.staff_client, 3) == [200, 200, 429]
    assert get_status_codes(tenant.admin_client, 1) == [200]


def test_only_the_first_request_waits_for_an_unresponsive_redis(tenant, settings, caplog):
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        settings.REDIS_URL = f"redis://127.0.0.1:{silent_server.getsockname()[1]}"

        assert get_status_codes(tenant.staff_client, 3) == [200, 200, 429]

    assert caplog.text.count("Redis failed") == 1
