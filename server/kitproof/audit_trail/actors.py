"""A handover or return writes asset entries, whose actor would reveal a colleague's loan to Staff."""

from uuid import UUID

from django.db.models import QuerySet

from kitproof.accounts.models import User
from kitproof.audit_chain.models import AuditEntry

ACTIONS_WITH_PRIVATE_ACTOR = ["condition_changed", "status_changed"]


def get_visible_actor_id(entry: AuditEntry, reader: User) -> UUID | None:
    is_visible = reader.is_supervisor or entry.action not in ACTIONS_WITH_PRIVATE_ACTOR
    return entry.actor_id if is_visible else None


def filter_by_visible_actor(
    entries: QuerySet[AuditEntry], actor_id: UUID, reader: User
) -> QuerySet[AuditEntry]:
    entries = entries.filter(actor_id=actor_id)
    return entries if reader.is_supervisor else entries.exclude(action__in=ACTIONS_WITH_PRIVATE_ACTOR)
