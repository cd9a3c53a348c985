from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from functools import cached_property
from typing import Any, TypeVar
from uuid import UUID

from django.db.models import Case, Expression, Q, QuerySet, UUIDField, Value, When
from django.db.models.functions import Least
from django.utils import timezone

from kitproof.accounts.models import Site, Team, User
from kitproof.accounts.site_calendar import SiteCalendar
from kitproof.analytics.edit_history import ArchivedInterval, list_archived_intervals, load_past_values
from kitproof.assets.models import Asset
from kitproof.core.models import TenantEntity
from kitproof.core.times import DEFAULT_TIME_ZONE, get_start_of_day

Row = TypeVar("Row", bound=TenantEntity)


def build_past_id(field_name: str, past_ids: dict[UUID, UUID], prefix: str = "") -> Case:
    """Select an asset's `field_name`, or its entry in `past_ids`. `prefix` is the path to the asset."""
    asset_ids_by_past_id = defaultdict(list)
    for asset_id, past_id in past_ids.items():
        asset_ids_by_past_id[past_id].append(asset_id)
    branches = [
        When(Q((f"{prefix}id__in", asset_ids)), then=Value(past_id, UUIDField()))
        for past_id, asset_ids in asset_ids_by_past_id.items()
    ]
    return Case(*branches, default=f"{prefix}{field_name}", output_field=UUIDField())


@dataclass(frozen=True)
class Scope:
    """The rows that a metric covers. The dates are inclusive and in the time zone of each row's site.

    An asset has the site and team, and a user has the teams, that they had at the end of the period.
    """

    organisation_id: UUID
    start_date: date
    end_date: date
    site: Site | None = None
    team: Team | None = None
    now: datetime = field(default_factory=timezone.now)

    @cached_property
    def calendar(self) -> SiteCalendar:
        return SiteCalendar(self.organisation_id)

    @property
    def started_at(self) -> datetime:
        return get_start_of_day(self.start_date, DEFAULT_TIME_ZONE)

    @property
    def ended_at(self) -> datetime:
        """The first instant after the period, for events that belong to no one site."""
        return get_start_of_day(self.end_date + timedelta(days=1), DEFAULT_TIME_ZONE)

    @cached_property
    def past_site_ids(self) -> dict[UUID, UUID]:
        return load_past_values(Asset, self.organisation_id, "site_id", at=self.ended_at)

    @cached_property
    def past_responsible_team_ids(self) -> dict[UUID, UUID]:
        return load_past_values(Asset, self.organisation_id, "responsible_team_id", at=self.ended_at)

    @cached_property
    def archived_intervals(self) -> list[ArchivedInterval]:
        return list_archived_intervals(self.organisation_id, since=self.started_at)

    @cached_property
    def team_ids_by_user_id(self) -> dict[UUID, list[UUID]]:
        """Has the members of `team`, or without one every user who can sign in."""
        users = User.get_organisation_rows(self.organisation_id).filter(can_sign_in=True)
        past_team_ids = load_past_values(User, self.organisation_id, "team_ids", at=self.ended_at)
        return {
            user_id: team_ids
            for user_id, team_ids in (dict(users.values_list("id", "team_ids")) | past_team_ids).items()
            if self.team is None or self.team.id in team_ids
        }

    def get_rows(self, model: type[Row]) -> QuerySet[Row]:
        rows = model.get_organisation_rows(self.organisation_id)
        return rows.filter(Q(site=self.site)) if self.site else rows

    def get_current_assets(self) -> QuerySet[Asset]:
        """Return the unarchived assets that have the site and team now. The period does not apply."""
        assets = self.get_rows(Asset).filter(archived_at=None)
        return assets.filter(responsible_team=self.team) if self.team else assets

    def get_assets(self) -> QuerySet[Any]:
        """Each has `past_site_id`, its site at the end of the period."""
        assets = self._get_team_assets().annotate(past_site_id=build_past_id("site_id", self.past_site_ids))
        return assets.filter(past_site_id=self.site.id) if self.site else assets

    def get_asset_records(self, model: type[Row]) -> QuerySet[Row]:
        rows = self.get_rows(model)
        return rows.filter(Q(asset__in=self._get_team_assets())) if self.team else rows

    def _get_team_assets(self) -> QuerySet[Asset]:
        assets = Asset.get_organisation_rows(self.organisation_id).filter(deleted_at=None)
        if self.team is None:
            return assets
        past_team_id = build_past_id("responsible_team_id", self.past_responsible_team_ids)
        return assets.alias(past_team_id=past_team_id).filter(past_team_id=self.team.id)

    def build_period_filter(self, field_name: str) -> Q:
        return self.calendar.build_period_filter(field_name, self.start_date, self.end_date)

    def build_start_filter(self, field_name: str) -> Q:
        return self.calendar.build_start_filter(field_name, self.start_date)

    def build_end_filter(self, field_name: str) -> Q:
        return self.calendar.build_end_filter(field_name, self.end_date)

    def build_elapsed_range(self, site_field_name: str = "site_id") -> tuple[Expression, Expression]:
        """Return the start of the period, and the earlier of its end and `now`."""
        calendar = self.calendar.copy_with_site_field(site_field_name)
        period_end = calendar.build_day_start(self.end_date + timedelta(days=1))
        return calendar.build_day_start(self.start_date), Least(period_end, Value(self.now))
