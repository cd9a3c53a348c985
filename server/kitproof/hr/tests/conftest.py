from threading import Thread
from unittest.mock import Mock

import pytest
import time_machine

from kitproof.hr.tests.factories import save_connection
from kitproof.hr.tests.fake_frappe import FakeFrappe
from kitproof.hr.tests.https_server import HOST, HttpsServer, build_certificate_pem


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel("2027-01-08T05:00:00Z") as traveller:
        yield traveller


@pytest.fixture
def set_resolved_addresses(monkeypatch):
    def patch_resolver(*addresses):
        resolver = Mock(return_value=[(None, None, None, "", (address, 0)) for address in addresses])
        monkeypatch.setattr("kitproof.hr.addresses.getaddrinfo", resolver)
        return resolver

    return patch_resolver


@pytest.fixture
def hr_server(tmp_path, monkeypatch, settings, set_resolved_addresses):
    """Only the patched resolver knows `HOST`, so a request that looked it up again would fail."""
    certificate_path = tmp_path / "certificate.pem"
    certificate_path.write_bytes(build_certificate_pem())
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    settings.HR_ALLOWED_HOSTS = [HOST]
    set_resolved_addresses("127.0.0.1")
    with HttpsServer(certificate_path) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def frappe(tenant, hr_server, monkeypatch):
    monkeypatch.setattr("kitproof.hr.frappe_api.PAGE_SIZE", 2)
    fake = FakeFrappe(tenant.staff.email)
    hr_server.build_reply = fake.build_reply
    save_connection(
        tenant, f"{hr_server.url}/app/hr?view=list", source="frappe", apiKey="key", apiSecret="secret"
    )
    return fake
