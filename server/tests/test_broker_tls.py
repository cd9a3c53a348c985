"""Connects Celery, with the production settings, to a TLS server on loopback."""

from threading import Thread

import pytest

from kitproof.hr.tests.https_server import HttpsServer, build_certificate_pem
from tests.commands import run_production_command

CONNECT_STATEMENT = (
    "from config.celery import app; app.connection_for_write().ensure_connection(max_retries=0)"
)


@pytest.fixture
def certificate_path(tmp_path):
    path = tmp_path / "certificate.pem"
    path.write_bytes(build_certificate_pem())
    return path


@pytest.fixture
def broker_url(certificate_path):
    with HttpsServer(certificate_path) as server:
        Thread(target=server.serve_forever).start()
        yield f"rediss://127.0.0.1:{server.server_port}/0"
        server.shutdown()


def connect_to_broker(url):
    return run_production_command(["shell", "--no-imports", "--command", CONNECT_STATEMENT], REDIS_URL=url)


def test_untrusted_certificate_is_refused(broker_url):
    assert "CERTIFICATE_VERIFY_FAILED" in connect_to_broker(broker_url).stderr


def test_trusted_certificate_of_another_host_is_refused(broker_url, certificate_path):
    assert "IP address mismatch" in connect_to_broker(f"{broker_url}?ssl_ca_certs={certificate_path}").stderr
