"""Reads a CSV file or workbook as a header and data rows."""

import re
from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace

from kitproof.core.errors import TooLargeError
from kitproof.imports.columns import ColumnMapping
from kitproof.imports.csv_files import DEFAULT_ENCODING, read_csv_file
from kitproof.imports.fields import Field
from kitproof.imports.header_rows import Header, find_header
from kitproof.imports.headers import HeaderMatcher
from kitproof.imports.problems import SkippedRow, SkipReason, build_skipped_row
from kitproof.imports.progress import ImportStage, ProgressReporter
from kitproof.imports.sheets import (
    MAX_FILE_BYTES,
    MAX_ROW_COUNT,
    FileTooLargeError,
    Spreadsheet,
    UnreadableFileError,
    UnsupportedFormatError,
)
from kitproof.imports.workbooks import ZIP_SIGNATURE, read_xlsx_file
from kitproof.imports.xls_streams import OLE_SIGNATURE
from kitproof.imports.xls_workbooks import read_xls_file

TOTAL_ROW_PATTERN = re.compile(r"(grand |sub)?totals?:?[\d\s.,:£]*", re.IGNORECASE)
# Some programs export a web page or XML with the extension .xls.
MARKUP_PATTERN = re.compile(rb"(\xef\xbb\xbf)?\s*<(\?xml|!doctype|html|table)", re.IGNORECASE)


@dataclass(frozen=True, kw_only=True)
class Table:
    header: Header
    sheet_names: list[str]
    assumed_encoding: str | None
    fields: Sequence[Field]
    column_mapping: ColumnMapping
    rows: list[tuple[int, list[str]]]
    # These are not in `rows`.
    skipped_rows: list[SkippedRow]
    # Columns that appear to hold people's names or contact details.
    personal_indexes: Collection[int] = ()


class TooManyRowsError(TooLargeError):
    def __init__(self) -> None:
        super().__init__("import_too_many_rows", f"file exceeds the limit of {MAX_ROW_COUNT} rows.")


def read_table(
    content: bytes,
    fields: Sequence[Field],
    *,
    sheet_name: str | None = None,
    encoding: str = DEFAULT_ENCODING,
    has_header: bool | None = None,
    mapped_digests: Collection[str] = (),
    progress: ProgressReporter | None = None,
) -> Table:
    spreadsheet = read_spreadsheet(content, encoding)
    sheets = [sheet for sheet in spreadsheet.sheets if sheet_name in (None, sheet.name)]
    matcher = HeaderMatcher(fields)
    header = find_header(sheets, matcher, mapped_digests, has_header=has_header)
    rows, skipped_rows = read_data_rows(header, progress or ProgressReporter())
    if header.sheet.name:
        # A workbook's row ends at its last filled cell, so later columns can have data and no header.
        column_count = max((len(cells) for _, cells in rows), default=0)
        header = replace(header, cells=header.cells + [""] * (column_count - len(header.cells)))
    return Table(
        header=header,
        sheet_names=[sheet.name for sheet in spreadsheet.sheets if sheet.name],
        assumed_encoding=spreadsheet.assumed_encoding,
        fields=fields,
        column_mapping=matcher.match_columns(header.cells),
        rows=rows,
        skipped_rows=skipped_rows,
    )


def read_spreadsheet(content: bytes, encoding: str) -> Spreadsheet:
    if not content:
        raise UnreadableFileError("file is empty.", "import_file_empty")
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError(f"file exceeds the limit of {MAX_FILE_BYTES} bytes.")
    if content.startswith(ZIP_SIGNATURE):
        return read_xlsx_file(content)
    if content.startswith(OLE_SIGNATURE):
        return read_xls_file(content)
    if MARKUP_PATTERN.match(content):
        raise UnsupportedFormatError(".html or .xml")
    return read_csv_file(content, encoding)


def read_data_rows(
    header: Header, progress: ProgressReporter
) -> tuple[list[tuple[int, list[str]]], list[SkippedRow]]:
    """Return the data rows and the skipped rows below `header`."""
    rows, skipped_rows = [], []
    lower_rows = (row for row in header.sheet.read_rows(None) if row[0] > header.row_number)
    for row_number, cells in progress.track_rows(ImportStage.READING, lower_rows, None):
        if cells == header.cells:
            skipped_rows.append(build_skipped_row(row_number, cells, SkipReason.REPEATED_HEADER))
        elif TOTAL_ROW_PATTERN.fullmatch("".join(cells)):
            skipped_rows.append(build_skipped_row(row_number, cells, SkipReason.TOTAL))
        else:
            rows.append((row_number, cells))
        if max(len(rows), len(skipped_rows)) > MAX_ROW_COUNT:
            raise TooManyRowsError
    return rows, skipped_rows


def list_column_texts(table: Table, index: int) -> list[str]:
    """Return the cells of one column that are not empty."""
    return [cells[index] for _, cells in table.rows if index < len(cells) and cells[index]]
