from io import BytesIO

from pypdf import PdfReader

from kitproof.documents.tests.fonts import require_font_for
from kitproof.imports.tests.files import list_values, read_sample

# A character that no font has is printed as its code point, such as "[U+7535]".
CODE_POINT_PREFIX = "[U+"


def test_non_latin_names_are_imported_unchanged(tenant, import_assets):
    import_assets(read_sample("non-latin-labels"))

    assert dict(list_values(tenant, "assets", "assetTag", "name")) == {
        "T1": "电钻",
        "T2": "مثقاب",
        "T3": "ਡ੍ਰਿਲ",
    }


@require_font_for("电")
@require_font_for("م")
@require_font_for("ਡ")
def test_labels_have_a_glyph_for_each_character_of_the_names(tenant, import_assets):
    import_assets(read_sample("non-latin-labels"))

    [page] = PdfReader(BytesIO(tenant.admin_client.get("/assets/labels.pdf").content)).pages

    assert "电钻" in page.extract_text()
    assert CODE_POINT_PREFIX not in page.extract_text()
