"""The `cursor` of a request lists one cursor for each scope. It is compact, since a user can have 104."""

import re
from dataclasses import dataclass
from uuid import UUID

# Part of every scope's digest. A delta pull omits unchanged rows, so increment this when the fields of a
# replicated entity change or a data migration rewrites its rows: every device then pulls in full.
PAYLOAD_VERSION = 2
CURSOR_PATTERN = re.compile(r"([0-9a-f]+)\.([0-9]{1,18})(?:\.([0-9]{1,3})(?:\.([0-9a-f]{32}))?)?")


@dataclass(frozen=True)
class SyncCursor:
    scope_digest: str
    version: int
    # During a full pull, the index in `SyncScope.entity_names` of the current entity, and its last id sent.
    snapshot_index: int | None = None
    snapshot_last_id: UUID | None = None


def encode_cursor(cursor: SyncCursor) -> str:
    last_id = cursor.snapshot_last_id.hex if cursor.snapshot_last_id else None
    parts = [cursor.scope_digest, cursor.version, cursor.snapshot_index, last_id]
    return ".".join(str(part) for part in parts if part is not None)


def encode_cursors(cursors: list[SyncCursor]) -> str:
    return ",".join(map(encode_cursor, cursors))


def decode_cursors(text: str) -> dict[str, SyncCursor]:
    """Return the cursors in `text` by `scope_digest`. A malformed one is omitted, causing a full pull."""
    cursors = {}
    for encoded_cursor in text.split(","):
        if match := CURSOR_PATTERN.fullmatch(encoded_cursor):
            digest, version, index, last_id = match.groups()
            cursors[digest] = SyncCursor(
                digest, int(version), int(index) if index else None, UUID(last_id) if last_id else None
            )
    return cursors
