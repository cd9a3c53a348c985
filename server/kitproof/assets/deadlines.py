"""When a schedule is due. The app has the same intervals; both are tested against test/rule-cases.json."""

from datetime import datetime, timedelta
from typing import NamedTuple

from kitproof.assets.models import Asset, DueReason, IntervalUnit, Schedule
from kitproof.assets.schedule_settings import ScheduleSettings
from kitproof.core.times import add_calendar_days, add_calendar_months, get_end_of_next_day

UNROSTERED_SHIFT_DURATION = timedelta(hours=12)
IN_DATE_REASONS = (DueReason.INTERVAL, DueReason.RESCHEDULED)


class Pass(NamedTuple):
    """What an interval is counted from."""

    passed_at: datetime
    # The end of its author's rostered shift.
    shift_end_at: datetime | None = None
    meter_reading: float | None = None


class Deadline(NamedTuple):
    next_due_at: datetime | None
    due_reason: str


def compute_interval_end(
    interval: Schedule | ScheduleSettings, last_pass: Pass, time_zone: str
) -> datetime | None:
    """Return None for meter units, whose interval ends at a reading."""
    match interval.interval_unit:
        case IntervalUnit.SHIFT:
            return last_pass.shift_end_at or last_pass.passed_at + UNROSTERED_SHIFT_DURATION
        case IntervalUnit.DAY:
            return add_calendar_days(last_pass.passed_at, interval.interval_count, time_zone)
        case IntervalUnit.MONTH:
            return add_calendar_months(last_pass.passed_at, interval.interval_count, time_zone)
        case _:
            return None


def get_deadline(schedule: Schedule) -> Deadline:
    return Deadline(schedule.next_due_at, schedule.due_reason)


def has_due_time_passed(schedule: Schedule, now: datetime) -> bool:
    return schedule.next_due_at is not None and now > schedule.next_due_at


def compute_first_deadline(
    asset: Asset, settings: Schedule | ScheduleSettings, last_pass: Pass | None, *, now: datetime
) -> Deadline:
    time_zone = asset.site.time_zone
    if last_pass is None:
        return Deadline(get_end_of_next_day(now, time_zone), DueReason.FIRST_CHECK)
    return Deadline(compute_interval_end(settings, last_pass, time_zone), DueReason.INTERVAL)


def compute_moved_deadline(schedule: Schedule, due_at: datetime, *, now: datetime) -> Deadline:
    """An inspection that is already required stays required."""
    if schedule.due_reason not in IN_DATE_REASONS:
        return Deadline(due_at, schedule.due_reason)
    return Deadline(due_at, DueReason.LAPSED if has_due_time_passed(schedule, now) else DueReason.RESCHEDULED)


def compute_edited_deadline(
    schedule: Schedule,
    settings: ScheduleSettings,
    last_pass: Pass | None,
    *,
    now: datetime,
    can_postpone_overdue: bool,
) -> Deadline:
    """`last_pass` is the one that counts for `settings`."""
    if schedule.due_reason == DueReason.REINSPECTION:
        return get_deadline(schedule)
    recomputed = compute_first_deadline(schedule.asset, settings, last_pass, now=now)
    if last_pass is None:
        return Deadline(schedule.next_due_at or recomputed.next_due_at, DueReason.FIRST_CHECK)
    repaired_at = schedule.asset.returned_to_service_at if schedule.is_primary else None
    if settings.template_id != schedule.template_id and repaired_at and last_pass.passed_at < repaired_at:
        return Deadline(schedule.next_due_at, DueReason.REINSPECTION)
    if schedule.last_passed_at is None:
        return recomputed
    if settings.interval_unit == schedule.interval_unit == IntervalUnit.METER:
        return get_deadline(schedule)
    if recomputed.next_due_at is None or schedule.next_due_at is None:
        return recomputed

    # Only a new interval moves the due time later, and never one that a Supervisor chose in advance.
    is_overdue = schedule.due_reason == DueReason.LAPSED or has_due_time_passed(schedule, now)
    can_postpone = (
        (can_postpone_overdue or not is_overdue)
        and has_new_interval(schedule, settings)
        and schedule.due_reason != DueReason.RESCHEDULED
    )
    is_earlier = recomputed.next_due_at < schedule.next_due_at
    return recomputed if can_postpone or is_earlier else get_deadline(schedule)


def has_new_interval(schedule: Schedule, settings: ScheduleSettings) -> bool:
    return (settings.interval_count, settings.interval_unit) != (
        schedule.interval_count,
        schedule.interval_unit,
    )


def apply_imported_due_time(deadline: Deadline, imported_due_at: datetime | None) -> Deadline:
    """A register is no evidence of a pass, so its date never makes an interval longer."""
    if imported_due_at is None or deadline.next_due_at is None:
        return deadline
    if deadline.due_reason == DueReason.FIRST_CHECK:
        return Deadline(imported_due_at, DueReason.FIRST_CHECK)
    if deadline.due_reason in IN_DATE_REASONS and imported_due_at < deadline.next_due_at:
        return Deadline(imported_due_at, DueReason.RESCHEDULED)
    return deadline


def apply_meter_reading(
    deadline: Deadline, asset: Asset, *, due_reading: float | None, now: datetime
) -> Deadline:
    """Compare the reading of `asset` with `due_reading`, which is None unless the unit is meter."""
    if due_reading is None or asset.meter_reading is None:
        return deadline
    is_reached = asset.meter_reading >= due_reading
    if is_reached and deadline.due_reason in IN_DATE_REASONS:
        due_at = get_end_of_next_day(now, asset.site.time_zone)
        return Deadline(min(due_at, deadline.next_due_at or due_at), DueReason.METER_REACHED)
    if not is_reached and deadline.due_reason == DueReason.METER_REACHED:
        return Deadline(None, DueReason.INTERVAL)
    return deadline
