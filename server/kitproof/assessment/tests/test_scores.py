from unittest.mock import ANY
from uuid import uuid4

import pytest

from kitproof.assessment.tests.factories import (
    RUST_COLOUR,
    add_rust,
    change_view,
    create_photographed_asset,
    draw_item,
)
from kitproof.assets.tests.factories import create_asset
from kitproof.inspections.tests.factories import create_inspection
from kitproof.media.models import Media
from kitproof.media.services import delete_stored_files

LARGE_AREA_BOX = (210, 130, 430, 350)
WHOLE_FRAME_BOX = (-200, -200, 840, 680)


def test_other_view_of_undamaged_asset_reports_nothing_new(post_photos, asset):
    response = post_photos(change_view(draw_item(background="darkseagreen")), asset=asset)

    assert response.json() == {
        "score": 4,
        "notes": "No new rust seen. Other damage was not checked. "
        "There is no earlier score, so this starts from 4.",
        "isConclusive": True,
        "suspectRegions": [],
    }


@pytest.mark.parametrize("confirmed_score", [5, 2, 1])
def test_undamaged_asset_keeps_last_confirmed_score(post_photos, tenant, asset, confirmed_score):
    create_inspection(tenant, asset, aiCondition={"score": confirmed_score})

    assert post_photos(change_view(draw_item()), asset=asset).json()["score"] == confirmed_score


def test_new_rust_lowers_score_and_is_located(post_photos, tenant, asset):
    create_inspection(tenant, asset, aiCondition={"score": 5})

    response = post_photos(change_view(add_rust(draw_item(), (160, 270, 270, 360))), asset=asset)

    assert response.json() == {
        "score": 3,
        "notes": "A patch of possible rust at the bottom left of the photo. The last confirmed score was 5.",
        "isConclusive": True,
        "suspectRegions": [ANY],
    }


@pytest.mark.parametrize(("radius_px", "expected_score"), [(40, 3), (100, 2), (160, 1)])
def test_more_rust_scores_lower(post_photos, asset, radius_px, expected_score):
    box = (320 - radius_px, 240 - radius_px, 320 + radius_px, 240 + radius_px)

    assert post_photos(add_rust(draw_item(), box), asset=asset).json()["score"] == expected_score


def test_suspect_region_surrounds_rust(post_photos, asset):
    photo = add_rust(draw_item(), (160, 240, 288, 360))

    [region] = post_photos(draw_item(), photo, asset=asset).json()["suspectRegions"]

    expected_bounds = {"left": 0.22, "top": 0.46, "width": 0.27, "height": 0.34}
    assert region == pytest.approx({"photoIndex": 1, "photoAspectRatio": 4 / 3, **expected_bounds}, abs=0.06)


def test_small_rust_spot_is_found_with_references(post_photos, asset):
    photo = add_rust(draw_item(), (295, 215, 345, 265))

    assert post_photos(photo, asset=asset).json()["score"] == 3


def test_rust_that_was_already_scored_does_not_lower_score_again(post_photos, tenant, asset):
    create_inspection(tenant, asset, aiCondition={"score": 3})

    assert post_photos(add_rust(draw_item()), asset=asset).json()["score"] == 3


def test_rust_in_references_is_not_new(post_photos, tenant):
    photo = add_rust(draw_item())
    asset = create_photographed_asset(tenant, photo)

    assert post_photos(change_view(photo), asset=asset).json()["score"] == 4


def test_rust_in_references_is_inconclusive(post_photos, tenant):
    photo = add_rust(draw_item(), LARGE_AREA_BOX)
    asset = create_photographed_asset(tenant, photo)

    assert post_photos(change_view(photo), asset=asset).json()["isConclusive"] is False


def test_rust_coloured_paint_is_not_rust(post_photos):
    assert post_photos(draw_item(paint=RUST_COLOUR)).json()["score"] == 4


def test_rust_coloured_wall_behind_item_is_not_rust(post_photos, asset):
    photo = add_rust(draw_item(), (-2000, -400, 2640, 140))

    assert post_photos(photo, asset=asset).json()["score"] == 4


def test_rust_that_fills_frame_is_not_taken_for_background(post_photos):
    assert post_photos(add_rust(draw_item(), WHOLE_FRAME_BOX)).json()["score"] == 1


def test_worst_photo_sets_score_and_is_named(post_photos, asset):
    suggestion = post_photos(draw_item(), add_rust(draw_item()), asset=asset).json()

    assert suggestion["score"] == 3
    assert suggestion["notes"].startswith("A patch of possible rust in the centre of photo 2.")


def test_no_references_and_no_findings_is_inconclusive(post_photos, tenant):
    assert post_photos(draw_item(), asset=create_asset(tenant)).json() == {
        "score": 4,
        "notes": "No obvious rust seen, but there are no photos on record to show that this is the right "
        "item. There is no earlier score, so this starts from 4.",
        "isConclusive": False,
        "suspectRegions": [],
    }


def test_obvious_rust_is_found_without_asset(post_photos):
    suggestion = post_photos(add_rust(draw_item(), LARGE_AREA_BOX)).json()

    assert (suggestion["score"], suggestion["isConclusive"]) == (2, True)


def test_reference_that_is_still_uploading_is_skipped(post_photos, tenant):
    asset = create_asset(tenant, photo_keys=[uuid4()])

    assert "no photos on record" in post_photos(draw_item(), asset=asset).json()["notes"]


def test_reference_that_is_missing_from_storage_is_skipped(post_photos, asset):
    delete_stored_files(Media.unscoped.get(pk=asset.photo_keys[0]).storage_name)

    assert "no photos on record" in post_photos(draw_item(), asset=asset).json()["notes"]


def test_suggestion_does_not_change_asset(post_photos, asset):
    post_photos(add_rust(draw_item()), asset=asset)

    asset.refresh_from_db()
    assert asset.condition_score is None
