"""A shift is identified by its user and start, so a repeated import finds the same rows."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from kitproof.accounts.models import Site, User
from kitproof.imports import shift_rows
from kitproof.imports.lookups import NameLookup, build_site_lookup, build_user_lookup
from kitproof.imports.models import ImportKind
from kitproof.imports.plans import (
    Action,
    Importer,
    ImportOptions,
    PlannedRow,
    get_rows_with_action,
    plan_update,
    track_new_records,
)
from kitproof.imports.rows import Row
from kitproof.imports.shift_rows import EMAIL, END, END_DATE, GROUP, SITE, START, START_DATE, USER_NAME
from kitproof.shifts.models import Shift, ShiftSource
from kitproof.writes.transaction import Write

ShiftKey = tuple[UUID, datetime]


def build_shift_plan(rows: Iterable[Row], options: ImportOptions) -> list[PlannedRow]:
    users = build_user_lookup(options.actor.organisation_id)
    sites = build_site_lookup(options.actor.organisation_id)
    shifts_by_row = {row: shift for row in rows if (shift := read_shift(row, users, sites, options))}
    stored_shifts = load_stored_shifts(list(shifts_by_row.values()))
    earlier_shifts: dict[ShiftKey, Shift] = {}
    plan = []
    for row, shift in shifts_by_row.items():
        key = (shift.user_id, shift.start)
        plan.append(plan_shift(row, shift, earlier_shifts.get(key), stored_shifts.get(key)))
        earlier_shifts.setdefault(key, shift)
    return plan


def read_shift(
    row: Row, users: NameLookup[User], sites: NameLookup[Site], options: ImportOptions
) -> Shift | None:
    user = row.parse_required(row.choose_field(EMAIL, USER_NAME), users.get_row)
    site = read_site(row, sites, options.site)
    period = shift_rows.read_period(row, options.date_order)
    if row.problems or not (user and site and period):
        return None
    shift = period.build_shift(user, site, ShiftSource.CSV)
    if shift is None:
        row.add_problem(row.choose_field(END, END_DATE), "shift_period_invalid")
    return shift


def read_site(row: Row, sites: NameLookup[Site], default_site: Site | None) -> Site | None:
    """A Microsoft Teams group may be a site or a job, so an unknown one gives the default site."""
    if default_site and not row.get_text(SITE):
        return sites.find_row(row.get_text(GROUP)) or default_site
    return row.parse_required(row.choose_field(SITE, GROUP), sites.get_row)


def load_stored_shifts(shifts: list[Shift]) -> dict[ShiftKey, Shift]:
    if not shifts:
        return {}
    stored_shifts = Shift.get_organisation_rows(shifts[0].organisation_id).filter(
        user_id__in={shift.user_id for shift in shifts}, start__in={shift.start for shift in shifts}
    )
    return {(shift.user_id, shift.start): shift for shift in stored_shifts.order_by("id")}


def plan_shift(row: Row, shift: Shift, earlier_shift: Shift | None, stored_shift: Shift | None) -> PlannedRow:
    """`earlier_shift` is from a previous row with the same key."""
    known_shift = earlier_shift or stored_shift
    if known_shift is None:
        return PlannedRow(row, Action.CREATE, shift)
    planned_row = plan_update(row, known_shift, {"end": shift.end, "site_id": shift.site_id})
    if planned_row.changes and earlier_shift:
        row.add_problem(row.choose_field(START, START_DATE), "shift_repeated")
    elif planned_row.changes and known_shift.source == ShiftSource.HR:
        row.add_problem(row.choose_field(START, START_DATE), "shift_managed_by_hr")
    return planned_row


def apply_shift_plan(write: Write, plan: list[PlannedRow], options: ImportOptions) -> None:
    for shifts in track_new_records(plan, options.progress):
        write.create_rows(shifts, action="imported")
    write.update_rows((item.record, item.changes) for item in get_rows_with_action(plan, Action.UPDATE))


SHIFT_IMPORTER = Importer(
    kind=ImportKind.SHIFTS,
    list_fields=lambda organisation_id: shift_rows.FIELDS,
    build_plan=build_shift_plan,
    apply_plan=apply_shift_plan,
)
