import secrets

from tests.commands import run_production_command


def test_default_settings_refuse_to_start_without_secret_key():
    process = run_production_command(["check"], SECRET_KEY=None)

    assert process.returncode == 1
    assert "SECRET_KEY must be set" in process.stderr


def test_default_settings_refuse_a_backup_directory_without_a_key(tmp_path):
    process = run_production_command(["check"], BACKUP_DIRECTORY=str(tmp_path))

    assert process.returncode == 1
    assert "BACKUP_PUBLIC_KEYS must be set" in process.stderr


def test_deployment_check_is_clean():
    process = run_production_command(
        ["check", "--deploy", "--fail-level=WARNING"], SECRET_KEY=secrets.token_urlsafe(50)
    )

    assert process.returncode == 0, process.stderr
