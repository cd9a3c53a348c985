import secrets
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import Value

from kitproof.audit_chain.hashing import compute_entry_hash, compute_payload_digest
from kitproof.audit_chain.models import AuditEntry, AuditPayload
from kitproof.core.batching import split_into_batches
from kitproof.core.json_codec import encode_json
from kitproof.core.models import BULK_BATCH_SIZE, Entity, WriteCounter

# An entry with this action lists, in `after.sequences`, the entries whose payloads were erased.
PAYLOADS_ERASED_ACTION = "payloads_erased"


class UnchainedEntry(NamedTuple):
    """The values of an entry that come from its row. A large write holds many, so it is not a model."""

    entity: str
    entity_id: UUID
    action: str
    asset_id: UUID | None
    site_id: UUID | None
    content: str


def build_unchained_entry(
    row: Entity, action: str, *, before: dict[str, Any] | None, after: dict[str, Any] | None
) -> UnchainedEntry:
    return UnchainedEntry(
        entity=row.entity_name,
        entity_id=row.pk,
        action=action,
        asset_id=row.get_audit_asset_id(),
        site_id=row.get_audit_site_id(),
        content=encode_json({"before": before, "after": after}).decode(),
    )


def append_audit_entries(
    *, counter: WriteCounter, entries: list[UnchainedEntry], actor_id: UUID | None, at: datetime
) -> None:
    """Insert `entries` and advance the head on `counter`, which the caller locks and saves."""
    for batch in split_into_batches(entries, BULK_BATCH_SIZE):
        rows = [chain_entry(counter, unchained, actor_id=actor_id, at=at) for unchained in batch]
        AuditEntry.unscoped.bulk_create([entry for entry, _ in rows])
        AuditPayload.unscoped.bulk_create([payload for _, payload in rows])


def chain_entry(
    counter: WriteCounter, unchained: UnchainedEntry, *, actor_id: UUID | None, at: datetime
) -> tuple[AuditEntry, AuditPayload]:
    """Return the unsaved rows of the entry after the head on `counter`, and make that entry the head."""
    salt = secrets.token_hex(16)
    counter.audit_sequence += 1
    entry = AuditEntry(
        organisation_id=counter.organisation_id,
        sequence=counter.audit_sequence,
        actor_id=actor_id,
        entity=unchained.entity,
        entity_id=unchained.entity_id,
        action=unchained.action,
        asset_id=unchained.asset_id,
        site_id=unchained.site_id,
        at=at,
        payload_digest=compute_payload_digest(salt, unchained.content),
    )
    entry.hash = counter.audit_head_hash = compute_entry_hash(counter.audit_head_hash, entry)
    # With an expression, `bulk_create` sends each `content` as a parameter. Otherwise it sends one array,
    # in which psycopg escapes every quotation mark of the JSON text in Python.
    return entry, AuditPayload(entry_id=entry.id, salt=salt, content=Value(unchained.content))
