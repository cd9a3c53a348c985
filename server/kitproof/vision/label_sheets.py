"""A4 sheets of 21 labels of 63.5 by 38.1 mm, the layout of Avery L7160 and its equivalents."""

import zlib
from collections.abc import Sequence
from io import BytesIO

from PIL import Image
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.pdfgen.canvas import Canvas

from kitproof.assets.models import Asset
from kitproof.core.pdf_fonts import BOLD_FONT, REGULAR_FONT, register_fonts
from kitproof.vision.labels import render_label_code

COLUMN_COUNT, ROW_COUNT = 3, 7
LABELS_PER_PAGE = COLUMN_COUNT * ROW_COUNT
LABEL_WIDTH, LABEL_HEIGHT = 63.5 * mm, 38.1 * mm
COLUMN_PITCH = 66.04 * mm
LEFT_MARGIN = (A4[0] - (COLUMN_COUNT - 1) * COLUMN_PITCH - LABEL_WIDTH) / 2
TOP_MARGIN = (A4[1] - ROW_COUNT * LABEL_HEIGHT) / 2

CODE_SIZE = 34 * mm
# PDF viewers smooth an image when they enlarge it, which would blur one-pixel modules.
MODULE_SIZE_PX = 8
TEXT_WIDTH = LABEL_WIDTH - CODE_SIZE - 2.5 * mm
TAG_FONT_SIZE, NAME_FONT_SIZE, HINT_FONT_SIZE = 16, 9, 7
MAX_NAME_LINE_COUNT = 4


def render_label_sheets(assets: Sequence[Asset]) -> bytes:
    register_fonts()
    buffer = BytesIO()
    canvas = Canvas(buffer, pagesize=A4, initialFontName=REGULAR_FONT)
    canvas.setTitle("Kitproof QR labels")
    canvas.setViewerPreference("PrintScaling", "None")
    for page_start in range(0, len(assets), LABELS_PER_PAGE):
        for index, asset in enumerate(assets[page_start : page_start + LABELS_PER_PAGE]):
            row, column = divmod(index, COLUMN_COUNT)
            canvas.saveState()
            canvas.translate(
                LEFT_MARGIN + column * COLUMN_PITCH, A4[1] - TOP_MARGIN - (row + 1) * LABEL_HEIGHT
            )
            draw_label(canvas, asset)
            canvas.restoreState()
        canvas.showPage()
    canvas.save()
    return buffer.getvalue()


def draw_label(canvas: Canvas, asset: Asset) -> None:
    draw_code(canvas, render_label_code(asset.id, module_size_px=MODULE_SIZE_PX))
    draw_fitted_text(canvas, asset.asset_tag, BOLD_FONT, TAG_FONT_SIZE, baseline=28.8 * mm)
    for index, line in enumerate(wrap_name(asset.name)):
        draw_fitted_text(canvas, line, REGULAR_FONT, NAME_FONT_SIZE, baseline=(23.5 - 3.8 * index) * mm)
    draw_fitted_text(canvas, "Scan before use · Kitproof", REGULAR_FONT, HINT_FONT_SIZE, baseline=5.2 * mm)


def draw_code(canvas: Canvas, code: Image.Image) -> None:
    """Write a 1-bit inline image. `drawInlineImage` raises when ASCII85 is off, as it is for reports."""
    pixels = zlib.compress(code.tobytes()).hex()
    canvas.saveState()
    canvas.transform(CODE_SIZE, 0, 0, CODE_SIZE, 0, (LABEL_HEIGHT - CODE_SIZE) / 2)
    canvas.addLiteral(f"BI /W {code.width} /H {code.height} /BPC 1 /CS /G /F [/AHx /Fl] ID {pixels}> EI")
    canvas.restoreState()


def wrap_name(name: str) -> list[str]:
    lines: list[str] = simpleSplit(name, REGULAR_FONT, NAME_FONT_SIZE, TEXT_WIDTH)
    if len(lines) > MAX_NAME_LINE_COUNT:
        lines[MAX_NAME_LINE_COUNT - 1] += "…"
    return lines[:MAX_NAME_LINE_COUNT]


def draw_fitted_text(
    canvas: Canvas, text: str, font_name: str, max_font_size: float, *, baseline: float
) -> None:
    width = stringWidth(text, font_name, max_font_size)
    canvas.setFont(font_name, max_font_size * TEXT_WIDTH / max(width, TEXT_WIDTH))
    canvas.drawString(CODE_SIZE, baseline, text)
