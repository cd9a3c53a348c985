"""An asset's meter. The app has the same plausibility rule; both are tested against test/rule-cases.json."""

import re
from datetime import datetime, timedelta
from typing import NamedTuple

from kitproof.assets import deadlines
from kitproof.assets.models import Asset, IntervalUnit
from kitproof.assets.schedules import READING_DECIMAL_PLACES, compute_due_reading, save_schedules
from kitproof.core.models import RecordFlag
from kitproof.writes.transaction import Write

# Matches, in any letter case, the unit of a meter that counts hours.
HOUR_UNIT_PATTERN = r"(^| )(h|hrs?|hours?)\.?$"
MAX_DAILY_HOURS = 24
MAX_DAILY_UNITS = 2000
MAX_READING = 1_000_000_000
DAY = timedelta(days=1)


class Reading(NamedTuple):
    value: float
    read_at: datetime


def get_current_reading(asset: Asset) -> Reading | None:
    if asset.meter_reading is None or asset.meter_read_at is None:
        return None
    return Reading(asset.meter_reading, asset.meter_read_at)


def find_reading_flag(reading: Reading, previous: Reading | None, *, unit: str) -> RecordFlag | None:
    """Return why `reading` cannot follow `previous`, or None if it can."""
    if reading.value < (previous.value if previous else 0):
        return RecordFlag.METER_READING_LOWER
    if reading.value > MAX_READING:
        return RecordFlag.METER_READING_HIGH
    if previous is None:
        return None
    # The extra day allows for a device's clock, and for a meter that was read long before the submission.
    day_count = max(reading.read_at - previous.read_at, timedelta()) / DAY + 1
    daily_limit = MAX_DAILY_HOURS if re.search(HOUR_UNIT_PATTERN, unit, re.IGNORECASE) else MAX_DAILY_UNITS
    return RecordFlag.METER_READING_HIGH if reading.value - previous.value > day_count * daily_limit else None


def store_reading(write: Write, asset: Asset, reading: Reading, *, unit: str, is_replacement: bool) -> None:
    """Make `reading` the asset's. With `is_replacement`, each meter schedule keeps its remaining units."""
    offset = reading.value - (asset.meter_reading or 0) if is_replacement else 0
    write.update_row(
        asset,
        action="meter_read",
        meter_reading=reading.value,
        meter_read_at=reading.read_at,
        meter_unit=unit,
    )
    updates = {}
    for schedule in asset.schedules.filter(interval_unit=IntervalUnit.METER).exclude(last_passed_at=None):
        # A pass that had no reading counts from the first one, and none counts from above a correction.
        passed_reading = reading.value
        if schedule.last_passed_reading is not None:
            moved_reading = round(schedule.last_passed_reading + offset, READING_DECIMAL_PLACES)
            passed_reading = min(moved_reading, reading.value)
        deadline = deadlines.apply_meter_reading(
            deadlines.get_deadline(schedule),
            asset,
            due_reading=compute_due_reading(schedule, passed_reading),
            now=write.now,
        )
        updates[schedule] = {"last_passed_reading": passed_reading, **deadline._asdict()}
    save_schedules(write, updates, action="meter_read")
