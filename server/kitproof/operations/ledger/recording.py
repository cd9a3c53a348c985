from datetime import datetime, timedelta
from hashlib import sha256
from io import BytesIO
from uuid import UUID

import orjson
from django.db import transaction
from django.db.models import Exists, OuterRef
from django.utils import timezone

from kitproof.audit_chain.selectors import get_chain_entries
from kitproof.core.models import WriteCounter
from kitproof.infrastructure.backup_storage import get_backup_storage, is_backup_configured
from kitproof.operations.backups.databases import get_database_id
from kitproof.operations.backups.encryption import save_encrypted
from kitproof.operations.ledger.files import LedgerFile, list_ledger_files
from kitproof.operations.ledger.kinds import LEDGER_KINDS
from kitproof.operations.models import LedgerState

MAX_LEDGER_DELAY = timedelta(minutes=10)


def update_ledger() -> None:
    """Update the ledger of each organisation that has audit entries which it does not cover yet."""
    if not is_backup_configured():
        return
    current_states = LedgerState.objects.filter(pk=OuterRef("pk"), audit_sequence=OuterRef("audit_sequence"))
    for counter in WriteCounter.objects.filter(~Exists(current_states)):
        with transaction.atomic():
            # The row lock makes two workers record an organisation's states in order.
            state, _ = LedgerState.objects.select_for_update().get_or_create(pk=counter.organisation_id)
            content = serialise_rows(counter.organisation_id)
            digest = sha256(content).hexdigest()
            if digest != state.content_digest:
                state.file_path = replace_ledger_file(state, content)
                state.content_digest = digest
            state.audit_sequence = counter.audit_sequence
            state.save()


def is_ledger_late(organisation_id: UUID) -> bool:
    """Return whether a change has waited longer than MAX_LEDGER_DELAY, after an error or without a worker."""
    states = LedgerState.objects.filter(pk=organisation_id)
    recorded_sequence = states.values_list("audit_sequence", flat=True).first() or 0
    unrecorded_entries = get_chain_entries(organisation_id).filter(sequence__gt=recorded_sequence)
    first_entry = unrecorded_entries.order_by("sequence").first()
    return first_entry is not None and first_entry.at < timezone.now() - MAX_LEDGER_DELAY


def serialise_rows(organisation_id: UUID) -> bytes:
    # A kind refers only to those before it. Read in reverse order, every row that is referred to is included.
    return orjson.dumps({kind.name: kind.read_rows(organisation_id) for kind in reversed(LEDGER_KINDS)})


def replace_ledger_file(state: LedgerState, content: bytes) -> str:
    """Store `content` under a new path, which is returned, and delete the file of `state`.

    A restored database does not know the last file of the lost one, so that file stays for another restore.
    """
    storage = get_backup_storage()
    new_file = LedgerFile(timezone.now(), get_database_id(), str(state.organisation_id))
    save_encrypted(storage, new_file.path, BytesIO(content))
    if state.file_path:
        storage.delete(state.file_path)
    return new_file.path


def prune_ledger(*, oldest_backup_started_at: datetime) -> None:
    """Delete the files that a lost database left, once every retained backup is newer than they are."""
    storage = get_backup_storage()
    current_paths = set(LedgerState.objects.values_list("file_path", flat=True))
    for file in list_ledger_files(storage, get_database_id()):
        if file.recorded_at < oldest_backup_started_at and file.path not in current_paths:
            storage.delete(file.path)
