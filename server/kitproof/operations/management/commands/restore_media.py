from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from kitproof.media.storage import STORAGE_ERRORS
from kitproof.operations.backups.encryption import read_private_keys
from kitproof.operations.backups.media_restoration import restore_media_from_last_backup


class Command(BaseCommand):
    help = "Replace each missing or damaged media file from the newest backup of this database."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--key-file", type=Path, required=True, help="A file of age private keys.")

    def handle(self, *arguments: Any, key_file: Path, **options: Any) -> str:
        try:
            lost_names = restore_media_from_last_backup(read_private_keys(key_file))
        except STORAGE_ERRORS as error:
            raise CommandError(error) from error
        if lost_names:
            raise CommandError(f"These files have no intact copy: {', '.join(lost_names)}.")
        return "Every media file of the backup is intact."
