"""Photos that align with no reference, so that recognition decides whether they show the asset."""

from kitproof.assessment.tests.factories import (
    add_rust,
    create_photographed_asset,
    draw_item,
    draw_unrelated_photo,
)


def draw_other_face():
    return draw_item(seed=2)


def draw_similar_item():
    return draw_item(paint="forestgreen", seed=2)


def test_other_face_of_asset_is_conclusive(post_photos, asset):
    assert post_photos(draw_other_face(), asset=asset).json()["isConclusive"] is True


def test_photo_is_recognised_by_later_reference(post_photos, tenant):
    asset = create_photographed_asset(tenant, draw_unrelated_photo(), draw_item())

    assert post_photos(draw_other_face(), asset=asset).json()["isConclusive"] is True


def test_similar_item_is_inconclusive(post_photos, asset):
    assert post_photos(draw_similar_item(), asset=asset).json() == {
        "score": 4,
        "notes": "No obvious rust seen. It does not clearly match the photos on record, so check that it is "
        "the right item. There is no earlier score, so this starts from 4.",
        "isConclusive": False,
        "suspectRegions": [],
    }


def test_rust_on_similar_item_is_inconclusive(post_photos, asset):
    suggestion = post_photos(add_rust(draw_similar_item()), asset=asset).json()

    assert (suggestion["score"], suggestion["isConclusive"]) == (3, False)


def test_one_uncertain_photo_makes_suggestion_inconclusive(post_photos, asset):
    assert post_photos(draw_item(), draw_similar_item(), asset=asset).json()["isConclusive"] is False


def test_item_that_shares_only_its_shape_is_refused(post_photos, asset):
    response = post_photos(draw_item(paint="gold", seed=2), asset=asset)

    assert response.json()["code"] == "photo_unrelated"
