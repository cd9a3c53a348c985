"""State transitions of schedules. Each function takes assets that were read under the lock."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from kitproof.assets.models import Asset, DueReason, Schedule
from kitproof.assets.restrictions import ScheduleSummary
from kitproof.assets.status import AssetFacts, store_asset_facts
from kitproof.core.times import add_calendar_days, format_iso_instant, get_end_of_next_day
from kitproof.writes.transaction import Write


class Deadline(NamedTuple):
    next_due_at: datetime
    due_reason: str


@dataclass(frozen=True, kw_only=True)
class ScheduleEdit:
    schedule: Schedule
    template_id: UUID
    interval_count: int
    # The last pass that counts for `template_id`.
    last_passed_at: datetime | None


def load_primary_schedules(assets: Sequence[Asset]) -> list[Schedule]:
    """The `asset` of each schedule is the instance in `assets`, so a transition updates that instance."""
    assets_by_id = {asset.id: asset for asset in assets}
    schedules = list(Schedule.unscoped.filter(asset_id__in=assets_by_id, is_primary=True))
    for schedule in schedules:
        schedule.asset = assets_by_id[schedule.asset_id]
    return schedules


def build_primary_schedule(asset: Asset, *, now: datetime) -> Schedule:
    """Return the unsaved schedule of the new `asset`."""
    time_zone = asset.site.time_zone
    if asset.imported_check_at:
        interval_end = add_calendar_days(asset.imported_check_at, asset.interval_days, time_zone)
        deadline = Deadline(interval_end, DueReason.INTERVAL)
    else:
        deadline = Deadline(get_end_of_next_day(now, time_zone), DueReason.FIRST_CHECK)
    return Schedule(
        organisation_id=asset.organisation_id,
        asset=asset,
        is_primary=True,
        template_id=asset.template_id,
        interval_count=asset.interval_days,
        last_passed_at=asset.imported_check_at,
        next_due_at=deadline.next_due_at,
        due_reason=deadline.due_reason,
    )


def renew_schedules(write: Write, pass_times: Mapping[Schedule, datetime]) -> None:
    """Start a new interval of each schedule. `last_passed_at` never moves backwards."""
    updates = {}
    for schedule, passed_at in pass_times.items():
        last_passed_at = max(passed_at, schedule.last_passed_at or passed_at)
        time_zone = schedule.asset.site.time_zone
        updates[schedule] = {
            "last_passed_at": last_passed_at,
            "next_due_at": add_calendar_days(last_passed_at, schedule.interval_count, time_zone),
            "due_reason": DueReason.INTERVAL,
        }
    save_schedules(write, updates, action="renewed")


def move_due_time(write: Write, asset: Asset, due_at: datetime) -> None:
    """Move the due time of the primary schedule. An inspection that is already required stays required."""
    [schedule] = load_primary_schedules([asset])
    due_reason = schedule.due_reason
    if due_reason in (DueReason.INTERVAL, DueReason.RESCHEDULED):
        due_reason = DueReason.LAPSED if write.now > schedule.next_due_at else DueReason.RESCHEDULED
    save_schedules(write, {schedule: {"next_due_at": due_at, "due_reason": due_reason}}, action="rescheduled")


def require_reinspection(write: Write, asset: Asset, *, returned_at: datetime) -> None:
    """Call when the last blocking issue of `asset` is resolved."""
    write.update_row(asset, action="returned_to_service", returned_to_service_at=returned_at)
    [schedule] = load_primary_schedules([asset])
    changes = {
        "next_due_at": get_end_of_next_day(write.now, asset.site.time_zone),
        "due_reason": DueReason.REINSPECTION,
    }
    save_schedules(write, {schedule: changes}, action="reinspection_required")


def edit_schedules(write: Write, edits: Sequence[ScheduleEdit], *, can_postpone_overdue: bool) -> None:
    """Change templates and intervals. `can_postpone_overdue` lets a longer interval end an overdue state."""
    updates = {}
    for edit in edits:
        schedule = edit.schedule
        is_overdue = schedule.due_reason == DueReason.LAPSED or write.now > schedule.next_due_at
        deadline = compute_edited_deadline(edit, can_postpone=can_postpone_overdue or not is_overdue)
        updates[schedule] = {
            "template_id": edit.template_id,
            "interval_count": edit.interval_count,
            "last_passed_at": edit.last_passed_at,
            "next_due_at": deadline.next_due_at,
            "due_reason": deadline.due_reason,
        }
    save_schedules(write, updates, action="updated")


def compute_edited_deadline(edit: ScheduleEdit, *, can_postpone: bool) -> Deadline:
    schedule = edit.schedule
    if schedule.due_reason == DueReason.REINSPECTION:
        return Deadline(schedule.next_due_at, DueReason.REINSPECTION)
    if edit.last_passed_at is None:
        return Deadline(schedule.next_due_at, DueReason.FIRST_CHECK)
    repaired_at = schedule.asset.returned_to_service_at
    if edit.template_id != schedule.template_id and repaired_at and edit.last_passed_at < repaired_at:
        return Deadline(schedule.next_due_at, DueReason.REINSPECTION)

    interval_end = add_calendar_days(edit.last_passed_at, edit.interval_count, schedule.asset.site.time_zone)
    # Only a new interval moves the due time later, and never one that a Supervisor chose in advance.
    is_recomputed = (
        can_postpone
        and edit.interval_count != schedule.interval_count
        and schedule.due_reason != DueReason.RESCHEDULED
    )
    has_gained_pass = schedule.last_passed_at is None
    if is_recomputed or has_gained_pass or interval_end < schedule.next_due_at:
        return Deadline(interval_end, DueReason.INTERVAL)
    return Deadline(schedule.next_due_at, schedule.due_reason)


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
        "lastPassedAt": format_iso_instant(schedule.last_passed_at) if schedule.last_passed_at else None,
        "nextDueAt": format_iso_instant(schedule.next_due_at),
        "dueReason": schedule.due_reason,
    }
