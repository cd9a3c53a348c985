"""Renders uploaded PDFs in a child process, whose time and memory are limited and whose crash is harmless."""

import subprocess
import sys
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple

from kitproof.core.errors import RequestError, TooLargeError
from kitproof.media import pdf_worker
from kitproof.media.pdf_worker import MAX_PAGE_COUNT, ExitCode

# PDF readers accept the header and the end marker within this distance of the ends of the file.
MARKER_SEARCH_BYTES = 1024


class RenderedPdf(NamedTuple):
    page_count: int
    page_jpegs: list[bytes]


def is_pdf(content: bytes) -> bool:
    return b"%PDF-" in content[:MARKER_SEARCH_BYTES]


def render_pdf(
    content: bytes, *, max_edge_px: int, timeout_seconds: float, max_rendered_count: int = MAX_PAGE_COUNT
) -> RenderedPdf:
    """Render the first `max_rendered_count` pages, or raise a `RequestError` that names the cause."""
    # PDFium would repair a truncated file, and draw its missing content as blank.
    if b"%%EOF" not in content.rstrip(b"\0\t\n\r ")[-MARKER_SEARCH_BYTES:]:
        raise build_invalid_document_error()
    with TemporaryDirectory() as output_directory:
        arguments = [output_directory, str(max_edge_px), str(max_rendered_count)]
        try:
            process = subprocess.run(  # noqa: S603
                [sys.executable, "-I", pdf_worker.__file__, *arguments],
                input=content,
                stdout=subprocess.PIPE,
                stderr=subprocess.DEVNULL,
                # The server's environment holds its secrets.
                env={},
                timeout=timeout_seconds,
                check=False,
            )
        except subprocess.TimeoutExpired as error:
            message = f"Rendering file takes more than {timeout_seconds:g} seconds."
            raise RequestError("document_too_complex", message, field_name="file") from error
        validate_exit_code(process.returncode)
        page_jpegs = [path.read_bytes() for path in sorted(Path(output_directory).iterdir())]
    return RenderedPdf(int(process.stdout), page_jpegs)


def validate_exit_code(exit_code: int) -> None:
    if exit_code == ExitCode.PASSWORD_PROTECTED:
        raise RequestError("document_password_protected", "file needs a password.", field_name="file")
    if exit_code == ExitCode.TOO_MANY_PAGES:
        message = f"file has more than {MAX_PAGE_COUNT} pages."
        raise TooLargeError("document_too_many_pages", message, field_name="file")
    if exit_code != ExitCode.RENDERED:
        raise build_invalid_document_error()


def build_invalid_document_error() -> RequestError:
    message = "file is not a complete, readable PDF, JPEG, PNG or WebP file."
    return RequestError("document_invalid", message, field_name="file")
