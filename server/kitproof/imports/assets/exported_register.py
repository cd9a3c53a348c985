"""Recognises a register that Kitproof exported, by its column of ids."""

from collections.abc import Iterable
from dataclasses import replace

from kitproof.core.naming import build_name_key
from kitproof.imports.columns import override_columns
from kitproof.imports.fields import IGNORED
from kitproof.imports.rows import Row, build_rows
from kitproof.imports.tables import Table

ID_HEADER = "Kitproof ID"
# Another program's file can use one of these for a custom field, so they are not among `IGNORED.headers`.
READ_ONLY_HEADERS = (
    "Restrictions",
    "Borrower",
    "Due Back",
    "Responsible Team",
    "Meter Reading",
    "Other Schedules",
    "Time Zone",
    ID_HEADER,
)


class ExportedRow(Row):
    """A row whose cells are stored values, so nothing about them is guessed."""

    def __init__(self, table: Table, number: int, cells: list[str], asset_id: str) -> None:
        super().__init__(table, number, cells)
        self.asset_id = asset_id

    def remove_placeholder(self, cell: str) -> str:
        return cell


def find_column_indexes(table: Table, headers: Iterable[str]) -> list[int]:
    """Letter case is ignored."""
    keys = set(map(build_name_key, headers))
    return [index for index, header in enumerate(table.header.cells) if build_name_key(header) in keys]


def ignore_read_only_columns(table: Table) -> Table:
    """A column that the user has mapped keeps its field."""
    if not find_column_indexes(table, [ID_HEADER]):
        return table
    mapped_indexes = {index for indexes in table.column_mapping.values() for index in indexes}
    indexes = [
        index for index in find_column_indexes(table, READ_ONLY_HEADERS) if index not in mapped_indexes
    ]
    column_mapping = override_columns(table.column_mapping, {IGNORED.name: indexes}, table.fields)
    return replace(table, column_mapping=column_mapping)


def build_asset_rows(table: Table) -> list[Row]:
    """A row that a user added to an exported register has no id, and is read like any other."""
    id_indexes = find_column_indexes(table, [ID_HEADER])
    if not id_indexes:
        return build_rows(table)
    id_index = id_indexes[0]
    return [
        ExportedRow(table, number, cells, cells[id_index])
        if id_index < len(cells) and cells[id_index]
        else Row(table, number, cells)
        for number, cells in table.rows
    ]


def are_different_assets(first: Row, second: Row) -> bool:
    """True only if both rows were exported, from different assets."""
    return (
        isinstance(first, ExportedRow)
        and isinstance(second, ExportedRow)
        and first.asset_id != second.asset_id
    )
