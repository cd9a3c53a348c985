import secrets
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from kitproof.audit_chain.hashing import compute_entry_hash, compute_payload_digest
from kitproof.audit_chain.models import AuditEntry, AuditPayload
from kitproof.core.json_codec import encode_json
from kitproof.core.models import BULK_BATCH_SIZE, Entity, WriteCounter

# An entry with this action lists, in `after.sequences`, the entries whose payloads were erased.
PAYLOADS_ERASED_ACTION = "payloads_erased"


class UnchainedEntry(NamedTuple):
    """An entry without its sequence, time and hash, which need the organisation's lock."""

    entry: AuditEntry
    payload: AuditPayload


def build_unchained_entry(
    *,
    organisation_id: UUID,
    actor_id: UUID | None,
    row: Entity,
    action: str,
    before: dict[str, Any] | None,
    after: dict[str, Any] | None,
) -> UnchainedEntry:
    salt = secrets.token_hex(16)
    content = encode_json({"before": before, "after": after}).decode()
    entry = AuditEntry(
        organisation_id=organisation_id,
        actor_id=actor_id,
        entity=row.entity_name,
        entity_id=row.pk,
        action=action,
        asset_id=row.get_audit_asset_id(),
        site_id=row.get_audit_site_id(),
        payload_digest=compute_payload_digest(salt, content),
    )
    return UnchainedEntry(entry, AuditPayload(entry_id=entry.id, salt=salt, content=content))


def append_audit_entries(*, counter: WriteCounter, entries: list[UnchainedEntry], at: datetime) -> None:
    """Insert `entries` and advance the head on `counter`, which the caller locks and saves."""
    for entry, _ in entries:
        counter.audit_sequence += 1
        entry.sequence = counter.audit_sequence
        entry.at = at
        entry.hash = counter.audit_head_hash = compute_entry_hash(counter.audit_head_hash, entry)
    AuditEntry.unscoped.bulk_create([entry for entry, _ in entries], batch_size=BULK_BATCH_SIZE)
    AuditPayload.unscoped.bulk_create([payload for _, payload in entries], batch_size=BULK_BATCH_SIZE)
