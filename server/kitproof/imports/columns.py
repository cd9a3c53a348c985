"""Applies a user's choice of columns over the matched ones."""

from collections.abc import Mapping, Sequence
from typing import Any, TypeVar

from kitproof.core.errors import RequestError
from kitproof.imports.fields import IGNORED, Field

# The column indexes of each field that has any, by field name.
ColumnMapping = dict[str, list[int]]
# An index or a header digest.
Column = TypeVar("Column", bound=int | str)


def override_columns(
    mapping: Mapping[str, list[Column]], overrides: Mapping[str, list[Column]], fields: Sequence[Field]
) -> dict[str, list[Column]]:
    """A column in `overrides` leaves its field. A repeatable field keeps its other columns."""
    moved_columns = {column for columns in overrides.values() for column in columns}
    result: dict[str, list[Column]] = {}
    for field in fields:
        kept_columns = [column for column in mapping.get(field.name, []) if column not in moved_columns]
        new_columns = overrides.get(field.name, [])
        columns = (
            sorted({*kept_columns, *new_columns}) if field.is_repeatable else new_columns or kept_columns
        )
        if columns:
            result[field.name] = columns
    return result


def parse_overrides(
    column_mapping: Mapping[str, Any], headers: Sequence[str], fields: Sequence[Field], matched: ColumnMapping
) -> ColumnMapping:
    """Parse the `columnMapping` of a request. None leaves out the columns that the field has in `matched`."""
    fields_by_name = {field.name: field for field in fields}
    if unknown_names := column_mapping.keys() - fields_by_name.keys():
        raise build_mapping_error(f"columnMapping has unknown fields: {sorted(unknown_names)}.")
    overrides = {}
    for name, value in column_mapping.items():
        if value is not None:
            columns = value if isinstance(value, list) and fields_by_name[name].is_repeatable else [value]
            overrides[name] = [get_column_index(headers, column) for column in columns]
    released_indexes = {
        index for name in column_mapping.keys() - overrides for index in matched.get(name, [])
    }
    for index in released_indexes.difference(*overrides.values()):
        overrides.setdefault(IGNORED.name, []).append(index)
    return overrides


def get_column_index(headers: Sequence[str], column: Any) -> int:
    if isinstance(column, int) and 0 <= column < len(headers):
        return column
    if column in headers:
        return headers.index(column)
    raise build_mapping_error(f"columnMapping names the column {column!r}, which file does not have.")


def build_mapping_error(message: str) -> RequestError:
    return RequestError("import_mapping_invalid", message, field_name="columnMapping")
