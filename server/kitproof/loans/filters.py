from typing import Any

from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from kitproof.accounts.models import User
from kitproof.assets.models import SEARCH_FIELDS, Asset
from kitproof.core.filters import CamelCaseFilterSet
from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.loans.models import LoanRequestStatus, LoanStatus


class BorrowerFilterSet(CamelCaseFilterSet):
    asset_id = filters.UUIDFilter()
    site_id = filters.UUIDFilter()
    borrower_user_id = filters.UUIDFilter()
    search = filters.CharFilter(
        method="filter_by_words",
        max_length=MAX_NAME_LENGTH,
        help_text="Every word must occur in the borrower's name or the asset's name, tag or serial number.",
    )

    def filter_by_words(self, rows: QuerySet[Any], name: str, text: str) -> QuerySet[Any]:
        assets = Asset.get_organisation_rows(self.request.user.organisation_id)
        users = User.get_organisation_rows(self.request.user.organisation_id)
        for word in set(text.split()):
            asset_filter = Q(*((f"{field}__icontains", word) for field in SEARCH_FIELDS), _connector=Q.OR)
            # With literal ids PostgreSQL can use the indexes; an OR of subqueries scans every row.
            asset_ids = list(assets.filter(asset_filter).values_list("id", flat=True))
            user_ids = list(users.filter(name__icontains=word).values_list("id", flat=True))
            rows = rows.filter(Q(asset_id__in=asset_ids) | Q(borrower_user_id__in=user_ids))
        return rows


class LoanFilterSet(BorrowerFilterSet):
    status = filters.ChoiceFilter(choices=LoanStatus.choices)
    has_conflict = filters.BooleanFilter()


class LoanRequestFilterSet(BorrowerFilterSet):
    status = filters.ChoiceFilter(choices=LoanRequestStatus.choices)
