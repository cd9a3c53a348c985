"""Bulk statements for large writes, which hold the organisation's lock while they run."""

from collections.abc import Iterator, Sequence
from typing import Any

from django.db import DEFAULT_DB_ALIAS, connections
from django.db.models import Field, JSONField, Model

# Below this count the ORM's single statement is as quick.
MIN_BULK_ROW_COUNT = 100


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
    first_values = {name: getattr(rows[0], name) for name in attribute_names}
    if all(getattr(row, name) == value for row in rows for name, value in first_values.items()):
        type(rows[0])._default_manager.filter(pk__in=[row.pk for row in rows]).update(**first_values)
        return
    connection = connections[DEFAULT_DB_ALIAS]
    quote_name = connection.ops.quote_name
    options = rows[0]._meta
    fields = [field for field in options.concrete_fields if field.attname in attribute_names]
    assignments = ", ".join(f"{quote_name(str(field.column))} = %s" for field in fields)
    statement = f"UPDATE {quote_name(options.db_table)} SET {assignments} WHERE id = %s"  # noqa: S608
    with connection.cursor() as cursor:
        cursor.executemany(statement, list(generate_database_values(rows, [*fields, options.pk])))


def generate_database_values(rows: Sequence[Model], fields: Sequence[Field]) -> Iterator[list[Any]]:
    """psycopg adapts every value except JSON itself, which is quicker than each field's conversion."""
    connection = connections[DEFAULT_DB_ALIAS]
    json_indexes = [index for index, field in enumerate(fields) if isinstance(field, JSONField)]
    for row in rows:
        values = [getattr(row, field.attname) for field in fields]
        for index in json_indexes:
            values[index] = fields[index].get_db_prep_save(values[index], connection)
        yield values
