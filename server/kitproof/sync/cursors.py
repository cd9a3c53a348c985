from dataclasses import asdict, dataclass

from django.core import signing

SIGNING_SALT = "kitproof.sync.cursor"
# Part of every scope. A delta pull omits unchanged rows, so increment this when the fields of a
# replicated entity change or a data migration rewrites its rows: every device then pulls in full.
PAYLOAD_VERSION = 2


@dataclass(frozen=True)
class SyncCursor:
    # Digest of everything that defines the working set. A different scope requires a full pull.
    scope: str
    version: int
    # During a full pull, the entity being sent and the last id sent of it.
    snapshot_entity: str | None = None
    snapshot_last_id: str | None = None


def encode_cursor(cursor: SyncCursor) -> str:
    return signing.Signer(salt=SIGNING_SALT).sign_object(asdict(cursor))


def decode_cursor(encoded_cursor: str) -> SyncCursor | None:
    """Return None for a cursor that this server did not sign, as after a change of SECRET_KEY."""
    try:
        return SyncCursor(**signing.Signer(salt=SIGNING_SALT).unsign_object(encoded_cursor))
    except signing.BadSignature:
        return None
