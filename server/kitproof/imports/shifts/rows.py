"""Reads the periods of one row, from start and end columns or from a time range."""

import re
from datetime import UTC
from functools import partial

from kitproof.imports.dates import ClockTime, DateAndTime, parse_date, parse_date_and_time, parse_time
from kitproof.imports.fields import Field
from kitproof.imports.problems import CellError
from kitproof.imports.rows import Row
from kitproof.imports.shifts.fields import (
    END,
    END_DATE,
    START,
    START_DATE,
    TIME_RANGE,
    get_end_field,
    get_start_field,
    get_time_field,
    has_time_range,
)
from kitproof.imports.shifts.notation import TimeNotation
from kitproof.imports.shifts.periods import LocalPeriod
from kitproof.imports.shifts.skip_reasons import classify_time_cell, find_skip_reason
from kitproof.imports.shifts.time_ranges import split_time_ranges

# "(UTC+00:00) London" is the Windows name of a local time zone.
UTC_HEADER_PATTERN = re.compile(r"(?<![a-z])utc(?![a-z+-])", re.IGNORECASE)
MAX_RANGE_COUNT_PER_CELL = 4


def read_periods(row: Row, date_order: str, notation: TimeNotation) -> list[LocalPeriod]:
    """Return no period after recording a problem or a skip reason on `row`."""
    if reason := row.skip_reason or find_skip_reason(row, notation):
        row.mark_skipped(reason)
        return []
    read_cells = read_time_ranges if has_time_range(row) else read_start_and_end
    try:
        return read_cells(row, date_order, notation)
    except CellError as error:
        row.add_problem(get_end_field(row), error.code)
        return []


def find_shift_code(row: Row) -> str:
    """Return the row's time range cell if it holds neither times nor an absence, else ""."""
    text = row.get_cell(TIME_RANGE) if has_time_range(row) else ""
    return "" if classify_time_cell(text) or split_time_ranges(text) else text


def read_time_ranges(row: Row, date_order: str, notation: TimeNotation) -> list[LocalPeriod]:
    if row.problems:
        return []
    day = row.parse_required(START_DATE, partial(parse_date, date_order=date_order))
    ranges = split_time_ranges(notation.expand_code(row.get_cell(TIME_RANGE)))
    if not 0 < len(ranges) <= MAX_RANGE_COUNT_PER_CELL:
        raise CellError("time_range_invalid")
    if day is None:
        return []
    return [
        notation.choose_reading(LocalPeriod(day, parse_time(start), day, parse_time(end)), start, end)
        for start, end in ranges
    ]


def read_start_and_end(row: Row, date_order: str, notation: TimeNotation) -> list[LocalPeriod]:
    start = read_date_and_time(row, START_DATE, START, date_order)
    end = read_date_and_time(row, END_DATE, END, date_order)
    if start.time and not start.day:
        if row.has_column(START_DATE):
            row.require_text(START_DATE)
        else:
            row.add_problem(START, "date_missing")
    if not (start.day and start.time and end.time):
        return []
    period = LocalPeriod(start.day, start.time, end.day or start.day, end.time)
    return [
        notation.choose_reading(period, row.get_text(get_start_field(row)), row.get_text(get_end_field(row)))
    ]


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
