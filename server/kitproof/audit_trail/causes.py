"""Tells an automatic effect from the request that caused it.

Every entry of a write stores the same actor and time, and cannot change, so this is derived on reading.
"""

from collections.abc import Sequence
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.audit_chain.models import AuditEntry
from kitproof.audit_trail.visibility import can_read_entity
from kitproof.entities.declarations import get_audit_rules

COMMON_AUTOMATIC_ACTIONS = ("flags_changed",)
DEFAULT_CAUSE_PHRASE = "made a change"


def load_causes(organisation_id: UUID, entries: Sequence[AuditEntry]) -> dict[AuditEntry, AuditEntry]:
    """Map each automatic entry of `entries` to the first entry of its write."""
    hidden_entities = [entity for entity, rules in get_audit_rules().items() if rules.minimum_role is None]
    first_entries = (
        AuditEntry.unscoped.filter(organisation_id=organisation_id, at__in={entry.at for entry in entries})
        .exclude(entity__in=hidden_entities)
        .order_by("at", "actor_id", "sequence")
        .distinct("at", "actor_id")
        .only("at", "actor_id", "entity", "action")
    )
    first_entries_by_write = {(entry.at, entry.actor_id): entry for entry in first_entries}
    causes = {entry: first_entries_by_write.get((entry.at, entry.actor_id), entry) for entry in entries}
    return {entry: cause for entry, cause in causes.items() if is_automatic(entry, cause)}


def is_automatic(entry: AuditEntry, cause: AuditEntry) -> bool:
    rules = get_audit_rules()[entry.entity]
    return (
        entry.actor_id is None
        or entry.action in (*COMMON_AUTOMATIC_ACTIONS, *rules.automatic_actions)
        or (entry.action in rules.cascading_actions and cause.entity != entry.entity)
    )


def get_cause_phrase(cause: AuditEntry, reader: User) -> str:
    if not can_read_entity(reader, cause.entity):
        return DEFAULT_CAUSE_PHRASE
    return get_audit_rules()[cause.entity].cause_phrases.get(cause.action, DEFAULT_CAUSE_PHRASE)
