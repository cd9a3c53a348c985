from contextlib import contextmanager
from io import StringIO
from pathlib import Path
from uuid import uuid4

import psycopg
import pytest
from django.core.management import call_command
from django.db import connection, transaction
from django.utils import timezone

from kitproof.accounts.models import Organisation
from kitproof.infrastructure.backup_storage import get_backup_storage
from kitproof.operations.backups.databases import StoredBackup, get_database_id
from kitproof.operations.backups.destination import format_backup_name
from kitproof.operations.backups.encryption import read_private_keys
from kitproof.operations.backups.postgres import BACKUP_LOCK_ID
from kitproof.operations.backups.restoration import complete_organisation
from kitproof.operations.ledger.recording import update_ledger
from kitproof.operations.ledger.replay import read_ledger
from tests.s3 import configure_s3


@pytest.fixture
def key_file(settings, tmp_path):
    path, output = tmp_path / "backup-key.txt", StringIO()
    call_command("generate_backup_key", path, stdout=output)
    settings.BACKUP_PUBLIC_KEYS = [output.getvalue().strip()]
    return path


@pytest.fixture
def backup_directory(settings, key_file, transactional_db):
    """pg_dump has its own connection, so a test that takes a backup must commit its rows."""
    return Path(settings.BACKUP_DIRECTORY)


@pytest.fixture(params=["directory", "s3"])
def backup_storage(request, settings, backup_directory):
    """Keep the media and the backups in each kind of storage in turn."""
    if request.param == "s3":
        configure_s3(settings)
        settings.BACKUP_S3_BUCKET = settings.S3_BUCKET
        settings.BACKUP_S3_OPTIONS = settings.S3_OPTIONS | {"location": f"backups-{uuid4()}"}
    return get_backup_storage()


@pytest.fixture
def other_backup_lock(db):
    """Hold the backup lock on another connection, as a running backup does."""
    with psycopg.connect(**connection.get_connection_params()) as other_connection:
        other_connection.execute("SELECT pg_advisory_xact_lock(%s)", [BACKUP_LOCK_ID])
        yield


@pytest.fixture
def lose_changes(tenant, key_file):
    """Return a context manager that acts as a restore: it rolls its block back, then replays the ledger."""

    @contextmanager
    def roll_back_and_replay():
        started_at = timezone.now()
        with transaction.atomic():
            yield
            update_ledger()
            transaction.set_rollback(True)
        backup = StoredBackup(format_backup_name(started_at), directory="", database_id=get_database_id())
        ledger = read_ledger(backup, read_private_keys(key_file))
        for organisation in Organisation.unscoped.order_by("created_at"):
            complete_organisation(organisation, ledger, backup_started_at=started_at)

    return roll_back_and_replay
