from typing import Any

from django.db.models import Func, Q, QuerySet
from django.db.models.lookups import Contains
from django_filters import rest_framework as filters

from kitproof.accounts.models import User
from kitproof.api.filters import CamelCaseFilterSet, select_ids
from kitproof.assets.filters import AssetFilterSet
from kitproof.assets.models import Asset
from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.core.text_keys import build_search_text, split_search_words
from kitproof.loans.models import Loan, LoanRequestStatus, LoanStatus


class RegisterFilterSet(AssetFilterSet):
    """Also searches the name of an asset's borrower, except for Staff, who must not learn it."""

    def build_word_filter(self, word: Func) -> Q:
        user = self.request.user
        if not user.is_supervisor:
            return super().build_word_filter(word)
        open_loans = Loan.get_organisation_rows(user.organisation_id).filter(
            Contains(build_search_text("borrower_user__name"), word), returned_at=None
        )
        # With a subquery instead of a list, PostgreSQL could not use `asset_search_index`.
        lent_asset_ids = list(open_loans.values_list("asset_id", flat=True))
        return super().build_word_filter(word) | Q(pk__in=lent_asset_ids)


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
        for word in split_search_words(text):
            asset_ids = select_ids(assets.filter(search_text__contains=word))
            user_ids = select_ids(users.filter(Contains(build_search_text("name"), word)))
            rows = rows.filter(Q(asset_id__in=asset_ids) | Q(borrower_user_id__in=user_ids))
        return rows


class LoanFilterSet(BorrowerFilterSet):
    status = filters.ChoiceFilter(choices=LoanStatus.choices, method="filter_by_status")
    has_conflict = filters.BooleanFilter()
    needs_review = filters.BooleanFilter()

    def filter_by_status(self, loans: QuerySet[Any], name: str, status: str) -> QuerySet[Any]:
        # The redundant condition lets PostgreSQL use `loan_return_time_index`.
        return loans.filter(status=status, returned_at__isnull=status != LoanStatus.RETURNED)


class LoanRequestFilterSet(BorrowerFilterSet):
    booking_id = filters.UUIDFilter()
    status = filters.ChoiceFilter(choices=LoanRequestStatus.choices)
