"""The columns of an asset register, and their parsers."""

import re
from dataclasses import dataclass
from datetime import date
from functools import partial

from openpyxl.cell.cell import ERROR_CODES

from kitproof.accounts.models import Site
from kitproof.assets.models import MAX_ASSET_TAG_LENGTH
from kitproof.checklists.models import Template
from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.imports.assets.intervals import parse_interval_days
from kitproof.imports.assets.statuses import build_block_reason
from kitproof.imports.dates import parse_date
from kitproof.imports.fields import Field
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
INTERVAL = Field(
    "intervalDays",
    (
        "Interval Days",
        "Check Interval",
        "Inspection Interval",
        "Interval",
        "Inspection Frequency",
        "Frequency",
    ),
)
TEMPLATE = Field("template", ("Template", "Checklist"))
LAST_INSPECTION = Field(
    "lastCheck",
    ("Last Check", "Last Checked", "Last Check Date", "Last Inspection", "Last Inspected"),
    is_date=True,
)
STATUS = Field("status", ("Status",))
CONDITION = Field("condition", ("Condition",))

FIELDS = [NAME, MODEL, TAG, CATEGORY, SERIAL, SITE, INTERVAL, TEMPLATE, LAST_INSPECTION, STATUS, CONDITION]

SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?e\+\d+", re.IGNORECASE)


@dataclass(frozen=True, kw_only=True, eq=False)
class AssetRow:
    """A blank cell is "" or None."""

    row: Row
    name: str
    asset_tag: str
    category_name: str
    serial: str
    site: Site | None
    interval_days: int | None
    template: Template | None
    last_inspection_date: date | None
    block_reason: str


def read_asset_row(
    row: Row, sites: NameLookup[Site], templates: NameLookup[Template], date_order: str
) -> AssetRow:
    return AssetRow(
        row=row,
        name=row.parse_required(row.choose_field(NAME, MODEL), parse_text) or "",
        asset_tag=row.parse_optional(TAG, partial(parse_code, max_length=MAX_ASSET_TAG_LENGTH)) or "",
        category_name=row.parse_optional(CATEGORY, parse_text) or "",
        serial=row.parse_optional(SERIAL, parse_code) or "",
        site=row.parse_optional(SITE, sites.get_row),
        interval_days=row.parse_optional(
            INTERVAL, partial(parse_interval_days, header=row.get_header(INTERVAL))
        ),
        template=row.parse_optional(TEMPLATE, templates.get_row),
        last_inspection_date=row.parse_optional(LAST_INSPECTION, partial(parse_date, date_order=date_order)),
        block_reason=read_block_reason(row),
    )


def read_block_reason(row: Row) -> str:
    return build_block_reason(row.get_text(STATUS), row.get_text(CONDITION))


def parse_text(text: str, max_length: int = MAX_NAME_LENGTH) -> str:
    if text in ERROR_CODES:
        raise CellError("formula_error")
    if len(text) > max_length:
        raise CellError("value_too_long")
    return text


def parse_code(text: str, max_length: int = MAX_NAME_LENGTH) -> str:
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise CellError("number_rounded")
    return parse_text(text, max_length)
