import pytest

from kitproof.documents.pdf_fonts import find_fallback_font


def require_font_for(character):
    return pytest.mark.skipif(
        find_fallback_font(character) is None, reason=f"No system font has {character}."
    )
