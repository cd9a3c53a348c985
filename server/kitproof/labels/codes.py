"""The QR code on an asset's label. It holds the link that opens the asset in the app."""

import math
import re
from uuid import UUID

import zxingcpp
from PIL import Image, ImageOps

ASSET_LINK_PREFIX = "kitproof://assets/"
ASSET_LINK_PATTERN = re.compile(ASSET_LINK_PREFIX + r"([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})")

# Level Q still reads with a quarter of the code scuffed or dirty.
ERROR_CORRECTION_LEVEL = "Q"


def render_label_code(asset_id: UUID, *, module_size_px: int) -> Image.Image:
    """Return the code and its quiet zone as a 1-bit image."""
    barcode = zxingcpp.create_barcode(
        f"{ASSET_LINK_PREFIX}{asset_id}", zxingcpp.BarcodeFormat.QRCode, ec_level=ERROR_CORRECTION_LEVEL
    )
    code = Image.fromarray(zxingcpp.write_barcode_to_image(barcode)).convert("1")
    return ImageOps.scale(code, module_size_px, Image.Resampling.NEAREST)


def read_labelled_asset_ids(image: Image.Image) -> list[UUID]:
    """Return the ids on the labels in `image`, nearest to its centre first."""

    def measure_centre_distance(barcode: zxingcpp.Barcode) -> float:
        start, end = barcode.position.top_left, barcode.position.bottom_right
        return math.hypot(start.x + end.x - image.width, start.y + end.y - image.height) / 2

    formats = zxingcpp.BarcodeFormats(zxingcpp.BarcodeFormat.QRCode)
    barcodes = zxingcpp.read_barcodes(image.convert("L"), formats, try_invert=False)
    barcodes.sort(key=measure_centre_distance)
    matches = (ASSET_LINK_PATTERN.fullmatch(barcode.text) for barcode in barcodes)
    return list(dict.fromkeys(UUID(match[1]) for match in matches if match))
