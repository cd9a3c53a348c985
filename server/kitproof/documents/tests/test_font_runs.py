import unicodedata

from kitproof.documents.font_runs import split_into_font_runs, wrap_rtl_phrases
from kitproof.documents.pdf_fonts import REGULAR_FONT
from kitproof.documents.tests.fonts import require_font_for


def get_drawn_text(text):
    return "".join(run.text for run in split_into_font_runs(text, REGULAR_FONT))


def get_drawn_letters(text):
    """Return the text from left to right, with each joined form replaced by its letter."""
    return unicodedata.normalize("NFKC", get_drawn_text(text))


def test_character_without_a_font_is_drawn_as_its_code_point(monkeypatch):
    monkeypatch.setattr("kitproof.documents.font_runs.find_fallback_font", lambda character: None)

    assert get_drawn_text("To 王伟") == "To [U+738B][U+4F1F]"


@require_font_for("王")
def test_only_unsupported_characters_use_a_fallback_font():
    runs = split_into_font_runs("To 王伟.", REGULAR_FONT)

    assert [run.text for run in runs if run.font_name != REGULAR_FONT] == ["王伟"]


@require_font_for("م")
def test_arabic_letters_are_joined():
    assert get_drawn_text("محمد") == "\ufeaa\ufee4\ufea4\ufee3"


@require_font_for("م")
def test_arabic_name_is_drawn_from_right_to_left():
    assert get_drawn_letters("by محمد حسن.") == f"by {'محمد حسن'[::-1]}."


@require_font_for("م")
def test_number_within_arabic_text_keeps_its_direction():
    assert "12.5" in get_drawn_letters("محمد 12.5 حسن")


@require_font_for("م")
def test_long_arabic_text_starts_on_the_first_line():
    first_line, _ = get_drawn_letters(wrap_rtl_phrases("محمد" + " حسن" * 8)).splitlines()

    assert first_line.endswith("محمد"[::-1])
