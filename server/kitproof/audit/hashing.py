"""The hash format of the audit chain. Changing it invalidates every stored chain."""

from datetime import UTC, datetime
from hashlib import sha256
from typing import NamedTuple

from kitproof.audit.models import AuditEntry


class EntryHeader(NamedTuple):
    """The hashed fields of an `AuditEntry`, with ids as text. It is much cheaper to load than the model."""

    id: str
    organisation_id: str
    sequence: int
    actor_id: str | None
    entity: str
    entity_id: str
    action: str
    asset_id: str | None
    site_id: str | None
    at: datetime
    payload_digest: str


def compute_payload_digest(salt: str, content: str) -> str:
    return sha256(f"{salt}{content}".encode()).hexdigest()


def compute_entry_hash(previous_hash: str, entry: AuditEntry | EntryHeader) -> str:
    parts = [
        previous_hash,
        entry.id,
        entry.organisation_id,
        entry.sequence,
        entry.actor_id,
        entry.entity,
        entry.entity_id,
        entry.action,
        entry.asset_id,
        entry.site_id,
        entry.at.astimezone(UTC).isoformat(timespec="microseconds"),
        entry.payload_digest,
    ]
    return sha256("|".join("" if part is None else str(part) for part in parts).encode()).hexdigest()
