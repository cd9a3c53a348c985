"""Turns a grid, with users down and days across, into one row for each filled cell."""

from dataclasses import replace
from datetime import date

from kitproof.imports.fields import IGNORED
from kitproof.imports.problems import SkipReason
from kitproof.imports.rows import Row, build_rows
from kitproof.imports.sheets import MAX_ROW_COUNT
from kitproof.imports.shifts.day_headers import complete_dates, is_day_header, normalise_day_header
from kitproof.imports.shifts.fields import DAY, GROUP, SITE, START_DATE, TIME_RANGE
from kitproof.imports.tables import Table, TooManyRowsError, list_column_texts
from kitproof.imports.user_columns import FULL_NAME, USER_FIELDS

# A cell of one of these fields applies to every day in its row.
SHARED_FIELDS = [*USER_FIELDS, SITE, GROUP]


class DayColumn:
    """Builds rows that have the shared cells, a start date and a time range."""

    def __init__(self, grid: Table, header: str, date_text: str) -> None:
        names = [field.name for field in SHARED_FIELDS if field.name in grid.column_mapping]
        self.shared_indexes = [grid.column_mapping[name][0] for name in names]
        self.grid_width = len(grid.header.cells)
        self.date_text = date_text
        names += [TIME_RANGE.name, START_DATE.name] if date_text else [TIME_RANGE.name]
        headers = [*(grid.header.cells[index] for index in self.shared_indexes), header, header]
        self.table = replace(
            grid,
            header=replace(grid.header, cells=headers),
            column_mapping={name: [index] for index, name in enumerate(names)},
        )

    def build_row(self, row_number: int, grid_cells: list[str], text: str) -> Row:
        shared_cells = [grid_cells[index] if index < len(grid_cells) else "" for index in self.shared_indexes]
        row = Row(
            self.table, row_number, [*shared_cells, text, self.date_text, *grid_cells[self.grid_width :]]
        )
        if not self.date_text:
            row.add_problem(START_DATE, "week_start_missing")
        return row


def get_day_cells(grid: Table, cells: list[str]) -> dict[int, str]:
    """Return the filled cells of the day columns, by column index."""
    return {
        index: cells[index] for index in grid.column_mapping[DAY.name] if index < len(cells) and cells[index]
    }


def are_day_headers(day_cells: dict[int, str]) -> bool:
    return bool(day_cells) and all(map(is_day_header, day_cells.values()))


def are_weekday_names(day_headers: dict[int, str]) -> bool:
    return not any(character.isdigit() for header in day_headers.values() for character in header)


def prepare_grid(table: Table) -> Table:
    """Return `table` unchanged unless it has day columns."""
    if DAY.name not in table.column_mapping:
        return table
    if sum(len(list_column_texts(table, index)) for index in table.column_mapping[DAY.name]) > MAX_ROW_COUNT:
        raise TooManyRowsError
    day_headers = find_day_headers(table)
    cells = [day_headers.get(index, text) for index, text in enumerate(table.header.cells)]
    return map_name_column(replace(table, header=replace(table.header, cells=cells)))


def find_day_headers(grid: Table) -> dict[int, str]:
    """A row of weekday names may have its dates in the row above."""
    header = grid.header
    day_cells = get_day_cells(grid, header.cells)
    upper_rows = [
        cells for number, cells in header.sheet.read_rows(header.row_number) if number < header.row_number
    ]
    upper_cells = get_day_cells(grid, upper_rows[-1]) if upper_rows else {}
    if (
        are_weekday_names(day_cells)
        and upper_cells.keys() == day_cells.keys()
        and are_day_headers(upper_cells)
    ):
        day_cells = upper_cells
    return {index: normalise_day_header(text) for index, text in day_cells.items()}


def map_name_column(grid: Table) -> Table:
    """The corner cell of a grid is often blank or a title, and the names are below it."""
    mapping = grid.column_mapping
    is_corner_mapped = any(0 in indexes for name, indexes in mapping.items() if name != IGNORED.name)
    if is_corner_mapped or any(field.name in mapping for field in USER_FIELDS):
        return grid
    return replace(grid, column_mapping=mapping | {FULL_NAME.name: [0]})


def build_shift_rows(table: Table, *, today: date, week_start: date | None = None) -> list[Row]:
    """In a grid, a further row of dates applies to the rows below it."""
    if DAY.name not in table.column_mapping:
        return build_rows(table)
    columns = build_day_columns(table, get_day_cells(table, table.header.cells), today, week_start)
    rows = []
    for row_number, cells in table.rows:
        day_cells = get_day_cells(table, cells)
        if are_day_headers(day_cells):
            rows.append(Row(table, row_number, cells))
            rows[-1].mark_skipped(SkipReason.HEADING)
            if not are_weekday_names(day_cells):
                columns = build_day_columns(table, day_cells, today, week_start)
        else:
            rows += [columns[index].build_row(row_number, cells, text) for index, text in day_cells.items()]
    return rows


def build_day_columns(
    grid: Table, day_headers: dict[int, str], today: date, week_start: date | None
) -> dict[int, DayColumn]:
    date_texts = complete_dates(list(day_headers.values()), today=today, week_start=week_start)
    dates_by_index = dict(zip(day_headers, date_texts, strict=True)) if date_texts else {}
    return {
        index: DayColumn(grid, day_headers.get(index, ""), dates_by_index.get(index, ""))
        for index in grid.column_mapping[DAY.name]
    }
