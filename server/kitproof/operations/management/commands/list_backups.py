from typing import Any

from django.core.management import BaseCommand, CommandError

from kitproof.media.storage import STORAGE_ERRORS
from kitproof.operations.backups.databases import are_from_one_database, list_stored_backups


class Command(BaseCommand):
    help = "Print the name of each complete backup, oldest first, and its database if there are several."

    def handle(self, *arguments: Any, **options: Any) -> str:
        try:
            backups = list_stored_backups()
        except STORAGE_ERRORS as error:
            raise CommandError(error) from error
        if are_from_one_database(backups):
            return "\n".join(backup.name for backup in backups)
        return "\n".join(f"{backup.name}\tdatabase {backup.database_id or 'unknown'}" for backup in backups)
