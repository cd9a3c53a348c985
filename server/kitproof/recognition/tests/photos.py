"""Generated photos of items. An item is a panel with its own colours and markings."""

import colorsys
import random

import zxingcpp
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image, ImageDraw, ImageEnhance

from kitproof.labels.codes import render_label_code
from kitproof.media.images import encode_jpeg

PHOTO_SIZE = (640, 480)
ITEM_EDGE_PX = 340


def draw_item(item_number):
    generator = random.Random(item_number)
    hue = item_number * 0.29
    body, accent = (
        tuple(round(255 * value) for value in colorsys.hsv_to_rgb((hue + shift) % 1, 0.8, 0.85))
        for shift in (0, 0.1)
    )
    item = Image.new("RGBA", (ITEM_EDGE_PX, ITEM_EDGE_PX), body)
    drawing = ImageDraw.Draw(item)
    for _ in range(70):
        circle = (
            generator.randrange(ITEM_EDGE_PX),
            generator.randrange(ITEM_EDGE_PX),
            generator.randint(8, 28),
        )
        fill = generator.choice([accent, "#202020", "#F0F0F0"])
        drawing.regular_polygon(circle, generator.randint(3, 6), generator.randrange(360), fill)
    return item


def render_reference_view(item_number):
    return compose_photo(draw_item(item_number), background="#C9CED3")


def render_other_view(item_number):
    """Differs from the reference view in angle, foreshortening, light and background."""
    item = draw_item(item_number).resize((270, 320)).rotate(20, Image.Resampling.BICUBIC, expand=True)
    return ImageEnhance.Brightness(compose_photo(item, background="#8A7B66")).enhance(0.7)


def compose_photo(item, background):
    photo = Image.new("RGB", PHOTO_SIZE, background)
    photo.paste(item, ((photo.width - item.width) // 2, (photo.height - item.height) // 2), item)
    return photo


def attach_label(photo, asset, position=(250, 170)):
    photo.paste(render_label_code(asset.id, module_size_px=3), position)
    return photo


def attach_barcode(photo, text, format_name):
    barcode = zxingcpp.create_barcode(text, zxingcpp.BarcodeFormat[format_name])
    photo.paste(Image.fromarray(zxingcpp.write_barcode_to_image(barcode, scale=3)), (10, 10))
    return photo


def build_upload(photo):
    return SimpleUploadedFile("photo.jpg", encode_jpeg(photo))
