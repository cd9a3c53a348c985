"""Fonts embedded in every PDF. ReportLab's built-in fonts lack Welsh, Polish and Romanian letters."""

from functools import cache
from importlib.resources import files

from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

REGULAR_FONT = "SourceSansPro-Regular"
BOLD_FONT = "SourceSansPro-Semibold"


@cache
def register_fonts() -> None:
    for font_name in (REGULAR_FONT, BOLD_FONT):
        font_path = files("font_source_sans_pro") / "files" / f"{font_name}.ttf"
        pdfmetrics.registerFont(TTFont(font_name, str(font_path)))
    pdfmetrics.registerFontFamily(REGULAR_FONT, normal=REGULAR_FONT, bold=BOLD_FONT)
