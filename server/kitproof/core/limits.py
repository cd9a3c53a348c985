"""Request limits that several apps share."""

from datetime import UTC, datetime

MEGABYTE = 1024 * 1024

MAX_JSON_BODY_BYTES = 2 * MEGABYTE
MAX_MULTIPART_BODY_BYTES = 26 * MEGABYTE
MAX_JSON_DEPTH = 32

MAX_NAME_LENGTH = 120
MAX_TEXT_LENGTH = 2000
# The assets that one request edits, archives, moves or assigns.
MAX_BULK_ASSET_COUNT = 5000
MAX_PHOTO_COUNT = 10

MIN_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(2200, 1, 1, tzinfo=UTC)


def get_max_body_bytes(content_type: str) -> int:
    is_multipart = content_type.lower().startswith("multipart/form-data")
    return MAX_MULTIPART_BODY_BYTES if is_multipart else MAX_JSON_BODY_BYTES
