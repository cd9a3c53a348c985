import re
import zlib
from collections.abc import Sequence
from io import BytesIO

from PIL import Image
from reportlab.lib.pagesizes import A4
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.pdfgen.canvas import Canvas

from kitproof.assets.models import Asset
from kitproof.documents.font_runs import split_into_font_runs
from kitproof.documents.pdf_fonts import BOLD_FONT, REGULAR_FONT, register_fonts
from kitproof.labels.codes import render_label_code
from kitproof.labels.layouts import SheetLayout

# PDF viewers smooth an image when they enlarge it, which would blur one-pixel modules.
MODULE_SIZE_PX = 8
HINT = "Scan before use · Kitproof"
HINT_FONT_SIZE = 7
# Of the tag and the name together. The tag is never truncated.
MAX_LINE_COUNT = 5
LINE_BREAK_PATTERN = re.compile(r"(?<=[ /-])")


def render_label_sheets(assets: Sequence[Asset], layout: SheetLayout, *, start_index: int = 0) -> bytes:
    """The labels before `start_index` on the first sheet stay blank."""
    register_fonts()
    buffer = BytesIO()
    canvas = Canvas(buffer, pagesize=A4, initialFontName=REGULAR_FONT)
    canvas.setTitle("Kitproof QR labels")
    canvas.setViewerPreference("PrintScaling", "None")
    for index, asset in enumerate(assets, start_index):
        if index > 0 and index % layout.label_count == 0:
            canvas.showPage()
        canvas.saveState()
        canvas.translate(*layout.get_label_origin(index % layout.label_count))
        draw_label(canvas, asset, layout)
        canvas.restoreState()
    canvas.save()
    return buffer.getvalue()


def draw_label(canvas: Canvas, asset: Asset, layout: SheetLayout) -> None:
    draw_code(canvas, render_label_code(asset.id, module_size_px=MODULE_SIZE_PX), layout)
    tag_font_size = compute_tag_font_size(asset.asset_tag, layout)
    tag_lines = wrap_text(asset.asset_tag, BOLD_FONT, tag_font_size, max_width=layout.text_width)
    name_lines = wrap_text(asset.name, REGULAR_FONT, layout.name_font_size, max_width=layout.text_width)
    name_lines = truncate_lines(name_lines, max(1, MAX_LINE_COUNT - len(tag_lines)))
    name_baseline = layout.tag_baseline - len(tag_lines) * layout.line_height - layout.tag_bottom_margin
    draw_lines(canvas, layout, tag_lines, BOLD_FONT, tag_font_size, baseline=layout.tag_baseline)
    draw_lines(canvas, layout, name_lines, REGULAR_FONT, layout.name_font_size, baseline=name_baseline)
    if layout.hint_baseline is not None:
        draw_lines(canvas, layout, [HINT], REGULAR_FONT, HINT_FONT_SIZE, baseline=layout.hint_baseline)


def draw_code(canvas: Canvas, code: Image.Image, layout: SheetLayout) -> None:
    """Write a 1-bit inline image. `drawInlineImage` raises when ASCII85 is off, as it is for reports."""
    pixels = zlib.compress(code.tobytes()).hex()
    canvas.saveState()
    canvas.translate(0, (layout.label_height - layout.code_size) / 2)
    canvas.scale(layout.code_size, layout.code_size)
    canvas.addLiteral(f"BI /W {code.width} /H {code.height} /BPC 1 /CS /G /F [/AHx /Fl] ID {pixels}> EI")
    canvas.restoreState()


def measure_text(text: str, font_name: str, font_size: float) -> float:
    return sum(
        stringWidth(run.text, run.font_name, font_size) for run in split_into_font_runs(text, font_name)
    )


def compute_tag_font_size(asset_tag: str, layout: SheetLayout) -> int:
    single_line_size = int(layout.text_width / max(1, measure_text(asset_tag, BOLD_FONT, 1)))
    return min(max(single_line_size, layout.min_tag_font_size), layout.max_tag_font_size)


def wrap_text(text: str, font_name: str, font_size: float, *, max_width: float) -> list[str]:
    """Break after a space, slash or hyphen, and within a word that is wider than `max_width`."""

    def fits_line(line: str) -> bool:
        return measure_text(line.rstrip(), font_name, font_size) <= max_width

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
    canvas: Canvas,
    layout: SheetLayout,
    lines: list[str],
    font_name: str,
    font_size: float,
    *,
    baseline: float,
) -> None:
    for index, line in enumerate(lines):
        text_object = canvas.beginText(layout.code_size, baseline - index * layout.line_height)
        for run in split_into_font_runs(line, font_name):
            text_object.setFont(run.font_name, font_size)
            text_object.textOut(run.text)
        canvas.drawText(text_object)
