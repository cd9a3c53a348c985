import json

import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.imports.assets.fields import FIELDS
from kitproof.imports.headers import HeaderMatcher
from kitproof.imports.tests.files import (
    build_workbook,
    encode_workbook,
    get_counts,
    get_skipped_rows,
    list_values,
    read_sample,
)


def get_custom_fields(tenant):
    [(custom_fields,)] = list_values(tenant, "assets", "customFields")
    return {field["label"]: field["value"] for field in custom_fields}


@pytest.mark.parametrize(
    ("header", "expected_fields"),
    [
        ("EquipmentID", ["tag"]),
        ("Plant No.", ["tag"]),
        ("Tool description", ["name"]),
        ("Type of equipment", ["category"]),
        ("Manufacturer's serial #", ["serial"]),
        ("cf:brand, type:option", ["make"]),
        ("barcode_Code128", ["barcode"]),
        ("Date of last inspection", ["lastCheck"]),
        ("Next test due (dd/mm/yy)", ["nextDue"]),
        ("Supplier Name", []),
        ("Order Number", []),
        ("Fuel type", []),
        ("Last checked by", []),
        ("Service Interval (h)", []),
    ],
)
def test_header_is_matched_by_its_words(header, expected_fields):
    assert list(HeaderMatcher(FIELDS).match_columns([header])) == expected_fields


def test_barcode_and_prefixed_serial_are_stored(tenant, import_assets):
    import_assets(read_sample("barcode-location-name"))

    [asset] = tenant.admin_client.get("/assets", {"barcode": "PU-100"}).json()["results"]
    assert asset["serial"] == "X991"


def test_make_and_model_are_stored(tenant, import_assets):
    import_assets("Name,Manufacturer,Model\nDrill,Makita,DHP484")

    assert list_values(tenant, "assets", "make", "model") == [("Makita", "DHP484")]


def test_category_is_the_name_in_a_file_without_names(tenant, import_assets):
    import_assets("Equipment ID,Equipment Type\nTRK-001,Haul truck")

    assert list_values(tenant, "assets", "name") == [("Haul truck",)]


def test_model_does_not_replace_a_stored_name(tenant, import_assets):
    create_asset(tenant, asset_tag="A1")

    import_assets("Tag,Model\nA1,HS7601")

    assert list_values(tenant, "assets", "name", "model") == [("Circular saw", "HS7601")]


def test_unmatched_columns_become_custom_fields_with_unique_labels(tenant, import_assets):
    import_assets("Name,SWL (kg),Notes,notes,Colour\nHoist,500,Chain,Hook,N/A")

    assert get_custom_fields(tenant) == {"SWL (kg)": "500", "Notes": "Chain", "notes 2": "Hook"}


def test_workbook_column_without_a_header_becomes_a_custom_field(tenant, import_assets):
    import_assets(encode_workbook(build_workbook([["Name", "Tag"], ["Hoist", "H1", "Yellow"]])))

    assert get_custom_fields(tenant) == {"Column 3": "Yellow"}


def test_ignored_column_is_not_stored(tenant, import_assets):
    import_assets("Name,Cost\nHoist,900", columnMapping=json.dumps({"ignored": ["Cost"]}))

    assert get_custom_fields(tenant) == {}


def test_update_keeps_custom_fields_that_the_file_lacks(tenant, import_assets):
    import_assets("Name,Tag,Colour,SWL\nHoist,H1,Red,500")

    import_assets("Name,Tag,swl\nHoist,H1,250")

    assert get_custom_fields(tenant) == {"Colour": "Red", "SWL": "250"}


@pytest.mark.usefixtures("worker")
@pytest.mark.parametrize(
    ("header", "cell"),
    [
        ("Checked Out To: First Name", "Gage"),
        ("custodian", "John"),
        ("Purchased_by", "Thomas"),
        ("Notes", "Ask jo@example.com"),
        ("Notes", "Call 07700 900123"),
        ("With", "Siân O'Neil"),
    ],
)
def test_column_of_personal_data_starts_ignored(import_assets, header, cell):
    column = import_assets(f"Name,{header}\nHoist,{cell}")["columns"][1]

    assert (column["field"], column["isPersonal"]) == ("ignored", True)


def test_column_of_personal_data_can_be_chosen_as_a_custom_field(tenant, import_assets):
    import_assets("Name,Owner\nHoist,Acme Hire", columnMapping=json.dumps({"customField": [1]}))

    assert get_custom_fields(tenant) == {"Owner": "Acme Hire"}


def test_quantity_creates_that_many_assets(tenant, import_assets):
    import_assets(read_sample("quantity"))

    assert list_values(tenant, "assets", "name") == [("Harness",)] * 4


def test_increased_quantity_adds_the_difference(import_assets):
    import_assets(read_sample("quantity"))

    assert get_counts(import_assets("Name,Qty\nHarness,5")) == (1, 0, 4)


def test_tag_is_numbered_for_a_quantity(tenant, import_assets):
    import_assets("Name,Tag,Serial,Qty\nSling,S1,B77,3")

    assert sorted(list_values(tenant, "assets", "assetTag")) == [("S1",), ("S1-2",), ("S1-3",)]


def test_quantities_count_towards_the_row_limit(import_assets):
    assert import_assets("Name,Qty\n" + "Cone,1000\n" * 21)["code"] == "import_too_many_rows"


def test_zero_quantity_is_skipped(import_assets):
    assert get_skipped_rows(import_assets("Name,Qty\nCone,0")) == [(2, "zero_quantity")]


def test_placeholders_are_blanks(tenant, import_assets):
    import_assets(read_sample("placeholders"))

    assert list_values(tenant, "assets", "assetTag", "lastCheckAt") == [
        ("AS-001", None),
        ("L1", None),
        ("AS-002", None),
    ]


def test_row_of_placeholders_is_skipped(import_assets):
    assert get_skipped_rows(import_assets("Name,Tag\n---,---\nHoist,H1")) == [(2, "heading")]


def test_section_heading_and_footer_are_skipped(import_assets):
    result = import_assets(read_sample("section-rows"))

    assert (get_counts(result), get_skipped_rows(result)) == ((1, 0, 0), [(2, "heading"), (5, "heading")])


@pytest.mark.parametrize("name", ["Stepladder", "MEWP", "JCB 3CX"])
def test_asset_with_only_a_name_is_not_a_heading(import_assets, name):
    assert get_counts(import_assets(f"Name,Tag,Serial\n{name},,\nHoist,H1,S1")) == (2, 0, 0)
