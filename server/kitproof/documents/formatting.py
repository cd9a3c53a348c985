"""Users' words for stored values, shared by the audit trail and reports."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from kitproof.core.models import PhotoRefusalReason, RecordFlag

CONDITION_LABELS = {5: "As new", 4: "Good", 3: "Fair", 2: "Poor", 1: "Unserviceable"}
# Any other enum value reads well once its underscores are spaces.
CHOICE_LABELS: dict[str, str] = {
    "pass": "Passed",
    "fail": "Failed",
    "na": "N/A",
    "pending": "Not started",
    "evidence": "Evidence photo",
    "reference": "Reference photo",
    "csv": "CSV file",
    "pdf": "PDF file",
    "xlsx": "Excel file",
    "csv_url": "Link to a CSV file",
    "frappe": "Frappe HR",
    "hr": "HR system",
    RecordFlag.LOCATION_UNVERIFIED: "Location not verified",
    RecordFlag.CRITICAL_ITEM_NOT_APPLICABLE: "Critical item marked N/A",
    RecordFlag.ASSIGNMENT_CLOSED: "Check already done or cancelled",
    RecordFlag.TEMPLATE_OUTDATED: "Checklist had changed",
    RecordFlag.MEDIA_MISSING: "Photo or signature missing",
    RecordFlag.CRITICAL_ITEMS_SKIPPED: "Every critical item marked N/A",
    RecordFlag.STARTED_BEFORE_REPAIR: "Started before the repair",
    RecordFlag.ANSWERS_STALE: "Started over 12 hours before it was submitted",
    RecordFlag.DURATION_IMPLAUSIBLE: "Finished unusually quickly",
    RecordFlag.METER_READING_LOWER: "Meter reading lower than the last",
    RecordFlag.METER_READING_HIGH: "Meter reading higher than expected",
    RecordFlag.SIGNATURE_BLANK: "Signature is blank",
    RecordFlag.PHOTO_UNRELATED: PhotoRefusalReason.UNRELATED.label,
}


def describe_choice(value: str) -> str:
    return CHOICE_LABELS.get(value) or value.replace("_", " ").capitalize()


def describe_choices(values: list[str]) -> str:
    return ", ".join(map(describe_choice, values))


def describe_score(score: int) -> str:
    return f"{score} of 5, {CONDITION_LABELS[score]}"


def describe_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}{'' if count == 1 else 's'}"


def format_number(number: float, unit: str = "") -> str:
    return f"{number:,.15g} {unit}".strip()


def format_pence(pence: int) -> str:
    return f"£{pence / 100:,.2f}"


def format_date(day: date) -> str:
    """Return text such as "8 Jan 2027"."""
    return f"{day.day} {day:%b %Y}"


def format_instant(instant: datetime, time_zone: str) -> str:
    """Return text such as "8 Jan 2027, 15:30"."""
    local_time = instant.astimezone(ZoneInfo(time_zone))
    return f"{format_date(local_time)}, {local_time:%H:%M}"


def join_lines(*lines: str | None) -> str:
    return "\n".join(filter(None, lines))
