"""Matches the codes in a photo to assets, by the rules of the app's `listAssetsByCode`."""

import math
import re
from uuid import UUID

import zxingcpp
from django.db.models import Q
from django.db.models.functions import Upper
from PIL import Image

from kitproof.assets.models import Asset
from kitproof.labels.codes import parse_label_asset_id

FORMAT_NAMES = ["QRCode", "DataMatrix", "Code128", "Code39", "EAN13", "EAN8"]
FORMATS = zxingcpp.BarcodeFormats([zxingcpp.BarcodeFormat[name] for name in FORMAT_NAMES])
# Each code costs one query.
MAX_CODE_COUNT = 10
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f]")
UPC_A_AS_EAN_13_PATTERN = re.compile(r"0\d{12}")


def find_coded_assets(organisation_id: UUID, image: Image.Image, *, limit: int) -> list[Asset]:
    """Return the assets of the codes in `image`, nearest to its centre first."""
    assets = [
        asset
        for code in read_codes(image)[:MAX_CODE_COUNT]
        for asset in list_assets_by_code(organisation_id, code, limit=limit)
    ]
    return list(dict.fromkeys(assets))[:limit]


def read_codes(image: Image.Image) -> list[str]:
    def measure_centre_distance(barcode: zxingcpp.Barcode) -> float:
        start, end = barcode.position.top_left, barcode.position.bottom_right
        return math.hypot(start.x + end.x - image.width, start.y + end.y - image.height) / 2

    barcodes = zxingcpp.read_barcodes(
        image.convert("L"), FORMATS, try_invert=False, text_mode=zxingcpp.TextMode.Plain
    )
    barcodes.sort(key=measure_centre_distance)
    codes = (CONTROL_CHARACTER_PATTERN.sub("", barcode.text).strip() for barcode in barcodes)
    return [code for code in dict.fromkeys(codes) if code]


def list_assets_by_code(organisation_id: UUID, code: str, *, limit: int) -> list[Asset]:
    """A deleted asset matches only its label, because its other codes can be reused."""
    assets = Asset.get_organisation_rows(organisation_id)
    if asset_id := parse_label_asset_id(code):
        return list(assets.filter(id=asset_id))
    variants = [code, code[1:]] if UPC_A_AS_EAN_13_PATTERN.fullmatch(code) else [code]
    upper_variants = [variant.upper() for variant in variants]
    matches = assets.alias(upper_tag=Upper("asset_tag"), upper_serial=Upper("serial")).filter(
        Q(barcodes__overlap=variants) | Q(upper_tag__in=upper_variants) | Q(upper_serial__in=upper_variants),
        deleted_at=None,
    )
    return list(matches.order_by("asset_tag")[:limit])
