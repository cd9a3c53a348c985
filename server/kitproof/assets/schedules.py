"""State transitions of schedules. Each function takes assets that were read under the lock."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime
from itertools import chain
from typing import Any
from uuid import UUID

from django.db.models import prefetch_related_objects

from kitproof.assets import deadlines
from kitproof.assets.deadlines import Deadline, Pass
from kitproof.assets.models import Asset, DueReason, IntervalUnit, Schedule
from kitproof.assets.restrictions import ScheduleSummary
from kitproof.assets.schedule_settings import ScheduleSettings
from kitproof.assets.status import AssetFacts, store_asset_facts
from kitproof.core.times import format_iso_instant, get_end_of_next_day
from kitproof.writes.transaction import Write

# Sums of readings are rounded to this, so that 0.1 + 0.2 has reached 0.3.
READING_DECIMAL_PLACES = 3


def load_schedules(assets: Iterable[Asset]) -> dict[Asset, list[Schedule]]:
    """Return them primary first. The `asset` of each is the given instance, which transitions update."""
    assets_by_id = {asset.id: asset for asset in assets}
    schedules_by_id = Schedule.unscoped.filter(asset_id__in=assets_by_id).in_bulk()
    for schedule in schedules_by_id.values():
        schedule.asset = assets_by_id[schedule.asset_id]
    return {
        asset: [schedules_by_id[UUID(summary["id"])] for summary in asset.schedule_summaries]
        for asset in assets_by_id.values()
    }


def load_primary_schedules(assets: Iterable[Asset]) -> list[Schedule]:
    return [schedules[0] for schedules in load_schedules(assets).values()]


def build_first_schedules(
    asset: Asset, settings_list: Sequence[ScheduleSettings] = (), *, now: datetime
) -> list[Schedule]:
    """Return the unsaved schedules of the new `asset`. The default is its own template and interval."""
    primary, *others = settings_list or [ScheduleSettings(asset.template_id, asset.interval_days)]
    return [
        build_schedule(asset, primary, get_imported_pass(asset), now=now, is_primary=True),
        *(build_schedule(asset, settings, None, now=now) for settings in others),
    ]


def get_imported_pass(asset: Asset) -> Pass | None:
    return Pass(asset.imported_check_at) if asset.imported_check_at else None


def build_schedule(
    asset: Asset,
    settings: ScheduleSettings,
    last_pass: Pass | None,
    *,
    now: datetime,
    is_primary: bool = False,
) -> Schedule:
    deadline = deadlines.compute_first_deadline(asset, settings, last_pass, now=now)
    deadline = deadlines.apply_imported_due_time(deadline, settings.imported_due_at)
    if settings.is_imported_as_lapsed and deadline.due_reason in deadlines.IN_DATE_REASONS:
        deadline = deadlines.Deadline(deadline.next_due_at, DueReason.LAPSED)
    return Schedule(
        organisation_id=asset.organisation_id,
        asset=asset,
        is_primary=is_primary,
        **build_settings_values(settings),
        **build_state_values(asset, settings, last_pass, deadline, now=now),
    )


def build_edited_values(
    schedule: Schedule,
    settings: ScheduleSettings,
    last_pass: Pass | None,
    *,
    now: datetime,
    can_postpone_overdue: bool,
) -> dict[str, Any]:
    """`can_postpone_overdue` lets a longer interval end an overdue state."""
    deadline = deadlines.get_deadline(schedule)
    if settings.template_id != schedule.template_id or deadlines.has_new_interval(schedule, settings):
        deadline = deadlines.compute_edited_deadline(
            schedule, settings, last_pass, now=now, can_postpone_overdue=can_postpone_overdue
        )
    if can_postpone_overdue or not deadlines.has_due_time_passed(schedule, now):
        deadline = deadlines.apply_imported_due_time(deadline, settings.imported_due_at)
    state_values = build_state_values(schedule.asset, settings, last_pass, deadline, now=now)
    return build_settings_values(settings) | state_values


def build_settings_values(settings: ScheduleSettings) -> dict[str, Any]:
    return {
        "template_id": settings.template_id,
        "interval_count": settings.interval_count,
        "interval_unit": settings.interval_unit,
        "is_use_based": settings.is_use_based,
        "team_id": settings.team_id,
    }


def build_state_values(
    asset: Asset,
    interval: Schedule | ScheduleSettings,
    last_pass: Pass | None,
    deadline: Deadline,
    *,
    now: datetime,
) -> dict[str, Any]:
    is_metered = interval.interval_unit == IntervalUnit.METER
    passed_reading = last_pass.meter_reading if last_pass and is_metered else None
    due_reading = compute_due_reading(interval, passed_reading)
    return {
        "last_passed_at": last_pass.passed_at if last_pass else None,
        "last_passed_reading": passed_reading,
        **deadlines.apply_meter_reading(deadline, asset, due_reading=due_reading, now=now)._asdict(),
    }


def compute_due_reading(interval: Schedule | ScheduleSettings, passed_reading: float | None) -> float | None:
    if passed_reading is None:
        return None
    return round(passed_reading + interval.interval_count, READING_DECIMAL_PLACES)


def get_due_reading(schedule: Schedule) -> float | None:
    return compute_due_reading(schedule, schedule.last_passed_reading)


def renew_schedules(write: Write, passes: Mapping[Schedule, Pass]) -> None:
    """Start a new interval of each schedule. `last_passed_at` never moves backwards."""
    updates = {}
    for schedule, (passed_at, shift_end_at, reading) in passes.items():
        last_pass = Pass(
            max(passed_at, schedule.last_passed_at or passed_at),
            shift_end_at,
            schedule.last_passed_reading if reading is None else reading,
        )
        interval_end = deadlines.compute_interval_end(schedule, last_pass, schedule.asset.site.time_zone)
        deadline = Deadline(interval_end, DueReason.INTERVAL)
        updates[schedule] = build_state_values(schedule.asset, schedule, last_pass, deadline, now=write.now)
    save_schedules(write, updates, action="renewed")


def backdate_passes(write: Write, passes: Mapping[Schedule, Pass]) -> None:
    """Replace the last pass of each schedule with an earlier one. No due time moves later."""
    updates = {}
    for schedule, last_pass in passes.items():
        deadline = deadlines.get_deadline(schedule)
        interval_end = deadlines.compute_interval_end(schedule, last_pass, schedule.asset.site.time_zone)
        is_earlier = interval_end and deadline.next_due_at and interval_end < deadline.next_due_at
        if is_earlier and deadline.due_reason in deadlines.IN_DATE_REASONS:
            deadline = Deadline(interval_end, DueReason.INTERVAL)
        updates[schedule] = build_state_values(schedule.asset, schedule, last_pass, deadline, now=write.now)
    save_schedules(write, updates, action="updated")


def move_due_time(write: Write, schedule: Schedule, due_at: datetime) -> None:
    deadline = deadlines.compute_moved_deadline(schedule, due_at, now=write.now)
    save_schedules(write, {schedule: deadline._asdict()}, action="rescheduled")


def require_reinspection(write: Write, asset: Asset, *, returned_at: datetime) -> None:
    """Call when `asset` is repaired, found or restored."""
    write.update_row(asset, action="returned_to_service", returned_to_service_at=returned_at)
    primary, *others = load_schedules([asset])[asset]
    due_at = get_end_of_next_day(write.now, asset.site.time_zone)
    updates = {
        primary: Deadline(due_at, DueReason.REINSPECTION)._asdict(),
        **build_postponements(others, now=write.now),
    }
    save_schedules(write, updates, action="reinspection_required")


def resume_schedules(write: Write, assets: Iterable[Asset]) -> None:
    """Call when a block that requires no reinspection ends, such as an expired certificate."""
    overdue_assets = [asset for asset in assets if asset.next_due_at < write.now]
    prefetch_related_objects(overdue_assets, "site")
    schedules = chain.from_iterable(load_schedules(overdue_assets).values())
    save_schedules(write, build_postponements(schedules, now=write.now), action="rescheduled")


def build_postponements(schedules: Iterable[Schedule], *, now: datetime) -> dict[Schedule, dict[str, Any]]:
    """Move each past due time to the end of the next day. The inspection stays required.

    A blocked asset has no recurring assignments, so the one created after the block must not count as missed.
    """
    return {
        schedule: deadlines.compute_moved_deadline(
            schedule, get_end_of_next_day(now, schedule.asset.site.time_zone), now=now
        )._asdict()
        for schedule in schedules
        if deadlines.has_due_time_passed(schedule, now) and not schedule.is_use_based
    }


def save_schedules(write: Write, updates: Mapping[Schedule, Mapping[str, Any]], *, action: str) -> None:
    """Save `updates`, and replace the summaries of these schedules on their assets."""
    write.update_rows(updates.items(), action=action)
    new_summaries = {str(schedule.id): summarise_schedule(schedule) for schedule in updates}
    facts_by_asset = {
        schedule.asset: AssetFacts(
            schedule_summaries=[
                new_summaries.get(summary["id"], summary) for summary in schedule.asset.schedule_summaries
            ]
        )
        for schedule in updates
    }
    store_asset_facts(write, facts_by_asset)


def summarise_schedule(schedule: Schedule) -> ScheduleSummary:
    return {
        "id": str(schedule.id),
        "templateId": str(schedule.template_id),
        "intervalCount": schedule.interval_count,
        "intervalUnit": schedule.interval_unit,
        "isUseBased": schedule.is_use_based,
        "teamId": str(schedule.team_id) if schedule.team_id else None,
        "lastPassedAt": format_iso_instant(schedule.last_passed_at) if schedule.last_passed_at else None,
        "nextDueAt": format_iso_instant(schedule.next_due_at) if schedule.next_due_at else None,
        "nextDueReading": get_due_reading(schedule),
        "dueReason": schedule.due_reason,
    }
