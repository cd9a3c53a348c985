import pytest

from tests.tenant import Tenant


@pytest.fixture(autouse=True)
def use_temporary_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = str(tmp_path / "media")


@pytest.fixture
def tenant(db):
    return Tenant()


@pytest.fixture
def other_tenant(db):
    return Tenant()
