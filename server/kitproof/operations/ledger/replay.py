import re
from collections import defaultdict
from dataclasses import dataclass
from typing import Any
from uuid import UUID

import orjson
import pyrage
from django.core.files.storage import Storage

from kitproof.infrastructure.backup_storage import get_backup_storage
from kitproof.operations.backups.databases import StoredBackup
from kitproof.operations.backups.destination import ERASURE_DIRECTORY, parse_backup_name
from kitproof.operations.backups.encryption import BackupReader
from kitproof.operations.backups.errors import BackupError
from kitproof.operations.ledger.accounts import ERASURE
from kitproof.operations.ledger.base import ReplayFailure
from kitproof.operations.ledger.files import list_ledger_files
from kitproof.operations.ledger.kinds import LEDGER_KINDS
from kitproof.writes.transaction import begin_system_write

USER_ID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")

# The content of one ledger file: the rows of each kind, by the kind's name.
Snapshot = dict[str, list[dict[str, Any]]]


@dataclass(frozen=True)
class Ledger:
    # Oldest first.
    snapshots_by_organisation_id: dict[str, list[Snapshot]]
    # The erasures that versions up to 1.1.0 recorded, for all organisations together.
    legacy_snapshot: Snapshot
    damaged_paths: list[str]


def read_ledger(backup: StoredBackup, private_keys: list[pyrage.x25519.Identity]) -> Ledger:
    """Read the files that are newer than `backup`. An older file would undo changes that the backup holds."""
    reader = BackupReader(get_backup_storage(), private_keys)
    snapshots = defaultdict(list)
    damaged_paths = []
    for file in list_ledger_files(reader.storage, backup.database_id):
        if file.recorded_at > parse_backup_name(backup.name):
            try:
                snapshots[file.organisation_id].append(orjson.loads(reader.decrypt_content(file.path)))
            except BackupError:
                damaged_paths.append(file.path)
    return Ledger(dict(snapshots), read_legacy_snapshot(reader.storage), damaged_paths)


def read_legacy_snapshot(storage: Storage) -> Snapshot:
    _, file_names = storage.listdir(ERASURE_DIRECTORY)
    return {ERASURE.name: [{"id": name} for name in sorted(file_names) if USER_ID_PATTERN.fullmatch(name)]}


def replay_ledger(organisation_id: UUID, ledger: Ledger) -> list[ReplayFailure]:
    snapshots = ledger.snapshots_by_organisation_id.get(str(organisation_id), [])
    failures = []
    for snapshot in [*snapshots, ledger.legacy_snapshot]:
        for kind in LEDGER_KINDS:
            # Each kind has its own write, because an erasure finds only audit entries that are stored.
            with begin_system_write(organisation_id) as write:
                failures += kind.replay_rows(write, snapshot.get(kind.name, []))
    return failures
