"""Backups of two databases in one storage, as on a replacement server."""

import shutil

import pytest
from django.core.management import call_command

from kitproof.media.tests.factories import create_media
from kitproof.operations.backups.creation import create_backup
from kitproof.operations.backups.databases import select_backup
from kitproof.operations.backups.errors import BackupError
from kitproof.operations.tasks import run_due_backup
from kitproof.operations.tests.factories import create_named_backup
from kitproof.operations.tests.files import read_files
from tests.tenant import Tenant

pytestmark = pytest.mark.usefixtures("backup_directory")


def replace_database():
    """Empty the database and return the tenant of its new first organisation."""
    call_command("flush", interactive=False)
    return Tenant()


def convert_to_version_1_1_0(backup_directory):
    shutil.rmtree(backup_directory / "owner")


def test_worker_does_not_back_up_an_empty_database(backup_directory):
    run_due_backup()

    assert read_files(backup_directory) == {}


def test_explicit_backup_of_an_empty_database_is_refused():
    with pytest.raises(BackupError, match="has no organisation"):
        create_backup()


@pytest.mark.parametrize("is_from_version_1_1_0", [False, True])
def test_another_database_prunes_nothing_of_the_first(
    tenant, settings, backup_directory, is_from_version_1_1_0
):
    create_media(tenant.staff)
    create_backup()
    if is_from_version_1_1_0:
        convert_to_version_1_1_0(backup_directory)
    first_files = read_files(backup_directory)
    replace_database()
    settings.BACKUP_RETENTION_DAYS = 0

    for _ in range(4):
        create_backup()

    assert first_files.items() <= read_files(backup_directory).items()


def test_no_backup_is_chosen_among_two_databases(tenant, backup_storage):
    create_backup()
    replace_database()
    create_backup()

    with pytest.raises(BackupError, match="different databases"):
        select_backup(None)


def test_list_names_the_database_of_each_backup(tenant):
    first_name = create_named_backup()
    second_tenant = replace_database()
    second_name = create_named_backup()

    assert call_command("list_backups").splitlines() == [
        f"{first_name}\tdatabase {tenant.organisation.id}",
        f"{second_name}\tdatabase {second_tenant.organisation.id}",
    ]


def test_no_backup_is_chosen_among_several_of_version_1_1_0(tenant, backup_directory):
    create_backup()
    create_backup()
    convert_to_version_1_1_0(backup_directory)

    with pytest.raises(BackupError, match="different databases"):
        select_backup(None)


def test_upgraded_database_adopts_its_own_earlier_backups(tenant, backup_directory):
    create_backup()
    convert_to_version_1_1_0(backup_directory)

    newest_name = create_named_backup()

    assert select_backup(None).name == newest_name
