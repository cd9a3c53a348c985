from uuid import UUID

from django.db.models import QuerySet
from django_filters import rest_framework as filters

from kitproof.accounts.date_ranges import SiteDateRangeFilterSet
from kitproof.api.condition_filter import ConditionFilter
from kitproof.inspections.models import HAS_FAILED_ITEMS, NEEDS_REVIEW, Inspection, InspectionResult


class InspectionFilterSet(SiteDateRangeFilterSet):
    date_field_name = "checked_at"

    asset_id = filters.UUIDFilter()
    site_id = filters.UUIDFilter()
    assignment_id = filters.UUIDFilter()
    user_id = filters.UUIDFilter(field_name="author_id")
    team_id = filters.UUIDFilter(method="filter_team", help_text="Checks by the team's current members.")
    result = filters.ChoiceFilter(choices=InspectionResult.choices)
    location_verified = filters.BooleanFilter()
    has_failed_items = ConditionFilter(HAS_FAILED_ITEMS)
    needs_review = ConditionFilter(NEEDS_REVIEW, help_text="Failed, scored 1 or flagged, and not reviewed.")

    def filter_team(self, rows: QuerySet[Inspection], name: str, team_id: UUID) -> QuerySet[Inspection]:
        return rows.filter(author__team_ids__contains=[team_id])
