from collections.abc import AsyncIterator, Iterator
from typing import Any

from asgiref.sync import sync_to_async
from django.db import connection
from django.db.models import QuerySet
from django.http import StreamingHttpResponse

CHUNK_BYTES = 256 * 1024


def copy_as_csv(rows: QuerySet[Any, Any]) -> Iterator[bytes]:
    """Yield `rows` as CSV that PostgreSQL encodes. Closing the generator cancels the query."""
    query = connection.ops.compose_sql(*rows.query.sql_with_params())  # type: ignore[attr-defined]
    with connection.cursor() as cursor, cursor.copy(f"COPY ({query}) TO STDOUT (FORMAT csv)") as lines:
        chunk = bytearray()
        for line in lines:
            chunk += line
            if len(chunk) >= CHUNK_BYTES:
                yield bytes(chunk)
                chunk.clear()
    yield bytes(chunk)


class UnbufferedResponse(StreamingHttpResponse):
    """Streams a synchronous iterator under ASGI too, where Django would first read all of it.

    If the iterator raises, the server drops the connection without the final chunk, so the download fails.
    """

    async def __aiter__(self) -> AsyncIterator[bytes]:
        chunks = iter(self)
        read_chunk = sync_to_async(lambda: next(chunks, None))
        try:
            while (chunk := await read_chunk()) is not None:
                yield chunk
        except Exception:
            # Django's ASGI handler skips `close` after an error, which would leak the pooled connection.
            await sync_to_async(self.close)()
            raise
