"""Encodes rows as CSV: in PostgreSQL if one query selects them, and otherwise in Python."""

import csv
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from io import StringIO
from typing import Any

from django.db import connection, models
from django.db.models import Case, F, Func, QuerySet, TextField, Value, When
from django.db.models.functions import Cast, Concat, Left
from django.db.models.lookups import In

from kitproof.documents.spreadsheets import FORMULA_PREFIXES, escape_formula
from kitproof.reports.tabular.columns import Cell

CHUNK_BYTES = 256 * 1024


def encode_header(headers: Iterable[str]) -> bytes:
    """Excel reads the file as UTF-8 only if it starts with a byte order mark."""
    line = StringIO()
    csv.writer(line, lineterminator="\n").writerow(map(escape_formula, headers))
    return line.getvalue().encode("utf-8-sig")


def encode_rows(rows: Iterable[Sequence[Cell]]) -> Iterator[bytes]:
    chunk = StringIO()
    writer = csv.writer(chunk, lineterminator="\n", quoting=csv.QUOTE_NONNUMERIC)
    for cells in rows:
        writer.writerow(map(format_cell, cells))
        if chunk.tell() >= CHUNK_BYTES:
            yield chunk.getvalue().encode()
            chunk.seek(0)
            chunk.truncate()
    yield chunk.getvalue().encode()


def format_cell(cell: Cell) -> Cell:
    """Excel reads the format of a time as a date in any locale."""
    if isinstance(cell, str):
        return escape_formula(cell)
    if isinstance(cell, bool):
        return "true" if cell else "false"
    if isinstance(cell, datetime):
        return cell.isoformat(" ", "seconds")
    return cell


def format_columns(selection: QuerySet[Any, Any]) -> QuerySet[Any, Any]:
    """`selection` comes from `select_columns`."""
    columns = selection.query.annotation_select.items()
    return selection.values_list(*(format_column(F(name), column.output_field) for name, column in columns))


def format_column(column: F, field: models.Field) -> Any:
    """The SQL equivalent of `format_cell`."""
    if isinstance(field, models.CharField | models.TextField):
        is_formula = In(Left(column, 1), FORMULA_PREFIXES)
        escaped_text = Concat(Value("'"), column, output_field=TextField())
        return Case(When(is_formula, then=escaped_text), default=column, output_field=TextField())
    if isinstance(field, models.BooleanField):
        return Cast(column, TextField())
    if isinstance(field, models.DateTimeField):
        return Func(column, Value("YYYY-MM-DD HH24:MI:SS"), function="to_char", output_field=TextField())
    return column


def copy_as_csv(rows: QuerySet[Any, Any]) -> Iterator[bytes]:
    """Yield `rows` as CSV that PostgreSQL encodes. Closing the generator cancels the query.

    The ORM builds the query but cannot express COPY, which streams rows without a Python object for each.
    """
    query = connection.ops.compose_sql(*rows.query.sql_with_params())  # type: ignore[attr-defined]
    with connection.cursor() as cursor, cursor.copy(f"COPY ({query}) TO STDOUT (FORMAT csv)") as lines:
        chunk = bytearray()
        for line in lines:
            chunk += line
            if len(chunk) >= CHUNK_BYTES:
                yield bytes(chunk)
                chunk.clear()
    yield bytes(chunk)
