"""A4 sheets of 21 labels of 63.5 by 38.1 mm, the layout of Avery L7160 and its equivalents."""

import re
import zlib
from collections.abc import Sequence
from io import BytesIO

from PIL import Image
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.pdfgen.canvas import Canvas

from kitproof.assets.models import Asset
from kitproof.documents.font_runs import split_into_font_runs
from kitproof.documents.pdf_fonts import BOLD_FONT, REGULAR_FONT, register_fonts
from kitproof.labels.codes import render_label_code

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
MIN_TAG_FONT_SIZE, MAX_TAG_FONT_SIZE = 8, 16
NAME_FONT_SIZE, HINT_FONT_SIZE = 9, 7
TAG_BASELINE, HINT_BASELINE = 28.8 * mm, 5.2 * mm
LINE_HEIGHT = 3.8 * mm
TAG_BOTTOM_MARGIN = 1.5 * mm
# Of the tag and the name together. The tag is never truncated.
MAX_LINE_COUNT = 5
LINE_BREAK_PATTERN = re.compile(r"(?<=[ /-])")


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
    tag_font_size = compute_tag_font_size(asset.asset_tag)
    tag_lines = wrap_text(asset.asset_tag, BOLD_FONT, tag_font_size)
    name_lines = wrap_text(asset.name, REGULAR_FONT, NAME_FONT_SIZE)
    name_lines = truncate_lines(name_lines, max(1, MAX_LINE_COUNT - len(tag_lines)))
    name_baseline = TAG_BASELINE - len(tag_lines) * LINE_HEIGHT - TAG_BOTTOM_MARGIN
    draw_lines(canvas, tag_lines, BOLD_FONT, tag_font_size, baseline=TAG_BASELINE)
    draw_lines(canvas, name_lines, REGULAR_FONT, NAME_FONT_SIZE, baseline=name_baseline)
    draw_lines(canvas, ["Scan before use · Kitproof"], REGULAR_FONT, HINT_FONT_SIZE, baseline=HINT_BASELINE)


def draw_code(canvas: Canvas, code: Image.Image) -> None:
    """Write a 1-bit inline image. `drawInlineImage` raises when ASCII85 is off, as it is for reports."""
    pixels = zlib.compress(code.tobytes()).hex()
    canvas.saveState()
    canvas.transform(CODE_SIZE, 0, 0, CODE_SIZE, 0, (LABEL_HEIGHT - CODE_SIZE) / 2)
    canvas.addLiteral(f"BI /W {code.width} /H {code.height} /BPC 1 /CS /G /F [/AHx /Fl] ID {pixels}> EI")
    canvas.restoreState()


def measure_text(text: str, font_name: str, font_size: float) -> float:
    return sum(
        stringWidth(run.text, run.font_name, font_size) for run in split_into_font_runs(text, font_name)
    )


def compute_tag_font_size(asset_tag: str) -> int:
    single_line_size = int(TEXT_WIDTH / max(1, measure_text(asset_tag, BOLD_FONT, 1)))
    return min(max(single_line_size, MIN_TAG_FONT_SIZE), MAX_TAG_FONT_SIZE)


def wrap_text(text: str, font_name: str, font_size: float) -> list[str]:
    """Break after a space, slash or hyphen, and within a word that is wider than TEXT_WIDTH."""

    def fits_line(line: str) -> bool:
        return measure_text(line.rstrip(), font_name, font_size) <= TEXT_WIDTH

    lines = [""]
    for word in LINE_BREAK_PATTERN.split(" ".join(text.split())):
        parts = [word] if fits_line(word) else list(word)
        for part in parts:
            if not fits_line(lines[-1] + part):
                lines.append("")
            lines[-1] += part
    return [line.rstrip() for line in lines]


def truncate_lines(lines: list[str], max_line_count: int) -> list[str]:
    if len(lines) <= max_line_count:
        return lines
    return [*lines[: max_line_count - 1], f"{lines[max_line_count - 1][:-1]}…"]


def draw_lines(
    canvas: Canvas, lines: list[str], font_name: str, font_size: float, *, baseline: float
) -> None:
    for index, line in enumerate(lines):
        text_object = canvas.beginText(CODE_SIZE, baseline - index * LINE_HEIGHT)
        for run in split_into_font_runs(line, font_name):
            text_object.setFont(run.font_name, font_size)
            text_object.textOut(run.text)
        canvas.drawText(text_object)
