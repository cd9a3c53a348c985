"""Frappe HR. A Shift Assignment gives an Employee one Shift Type on every working day of a date range."""

from collections.abc import Iterator
from datetime import date, timedelta
from http import HTTPStatus
from itertools import islice

from kitproof.hr.client import HrClient
from kitproof.hr.errors import FailureCode, HrReadError
from kitproof.hr.frappe_api import Document, list_documents
from kitproof.hr.frappe_holidays import HolidayCalendar
from kitproof.hr.source_shifts import SourceShift, SourceUser, Window
from kitproof.imports.dates import parse_time
from kitproof.imports.problems import CellError
from kitproof.imports.shifts.periods import LocalPeriod

MAX_SHIFT_COUNT = 200_000
ASSIGNMENT_FIELDS = ["name", "employee", "shift_type", "start_date", "end_date"]
EMAIL_FIELDS = ["company_email", "user_id", "personal_email"]
EMPLOYEE_FIELDS = ["name", "employee_name", "status", "branch", "company", "holiday_list", *EMAIL_FIELDS]


def read_frappe_shifts(client: HrClient, window: Window) -> list[SourceShift]:
    try:
        shifts = list(islice(generate_shifts(client, window), MAX_SHIFT_COUNT + 1))
    except (AttributeError, CellError, KeyError, TypeError, ValueError) as error:
        message = f"A Frappe document is missing or malformed: {type(error).__name__}."
        raise HrReadError(FailureCode.RESPONSE_INVALID, message) from error
    if len(shifts) > MAX_SHIFT_COUNT:
        raise HrReadError(FailureCode.RESPONSE_TOO_LARGE, f"The response exceeds {MAX_SHIFT_COUNT} shifts.")
    return shifts


def generate_shifts(client: HrClient, window: Window) -> Iterator[SourceShift]:
    assignments = list_assignments(client, window)
    shift_types = list_documents(client, "Shift Type", ["name", "start_time", "end_time", "holiday_list"])
    employees = list_documents(client, "Employee", EMPLOYEE_FIELDS)
    holidays = HolidayCalendar(client)
    for assignment in assignments.values():
        employee = employees[assignment["employee"]]
        if employee["status"] != "Active":
            continue
        shift_type = shift_types[assignment["shift_type"]]
        start_time, end_time = parse_time(shift_type["start_time"]), parse_time(shift_type["end_time"])
        source_user = build_source_user(employee)
        site_names = tuple(
            str(name) for name in (assignment.get("shift_location"), employee["branch"]) if name
        )
        for day in list_assigned_days(assignment, window):
            if holidays.is_holiday(shift_type, employee, day):
                continue
            yield SourceShift(
                external_id=f"{assignment['name']}/{day}",
                user=source_user,
                site_names=site_names,
                period=LocalPeriod(day, start_time, day, end_time),
            )


def list_assignments(client: HrClient, window: Window) -> dict[str, Document]:
    """`shift_location` was added during version 15. Frappe answers an unknown field with status 417."""
    try:
        return select_assignment_fields(client, window, [*ASSIGNMENT_FIELDS, "shift_location"])
    except HrReadError as error:
        if error.status_code != HTTPStatus.EXPECTATION_FAILED:
            raise
    return select_assignment_fields(client, window, ASSIGNMENT_FIELDS)


def select_assignment_fields(client: HrClient, window: Window, fields: list[str]) -> dict[str, Document]:
    """`docstatus` 1 is submitted, as opposed to draft or cancelled."""
    return list_documents(
        client,
        "Shift Assignment",
        fields,
        filters=[["docstatus", "=", 1], ["status", "=", "Active"], ["start_date", "<=", window.last_day]],
        or_filters=[["end_date", ">=", window.first_day], ["end_date", "is", "not set"]],
    )


def build_source_user(employee: Document) -> SourceUser:
    emails = tuple(str(employee[field]) for field in EMAIL_FIELDS if employee[field])
    return SourceUser(str(employee["employee_name"] or ""), emails)


def list_assigned_days(assignment: Document, window: Window) -> list[date]:
    first_day = max(date.fromisoformat(assignment["start_date"]), window.first_day)
    end_day = date.fromisoformat(assignment["end_date"]) if assignment["end_date"] else window.last_day
    day_count = (min(end_day, window.last_day) - first_day).days + 1
    return [first_day + timedelta(days=offset) for offset in range(day_count)]
