from typing import Any

from django_filters import rest_framework as filters

from kitproof.core.naming import convert_to_camel_case


class CamelCaseFilterSet(filters.FilterSet):
    """Exposes a filter declared as `asset_id` as the query parameter `assetId`."""

    @classmethod
    def get_filters(cls) -> dict[str, Any]:
        return {convert_to_camel_case(name): declared for name, declared in super().get_filters().items()}
