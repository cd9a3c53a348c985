from typing import Any

from django.core.management import BaseCommand, CommandError

from kitproof.media.storage import STORAGE_ERRORS
from kitproof.operations.backups.creation import create_backup
from kitproof.operations.backups.destination import format_backup_name


class Command(BaseCommand):
    help = "Back up the database and the media now, and print the backup's name."

    def handle(self, *arguments: Any, **options: Any) -> None:
        try:
            run = create_backup()
        except STORAGE_ERRORS as error:
            raise CommandError(error) from error
        self.stdout.write(format_backup_name(run.started_at))
