from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from kitproof.assets.models import SEARCH_FIELDS, Asset, AssetStatus
from kitproof.core.filters import CamelCaseFilterSet
from kitproof.core.limits import MAX_NAME_LENGTH


class AssetFilterSet(CamelCaseFilterSet):
    site_id = filters.UUIDFilter()
    template_id = filters.UUIDFilter()
    category = filters.CharFilter(lookup_expr="iexact")
    status = filters.ChoiceFilter(choices=AssetStatus.choices)
    search = filters.CharFilter(
        method="filter_by_words",
        max_length=MAX_NAME_LENGTH,
        help_text="Every word must occur in the name, tag or serial number.",
    )

    def filter_by_words(self, assets: QuerySet[Asset], name: str, text: str) -> QuerySet[Asset]:
        for word in text.split():
            word_filter = Q()
            for field_name in SEARCH_FIELDS:
                word_filter |= Q(**{f"{field_name}__icontains": word})
            assets = assets.filter(word_filter)
        return assets
