"""Recognises the rows of a shift file that are not shifts."""

import re

from kitproof.imports.problems import SkipReason
from kitproof.imports.rows import Row, remove_placeholder
from kitproof.imports.shifts.fields import (
    ACTIVITY,
    BREAK,
    START_DATE,
    TIME_RANGE,
    get_end_field,
    get_start_field,
)
from kitproof.imports.shifts.notation import TimeNotation
from kitproof.imports.shifts.time_ranges import RANGE_PATTERN
from kitproof.imports.user_columns import EMAIL, USER_FIELDS, read_full_name

LABEL_PATTERNS = {
    SkipReason.DAY_OFF: re.compile(
        r"(day |time )?off( day| duty)?|rest( day)?|r ?d|d ?o|not working|unavailable"
    ),
    SkipReason.LEAVE: re.compile(
        r"(\w+ )*leave( \w+)*|a ?l|hol(iday)?s?|vacation|pto|toil|(off )?sick(ness)?|absent|[mp]aternity"
    ),
    SkipReason.BREAK: re.compile(r"((un)?paid |lunch |meal |rest |tea )?break|lunch"),
    SkipReason.CANCELLED: re.compile(r"cancell?ed|deleted"),
}
# With times beside it, each of these can be a shift that is worked.
UNTIMED_DAY_OFF_PATTERN = re.compile(r"x|0|#n/a|b/?h|(bank|public) holiday|closed", re.IGNORECASE)
UNASSIGNED_NAME_PATTERN = re.compile(
    r"\(?(open|unassigned|unallocated|unfilled|vacant|vacancy)( shifts?)?\)?", re.IGNORECASE
)


def classify_label(text: str) -> SkipReason | None:
    """Return the reason that `text` gives, even for a row with times: "Annual leave 09:00-17:00"."""
    label, range_count = RANGE_PATTERN.subn(" ", text.lower())
    if range_count > 1:  # "07:00-15:00 (lunch 12:00-12:30)" is a shift.
        return None
    words = " ".join(re.findall(r"[^\W\d_]+", label))
    reason = next((reason for reason, pattern in LABEL_PATTERNS.items() if pattern.fullmatch(words)), None)
    # So is "07:00-15:00 (lunch 12:00)".
    return None if reason == SkipReason.BREAK and range_count and not text[0].isalpha() else reason


def classify_time_cell(text: str) -> SkipReason | None:
    """Like `classify_label`, for a cell that would otherwise hold a time."""
    if not remove_placeholder(text) or UNTIMED_DAY_OFF_PATTERN.fullmatch(text):
        return SkipReason.DAY_OFF
    return classify_label(text)


def find_skip_reason(row: Row, notation: TimeNotation) -> SkipReason | None:
    """A file that lacks a required column skips nothing, so that the column is reported."""
    time_fields = [get_start_field(row), get_end_field(row)]
    if not all(map(row.has_column, time_fields)) or not any(map(row.has_column, USER_FIELDS)):
        return None
    labels = [row.get_cell(ACTIVITY), notation.expand_code(row.get_cell(TIME_RANGE))]
    if reason := next(filter(None, map(classify_label, filter(None, labels))), None):
        return reason
    start_reason, end_reason = (
        classify_time_cell(notation.expand_code(row.get_cell(field))) for field in time_fields
    )
    absence = start_reason if end_reason else None
    user_text = row.get_text(EMAIL) or read_full_name(row)
    if absence and not user_text and row.get_text(BREAK):
        return SkipReason.BREAK
    if absence and not any(map(row.get_cell, (START_DATE, *time_fields))):
        return SkipReason.HEADING
    if not user_text or UNASSIGNED_NAME_PATTERN.fullmatch(user_text):
        return SkipReason.UNASSIGNED
    return absence
