from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from functools import cached_property
from typing import TypeVar
from uuid import UUID

from django.db.models import Expression, Q, QuerySet, Value
from django.db.models.functions import Least
from django.utils import timezone

from kitproof.accounts.models import Site, Team, User
from kitproof.accounts.site_calendar import SiteCalendar
from kitproof.assets.models import Asset
from kitproof.core.models import TenantEntity

Row = TypeVar("Row", bound=TenantEntity)


@dataclass(frozen=True)
class Scope:
    """The rows that a metric covers. The dates are inclusive and in the time zone of each row's site."""

    organisation_id: UUID
    start_date: date
    end_date: date
    site: Site | None = None
    team: Team | None = None
    now: datetime = field(default_factory=timezone.now)

    @cached_property
    def calendar(self) -> SiteCalendar:
        return SiteCalendar(self.organisation_id)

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
        users = User.get_organisation_rows(self.organisation_id).filter(can_sign_in=True)
        return users.filter(team_ids__contains=[self.team.id]) if self.team else users

    def build_period_filter(self, field_name: str) -> Q:
        return self.calendar.build_period_filter(field_name, self.start_date, self.end_date)

    def build_start_filter(self, field_name: str) -> Q:
        return self.calendar.build_start_filter(field_name, self.start_date)

    def build_end_filter(self, field_name: str) -> Q:
        return self.calendar.build_end_filter(field_name, self.end_date)

    def build_elapsed_range(self) -> tuple[Expression, Expression]:
        """Return the start of the period, and the earlier of its end and `now`."""
        period_end = self.calendar.build_day_start(self.end_date + timedelta(days=1))
        return self.calendar.build_day_start(self.start_date), Least(period_end, Value(self.now))
