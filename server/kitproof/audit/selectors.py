from typing import TYPE_CHECKING, Any

import orjson
from django.db.models import F, QuerySet

from kitproof.audit.models import AuditEntry

if TYPE_CHECKING:
    from kitproof.accounts.models import User

STAFF_VISIBLE_ENTITIES = ["asset", "inspection", "issue"]
POSITION_KEYS = ["lat", "lng", "accuracyM", "distanceM"]


def get_visible_audit_entries(user: "User") -> QuerySet[AuditEntry]:
    """Return the entries that `user` may see, each annotated with `payload_content`."""
    entries = AuditEntry.unscoped.filter(organisation_id=user.organisation_id)
    if not user.is_supervisor:
        entries = entries.filter(entity__in=STAFF_VISIBLE_ENTITIES)
    return entries.annotate(payload_content=F("payload__content"))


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
