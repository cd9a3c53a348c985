"""Reads cells by field and collects the problems that parsers raise."""

import unicodedata
from collections.abc import Callable, Iterator, Sequence
from typing import TypeVar

from kitproof.imports.columns import Field
from kitproof.imports.problems import MAX_QUOTED_VALUE_LENGTH, CellError, Problem
from kitproof.imports.tables import Table

Value = TypeVar("Value")


class Row:
    def __init__(self, table: Table, number: int, cells: list[str]) -> None:
        self.table = table
        self.number = number
        self.cells = cells
        self.problems = list(self._find_extra_cells())

    def has_column(self, field: Field) -> bool:
        return field.name in self.table.column_mapping

    def get_header(self, field: Field) -> str:
        index = self.table.column_mapping.get(field.name)
        return field.headers[0] if index is None else self.table.header.cells[index]

    def get_text(self, field: Field) -> str:
        index = self.table.column_mapping.get(field.name, len(self.cells))
        cell = self.cells[index] if index < len(self.cells) else ""
        return unicodedata.normalize("NFC", " ".join(cell.split()))

    def choose_field(self, *fields: Field) -> Field:
        """Return the first of `fields` that has text, else the first that has a column, else the first."""
        return max(fields, key=lambda field: (bool(self.get_text(field)), self.has_column(field)))

    def parse_optional(self, field: Field, parse_text: Callable[[str], Value]) -> Value | None:
        """Return None for a blank cell, and for an invalid one after recording its problem."""
        try:
            return parse_text(text) if (text := self.get_text(field)) else None
        except CellError as error:
            self.add_problem(field, error.code)
            return None

    def parse_required(self, field: Field, parse_text: Callable[[str], Value]) -> Value | None:
        self.require_text(field)
        return self.parse_optional(field, parse_text)

    def require_text(self, field: Field) -> None:
        if not self.get_text(field):
            self.add_problem(field, "value_missing" if self.has_column(field) else "column_missing")

    def add_problem(self, field: Field, code: str) -> None:
        """Record the problem `code` for this row's cell of `field`.

        If the file has no such column, the problem gets the header's row number. Every row then records
        an equal problem, which `collect_problems` reports once.
        """
        self.problems.append(
            Problem(
                row=self.number if self.has_column(field) else self.table.header.row_number,
                column=self.get_header(field),
                field=field.name,
                code=code,
                value=self.get_text(field)[:MAX_QUOTED_VALUE_LENGTH],
            )
        )

    def _find_extra_cells(self) -> Iterator[Problem]:
        """In a CSV file, an extra cell means that an unquoted delimiter has moved the values along."""
        header = self.table.header
        extra_text = next(filter(None, self.cells[len(header.cells) :]), "")
        if extra_text and header.sheet.name is None:
            value = extra_text[:MAX_QUOTED_VALUE_LENGTH]
            yield Problem(row=self.number, column=header.cells[-1], field="", code="extra_cells", value=value)


def build_rows(table: Table) -> list[Row]:
    return [Row(table, number, cells) for number, cells in table.rows]


def collect_problems(rows: list[Row]) -> list[Problem]:
    unique_problems = dict.fromkeys(problem for row in rows for problem in row.problems)
    return sorted(unique_problems, key=lambda problem: problem.row)


def get_column_texts(table: Table, fields: Sequence[Field]) -> Iterator[str]:
    return (row.get_text(field) for row in build_rows(table) for field in fields)
