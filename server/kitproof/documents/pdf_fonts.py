"""Fonts embedded in PDFs. ReportLab's built-in fonts lack Welsh, Polish and Romanian letters."""

from functools import cache, lru_cache
from importlib.resources import files
from pathlib import Path
from typing import cast

from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

REGULAR_FONT = "SourceSansPro-Regular"
BOLD_FONT = "SourceSansPro-Semibold"

SYSTEM_FONT_DIRECTORIES = [Path("/usr/share/fonts"), Path("/usr/local/share/fonts")]
NOTO_SANS_SCRIPTS = "Devanagari Gurmukhi Bengali Gujarati Tamil Telugu Malayalam Sinhala Thai Hebrew Ethiopic"
# In order of preference. A font that the system lacks is skipped.
FALLBACK_FONT_FILE_NAMES = [
    "NotoSans-Regular.ttf",
    "NotoNaskhArabic-Regular.ttf",
    *(f"NotoSans{script}-Regular.ttf" for script in NOTO_SANS_SCRIPTS.split()),
    "wqy-microhei.ttc",
    "DejaVuSans.ttf",
    "DroidSansFallbackFull.ttf",
]


@cache
def register_fonts() -> None:
    for font_name in (REGULAR_FONT, BOLD_FONT):
        font_path = files("font_source_sans_pro") / "files" / f"{font_name}.ttf"
        pdfmetrics.registerFont(TTFont(font_name, str(font_path)))
    pdfmetrics.registerFontFamily(REGULAR_FONT, normal=REGULAR_FONT, bold=BOLD_FONT)


@cache
def list_fallback_font_paths() -> list[Path]:
    paths = {path.name: path for directory in SYSTEM_FONT_DIRECTORIES for path in directory.rglob("*.tt[cf]")}
    return [paths[file_name] for file_name in FALLBACK_FONT_FILE_NAMES if file_name in paths]


@cache
def register_fallback_font(path: Path) -> str:
    pdfmetrics.registerFont(TTFont(path.stem, str(path)))
    return path.stem


def has_glyph(font_name: str, character: str) -> bool:
    return ord(character) in cast("TTFont", pdfmetrics.getFont(font_name)).face.charToGlyph


@lru_cache(maxsize=10_000)
def find_fallback_font(character: str) -> str | None:
    """Fonts are loaded on first use, so a server that prints only Latin text loads none."""
    font_names = map(register_fallback_font, list_fallback_font_paths())
    return next((font_name for font_name in font_names if has_glyph(font_name, character)), None)
