"""Reads .xls workbooks."""

import io
from collections.abc import Iterator
from functools import partial
from typing import Any, NamedTuple

import xlrd
from openpyxl.styles.numbers import is_timedelta_format
from openpyxl.utils.datetime import MAC_EPOCH, WINDOWS_EPOCH, from_excel

from kitproof.imports.sheets import MAX_COLUMN_COUNT, Sheet, Spreadsheet, convert_parser_errors
from kitproof.imports.workbook_cells import MAX_NUMBER_FORMAT_LENGTH, RowFormatter
from kitproof.imports.xls_streams import read_workbook_stream


class Cell(NamedTuple):
    column: int
    value: Any
    number_format: str


def read_xls_file(content: bytes) -> Spreadsheet:
    with convert_parser_errors():
        book = xlrd.open_workbook(
            file_contents=read_workbook_stream(content),
            formatting_info=True,
            ragged_rows=True,
            # The default prints warnings, which can quote the file, to standard output.
            logfile=io.StringIO(),
        )
    formatter = RowFormatter()
    visible_sheets = [sheet for sheet in book.sheets() if sheet.visibility == 0]
    return Spreadsheet([Sheet(sheet.name, partial(read_rows, sheet, formatter)) for sheet in visible_sheets])


def read_rows(
    sheet: Any, formatter: RowFormatter, last_row_number: int | None
) -> Iterator[tuple[int, list[str]]]:
    with convert_parser_errors():
        for row_index in range(sheet.nrows)[:last_row_number]:
            values = sheet.row_values(row_index)[:MAX_COLUMN_COUNT]
            cells = (read_cell(sheet, row_index, index) for index, value in enumerate(values) if value != "")
            if texts := formatter.format_row(cells):
                yield row_index + 1, texts


def read_cell(sheet: Any, row_index: int, column_index: int) -> Cell:
    """Convert the value to the type that openpyxl gives it."""
    book, cell = sheet.book, sheet.cell(row_index, column_index)
    cell_format = book.format_map[book.xf_list[cell.xf_index].format_key]
    number_format = (cell_format.format_str or "")[:MAX_NUMBER_FORMAT_LENGTH]
    value = cell.value
    match cell.ctype:
        case xlrd.XL_CELL_DATE:
            epoch = MAC_EPOCH if book.datemode else WINDOWS_EPOCH
            value = from_excel(value, epoch, timedelta=is_timedelta_format(number_format))
        case xlrd.XL_CELL_BOOLEAN:
            value = bool(value)
        case xlrd.XL_CELL_ERROR:
            value = xlrd.error_text_from_code[value]
        case xlrd.XL_CELL_TEXT:
            # PostgreSQL cannot store NUL.
            value = value.replace("\0", "")
    return Cell(column_index + 1, value, number_format)
