import os
import re
import struct
from contextlib import suppress
from io import BytesIO
from typing import IO

import numpy as np
from django.core.files.uploadedfile import UploadedFile
from PIL import Image, ImageChops, ImageOps, PngImagePlugin

from kitproof.core.errors import RequestError, TooLargeError
from kitproof.core.limits import MEGABYTE

MAX_IMAGE_BYTES = 25 * MEGABYTE
# These limits keep the memory for one image under 250 MB. Only a baseline JPEG is scaled while it is decoded.
MAX_JPEG_PIXEL_COUNT = 210_000_000
MAX_PROGRESSIVE_JPEG_PIXEL_COUNT = 25_000_000
MAX_PIXEL_COUNTS_BY_FORMAT = {"PNG": 16_000_000, "WEBP": 12_600_000}
MAX_READ_COUNT = 100_000
# Each scan is a pass over the whole image. Encoders write about ten.
MAX_JPEG_SCAN_COUNT = 100
# The start-of-scan marker, followed by the segment length for one to four components.
JPEG_SCAN_PATTERN = re.compile(rb"\xff\xda\x00[\x08\x0a\x0c\x0e]")
# Pillow scales the short edge of a much narrower image to 0 px.
MAX_ASPECT_RATIO = 100
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
DECODING_ERRORS = (EOFError, OSError, SyntaxError, ValueError)

# A 12-megapixel JPEG decodes directly at half size, which is 2,000 px or slightly more.
STORED_MAX_EDGE_PX = 2000
THUMBNAIL_MAX_EDGE_PX = 400
JPEG_QUALITY = 85
JPEG_BLOCK_SIZE_PX = 8

# Brightness is on a scale of 0 to 255.
MIN_INK_BRIGHTNESS_DIFFERENCE = 32
MIN_INK_PIXEL_COUNT = 20
MAX_BLOCK_BRIGHTNESS_DIFFERENCE = 12

# `validate_dimensions` replaces Pillow's own limit, with an error that names the dimensions.
Image.MAX_IMAGE_PIXELS = None
PngImagePlugin.MAX_TEXT_MEMORY = 2 * MEGABYTE
# libjpeg's memory limit. It stops a JPEG that has several scans although it is not progressive.
os.environ["JPEGMEM"] = "160M"


class ImageBuffer(BytesIO):
    """Pillow keeps an object for each segment it reads, and 25 MB can hold millions of empty segments."""

    read_count = 0

    def read(self, size: int | None = -1) -> bytes:
        self.read_count += 1
        if self.read_count > MAX_READ_COUNT:
            raise ValueError(f"Decoding needs more than {MAX_READ_COUNT} reads.")
        return super().read(size)


def decode_upload(upload: UploadedFile, *, max_edge_px: int, field_name: str) -> Image.Image:
    if upload.size and upload.size > MAX_IMAGE_BYTES:
        message = f"{field_name} has {upload.size} bytes; the limit is {MAX_IMAGE_BYTES}."
        raise TooLargeError("image_too_large", message, field_name=field_name)
    return decode_image(upload, max_edge_px=max_edge_px, field_name=field_name)


def decode_image(image_file: IO[bytes], *, max_edge_px: int, field_name: str) -> Image.Image:
    """Return upright RGB pixels without metadata, with neither edge longer than `max_edge_px`."""
    content = image_file.read()
    try:
        image: Image.Image = Image.open(ImageBuffer(content), formats=ACCEPTED_FORMATS)
        validate_dimensions(image, field_name)
        validate_scan_count(content, field_name)
        scale = max_edge_px / max(image.size)
        image.draft("RGB", (max(1, int(image.width * scale)), max(1, int(image.height * scale))))
        image.thumbnail((max_edge_px, max_edge_px))
        image.load()
        apply_orientation(image)
        return flatten_image(image)
    except DECODING_ERRORS as error:
        message = f"{field_name} is not a complete JPEG, PNG or WebP image."
        raise RequestError("image_invalid", message, field_name=field_name) from error


def get_max_pixel_count(image: Image.Image) -> int:
    if image.format in MAX_PIXEL_COUNTS_BY_FORMAT:
        # The decoder of an animation also keeps the previous frame.
        frame_count = 2 if getattr(image, "is_animated", False) else 1
        return MAX_PIXEL_COUNTS_BY_FORMAT[image.format] // frame_count
    return MAX_PROGRESSIVE_JPEG_PIXEL_COUNT if image.info.get("progressive") else MAX_JPEG_PIXEL_COUNT


def validate_dimensions(image: Image.Image, field_name: str) -> None:
    max_pixel_count = get_max_pixel_count(image)
    if image.width * image.height > max_pixel_count:
        message = (
            f"{field_name} is {image.width}x{image.height} pixels; its format's limit is {max_pixel_count}."
        )
        raise TooLargeError("image_too_large", message, field_name=field_name)
    if max(image.size) > MAX_ASPECT_RATIO * min(image.size):
        message = f"{field_name} has an aspect ratio over {MAX_ASPECT_RATIO}:1."
        raise RequestError("image_invalid", message, field_name=field_name)


def validate_scan_count(content: bytes, field_name: str) -> None:
    scan_count = sum(1 for _ in JPEG_SCAN_PATTERN.finditer(content))
    if scan_count > MAX_JPEG_SCAN_COUNT:
        message = f"{field_name} has {scan_count} JPEG scans; the limit is {MAX_JPEG_SCAN_COUNT}."
        raise RequestError("image_invalid", message, field_name=field_name)


def apply_orientation(image: Image.Image) -> None:
    """Rotate `image` as its EXIF data says.

    Pillow rotates the pixels and then rewrites the EXIF data. An error in that second step is harmless.
    """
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


def recreate_thumbnail(stored_jpeg: bytes) -> bytes:
    image = Image.open(BytesIO(stored_jpeg), formats=["JPEG"])
    image.thumbnail((THUMBNAIL_MAX_EDGE_PX, THUMBNAIL_MAX_EDGE_PX))
    return encode_jpeg(image)


def is_same_picture(expected_jpeg: bytes, actual_jpeg: bytes) -> bool:
    """Compare the mean brightness of each JPEG block, which encoding the picture again barely changes."""
    expected_image = Image.open(BytesIO(expected_jpeg), formats=["JPEG"])
    try:
        actual_image = Image.open(BytesIO(actual_jpeg), formats=["JPEG"])
        if actual_image.size != expected_image.size:
            return False
        block_means = [
            image.convert("L").reduce(JPEG_BLOCK_SIZE_PX) for image in (expected_image, actual_image)
        ]
    except DECODING_ERRORS:
        return False
    return bool(np.asarray(ImageChops.difference(*block_means)).max() <= MAX_BLOCK_BRIGHTNESS_DIFFERENCE)


def has_ink(image: Image.Image) -> bool:
    """Return whether anything is drawn on the background, whatever the background's colour is."""
    brightness = np.asarray(image.convert("L"), dtype=np.int16)
    is_ink = np.abs(brightness - int(np.median(brightness))) >= MIN_INK_BRIGHTNESS_DIFFERENCE
    return bool(np.count_nonzero(is_ink) >= MIN_INK_PIXEL_COUNT)
