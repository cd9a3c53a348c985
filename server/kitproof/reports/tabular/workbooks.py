from collections.abc import Iterable, Sequence
from datetime import date, datetime
from typing import IO

from xlsxwriter import Workbook

from kitproof.reports.tabular.columns import Cell

# Excel's own limit.
MAX_COLUMN_COUNT = 16_384
COLUMN_WIDTH = 20


def write_workbook(
    file: IO[bytes], sheet_name: str, headers: Sequence[str], rows: Iterable[Sequence[Cell]]
) -> None:
    """With `constant_memory`, each finished row goes to a temporary file."""
    with Workbook(file, {"constant_memory": True}) as workbook:
        writer = SheetWriter(workbook, sheet_name, headers)
        row_index = 0
        for row_index, cells in enumerate(rows, start=1):
            for column_index, cell in enumerate(cells):
                writer.write_cell(row_index, column_index, cell)
        writer.sheet.autofilter(0, 0, row_index, len(headers) - 1)


class SheetWriter:
    def __init__(self, workbook: Workbook, sheet_name: str, headers: Sequence[str]) -> None:
        # The Text format keeps 00123 as it is when a user edits the cell.
        self.text_format = workbook.add_format({"num_format": "@"})
        self.date_format = workbook.add_format({"num_format": "dd/mm/yyyy"})
        self.time_format = workbook.add_format({"num_format": "dd/mm/yyyy hh:mm"})
        header_format = workbook.add_format({"bold": True, "bg_color": "#E6F1FA", "text_wrap": True})
        self.sheet = workbook.add_worksheet(sheet_name)
        self.sheet.set_column(0, len(headers) - 1, COLUMN_WIDTH)
        self.sheet.freeze_panes(1, 0)
        self.sheet.ignore_errors({"number_stored_as_text": "A1:XFD1048576"})
        for column_index, header in enumerate(headers):
            self.sheet.write_string(0, column_index, header, header_format)

    def write_cell(self, row_index: int, column_index: int, cell: Cell) -> None:
        """`Worksheet.write` is not used, because it turns some strings into formulas or links."""
        match cell:
            case None | "":
                pass
            case bool():
                self.sheet.write_boolean(row_index, column_index, cell)
            case int() | float():
                self.sheet.write_number(row_index, column_index, cell)
            case datetime():
                self.sheet.write_datetime(
                    row_index, column_index, cell.replace(microsecond=0), self.time_format
                )
            case date():
                self.sheet.write_datetime(row_index, column_index, cell, self.date_format)
            case _:
                self.sheet.write_string(row_index, column_index, str(cell), self.text_format)
