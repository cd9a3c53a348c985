from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from kitproof.api.filters import CamelCaseFilterSet, select_ids
from kitproof.assets.models import Asset
from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.core.text_keys import split_search_words
from kitproof.issues.models import Issue, IssueStatus, Severity


class IssueFilterSet(CamelCaseFilterSet):
    asset_id = filters.UUIDFilter()
    site_id = filters.UUIDFilter()
    inspection_id = filters.UUIDFilter()
    severity = filters.ChoiceFilter(choices=Severity.choices)
    status = filters.ChoiceFilter(choices=IssueStatus.choices, method="filter_by_status")
    search = filters.CharFilter(
        method="filter_by_words",
        max_length=MAX_NAME_LENGTH,
        help_text="Every word must occur in the description, or in the asset's name, tag or serial number.",
    )

    def filter_by_status(self, issues: QuerySet[Issue], name: str, status: str) -> QuerySet[Issue]:
        # The redundant condition lets PostgreSQL use `issue_unresolved_index`.
        return issues.filter(status=status, resolved_at__isnull=status != IssueStatus.RESOLVED)

    def filter_by_words(self, issues: QuerySet[Issue], name: str, text: str) -> QuerySet[Issue]:
        assets = Asset.get_visible_rows(self.request.user)
        for word in split_search_words(text):
            asset_ids = select_ids(assets.filter(search_text__contains=word))
            issues = issues.filter(Q(search_text__contains=word) | Q(asset_id__in=asset_ids))
        return issues
