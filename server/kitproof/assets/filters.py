from typing import Any
from uuid import UUID

from django.db.models import Func, Q, QuerySet
from django.utils import timezone
from django_filters import rest_framework as filters

from kitproof.api.filters import CamelCaseFilterSet
from kitproof.assets.models import MAX_BARCODE_LENGTH, Asset, AssetStatus
from kitproof.assets.restrictions import Readiness, build_readiness_filter, build_status_filter
from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.core.text_keys import split_search_words


class AssetFilterSet(CamelCaseFilterSet):
    site_id = filters.UUIDFilter()
    template_id = filters.UUIDFilter()
    category = filters.CharFilter(field_name="category_name", lookup_expr="iexact")
    barcode = filters.CharFilter(
        method="filter_by_barcode", max_length=MAX_BARCODE_LENGTH, help_text="One of `barcodes`, exactly."
    )
    status = filters.ChoiceFilter(choices=AssetStatus.choices, method="filter_by_status")
    readiness = filters.ChoiceFilter(choices=Readiness.choices, method="filter_by_readiness")
    search = filters.CharFilter(
        method="filter_by_words",
        max_length=MAX_NAME_LENGTH,
        help_text="Every word must occur in the name, tag, serial number, category, make, model or location. "
        "For Supervisors and Admins, `GET /assets` also searches the borrower's name.",
    )

    def filter_by_barcode(self, assets: QuerySet[Asset], name: str, barcode: str) -> QuerySet[Asset]:
        return assets.filter(barcodes__contains=[barcode])

    def filter_by_status(self, assets: QuerySet[Asset], name: str, status: str) -> QuerySet[Asset]:
        return assets.filter(build_status_filter(status, at=timezone.now()))

    def filter_by_readiness(self, assets: QuerySet[Asset], name: str, readiness: str) -> QuerySet[Asset]:
        return assets.filter(build_readiness_filter(readiness, at=timezone.now()))

    def filter_by_words(self, assets: QuerySet[Asset], name: str, text: str) -> QuerySet[Asset]:
        return assets.filter(*map(self.build_word_filter, split_search_words(text)))

    def build_word_filter(self, word: Func) -> Q:
        return Q(search_text__contains=word)


class MultiAssetRecordFilterSet(CamelCaseFilterSet):
    """For a model with an `asset_ids` column."""

    asset_id = filters.UUIDFilter(method="filter_by_asset")

    def filter_by_asset(self, records: QuerySet[Any], name: str, asset_id: UUID) -> QuerySet[Any]:
        return records.filter(asset_ids__contains=[asset_id])
