from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db.models import Value
from django.db.models.functions import Concat

from kitproof.accounts.models import Team, User
from kitproof.assets.models import Asset
from kitproof.checklists.models import Template
from kitproof.core.models import TenantEntity
from kitproof.loans.models import Loan, LoanRequest
from kitproof.shifts.models import Shift

REMOVED_NAME = "(no longer on record)"

# The entity whose ids a payload key holds. Every other reference is to a user.
REFERENCED_ENTITIES = {
    "defaultSiteId": "site",
    "responsibleTeamId": "team",
    "siteId": "site",
    "teamId": "team",
    "teamIds": "team",
    "templateId": "template",
}
# A record without a name of its own takes that of the person it concerns.
NAME_EXPRESSIONS: dict[type[TenantEntity], Any] = {
    Asset: Concat("name", Value(" ("), "asset_tag", Value(")")),
    Loan: "borrower_user__name",
    LoanRequest: "borrower_user__name",
    Shift: "user__name",
    Team: "name",
    Template: "name",
    User: "name",
}


def load_names(organisation_id: UUID, ids_by_entity: Mapping[str, set[Any]]) -> dict[str, str]:
    """Return current names by id, with one query per entity."""
    names_by_id: dict[str, str] = {}
    for model, name_expression in NAME_EXPRESSIONS.items():
        if row_ids := ids_by_entity.get(model.entity_name):
            rows = model.get_organisation_rows(organisation_id).filter(pk__in=row_ids)
            names_by_id |= {str(row_id): name for row_id, name in rows.values_list("id", name_expression)}
    return names_by_id
