"""Reads cells by field and collects the problems that parsers raise."""

import re
import unicodedata
from collections.abc import Callable, Iterator, Sequence
from typing import TypeVar

from openpyxl.cell.cell import ERROR_CODES

from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.imports.fields import Field
from kitproof.imports.problems import MAX_QUOTED_VALUE_LENGTH, CellError, Problem, SkipReason
from kitproof.imports.tables import Table, list_column_texts

Value = TypeVar("Value")

PLACEHOLDER_PATTERN = re.compile(
    r"[-\u2013\u2014_.?*/ ]+|n[/.]?[ak]\.?|tb[acd]|none|never|nil|null|nan|unknown|\(blank\)"
    r"|not (applicable|known|recorded|set)|no (serial|tag)( number)?|0{2,4}[-/]00[-/]0{2,4}",
    re.IGNORECASE,
)


def normalise_text(cell: str) -> str:
    return unicodedata.normalize("NFC", " ".join(cell.split()))


def remove_placeholder(text: str) -> str:
    return "" if PLACEHOLDER_PATTERN.fullmatch(text) else text


def parse_text(text: str, max_length: int = MAX_NAME_LENGTH) -> str:
    if text in ERROR_CODES:
        raise CellError("formula_error")
    if len(text) > max_length:
        raise CellError("value_too_long")
    return text


class Row:
    def __init__(self, table: Table, number: int, cells: list[str]) -> None:
        self.table = table
        self.number = number
        self.cells = cells
        self.problems = list(self._find_extra_cells())
        self.skip_reason: SkipReason | None = None

    def has_column(self, field: Field) -> bool:
        return field.name in self.table.column_mapping

    def get_header(self, field: Field) -> str:
        """Return the field's usual header if the file has none for it."""
        indexes = self.table.column_mapping.get(field.name)
        return (self.table.header.cells[indexes[0]] if indexes else "") or field.headers[0]

    def list_cells(self, field: Field) -> list[str]:
        """Return the text in each column of `field`, including placeholders."""
        indexes = self.table.column_mapping.get(field.name, ())
        return [normalise_text(self.cells[index]) if index < len(self.cells) else "" for index in indexes]

    def get_cell(self, field: Field) -> str:
        return self.list_cells(field)[0] if self.has_column(field) else ""

    def get_text(self, field: Field) -> str:
        """Like `get_cell`, but a placeholder such as "N/A" is blank."""
        cell = self.get_cell(field)
        return cell and self.remove_placeholder(cell)

    def remove_placeholder(self, cell: str) -> str:
        return remove_placeholder(cell)

    def choose_field(self, *fields: Field) -> Field:
        """Return the first of `fields` that has text, else the first that has a column, else the first."""
        return max(fields, key=lambda field: (bool(self.get_text(field)), self.has_column(field)))

    def parse_optional(self, field: Field, parse_cell: Callable[[str], Value]) -> Value | None:
        """Return None for a blank cell, and for an invalid one after recording its problem."""
        try:
            return parse_cell(text) if (text := self.get_text(field)) else None
        except CellError as error:
            self.add_problem(field, error.code)
            return None

    def parse_required(self, field: Field, parse_cell: Callable[[str], Value]) -> Value | None:
        self.require_text(field)
        return self.parse_optional(field, parse_cell)

    def parse_repeated(self, field: Field, parse_cell: Callable[[str], Value]) -> dict[int, Value]:
        """Like `parse_optional`, for each column of a repeatable field. The keys are column indexes."""
        values = {}
        indexes = self.table.column_mapping.get(field.name, [])
        for index, cell in zip(indexes, self.list_cells(field), strict=True):
            try:
                if text := self.remove_placeholder(cell):
                    values[index] = parse_cell(text)
            except CellError as error:
                self._add_problem(self.number, self.table.header.cells[index], field, error.code, cell)
        return values

    def require_text(self, field: Field) -> None:
        if not self.get_text(field):
            self.add_problem(field, "value_missing" if self.has_column(field) else "column_missing")

    def add_problem(self, field: Field, code: str, value: str = "") -> None:
        """Record the problem `code` for this row's cell of `field`, quoting `value` or else the cell.

        If the file has no such column, the problem gets the header's row number. Every row then records
        an equal problem, which `collect_problems` reports once.
        """
        row_number = self.number if self.has_column(field) else max(1, self.table.header.row_number)
        self._add_problem(row_number, self.get_header(field), field, code, value or self.get_cell(field))

    def remove_problems(self, field: Field) -> None:
        self.problems = [problem for problem in self.problems if problem.field != field.name]

    def mark_skipped(self, reason: SkipReason) -> None:
        """The row is listed in `skippedRows`, and neither stored nor reported as invalid."""
        self.skip_reason = reason
        self.problems.clear()

    def _add_problem(self, row_number: int, header: str, field: Field, code: str, cell: str) -> None:
        column, value = header[:MAX_QUOTED_VALUE_LENGTH], cell[:MAX_QUOTED_VALUE_LENGTH]
        self.problems.append(Problem(row=row_number, column=column, field=field.name, code=code, value=value))

    def _find_extra_cells(self) -> Iterator[Problem]:
        """In a CSV file, an extra cell means that an unquoted delimiter has moved the values along."""
        headers = self.table.header.cells
        if extra_text := next(filter(None, self.cells[len(headers) :]), ""):
            value = extra_text[:MAX_QUOTED_VALUE_LENGTH]
            yield Problem(row=self.number, column=headers[-1], field="", code="extra_cells", value=value)


def build_rows(table: Table) -> list[Row]:
    return [Row(table, number, cells) for number, cells in table.rows]


def collect_problems(rows: list[Row]) -> list[Problem]:
    unique_problems = dict.fromkeys(problem for row in rows for problem in row.problems)
    return sorted(unique_problems, key=lambda problem: problem.row)


def get_column_texts(table: Table, fields: Sequence[Field]) -> Iterator[str]:
    """Includes the headers, which are dates in a grid."""
    for field in fields:
        for index in table.column_mapping.get(field.name, []):
            yield from map(normalise_text, [table.header.cells[index], *list_column_texts(table, index)])
