"""The before and after values of an audit payload, in users' words."""

from typing import Any, NamedTuple

from kitproof.audit_trail.values import get_audit_value
from kitproof.entities.audit_values import AuditValue, ValueContext


class Change(NamedTuple):
    """`before` is None for a created record, and `after` for a deleted one. An empty value is ""."""

    label: str
    before: str | None
    after: str | None

    def __str__(self) -> str:
        if self.before and self.after is not None:
            return f"{self.label}: {self.before} → {self.after or 'None'}"
        return f"{self.label}: {self.after or self.before}"


def list_changes(
    *, entity: str, before: dict[str, Any] | None, after: dict[str, Any] | None, context: ValueContext
) -> list[Change]:
    is_update = before is not None and after is not None
    changes = []
    for key, value in (after or before or {}).items():
        audit_value = get_audit_value(entity, key)
        # A created or deleted record would otherwise list "No" for each flag that was never set.
        if audit_value is None or (value is False and not is_update):
            continue
        old_value, new_value = (before or {}).get(key), (after or {}).get(key)
        if old_value and new_value:
            old_value, new_value = audit_value.select_difference(old_value, new_value)
        old_text = None if before is None else describe_optional_value(audit_value, old_value, context)
        new_text = None if after is None else describe_optional_value(audit_value, new_value, context)
        if old_text or new_text:
            changes.append(Change(audit_value.label, old_text, new_text))
    return changes


def describe_optional_value(audit_value: AuditValue, value: Any, context: ValueContext) -> str:
    return "" if value in (None, "", []) else audit_value.describe_value(value, context)
