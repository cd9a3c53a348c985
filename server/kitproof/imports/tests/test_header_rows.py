import json

import pytest

from kitproof.imports.tests.files import get_counts, list_values, read_sample

FIRST_COLUMN_AS_NAME = json.dumps({"name": 0})


def test_first_row_of_a_file_without_a_header_is_imported(tenant, import_assets):
    import_assets(read_sample("no-header"), columnMapping=json.dumps({"name": 1, "serial": 0}))

    assert list_values(tenant, "assets", "name", "serial") == [
        ("Chainsaw", "C200"),
        ("Generator", "G100"),
        ("Vacuum", "V300"),
    ]


def test_row_of_unknown_words_is_a_header(import_assets):
    assert get_counts(import_assets("Kit,Colour\nDrill,Red", columnMapping=FIRST_COLUMN_AS_NAME)) == (1, 0, 0)


@pytest.mark.parametrize(
    ("content", "has_header", "expected_count"), [("Drill\nSaw", False, 2), ("Kit 2027\nSaw", True, 1)]
)
def test_has_header_overrides_the_detection(import_assets, content, has_header, expected_count):
    result = import_assets(content, columnMapping=FIRST_COLUMN_AS_NAME, hasHeader=has_header)

    assert result["createdCount"] == expected_count
