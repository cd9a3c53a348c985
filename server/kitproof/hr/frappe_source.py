"""Frappe HR. A Shift Assignment gives an Employee one Shift Type on every working day of a date range."""

from collections.abc import Callable, Iterator
from datetime import date, timedelta
from functools import cache, partial
from itertools import islice

from kitproof.hr.client import HrClient
from kitproof.hr.errors import FailureCode, HrReadError
from kitproof.hr.frappe_api import Document, fetch_resource, list_documents
from kitproof.hr.source_shifts import SourceShift, SourceUser, Window
from kitproof.imports.dates import parse_time
from kitproof.imports.problems import CellError
from kitproof.imports.shift_rows import LocalPeriod

DocumentLoader = Callable[[str, str], Document]

MAX_SHIFT_COUNT = 200_000
EMAIL_FIELDS = ["company_email", "user_id", "personal_email"]
EMPLOYEE_FIELDS = ["employee_name", "status", "branch", "company", "holiday_list", *EMAIL_FIELDS]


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
    shift_types = list_documents(client, "Shift Type", ["start_time", "end_time", "holiday_list"])
    employees = list_documents(client, "Employee", EMPLOYEE_FIELDS)
    load_document = cache(partial(fetch_resource, client))
    for assignment in assignments.values():
        employee = employees[assignment["employee"]]
        if employee["status"] != "Active":
            continue
        shift_type = shift_types[assignment["shift_type"]]
        start_time, end_time = parse_time(shift_type["start_time"]), parse_time(shift_type["end_time"])
        source_user = build_source_user(employee)
        for day in list_working_days(assignment, window, load_holidays(load_document, shift_type, employee)):
            yield SourceShift(
                external_id=f"{assignment['name']}/{day}",
                user=source_user,
                site_name=str(employee["branch"] or ""),
                period=LocalPeriod(day, start_time, day, end_time),
            )


def list_assignments(client: HrClient, window: Window) -> dict[str, Document]:
    """`docstatus` 1 is submitted, as opposed to draft or cancelled."""
    return list_documents(
        client,
        "Shift Assignment",
        ["employee", "shift_type", "start_date", "end_date"],
        filters=[["docstatus", "=", 1], ["status", "=", "Active"], ["start_date", "<=", window.last_day]],
        or_filters=[["end_date", ">=", window.first_day], ["end_date", "is", "not set"]],
    )


def build_source_user(employee: Document) -> SourceUser:
    emails = tuple(str(employee[field]) for field in EMAIL_FIELDS if employee[field])
    return SourceUser(str(employee["employee_name"] or ""), emails)


def load_holidays(load_document: DocumentLoader, shift_type: Document, employee: Document) -> set[str]:
    """Return ISO dates. A Holiday List holds weekly days off as well as public holidays."""
    list_name = (
        shift_type["holiday_list"]
        or employee["holiday_list"]
        or load_document("Company", employee["company"]).get("default_holiday_list")
    )
    if not list_name:
        return set()
    holidays = load_document("Holiday List", list_name)["holidays"]
    return {holiday["holiday_date"] for holiday in holidays}


def list_working_days(assignment: Document, window: Window, holidays: set[str]) -> list[date]:
    first_day = max(date.fromisoformat(assignment["start_date"]), window.first_day)
    end_day = date.fromisoformat(assignment["end_date"]) if assignment["end_date"] else window.last_day
    day_count = (min(end_day, window.last_day) - first_day).days + 1
    days = (first_day + timedelta(days=offset) for offset in range(day_count))
    return [day for day in days if day.isoformat() not in holidays]
