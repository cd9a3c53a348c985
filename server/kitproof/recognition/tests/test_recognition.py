import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from kitproof.media.models import Media
from kitproof.recognition.tests.factories import (
    create_embedded_asset,
    get_listed_ids,
    post_photo,
    upload_reference,
)
from kitproof.recognition.tests.photos import render_other_view
from kitproof.workflows.assets import archive_asset, restore_asset, update_asset


@pytest.fixture
def single_asset_shortlist(monkeypatch):
    monkeypatch.setattr("kitproof.recognition.matching.NEAREST_ASSET_COUNT", 1)
    monkeypatch.setattr("kitproof.recognition.matching.LOOKUP_BATCH_SIZE", 1)


def test_other_view_lists_only_the_photographed_asset(tenant):
    assets = [create_embedded_asset(tenant, item_number) for item_number in range(3)]

    assert get_listed_ids(tenant, render_other_view(1)) == [str(assets[1].id)]


def test_unrelated_item_is_not_listed_for_the_only_asset(tenant):
    create_embedded_asset(tenant, 1)

    assert get_listed_ids(tenant, render_other_view(2)) == []


def test_identical_assets_are_all_listed(tenant):
    asset_ids = {str(create_embedded_asset(tenant, 1).id) for _ in range(2)}

    assert set(get_listed_ids(tenant, render_other_view(1))) == asset_ids


def test_response_has_at_most_three_candidates(tenant):
    for _ in range(4):
        create_embedded_asset(tenant, 1)

    assert len(post_photo(tenant, render_other_view(1)).json()) == 3


def test_best_confidence_is_independent_of_other_assets(tenant):
    create_embedded_asset(tenant, 1)
    [sole_candidate] = post_photo(tenant, render_other_view(1)).json()
    create_embedded_asset(tenant, 2)

    assert post_photo(tenant, render_other_view(1)).json()[0] == sole_candidate


def test_asset_embedded_after_a_search_is_found(tenant):
    create_embedded_asset(tenant, 2)
    post_photo(tenant, render_other_view(1))
    asset = create_embedded_asset(tenant, 1)

    assert get_listed_ids(tenant, render_other_view(1)) == [str(asset.id)]


def test_other_organisations_asset_never_matches(tenant, other_tenant):
    create_embedded_asset(other_tenant, 1)

    assert post_photo(tenant, render_other_view(1)).json() == []


def test_archived_asset_never_matches(tenant):
    archive_asset(actor=tenant.admin, asset=create_embedded_asset(tenant, 1))

    assert post_photo(tenant, render_other_view(1)).json() == []


def test_restored_asset_matches_again(tenant):
    asset = archive_asset(actor=tenant.admin, asset=create_embedded_asset(tenant, 1))
    post_photo(tenant, render_other_view(1))
    restore_asset(actor=tenant.admin, asset=asset)

    assert get_listed_ids(tenant, render_other_view(1)) == [str(asset.id)]


def test_replaced_reference_photo_no_longer_matches(tenant):
    asset = create_embedded_asset(tenant, 1)
    update_asset(actor=tenant.admin, asset=asset, photo_keys=[upload_reference(tenant, 2).id])

    assert post_photo(tenant, render_other_view(1)).json() == []


@pytest.mark.usefixtures("single_asset_shortlist")
def test_shortlist_holds_the_nearest_asset(tenant):
    assets = [create_embedded_asset(tenant, item_number) for item_number in range(3)]

    assert get_listed_ids(tenant, render_other_view(1)) == [str(assets[1].id)]


@pytest.mark.usefixtures("single_asset_shortlist")
def test_archived_asset_does_not_fill_the_shortlist(tenant):
    archive_asset(actor=tenant.admin, asset=create_embedded_asset(tenant, 1))
    asset = create_embedded_asset(tenant, 1)

    assert get_listed_ids(tenant, render_other_view(1)) == [str(asset.id)]


@pytest.mark.usefixtures("single_asset_shortlist")
def test_deleted_embedding_does_not_fill_the_shortlist(tenant):
    first_asset, second_asset = create_embedded_asset(tenant, 1), create_embedded_asset(tenant, 1)
    post_photo(tenant, render_other_view(1))
    Media.unscoped.filter(pk__in=first_asset.photo_keys).delete()

    assert get_listed_ids(tenant, render_other_view(1)) == [str(second_asset.id)]


@pytest.mark.parametrize(("size", "colour"), [((640, 480), "black"), ((1, 1), "white"), ((3000, 40), "red")])
def test_blank_photo_has_zero_confidence(tenant, size, colour):
    create_embedded_asset(tenant, 1)

    response = post_photo(tenant, Image.new("RGB", size, colour))

    assert [candidate["confidence"] for candidate in response.json()] == [0]


def test_file_that_is_not_an_image_is_refused(tenant):
    body = {"photo": SimpleUploadedFile("photo.jpg", b"text")}

    response = tenant.staff_client.post("/recognise", body, format="multipart")

    assert (response.status_code, response.json()["code"]) == (400, "image_invalid")
