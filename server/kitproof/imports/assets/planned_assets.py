"""What the plans for new and for stored assets share."""

from dataclasses import dataclass, field, replace
from datetime import datetime, timedelta
from typing import cast

from kitproof.assets.category_schedules import serialise_settings
from kitproof.assets.models import MAX_BARCODE_COUNT, MAX_CUSTOM_FIELD_COUNT
from kitproof.assets.restrictions import ScheduleSummary
from kitproof.assets.schedule_settings import ScheduleSettings
from kitproof.assets.status import approximate_interval_days
from kitproof.certificates.models import Certificate
from kitproof.checklists.models import Template
from kitproof.core.times import get_end_of_day, get_local_date
from kitproof.documents.formatting import format_date
from kitproof.imports.assets.certificates import CertificatePlanner
from kitproof.imports.assets.fields import BARCODE, CUSTOM_FIELD, LAST_INSPECTION
from kitproof.imports.assets.intervals import Interval
from kitproof.imports.assets.matches import Duplicate
from kitproof.imports.assets.rows import AssetRow
from kitproof.imports.assets.statuses import ImportedBlocks
from kitproof.imports.dates import ClockTime
from kitproof.imports.plans import ImportOptions, PlannedRow
from kitproof.imports.rows import Row

MIDDAY = ClockTime(timedelta(hours=12))


@dataclass(frozen=True)
class PlanningContext:
    options: ImportOptions
    imported_blocks: ImportedBlocks
    certificate_planner: CertificatePlanner
    now: datetime


@dataclass(frozen=True, kw_only=True)
class PlannedAsset(PlannedRow):
    item: AssetRow
    # Every schedule of a new asset, or the primary schedule of a stored asset if it changes.
    schedules: list[ScheduleSettings] = field(default_factory=list)
    certificates: list[Certificate] = field(default_factory=list)
    opens_blocking_issue: bool = False
    duplicate: Duplicate | None = None


def override_settings(
    settings: ScheduleSettings, template: Template | None, interval: Interval | None
) -> ScheduleSettings:
    if template:
        settings = replace(settings, template_id=template.id)
    return replace(settings, **interval._asdict()) if interval else settings


def get_interval_days(settings: ScheduleSettings) -> int:
    return approximate_interval_days(cast("ScheduleSummary", serialise_settings(settings)))


def get_last_inspection_time(item: AssetRow, time_zone: str, now: datetime) -> datetime | None:
    """Return the row's time, by default midday, or `now` if that is earlier."""
    if item.last_inspection_date is None:
        return None
    if item.last_inspection_date > get_local_date(now, time_zone):
        item.row.add_problem(LAST_INSPECTION, "date_in_future")
    return min((item.last_inspection_time or MIDDAY).get_instant(item.last_inspection_date, time_zone), now)


def get_due_time(item: AssetRow, time_zone: str) -> datetime | None:
    if item.next_due_date and item.next_due_time:
        return item.next_due_time.get_instant(item.next_due_date, time_zone)
    return get_end_of_day(item.next_due_date, time_zone) if item.next_due_date else None


def format_local_date(instant: datetime | None, time_zone: str) -> str:
    return format_date(get_local_date(instant, time_zone)) if instant else ""


def validate_list_lengths(row: Row, barcodes: list[str], custom_fields: list[dict[str, str]]) -> None:
    if len(barcodes) > MAX_BARCODE_COUNT:
        row.add_problem(BARCODE, "too_many_barcodes")
    if len(custom_fields) > MAX_CUSTOM_FIELD_COUNT:
        row.add_problem(CUSTOM_FIELD, "too_many_custom_fields")
