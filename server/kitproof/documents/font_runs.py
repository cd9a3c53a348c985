"""Prepares text in any script for ReportLab, which draws one font at a time, from left to right."""

import re
import textwrap
import unicodedata
from itertools import groupby
from typing import NamedTuple

from reportlab.pdfbase.ttfonts import shapeStr

from kitproof.documents.pdf_fonts import find_fallback_font, has_glyph, register_fonts

# Hebrew and Arabic.
RTL_WORD = "[\u0590-\u06ff\u0750-\u077f]+"
# Right-to-left words, with any spaces, punctuation and numbers between them.
RTL_PHRASE_PATTERN = re.compile(f"{RTL_WORD}(?:[ -@]+{RTL_WORD})*")
RTL_TOKEN_PATTERN = re.compile(f"{RTL_WORD}|[0-9]+(?:[.,:/][0-9]+)*|.")
REVERSED_PHRASE_CHARACTERS = str.maketrans("()<> ", ")(><\N{NO-BREAK SPACE}")
MAX_RTL_LINE_LENGTH = 24
# Joiners, direction marks and the emoji variation selector.
INVISIBLE_CHARACTER_PATTERN = re.compile("[\u200b-\u200f\ufe0f]")


class FontRun(NamedTuple):
    font_name: str
    text: str


def split_into_font_runs(text: str, font_name: str) -> list[FontRun]:
    """Return runs in drawing order. A character that no font has is written as its code point."""
    register_fonts()
    if text.isascii() and text.isprintable():
        return [FontRun(font_name, text)]

    def select_font(character: str) -> str | None:
        is_supported = character.isspace() or has_glyph(font_name, character)
        return font_name if is_supported else find_fallback_font(character)

    text = INVISIBLE_CHARACTER_PATTERN.sub("", unicodedata.normalize("NFC", text))
    runs = []
    for run_font_name, characters in groupby(RTL_PHRASE_PATTERN.sub(reverse_word_order, text), select_font):
        run_text = "".join(characters)
        if run_font_name is None:
            run_text = "".join(f"[U+{ord(character):04X}]" for character in run_text)
        elif run_font_name != font_name and not run_text.isdigit():
            # Shaping joins Arabic letters, forms Indic conjuncts and reverses a right-to-left word.
            run_text = str(shapeStr(run_text, run_font_name, fontSize=10))
        runs.append(FontRun(run_font_name or font_name, run_text))
    return runs


def reverse_word_order(phrase: re.Match[str]) -> str:
    return "".join(reversed(RTL_TOKEN_PATTERN.findall(phrase[0]))).translate(REVERSED_PHRASE_CHARACTERS)


def wrap_rtl_phrases(text: str) -> str:
    """Call before `split_into_font_runs`: a phrase that is wrapped afterwards has its last line first."""
    return RTL_PHRASE_PATTERN.sub(lambda phrase: textwrap.fill(phrase[0], MAX_RTL_LINE_LENGTH), text)
