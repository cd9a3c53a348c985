"""Recalls and stores an organisation's column and value mappings."""

import re
from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from hashlib import sha256
from typing import Any, Self
from uuid import UUID

from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.core.naming import build_name_key
from kitproof.imports.columns import ColumnMapping, override_columns
from kitproof.imports.fields import Field
from kitproof.imports.headers import compute_header_digest
from kitproof.imports.models import ImportMapping
from kitproof.imports.problems import MAX_LISTED_COUNT
from kitproof.imports.tables import Table
from kitproof.writes.transaction import Write

MAX_RECALLED_COUNT = 100
# "Yes" is usable under "In service?" and unusable under "Faulty?", and scales run in either direction.
HEADER_DEPENDENT_VALUE_PATTERN = re.compile(r"yes|no|true|false|none|.|[\d\W]+")


@dataclass(frozen=True)
class Mappings:
    columns: ColumnMapping = field(default_factory=dict)
    # As in `ImportMapping`.
    status_meanings: dict[str, str] = field(default_factory=dict)
    site_ids: dict[str, str | None] = field(default_factory=dict)

    def apply_overrides(self, overrides: Self, fields: Sequence[Field]) -> "Mappings":
        return Mappings(
            override_columns(self.columns, overrides.columns, fields),
            self.status_meanings | overrides.status_meanings,
            self.site_ids | overrides.site_ids,
        )


def build_value_key(text: str) -> str:
    return build_name_key(text[:MAX_NAME_LENGTH])


def compute_value_digest(text: str) -> str:
    return sha256(build_value_key(text).encode()).hexdigest()


def count_distinct_values(texts: Iterable[str]) -> list[tuple[str, int]]:
    """Return the first spelling and the count of each value key, the most frequent first."""
    spellings: dict[str, str] = {}
    counts = Counter(spellings.setdefault(build_value_key(text), text[:MAX_NAME_LENGTH]) for text in texts)
    return counts.most_common(MAX_LISTED_COUNT)


def load_stored_mappings(organisation_id: UUID, kind: str) -> list[ImportMapping]:
    """Return the most recent ones, oldest first."""
    rows = ImportMapping.get_organisation_rows(organisation_id).filter(kind=kind)
    return list(rows.order_by("-updated_at")[:MAX_RECALLED_COUNT])[::-1]


def list_mapped_digests(stored_mappings: list[ImportMapping], column_mapping: Mapping[str, Any]) -> set[str]:
    """Return the digests of the headers that this request or an earlier one has mapped."""
    return {
        compute_header_digest(header) for header in column_mapping.values() if isinstance(header, str)
    }.union(*(digests for stored in stored_mappings for digests in stored.column_digests.values()))


def recall_mappings(stored_mappings: list[ImportMapping], table: Table) -> Mappings:
    """Apply `stored_mappings` over the matched columns of `table`.

    A choice made for a file with mostly other headers replaces no match. The meaning of a value that
    depends on its header applies only if `table` has no new header.
    """
    digests = list_header_digests(table)
    mappings = Mappings(table.column_mapping)
    for stored in stored_mappings:
        columns = {
            name: [digests.index(digest) for digest in column_digests if digest in digests]
            for name, column_digests in stored.column_digests.items()
        }
        meanings = stored.status_meanings
        if not has_similar_headers(stored, digests):
            columns = exclude_matched_columns(columns, table)
        if not set(digests).issubset(stored.header_digests):
            meanings = {
                key: meanings[key] for key in meanings if not HEADER_DEPENDENT_VALUE_PATTERN.fullmatch(key)
            }
        mappings = mappings.apply_overrides(Mappings(columns, meanings, stored.site_ids), table.fields)
    return mappings


def list_header_digests(table: Table) -> list[str]:
    """A blank or repeated header identifies no column, so it has a blank digest."""
    digests = [compute_header_digest(header) if header else "" for header in table.header.cells]
    return [digest if digests.count(digest) == 1 else "" for digest in digests]


def has_similar_headers(stored: ImportMapping, digests: list[str]) -> bool:
    """True if the files share more than half of the headers of each."""
    shared_digests = set(filter(None, digests)).intersection(stored.header_digests)
    return 2 * len(shared_digests) > max(len(set(digests)), len(stored.header_digests))


def exclude_matched_columns(columns: ColumnMapping, table: Table) -> ColumnMapping:
    matched_indexes = {index for indexes in table.column_mapping.values() for index in indexes}
    return {
        field.name: [index for index in columns.get(field.name, []) if index not in matched_indexes]
        for field in table.fields
        if field.is_repeatable or field.name not in table.column_mapping
    }


def store_mappings(write: Write, kind: str, table: Table, chosen: Mappings) -> None:
    digests = list_header_digests(table)
    identity = {
        "organisation_id": write.organisation_id,
        "kind": kind,
        "header_digests": sorted(set(digests)),
    }
    stored = ImportMapping.unscoped.filter(**identity).first()
    previous = stored or ImportMapping()
    column_digests = {
        name: [digests[index] for index in indexes if digests[index]]
        for name, indexes in chosen.columns.items()
    }
    values: dict[str, Any] = {
        "column_digests": override_columns(previous.column_digests, column_digests, table.fields),
        "status_meanings": previous.status_meanings | chosen.status_meanings,
        "site_ids": previous.site_ids | chosen.site_ids,
        "updated_at": write.now,
    }
    if stored:
        write.update_row(stored, **values)
    else:
        write.create_row(ImportMapping(**identity, **values))
