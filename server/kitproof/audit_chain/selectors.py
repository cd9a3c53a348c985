from typing import TYPE_CHECKING, Any, NamedTuple
from uuid import UUID

import orjson
from django.db.models import F, QuerySet

from kitproof.audit_chain.models import AuditCheckpoint, AuditEntry
from kitproof.audit_chain.services import PAYLOADS_ERASED_ACTION
from kitproof.core.models import WriteCounter

if TYPE_CHECKING:
    from kitproof.accounts.models import User

STAFF_VISIBLE_ENTITIES = ["asset", "inspection", "issue"]
# Only Admins see the entries of an entity that is not listed.
SUPERVISOR_VISIBLE_ENTITIES = [
    *STAFF_VISIBLE_ENTITIES,
    "annotation",
    "assignment",
    "loan",
    "loanRequest",
    "loanReturn",
    "media",
    "organisation",
    "shift",
    "site",
    "team",
    "template",
    "templateVersion",
    "user",
]
# Verification covers these entries, but no role sees them.
PRIVATE_ENTITIES = ["notification", "notificationSettings"]
ADMIN_ONLY_ACTIONS = ["backup_requested", "data_exported", PAYLOADS_ERASED_ACTION]
POSITION_KEYS = ["lat", "lng", "accuracyM", "distanceM"]


class ChainLink(NamedTuple):
    sequence: int
    hash: str


def get_chain_head(organisation_id: UUID) -> ChainLink:
    counter = WriteCounter.objects.get(pk=organisation_id)
    return ChainLink(counter.audit_sequence, counter.audit_head_hash)


def get_chain_checkpoint(organisation_id: UUID) -> ChainLink:
    checkpoint = AuditCheckpoint.unscoped.filter(pk=organisation_id).first() or AuditCheckpoint()
    return ChainLink(checkpoint.sequence, checkpoint.hash)


def get_entries_in_range(
    organisation_id: UUID, after_sequence: int, last_sequence: int
) -> QuerySet[AuditEntry]:
    return AuditEntry.unscoped.filter(
        organisation_id=organisation_id, sequence__gt=after_sequence, sequence__lte=last_sequence
    )


def get_visible_audit_entries(user: "User") -> QuerySet[AuditEntry]:
    """Return the entries that `user` may see, each annotated with `payload_content`.

    A row outside the range that verification covers is not part of the chain, and is never listed.
    """
    checkpoint, head = get_chain_checkpoint(user.organisation_id), get_chain_head(user.organisation_id)
    entries = get_entries_in_range(user.organisation_id, checkpoint.sequence, head.sequence)
    if not user.is_admin:
        entities = SUPERVISOR_VISIBLE_ENTITIES if user.is_supervisor else STAFF_VISIBLE_ENTITIES
        entries = entries.filter(entity__in=entities).exclude(action__in=ADMIN_ONLY_ACTIONS)
    return entries.exclude(entity__in=PRIVATE_ENTITIES).annotate(payload_content=F("payload__content"))


def parse_visible_payload(payload_content: str | None, user: "User") -> dict[str, Any]:
    """Return `{before, after}` without the values that `user` may not see. Both are null after erasure."""
    if payload_content is None:
        return {"before": None, "after": None}
    payload: dict[str, Any] = orjson.loads(payload_content)
    if not user.is_supervisor:
        for values in filter(None, payload.values()):
            for key in POSITION_KEYS:
                values.pop(key, None)
    return payload
