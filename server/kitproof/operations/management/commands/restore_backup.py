from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from kitproof.documents.formatting import describe_count
from kitproof.infrastructure.backup_storage import get_backup_storage
from kitproof.media.storage import STORAGE_ERRORS
from kitproof.operations.backups.databases import select_backup
from kitproof.operations.backups.encryption import BackupReader, read_private_keys
from kitproof.operations.backups.restoration import restore_backup


class Command(BaseCommand):
    help = "Restore a backup into the empty database at DATABASE_URL and into the media storage."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("backup_name", nargs="?", help="The default is the newest backup.")
        parser.add_argument("--key-file", type=Path, required=True, help="A file of age private keys.")
        parser.add_argument(
            "--skip-damaged-media", action="store_true", help="Omit media files that cannot be decrypted."
        )
        parser.add_argument(
            "--skip-damaged-ledger",
            action="store_true",
            help="Omit ledger files that cannot be decrypted. Their deactivations and blocks are lost.",
        )

    def handle(self, *arguments: Any, **options: Any) -> None:
        try:
            backup = select_backup(options["backup_name"])
            result = restore_backup(
                BackupReader(get_backup_storage(backup.directory), read_private_keys(options["key_file"])),
                backup,
                skip_damaged_media=options["skip_damaged_media"],
                skip_damaged_ledger=options["skip_damaged_ledger"],
            )
        except STORAGE_ERRORS as error:
            raise CommandError(error) from error
        for warning in result.warnings:
            self.stderr.write(warning)
        if result.invalid_chain_organisation_ids:
            organisation_ids = ", ".join(map(str, result.invalid_chain_organisation_ids))
            raise CommandError(
                f"Restored {backup.name}, but an audit chain is invalid: organisation {organisation_ids}."
            )
        organisations = describe_count(result.organisation_count, "organisation")
        self.stdout.write(f"Restored {backup.name}. It holds {organisations}. Every audit chain is valid.")
