from kitproof.imports.fields import Field
from kitproof.imports.rows import Row
from kitproof.imports.shifts.day_headers import find_day_columns
from kitproof.imports.user_columns import USER_FIELDS

SITE = Field("site", ("Site", "Site Name", "Depot", "Branch"))
# It may name a site, but also a room or a job.
GROUP = Field("group", ("Location", "Group"))
START_DATE = Field("startDate", ("Start Date", "Date", "Shift Date", "Work Date"), is_date=True)
START = Field(
    "start",
    (
        "Start",
        "Start Time",
        "Shift Start",
        "Shift Start Time",
        "Starts",
        "Start Date Time",
        "From",
        "Time In",
    ),
    is_date=True,
)
END_DATE = Field("endDate", ("End Date", "Finish Date"), is_date=True)
END = Field(
    "end",
    (
        *("End", "End Time", "Shift End", "Shift End Time", "Ends", "End Date Time"),
        *("Finish", "Finish Time", "To", "Time Out"),
    ),
    is_date=True,
)
TIME_RANGE = Field(
    "timeRange",
    ("Shift Times", "Shift Time", "Times", "Time", "Shift", "Shift Hours", "Working Hours", "Hours", "Duty"),
)
ACTIVITY = Field("activity", ("Shift Type", "Type", "Activity", "Status"))
BREAK = Field("break", ("Break", "Break Name"))
# The columns of a grid. Each header is a day, and each cell a time range.
DAY = Field("day", ("Monday",), is_date=True, is_repeatable=True, find_columns=find_day_columns)

FIELDS = [*USER_FIELDS, SITE, GROUP, START_DATE, START, END_DATE, END, TIME_RANGE, ACTIVITY, BREAK, DAY]


def has_time_range(row: Row) -> bool:
    """Beside a start or end column, a column such as Shift only holds a label."""
    return row.has_column(TIME_RANGE) and not any(map(row.has_column, (START, END, END_DATE)))


def get_time_field(row: Row, date_field: Field, time_field: Field) -> Field:
    """A date column holds the time too if the file has no time column."""
    if has_time_range(row):
        return TIME_RANGE
    return date_field if row.has_column(date_field) and not row.has_column(time_field) else time_field


def get_start_field(row: Row) -> Field:
    return get_time_field(row, START_DATE, START)


def get_end_field(row: Row) -> Field:
    return get_time_field(row, END_DATE, END)
