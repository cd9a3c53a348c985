from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from functools import cached_property
from typing import TypeVar
from uuid import UUID

from django.db.models import Case, Expression, Q, QuerySet, Value, When
from django.db.models.functions import Least
from django.utils import timezone

from kitproof.accounts.models import Site, Team, User
from kitproof.assets.models import Asset
from kitproof.core.models import TenantEntity
from kitproof.core.times import get_start_of_day

Row = TypeVar("Row", bound=TenantEntity)


@dataclass(frozen=True)
class Scope:
    """The rows that a figure covers. The dates are inclusive and in the time zone of each row's site."""

    organisation_id: UUID
    start_date: date
    end_date: date
    site: Site | None = None
    team: Team | None = None
    now: datetime = field(default_factory=timezone.now)

    def get_rows(self, model: type[Row]) -> QuerySet[Row]:
        rows = model.get_organisation_rows(self.organisation_id)
        return rows.filter(Q(site=self.site)) if self.site else rows

    def get_assets(self) -> QuerySet[Asset]:
        assets = self.get_rows(Asset).filter(deleted_at=None)
        return assets.filter(responsible_team=self.team) if self.team else assets

    def get_asset_records(self, model: type[Row]) -> QuerySet[Row]:
        rows = self.get_rows(model)
        return rows.filter(Q(asset__responsible_team=self.team)) if self.team else rows

    def get_users(self) -> QuerySet[User]:
        users = User.get_organisation_rows(self.organisation_id)
        return users.filter(team_ids__contains=[self.team.id]) if self.team else users

    def build_period_filter(self, field_name: str) -> Q:
        return self.build_start_filter(field_name) & self.build_end_filter(field_name)

    def build_start_filter(self, field_name: str) -> Q:
        return self._build_boundary_filter(f"{field_name}__gte", self.start_date, min)

    def build_end_filter(self, field_name: str) -> Q:
        return self._build_boundary_filter(f"{field_name}__lt", self._exclusive_end_date, max)

    def build_elapsed_range(self) -> tuple[Expression, Expression]:
        """Return the start of the period, and the earlier of its end and `now`."""
        end = Least(self._build_day_start(self._exclusive_end_date), Value(self.now))
        return self._build_day_start(self.start_date), end

    def build_local_expression(self, build_expression: Callable[[str], Expression]) -> Expression:
        """Select `build_expression(time_zone)` by each row's site. With one time zone there is no CASE."""
        (default_time_zone, _), *other_groups = self._site_ids_by_time_zone.items()
        return Case(
            *(When(site_id__in=site_ids, then=build_expression(zone)) for zone, site_ids in other_groups),
            default=build_expression(default_time_zone),
        )

    def _build_day_start(self, day: date) -> Expression:
        return self.build_local_expression(lambda time_zone: Value(get_start_of_day(day, time_zone)))

    def _build_boundary_filter(
        self, lookup: str, day: date, select_outermost: Callable[[list[datetime]], datetime]
    ) -> Q:
        # A CASE cannot bound an index scan, so the constant `outermost` does.
        outermost = select_outermost([get_start_of_day(day, zone) for zone in self._site_ids_by_time_zone])
        return Q((lookup, outermost), (lookup, self._build_day_start(day)))

    @property
    def _exclusive_end_date(self) -> date:
        return self.end_date + timedelta(days=1)

    @cached_property
    def _site_ids_by_time_zone(self) -> dict[str, list[UUID]]:
        site_ids = defaultdict(list)
        for site in [self.site] if self.site else Site.get_organisation_rows(self.organisation_id):
            site_ids[site.time_zone].append(site.id)
        return site_ids
