import httpx
import pytest

from tests.s3 import configure_s3


@pytest.fixture(params=["directory", "s3"])
def download_url(request, settings, client):
    """Select each media storage in turn and return a function that requests one of its signed URLs."""
    if request.param == "directory":
        return client.get
    configure_s3(settings)
    return httpx.get
