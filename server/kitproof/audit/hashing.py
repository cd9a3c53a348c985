"""The hash format of the audit chain. Changing it invalidates every stored chain."""

from datetime import UTC
from hashlib import sha256

from kitproof.audit.models import AuditEntry


def compute_payload_digest(salt: str, content: str) -> str:
    return sha256(f"{salt}{content}".encode()).hexdigest()


def compute_entry_hash(previous_hash: str, entry: AuditEntry) -> str:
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
