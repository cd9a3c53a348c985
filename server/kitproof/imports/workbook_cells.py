"""Formats the cells of an .xlsx or .xls workbook as text."""

import re
from collections.abc import Iterable
from datetime import datetime, time, timedelta
from typing import Any

from kitproof.imports.sheets import FileTooLargeError

# Any number of cells can refer to one long shared string, so the file's size does not bound their text.
MAX_CHARACTER_COUNT = 30_000_000
MAX_NUMBER_FORMAT_LENGTH = 255
FIXED_DIGITS_FORMAT_PATTERN = re.compile(r"0{2,}|0+\.(0+)")


class RowFormatter:
    """Formats the rows of one workbook, up to MAX_CHARACTER_COUNT characters in total."""

    def __init__(self) -> None:
        self.character_count = 0

    def format_row(self, cells: Iterable[Any]) -> list[str]:
        """Return the text of each column up to the last one that has any.

        A cell has `value`, `number_format` and `column`, which is counted from 1.
        """
        texts_by_column = {}
        for cell in cells:
            if text := format_cell(cell):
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
