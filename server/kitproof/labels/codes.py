"""The QR code on an asset's label. It holds the link to the label page."""

import re
from uuid import UUID

import zxingcpp
from django.conf import settings
from django.urls import reverse
from PIL import Image, ImageOps

# The host is ignored, so that printed labels survive a change of PUBLIC_URL.
ASSET_LINK_PATTERN = re.compile(
    r"(?:kitproof://assets|https?://\S+/a)/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/?"
)

# Level Q still reads with a quarter of the code scuffed or dirty.
ERROR_CORRECTION_LEVEL = "Q"


def render_label_code(asset_id: UUID, *, module_size_px: int) -> Image.Image:
    """Return the code and its quiet zone as a 1-bit image."""
    link = settings.PUBLIC_URL + reverse("label-page", args=[asset_id])
    barcode = zxingcpp.create_barcode(link, zxingcpp.BarcodeFormat.QRCode, ec_level=ERROR_CORRECTION_LEVEL)
    code = Image.fromarray(zxingcpp.write_barcode_to_image(barcode)).convert("1")
    return ImageOps.scale(code, module_size_px, Image.Resampling.NEAREST)


def parse_label_asset_id(code: str) -> UUID | None:
    match = ASSET_LINK_PATTERN.fullmatch(code.lower())
    return UUID(match[1]) if match else None
