import pytest
from PIL import Image, ImageDraw, ImageOps

from kitproof.recognition.engine.confidence import compute_confidence, convert_to_confidence
from kitproof.recognition.engine.encoding import decode_features, encode_features
from kitproof.recognition.engine.evidence import collect_evidence
from kitproof.recognition.engine.features import extract_features
from kitproof.recognition.tests.photos import (
    compose_photo,
    draw_item,
    render_other_view,
    render_reference_view,
)

BACKGROUND = "#C9CED3"


def compare_photos(query, *references):
    """Return the evidence for each of `references` alone."""
    query_features = extract_features(query)
    return [collect_evidence(query_features, [extract_features(reference)]) for reference in references]


def render_plain_item(*, size=(300, 200), angle=0, is_ribbed=False):
    item = Image.new("RGBA", size, "#C03020")
    if is_ribbed:
        for x in range(0, item.width, 16):
            ImageDraw.Draw(item).line((x, 0, x, item.height), "#902418", width=6)
    return compose_photo(item.rotate(angle, Image.Resampling.BICUBIC, expand=True), BACKGROUND)


def test_texture_tells_a_ribbed_item_from_a_smooth_one():
    ribbed, smooth = compare_photos(
        render_plain_item(is_ribbed=True, angle=50),
        render_plain_item(is_ribbed=True),
        render_plain_item(angle=50),
    )

    assert ribbed.texture > smooth.texture


def test_shape_tells_a_long_item_from_a_square_one_at_another_size_and_angle():
    long, square = compare_photos(
        render_plain_item(size=(240, 60), angle=50),
        render_plain_item(size=(360, 90)),
        render_plain_item(size=(120, 120), angle=50),
    )

    assert long.shape > square.shape


def test_layout_tells_apart_items_that_differ_in_the_colour_of_one_part():
    variant = draw_item(1)
    variant.paste(variant.crop((0, 0, variant.width, variant.height // 2)).convert("L"))

    same, other = compare_photos(
        render_other_view(1), render_reference_view(1), compose_photo(variant, BACKGROUND)
    )

    assert same.layout > other.layout


def test_mirror_image_has_more_mirrored_than_direct_matches():
    [evidence] = compare_photos(ImageOps.mirror(render_other_view(1)), render_reference_view(1))

    assert evidence.mirrored_matches > evidence.matches


def test_added_reference_does_not_lower_the_confidence():
    query, *references = map(
        extract_features, [render_other_view(1), render_reference_view(1), render_plain_item()]
    )

    assert compute_confidence(query, references) >= compute_confidence(query, references[:1]) - 1e-6


def test_stored_features_give_the_same_confidence():
    query, reference = map(extract_features, [render_other_view(1), render_reference_view(1)])

    confidence = compute_confidence(query, [decode_features(encode_features(reference))])

    assert confidence == pytest.approx(compute_confidence(query, [reference]), abs=0.02)


def test_weak_match_is_listed_beside_an_equal_one():
    assert convert_to_confidence(2, best_score=2) >= 0.6


def test_weak_match_is_not_listed_beside_a_strong_one():
    assert convert_to_confidence(2, best_score=10) < 0.6


def test_strong_match_is_listed_beside_a_stronger_one():
    assert convert_to_confidence(7, best_score=12) >= 0.6


def test_different_colourless_items_are_not_listed_for_each_other():
    query, reference = (
        extract_features(photo.convert("L").convert("RGB"))
        for photo in (render_other_view(1), render_reference_view(2))
    )

    assert compute_confidence(query, [reference]) < 0.6
