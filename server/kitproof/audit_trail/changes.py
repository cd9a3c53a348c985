"""The before and after values of an audit payload, in users' words."""

from typing import Any, NamedTuple

from kitproof.audit_trail.values import get_audit_value
from kitproof.entities.audit_values import AuditValue, ValueContext

BLANK_TEXT = "None"


class Change(NamedTuple):
    """`before` is None for an added record or item, and `after` for a removed one. An empty value is ""."""

    label: str
    before: str | None
    after: str | None

    def __str__(self) -> str:
        if self.before is not None and self.after is not None:
            return f"{self.label}: {self.before or BLANK_TEXT} → {self.after or BLANK_TEXT}"
        return f"{self.label}: {self.after or self.before}"


def list_changes(
    *, entity: str, before: dict[str, Any] | None, after: dict[str, Any] | None, context: ValueContext
) -> list[Change]:
    changes = []
    for key, value in (after or before or {}).items():
        audit_value = get_audit_value(entity, key)
        if audit_value is None:
            continue
        if before is not None and after is not None:
            changes.append(build_update(audit_value, before.get(key), value, context))
        # A created or deleted record would otherwise list "No" for each flag that was never set.
        elif value is not False:
            text = describe_optional_value(audit_value, value, context)
            changes.append(
                Change(audit_value.label, None, text) if after else Change(audit_value.label, text, None)
            )
    return [change for change in changes if change.before or change.after]


def build_update(audit_value: AuditValue, old_value: Any, new_value: Any, context: ValueContext) -> Change:
    label = audit_value.label
    if old_value and new_value:
        old_value, new_value = audit_value.select_difference(old_value, new_value)
        if not old_value:
            return Change(f"{label} added", None, audit_value.describe_value(new_value, context))
        if not new_value:
            return Change(f"{label} removed", audit_value.describe_value(old_value, context), None)
    old_text = describe_optional_value(audit_value, old_value, context)
    new_text = describe_optional_value(audit_value, new_value, context)
    if new_text and new_text == old_text and new_value != old_value:
        new_text += f" ({audit_value.describe_difference(old_value, new_value)})"
    return Change(label, old_text, new_text)


def describe_optional_value(audit_value: AuditValue, value: Any, context: ValueContext) -> str:
    return "" if value in (None, "", []) else audit_value.describe_value(value, context)
