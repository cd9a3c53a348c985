"""The 12-hour reading of times that lack am or pm, such as 9:00 to 5:00."""

import re
from dataclasses import replace
from datetime import timedelta

from kitproof.imports.dates import ClockTime
from kitproof.imports.shifts.periods import LocalPeriod

HALF_DAY = timedelta(hours=12)
WHOLE_DAY = timedelta(days=1)
MERIDIEM_PATTERN = re.compile(r"\d ?[ap]\.?m|noon|midday|midnight", re.IGNORECASE)
# The start of a range such as "2-10".
AFTERNOON_START_PATTERN = re.compile(r"[1-5]")


def is_24_hour_time(time: ClockTime, text: str) -> bool:
    fits_clock_face = timedelta(hours=1) <= time.since_midnight < timedelta(hours=13)
    return not fits_clock_face and not MERIDIEM_PATTERN.search(text)


def swap_meridiem(time: ClockTime) -> ClockTime:
    return replace(time, since_midnight=(time.since_midnight + HALF_DAY) % WHOLE_DAY)


def build_twelve_hour_period(period: LocalPeriod, start_text: str, end_text: str) -> LocalPeriod:
    """Return the reading that lasts at most 12 hours, or `period` if the texts allow no other reading."""
    start, end = period.start_time, period.end_time
    if (
        period.end_day != period.start_day
        or is_24_hour_time(start, start_text)
        or is_24_hour_time(end, end_text)
    ):
        return period
    has_end_meridiem = MERIDIEM_PATTERN.search(end_text)
    if AFTERNOON_START_PATTERN.fullmatch(start_text) and not has_end_meridiem:
        start = swap_meridiem(start)
    duration = (end.since_midnight - start.since_midnight) % WHOLE_DAY
    # "7-7" is twelve hours, but "07:00-07:00" is an error.
    if duration > HALF_DAY or (not duration and not end_text.startswith("0")):
        if not has_end_meridiem:
            end = swap_meridiem(end)
        elif not MERIDIEM_PATTERN.search(start_text):
            start = swap_meridiem(start)
    return replace(period, start_time=start, end_time=end)
