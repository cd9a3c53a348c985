"""The columns of a shift file, and how its dates and times combine into a period."""

import re
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from functools import partial

from kitproof.accounts.models import Site, User
from kitproof.imports.dates import ClockTime, DateAndTime, parse_date, parse_date_and_time
from kitproof.imports.fields import Field
from kitproof.imports.rows import Row
from kitproof.shifts.models import MAX_SHIFT_DURATION, Shift, ShiftSource

EMAIL = Field(
    "email", ("Email", "Work Email", "Email Address", "Employee Email", "Staff Email", "User Email")
)
USER_NAME = Field(
    "name",
    ("Name", "Member", "Employee Name", "Full Name", "Staff Name", "Employee", "Staff", "Person", "User"),
)
SITE = Field("site", ("Site", "Site Name", "Location", "Depot", "Branch"))
GROUP = Field("group", ("Group",))
START_DATE = Field("startDate", ("Start Date", "Date", "Shift Date"), is_date=True)
START = Field(
    "start",
    ("Start", "Start Time", "Shift Start", "Starts", "Start Date Time", "From", "Time In"),
    is_date=True,
)
END_DATE = Field("endDate", ("End Date", "Finish Date"), is_date=True)
END = Field(
    "end",
    ("End", "End Time", "Shift End", "Ends", "End Date Time", "Finish", "Finish Time", "To", "Time Out"),
    is_date=True,
)

DATE_FIELDS = [START_DATE, START, END_DATE, END]
FIELDS = [EMAIL, USER_NAME, SITE, GROUP, *DATE_FIELDS]

# "(UTC+00:00) London" is the Windows name of a local time zone.
UTC_HEADER_PATTERN = re.compile(r"(?<![a-z])utc(?![a-z+-])", re.IGNORECASE)


@dataclass(frozen=True)
class LocalPeriod:
    """A shift's wall-clock times, before the site's time zone is known."""

    start_day: date
    start_time: ClockTime
    end_day: date
    end_time: ClockTime

    def get_instants(self, time_zone: str) -> tuple[datetime, datetime] | None:
        """Return None unless the shift ends after it starts, within the longest allowed duration."""
        start = self.start_time.get_instant(self.start_day, time_zone)
        end = self.end_time.get_instant(self.end_day, time_zone)
        if end < start and self.end_day == self.start_day:
            end = self.end_time.get_instant(self.end_day + timedelta(days=1), time_zone)
        return (start, end) if start < end <= start + MAX_SHIFT_DURATION else None

    def build_shift(self, user: User, site: Site, source: ShiftSource) -> Shift | None:
        """Return an unsaved shift, or None if the period is invalid in the time zone of `site`."""
        instants = self.get_instants(site.time_zone)
        if instants is None:
            return None
        start, end = instants
        return Shift(
            organisation_id=site.organisation_id,
            user_id=user.id,
            site_id=site.id,
            start=start,
            end=end,
            source=source,
        )


def read_period(row: Row, date_order: str) -> LocalPeriod | None:
    """Return None after recording the problem on `row`."""
    start = read_date_and_time(row, START_DATE, START, date_order)
    end = read_date_and_time(row, END_DATE, END, date_order)
    if start.time and not start.day:
        if row.has_column(START_DATE):
            row.require_text(START_DATE)
        else:
            row.add_problem(START, "date_missing")
    if start.day and start.time and end.time:
        return LocalPeriod(start.day, start.time, end.day or start.day, end.time)
    return None


def get_time_field(row: Row, date_field: Field, time_field: Field) -> Field:
    """A date column holds the time too if the file has no time column."""
    return date_field if row.has_column(date_field) and not row.has_column(time_field) else time_field


def read_date_and_time(row: Row, date_field: Field, time_field: Field, date_order: str) -> DateAndTime:
    time_field = get_time_field(row, date_field, time_field)
    day = None
    if time_field is not date_field:
        day = row.parse_optional(date_field, partial(parse_date, date_order=date_order))
    value = row.parse_required(time_field, partial(parse_date_and_time, date_order=date_order))
    if value is None:
        return DateAndTime(day, None)
    if value.time is None:
        row.add_problem(time_field, "time_missing")
    elif value.time.zone is None and UTC_HEADER_PATTERN.search(row.get_header(time_field)):
        return DateAndTime(value.day or day, ClockTime(value.time.since_midnight, UTC))
    return DateAndTime(value.day or day, value.time)
