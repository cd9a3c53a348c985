"""The before and after values of an audit payload, in users' words."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any, NamedTuple

from kitproof.audit_trail.fields import ValueType, get_field
from kitproof.audit_trail.names import REMOVED_NAME
from kitproof.checklists.formatting import describe_item
from kitproof.documents import formatting


class Change(NamedTuple):
    """`before` is None for a created record, and `after` for a deleted one. An empty value is ""."""

    label: str
    before: str | None
    after: str | None

    def __str__(self) -> str:
        if self.before and self.after is not None:
            return f"{self.label}: {self.before} → {self.after or 'None'}"
        return f"{self.label}: {self.after or self.before}"


def describe_plain_value(value: Any) -> str:
    match value:
        case bool():
            return "Yes" if value else "No"
        case int() | float():
            return formatting.format_number(round(value, 6))
        case list():
            return ", ".join(filter(None, map(describe_plain_value, value)))
        case dict():
            return ""
        case _:
            return str(value)


def convert_to_list(value: Any) -> list[Any]:
    return value if isinstance(value, list) else [value]


def remove_common_items(before: list[Any], after: list[Any]) -> tuple[list[Any], list[Any]]:
    """Return the template items that differ, or all of them if only their order changed."""
    removed_items = [item for item in before if item not in after]
    added_items = [item for item in after if item not in before]
    return (removed_items, added_items) if removed_items or added_items else (before, after)


@dataclass(frozen=True)
class ChangeFormatter:
    names_by_id: Mapping[str, str]
    time_zone: str

    def list_changes(self, before: dict[str, Any] | None, after: dict[str, Any] | None) -> list[Change]:
        is_update = before is not None and after is not None
        changes = []
        for key, value in (after or before or {}).items():
            field = get_field(key)
            # A created or deleted record would otherwise list "No" for each flag that was never set.
            if field is None or (value is False and not is_update):
                continue
            label, value_type = field
            old_value, new_value = (before or {}).get(key), (after or {}).get(key)
            if value_type is ValueType.ITEMS and old_value and new_value:
                old_value, new_value = remove_common_items(old_value, new_value)
            old_text = None if before is None else self.describe_value(old_value, value_type)
            new_text = None if after is None else self.describe_value(new_value, value_type)
            if old_text or new_text:
                changes.append(Change(label, old_text, new_text))
        return changes

    def describe_value(self, value: Any, value_type: ValueType) -> str:
        if value in (None, "", []):
            return ""
        if value_type is ValueType.REFERENCE:
            return ", ".join(self.names_by_id.get(row_id, REMOVED_NAME) for row_id in convert_to_list(value))
        if value_type is ValueType.INSTANT:
            return formatting.format_instant(datetime.fromisoformat(value), self.time_zone)
        return FORMATTERS[value_type](value)


FORMATTERS: dict[ValueType, Callable[[Any], str]] = {
    ValueType.PLAIN: describe_plain_value,
    ValueType.CHOICE: lambda value: formatting.describe_choices(convert_to_list(value)),
    ValueType.DATE: lambda text: formatting.format_date(date.fromisoformat(text)),
    ValueType.METRES: lambda metres: formatting.format_number(round(metres), "m"),
    ValueType.SCORE: formatting.describe_score,
    ValueType.CONDITION: lambda condition: formatting.describe_score(condition["score"]),
    ValueType.PHOTOS: lambda keys: formatting.describe_count(len(keys), "photo"),
    ValueType.ITEMS: lambda items: "; ".join(map(describe_item, items)),
    ValueType.EXTENSIONS: lambda extensions: extensions[-1]["reason"],
    ValueType.LENGTH: lambda values: formatting.format_number(len(values)),
}
