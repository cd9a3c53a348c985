from pathlib import Path

import pyrage
import pytest
from django.core.management import CommandError, call_command

from kitproof.media.services import delete_stored_files
from kitproof.media.tests.factories import create_media
from kitproof.operations.backups.creation import create_backup
from kitproof.operations.backups.encryption import read_private_keys
from kitproof.operations.models import MediaCopy
from kitproof.operations.tests.files import empty_file, flip_last_byte, read_files

parametrize_damage = pytest.mark.parametrize("damage_file", [empty_file, flip_last_byte, Path.unlink])


@pytest.fixture
def media(tenant, backup_directory):
    """A photo that is in a backup."""
    media = create_media(tenant.staff)
    create_backup()
    return media


@pytest.fixture
def photo_path(media, settings):
    return Path(settings.MEDIA_ROOT, media.storage_name)


@pytest.fixture
def copy_path(photo_path, backup_directory):
    return next(backup_directory.rglob(f"*{photo_path.name}.age"))


def get_state(tenant):
    return tenant.admin_client.get("/backups/status").json()["state"]


def test_later_backup_copies_only_new_media(tenant, media, backup_directory):
    first_copies = read_files(backup_directory / "media")
    create_media(tenant.staff)

    create_backup()

    assert len(read_files(backup_directory / "media").items() - first_copies.items()) == 2


@parametrize_damage
def test_damaged_copy_is_copied_again(photo_path, copy_path, key_file, damage_file):
    expected_content = photo_path.read_bytes()
    damage_file(copy_path)

    create_backup()

    assert pyrage.decrypt(copy_path.read_bytes(), read_private_keys(key_file)) == expected_content


@parametrize_damage
def test_damaged_photo_is_reported(tenant, photo_path, damage_file):
    damage_file(photo_path)

    create_backup()

    assert get_state(tenant) == "media_damaged"


@parametrize_damage
def test_damaged_thumbnail_is_reported(tenant, media, settings, damage_file):
    damage_file(Path(settings.MEDIA_ROOT, media.thumbnail_storage_name))

    create_backup()

    assert get_state(tenant) == "media_damaged"


def test_damaged_photo_does_not_replace_a_copy_made_by_version_1_1_0(photo_path, copy_path):
    expected_content = copy_path.read_bytes()
    MediaCopy.objects.all().delete()
    flip_last_byte(photo_path)

    create_backup()

    assert copy_path.read_bytes() == expected_content


def test_photo_with_both_versions_damaged_makes_the_backup_incomplete(tenant, photo_path, copy_path):
    flip_last_byte(photo_path)
    flip_last_byte(copy_path)

    create_backup()

    assert get_state(tenant) == "incomplete"


def test_photo_lost_before_its_first_backup_makes_the_backup_incomplete(tenant, backup_storage):
    delete_stored_files(create_media(tenant.staff).storage_name)

    create_backup()

    assert get_state(tenant) == "incomplete"


def test_successive_backups_verify_different_files(media, settings):
    settings.BACKUP_VERIFIED_FILE_COUNT = 1

    runs = [create_backup() for _ in range(2)]

    assert [MediaCopy.objects.filter(verified_at__gt=run.started_at).count() for run in runs] == [2, 1]


@parametrize_damage
def test_restore_media_repairs_a_photo(photo_path, key_file, damage_file):
    expected_content = photo_path.read_bytes()
    damage_file(photo_path)
    create_backup()

    call_command("restore_media", key_file=key_file)

    assert photo_path.read_bytes() == expected_content


def test_restore_media_clears_the_warning(tenant, photo_path, key_file):
    empty_file(photo_path)
    create_backup()

    call_command("restore_media", key_file=key_file)

    assert get_state(tenant) == "current"


def test_restore_media_does_not_bring_back_a_purged_photo(media, photo_path, key_file):
    media.delete()
    photo_path.unlink()

    call_command("restore_media", key_file=key_file)

    assert not photo_path.exists()


def test_restore_media_names_a_photo_without_an_intact_copy(media, photo_path, copy_path, key_file):
    empty_file(photo_path)
    empty_file(copy_path)

    with pytest.raises(CommandError, match=media.storage_name):
        call_command("restore_media", key_file=key_file)
