from collections.abc import Iterable
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db.models import QuerySet
from django_filters import rest_framework as filters
from django_filters.fields import IsoDateTimeField

from kitproof.core.limits import MAX_INSTANT, MIN_INSTANT
from kitproof.core.naming import convert_to_camel_case

MAX_LITERAL_ID_COUNT = 200


def select_ids(rows: QuerySet[Any]) -> Iterable[UUID]:
    """Return the ids of `rows` as a list, or as a subquery if there are more than MAX_LITERAL_ID_COUNT.

    PostgreSQL can use indexes for `... OR id IN (<list>)`, but not for `... OR id IN (<subquery>)`.
    """
    row_ids = rows.values_list("id", flat=True)
    first_ids = list(row_ids[: MAX_LITERAL_ID_COUNT + 1])
    return first_ids if len(first_ids) <= MAX_LITERAL_ID_COUNT else row_ids


class CamelCaseFilterSet(filters.FilterSet):
    """Exposes a filter declared as `asset_id` as the query parameter `assetId`."""

    base_filters: dict[str, Any]

    def __init__(self, data: Any = None, *arguments: Any, **options: Any) -> None:
        # For every request, FilterSet deep-copies each filter in `base_filters` and builds a form field
        # for it. Leaving out the optional filters that `data` does not name saves that work.
        self.base_filters = {
            name: declared
            for name, declared in type(self).base_filters.items()
            if name in (data or {}) or declared.extra["required"]
        }
        super().__init__(data, *arguments, **options)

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
