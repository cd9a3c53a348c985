"""Generated photos of a painted case with printed markings."""

import numpy as np
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image, ImageDraw, ImageEnhance

from kitproof.assets.tests.factories import create_asset
from kitproof.media.images import encode_jpeg
from kitproof.media.services import upload_media

PHOTO_SIZE = (640, 480)
BLUE_PAINT = (110, 160, 215)
RUST_COLOUR = (150, 72, 30)


def draw_item(paint=BLUE_PAINT, background="gainsboro", seed=1):
    photo = Image.new("RGB", PHOTO_SIZE, background)
    drawing = ImageDraw.Draw(photo)
    drawing.rounded_rectangle((110, 70, 530, 410), 24, paint)
    generator = np.random.default_rng(seed)
    for left in range(130, 500, 48):
        for top in range(84, 380, 54):
            position = tuple(generator.integers(0, 14, 2) + np.array([left, top]))
            symbol = generator.choice(list("ABEFGKMPRSWXYZ234578&%"))
            drawing.text(position, symbol, generator.choice(["white", "navy"]), font_size=30, stroke_width=1)
    return photo


def change_view(photo):
    """Rotate the photo and reduce its brightness."""
    rotated = photo.rotate(6, Image.Resampling.BICUBIC, fillcolor=photo.getpixel((0, 0)))
    return ImageEnhance.Brightness(rotated).enhance(0.85)


def add_rust(photo, box=(270, 200, 370, 280)):
    shades = np.random.default_rng(0).uniform(0.5, 1.4, (160, 213, 1))
    rust = Image.fromarray((shades * RUST_COLOUR).astype(np.uint8)).resize(PHOTO_SIZE)
    mask = Image.new("L", PHOTO_SIZE)
    ImageDraw.Draw(mask).ellipse(box, 255)
    return Image.composite(rust, photo, mask)


def add_stain(photo, box):
    stained = photo.copy()
    ImageDraw.Draw(stained, "RGBA").ellipse(box, (20, 22, 20, 200))
    return stained


def add_scratches(photo):
    scratched = photo.copy()
    for top in (205, 225, 245):
        ImageDraw.Draw(scratched).line((250, top, 390, top + 30), "white", width=3)
    return scratched


def build_upload(photo):
    return SimpleUploadedFile("photo.jpg", encode_jpeg(photo))


def upload_reference(tenant, photo):
    media, _ = upload_media(actor=tenant.supervisor, file=build_upload(photo), kind="reference")
    return media


def create_photographed_asset(tenant, *photos):
    return create_asset(tenant, photo_keys=[upload_reference(tenant, photo).id for photo in photos])
