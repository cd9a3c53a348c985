import logging
from io import StringIO
from unittest.mock import Mock

import orjson
import pytest
from django.db import transaction

from kitproof.accounts.models import Site
from kitproof.infrastructure.logs import JsonLogFormatter
from kitproof.media.tests.factories import create_media
from tests.tenant import create_client

PROXY_REQUEST_ID = "0123456789abcdef0123456789abcdef"


@pytest.fixture
def log_stream():
    handler = logging.StreamHandler(StringIO())
    handler.setFormatter(JsonLogFormatter())
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


def parse_lines(log_stream):
    return [orjson.loads(line) for line in log_stream.getvalue().splitlines()]


def test_request_is_logged_with_the_id_from_the_proxy(tenant, log_stream):
    response = tenant.staff_client.get("/sync", headers={"X-Request-ID": PROXY_REQUEST_ID})

    [line] = parse_lines(log_stream)
    assert (line["method"], line["route"], line["status"]) == ("GET", "/sync", 200)
    assert line["userId"] == str(tenant.staff.id)
    assert line["requestId"] == response["X-Request-ID"] == PROXY_REQUEST_ID


def test_malformed_request_id_is_replaced(client):
    response = client.get("/sync", headers={"X-Request-ID": "not an id"})

    assert len(response["X-Request-ID"]) == 32


def test_password_and_tokens_are_not_logged(tenant, log_stream):
    tenant.staff.set_password("secret-password")
    tenant.staff.save()

    credentials = {"email": tenant.staff.email, "password": "secret-password"}
    tokens = create_client().post("/auth/login?token=secret-query", credentials).json()

    secrets = ["secret-password", "secret-query", tokens["access"], tokens["refresh"]]
    assert len(parse_lines(log_stream)) == 1
    assert [secret for secret in secrets if secret in log_stream.getvalue()] == []


def test_server_error_does_not_log_the_signed_url(tenant, client, log_stream, monkeypatch):
    signed_url = tenant.staff_client.get(f"/media/{create_media(tenant.staff).id}").json()["url"]
    monkeypatch.setattr("kitproof.media.views.get_media_storage", Mock(side_effect=ValueError(signed_url)))
    client.raise_request_exception = False

    response = client.get(signed_url)

    [error_line] = [line for line in parse_lines(log_stream) if line["level"] == "ERROR"]
    assert error_line["requestId"] == response["X-Request-ID"]
    assert signed_url.rsplit(":", 1)[1] not in log_stream.getvalue()


def test_database_error_does_not_log_the_coordinates_of_the_failing_row(
    tenant, log_stream, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        transaction.on_commit(lambda: Site.unscoped.update(lat=51.123456, name=None), robust=True)

    [line] = parse_lines(log_stream)
    assert line["exceptions"][1]["type"] == "psycopg.errors.NotNullViolation"
    assert "51.123456" not in log_stream.getvalue()


def test_credentials_and_query_of_a_url_are_redacted(log_stream):
    logging.getLogger("urllib3").warning("Retrying https://key:secret@s3.test/a.jpg?X-Amz-Signature=1f")

    assert parse_lines(log_stream)[0]["message"] == "Retrying https://[redacted]@s3.test/a.jpg?[redacted]"
