"""Who sees an entity's audit entries, and how they are worded."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any

from django.db.models import Expression

from kitproof.core.roles import Role
from kitproof.entities.audit_values import AuditValue


@dataclass(frozen=True, kw_only=True)
class AuditRules:
    # None hides the entries from every role. Verification still covers them.
    minimum_role: Role | None
    admin_only_actions: Sequence[str] = ()
    # Staff see neither these payload keys nor the actors of these actions.
    supervisor_only_keys: Sequence[str] = ()
    private_actor_actions: Sequence[str] = ()

    # A secondary entry only accompanies another entry about the same event.
    is_secondary: bool = False
    secondary_actions: Sequence[str] = ()

    # Kitproof performs these actions. The entry's actor only caused them.
    automatic_actions: Sequence[str] = ()
    # A user can request these. They are automatic in a write whose first entry is about another entity.
    cascading_actions: Sequence[str] = ()

    # Phrases may contain `{asset}` and `{name}`, which is the value of `name_expression`.
    record_phrase: str
    name_expression: str | Expression | None = None
    # These may also contain `{record}`. An action without a phrase is its own verb.
    action_phrases: Mapping[str, str] = field(default_factory=dict)
    # By action. Completes "… after Sam Patel" in the automatic entries of a write that the action begins.
    cause_phrases: Mapping[str, str] = field(default_factory=dict)
    # Returns the key in `action_phrases` for an action and its payload, which has `before` and `after`.
    get_phrase_key: Callable[[str, Mapping[str, Any]], str] = lambda action, payload: action
    # By payload key. None hides the value.
    values: Mapping[str, AuditValue | None] = field(default_factory=dict)
