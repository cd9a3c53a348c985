import pytest
from reportlab.pdfbase import pdfmetrics

from kitproof.documents.pdf_fonts import BOLD_FONT, REGULAR_FONT, register_fonts

WELSH_POLISH_AND_ROMANIAN_LETTERS = "ŵŷẁẃẅỳâêîôûąćęłńóśźżășțşţ"


@pytest.mark.parametrize("font_name", [REGULAR_FONT, BOLD_FONT])
def test_font_has_welsh_polish_and_romanian_letters(font_name):
    register_fonts()

    glyphs = pdfmetrics.getFont(font_name).face.charToGlyph

    letters = WELSH_POLISH_AND_ROMANIAN_LETTERS + WELSH_POLISH_AND_ROMANIAN_LETTERS.upper()
    assert [letter for letter in letters if ord(letter) not in glyphs] == []
