from datetime import datetime

import orjson

from kitproof.accounts.models import User
from kitproof.audit_chain.models import AuditPayload
from kitproof.core.roles import Role


def was_demoted_since(user: User, since: datetime) -> bool:
    """Return whether the audit trail shows the Staff member `user` with a higher role after `since`."""
    contents = AuditPayload.unscoped.filter(
        entry__entity=user.entity_name, entry__entity_id=user.id, entry__at__gte=since
    ).values_list("content", flat=True)
    previous_values = (orjson.loads(content)["before"] or {} for content in contents)
    return any(values.get("role") in (Role.SUPERVISOR, Role.ADMIN) for values in previous_values)
