import pytest

from kitproof.imports.tests.files import list_values, read_sample


def get_encoding(result):
    return result["assumedEncoding"], result["encodingExample"]


@pytest.mark.parametrize(
    ("content", "encoding", "expected_name"),
    [
        (read_sample("mac-roman-garbled"), "macintosh", "Kärcher washer"),
        (read_sample("mac-roman-refused"), "mac_roman", "Urn"),
        ("Name\nPiła".encode("cp1250"), "Windows-1250", "Piła"),
    ],
)
def test_chosen_encoding_decodes_the_file(tenant, import_assets, content, encoding, expected_name):
    import_assets(content, encoding=encoding)

    assert list_values(tenant, "assets", "name") == [(expected_name,)]


def test_preview_names_the_assumed_encoding_with_an_example(import_assets):
    result = import_assets(read_sample("mac-roman-garbled"), dryRun=True)

    assert get_encoding(result) == ("windows-1252", "KŠrcher washer")


def test_example_prefers_a_letter_to_a_symbol(import_assets):
    result = import_assets("Name,Cost\nDrill,£5\nKärcher,£9".encode("cp1252"), dryRun=True)

    assert result["encodingExample"] == "Kärcher"


def test_file_that_is_invalid_in_the_assumed_encoding_is_refused(import_assets):
    assert import_assets(read_sample("mac-roman-refused"))["code"] == "import_encoding_invalid"


@pytest.mark.parametrize("codec", ["utf-8", "utf-8-sig", "utf-16"])
def test_unicode_file_has_no_assumed_encoding(import_assets, codec):
    assert get_encoding(import_assets("Name\nPiła".encode(codec), encoding="macintosh")) == (None, None)


@pytest.mark.parametrize("encoding", ["unknown", "punycode", "rot13"])
def test_unsupported_encoding_is_refused(import_assets, encoding):
    assert list(import_assets("Name\nDrill", encoding=encoding)["fieldErrors"]) == ["encoding"]
