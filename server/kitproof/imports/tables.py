"""Finds the header row and the data rows of a CSV file or workbook."""

import re
from collections.abc import Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice

from kitproof.core.errors import TooLargeError
from kitproof.imports.columns import ColumnMapping, Field, build_column_mapping, match_columns
from kitproof.imports.csv_files import UnbalancedQuotesError, read_csv_sheets
from kitproof.imports.progress import ImportStage, ProgressReporter
from kitproof.imports.sheets import (
    MAX_FILE_BYTES,
    MAX_ROW_COUNT,
    FileTooLargeError,
    Sheet,
    UnreadableFileError,
)
from kitproof.imports.workbooks import ZIP_SIGNATURE, read_workbook_sheets

# The header is among a sheet's first non-empty rows, and no lower than LAST_HEADER_ROW_NUMBER.
HEADER_SEARCH_ROW_COUNT = 30
LAST_HEADER_ROW_NUMBER = 10_000
TOTAL_ROW_PATTERN = re.compile(r"(grand |sub)?totals?:?[\d\s.,:£]*", re.IGNORECASE)


@dataclass(frozen=True)
class Header:
    sheet: Sheet
    row_number: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    header: Header
    sheet_names: list[str]
    column_mapping: ColumnMapping
    rows: list[tuple[int, list[str]]]


def read_table(
    content: bytes,
    fields: Sequence[Field],
    *,
    sheet_name: str | None = None,
    column_mapping: Mapping[str, int | str | None] | None = None,
    progress: ProgressReporter | None = None,
) -> Table:
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError(f"file exceeds the limit of {MAX_FILE_BYTES} bytes.")
    sheets = read_workbook_sheets(content) if content.startswith(ZIP_SIGNATURE) else read_csv_sheets(content)
    header = find_header([sheet for sheet in sheets if sheet_name in (None, sheet.name)], fields)
    return Table(
        header=header,
        sheet_names=[sheet.name for sheet in sheets if sheet.name],
        column_mapping=build_column_mapping(header.cells, fields, column_mapping or {}),
        rows=read_data_rows(header, progress or ProgressReporter()),
    )


def find_header(sheets: Sequence[Sheet], fields: Sequence[Field]) -> Header:
    candidates = []
    for sheet in sheets:
        # Quotes look unbalanced with the wrong delimiter. If they really are, `read_data_rows` raises.
        with suppress(UnbalancedQuotesError):
            for row_number, cells in islice(sheet.read_rows(LAST_HEADER_ROW_NUMBER), HEADER_SEARCH_ROW_COUNT):
                candidates.append(Header(sheet, row_number, cells))
    if not candidates:
        raise UnreadableFileError("file has no readable rows.", "import_file_empty")
    return max(candidates, key=lambda header: score_header(header.cells, fields))


def score_header(cells: list[str], fields: Sequence[Field]) -> tuple[int, int, int]:
    """Return a sort key that ranks a row by its count of known headers, then by its filled cells.

    A single known header only breaks a tie, because a title row can contain one too.
    """
    match_count = len(match_columns(cells, fields))
    filled_count = sum(1 for cell in cells if cell)
    return (match_count if match_count > 1 else 0, min(filled_count, 3), match_count)


def is_summary_row(cells: list[str], header: Header) -> bool:
    """True for a repeated header, and for the word "Total" with only numbers beside it."""
    return cells == header.cells or TOTAL_ROW_PATTERN.fullmatch("".join(cells)) is not None


def read_data_rows(header: Header, progress: ProgressReporter) -> list[tuple[int, list[str]]]:
    data_rows = (
        (row_number, cells)
        for row_number, cells in header.sheet.read_rows(None)
        if row_number > header.row_number and not is_summary_row(cells, header)
    )
    rows = list(progress.track_rows(ImportStage.READING, islice(data_rows, MAX_ROW_COUNT + 1), None))
    if len(rows) > MAX_ROW_COUNT:
        raise TooLargeError("import_too_many_rows", f"file exceeds the limit of {MAX_ROW_COUNT} rows.")
    return rows
