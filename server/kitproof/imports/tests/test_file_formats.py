import json
from datetime import date, datetime, time

import pytest

from kitproof.accounts.models import Site
from kitproof.imports.tests.files import (
    build_workbook,
    encode_workbook,
    get_counts,
    get_errors,
    list_values,
    send_file,
)

SHIFT_CSV = "Name,Site,Start,End\nSiân O'Neil,Leeds,2027-01-08 07:00,2027-01-08 15:30\n"
SHIFT_ROWS = [line.split(",") for line in SHIFT_CSV.splitlines()]
EXPECTED_PERIODS = [("2027-01-08T07:00:00Z", "2027-01-08T15:30:00Z")]

SHIFT_CSV_VARIANTS = {
    "semicolon": SHIFT_CSV.replace(",", ";"),
    "tab": SHIFT_CSV.replace(",", "\t"),
    "crlf": SHIFT_CSV.replace("\n", "\r\n"),
    "cr": SHIFT_CSV.replace("\n", "\r"),
    "utf-8-bom": SHIFT_CSV.encode("utf-8-sig"),
    "utf-16": SHIFT_CSV.encode("utf-16"),
    "windows-1252": SHIFT_CSV.replace("'", "\u2019").encode("cp1252"),
    "upper-case": SHIFT_CSV.upper(),
    "title-rows": f"sep=,\nRota, week 1; draft\n\n{SHIFT_CSV}",
    "empty-rows": SHIFT_CSV.replace("\n", "\n,,,\n\n"),
    "repeated-header": SHIFT_CSV + SHIFT_CSV.splitlines()[0],
    "total-row": f"{SHIFT_CSV}Total,,,8.5",
    "serial-dates": "Email,Start,End\nsian@example.com,46395.29166666666,46395.645833333336",
    "column-order": 'end;start;name\n15:30;2027-01-08 07:00;"O\'Neil, Siân"',
    "separate-date": "Email,Date,Start,End\nSian@Example.com,8 Jan 27,7am,3.30 pm",
}


@pytest.mark.parametrize("variant", SHIFT_CSV_VARIANTS)
def test_csv_variant_gives_the_same_shift(tenant, import_shifts, variant):
    import_shifts(SHIFT_CSV_VARIANTS[variant])

    assert list_values(tenant, "shifts", "start", "end") == EXPECTED_PERIODS


def test_workbook_date_and_time_cells_are_read(tenant, import_shifts):
    rows = [
        ["January rota"],
        [],
        ["Email", "Date", "Start", "End"],
        ["sian@example.com", date(2027, 1, 8), time(7), datetime.fromisoformat("2027-01-08 15:30")],
    ]

    import_shifts(encode_workbook(build_workbook(rows)))

    assert list_values(tenant, "shifts", "start", "end") == EXPECTED_PERIODS


def test_sheet_with_known_headers_is_chosen(import_shifts):
    workbook = build_workbook(SHIFT_ROWS)
    workbook.create_sheet("Instructions", 0).append(["Fill in the next sheet", "then", "import it"])

    assert import_shifts(encode_workbook(workbook))["sheetName"] == "Sheet"


def test_workbook_number_format_keeps_leading_zeros(tenant, import_assets):
    workbook = build_workbook([["Name", "Tag", "Serial"], ["Drill", 42, 123456789012345]])
    workbook.active["B2"].number_format = "00000"

    import_assets(encode_workbook(workbook))

    assert list_values(tenant, "assets", "assetTag", "serial") == [("00042", "123456789012345")]


@pytest.mark.parametrize("cell", ["007", '="007"', "'007"])
def test_csv_keeps_leading_zeros(tenant, import_assets, cell):
    import_assets(f"Name,Tag,Serial\nDrill,{cell},{cell}")

    assert list_values(tenant, "assets", "assetTag", "serial") == [("007", "007")]


def test_text_that_is_valid_in_two_encodings_is_read_as_utf_8(tenant, import_assets):
    import_assets("Name,Tag,Site\r\nO\u2019Neil,001,Leeds\r\nMüller®,002,Leeds\r\n")

    assert list_values(tenant, "assets", "name") == [("Müller®",), ("O\u2019Neil",)]


def test_name_that_starts_with_total_is_an_asset(import_assets):
    assert get_counts(import_assets("Name,Tag\nTotal station,7\nTotal,1")) == (1, 0, 0)


def test_column_mapping_overrides_matched_columns(tenant, import_assets):
    mapping = json.dumps({"name": "Kit", "serial": 2, "site": None})

    import_assets("Kit,Location,Tag\nDrill,Van 3,A1", columnMapping=mapping)

    assert list_values(tenant, "assets", "name", "serial", "assetTag") == [("Drill", "A1", "AS-001")]


@pytest.mark.parametrize("mapping", [{"name": 9}, {"name": "Kit"}, {"colour": 0}, {"name": [0]}])
def test_invalid_column_mapping_is_refused(import_assets, mapping):
    assert import_assets("Name\nDrill", columnMapping=json.dumps(mapping))["code"] == "import_mapping_invalid"


def test_unquoted_delimiter_is_reported(import_assets):
    assert get_errors(import_assets("Name,Tag\nDrill, cordless,A1")) == [(2, "Tag", "extra_cells")]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "import_file_empty"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(64), "import_file_unreadable"),
        (b"PK\x03\x04 truncated", "import_file_unreadable"),
        (b'Name,Tag\n"Drill,A1\nSaw,A2', "import_quotes_unbalanced"),
    ],
    ids=["empty", "truncated-xls", "truncated-workbook", "unclosed-quote"],
)
def test_unreadable_file_is_refused(import_assets, content, expected_code):
    assert import_assets(content)["code"] == expected_code


def test_file_over_10_mb_is_refused(import_assets):
    assert import_assets(b"x" * (10 * 1024 * 1024 + 1))["code"] == "import_file_too_large"


def test_file_over_20000_rows_is_refused(import_assets):
    assert import_assets("Name\n" + "Drill\n" * 20_001)["code"] == "import_too_many_rows"


@pytest.mark.usefixtures("import_assets")
@pytest.mark.parametrize("kind", ["shifts", "assets"])
def test_sample_file_imports_unchanged(tenant, kind):
    sample = tenant.admin_client.get(f"/{kind}/import/sample.csv").content

    assert get_counts(send_file(tenant, kind, sample).json()) == (2, 0, 0)


def test_sample_file_escapes_formulas(tenant):
    Site.unscoped.filter(pk=tenant.site.id).update(name="=1+1")

    assert ",'=1+1," in tenant.admin_client.get("/shifts/import/sample.csv").text
