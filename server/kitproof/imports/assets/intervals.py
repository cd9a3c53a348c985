"""Parses inspection intervals in free text: `30`, `6 months`, `weekly`."""

import re

from kitproof.assets.models import MAX_INTERVAL_DAYS
from kitproof.imports.problems import CellError

DAYS_BY_UNIT = {"day": 1, "week": 7, "wk": 7, "month": 30, "mth": 30, "year": 365, "yr": 365}
DAYS_BY_WORD = {
    "daily": 1,
    "weekly": 7,
    "fortnightly": 14,
    "monthly": 30,
    "quarterly": 90,
    "annual": 365,
    "annually": 365,
    "yearly": 365,
}
CALENDAR_UNITS = "|".join(DAYS_BY_UNIT)
USAGE_UNITS = "hour|hr|mile|km|cycle"
QUANTITY_PATTERN = re.compile(
    rf"(?:every )?(?P<count>\d[, ]?\d{{3}}|\d{{1,3}})(?:[.,]00?)?"
    rf"(?:[ -]?(?P<unit>{CALENDAR_UNITS})(?:s|ly)?)?"
)
HEADER_UNIT_PATTERN = re.compile(rf"(?<![a-z])({CALENDAR_UNITS}|{USAGE_UNITS})s?(?![a-z])")


def parse_interval_days(text: str, header: str) -> int:
    """A number without a unit takes the unit in `header`, else days. A usage unit is refused."""
    if match := QUANTITY_PATTERN.fullmatch(text.lower()):
        unit = match["unit"] or get_header_unit(header)
        day_count = int(re.sub(r"\D", "", match["count"])) * DAYS_BY_UNIT.get(unit, 0)
    else:
        day_count = DAYS_BY_WORD.get(text.lower(), 0)
    if not 1 <= day_count <= MAX_INTERVAL_DAYS:
        raise CellError("interval_invalid")
    return day_count


def get_header_unit(header: str) -> str:
    match = HEADER_UNIT_PATTERN.search(header.lower())
    return match[1] if match else "day"
