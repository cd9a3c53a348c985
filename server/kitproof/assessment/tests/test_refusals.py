import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image, ImageEnhance, ImageFilter

from kitproof.assessment.tests.factories import PHOTO_SIZE, draw_item, draw_unrelated_photo


def draw_dark_photo():
    return ImageEnhance.Brightness(draw_item()).enhance(0.15)


def draw_blurred_photo():
    return draw_item().filter(ImageFilter.GaussianBlur(6))


def draw_blank_photo():
    return Image.new("RGB", PHOTO_SIZE, "white")


@pytest.mark.parametrize(
    ("draw_photo", "expected_code"),
    [
        (draw_dark_photo, "photo_dark"),
        (draw_blurred_photo, "photo_blurred"),
        (draw_blank_photo, "photo_blurred"),
        (draw_unrelated_photo, "photo_unrelated"),
    ],
)
def test_unusable_photo_is_refused(post_photos, asset, draw_photo, expected_code):
    response = post_photos(draw_photo(), asset=asset)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


def test_refusal_names_photo_to_retake(post_photos, asset):
    response = post_photos(draw_item(), draw_dark_photo(), asset=asset)

    assert response.json()["fieldErrors"] == {"photos.1": ["Retake the photo: photos[1] is dark."]}


def test_black_item_in_good_light_is_accepted(post_photos):
    assert post_photos(draw_item(paint="black")).status_code == 200


@pytest.mark.parametrize("size", [(1, 1), (100, 1), (1, 100)])
def test_image_with_one_pixel_edge_is_refused(post_photos, size):
    assert post_photos(Image.new("RGB", size, "white")).status_code == 422


def test_extreme_aspect_ratio_is_invalid(post_photos):
    response = post_photos(Image.new("RGB", (4000, 1)))

    assert (response.status_code, response.json()["code"]) == (400, "image_invalid")


@pytest.mark.parametrize("photo_count", [0, 6])
def test_photo_count_outside_limits_is_invalid(post_photos, photo_count):
    response = post_photos(*[draw_blank_photo()] * photo_count)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, ["photos"])


def test_file_that_is_not_an_image_is_invalid(tenant):
    body = {"photos": [SimpleUploadedFile("photo.jpg", b"text")]}

    response = tenant.staff_client.post("/assess", body, format="multipart")

    assert (response.status_code, response.json()["code"]) == (400, "image_invalid")
