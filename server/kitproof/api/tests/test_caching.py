import pytest


@pytest.mark.parametrize("path", ["/me", "/sync", "/me/export", "/health", "/unknown"])
def test_response_forbids_caching(tenant, path):
    assert tenant.staff_client.get(path).headers["Cache-Control"] == "no-store"
