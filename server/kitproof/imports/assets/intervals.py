"""Parses inspection intervals in free text: `30`, `6 months`, `weekly`."""

import re
from datetime import date
from typing import NamedTuple

from dateutil.relativedelta import relativedelta

from kitproof.assets.models import IntervalUnit
from kitproof.assets.schedule_settings import MAX_INTERVAL_COUNTS
from kitproof.imports.headers import split_words
from kitproof.imports.problems import CellError


class Interval(NamedTuple):
    interval_count: int
    interval_unit: str

    @property
    def is_valid(self) -> bool:
        return 1 <= self.interval_count <= MAX_INTERVAL_COUNTS[self.interval_unit]


SHIFT = Interval(1, IntervalUnit.SHIFT)
DAY = Interval(1, IntervalUnit.DAY)
WEEK = Interval(7, IntervalUnit.DAY)
MONTH = Interval(1, IntervalUnit.MONTH)
YEAR = Interval(12, IntervalUnit.MONTH)
INTERVALS_BY_UNIT = {
    "shift": SHIFT,
    **dict.fromkeys(["day", "d"], DAY),
    **dict.fromkeys(["week", "wk", "w"], WEEK),
    **dict.fromkeys(["month", "mth", "mo", "m"], MONTH),
    **dict.fromkeys(["year", "yr", "y"], YEAR),
}
USAGE_UNITS = {"hour", "hr", "h", "mile", "km", "cycle"}
REPLACEMENTS_BY_WORD = {
    "one": "1",
    "two": "2",
    "three": "3",
    "four": "4",
    "six": "6",
    "twelve": "12",
    "daily": "day",
    "fortnightly": "14 days",
    "quarterly": "3 months",
    "annual": "year",
    "annually": "year",
}
QUANTITY_PATTERN = re.compile(
    r"(?:every |each |per )?(?P<count>\d[, ]?\d{3}|\d{1,3})?(?:[.,]00?)?"
    rf"(?:[ -]?(?P<unit>{'|'.join(INTERVALS_BY_UNIT)})(?:s|ly)?)?"
)


def parse_interval(text: str, header: str) -> Interval:
    """A number without a unit takes the unit in `header`, else days. A usage unit is refused."""
    text = re.sub(r"[a-z]+", lambda word: REPLACEMENTS_BY_WORD.get(word[0], word[0]), text.lower())
    match = QUANTITY_PATTERN.fullmatch(text)
    if not (match and (match["count"] or match["unit"])):
        raise CellError("interval_invalid")
    unit = INTERVALS_BY_UNIT[match["unit"]] if match["unit"] else get_header_unit(header)
    interval = Interval(
        int(re.sub(r"\D", "", match["count"] or "1")) * unit.interval_count, unit.interval_unit
    )
    if not interval.is_valid:
        raise CellError("interval_invalid")
    return interval


def get_header_unit(header: str) -> Interval:
    words = [word.removesuffix("s") for word in split_words(header)]
    if USAGE_UNITS.intersection(words):
        raise CellError("interval_invalid")
    return next((INTERVALS_BY_UNIT[word] for word in words if word in INTERVALS_BY_UNIT), DAY)


def find_interval_between(start: date, end: date) -> Interval | None:
    """Return whole months if they fit, else days, or None if that is no valid interval."""
    difference = relativedelta(end, start)
    interval = Interval(difference.years * 12 + difference.months, IntervalUnit.MONTH)
    if difference.days:
        interval = Interval((end - start).days, IntervalUnit.DAY)
    return interval if interval.is_valid else None
