"""The headers of a grid's day columns: "18/01/2027", or part of a date such as "Mon 18 Jan" or "Monday"."""

import re
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from datetime import date, timedelta

from kitproof.imports.dates import MONTH_NAMES, DateOrder, parse_date_and_time
from kitproof.imports.problems import CellError

WEEKDAY_PREFIXES = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"]
WEEKDAY = r"(?:mon|tues?|wed(?:s|nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?"
TRAILING_WEEKDAY_PATTERN = re.compile(rf"^(.+?),? ({WEEKDAY})$", re.IGNORECASE)
PARTIAL_DATE_PATTERN = re.compile(
    rf"(?P<weekday>{WEEKDAY})?[-., ]*"
    r"(?:(?P<leading_month>[a-z]{3,9})?[-/. ]*(?P<first>\d\d?)(?:st|nd|rd|th)?"
    r"(?:[/.](?P<second>\d\d?)|[-/. ]*(?P<trailing_month>[a-z]{3,9}))?)?"
)
MAX_HEADER_LENGTH = 40
# Fewer dates than this can also be a title's period, or one shift's start and end.
MIN_SCATTERED_DAY_COUNT = 3
# Headers without a year are looked for within this many days of today.
SEARCH_DAY_COUNT = 180
DAYS_PER_WEEK = 7


@dataclass(frozen=True)
class PartialDate:
    weekday: int | None
    month: int | None
    # The day of the month, or a day and a month in either order. Sorted.
    numbers: list[int]

    def matches_day(self, day: date) -> bool:
        return (
            self.weekday in (None, day.weekday())
            and self.month in (None, day.month)
            and self.numbers in ([], [day.day], sorted([day.day, day.month]))
        )


def normalise_day_header(header: str) -> str:
    """Rewrite a header such as "18/01/2027 (Mon)" as "Mon 18/01/2027"."""
    text = " ".join(re.sub(r"[()]", " ", header[:MAX_HEADER_LENGTH]).split())
    return TRAILING_WEEKDAY_PATTERN.sub(r"\2 \1", text)


def parse_partial_date(text: str) -> PartialDate | None:
    match = PARTIAL_DATE_PATTERN.fullmatch(text.lower())
    if match is None:
        return None
    month_name = match["leading_month"] or match["trailing_month"]
    month = MONTH_NAMES.month(month_name) if month_name else None
    # Alone, "18" is a number and "18.01" is a time.
    if (month_name and not month) or not (match["weekday"] or month or "/" in text):
        return None
    return PartialDate(
        weekday=WEEKDAY_PREFIXES.index(match["weekday"][:3]) if match["weekday"] else None,
        month=month,
        numbers=sorted(int(number) for number in match.group("first", "second") if number),
    )


def is_full_date(text: str) -> bool:
    """A serial number does not count, since a staff number looks the same."""
    for date_order in DateOrder:
        with suppress(CellError):
            value = parse_date_and_time(text, date_order)
            has_time = value.time is not None and bool(value.time.since_midnight)
            return value.day is not None and not has_time and not text.isdecimal()
    return False


def is_day_header(header: str) -> bool:
    text = normalise_day_header(header)
    return parse_partial_date(text) is not None or is_full_date(text)


def find_day_columns(headers: Sequence[str]) -> list[int]:
    indexes = [index for index, header in enumerate(headers) if is_day_header(header)]
    fills_row = indexes == list(range(1, len(headers)))
    day_count = len({headers[index] for index in indexes})
    return indexes if fills_row or day_count >= MIN_SCATTERED_DAY_COUNT else []


def complete_dates(headers: Sequence[str], *, today: date, week_start: date | None) -> list[str] | None:
    """Return a full date for each of `headers`, or None unless they fit exactly one run of days."""
    texts = [normalise_day_header(header) for header in headers]
    partial_dates = list(filter(None, map(parse_partial_date, texts)))
    if len(partial_dates) < len(texts):
        return texts
    if week_start:
        first_days = list_days(week_start, DAYS_PER_WEEK)
    else:
        first_days = list_days(today - timedelta(days=SEARCH_DAY_COUNT), 2 * SEARCH_DAY_COUNT)
    runs = [run for first_day in first_days if (run := match_days(partial_dates, first_day))]
    return [f"{day:%a %d %b %Y}" for day in runs[0]] if len(runs) == 1 else None


def match_days(partial_dates: Sequence[PartialDate], first_day: date) -> list[date] | None:
    """Each day after `first_day` must be within a week of the previous one."""
    days = []
    candidates = [first_day]
    for partial_date in partial_dates:
        day = next(filter(partial_date.matches_day, candidates), None)
        if day is None:
            return None
        days.append(day)
        candidates = list_days(day + timedelta(days=1), DAYS_PER_WEEK)
    return days


def list_days(first_day: date, day_count: int) -> list[date]:
    return [first_day + timedelta(days=offset) for offset in range(day_count)]
