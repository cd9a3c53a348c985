from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any
from uuid import UUID

import orjson

from kitproof.audit_chain.hashing import HEADER_EXPRESSION, compute_link_hash, compute_payload_digest
from kitproof.audit_chain.models import AuditEntry
from kitproof.audit_chain.selectors import (
    ChainLink,
    get_chain_checkpoint,
    get_chain_head,
    get_entries_in_range,
)
from kitproof.audit_chain.services import PAYLOADS_ERASED_ACTION

ENTRIES_PER_QUERY = 1000
VERIFIED_COLUMNS = ["sequence", "hash", "payload_digest", "payload__salt", "payload__content"]


@dataclass(frozen=True)
class ChainVerification:
    entry_count: int
    head_sequence: int
    head_hash: str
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

    erased_sequences = list_erased_sequences(organisation_id, start, head)
    invalid_sequence = find_first_invalid_sequence(organisation_id, start, end, erased_sequences)
    if invalid_sequence is not None and has_later_removal(organisation_id, checkpoint, head):
        return verify_audit_chain(organisation_id, after_sequence=after_sequence, step_size=step_size)
    return ChainVerification(
        entry_count=head.sequence - checkpoint.sequence,
        head_sequence=head.sequence,
        head_hash=head.hash,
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


def list_erased_sequences(organisation_id: UUID, start: ChainLink, head: ChainLink) -> set[int]:
    """Return the sequences whose payloads an entry after `start` declares erased."""
    erasures = get_entries_in_range(organisation_id, start.sequence, head.sequence).filter(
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
    for row in read_entry_rows(organisation_id, start, end):
        header, stored_sequence, stored_hash, digest, salt, content = row
        sequence += 1
        chain_hash = compute_link_hash(chain_hash, header)
        is_payload_valid = (
            sequence in erased_sequences
            if content is None
            else compute_payload_digest(salt, content) == digest
        )
        if stored_sequence != sequence or stored_hash != chain_hash or not is_payload_valid:
            return sequence
    return None if (sequence, chain_hash) == end else min(sequence + 1, end.sequence)


def read_entry_rows(organisation_id: UUID, start: ChainLink, end: ChainLink) -> Iterator[tuple[Any, ...]]:
    for after_sequence in range(start.sequence, end.sequence, ENTRIES_PER_QUERY):
        last_sequence = min(after_sequence + ENTRIES_PER_QUERY, end.sequence)
        entries = get_entries_in_range(organisation_id, after_sequence, last_sequence).order_by("sequence")
        yield from entries.values_list(HEADER_EXPRESSION, *VERIFIED_COLUMNS)
