"""The columns of an asset register, and their parsers."""

import re
from dataclasses import dataclass
from datetime import date
from functools import partial

from kitproof.accounts.models import Site
from kitproof.assets.models import MAX_ASSET_TAG_LENGTH, MAX_INTERVAL_DAYS
from kitproof.checklists.models import Template
from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.imports.columns import Field
from kitproof.imports.dates import parse_date
from kitproof.imports.lookups import NameLookup
from kitproof.imports.problems import CellError
from kitproof.imports.rows import Row

NAME = Field(
    "name", ("Name", "Asset Name", "Title", "Item Name", "Item", "Equipment", "Asset", "Description")
)
MODEL = Field("model", ("Model", "Model Name"))
TAG = Field("tag", ("Tag", "Asset Tag", "Asset Number", "Asset No", "Asset ID", "Plant Number", "Plant No"))
CATEGORY = Field("category", ("Category", "Asset Type", "Type"))
SERIAL = Field("serial", ("Serial", "Serial Number", "Serial No", "S/N"))
SITE = Field("site", ("Site", "Site Name", "Location", "Default Location", "Depot", "Branch"))
INTERVAL = Field("intervalDays", ("Interval Days", "Check Interval", "Interval", "Frequency"))
TEMPLATE = Field("template", ("Template", "Checklist"))
LAST_CHECK = Field(
    "lastCheck", ("Last Check", "Last Checked", "Last Check Date", "Last Inspection", "Last Inspected")
)
STATUS = Field("status", ("Status", "Condition"))

FIELDS = [NAME, MODEL, TAG, CATEGORY, SERIAL, SITE, INTERVAL, TEMPLATE, LAST_CHECK, STATUS]

SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?e\+\d+", re.IGNORECASE)
INTERVAL_PATTERN = re.compile(r"(\d[, ]?\d{3}|\d{1,3})(?:[.,]00?)?(?: ?days?)?")
INTERVAL_WORDS = {"daily": 1, "weekly": 7, "fortnightly": 14, "monthly": 30, "quarterly": 90, "yearly": 365}
UNUSABLE_STATUS_PATTERN = re.compile(
    r"out.of.(service|order|use)|do.not.use|not.(deployable|working|safe|usable)|\brepair\b|quarantine"
    r"|\b(broken|faulty|damaged|defective|fail(ed)?|condemned|scrapped|disposed|retired|archived)\b"
    r"|\bun(safe|serviceable|deployable|usable)\b",
    re.IGNORECASE,
)


@dataclass(frozen=True, kw_only=True, eq=False)
class AssetRow:
    """A blank cell is "" or None."""

    row: Row
    name: str
    asset_tag: str
    category: str
    serial: str
    site: Site | None
    interval_days: int | None
    template: Template | None
    last_check_day: date | None


def read_asset_row(
    row: Row, sites: NameLookup[Site], templates: NameLookup[Template], date_order: str
) -> AssetRow:
    return AssetRow(
        row=row,
        name=row.parse_required(row.choose_field(NAME, MODEL), parse_text) or "",
        asset_tag=row.parse_optional(TAG, partial(parse_code, max_length=MAX_ASSET_TAG_LENGTH)) or "",
        category=row.parse_optional(CATEGORY, parse_text) or "",
        serial=row.parse_optional(SERIAL, parse_code) or "",
        site=row.parse_optional(SITE, sites.get_row),
        interval_days=row.parse_optional(INTERVAL, parse_interval_days),
        template=row.parse_optional(TEMPLATE, templates.get_row),
        last_check_day=row.parse_optional(LAST_CHECK, partial(parse_date, date_order=date_order)),
    )


def is_marked_unusable(row: Row) -> bool:
    return UNUSABLE_STATUS_PATTERN.search(row.get_text(STATUS)) is not None


def parse_text(text: str, max_length: int = MAX_NAME_LENGTH) -> str:
    if len(text) > max_length:
        raise CellError("value_too_long")
    return text


def parse_code(text: str, max_length: int = MAX_NAME_LENGTH) -> str:
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise CellError("number_rounded")
    return parse_text(text, max_length)


def parse_interval_days(text: str) -> int:
    match = INTERVAL_PATTERN.fullmatch(text.lower())
    day_count = int(re.sub(r"\D", "", match[1])) if match else INTERVAL_WORDS.get(text.lower(), 0)
    if not 1 <= day_count <= MAX_INTERVAL_DAYS:
        raise CellError("interval_invalid")
    return day_count
