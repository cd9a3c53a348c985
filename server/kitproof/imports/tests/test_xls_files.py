import io
from datetime import date, time
from struct import pack

import pytest
from xlwt.CompoundDoc import XlsDoc

from kitproof.imports.tests.files import build_xls_workbook, encode_workbook, list_values

ROWS = [["Name", "Tag"], ["Drill", "A1"]]


def build_record(record_type, data):
    return pack("<HH", record_type, len(data)) + data


def append_records(records):
    document, output = XlsDoc(), io.BytesIO()
    document.save(output, build_xls_workbook(ROWS).get_biff_data() + records)
    return output.getvalue()


def test_text_number_and_date_cells_are_read(tenant, import_assets):
    rows = [["Tag", "Last Check", "Name"], [42, date(2026, 1, 14), "Piła"]]

    import_assets(encode_workbook(build_xls_workbook(rows, ["00000", "dd/mm/yyyy"])))

    assert list_values(tenant, "assets", "assetTag", "lastCheckAt", "name") == [
        ("00042", "2026-01-14T12:00:00Z", "Piła")
    ]


def test_time_cells_are_read(tenant, import_shifts):
    rows = [["Date", "Start", "End", "Email"], [date(2027, 1, 8), time(7), time(15, 30), "sian@example.com"]]

    import_shifts(encode_workbook(build_xls_workbook(rows, ["dd/mm/yyyy", "hh:mm", "[h]:mm"])))

    assert list_values(tenant, "shifts", "start", "end") == [("2027-01-08T07:00:00Z", "2027-01-08T15:30:00Z")]


def test_hidden_sheet_is_not_listed(import_assets):
    workbook = build_xls_workbook(ROWS)
    workbook.add_sheet("Lookups").visibility = 1

    assert import_assets(encode_workbook(workbook))["sheetNames"] == ["Register"]


@pytest.mark.parametrize(
    "records",
    [
        build_record(0xBE, pack("<HH512xH", 0, 0, 255)) * 8000,
        build_record(0xFC, pack("<II", 2_000_000, 2_000_000)),
        b"".join(build_record(0x201, pack("<HHH", row_index, 255, 0)) for row_index in range(8000)),
        build_record(0xE0, bytes(20)) * 50_001,
    ],
    ids=["blank-cells", "shared-strings", "sparse-rows", "styles"],
)
def test_excessive_records_are_refused(import_assets, records):
    assert import_assets(append_records(records))["code"] == "import_file_too_large"


def test_sheets_that_share_a_substream_are_refused(import_assets):
    content = append_records(build_record(0x85, bytes(8)) * 2)

    assert import_assets(content)["message"] == "file has a sheet without a substream of its own."


def test_web_page_is_refused_with_the_format_to_save_as(import_assets):
    assert import_assets("<html><table></table></html>")["code"] == "import_format_unsupported"
