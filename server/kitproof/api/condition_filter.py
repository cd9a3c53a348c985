from typing import Any

from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters


class ConditionFilter(filters.BooleanFilter):
    """`true` keeps the rows that match `condition`, and `false` keeps the others."""

    def __init__(self, condition: Q, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.condition = condition

    def filter(self, rows: QuerySet[Any], value: bool | None) -> QuerySet[Any]:
        if value is None:
            return rows
        return rows.filter(self.condition if value else ~self.condition)
