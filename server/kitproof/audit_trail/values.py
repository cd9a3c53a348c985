"""The label and kind of each value in an audit payload."""

from functools import cache

from kitproof.audit_trail.sentences import split_identifier
from kitproof.entities.audit_values import (
    AuditValue,
    ChoiceValue,
    DateValue,
    InstantValue,
    PhotosValue,
    ReferenceValue,
)
from kitproof.entities.declarations import get_audit_rules

# Keys that have the same meaning in every entity. An entity's `AuditRules.values` take precedence.
COMMON_VALUES: dict[str, AuditValue | None] = {
    "createdAt": None,
    "endDate": DateValue("To"),
    "flags": ChoiceValue("Review flags"),
    "photoKeys": PhotosValue("Photos"),
    "siteId": ReferenceValue("Site", "site"),
    "startDate": DateValue("From"),
    "status": ChoiceValue("Status"),
    "teamId": ReferenceValue("Team", "team"),
    "templateId": ReferenceValue("Template", "template"),
    "userId": ReferenceValue("Person", "user"),
}
HIDDEN_KEY_SUFFIXES = ("Id", "Ids", "Key", "Keys")


@cache
def get_audit_value(entity: str, key: str) -> AuditValue | None:
    """Return None for a hidden `key`. An undeclared key is its own label."""
    declared_values = {**COMMON_VALUES, **get_audit_rules()[entity].values}
    if key in declared_values:
        return declared_values[key]
    if key.endswith(HIDDEN_KEY_SUFFIXES):
        return None
    label = split_identifier(key.removesuffix("At")).capitalize()
    return InstantValue(label) if key.endswith("At") else AuditValue(label)
