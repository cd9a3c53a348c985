from typing import Any

from kitproof.accounts.models import User
from kitproof.api_keys.models import ApiKey
from kitproof.core.models import Entity
from kitproof.writes.transaction import begin_system_write, begin_write


def audit_export(
    *, actor: User, row: Entity, action: str = "exported", values: dict[str, Any] | None = None
) -> None:
    """Record that `actor` took personal data about `row` out of Kitproof."""
    with begin_write(actor) as write:
        write.audit_action(row, action, after=values)


def audit_api_key_export(*, api_key: ApiKey, values: dict[str, Any]) -> None:
    """The entry has no actor, because anyone who holds `api_key` may have made the request."""
    with begin_system_write(api_key.organisation_id) as write:
        write.audit_action(api_key, "report_exported", after=values)
        write.update_row(api_key, last_used_at=write.now)
