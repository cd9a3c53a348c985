from io import StringIO
from pathlib import Path
from uuid import uuid4

import pytest
from django.core.management import call_command

from kitproof.infrastructure.backup_storage import get_backup_storage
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
