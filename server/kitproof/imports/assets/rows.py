"""Parses the cells of one row of an asset register."""

import re
from dataclasses import dataclass, replace
from datetime import date
from functools import partial

from kitproof.accounts.models import Site
from kitproof.assets.categories import CategoryLookup
from kitproof.assets.models import MAX_ASSET_TAG_LENGTH, MAX_BARCODE_LENGTH, AssetStatus, Category
from kitproof.checklists.models import Template
from kitproof.core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from kitproof.imports.assets import fields
from kitproof.imports.assets.certificate_columns import CertificateDates, CertificateReader
from kitproof.imports.assets.exported_register import ExportedRow
from kitproof.imports.assets.intervals import Interval, parse_interval
from kitproof.imports.assets.statuses import find_blocking_status
from kitproof.imports.assets.unmatched_columns import build_custom_field_labels
from kitproof.imports.dates import ClockTime, parse_date, parse_date_and_time
from kitproof.imports.fields import Field
from kitproof.imports.lookups import build_template_lookup
from kitproof.imports.plans import ImportOptions
from kitproof.imports.problems import CellError, SkipReason
from kitproof.imports.rows import Row, parse_text
from kitproof.imports.sites import SiteLookup
from kitproof.imports.tables import Table

MAX_QUANTITY = 1000
QUANTITY_PATTERN = re.compile(
    r"(?:x ?)?(\d{1,4})(?:[.,]00?)?(?: ?(?:x|no\.?|off|pcs|each|units?))?", re.IGNORECASE
)
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?e\+\d+", re.IGNORECASE)


@dataclass(kw_only=True, eq=False)
class AssetRow:
    """One asset that a row describes. A blank cell is "" or None."""

    row: Row
    name: str
    asset_tag: str
    category_name: str
    # None for a name that no category has yet.
    category: Category | None
    make: str
    model: str
    serial: str
    barcodes: list[str]
    site: Site | None
    location: str
    custom_fields: list[dict[str, str]]
    template: Template | None
    interval: Interval | None
    last_inspection_date: date | None
    next_due_date: date | None
    # The times on those two dates, for an exported row.
    last_inspection_time: ClockTime | None = None
    next_due_time: ClockTime | None = None
    certificates: list[CertificateDates]
    blocking_status: str

    @property
    def is_archived(self) -> bool:
        """In another program's file, "Archived" is a blocking status like any other."""
        return isinstance(self.row, ExportedRow) and self.blocking_status == AssetStatus.ARCHIVED.label


class AssetRowReader:
    def __init__(self, table: Table, options: ImportOptions) -> None:
        self.status_meanings = options.mappings.status_meanings
        self.date_order = options.date_order
        self.parse_date = partial(parse_date, date_order=options.date_order)
        self.sites = SiteLookup(options)
        self.templates = build_template_lookup(options.actor.organisation_id)
        self.categories = CategoryLookup(options.actor.organisation_id)
        self.certificate_reader = CertificateReader(table, self.parse_date)
        self.custom_field_labels = build_custom_field_labels(table)

    def read_assets(self, row: Row) -> list[AssetRow]:
        """Return one item for each unit of the row's quantity. The tag T1 continues as T1-2, T1-3."""
        quantity = row.parse_optional(fields.QUANTITY, parse_quantity)
        if quantity == 0:
            row.mark_skipped(SkipReason.ZERO_QUANTITY)
            return []
        item = self._read_asset(row)
        if isinstance(row, ExportedRow) and not row.problems:
            item.last_inspection_time = row.parse_optional(fields.LAST_INSPECTION, self._parse_time)
            item.next_due_time = row.parse_optional(fields.NEXT_DUE, self._parse_time)
        tags = [item.asset_tag and f"{item.asset_tag}-{number}" for number in range(2, (quantity or 1) + 1)]
        if tags and len(tags[-1]) > MAX_ASSET_TAG_LENGTH:
            row.add_problem(fields.TAG, "value_too_long")
        return [item, *(replace(item, asset_tag=tag) for tag in tags)]

    def _read_asset(self, row: Row) -> AssetRow:
        category_name = row.parse_optional(fields.CATEGORY, parse_text) or ""
        category = self.categories.find_category(category_name)
        site, location = self._read_site_and_location(row)
        return AssetRow(
            row=row,
            name=row.parse_required(choose_name_field(row), parse_text) or "",
            asset_tag=row.parse_optional(fields.TAG, partial(parse_code, max_length=MAX_ASSET_TAG_LENGTH))
            or "",
            category_name=category.name if category else category_name,
            category=category,
            make=row.parse_optional(fields.MAKE, parse_text) or "",
            model=row.parse_optional(fields.MODEL, parse_text) or "",
            serial=row.parse_optional(fields.SERIAL, parse_code) or "",
            barcodes=read_barcodes(row),
            site=site,
            location=location,
            custom_fields=[
                {"label": self.custom_field_labels[index], "value": value}
                for index, value in row.parse_repeated(fields.CUSTOM_FIELD, parse_custom_value).items()
            ],
            template=row.parse_optional(fields.TEMPLATE, self.templates.get_row),
            interval=row.parse_optional(
                fields.INTERVAL, partial(parse_interval, header=row.get_header(fields.INTERVAL))
            ),
            last_inspection_date=row.parse_optional(fields.LAST_INSPECTION, self.parse_date),
            next_due_date=row.parse_optional(fields.NEXT_DUE, self.parse_date),
            certificates=self.certificate_reader.read_certificates(row, category),
            blocking_status=find_blocking_status(row, self.status_meanings),
        )

    def _parse_time(self, text: str) -> ClockTime | None:
        return parse_date_and_time(text, self.date_order).time

    def _read_site_and_location(self, row: Row) -> tuple[Site | None, str]:
        """The first text names the site if it can. The rest is the location."""
        texts = list_site_and_location(row)
        site = self.sites.find_row(texts[0]) if texts else None
        location = ", ".join(texts[1:] if site else texts)
        if len(location) > MAX_NAME_LENGTH:
            row.add_problem(row.choose_field(fields.LOCATION, fields.SITE), "value_too_long")
        return site, location


def list_site_and_location(row: Row) -> list[str]:
    return [text for field in (fields.SITE, fields.LOCATION) if (text := row.get_text(field))]


def choose_name_field(row: Row) -> Field:
    """The model stands in for a blank name, and so does the category in a file without names."""
    if row.has_column(fields.NAME):
        return row.choose_field(fields.NAME, fields.MODEL)
    return row.choose_field(fields.NAME, fields.MODEL, fields.CATEGORY)


def parse_code(text: str, max_length: int = MAX_NAME_LENGTH) -> str:
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise CellError("number_rounded")
    return parse_text(text, max_length)


def read_barcodes(row: Row) -> list[str]:
    parse_cell = partial(parse_barcodes, is_single=isinstance(row, ExportedRow))
    barcode_lists = row.parse_repeated(fields.BARCODE, parse_cell).values()
    return list(dict.fromkeys(barcode for barcodes in barcode_lists for barcode in barcodes))


def parse_barcodes(text: str, *, is_single: bool) -> list[str]:
    """A cell can list several. A URL is one, whatever it contains."""
    texts = [text] if is_single or "://" in text else re.split(r" ?[,;] ?", text)
    return [parse_code(barcode, MAX_BARCODE_LENGTH) for barcode in texts if barcode]


def parse_custom_value(text: str) -> str:
    """Nothing depends on the value, so a spreadsheet error is kept as text."""
    if len(text) > MAX_TEXT_LENGTH:
        raise CellError("value_too_long")
    return text


def parse_quantity(text: str) -> int:
    match = QUANTITY_PATTERN.fullmatch(text)
    if match is None or int(match[1]) > MAX_QUANTITY:
        raise CellError("quantity_invalid")
    return int(match[1])
