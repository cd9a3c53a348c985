import pyrage
import pytest

from tests.tenant import Tenant


@pytest.fixture(autouse=True)
def use_temporary_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = str(tmp_path / "media")


@pytest.fixture(autouse=True)
def use_temporary_backup_directory(settings, tmp_path):
    settings.BACKUP_DIRECTORY = str(tmp_path / "backups")
    settings.BACKUP_PUBLIC_KEYS = [str(pyrage.x25519.Identity.generate().to_public())]


@pytest.fixture
def tenant(db):
    return Tenant()


@pytest.fixture
def other_tenant(db):
    return Tenant()
