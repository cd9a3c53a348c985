"""Reads .xlsx workbooks."""

from collections.abc import Iterator
from functools import partial
from typing import Any

from openpyxl.cell.read_only import EMPTY_CELL

from kitproof.imports.sheets import MAX_COLUMN_COUNT, Sheet, Spreadsheet, convert_parser_errors
from kitproof.imports.workbook_archives import load_visible_worksheets
from kitproof.imports.workbook_cells import RowFormatter

ZIP_SIGNATURE = b"PK\x03\x04"
LAST_EXCEL_ROW_NUMBER = 1_048_576


def read_xlsx_file(content: bytes) -> Spreadsheet:
    with convert_parser_errors():
        worksheets = load_visible_worksheets(content)
    formatter = RowFormatter()
    return Spreadsheet([Sheet(sheet.title, partial(read_rows, sheet, formatter)) for sheet in worksheets])


def read_rows(
    worksheet: Any, formatter: RowFormatter, last_row_number: int | None
) -> Iterator[tuple[int, list[str]]]:
    with convert_parser_errors():
        # Explicit bounds replace the dimensions that the file declares, which some programs get wrong.
        rows = worksheet.iter_rows(max_row=last_row_number or LAST_EXCEL_ROW_NUMBER, max_col=MAX_COLUMN_COUNT)
        previous_cells = None
        for row_number, cells in enumerate(rows, start=1):
            # openpyxl fills a gap, which can be a million rows long, with one shared empty row.
            if cells is previous_cells:
                continue
            previous_cells = cells
            if texts := formatter.format_row(cell for cell in cells if cell is not EMPTY_CELL):
                yield row_number, texts
