"""Which audit entries, payload values and actors a user may see."""

from typing import Any
from uuid import UUID

import orjson
from django.db.models import F, Q, QuerySet

from kitproof.accounts.models import User
from kitproof.audit_chain.models import AuditEntry
from kitproof.audit_chain.selectors import get_chain_entries
from kitproof.entities.declarations import get_audit_rules


def get_visible_audit_entries(reader: User) -> QuerySet[AuditEntry]:
    """Return the entries that `reader` may see, each annotated with `payload_content`."""
    entries = get_chain_entries(reader.organisation_id)
    return entries.filter(build_visibility_filter(reader)).annotate(payload_content=F("payload__content"))


def can_read_entity(reader: User, entity: str) -> bool:
    minimum_role = get_audit_rules()[entity].minimum_role
    return minimum_role is not None and reader.has_role(minimum_role)


def build_visibility_filter(reader: User) -> Q:
    visible_rules = {
        entity: rules for entity, rules in get_audit_rules().items() if can_read_entity(reader, entity)
    }
    is_visible = Q(entity__in=list(visible_rules))
    for entity, rules in visible_rules.items():
        if rules.admin_only_actions and not reader.is_admin:
            is_visible &= ~Q(entity=entity, action__in=rules.admin_only_actions)
    return is_visible


def parse_visible_payload(entity: str, payload_content: str | None, reader: User) -> dict[str, Any]:
    """Return `{before, after}` without the values that `reader` may not see. Both are null after erasure."""
    if payload_content is None:
        return {"before": None, "after": None}
    payload: dict[str, Any] = orjson.loads(payload_content)
    if not reader.is_supervisor:
        for values in filter(None, payload.values()):
            for key in get_audit_rules()[entity].supervisor_only_keys:
                values.pop(key, None)
    return payload


def get_visible_actor_id(entry: AuditEntry, reader: User) -> UUID | None:
    has_private_actor = entry.action in get_audit_rules()[entry.entity].private_actor_actions
    return entry.actor_id if reader.is_supervisor or not has_private_actor else None


def filter_by_visible_actor(
    entries: QuerySet[AuditEntry], actor_id: UUID, reader: User
) -> QuerySet[AuditEntry]:
    entries = entries.filter(actor_id=actor_id)
    if not reader.is_supervisor:
        for entity, rules in get_audit_rules().items():
            entries = entries.exclude(entity=entity, action__in=rules.private_actor_actions)
    return entries
