"""The meter reading of an inspection: whether it is plausible, and how it becomes the asset's."""

from kitproof.assets.meters import MAX_READING, Reading, find_reading_flag, get_current_reading, store_reading
from kitproof.assets.schedules import READING_DECIMAL_PLACES, renew_schedules
from kitproof.core.errors import ConflictError
from kitproof.core.models import RecordFlag
from kitproof.inspections.models import Inspection, ReadingAcceptance
from kitproof.inspections.passes import get_pass
from kitproof.inspections.results import AnsweredItem
from kitproof.writes.transaction import Write

READING_FLAGS = {RecordFlag.METER_READING_LOWER, RecordFlag.METER_READING_HIGH}


def assess_reading(inspection: Inspection, answered_items: list[AnsweredItem]) -> None:
    """Set the meter fields of the unsaved `inspection`, and add a flag if its reading is implausible."""
    previous = find_previous_reading(inspection)
    inspection.previous_meter_reading = previous.value if previous else None
    meter_item = next((answered for answered in answered_items if answered.is_meter_reading), None)
    if meter_item is None:
        return
    reading = Reading(meter_item.answer["value"], inspection.checked_at)
    inspection.meter_reading, inspection.meter_unit = reading.value, meter_item.item["unit"]
    later = find_later_reading(inspection)
    flag = find_reading_flag(reading, previous, unit=inspection.meter_unit)
    if later and reading.value > later.value:
        flag = flag or RecordFlag.METER_READING_HIGH
    if flag:
        inspection.flags.append(flag)
    else:
        # The usage of a later reading already covers the time of this one.
        inspection.meter_usage = 0 if later else compute_usage(reading, previous)


def find_later_reading(inspection: Inspection) -> Reading | None:
    """Return the asset's reading if it was taken after `inspection`."""
    current = get_current_reading(inspection.asset)
    return current if current and current.read_at > inspection.checked_at else None


def find_previous_reading(inspection: Inspection) -> Reading | None:
    """Return the reading that the asset had when `inspection` was made."""
    if not find_later_reading(inspection):
        return get_current_reading(inspection.asset)
    earlier_inspections = inspection.asset.inspections.filter(
        meter_usage__isnull=False, checked_at__lte=inspection.checked_at
    )
    previous_inspection = earlier_inspections.order_by("-checked_at").first()
    return get_reading(previous_inspection) if previous_inspection else None


def get_reading(inspection: Inspection) -> Reading | None:
    if inspection.meter_reading is None:
        return None
    return Reading(inspection.meter_reading, inspection.checked_at)


def compute_usage(reading: Reading, previous: Reading | None) -> float:
    return round(reading.value - previous.value, READING_DECIMAL_PLACES) if previous else 0


def record_reading(write: Write, inspection: Inspection) -> None:
    """Make the reading of `inspection` the asset's, unless it is flagged or a later one is stored."""
    reading = get_reading(inspection)
    if reading and inspection.is_reading_accepted and not find_later_reading(inspection):
        store_reading(write, inspection.asset, reading, unit=inspection.meter_unit, is_replacement=False)


def accept_reading(write: Write, inspection: Inspection, acceptance: str) -> None:
    """Make a flagged reading the asset's. `acceptance` is a `ReadingAcceptance`."""
    if inspection.reading_acceptance == acceptance:
        return
    asset, reading = inspection.asset, get_reading(inspection)
    if reading is None or inspection.is_reading_accepted or not 0 <= reading.value <= MAX_READING:
        message = f"Inspection {inspection.id} has no flagged reading from 0 to {MAX_READING}."
        raise ConflictError("meter_reading_not_acceptable", message)
    if find_later_reading(inspection):
        message = f"Asset {asset.id} has a reading that is later than inspection {inspection.id}."
        raise ConflictError("meter_reading_superseded", message)

    # Every reading of a new meter is flagged until one is accepted. The later ones then simply follow it.
    current = get_current_reading(asset)
    is_plausible = find_reading_flag(reading, current, unit=inspection.meter_unit) is None
    write.update_row(
        inspection,
        action="reading_accepted",
        reading_acceptance=acceptance,
        reviewed_flags=[
            flag for flag in inspection.flags if flag in {*inspection.reviewed_flags, *READING_FLAGS}
        ],
        meter_usage=compute_usage(reading, current) if is_plausible else 0,
    )
    is_replacement = acceptance == ReadingAcceptance.REPLACEMENT and not is_plausible
    store_reading(write, asset, reading, unit=inspection.meter_unit, is_replacement=is_replacement)

    # A meter schedule that `inspection` renewed has counted from the reading before it until now.
    last_pass = get_pass(inspection)
    renewed_schedules = asset.schedules.filter(
        template_id=inspection.template_id,
        last_passed_at=last_pass.passed_at,
        last_passed_reading__isnull=False,
    )
    renew_schedules(write, dict.fromkeys(renewed_schedules, last_pass))
