from datetime import UTC, datetime
from typing import Any

from django.core.exceptions import ValidationError
from django_filters import rest_framework as filters
from django_filters.fields import IsoDateTimeField

from kitproof.core.limits import MAX_INSTANT, MIN_INSTANT
from kitproof.core.naming import convert_to_camel_case


class CamelCaseFilterSet(filters.FilterSet):
    """Exposes a filter declared as `asset_id` as the query parameter `assetId`."""

    @classmethod
    def get_filters(cls) -> dict[str, Any]:
        return {convert_to_camel_case(name): declared for name, declared in super().get_filters().items()}


class InstantFormField(IsoDateTimeField):
    def to_python(self, value: Any) -> datetime | None:
        instant: datetime | None = super().to_python(value)
        if instant is None:
            return None
        if not MIN_INSTANT <= instant < MAX_INSTANT:
            raise ValidationError(f"The year must be from {MIN_INSTANT.year} to {MAX_INSTANT.year - 1}.")
        # PostgreSQL refuses a UTC offset of 16 hours or more.
        return instant.astimezone(UTC)


class InstantFilter(filters.IsoDateTimeFilter):
    field_class = InstantFormField
