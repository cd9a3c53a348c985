import io
import random
import re
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl.chart import BarChart

from kitproof.imports.tests.files import build_workbook, encode_workbook, get_counts

ROWS = [["Name", "Tag"], ["Drill", "A1"]]
SHEET_PART = "xl/worksheets/sheet1.xml"


def read_parts(workbook):
    with ZipFile(io.BytesIO(encode_workbook(workbook))) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def encode_parts(parts):
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for name, content in parts.items():
            archive.writestr(name, content)
    return output.getvalue()


@pytest.fixture
def parts():
    """The incompressible image keeps each file within the limit on the compression ratio."""
    return read_parts(build_workbook(ROWS)) | {"xl/media/image1.png": random.randbytes(100_000)}


@pytest.mark.parametrize(
    ("entry_count", "expected_code"), [(2, "import_file_unreadable"), (1000, "import_file_too_large")]
)
def test_sheet_entries_that_share_a_part_are_refused(import_assets, parts, entry_count, expected_code):
    parts["xl/workbook.xml"] = re.sub(rb"<sheet .*?/>", rb"\g<0>" * entry_count, parts["xl/workbook.xml"])
    parts[SHEET_PART] = re.sub(rb"<row.*</row>", b"<row/>" * 300_000, parts[SHEET_PART])

    assert import_assets(encode_parts(parts))["code"] == expected_code


@pytest.mark.parametrize(
    ("part_name", "closing_tag", "element"),
    [
        ("xl/styles.xml", b"</cellXfs>", b"<xf/>"),
        ("xl/workbook.xml", b"</sheets>", b'<sheet name="A" sheetId="1"/>'),
        (SHEET_PART, b"</worksheet>", b'<conditionalFormatting sqref="A1"/>'),
    ],
)
def test_excessive_metadata_is_refused(import_assets, parts, part_name, closing_tag, element):
    parts[part_name] = parts[part_name].replace(closing_tag, element * 200_001 + closing_tag)

    assert import_assets(encode_parts(parts))["message"] == "file has more than 200000 metadata elements."


def test_long_shared_string_in_many_cells_is_refused(import_assets, parts):
    content_type = b"application/vnd.openxmlformats-officedocument.spreadsheetml.sharedStrings+xml"
    override = b'<Override PartName="/xl/sharedStrings.xml" ContentType="%s"/>' % content_type
    namespace = b"http://schemas.openxmlformats.org/spreadsheetml/2006/main"
    row = b"<row>" + b'<c t="s"><v>0</v></c>' * 200 + b"</row>"
    parts["[Content_Types].xml"] = parts["[Content_Types].xml"].replace(b"</Types>", override + b"</Types>")
    parts["xl/sharedStrings.xml"] = b'<sst xmlns="%s"><si><t>%s</t></si></sst>' % (namespace, b"a " * 500_000)
    parts[SHEET_PART] = re.sub(rb"<row.*</row>", row * 500, parts[SHEET_PART])

    assert import_assets(encode_parts(parts))["message"] == "file has more than 30000000 characters in cells."


@pytest.mark.parametrize("padding_size", [100_000, 5_000_000])
@pytest.mark.parametrize(
    ("part_name", "element"), [(SHEET_PART, b"<c/>"), ("xl/sharedStrings.xml", b"<si/>")]
)
def test_two_million_empty_elements_are_refused(import_assets, parts, padding_size, part_name, element):
    parts |= {part_name: element * 2_000_000, "xl/media/image1.png": random.randbytes(padding_size)}

    assert import_assets(encode_parts(parts))["message"].endswith("XML elements.")


@pytest.mark.parametrize(
    ("part_name", "extension"), [("content.xml", ".ods"), ("Index/Document.iwa", ".numbers")]
)
def test_other_spreadsheet_format_is_named(import_assets, part_name, extension):
    result = import_assets(encode_parts({part_name: b""}))

    assert result["message"] == f"file has the format {extension}. Save it as .xlsx or CSV."


def test_excessive_part_count_is_refused(import_assets, parts):
    parts |= {f"part{index}": b"" for index in range(10_000)}

    assert import_assets(encode_parts(parts))["message"] == "file has more than 10000 parts."


def test_excessive_compression_ratio_is_refused(import_assets, parts):
    parts[SHEET_PART] += b" " * 20_000_000

    assert import_assets(encode_parts(parts))["code"] == "import_file_too_large"


def test_xml_entities_are_refused(import_assets, parts):
    parts[SHEET_PART] = b'<!DOCTYPE worksheet [<!ENTITY text "expanded">]>' + parts[SHEET_PART]

    assert import_assets(encode_parts(parts))["code"] == "import_file_unreadable"


def test_header_search_does_not_reach_the_last_row_of_a_sheet(import_assets):
    workbook = build_workbook([])
    workbook.active["A1048576"] = "Name"

    assert import_assets(encode_workbook(workbook))["code"] == "import_file_empty"


def test_chart_sheet_is_not_parsed(import_assets):
    workbook = build_workbook(ROWS)
    workbook.create_chartsheet().add_chart(BarChart())
    parts = read_parts(workbook) | {"xl/charts/chart1.xml": b"damaged"}

    assert get_counts(import_assets(encode_parts(parts))) == (1, 0, 0)


def test_hidden_sheet_is_not_listed(import_assets):
    workbook = build_workbook(ROWS)
    workbook.create_sheet("Lookups").sheet_state = "hidden"

    assert import_assets(encode_workbook(workbook))["sheetNames"] == ["Sheet"]
