"""The hash format of the audit chain. Changing it invalidates every stored chain."""

from datetime import UTC
from hashlib import sha256

from kitproof.audit_chain.models import AuditEntry


def format_header(entry: AuditEntry) -> str:
    values = [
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
    return "|".join(["" if value is None else str(value) for value in values])


def compute_entry_hash(previous_hash: str, entry: AuditEntry) -> str:
    return sha256(f"{previous_hash}|{format_header(entry)}".encode()).hexdigest()


def compute_payload_digest(salt: str, content: str) -> str:
    return sha256(f"{salt}{content}".encode()).hexdigest()
