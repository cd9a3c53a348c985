import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.recognition.tests.factories import (
    create_embedded_asset,
    get_confidences,
    get_listed_ids,
    post_photo,
)
from kitproof.recognition.tests.photos import attach_barcode, render_other_view


def photograph_code(text, format_name="QRCode"):
    return attach_barcode(render_other_view(1), text, format_name)


def post_barcode(tenant, asset, barcode):
    return tenant.supervisor_client.post(f"/assets/{asset.id}/barcodes", {"barcode": barcode})


@pytest.mark.parametrize(
    ("format_name", "text"),
    [
        ("QRCode", "https://hire.example/77"),
        ("DataMatrix", "HIRE-77"),
        ("Code128", "Hire-77"),
        ("Code39", "HIRE-77"),
        ("EAN13", "5012345678900"),
        ("EAN8", "96385074"),
        ("UPCA", "036000291452"),
    ],
)
def test_linked_barcode_matches_with_confidence_1(tenant, format_name, text):
    asset = create_asset(tenant, barcodes=[text])

    confidences = get_confidences(tenant, photograph_code(text, format_name))

    assert confidences == {str(asset.id): 1}


@pytest.mark.parametrize("field_name", ["asset_tag", "serial"])
def test_tag_or_serial_matches_in_any_letter_case(tenant, field_name):
    asset = create_asset(tenant, **{field_name: "Ld-012"})

    assert get_listed_ids(tenant, photograph_code("lD-012")) == [str(asset.id)]


def test_web_link_label_matches(tenant):
    asset = create_asset(tenant)

    assert get_listed_ids(tenant, photograph_code(f"https://kitproof.example/a/{asset.id}")) == [
        str(asset.id)
    ]


def test_shared_code_lists_each_asset(tenant):
    first_asset = create_asset(tenant, asset_tag="A-1", serial="1001")
    second_asset = create_asset(tenant, asset_tag="A-2", barcodes=["1001"])

    assert get_listed_ids(tenant, photograph_code("1001")) == [str(first_asset.id), str(second_asset.id)]


def test_control_characters_in_a_code_are_ignored(tenant):
    asset = create_asset(tenant, barcodes=["HIRE-77"])

    assert get_listed_ids(tenant, photograph_code("\x1dHIRE-\x0077\n")) == [str(asset.id)]


def test_unknown_code_falls_back_to_appearance(tenant):
    asset = create_embedded_asset(tenant, 1)

    assert get_listed_ids(tenant, photograph_code("HIRE-77")) == [str(asset.id)]


def test_other_organisations_barcode_is_ignored(tenant, other_tenant):
    create_asset(other_tenant, barcodes=["HIRE-77"])

    assert post_photo(tenant, photograph_code("HIRE-77")).json() == []


def test_linking_keeps_the_existing_barcodes(tenant):
    asset = create_asset(tenant, barcodes=["HIRE-76"])

    assert post_barcode(tenant, asset, "HIRE-77").json()["barcodes"] == ["HIRE-76", "HIRE-77"]


def test_linking_again_changes_nothing(tenant):
    asset = create_asset(tenant, barcodes=["HIRE-77"])

    assert post_barcode(tenant, asset, "HIRE-77").json()["barcodes"] == ["HIRE-77"]


def test_eleventh_barcode_is_refused(tenant):
    asset = create_asset(tenant, barcodes=[str(index) for index in range(10)])

    response = post_barcode(tenant, asset, "HIRE-77")

    assert (response.status_code, response.json()["code"]) == (409, "barcodes_full")
