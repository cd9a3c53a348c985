"""Reads .xlsx cells as text."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, time, timedelta
from functools import partial
from typing import Any

from openpyxl.cell.read_only import EMPTY_CELL

from kitproof.core.errors import RequestError
from kitproof.imports.sheets import MAX_COLUMN_COUNT, FileTooLargeError, Sheet, UnreadableFileError
from kitproof.imports.workbook_archives import load_visible_worksheets

ZIP_SIGNATURE = b"PK\x03\x04"
# Any number of cells can refer to one long shared string, so the archive's size does not bound their text.
MAX_CHARACTER_COUNT = 30_000_000
MAX_NUMBER_FORMAT_LENGTH = 255
LAST_EXCEL_ROW_NUMBER = 1_048_576
FIXED_DIGITS_FORMAT_PATTERN = re.compile(r"0{2,}|0+\.(0+)")


def read_workbook_sheets(content: bytes) -> list[Sheet]:
    with convert_parser_errors():
        worksheets = load_visible_worksheets(content)
    reader = RowReader()
    return [Sheet(worksheet.title, partial(reader.read_rows, worksheet)) for worksheet in worksheets]


@contextmanager
def convert_parser_errors() -> Iterator[None]:
    """zipfile and openpyxl have no common exception type for a damaged file."""
    try:
        yield
    except RequestError:
        raise
    except Exception as error:
        raise UnreadableFileError(f"file is not a valid .xlsx workbook: {type(error).__name__}.") from error


class RowReader:
    """Reads the worksheets of one workbook, up to MAX_CHARACTER_COUNT characters in total."""

    def __init__(self) -> None:
        self.character_count = 0

    def read_rows(self, worksheet: Any, last_row_number: int | None) -> Iterator[tuple[int, list[str]]]:
        with convert_parser_errors():
            # Explicit bounds replace the dimensions that the file declares, which some programs get wrong.
            max_row = last_row_number or LAST_EXCEL_ROW_NUMBER
            rows = worksheet.iter_rows(max_row=max_row, max_col=MAX_COLUMN_COUNT)
            previous_cells = None
            for row_number, cells in enumerate(rows, start=1):
                # openpyxl fills a gap, which can be a million rows long, with one shared empty row.
                if cells is not previous_cells and (texts := self._format_row(cells)):
                    yield row_number, texts
                previous_cells = cells

    def _format_row(self, cells: tuple[Any, ...]) -> list[str]:
        """Return the text of each cell up to the last one that has any."""
        texts_by_column = {}
        for cell in cells:
            if cell is not EMPTY_CELL and (text := format_cell(cell)):
                self._count_characters(text)
                texts_by_column[cell.column] = text
        return [texts_by_column.get(column, "") for column in range(1, max(texts_by_column, default=0) + 1)]

    def _count_characters(self, text: str) -> None:
        self.character_count += len(text)
        if self.character_count > MAX_CHARACTER_COUNT:
            raise FileTooLargeError(f"file has more than {MAX_CHARACTER_COUNT} characters in cells.")


def format_cell(cell: Any) -> str:
    match cell.value:
        case None:
            return ""
        case datetime() as value if value.time() == time.min and "h" not in get_number_format(cell).lower():
            return value.date().isoformat()
        case timedelta() as value:
            hours, minutes = divmod(round(value.total_seconds() / 60), 60)
            return f"{hours:02}:{minutes:02}"
        case int() | float() as value:
            return format_number(value, get_number_format(cell))
        case value:
            return str(value).strip()


def get_number_format(cell: Any) -> str:
    """Truncate to Excel's own limit, because the format is scanned for every cell that uses it."""
    return str(cell.number_format[:MAX_NUMBER_FORMAT_LENGTH])


def format_number(value: float, number_format: str) -> str:
    """Keep the zeros that a format such as 00000 or 00.00 displays."""
    if match := FIXED_DIGITS_FORMAT_PATTERN.fullmatch(number_format):
        return f"{value:0{len(number_format)}.{len(match[1] or '')}f}"
    return str(value).removesuffix(".0")
