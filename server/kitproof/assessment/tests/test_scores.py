from uuid import uuid4

import pytest

from kitproof.assessment.tests.factories import (
    RUST_COLOUR,
    add_rust,
    add_scratches,
    add_stain,
    change_view,
    create_photographed_asset,
    draw_item,
)
from kitproof.assets.tests.factories import create_asset
from kitproof.inspections.tests.factories import create_inspection
from kitproof.media.models import Media
from kitproof.media.services import delete_stored_files

WHOLE_FRAME_BOX = (-200, -200, 840, 680)


def test_other_view_of_undamaged_asset_reports_nothing_new(post_photos, asset):
    response = post_photos(change_view(draw_item(background="darkseagreen")), asset=asset)

    assert response.json() == {
        "score": 4,
        "notes": "No new rust, stains or scratches seen on the parts that match the photos on record. "
        "There is no earlier score, so this starts from 4.",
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
    }


@pytest.mark.parametrize(("radius_px", "expected_score"), [(40, 3), (100, 2), (160, 1)])
def test_more_rust_scores_lower(post_photos, asset, radius_px, expected_score):
    box = (320 - radius_px, 240 - radius_px, 320 + radius_px, 240 + radius_px)

    assert post_photos(add_rust(draw_item(), box), asset=asset).json()["score"] == expected_score


@pytest.mark.parametrize(("reference_count", "expected_score"), [(1, 4), (3, 3)])
def test_small_rust_spot_needs_several_references(post_photos, tenant, reference_count, expected_score):
    asset = create_photographed_asset(tenant, *[draw_item()] * reference_count)
    photo = add_rust(draw_item(), (307, 227, 333, 253))

    assert post_photos(photo, asset=asset).json()["score"] == expected_score


def test_rust_that_was_already_scored_does_not_lower_score_again(post_photos, tenant, asset):
    create_inspection(tenant, asset, aiCondition={"score": 3})

    assert post_photos(add_rust(draw_item()), asset=asset).json()["score"] == 3


def test_rust_in_references_is_not_new(post_photos, tenant):
    photo = add_rust(draw_item())
    asset = create_photographed_asset(tenant, photo)

    assert post_photos(change_view(photo), asset=asset).json()["score"] == 4


def test_rust_coloured_paint_is_not_rust(post_photos):
    assert post_photos(draw_item(paint=RUST_COLOUR)).json()["score"] == 4


def test_rust_coloured_wall_behind_item_is_not_rust(post_photos, asset):
    photo = add_rust(draw_item(), (-2000, -400, 2640, 140))

    assert post_photos(photo, asset=asset).json()["score"] == 4


def test_rust_that_fills_frame_is_not_taken_for_background(post_photos):
    assert post_photos(add_rust(draw_item(), WHOLE_FRAME_BOX)).json()["score"] == 1


def test_new_stain_is_located(post_photos, asset):
    response = post_photos(change_view(add_stain(draw_item(), (380, 210, 460, 280))), asset=asset)

    assert response.json()["notes"].startswith("Staining or dark marks on the right of the photo. There")


@pytest.mark.parametrize(("box", "expected_score"), [((380, 210, 460, 280), 3), ((300, 100, 560, 380), 2)])
def test_larger_stain_scores_lower(post_photos, asset, box, expected_score):
    assert post_photos(add_stain(draw_item(), box), asset=asset).json()["score"] == expected_score


def test_new_scratches_are_located(post_photos, asset):
    response = post_photos(change_view(add_scratches(draw_item())), asset=asset)

    assert response.json()["notes"].startswith("Scratches or surface damage in the centre of the photo.")


def test_worst_photo_sets_score_and_is_named(post_photos, asset):
    suggestion = post_photos(draw_item(), add_rust(draw_item()), asset=asset).json()

    assert suggestion["score"] == 3
    assert suggestion["notes"].startswith("A patch of possible rust in the centre of photo 2.")


def test_notes_say_when_photo_shows_another_face(post_photos, asset):
    notes = post_photos(draw_item(seed=2), asset=asset).json()["notes"]

    assert notes.startswith("No new rust seen. Stains and scratches were not checked in the photo")


def test_notes_without_asset_say_what_was_not_compared(post_photos):
    assert post_photos(draw_item()).json()["notes"] == (
        "No obvious rust seen. With no photos on record to compare, stains and scratches were not checked. "
        "There is no earlier score, so this starts from 4."
    )


def test_obvious_rust_is_found_without_asset(post_photos):
    assert post_photos(add_rust(draw_item())).json()["score"] == 3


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
