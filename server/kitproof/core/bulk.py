"""Bulk statements for large writes, which hold the organisation's lock while they run."""

from collections.abc import Iterator, Sequence
from typing import Any

from django.db import DEFAULT_DB_ALIAS, connections
from django.db.models import Field, JSONField, Model

from kitproof.core.json_codec import encode_json

# Below this count COPY saves at most about a millisecond.
MIN_BULK_ROW_COUNT = 20

# The planner cannot count the JSON records, so the id list lets it choose the primary key index.
UPDATE_ROWS_SQL = """
    UPDATE {table} AS target SET {assignments}
    FROM json_populate_recordset(NULL::{table}, %s) AS source
    WHERE target.id = source.id AND target.id = ANY(%s)
"""


def insert_rows(rows: Sequence[Model]) -> None:
    """Insert `rows`, all of one model whose primary key is set in Python."""
    if len(rows) < MIN_BULK_ROW_COUNT:
        if rows:
            type(rows[0])._default_manager.bulk_create(rows)
        return
    connection = connections[DEFAULT_DB_ALIAS]
    quote_name = connection.ops.quote_name
    options = rows[0]._meta
    columns = ", ".join(quote_name(str(field.column)) for field in options.concrete_fields)
    statement = f"COPY {quote_name(options.db_table)} ({columns}) FROM STDIN"
    with connection.wrap_database_errors, connection.cursor() as cursor, cursor.copy(statement) as copy:
        for values in generate_database_values(rows, options.concrete_fields):
            copy.write_row(values)
    for row in rows:
        row._state.adding = False
        row._state.db = DEFAULT_DB_ALIAS


def save_fields(rows: Sequence[Model], attribute_names: Sequence[str]) -> None:
    """Update `attribute_names` of `rows`. `bulk_update` is slower, as it builds a CASE branch per value."""
    connection = connections[DEFAULT_DB_ALIAS]
    quote_name = connection.ops.quote_name
    table = quote_name(rows[0]._meta.db_table)
    assignments = ", ".join(f"{column} = source.{column}" for column in map(quote_name, attribute_names))
    statement = UPDATE_ROWS_SQL.format(table=table, assignments=assignments)
    records = [{name: getattr(row, name) for name in ("id", *attribute_names)} for row in rows]
    with connection.cursor() as cursor:
        cursor.execute(statement, [encode_json(records).decode(), [row.pk for row in rows]])


def generate_database_values(rows: Sequence[Model], fields: Sequence[Field]) -> Iterator[list[Any]]:
    """psycopg adapts every value except JSON itself, which is quicker than each field's conversion."""
    connection = connections[DEFAULT_DB_ALIAS]
    json_indexes = [index for index, field in enumerate(fields) if isinstance(field, JSONField)]
    for row in rows:
        values = [getattr(row, field.attname) for field in fields]
        for index in json_indexes:
            values[index] = fields[index].get_db_prep_save(values[index], connection)
        yield values
