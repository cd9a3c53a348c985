"""Narrow the records of a scope to those that one figure counts."""

from django.db.models import Q, QuerySet
from django.utils import timezone
from django_filters import rest_framework as filters

from kitproof.analytics.asset_metrics import HAS_METER_HOURS
from kitproof.api.condition_filter import ConditionFilter
from kitproof.api.filters import CamelCaseFilterSet
from kitproof.assets.models import Asset
from kitproof.assets.restrictions import Readiness, build_readiness_filter
from kitproof.assignments.outcomes import DONE_OUTCOMES, Outcome
from kitproof.inspections.models import HAS_FAILED_ITEMS, Inspection, InspectionResult
from kitproof.issues.models import Severity
from kitproof.loans.models import WriteOffOutcome


class CountedAssetFilterSet(CamelCaseFilterSet):
    readiness = filters.ChoiceFilter(choices=Readiness.choices, method="filter_by_readiness")

    def filter_by_readiness(self, assets: QuerySet[Asset], name: str, readiness: str) -> QuerySet[Asset]:
        return assets.filter(build_readiness_filter(readiness, at=timezone.now()))


class CountedAssignmentFilterSet(CamelCaseFilterSet):
    user_id = filters.UUIDFilter(field_name="credited_user_id")
    outcome = filters.ChoiceFilter(choices=Outcome.choices)
    is_done = ConditionFilter(Q(outcome__in=DONE_OUTCOMES))


class CountedInspectionFilterSet(CamelCaseFilterSet):
    user_id = filters.UUIDFilter(field_name="author_id")
    result = filters.ChoiceFilter(choices=InspectionResult.choices)
    location_verified = filters.BooleanFilter()
    has_failed_items = ConditionFilter(HAS_FAILED_ITEMS)
    has_meter_hours = ConditionFilter(HAS_METER_HOURS)
    failed_item_label = filters.CharFilter(method="filter_by_failed_item")

    def filter_by_failed_item(
        self, rows: QuerySet[Inspection], name: str, label: str
    ) -> QuerySet[Inspection]:
        # The redundant condition lets PostgreSQL use `inspection_failed_item_index`.
        return rows.filter(HAS_FAILED_ITEMS, failed_item_labels__contains=[label])


class ResolvedIssueFilterSet(CamelCaseFilterSet):
    severity = filters.ChoiceFilter(choices=Severity.choices)


class CountedLoanFilterSet(CamelCaseFilterSet):
    asset_id = filters.UUIDFilter()


class WriteOffFilterSet(CamelCaseFilterSet):
    outcome = filters.ChoiceFilter(field_name="write_off_outcome", choices=WriteOffOutcome.choices)


class OutageFilterSet(CamelCaseFilterSet):
    asset_id = filters.UUIDFilter(field_name="id")
