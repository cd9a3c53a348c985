from typing import Any

from kitproof.accounts.models import User
from kitproof.core.models import Entity
from kitproof.writes.transaction import begin_write


def audit_export(
    *, actor: User, row: Entity, action: str = "exported", values: dict[str, Any] | None = None
) -> None:
    """Record that `actor` took personal data about `row` out of Kitproof."""
    with begin_write(actor) as write:
        write.audit_action(row, action, after=values)
