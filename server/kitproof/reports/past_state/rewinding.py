from collections.abc import Collection
from datetime import datetime
from typing import TypeVar
from uuid import UUID

import orjson

from kitproof.audit_chain.selectors import get_chain_entries
from kitproof.core.json_codec import parse_json_value
from kitproof.core.models import TenantEntity
from kitproof.verification.audited_values import get_audited_fields

Row = TypeVar("Row", bound=TenantEntity)


def load_past_rows(
    model: type[Row], organisation_id: UUID, row_ids: Collection[UUID], *, at: datetime
) -> dict[UUID, Row]:
    """Return the rows with every audited change after `at` undone. They must not be saved.

    A row that was created later is absent, and one that was deleted later is rebuilt.
    """
    rows = model.get_organisation_rows(organisation_id).in_bulk(row_ids)
    fields_by_key = get_audited_fields(model)
    later_entries = get_chain_entries(organisation_id).filter(
        entity=model.entity_name, entity_id__in=row_ids, at__gt=at, payload__isnull=False
    )
    changes = later_entries.order_by("-sequence").values_list("entity_id", "action", "payload__content")
    for row_id, action, content in changes.iterator():
        if action == "created":
            rows.pop(row_id, None)
        elif previous_values := orjson.loads(content)["before"]:
            row = rows.setdefault(row_id, model(id=row_id, organisation_id=organisation_id))
            for key in previous_values.keys() & fields_by_key.keys():
                field = fields_by_key[key]
                setattr(row, field.attname, parse_json_value(field, previous_values[key]))
    return rows
