import secrets
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from kitproof.audit.hashing import compute_entry_hash, compute_payload_digest
from kitproof.audit.models import AuditEntry, AuditPayload
from kitproof.core.bulk import insert_rows
from kitproof.core.json_codec import encode_json
from kitproof.core.models import WriteCounter

# An entry with this action lists, in `after.sequences`, the entries whose payloads were erased.
PAYLOADS_ERASED_ACTION = "payloads_erased"


@dataclass(frozen=True, kw_only=True)
class AuditEvent:
    entity: str
    entity_id: UUID
    action: str
    before: dict[str, Any] | None = None
    after: dict[str, Any] | None = None
    asset_id: UUID | None = None
    site_id: UUID | None = None


def append_audit_entries(
    *, counter: WriteCounter, events: list[AuditEvent], actor_id: UUID | None, at: datetime
) -> None:
    """Insert one entry per event and advance the head on `counter`, which the caller locks and saves."""
    entries = []
    payloads = []
    for event in events:
        salt = secrets.token_hex(16)
        content = encode_json({"before": event.before, "after": event.after}).decode()
        counter.audit_sequence += 1
        entry = AuditEntry(
            organisation_id=counter.organisation_id,
            sequence=counter.audit_sequence,
            actor_id=actor_id,
            entity=event.entity,
            entity_id=event.entity_id,
            action=event.action,
            asset_id=event.asset_id,
            site_id=event.site_id,
            at=at,
            payload_digest=compute_payload_digest(salt, content),
        )
        entry.hash = counter.audit_head_hash = compute_entry_hash(counter.audit_head_hash, entry)
        entries.append(entry)
        payloads.append(AuditPayload(entry_id=entry.id, salt=salt, content=content))
    insert_rows(entries)
    insert_rows(payloads)
