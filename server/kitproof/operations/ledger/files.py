from datetime import datetime
from typing import NamedTuple

from django.core.files.storage import Storage

from kitproof.operations.backups.destination import (
    LEDGER_DIRECTORY,
    format_backup_name,
    list_timestamp_names,
    parse_backup_name,
)


class LedgerFile(NamedTuple):
    recorded_at: datetime
    database_id: str
    organisation_id: str

    @property
    def path(self) -> str:
        name = format_backup_name(self.recorded_at)
        return f"{LEDGER_DIRECTORY}/{self.database_id}/{self.organisation_id}/{name}.age"


def list_ledger_files(storage: Storage, database_id: str | None) -> list[LedgerFile]:
    """Return the files of `database_id`, or of every database if it is None, oldest first."""
    database_ids = [database_id] if database_id else storage.listdir(LEDGER_DIRECTORY)[0]
    return sorted(
        LedgerFile(parse_backup_name(name), listed_id, organisation_id)
        for listed_id in database_ids
        for organisation_id in storage.listdir(f"{LEDGER_DIRECTORY}/{listed_id}")[0]
        for name in list_timestamp_names(storage, f"{LEDGER_DIRECTORY}/{listed_id}/{organisation_id}")
    )
