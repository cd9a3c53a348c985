"""Runs `manage.py restore_backup` with the production settings against a database of its own."""

import re
from pathlib import Path
from urllib.parse import urlsplit
from uuid import uuid4

import environ
import psycopg
import pyrage
import pytest
from django.core.files.base import ContentFile
from django.db import connection

from kitproof.accounts.sessions import create_session
from kitproof.accounts.tests.requests import post_reset
from kitproof.assets.tests.factories import create_asset
from kitproof.infrastructure.backup_storage import get_backup_storage
from kitproof.issues.tests.factories import create_issue
from kitproof.media.services import delete_stored_files
from kitproof.media.storage import get_media_storage
from kitproof.media.tests.factories import create_media
from kitproof.operations.backups.creation import create_backup, write_backup
from kitproof.operations.models import BackupRun
from kitproof.operations.tasks import record_ledger
from kitproof.operations.tests.factories import create_named_backup
from kitproof.operations.tests.files import flip_last_byte, truncate_file
from kitproof.privacy.tests.factories import IDENTITY_PATTERN, create_user_with_history, post_erasure
from tests import releases
from tests.access import load_access_cases, send_call
from tests.commands import run_production_command

pytestmark = pytest.mark.usefixtures("backup_directory")

TABLES_CHANGED_BY_RESTORE = {
    "accounts_session",
    "audit_auditentry",
    "audit_auditpayload",
    "core_writecounter",
    "operations_backuprun",
    "operations_mediacopy",
    "operations_restorenotice",
    "verification_attestation",
}


@pytest.fixture
def target_database():
    name = f"{connection.settings_dict['NAME']}_{uuid4().hex[:8]}"
    with connection.cursor() as cursor:
        cursor.execute(f'CREATE DATABASE "{name}" ENCODING UTF8 TEMPLATE template0')
    with psycopg.connect(
        **connection.get_connection_params() | {"dbname": name}, autocommit=True
    ) as database:
        yield database
    with connection.cursor() as cursor:
        cursor.execute(f'DROP DATABASE "{name}" (FORCE)')


@pytest.fixture
def run_restore(settings, target_database, key_file):
    database_url = urlsplit(environ.Env().str("DATABASE_URL"))._replace(
        path=f"/{target_database.info.dbname}"
    )
    return lambda *arguments: run_production_command(
        ["restore_backup", f"--key-file={key_file}", *arguments],
        DATABASE_URL=database_url.geturl(),
        MEDIA_ROOT=settings.MEDIA_ROOT,
        S3_BUCKET=settings.S3_BUCKET,
        S3_ENDPOINT_URL=settings.S3_OPTIONS["endpoint_url"],
        S3_REGION=settings.S3_OPTIONS["region_name"],
        S3_ACCESS_KEY_ID=settings.S3_OPTIONS["access_key"],
        S3_SECRET_ACCESS_KEY=settings.S3_OPTIONS["secret_key"],
        BACKUP_PUBLIC_KEYS=settings.BACKUP_PUBLIC_KEYS[0],
        BACKUP_DIRECTORY=settings.BACKUP_DIRECTORY,
        BACKUP_S3_BUCKET=settings.BACKUP_S3_BUCKET,
        BACKUP_S3_PREFIX=settings.BACKUP_S3_OPTIONS["location"],
    )


@pytest.fixture
def lost_media(tenant):
    """A photo that is in a backup and no longer in the media storage."""
    media = create_media(tenant.staff)
    create_backup()
    delete_stored_files(media.storage_name)
    return media


def read_rows(database):
    names = {
        name for (name,) in database.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    }
    return {
        name: database.execute(f'SELECT to_jsonb(t)::text FROM "{name}" t ORDER BY 1').fetchall()
        for name in names - TABLES_CHANGED_BY_RESTORE
    }


def read_stored_files(media):
    storage, contents = get_media_storage(), []
    for name in filter(storage.exists, [media.storage_name, media.thumbnail_storage_name]):
        with storage.open(name) as stored_file:
            contents.append(stored_file.read())
    return contents


def test_restore_returns_the_same_rows_and_photos(backup_storage, tenant, target_database, run_restore):
    for case in load_access_cases():
        if case.operation in ("POST /assets", "POST /inspections", "POST /issues", "POST /loans"):
            send_call(case, case.build_call(tenant, tenant.admin), tenant.admin)
    media = create_media(tenant.staff)
    create_backup()
    expected_rows, expected_files = read_rows(connection.connection), read_stored_files(media)
    delete_stored_files(media.storage_name)

    process = run_restore()

    assert "Every audit chain is valid." in process.stdout, process.stderr
    target_database.execute("SET TIME ZONE 'UTC'")
    assert read_rows(target_database) == expected_rows
    assert read_stored_files(media) == expected_files


def test_restore_invalidates_every_session_emailed_link_and_sync_cursor(tenant, target_database, run_restore):
    create_session(tenant.staff)
    post_reset(tenant.admin.email)
    previous_epoch = tenant.staff_client.get("/sync").json()["epoch"]
    create_backup()

    run_restore()

    assert target_database.execute("SELECT id FROM accounts_session").fetchall() == []
    assert target_database.execute("SELECT id FROM accounts_passwordlink").fetchall() == []
    epoch_query = "SELECT epoch = %s FROM core_writecounter"
    assert target_database.execute(epoch_query, [previous_epoch]).fetchall() == [(False,)]


def test_restore_blocks_an_asset_that_failed_after_the_backup(tenant, target_database, run_restore):
    asset = create_asset(tenant)
    create_backup()
    author = tenant.create_user()
    create_issue(tenant, asset, actor=author, photo_keys=[create_media(author).id])
    record_ledger()

    run_restore()

    assert target_database.execute("SELECT status FROM assets_asset").fetchall() == [("out_of_service",)]


def test_restore_replaces_a_damaged_photo_of_equal_size(tenant, settings, run_restore):
    media = create_media(tenant.staff)
    create_backup()
    expected_files = read_stored_files(media)
    for path in Path(settings.MEDIA_ROOT).rglob("*.jpg"):
        flip_last_byte(path)

    run_restore()

    assert read_stored_files(media) == expected_files


def test_backup_without_an_organisation_is_not_reported_as_restored(run_restore):
    write_backup(get_backup_storage(), BackupRun())

    process = run_restore()

    assert (process.stdout, "holds no organisation" in process.stderr) == ("", True)


def test_named_backup_of_a_second_database_is_restored(backup_storage, tenant, run_restore):
    backup_storage.save(f"owner/{uuid4()}", ContentFile(b""))
    create_media(tenant.staff)
    backup_name = create_named_backup()

    process = run_restore(backup_name)

    assert process.stdout.startswith(f"Restored {backup_name}. It holds 1 organisation."), process.stderr


def test_restore_repeats_an_erasure_made_after_the_backup(
    backup_storage, tenant, target_database, run_restore
):
    user = create_user_with_history(tenant)
    create_backup()
    post_erasure(tenant, user)
    record_ledger()

    process = run_restore()

    assert "Every audit chain is valid." in process.stdout, process.stderr
    assert re.findall(IDENTITY_PATTERN, str(read_rows(target_database))) == []


def test_version_1_1_0_erasure_of_the_last_admin_is_reported(tenant, run_restore):
    create_backup()
    get_backup_storage().save(f"erasures/{tenant.admin.id}", ContentFile(b""))

    process = run_restore()

    assert process.returncode == 0
    assert f"User {tenant.admin.id} was erased after this backup, but is its last Admin." in process.stderr


def test_backup_after_a_key_change_needs_only_the_new_key(tenant, settings, key_file, run_restore):
    create_media(tenant.staff)
    create_backup()
    new_key = pyrage.x25519.Identity.generate()
    key_file.write_text(str(new_key))
    settings.BACKUP_PUBLIC_KEYS = [str(new_key.to_public())]
    create_backup()

    process = run_restore()

    assert process.returncode == 0, process.stderr


def test_wrong_key_changes_nothing(lost_media, key_file, target_database, run_restore):
    key_file.write_text(str(pyrage.x25519.Identity.generate()))

    process = run_restore()

    assert "No matching keys found" in process.stderr
    assert (process.returncode, read_rows(target_database), read_stored_files(lost_media)) == (1, {}, [])


@pytest.mark.parametrize("directory", ["database", "ledger", "manifests", "media"])
def test_truncated_file_changes_nothing(
    lost_media, backup_directory, target_database, run_restore, directory
):
    record_ledger()
    truncate_file(next((backup_directory / directory).rglob("*.age")))

    process = run_restore()

    assert "CommandError: Cannot decrypt" in process.stderr
    assert (process.returncode, read_rows(target_database), read_stored_files(lost_media)) == (1, {}, [])


def test_damaged_photo_can_be_skipped(lost_media, backup_directory, run_restore):
    truncate_file(next(backup_directory.rglob("*.thumbnail.jpg.age")))

    process = run_restore("--skip-damaged-media")

    assert (process.returncode, process.stderr) == (0, f"Skipped {lost_media.thumbnail_storage_name}.\n")
    assert len(read_stored_files(lost_media)) == 1


def test_damaged_ledger_file_can_be_skipped(tenant, backup_directory, run_restore):
    create_backup()
    record_ledger()
    [ledger_path] = backup_directory.glob("ledger/**/*.age")
    truncate_file(ledger_path)

    process = run_restore("--skip-damaged-ledger")

    assert (process.returncode, process.stderr) == (
        0,
        f"Skipped {ledger_path.relative_to(backup_directory)}.\n",
    )


def test_database_with_tables_is_refused(lost_media, target_database, run_restore):
    target_database.execute("CREATE TABLE existing ()")

    process = run_restore()

    assert "it must be empty" in process.stderr
    assert read_rows(target_database) == {"existing": []}


def test_invalid_audit_chain_is_reported(tenant, run_restore):
    with connection.cursor() as cursor:
        cursor.execute("UPDATE core_writecounter SET audit_head_hash = 'forged'")
    create_backup()

    process = run_restore()

    assert f"an audit chain is invalid: organisation {tenant.organisation.id}" in process.stderr


def test_backup_of_version_1_1_0_restores_with_its_later_erasure(
    settings, backup_directory, key_file, target_database, run_restore
):
    key_file.write_text(releases.extract_backup("1.1.0", backup_directory).read_text())

    process = run_restore()

    assert process.returncode == 0, process.stderr
    rows = read_rows(target_database)
    assert (len(rows["assets_asset"]), len(rows["inspections_inspection"])) == (40, 41)
    assert len(list(Path(settings.MEDIA_ROOT).rglob("*.jpg"))) == 162
    assert re.findall("(?i)departing", str(rows["accounts_user"])) == []
