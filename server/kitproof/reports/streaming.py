from collections.abc import Iterator
from typing import Any

from django.db import connection
from django.db.models import QuerySet

CHUNK_BYTES = 256 * 1024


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
