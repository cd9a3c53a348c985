"""Matches a file's headers to an importer's fields."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property

from kitproof.core.errors import RequestError

# The column index of each field that has a column, by field name.
ColumnMapping = dict[str, int]

HEADER_NOISE_PATTERN = re.compile(r"\([^()]*\)|[\W_]")


@dataclass(frozen=True)
class Field:
    name: str
    # In order of preference, for a file that has several of them.
    headers: tuple[str, ...]

    @cached_property
    def header_keys(self) -> list[str]:
        return [build_header_key(header) for header in self.headers]


def build_header_key(header: str) -> str:
    """Drop letter case, punctuation and a note in brackets: "Start_Date (UK)" becomes "startdate"."""
    return HEADER_NOISE_PATTERN.sub("", header).casefold()


def match_columns(headers: Sequence[str], fields: Sequence[Field]) -> ColumnMapping:
    keys = [build_header_key(header) for header in headers]
    mapping = {}
    for field in fields:
        if key := next((key for key in field.header_keys if key in keys), None):
            mapping[field.name] = keys.index(key)
    return mapping


def build_column_mapping(
    headers: Sequence[str], fields: Sequence[Field], overrides: Mapping[str, int | str | None]
) -> ColumnMapping:
    """`overrides` gives a field a column index, a header, or None for no column."""
    if unknown_names := overrides.keys() - {field.name for field in fields}:
        raise build_mapping_error(f"columnMapping has unknown fields: {sorted(unknown_names)}.")
    chosen_indexes = {
        name: get_column_index(headers, column) for name, column in overrides.items() if column is not None
    }
    matched_indexes = {
        name: index
        for name, index in match_columns(headers, fields).items()
        if name not in overrides and index not in chosen_indexes.values()
    }
    return matched_indexes | chosen_indexes


def get_column_index(headers: Sequence[str], column: int | str) -> int:
    if isinstance(column, int) and 0 <= column < len(headers):
        return column
    if column in headers:
        return headers.index(column)
    raise build_mapping_error(f"columnMapping names the column {column!r}, which file does not have.")


def build_mapping_error(message: str) -> RequestError:
    return RequestError("import_mapping_invalid", message, field_name="columnMapping")
