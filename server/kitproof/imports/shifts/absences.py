"""A day off or a day of leave removes the shift that an earlier file gave for that day."""

import re
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from kitproof.accounts.models import Site
from kitproof.core.times import get_local_date, get_start_of_day
from kitproof.imports.dates import parse_date_and_time
from kitproof.imports.plans import Action
from kitproof.imports.problems import CellError, SkipReason
from kitproof.imports.rows import Row
from kitproof.imports.shifts.fields import ACTIVITY, END, START, START_DATE, TIME_RANGE
from kitproof.imports.shifts.matching import PlannedShift
from kitproof.imports.shifts.notation import TimeNotation
from kitproof.imports.shifts.skip_reasons import classify_label
from kitproof.shifts.models import Shift, ShiftSource

ABSENCE_REASONS = (SkipReason.DAY_OFF, SkipReason.LEAVE)
PARTIAL_DAY_PATTERN = re.compile(r"\d|½|\b(half|part|am|pm|morning|afternoon)\b", re.IGNORECASE)


class Absence(NamedTuple):
    row: Row
    user_id: UUID
    site: Site
    day: date


def find_absence_day(row: Row, date_order: str, notation: TimeNotation) -> date | None:
    """Return the date of `row` if a label says that its user is absent all day. A blank says nothing."""
    cells = (notation.expand_code(row.get_cell(field)) for field in (ACTIVITY, TIME_RANGE, START, END))
    labels = list(filter(None, cells))
    is_absent = any(classify_label(label) in ABSENCE_REASONS for label in labels)
    if not is_absent or any(map(PARTIAL_DAY_PATTERN.search, labels)):
        return None
    try:
        start = parse_date_and_time(row.get_text(START_DATE), date_order)
    except CellError:
        return None
    return None if start.time else start.day


def plan_removals(absences: list[Absence], kept_shift_ids: set[UUID]) -> list[PlannedShift]:
    """A shift at another site is kept, because each site may have its own file."""
    rows_by_key = {(absence.user_id, absence.site.id, absence.day): absence.row for absence in absences}
    plan = []
    for shift in load_imported_shifts(absences):
        day = get_local_date(shift.start, shift.site.time_zone)
        row = rows_by_key.get((shift.user_id, shift.site_id, day))
        if row and shift.id not in kept_shift_ids:
            row.skip_reason = None
            plan.append(PlannedShift(row, Action.REMOVE, shift))
    return plan


def load_imported_shifts(absences: list[Absence]) -> list[Shift]:
    if not absences:
        return []
    day_starts = [get_start_of_day(absence.day, absence.site.time_zone) for absence in absences]
    shifts = Shift.get_organisation_rows(absences[0].site.organisation_id).filter(
        source=ShiftSource.CSV,
        user_id__in={absence.user_id for absence in absences},
        # A day with a clock change is longer than 24 hours.
        start__range=(min(day_starts), max(day_starts) + timedelta(days=2)),
    )
    return list(shifts.prefetch_related("site").order_by("start", "id"))
