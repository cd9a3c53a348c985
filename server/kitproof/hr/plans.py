"""The difference between a complete read of the HR system and the stored HR shifts."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from django.db.models import Q

from kitproof.core.times import get_start_of_day
from kitproof.hr.matching import MatchResult, get_shift_values, match_shifts
from kitproof.hr.models import HrConnection
from kitproof.hr.source_shifts import SourceShift, build_window
from kitproof.imports.plans import get_changed_values
from kitproof.shifts.models import Shift, ShiftSource


@dataclass(frozen=True)
class SyncPlan:
    matches: MatchResult
    creations: list[Shift]
    updates: list[tuple[Shift, dict[str, Any]]]
    removals: list[Shift]
    # Imported shifts that an HR shift makes redundant.
    duplicates: list[Shift]


def build_sync_plan(connection: HrConnection, source_shifts: list[SourceShift], now: datetime) -> SyncPlan:
    """Shifts that have ended, or began before today, are history: a source need not list them any more."""
    matches = match_shifts(connection, source_shifts)
    time_zone = connection.default_site.time_zone
    is_removable = Q(
        start__gte=get_start_of_day(build_window(now, time_zone).first_day, time_zone), end__gt=now
    )
    stored_shifts = Shift.get_organisation_rows(connection.organisation_id).filter(
        is_removable | Q(external_id__in=list(matches.shifts_by_external_id)), source=ShiftSource.HR
    )
    new_shifts = dict(matches.shifts_by_external_id)
    updates = []
    removals = []
    for stored_shift in stored_shifts:
        shift = new_shifts.pop(stored_shift.external_id, None)
        if shift is None:
            removals.append(stored_shift)
        elif changes := get_changed_values(stored_shift, get_shift_values(shift)):
            updates.append((stored_shift, changes))
    duplicates = list_imported_duplicates(connection, matches.shifts_by_external_id.values())
    return SyncPlan(matches, list(new_shifts.values()), updates, removals, duplicates)


def list_imported_duplicates(connection: HrConnection, hr_shifts: Collection[Shift]) -> list[Shift]:
    """The site is not compared: either source may have used a default."""
    hr_keys = {(shift.user_id, shift.start, shift.end) for shift in hr_shifts}
    imported_shifts = Shift.get_organisation_rows(connection.organisation_id).filter(
        source=ShiftSource.CSV, start__in={shift.start for shift in hr_shifts}
    )
    return [shift for shift in imported_shifts if (shift.user_id, shift.start, shift.end) in hr_keys]
