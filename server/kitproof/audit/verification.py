from dataclasses import dataclass
from uuid import UUID

import orjson

from kitproof.audit.hashing import compute_entry_hash, compute_payload_digest
from kitproof.audit.models import AuditCheckpoint, AuditEntry
from kitproof.audit.services import PAYLOADS_ERASED_ACTION
from kitproof.core.models import WriteCounter


@dataclass(frozen=True)
class ChainVerification:
    entry_count: int
    head_sequence: int
    head_hash: str
    first_invalid_sequence: int | None

    @property
    def is_chain_valid(self) -> bool:
        return self.first_invalid_sequence is None


def verify_audit_chain(organisation_id: UUID) -> ChainVerification:
    counter = WriteCounter.objects.get(pk=organisation_id)
    checkpoint = AuditCheckpoint.unscoped.filter(pk=organisation_id).first() or AuditCheckpoint()
    return ChainVerification(
        entry_count=counter.audit_sequence - checkpoint.sequence,
        head_sequence=counter.audit_sequence,
        head_hash=counter.audit_head_hash,
        first_invalid_sequence=find_first_invalid_sequence(checkpoint, counter),
    )


def find_first_invalid_sequence(checkpoint: AuditCheckpoint, counter: WriteCounter) -> int | None:
    entries = AuditEntry.unscoped.filter(
        organisation_id=counter.organisation_id,
        sequence__gt=checkpoint.sequence,
        sequence__lte=counter.audit_sequence,
    )
    sequence, chain_hash = checkpoint.sequence, checkpoint.hash
    sequences_without_payload: set[int] = set()
    for entry in entries.select_related("payload").order_by("sequence").iterator():
        sequence += 1
        chain_hash = compute_entry_hash(chain_hash, entry)
        if entry.sequence != sequence or entry.hash != chain_hash:
            return sequence
        payload = getattr(entry, "payload", None)
        if payload is None:
            sequences_without_payload.add(sequence)
        elif compute_payload_digest(payload.salt, payload.content) != entry.payload_digest:
            return sequence
        elif entry.action == PAYLOADS_ERASED_ACTION:
            sequences_without_payload -= set(orjson.loads(payload.content)["after"]["sequences"])
    if chain_hash != counter.audit_head_hash:
        return min(sequence + 1, counter.audit_sequence)
    return min(sequences_without_payload, default=None)
