"""Generated photos of a painted case with printed markings."""

import numpy as np
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image, ImageDraw, ImageEnhance

from benchmarks.assessment.synthetic_corrosion import CORROSION_PALETTES, generate_noise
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


def draw_unrelated_photo():
    photo = Image.new("RGB", PHOTO_SIZE, "darkgreen")
    for radius_px in range(30, 220, 30):
        ImageDraw.Draw(photo).circle((320, 240), radius_px, outline="yellow", width=10)
    return photo


def change_view(photo):
    """Rotate the photo and reduce its brightness."""
    rotated = photo.rotate(6, Image.Resampling.BICUBIC, fillcolor=photo.getpixel((0, 0)))
    return ImageEnhance.Brightness(rotated).enhance(0.85)


def add_rust(photo, box=(270, 200, 370, 280)):
    tones = 0.7 * generate_noise(np.random.default_rng(0), PHOTO_SIZE[::-1], grain_px=3)
    channels = [np.interp(tones, [-1, 0, 1], channel) for channel in np.transpose(CORROSION_PALETTES[0])]
    rust = Image.fromarray(np.dstack(channels).astype(np.uint8))
    mask = Image.new("L", PHOTO_SIZE)
    ImageDraw.Draw(mask).ellipse(box, 255)
    return Image.composite(rust, photo, mask)


def build_upload(photo):
    return SimpleUploadedFile("photo.jpg", encode_jpeg(photo))


def upload_reference(tenant, photo):
    media, _ = upload_media(actor=tenant.supervisor, file=build_upload(photo), kind="reference")
    return media


def create_photographed_asset(tenant, *photos):
    return create_asset(tenant, photo_keys=[upload_reference(tenant, photo).id for photo in photos])
