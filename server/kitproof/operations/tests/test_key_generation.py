import pytest
from django.core.management import CommandError, call_command

from tests.commands import run_production_command


def test_key_is_generated_when_only_the_backup_directory_is_set(tmp_path):
    process = run_production_command(
        ["generate_backup_key", tmp_path / "key.txt"], BACKUP_DIRECTORY=str(tmp_path / "backups")
    )

    assert process.stdout.startswith("age1"), process.stderr


def test_only_the_owner_can_read_the_key_file(key_file):
    assert key_file.stat().st_mode & 0o777 == 0o600


def test_existing_key_file_is_not_replaced(key_file):
    with pytest.raises(CommandError, match="File exists"):
        call_command("generate_backup_key", key_file)


def test_path_in_a_git_checkout_is_refused(tmp_path):
    (tmp_path / ".git").mkdir()

    with pytest.raises(CommandError, match="inside a source tree"):
        call_command("generate_backup_key", tmp_path / "key.txt")


def test_relative_path_in_the_server_directory_is_refused(settings, tmp_path, monkeypatch):
    settings.BASE_DIR = tmp_path
    monkeypatch.chdir(tmp_path)

    with pytest.raises(CommandError, match="inside a source tree"):
        call_command("generate_backup_key", "key.txt")
