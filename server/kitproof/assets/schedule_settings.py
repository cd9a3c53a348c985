"""What a Supervisor chooses for a schedule, as distinct from the state that passes give it."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field, replace
from datetime import datetime
from typing import Any
from uuid import UUID

from kitproof.assets.models import MAX_INTERVAL_DAYS, Asset, IntervalUnit
from kitproof.core.errors import RequestError

MAX_SCHEDULE_COUNT = 10
MAX_INTERVAL_COUNTS: dict[str, int] = {
    IntervalUnit.SHIFT: 1,
    IntervalUnit.DAY: MAX_INTERVAL_DAYS,
    IntervalUnit.MONTH: 120,
    IntervalUnit.METER: 1_000_000,
}


@dataclass(frozen=True)
class ScheduleSettings:
    template_id: UUID
    interval_count: int
    interval_unit: str = IntervalUnit.DAY
    is_use_based: bool = False
    # None means the asset's responsible team.
    team_id: UUID | None = None
    # A register's next due date. It dates a first check, and otherwise can only bring the due time forward.
    imported_due_at: datetime | None = field(default=None, compare=False)
    # True if a register says that a new asset needs an inspection, whatever its dates say.
    is_imported_as_lapsed: bool = field(default=False, compare=False)


def list_schedule_settings(asset: Asset) -> list[ScheduleSettings]:
    """Return the settings of the stored schedules, primary first, without a query."""
    return [parse_settings(summary) for summary in asset.schedule_summaries]


def parse_settings(document: Mapping[str, Any]) -> ScheduleSettings:
    """`document` is an asset's schedule summary or a category's default schedule."""
    return ScheduleSettings(
        template_id=UUID(document["templateId"]),
        interval_count=document["intervalCount"],
        interval_unit=document["intervalUnit"],
        is_use_based=document["isUseBased"],
        team_id=UUID(document["teamId"]) if document["teamId"] else None,
    )


def derive_primary_settings(asset: Asset, *, template_id: UUID, interval_days: int) -> ScheduleSettings:
    """An unchanged `interval_days` keeps the unit, because it only approximates months and shifts."""
    settings = replace(list_schedule_settings(asset)[0], template_id=template_id)
    if interval_days == asset.interval_days:
        return settings
    return replace(settings, interval_count=interval_days, interval_unit=IntervalUnit.DAY)


def validate_schedule_list(settings_list: Sequence[ScheduleSettings]) -> None:
    """Validate all the schedules of one asset, primary first."""
    if not 1 <= len(settings_list) <= MAX_SCHEDULE_COUNT:
        message = f"An asset has 1 to {MAX_SCHEDULE_COUNT} schedules, not {len(settings_list)}."
        raise RequestError("schedule_count_invalid", message, field_name="schedules")
    if settings_list[0].interval_unit == IntervalUnit.METER:
        message = "The intervalUnit of the primary schedule must not be meter."
        raise RequestError("primary_schedule_undated", message, field_name="intervalUnit")
    for settings in settings_list:
        if settings.interval_count > (maximum := MAX_INTERVAL_COUNTS[settings.interval_unit]):
            message = f"intervalCount must be at most {maximum} for the unit {settings.interval_unit}."
            raise RequestError("interval_too_long", message, field_name="intervalCount")
