"""Responses that carry a file."""

from collections.abc import AsyncIterator

from asgiref.sync import sync_to_async
from django.http import HttpResponse, StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes

CSV_CONTENT_TYPE = "text/csv; charset=utf-8"
CSV_RESPONSES = {(200, "text/csv"): OpenApiTypes.BINARY}
XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
XLSX_RESPONSES = {(200, XLSX_CONTENT_TYPE): OpenApiTypes.BINARY}
PDF_RESPONSES = {(200, "application/pdf"): OpenApiTypes.BINARY}


def build_file_headers(file_name: str) -> dict[str, str]:
    return {"Content-Disposition": f'attachment; filename="kitproof-{file_name}"'}


def build_pdf_response(content: bytes, file_stem: str) -> HttpResponse:
    return HttpResponse(
        content, content_type="application/pdf", headers=build_file_headers(f"{file_stem}.pdf")
    )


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
