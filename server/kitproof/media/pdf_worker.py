"""Renders the PDF on standard input. `pdfs.py` runs this file as a separate process, without Django."""

import resource
import sys
from enum import IntEnum
from pathlib import Path

import pypdfium2

MAX_PAGE_COUNT = 200
MAX_MEMORY_BYTES = 768 * 1024 * 1024
JPEG_QUALITY = 75


class ExitCode(IntEnum):
    """Any other exit code means that the file is damaged, or needs more than MAX_MEMORY_BYTES."""

    RENDERED = 0
    PASSWORD_PROTECTED = 10
    TOO_MANY_PAGES = 11


def render_pages(
    content: bytes, output_directory: Path, max_edge_px: int, max_rendered_count: int
) -> ExitCode:
    """Load every page, save the first `max_rendered_count` as `<index>.jpg`, and print the page count."""
    try:
        document = pypdfium2.PdfDocument(content)
    except pypdfium2.PdfiumError as error:
        if error.err_code in (pypdfium2.raw.FPDF_ERR_PASSWORD, pypdfium2.raw.FPDF_ERR_SECURITY):
            return ExitCode.PASSWORD_PROTECTED
        raise
    if len(document) > MAX_PAGE_COUNT:
        return ExitCode.TOO_MANY_PAGES
    # Without this call, the values that were typed into form fields are not drawn.
    document.init_forms()
    for index, page in enumerate(document):
        if index < max_rendered_count:
            image = page.render(scale=max_edge_px / max(page.get_size())).to_pil()
            image.convert("RGB").save(output_directory / f"{index:03}.jpg", quality=JPEG_QUALITY)
        page.close()
    sys.stdout.write(str(len(document)))
    return ExitCode.RENDERED


if __name__ == "__main__":
    # macOS, which only runs development servers, refuses this limit.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    sys.exit(render_pages(sys.stdin.buffer.read(), Path(sys.argv[1]), int(sys.argv[2]), int(sys.argv[3])))
