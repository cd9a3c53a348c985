"""The days on which Frappe HR expects no shift. A Holiday List holds weekly days off too."""

from collections import defaultdict
from datetime import date
from functools import cache, partial
from operator import itemgetter

from kitproof.hr.client import HrClient
from kitproof.hr.errors import FailureCode, HrReadError
from kitproof.hr.frappe_api import Document, fetch_major_version, fetch_resource, list_documents

# Holiday List Assignments, earliest first, by the name of their Employee or Company.
ListAssignments = dict[str, list[Document]]

FIRST_VERSION_WITH_LIST_ASSIGNMENTS = 16


class HolidayCalendar:
    def __init__(self, client: HrClient) -> None:
        self.list_assignments = fetch_list_assignments(client)
        self.load_company = cache(partial(fetch_resource, client, "Company"))
        self.load_holidays = cache(partial(fetch_full_day_holidays, client))

    def is_holiday(self, shift_type: Document, employee: Document, day: date) -> bool:
        list_name = shift_type["holiday_list"] or self._find_employee_list_name(employee, day)
        return bool(list_name) and day in self.load_holidays(list_name)

    def _find_employee_list_name(self, employee: Document, day: date) -> str | None:
        # An upgraded site still has the two older fields, but version 16 ignores them.
        if self.list_assignments is not None:
            return find_assigned_list_name(self.list_assignments, employee, day)
        if employee["holiday_list"]:
            return str(employee["holiday_list"])
        company: Document = self.load_company(employee["company"])
        return company.get("default_holiday_list")


def fetch_list_assignments(client: HrClient) -> ListAssignments | None:
    """Return None for a version of Frappe HR that has no such document type."""
    try:
        documents = list_documents(
            client,
            "Holiday List Assignment",
            ["name", "assigned_to", "holiday_list", "from_date"],
            filters=[["docstatus", "=", 1]],
        )
    except HrReadError as error:
        if is_document_type_missing(client, error):
            return None
        raise
    list_assignments = defaultdict(list)
    for document in sorted(documents.values(), key=itemgetter("from_date")):
        list_assignments[document["assigned_to"]].append(document)
    return list_assignments


def is_document_type_missing(client: HrClient, error: HrReadError) -> bool:
    """Frappe turns the 404 into a 403 for a user who may not read DocType, so the version decides a 403."""
    if error.code == FailureCode.FORBIDDEN:
        return fetch_major_version(client, "hrms") < FIRST_VERSION_WITH_LIST_ASSIGNMENTS
    return error.code == FailureCode.NOT_FOUND


def find_assigned_list_name(list_assignments: ListAssignments, employee: Document, day: date) -> str | None:
    """The employee's latest assignment that has begun applies, else the company's, else the earliest."""
    histories = [list_assignments.get(name, []) for name in (employee["name"], employee["company"])]
    for history in histories:
        if begun := [assignment for assignment in history if assignment["from_date"] <= day.isoformat()]:
            return str(begun[-1]["holiday_list"])
    return next((history[0]["holiday_list"] for history in histories if history), None)


def fetch_full_day_holidays(client: HrClient, list_name: str) -> set[date]:
    """A half-day holiday keeps its whole shift, because Frappe does not record which half is worked."""
    holidays = fetch_resource(client, "Holiday List", list_name)["holidays"]
    return {
        date.fromisoformat(holiday["holiday_date"]) for holiday in holidays if not holiday.get("is_half_day")
    }
