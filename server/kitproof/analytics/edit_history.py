"""Reads from the audit trail which site and team an asset or user had, and when an asset was archived."""

from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

import orjson
from django.db.models import QuerySet

from kitproof.assets.models import Asset
from kitproof.audit_chain.models import IS_ASSET_OR_USER_EDIT, AuditEntry
from kitproof.core.json_codec import parse_json_value
from kitproof.core.models import TenantEntity
from kitproof.core.naming import convert_to_camel_case


class ArchivedInterval(NamedTuple):
    asset_id: UUID
    archived_at: datetime
    restored_at: datetime


def select_edits(model: type[TenantEntity], organisation_id: UUID, since: datetime) -> QuerySet[AuditEntry]:
    return AuditEntry.unscoped.filter(
        IS_ASSET_OR_USER_EDIT,
        organisation_id=organisation_id,
        entity=model.entity_name,
        at__gte=since,
        payload__isnull=False,
    )


def load_past_values(
    model: type[TenantEntity], organisation_id: UUID, field_name: str, *, at: datetime
) -> dict[UUID, Any]:
    """Return the value that `field_name` had at `at`, by the id of each row in which it has changed since."""
    field: Any = model._meta.get_field(field_name)
    key = convert_to_camel_case(field_name)
    edits = select_edits(model, organisation_id, at).filter(payload__content__contains=f'"{key}":')
    values_by_id = {}
    for row_id, content in edits.order_by("-at", "-sequence").values_list("entity_id", "payload__content"):
        previous_values = orjson.loads(content)["before"] or {}
        if key in previous_values:
            values_by_id[row_id] = parse_json_value(field, previous_values[key])
    return values_by_id


def list_archived_intervals(organisation_id: UUID, *, since: datetime) -> list[ArchivedInterval]:
    """Return one for each restoration of an asset from `since`. `Asset.archived_at` has an open interval."""
    restorations = select_edits(Asset, organisation_id, since).filter(action="restored")
    return [
        ArchivedInterval(asset_id, datetime.fromisoformat(orjson.loads(content)["before"]["archivedAt"]), at)
        for asset_id, content, at in restorations.values_list("entity_id", "payload__content", "at")
    ]
