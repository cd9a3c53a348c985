from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from kitproof.assets.filters import AssetFilterSet
from kitproof.assets.models import Asset
from kitproof.core.filters import CamelCaseFilterSet
from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.issues.models import Issue, IssueStatus, Severity


class IssueFilterSet(CamelCaseFilterSet):
    asset_id = filters.UUIDFilter()
    site_id = filters.UUIDFilter()
    inspection_id = filters.UUIDFilter()
    severity = filters.ChoiceFilter(choices=Severity.choices)
    status = filters.ChoiceFilter(choices=IssueStatus.choices)
    search = filters.CharFilter(
        method="filter_by_words",
        max_length=MAX_NAME_LENGTH,
        help_text="Every word must occur in the description, or in the asset's name, tag or serial number.",
    )

    def filter_by_words(self, issues: QuerySet[Issue], name: str, text: str) -> QuerySet[Issue]:
        assets = Asset.get_visible_rows(self.request.user)
        for word in text.split():
            # With a list of ids, unlike a subquery, PostgreSQL uses an index for each side of the OR.
            asset_ids = list(AssetFilterSet({"search": word}, assets).qs.values_list("id", flat=True))
            issues = issues.filter(Q(description__icontains=word) | Q(asset_id__in=asset_ids))
        return issues
