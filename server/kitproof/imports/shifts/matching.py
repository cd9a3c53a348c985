"""Matches a file's shifts to the stored shifts that they overlap."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Sequence
from copy import copy
from dataclasses import dataclass, field
from uuid import UUID

from kitproof.imports.plans import Action, PlannedRow, get_changed_values
from kitproof.imports.rows import Row
from kitproof.imports.shifts.fields import get_start_field
from kitproof.shifts.models import MAX_SHIFT_DURATION, Shift, ShiftSource


@dataclass(frozen=True)
class FileShift:
    row: Row
    shift: Shift
    overlapped_shifts: list[Shift] = field(default_factory=list)


@dataclass(frozen=True)
class PlannedShift(PlannedRow):
    # As they were before the import. The first is updated, and the others are deleted.
    replaced_shifts: Sequence[Shift] = ()


def plan_shifts(file_shifts: list[FileShift]) -> list[PlannedShift]:
    """Each user's timeline holds their shifts from the file in order, and has no overlap."""
    timelines: dict[UUID, list[FileShift]] = defaultdict(list)
    plan = []
    for item in sorted(file_shifts, key=lambda item: item.shift.start):
        timeline = timelines[item.shift.user_id]
        if not timeline or timeline[-1].shift.end <= item.shift.start:
            timeline.append(item)
        elif get_shift_changes(timeline[-1].shift, item.shift):
            item.row.add_problem(get_start_field(item.row), "shift_repeated")
        else:
            plan.append(PlannedShift(item.row, Action.KEEP, item.shift))
    for stored_shift in load_stored_shifts([item.shift for item in file_shifts]):
        for item in list_overlapping_items(timelines[stored_shift.user_id], stored_shift):
            item.overlapped_shifts.append(stored_shift)
    replaced_ids: set[UUID] = set()
    for timeline in timelines.values():
        for item in timeline:
            plan.append(plan_shift(item, replaced_ids))
            replaced_ids.update(shift.id for shift in plan[-1].replaced_shifts)
    return sorted(plan, key=lambda item: item.row.number)


def get_shift_changes(known_shift: Shift, shift: Shift) -> dict[str, object]:
    return get_changed_values(known_shift, {"start": shift.start, "end": shift.end, "site_id": shift.site_id})


def load_stored_shifts(shifts: list[Shift]) -> list[Shift]:
    """Return the stored shifts that can overlap one of `shifts`."""
    if not shifts:
        return []
    stored_shifts = Shift.get_organisation_rows(shifts[0].organisation_id).filter(
        user_id__in={shift.user_id for shift in shifts},
        start__gt=min(shift.start for shift in shifts) - MAX_SHIFT_DURATION,
        start__lt=max(shift.end for shift in shifts),
    )
    return list(stored_shifts.order_by("start", "id"))


def list_overlapping_items(timeline: list[FileShift], shift: Shift) -> list[FileShift]:
    first_index = bisect_right(timeline, shift.start, key=lambda item: item.shift.end)
    return timeline[first_index : bisect_left(timeline, shift.end, key=lambda item: item.shift.start)]


def plan_shift(item: FileShift, replaced_ids: set[UUID]) -> PlannedShift:
    """A shift replaces the imported shifts that it overlaps, and a manual one with the same start."""
    row, shift = item.row, item.shift
    if hr_shifts := [other for other in item.overlapped_shifts if other.source == ShiftSource.HR]:
        if not any((other.start, other.end) == (shift.start, shift.end) for other in hr_shifts):
            row.add_problem(get_start_field(row), "shift_managed_by_hr")
        return PlannedShift(row, Action.KEEP, shift)
    replaced_shifts = [
        other
        for other in item.overlapped_shifts
        if other.id not in replaced_ids and (other.source == ShiftSource.CSV or other.start == shift.start)
    ]
    if not replaced_shifts:
        return PlannedShift(row, Action.CREATE, shift)
    changes = get_shift_changes(replaced_shifts[0], shift)
    if not changes and len(replaced_shifts) == 1:
        return PlannedShift(row, Action.KEEP, shift)
    return PlannedShift(
        row, Action.UPDATE, copy(replaced_shifts[0]), changes, replaced_shifts=replaced_shifts
    )
