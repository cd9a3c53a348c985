"""The kinds of value in an audit payload, each with its text for users."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any

from kitproof.core.models import PhotoRefusalReason
from kitproof.documents import formatting

REMOVED_NAME = "(no longer on record)"


@dataclass(frozen=True)
class ValueContext:
    names_by_id: Mapping[str, str]
    time_zone: str

    def get_name(self, row_id: str) -> str:
        return self.names_by_id.get(row_id, REMOVED_NAME)


def convert_to_list(value: Any) -> list[Any]:
    return value if isinstance(value, list) else [value]


@dataclass(frozen=True)
class AuditValue:
    """Text, a number, a boolean, or a list of them."""

    label: str

    def describe_value(self, value: Any, context: ValueContext) -> str:
        match value:
            case bool():
                return "Yes" if value else "No"
            case int() | float():
                return formatting.format_number(round(value, 6))
            case list():
                return ", ".join(filter(None, (self.describe_value(item, context) for item in value)))
            case dict():
                return ""
            case _:
                return str(value)

    def select_difference(self, before: Any, after: Any) -> tuple[Any, Any]:
        """Return the parts of a changed value that are shown."""
        return before, after

    def describe_difference(self, before: Any, after: Any) -> str:
        """Say how two values differ for which `describe_value` returns the same text."""
        if not isinstance(after, list):
            return "changed"
        added_count = sum(item not in before for item in after)
        if added_count == 0:
            return "reordered"
        return f"{added_count:,} {'replaced' if len(after) == len(before) else 'added'}"


@dataclass(frozen=True)
class FormattedValue(AuditValue):
    format_value: Callable[[Any], str]

    def describe_value(self, value: Any, context: ValueContext) -> str:
        return self.format_value(value)


@dataclass(frozen=True)
class ReferenceValue(AuditValue):
    """One id, or a list of ids, of an entity that has a `name_expression`."""

    entity_name: str

    def list_ids(self, value: Any) -> list[str]:
        return convert_to_list(value)

    def describe_value(self, value: Any, context: ValueContext) -> str:
        return ", ".join(map(context.get_name, self.list_ids(value)))


class ChoiceValue(AuditValue):
    def describe_value(self, value: Any, context: ValueContext) -> str:
        return formatting.describe_choices(convert_to_list(value))


class InstantValue(AuditValue):
    def describe_value(self, value: Any, context: ValueContext) -> str:
        return formatting.format_instant(datetime.fromisoformat(value), context.time_zone)


class DateValue(AuditValue):
    def describe_value(self, value: Any, context: ValueContext) -> str:
        return formatting.format_date(date.fromisoformat(value))


class MetresValue(AuditValue):
    def describe_value(self, value: Any, context: ValueContext) -> str:
        return formatting.format_number(round(value), "m")


class ConditionValue(AuditValue):
    def describe_value(self, value: Any, context: ValueContext) -> str:
        score, reason = formatting.describe_score(value["score"]), value.get("refusalReason")
        return f"{score}. {PhotoRefusalReason(reason).label}" if reason else score


class PhotosValue(AuditValue):
    def describe_value(self, value: Any, context: ValueContext) -> str:
        return formatting.describe_count(len(value), "photo")


class LengthValue(AuditValue):
    def describe_value(self, value: Any, context: ValueContext) -> str:
        return formatting.format_number(len(value))
