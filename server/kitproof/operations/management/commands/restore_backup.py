from pathlib import Path
from typing import Any

from django.core.files.storage import Storage
from django.core.management import BaseCommand, CommandError, CommandParser

from kitproof.infrastructure.backup_storage import get_backup_storage
from kitproof.media.storage import STORAGE_ERRORS
from kitproof.operations.backups.destination import list_backup_names
from kitproof.operations.backups.encryption import BackupReader, read_private_keys
from kitproof.operations.backups.restoration import restore_backup


def select_backup(storage: Storage, requested_name: str | None) -> str:
    backup_names = list_backup_names(storage)
    if not backup_names:
        raise CommandError("The backup storage holds no complete backup.")
    if requested_name and requested_name not in backup_names:
        raise CommandError(f"No complete backup has the name {requested_name}; see list_backups.")
    return requested_name or backup_names[-1]


class Command(BaseCommand):
    help = "Restore a backup into the empty database at DATABASE_URL and into the media storage."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("backup_name", nargs="?", help="The default is the newest backup.")
        parser.add_argument("--key-file", type=Path, required=True, help="A file of age private keys.")
        parser.add_argument(
            "--skip-damaged-media", action="store_true", help="Omit media files that cannot be decrypted."
        )

    def handle(self, *arguments: Any, **options: Any) -> None:
        try:
            reader = BackupReader(get_backup_storage(), read_private_keys(options["key_file"]))
            backup_name = select_backup(reader.storage, options["backup_name"])
            result = restore_backup(reader, backup_name, skip_damaged_media=options["skip_damaged_media"])
        except STORAGE_ERRORS as error:
            raise CommandError(error) from error
        for storage_name in result.skipped_storage_names:
            self.stderr.write(f"Skipped {storage_name}.")
        for user_id in result.unerased_admin_ids:
            self.stderr.write(
                f"User {user_id} was erased after this backup, but is its last Admin. "
                "Appoint another Admin and repeat the erasure."
            )
        if result.invalid_chain_organisation_ids:
            organisation_ids = ", ".join(map(str, result.invalid_chain_organisation_ids))
            raise CommandError(
                f"Restored {backup_name}, but an audit chain is invalid: organisation {organisation_ids}."
            )
        self.stdout.write(f"Restored {backup_name}. Every audit chain is valid.")
