from collections import defaultdict
from datetime import date, timedelta
from typing import Any, ClassVar
from uuid import UUID

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from kitproof.accounts.models import Site
from kitproof.core.filters import CamelCaseFilterSet
from kitproof.core.limits import MAX_INSTANT, MIN_INSTANT
from kitproof.core.times import get_start_of_day

DATE_VALIDATORS = [MinValueValidator(MIN_INSTANT.date()), MaxValueValidator(MAX_INSTANT.date())]


def build_day_boundary_filter(organisation_id: UUID, lookup: str, day: date) -> Q:
    """Compare `lookup`, such as `due_at__gte`, with the start of `day` at each row's `site_id`."""
    site_ids_by_boundary = defaultdict(list)
    for site_id, time_zone in Site.get_organisation_rows(organisation_id).values_list("id", "time_zone"):
        site_ids_by_boundary[get_start_of_day(day, time_zone)].append(site_id)
    condition = Q()
    for boundary, site_ids in site_ids_by_boundary.items():
        condition |= Q(site_id__in=site_ids, **{lookup: boundary})
    return condition


class SiteDateRangeFilterSet(CamelCaseFilterSet):
    """Adds `startDate` and `endDate`, both inclusive and in the time zone of each row's site."""

    date_field_name: ClassVar[str]

    start_date = filters.DateFilter(method="filter_start_date", validators=DATE_VALIDATORS)
    end_date = filters.DateFilter(method="filter_end_date", validators=DATE_VALIDATORS)

    def filter_start_date(self, rows: QuerySet[Any], name: str, day: date) -> QuerySet[Any]:
        return rows.filter(self._build_filter("gte", day))

    def filter_end_date(self, rows: QuerySet[Any], name: str, day: date) -> QuerySet[Any]:
        return rows.filter(self._build_filter("lt", day + timedelta(days=1)))

    def _build_filter(self, operator: str, day: date) -> Q:
        lookup = f"{self.date_field_name}__{operator}"
        return build_day_boundary_filter(self.request.user.organisation_id, lookup, day)
