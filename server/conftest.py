import pyrage
import pytest

from tests import releases
from tests.tenant import Tenant


@pytest.fixture(autouse=True)
def use_temporary_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = str(tmp_path / "media")


@pytest.fixture(autouse=True)
def use_temporary_backup_directory(settings, tmp_path):
    settings.BACKUP_DIRECTORY = str(tmp_path / "backups")
    settings.BACKUP_PUBLIC_KEYS = [str(pyrage.x25519.Identity.generate().to_public())]


@pytest.fixture
def use_large_bulk_batches(monkeypatch):
    """Make each bulk write one statement, so that a query count can only grow with per-row queries."""
    for module_name in ("audit_chain.services", "sync.services", "writes.transaction"):
        monkeypatch.setattr(f"kitproof.{module_name}.BULK_BATCH_SIZE", 1000)


@pytest.fixture
def tenant(db):
    return Tenant()


@pytest.fixture
def other_tenant(db):
    return Tenant()


@pytest.fixture(scope="class")
def release(request, django_db_setup, django_db_blocker):
    """Upgrade the dump of the version `request.param` once per class. Each test has its own savepoint."""
    with django_db_blocker.unblock(), releases.open_upgraded_database(request.param) as release:
        yield release
