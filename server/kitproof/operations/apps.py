from typing import Any

from django.apps import AppConfig
from django.conf import settings
from django.core import checks


def check_backup_keys(**kwargs: Any) -> list[checks.Error]:
    """The settings cannot raise this error, because `generate_backup_key` must load them without a key."""
    if (settings.BACKUP_S3_BUCKET or settings.BACKUP_DIRECTORY) and not settings.BACKUP_PUBLIC_KEYS:
        message = "BACKUP_PUBLIC_KEYS must be set together with BACKUP_S3_BUCKET or BACKUP_DIRECTORY."
        return [checks.Error(message, hint="generate_backup_key prints a value.", id="operations.E001")]
    return []


class OperationsConfig(AppConfig):
    name = "kitproof.operations"

    def ready(self) -> None:
        checks.register(check_backup_keys)
