"""The chain heads in the backup storage. A chain that was rebuilt or shortened no longer contains them."""

import re
from datetime import UTC, datetime
from typing import NamedTuple
from uuid import UUID

from django.db import models
from django.utils import timezone

from kitproof.audit_chain.models import AuditEntry
from kitproof.audit_chain.selectors import get_chain_checkpoint, get_chain_head
from kitproof.verification.attestations import list_attested_contents
from kitproof.verification.marker_files import MarkerDirectory
from kitproof.verification.models import AttestationKind

TIME_FORMAT = "%Y%m%dT%H%M%S.%fZ"
FILE_NAME_PATTERN = re.compile(r"(?P<time>\d{8}T\d{6}\.\d{6}Z)_(?P<sequence>\d+)_(?P<hash>[0-9a-f]{64})")


class StoredHeadStatus(models.TextChoices):
    MATCHES = "matches"
    DIFFERS = "differs"
    AFTER_HEAD = "after_head"
    NONE_STORED = "none_stored"
    UNAVAILABLE = "unavailable"


class StoredHead(NamedTuple):
    stored_at: datetime
    sequence: int
    hash: str


class StoredHeadComparison(NamedTuple):
    status: StoredHeadStatus
    # The first entry that is missing, or that may have been rewritten.
    first_invalid_sequence: int | None = None


def store_chain_head(organisation_id: UUID) -> None:
    """Store the current head, unless it is already stored."""
    stored_hashes = {stored_head.hash for stored_head in list_stored_heads(organisation_id)}
    head = get_chain_head(organisation_id)
    # The time is read after the head, so that any backup started after that time contains the head.
    file_name = f"{timezone.now():{TIME_FORMAT}}_{head.sequence}_{head.hash}"
    if FILE_NAME_PATTERN.fullmatch(file_name) and head.hash not in stored_hashes:
        MarkerDirectory(organisation_id, "heads").add_marker(file_name)


def list_stored_heads(organisation_id: UUID) -> list[StoredHead]:
    """Return the heads, oldest first, without those stored between a backup and its attested restore."""
    file_names = MarkerDirectory(organisation_id, "heads").list_markers()
    heads = [parse_stored_head(match) for match in map(FILE_NAME_PATTERN.fullmatch, file_names) if match]
    for restore in list_attested_contents(organisation_id, AttestationKind.RESTORE):
        start, end = (datetime.fromisoformat(restore[key]) for key in ("backupStartedAt", "restoredAt"))
        heads = [head for head in heads if not start <= head.stored_at <= end]
    return sorted(heads)


def parse_stored_head(match: re.Match[str]) -> StoredHead:
    stored_at = datetime.strptime(match["time"], TIME_FORMAT).replace(tzinfo=UTC)
    return StoredHead(stored_at, int(match["sequence"]), match["hash"])


def compare_stored_heads(organisation_id: UUID) -> StoredHeadComparison:
    stored_heads = list_stored_heads(organisation_id)
    sequences = [stored_head.sequence for stored_head in stored_heads]
    entries = AuditEntry.unscoped.filter(organisation_id=organisation_id, sequence__in=sequences)
    hashes_by_sequence = dict(entries.values_list("sequence", "hash"))
    # Read last, so that an entry that retention has just deleted is not taken for a missing one.
    checkpoint, head = get_chain_checkpoint(organisation_id), get_chain_head(organisation_id)
    hashes_by_sequence[checkpoint.sequence] = checkpoint.hash

    comparable_heads = [stored for stored in stored_heads if stored.sequence >= checkpoint.sequence]
    last_valid_sequence = checkpoint.sequence
    for stored_head in comparable_heads:
        if stored_head.sequence > head.sequence:
            return StoredHeadComparison(StoredHeadStatus.AFTER_HEAD, head.sequence + 1)
        if stored_head.hash != hashes_by_sequence.get(stored_head.sequence):
            return StoredHeadComparison(StoredHeadStatus.DIFFERS, last_valid_sequence + 1)
        last_valid_sequence = stored_head.sequence
    return StoredHeadComparison(
        StoredHeadStatus.MATCHES if comparable_heads else StoredHeadStatus.NONE_STORED
    )
