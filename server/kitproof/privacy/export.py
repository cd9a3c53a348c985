"""Streams everything held about a user as one JSON object, with a row on each line."""

from collections.abc import Iterator
from itertools import islice
from typing import Any

from django.db.models import F
from django.utils import timezone

from kitproof.accounts.models import User
from kitproof.core.json_codec import encode_json
from kitproof.core.naming import convert_to_camel_case
from kitproof.entities.declarations import get_entity_declarations
from kitproof.entities.personal_data import ExportSection, match_any_column
from kitproof.writes.transaction import begin_write

ROWS_PER_CHUNK = 500
ACCOUNT_SECTION = ExportSection(
    model=User,
    build_filter=match_any_column("id"),
    ordering="id",
    excluded_columns=["password"],
    extra_columns={"organisation_name": "organisation__name"},
)


def export_personal_data(*, actor: User, user: User) -> Iterator[bytes]:
    with begin_write(actor) as write:
        write.audit_action(user, "data_exported")
    return encode_export(user)


def list_export_sections() -> list[tuple[str, ExportSection]]:
    declarations = get_entity_declarations().values()
    return [item for declaration in declarations for item in declaration.export_sections.items()]


def encode_export(user: User) -> Iterator[bytes]:
    [account] = read_rows(ACCOUNT_SECTION, user)
    yield b'{"exportedAt":%b,\n"user":%b' % (encode_json(timezone.now()), encode_json(account))
    for name, section in list_export_sections():
        yield b",\n%b:[" % encode_json(name)
        rows = read_rows(section, user)
        separator = b"\n"
        while chunk := b",\n".join(map(encode_json, islice(rows, ROWS_PER_CHUNK))):
            yield separator + chunk
            separator = b",\n"
        yield b"]"
    yield b"}\n"


def read_rows(section: ExportSection, user: User) -> Iterator[dict[str, Any]]:
    rows = section.model._default_manager.filter(section.build_filter(user)).order_by(section.ordering)
    extra_columns = {name: F(lookup) for name, lookup in section.extra_columns.items()}
    for row in rows.values(*list_columns(section), **extra_columns).iterator(ROWS_PER_CHUNK):
        for name, convert_value in section.converters.items():
            row[name] = convert_value(row[name])
        yield {convert_to_camel_case(name): value for name, value in row.items()}


def list_columns(section: ExportSection) -> list[str]:
    names = section.columns or [
        field.attname for field in section.model._meta.concrete_fields if not field.generated
    ]
    return [name for name in names if name not in ("organisation_id", *section.excluded_columns)]
