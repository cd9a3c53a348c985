"""The hash format of the audit chain. Changing it invalidates every stored chain."""

from datetime import UTC
from hashlib import sha256

from django.db.models import Func, TextField

from kitproof.audit_chain.models import AuditEntry

# The header is these fields, `at` and `payload_digest`, joined with "|". Null is the empty string.
LEADING_FIELD_NAMES = [
    "id",
    "organisation_id",
    "sequence",
    "actor_id",
    "entity",
    "entity_id",
    "action",
    "asset_id",
    "site_id",
]
ISO_TIME_TEMPLATE = """to_char(%(expressions)s AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"+00:00"')"""
# `format_header` in SQL, which spares verification from parsing each value and formatting it again.
HEADER_EXPRESSION = Func(
    *LEADING_FIELD_NAMES,
    Func("at", template=ISO_TIME_TEMPLATE),
    "payload_digest",
    function="concat",
    arg_joiner=", '|', ",
    output_field=TextField(),
)


def format_header(entry: AuditEntry) -> str:
    values = [getattr(entry, name) for name in LEADING_FIELD_NAMES]
    values += [entry.at.astimezone(UTC).isoformat(timespec="microseconds"), entry.payload_digest]
    return "|".join(["" if value is None else str(value) for value in values])


def compute_link_hash(previous_hash: str, header: str) -> str:
    return sha256(f"{previous_hash}|{header}".encode()).hexdigest()


def compute_entry_hash(previous_hash: str, entry: AuditEntry) -> str:
    return compute_link_hash(previous_hash, format_header(entry))


def compute_payload_digest(salt: str, content: str) -> str:
    return sha256(f"{salt}{content}".encode()).hexdigest()
