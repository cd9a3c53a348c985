"""Reads .xlsx cells as text. openpyxl parses XML with defusedxml when that is installed."""

import io
import re
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, time, timedelta
from functools import partial
from typing import Any
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.cell.read_only import EMPTY_CELL

from kitproof.core.errors import RequestError, TooLargeError
from kitproof.core.limits import MEGABYTE
from kitproof.imports.sheets import MAX_COLUMN_COUNT, Sheet, UnreadableFileError

ZIP_SIGNATURE = b"PK\x03\x04"
MAX_EXPANDED_BYTES = 60 * MEGABYTE
# Parsing time and memory follow the number of XML tags. 20,000 rows of 40 cells have 3.2 million.
MAX_XML_TAG_COUNT = 4_000_000
# Spreadsheet XML compresses about 10 to 1.
MAX_COMPRESSION_RATIO = 100
LAST_EXCEL_ROW_NUMBER = 1_048_576
FIXED_DIGITS_FORMAT_PATTERN = re.compile(r"0{2,}|0+\.(0+)")


def read_workbook_sheets(content: bytes) -> list[Sheet]:
    with convert_parser_errors():
        validate_expanded_size(content)
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
    return [
        Sheet(worksheet.title, partial(read_worksheet_rows, worksheet))
        for worksheet in workbook.worksheets
        if worksheet.sheet_state == "visible"
    ]


@contextmanager
def convert_parser_errors() -> Iterator[None]:
    """zipfile and openpyxl have no common exception type for a damaged file."""
    try:
        yield
    except RequestError:
        raise
    except Exception as error:
        raise UnreadableFileError(f"file is not a valid .xlsx workbook: {type(error).__name__}.") from error


def validate_expanded_size(content: bytes) -> None:
    max_bytes = min(MAX_EXPANDED_BYTES, MEGABYTE + MAX_COMPRESSION_RATIO * len(content))
    with ZipFile(io.BytesIO(content)) as archive:
        entries = archive.infolist()
        if sum(entry.file_size for entry in entries) > max_bytes:
            raise TooLargeError("import_file_too_large", f"file expands to more than {max_bytes} bytes.")
        # A bounded read decompresses no more than the declared size, and a false size fails its CRC.
        tag_count = sum(archive.open(entry).read(entry.file_size + 1).count(b"<") for entry in entries)
        if tag_count > MAX_XML_TAG_COUNT:
            raise TooLargeError("import_file_too_large", f"file has more than {MAX_XML_TAG_COUNT} XML tags.")


def read_worksheet_rows(worksheet: Any) -> Iterator[tuple[int, list[str]]]:
    with convert_parser_errors():
        # Explicit bounds replace the dimensions that the file declares, which some programs get wrong.
        rows = worksheet.iter_rows(max_row=LAST_EXCEL_ROW_NUMBER, max_col=MAX_COLUMN_COUNT)
        previous_cells = None
        for row_number, cells in enumerate(rows, start=1):
            # openpyxl fills a gap, which can be a million rows long, with one shared empty row.
            if cells is not previous_cells and (texts := format_row(cells)):
                yield row_number, texts
            previous_cells = cells


def format_row(cells: tuple[Any, ...]) -> list[str]:
    """Return the text of each cell up to the last one that has any."""
    texts_by_column = {
        cell.column: text for cell in cells if cell is not EMPTY_CELL and (text := format_cell(cell))
    }
    return [texts_by_column.get(column, "") for column in range(1, max(texts_by_column, default=0) + 1)]


def format_cell(cell: Any) -> str:
    match cell.value:
        case None:
            return ""
        case datetime() as value if value.time() == time.min and "h" not in cell.number_format.lower():
            return value.date().isoformat()
        case timedelta() as value:
            hours, minutes = divmod(round(value.total_seconds() / 60), 60)
            return f"{hours:02}:{minutes:02}"
        case int() | float() as value:
            return format_number(value, cell.number_format)
        case value:
            return str(value).strip()


def format_number(value: float, number_format: str) -> str:
    """Keep the zeros that a format such as 00000 or 00.00 displays."""
    if match := FIXED_DIGITS_FORMAT_PATTERN.fullmatch(number_format):
        return f"{value:0{len(number_format)}.{len(match[1] or '')}f}"
    return str(value).removesuffix(".0")
