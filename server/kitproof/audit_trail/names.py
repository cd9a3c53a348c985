from collections.abc import Mapping
from typing import Any

from kitproof.accounts.models import User
from kitproof.accounts.namesakes import load_qualifiers
from kitproof.core.models import TenantEntity
from kitproof.entities.declarations import get_entity_declarations


def load_names(reader: User, ids_by_entity: Mapping[str, set[Any]]) -> dict[str, str]:
    """Return current names by id, with one query per entity. A namesake has their qualifier."""
    names_by_id: dict[str, str] = {}
    for entity, row_ids in ids_by_entity.items():
        declaration = get_entity_declarations()[entity]
        name_expression = declaration.audit.name_expression
        if name_expression and issubclass(declaration.model, TenantEntity):
            rows = declaration.model.get_organisation_rows(reader.organisation_id).filter(pk__in=row_ids)
            names_by_id |= {str(row_id): name for row_id, name in rows.values_list("id", name_expression)}
    for user_id, qualifier in load_qualifiers(reader).items():
        if str(user_id) in names_by_id:
            names_by_id[str(user_id)] += f" ({qualifier})"
    return names_by_id
