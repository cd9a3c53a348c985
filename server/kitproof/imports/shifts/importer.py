from collections.abc import Iterable, Mapping
from datetime import date
from functools import partial
from typing import Any

from django.utils import timezone

from kitproof.accounts.models import Site, User
from kitproof.imports.lookups import build_ineligible_user_lookup, build_user_lookup
from kitproof.imports.mappings import build_value_key, compute_value_digest, count_distinct_values
from kitproof.imports.models import ImportKind
from kitproof.imports.plans import (
    Action,
    Importer,
    ImportOptions,
    Plan,
    get_rows_with_action,
    track_new_records,
)
from kitproof.imports.problems import CellError, SkipReason
from kitproof.imports.rows import Row
from kitproof.imports.shifts.absences import ABSENCE_REASONS, Absence, find_absence_day, plan_removals
from kitproof.imports.shifts.fields import FIELDS, GROUP, SITE, get_end_field
from kitproof.imports.shifts.grids import build_shift_rows, prepare_grid
from kitproof.imports.shifts.matching import FileShift, PlannedShift, plan_shifts
from kitproof.imports.shifts.notation import TimeNotation
from kitproof.imports.shifts.rows import find_shift_code, read_periods
from kitproof.imports.sites import SiteLookup
from kitproof.imports.user_columns import EMAIL, get_user_field, read_full_name
from kitproof.shifts.models import ShiftSource
from kitproof.writes.transaction import Write


def build_shift_importer(
    *,
    week_start: date | None = None,
    clock_format: str | None = None,
    shift_code_mapping: Mapping[str, str] | None = None,
) -> Importer[PlannedShift]:
    texts_by_code = {build_value_key(code): text for code, text in (shift_code_mapping or {}).items()}
    return Importer(
        kind=ImportKind.SHIFTS,
        list_fields=lambda organisation_id: FIELDS,
        prepare_table=lambda table, actor: prepare_grid(table),
        build_rows=partial(build_shift_rows, today=timezone.now().date(), week_start=week_start),
        build_plan=partial(build_shift_plan, notation=TimeNotation(clock_format, texts_by_code)),
        apply_plan=apply_shift_plan,
        describe_plan=describe_shift_plan,
    )


def build_shift_plan(
    rows: Iterable[Row], options: ImportOptions, notation: TimeNotation
) -> list[PlannedShift]:
    reader = ShiftReader(options, notation)
    file_shifts, absences = [], []
    for row in rows:
        file_shifts += reader.read_shifts(row)
        if row.skip_reason in ABSENCE_REASONS and (absence := reader.find_absence(row)):
            absences.append(absence)
    plan = plan_shifts(file_shifts)
    overlapped_ids = {shift.id for item in file_shifts for shift in item.overlapped_shifts}
    return plan + plan_removals(absences, kept_shift_ids=overlapped_ids)


def apply_shift_plan(write: Write, plan: list[PlannedShift], options: ImportOptions) -> None:
    for shifts in track_new_records(plan, options.progress):
        write.create_rows(shifts, action="imported")
    write.update_rows((item.record, item.changes) for item in get_rows_with_action(plan, Action.UPDATE))
    write.delete_rows([shift for item in plan for shift in item.replaced_shifts[1:]])
    write.delete_rows([item.record for item in get_rows_with_action(plan, Action.REMOVE)])


def describe_shift_plan(plan: Plan[PlannedShift], options: ImportOptions) -> dict[str, Any]:
    site_names = (row.get_text(row.choose_field(SITE, GROUP)) for row in plan.rows if not row.skip_reason)
    codes = count_distinct_values(filter(None, map(find_shift_code, plan.rows)))
    stored_items = plan.valid_items if plan.is_accepted else []
    return {
        "removed_count": len(get_rows_with_action(stored_items, Action.REMOVE)),
        "site_values": SiteLookup(options).describe_unknown_names(site_names),
        "shift_codes": [{"value": code, "row_count": row_count} for code, row_count in codes],
    }


class ShiftReader:
    def __init__(self, options: ImportOptions, notation: TimeNotation) -> None:
        self.options = options
        self.notation = notation
        self.users = build_user_lookup(options.actor.organisation_id)
        self.ineligible_users = build_ineligible_user_lookup(options.actor.organisation_id)
        self.sites = SiteLookup(options)

    def read_shifts(self, row: Row) -> list[FileShift]:
        """Return no shift after recording a problem or a skip reason on `row`."""
        periods = read_periods(row, self.options.date_order, self.notation)
        user = None if row.skip_reason else self._read_user(row)
        site = None if row.skip_reason else self._read_site(row)
        if row.problems or not (user and site):
            return []
        shifts = [shift for period in periods if (shift := period.build_shift(user, site, ShiftSource.CSV))]
        if len(shifts) < len(periods):
            row.add_problem(get_end_field(row), "shift_period_invalid")
            return []
        return [FileShift(row, shift) for shift in shifts]

    def find_absence(self, row: Row) -> Absence | None:
        """`row` is skipped, so an unknown user, site or date is not a problem."""
        day = find_absence_day(row, self.options.date_order, self.notation)
        user = self.users.find_row(row.get_text(EMAIL) or read_full_name(row))
        site = self._find_site(row)
        return Absence(row, user.id, site, day) if day and user and site else None

    def _read_user(self, row: Row) -> User | None:
        field = get_user_field(row)
        text = row.get_text(EMAIL) or read_full_name(row)
        row.require_text(field)
        try:
            return self.users.get_row(text) if text else None
        except CellError as error:
            if error.code == "user_unknown" and self.ineligible_users.find_row(text):
                row.mark_skipped(SkipReason.USER_CANNOT_SIGN_IN)
            else:
                row.add_problem(field, error.code, text)
            return None

    def _read_site(self, row: Row) -> Site | None:
        return self._find_site(row) or row.parse_required(row.choose_field(SITE, GROUP), self.sites.get_row)

    def _find_site(self, row: Row) -> Site | None:
        """An unknown group gives the default site. So does an unknown site, once a user has mapped it so."""
        name = row.get_text(SITE)
        can_use_default = not name or compute_value_digest(name) in self.options.mappings.site_ids
        default_site = self.options.site if can_use_default else None
        return self.sites.find_row(name or row.get_text(GROUP)) or default_site
