import struct
from contextlib import suppress
from io import BytesIO
from typing import IO

from django.core.files.uploadedfile import UploadedFile
from PIL import Image, ImageOps

from kitproof.core.errors import RequestError, TooLargeError
from kitproof.core.limits import MEGABYTE

MAX_IMAGE_BYTES = 25 * MEGABYTE
MAX_PIXEL_COUNT = 100_000_000
# Pillow scales the short edge of a much narrower image to 0 px.
MAX_ASPECT_RATIO = 100
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]

# A 12-megapixel JPEG decodes directly at half size, which is 2,000 px or slightly more.
STORED_MAX_EDGE_PX = 2000
THUMBNAIL_MAX_EDGE_PX = 400
JPEG_QUALITY = 85

# `decode_image` enforces MAX_PIXEL_COUNT itself, with an error that names the dimensions.
Image.MAX_IMAGE_PIXELS = None


def decode_upload(upload: UploadedFile, *, max_edge_px: int, field_name: str) -> Image.Image:
    if upload.size and upload.size > MAX_IMAGE_BYTES:
        message = f"{field_name} has {upload.size} bytes; the limit is {MAX_IMAGE_BYTES}."
        raise TooLargeError("image_too_large", message, field_name=field_name)
    return decode_image(upload, max_edge_px=max_edge_px, field_name=field_name)


def decode_image(image_file: IO[bytes], *, max_edge_px: int, field_name: str) -> Image.Image:
    """Return upright RGB pixels without metadata, with neither edge longer than `max_edge_px`."""
    try:
        image: Image.Image = Image.open(image_file, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            message = f"{field_name} is {image.width}x{image.height} pixels; the limit is {MAX_PIXEL_COUNT}."
            raise TooLargeError("image_too_large", message, field_name=field_name)
        if max(image.size) > MAX_ASPECT_RATIO * min(image.size):
            message = f"{field_name} has an aspect ratio over {MAX_ASPECT_RATIO}:1."
            raise RequestError("image_invalid", message, field_name=field_name)
        scale = max_edge_px / max(image.size)
        image.draft("RGB", (max(1, int(image.width * scale)), max(1, int(image.height * scale))))
        image.thumbnail((max_edge_px, max_edge_px))
        image.load()
        apply_orientation(image)
        return flatten_image(image)
    except (OSError, SyntaxError, ValueError) as error:
        message = f"{field_name} is not a complete JPEG, PNG or WebP image."
        raise RequestError("image_invalid", message, field_name=field_name) from error


def apply_orientation(image: Image.Image) -> None:
    """Malformed EXIF data must not refuse intact pixels. Pillow rotates them before it rewrites that data."""
    with suppress(IndexError, TypeError, ValueError, struct.error):
        ImageOps.exif_transpose(image, in_place=True)


def flatten_image(image: Image.Image) -> Image.Image:
    """Copy the pixels onto a new white canvas, which has no transparency and no metadata."""
    canvas = Image.new("RGB", image.size, "white")
    if image.has_transparency_data:
        image = image.convert("RGBA")
        canvas.paste(image, mask=image)
    else:
        canvas.paste(image)
    return canvas


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def create_thumbnail(image: Image.Image) -> Image.Image:
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_MAX_EDGE_PX, THUMBNAIL_MAX_EDGE_PX))
    return thumbnail
