from collections.abc import Collection, Iterator
from dataclasses import dataclass
from uuid import UUID

import orjson

from kitproof.audit_chain.hashing import compute_entry_hash, compute_payload_digest
from kitproof.audit_chain.models import AuditEntry
from kitproof.audit_chain.selectors import (
    ChainLink,
    get_chain_checkpoint,
    get_chain_head,
    get_entries_in_range,
)
from kitproof.audit_chain.services import PAYLOADS_ERASED_ACTION

ENTRIES_PER_QUERY = 1000


@dataclass(frozen=True)
class ChainVerification:
    entry_count: int
    head_sequence: int
    head_hash: str
    # The step covers the entries after `after_sequence`, up to and including `last_sequence`.
    after_sequence: int
    last_sequence: int
    first_invalid_sequence: int | None
    # The `after_sequence` of the next step. None once the head or an invalid entry is reached.
    next_after_sequence: int | None

    @property
    def is_chain_valid(self) -> bool:
        return self.first_invalid_sequence is None


def verify_audit_chain(
    organisation_id: UUID, *, after_sequence: int = 0, step_size: int | None = None
) -> ChainVerification:
    """Recompute the whole chain, or one step: the `step_size` entries that follow `after_sequence`."""
    checkpoint, head = get_chain_checkpoint(organisation_id), get_chain_head(organisation_id)
    start_sequence = min(max(after_sequence, checkpoint.sequence), head.sequence)
    end_sequence = min(start_sequence + (step_size or head.sequence), head.sequence)
    start = (
        checkpoint if start_sequence == checkpoint.sequence else read_link(organisation_id, start_sequence)
    )
    end = head if end_sequence == head.sequence else read_link(organisation_id, end_sequence)

    erased_sequences = list_erased_sequences(organisation_id, start.sequence, head.sequence)
    invalid_sequence = find_first_invalid_sequence(organisation_id, start, end, erased_sequences)
    if invalid_sequence is not None and has_later_removal(organisation_id, checkpoint, head):
        return verify_audit_chain(organisation_id, after_sequence=after_sequence, step_size=step_size)
    return ChainVerification(
        entry_count=head.sequence - checkpoint.sequence,
        head_sequence=head.sequence,
        head_hash=head.hash,
        after_sequence=start_sequence,
        last_sequence=end_sequence,
        first_invalid_sequence=invalid_sequence,
        next_after_sequence=end.sequence if invalid_sequence is None and end != head else None,
    )


def has_later_removal(organisation_id: UUID, checkpoint: ChainLink, head: ChainLink) -> bool:
    """Return whether retention or an erasure has removed rows since `checkpoint` and `head` were read."""
    later_entries = AuditEntry.unscoped.filter(organisation_id=organisation_id, sequence__gt=head.sequence)
    has_later_erasure = later_entries.filter(action=PAYLOADS_ERASED_ACTION).exists()
    return has_later_erasure or get_chain_checkpoint(organisation_id) != checkpoint


def read_link(organisation_id: UUID, sequence: int) -> ChainLink:
    """Return the stored link at `sequence`. Its hash is empty if the entry does not exist."""
    entries = AuditEntry.unscoped.filter(organisation_id=organisation_id, sequence=sequence)
    return ChainLink(sequence, entries.values_list("hash", flat=True).first() or "")


def list_erased_sequences(organisation_id: UUID, after_sequence: int, head_sequence: int) -> set[int]:
    """Return the sequences whose payloads an entry after `after_sequence` declares erased."""
    erasures = get_entries_in_range(organisation_id, after_sequence, head_sequence).filter(
        action=PAYLOADS_ERASED_ACTION, payload__isnull=False
    )
    payloads = erasures.values_list("payload_digest", "payload__salt", "payload__content")
    return {
        sequence
        for digest, salt, content in payloads
        if compute_payload_digest(salt, content) == digest
        for sequence in (orjson.loads(content)["after"] or {}).get("sequences", [])
    }


def find_first_invalid_sequence(
    organisation_id: UUID, start: ChainLink, end: ChainLink, erased_sequences: set[int]
) -> int | None:
    sequence, chain_hash = start
    for entry in read_entries(organisation_id, start, end):
        sequence += 1
        if entry.sequence != sequence or not is_entry_valid(entry, chain_hash, erased_sequences):
            return sequence
        chain_hash = entry.hash
    return None if (sequence, chain_hash) == end else min(sequence + 1, end.sequence)


def read_entries(organisation_id: UUID, start: ChainLink, end: ChainLink) -> Iterator[AuditEntry]:
    for after_sequence in range(start.sequence, end.sequence, ENTRIES_PER_QUERY):
        last_sequence = min(after_sequence + ENTRIES_PER_QUERY, end.sequence)
        entries = get_entries_in_range(organisation_id, after_sequence, last_sequence).order_by("sequence")
        yield from entries.select_related("payload")


def is_entry_valid(entry: AuditEntry, previous_hash: str, erased_sequences: set[int]) -> bool:
    if entry.hash != compute_entry_hash(previous_hash, entry):
        return False
    if not hasattr(entry, "payload"):
        return entry.sequence in erased_sequences
    return compute_payload_digest(entry.payload.salt, entry.payload.content) == entry.payload_digest


def find_invalid_sequences(organisation_id: UUID, sequences: Collection[int]) -> set[int]:
    """Return those of `sequences` whose entry does not fit its payload or the entries on either side."""
    adjacent_sequences = {sequence + offset for sequence in sequences for offset in (-1, 0, 1)}
    rows = AuditEntry.unscoped.filter(organisation_id=organisation_id, sequence__in=adjacent_sequences)
    entries = {entry.sequence: entry for entry in rows.select_related("payload")}
    # These are read after the entries, so that they account for any concurrent removal.
    checkpoint, head = get_chain_checkpoint(organisation_id), get_chain_head(organisation_id)
    erased_sequences = list_erased_sequences(organisation_id, checkpoint.sequence, head.sequence)
    hashes = {sequence: entry.hash for sequence, entry in entries.items()} | dict([checkpoint])

    def is_linked(sequence: int) -> bool:
        previous_hash = hashes.get(sequence - 1, "")
        if sequence > head.sequence:
            return previous_hash == head.hash
        return sequence in entries and is_entry_valid(entries[sequence], previous_hash, erased_sequences)

    return {
        sequence
        for sequence in sequences
        if sequence > checkpoint.sequence and not (is_linked(sequence) and is_linked(sequence + 1))
    }
