from collections import defaultdict
from collections.abc import Callable
from copy import copy
from datetime import date, datetime, timedelta
from typing import Self
from uuid import UUID

from django.db.models import Case, Expression, Q, Value, When

from kitproof.accounts.models import Site
from kitproof.core.times import DEFAULT_TIME_ZONE, get_start_of_day


class SiteCalendar:
    """Builds query conditions on calendar days, in the time zone of each row's `site_id`.

    A row without an existing site uses DEFAULT_TIME_ZONE.
    """

    def __init__(self, organisation_id: UUID) -> None:
        self._site_field_name = "site_id"
        self._site_ids_by_other_time_zone = defaultdict(list)
        sites = Site.get_organisation_rows(organisation_id).exclude(time_zone=DEFAULT_TIME_ZONE)
        for site_id, time_zone in sites.values_list("id", "time_zone"):
            self._site_ids_by_other_time_zone[time_zone].append(site_id)

    def copy_with_site_field(self, field_name: str) -> Self:
        """Return a calendar that reads each row's site from `field_name`."""
        calendar = copy(self)
        calendar._site_field_name = field_name
        return calendar

    def build_period_filter(self, field_name: str, start_date: date, end_date: date) -> Q:
        return self.build_start_filter(field_name, start_date) & self.build_end_filter(field_name, end_date)

    def build_start_filter(self, field_name: str, start_date: date) -> Q:
        """Match the rows whose `field_name` is on or after `start_date`."""
        lookup = f"{field_name}__gte"
        # A CASE cannot bound an index scan, so a constant does.
        index_bound = min(self._list_day_starts(start_date))
        return Q((lookup, index_bound), (lookup, self.build_day_start(start_date)))

    def build_end_filter(self, field_name: str, end_date: date) -> Q:
        """Match the rows whose `field_name` is on or before `end_date`."""
        lookup, next_day = f"{field_name}__lt", end_date + timedelta(days=1)
        index_bound = max(self._list_day_starts(next_day))
        return Q((lookup, index_bound), (lookup, self.build_day_start(next_day)))

    def build_day_start(self, day: date) -> Expression:
        return self.build_local_expression(lambda time_zone: Value(get_start_of_day(day, time_zone)))

    def build_local_expression(self, build_expression: Callable[[str], Expression]) -> Expression:
        """Select `build_expression(time_zone)` for each row. Django omits a CASE that has no WHEN."""
        branches = [
            When(Q((f"{self._site_field_name}__in", site_ids)), then=build_expression(time_zone))
            for time_zone, site_ids in self._site_ids_by_other_time_zone.items()
        ]
        return Case(*branches, default=build_expression(DEFAULT_TIME_ZONE))

    def _list_day_starts(self, day: date) -> list[datetime]:
        time_zones = [DEFAULT_TIME_ZONE, *self._site_ids_by_other_time_zone]
        return [get_start_of_day(day, time_zone) for time_zone in time_zones]
