import pytest

from kitproof.assets.tests.factories import build_asset_body, create_asset

DETAILS = {
    "make": "Kärcher",
    "model": "HD 6/13",
    "location": "Wash bay",
    "barcodes": ["5012345678900", "HIRE-77"],
    "customFields": [{"label": "Cost", "value": "£640"}],
}


def patch_asset(tenant, asset_id, **changes):
    return tenant.supervisor_client.patch(f"/assets/{asset_id}", changes)


def build_custom_fields(count):
    return [{"label": f"Field {index}", "value": "1"} for index in range(count)]


@pytest.fixture
def washer_id(tenant):
    return tenant.supervisor_client.post("/assets", build_asset_body(tenant, **DETAILS)).json()["id"]


def test_edit_of_another_field_keeps_the_details(tenant, washer_id):
    body = patch_asset(tenant, washer_id, name="Washer").json()

    assert {key: body[key] for key in DETAILS} == DETAILS


@pytest.mark.parametrize(
    "query", [{"search": "kärcher"}, {"search": "6/13"}, {"search": "wash BAY"}, {"barcode": "HIRE-77"}]
)
def test_list_is_filtered_by_detail(tenant, washer_id, query):
    create_asset(tenant, barcodes=["HIRE-770"])

    assert [asset["id"] for asset in tenant.staff_client.get("/assets", query).json()["results"]] == [
        washer_id
    ]


def test_repeated_barcode_is_stored_once(tenant, washer_id):
    assert patch_asset(tenant, washer_id, barcodes=["A1", " A1 "]).json()["barcodes"] == ["A1"]


def test_fifty_custom_fields_are_stored(tenant, washer_id):
    custom_fields = build_custom_fields(50)

    assert patch_asset(tenant, washer_id, customFields=custom_fields).json()["customFields"] == custom_fields


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"customFields": build_custom_fields(51)}, "customFields"),
        ({"customFields": [{"label": "Cost"}, {"label": "COST"}]}, "customFields"),
        ({"customFields": [{"value": "2 t"}]}, "customFields.0.label"),
        ({"barcodes": [str(index) for index in range(11)]}, "barcodes"),
        ({"make": "x" * 121}, "make"),
        ({"photoKeys": []}, "photoKeys"),
    ],
    ids=["51 fields", "repeated label", "no label", "11 barcodes", "long make", "last photo removed"],
)
def test_invalid_detail_is_a_field_error(tenant, washer_id, changes, expected_field):
    response = patch_asset(tenant, washer_id, **changes)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, [expected_field])


def test_asset_without_photos_can_be_edited(tenant):
    response = patch_asset(tenant, create_asset(tenant).id, photoKeys=[], location="Rack A")

    assert response.json()["location"] == "Rack A"
