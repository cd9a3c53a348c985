"""Parses dates and times in free text.

`dateutil.parser.parse` is not used: it swaps day and month value by value, and fills in missing parts.
"""

import re
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta, tzinfo
from zoneinfo import ZoneInfo

from dateutil.parser import parserinfo
from django.db import models

from kitproof.core.limits import MAX_INSTANT, MIN_INSTANT
from kitproof.imports.problems import CellError

WEEKDAY = r"(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]? )?"
DAY = r"(?P<day>\d{1,2})(?:st|nd|rd|th)?"
MONTH_NAME = r"(?P<month_name>[a-z]{3,9})"
YEAR = r"'?(?P<year>\d{4}|\d{2})"
TIME_TEXT = r"(?:(?:t|,? (?:at )?)(?P<time>.+))?"
NUMERIC_DATE_PATTERN = re.compile(rf"{WEEKDAY}(?P<first>\d\d?)[-/.](?P<second>\d\d?)[-/.]{YEAR}{TIME_TEXT}")
DATE_PATTERNS = [
    NUMERIC_DATE_PATTERN,
    re.compile(rf"{WEEKDAY}(?P<year>\d{{4}})[-/.](?P<month>\d\d?)[-/.]{DAY}{TIME_TEXT}"),
    re.compile(rf"{WEEKDAY}{DAY}[-/. ]*{MONTH_NAME}[-/., ]*{YEAR}{TIME_TEXT}"),
    re.compile(rf"{WEEKDAY}{MONTH_NAME}[-/. ]*{DAY}[-/., ]+{YEAR}{TIME_TEXT}"),
]
TIME_PATTERN = re.compile(
    r"(?P<hour>\d\d?)(?:[:.h]?(?P<minute>[0-5]\d)(?:[:.](?P<second>[0-5]\d)(?:\.\d+)?)?)?"
    r" ?(?:(?P<meridiem>[ap])\.?m\.?|hrs)? ?(?P<zone>z|utc|gmt|bst|[+-](?:0\d|1[0-4]):?[0-5]\d)?"
)
TIME_WORDS = {"noon": "12:00", "midday": "12:00", "midnight": "00:00"}
ZONE_OFFSETS = {"z": "+0000", "utc": "+0000", "gmt": "+0000", "bst": "+0100"}
MONTH_NAMES = parserinfo()
# A date cell that has lost its format is a count of days, with the time as a fraction.
SERIAL_DATE_PATTERN = re.compile(r"[3-6]\d{4}(\.\d+)?")
SERIAL_DATE_EPOCH = date(1899, 12, 30)
# 0.00001 days is 0.86 s.
MIN_DECIMAL_COUNT_FOR_SECONDS = 5


class DateOrder(models.TextChoices):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


@dataclass(frozen=True)
class DateOrderChoice:
    order: str
    # A date that the other order would read differently, if the whole file fits both orders.
    ambiguous_date: str | None = None


@dataclass(frozen=True)
class ClockTime:
    # 24:00 is a whole day.
    since_midnight: timedelta
    # None for a time in the site's zone.
    zone: tzinfo | None = None

    def get_instant(self, day: date, site_time_zone: str) -> datetime:
        """A time that a clock change skips or repeats takes the offset from before the change."""
        midnight = datetime.combine(day, time.min, self.zone or ZoneInfo(site_time_zone))
        return (midnight + self.since_midnight).astimezone(UTC)


@dataclass(frozen=True)
class DateAndTime:
    day: date | None
    time: ClockTime | None


def choose_date_order(texts: Iterable[str], preferred_order: str) -> DateOrderChoice:
    """Return the order that the most dates require. `preferred_order` applies if none requires one."""
    required_orders: Counter[str] = Counter()
    ambiguous_date = None
    for match in filter(None, (NUMERIC_DATE_PATTERN.fullmatch(text.lower()) for text in texts)):
        first, second = int(match["first"]), int(match["second"])
        if (first > 12) != (second > 12):
            required_orders[DateOrder.DAY_FIRST if first > 12 else DateOrder.MONTH_FIRST] += 1
        elif first != second and first <= 12 and ambiguous_date is None:
            ambiguous_date = match.string[match.start("first") : match.end("year")]
    if required_orders:
        return DateOrderChoice(required_orders.most_common(1)[0][0])
    return DateOrderChoice(preferred_order, ambiguous_date)


def parse_date_and_time(text: str, date_order: str) -> DateAndTime:
    """Parse a date, a time, or a date followed by a time."""
    text = text.lower()
    for pattern in DATE_PATTERNS:
        if match := pattern.fullmatch(text):
            day = build_date(match.groupdict(), date_order)
            return DateAndTime(day, parse_time(match["time"]) if match["time"] else None)
    if SERIAL_DATE_PATTERN.fullmatch(text):
        return parse_serial_date(text)
    # Without a date, "07:00-12:00" is a range and not a time with an offset.
    if "-" in text:
        raise CellError("time_invalid")
    return DateAndTime(None, parse_time(text))


def parse_serial_date(text: str) -> DateAndTime:
    _, _, decimals = text.partition(".")
    resolution = timedelta(seconds=1 if len(decimals) >= MIN_DECIMAL_COUNT_FOR_SECONDS else 60)
    since_epoch = round(timedelta(days=float(text)) / resolution) * resolution
    day_count, since_midnight = divmod(since_epoch, timedelta(days=1))
    clock_time = ClockTime(since_midnight) if decimals else None
    return DateAndTime(SERIAL_DATE_EPOCH + timedelta(days=day_count), clock_time)


def parse_date(text: str, date_order: str) -> date:
    try:
        day = parse_date_and_time(text, date_order).day
    except CellError:
        day = None
    if day is None:
        raise CellError("date_invalid")
    return day


def build_date(parts: dict[str, str], date_order: str) -> date:
    if "first" in parts:
        day, month = int(parts["first"]), int(parts["second"])
        if date_order == DateOrder.MONTH_FIRST:
            day, month = month, day
    else:
        day = int(parts["day"])
        month = int(parts["month"]) if "month" in parts else MONTH_NAMES.month(parts["month_name"]) or 0
    year = int(parts["year"]) + (2000 if len(parts["year"]) == 2 else 0)
    if not MIN_INSTANT.year <= year < MAX_INSTANT.year:
        raise CellError("date_invalid")
    try:
        return date(year, month, day)
    except ValueError as error:
        raise CellError("date_invalid") from error


def parse_time(text: str) -> ClockTime:
    match = TIME_PATTERN.fullmatch(TIME_WORDS.get(text, text))
    if match is None or (match["meridiem"] and int(match["hour"]) > 12):
        raise CellError("time_invalid")
    hour = int(match["hour"])
    if match["meridiem"]:
        hour = hour % 12 + (12 if match["meridiem"] == "p" else 0)
    since_midnight = timedelta(
        hours=hour, minutes=int(match["minute"] or 0), seconds=int(match["second"] or 0)
    )
    if since_midnight > timedelta(days=1):
        raise CellError("time_invalid")
    offset = ZONE_OFFSETS.get(match["zone"], match["zone"])
    return ClockTime(since_midnight, datetime.strptime(offset, "%z").tzinfo if offset else None)
