from typing import Any

from django.core.management import BaseCommand, CommandError

from kitproof.infrastructure.backup_storage import get_backup_storage
from kitproof.media.storage import STORAGE_ERRORS
from kitproof.operations.backups.destination import list_backup_names


class Command(BaseCommand):
    help = "Print the name of each complete backup, oldest first."

    def handle(self, *arguments: Any, **options: Any) -> str:
        try:
            return "\n".join(list_backup_names(get_backup_storage()))
        except STORAGE_ERRORS as error:
            raise CommandError(error) from error
