"""Shared mode is a setting of the device. The server only records who changed it."""

from kitproof.accounts.models import User
from kitproof.writes.transaction import begin_write


def record_shared_mode(*, actor: User, is_enabled: bool) -> None:
    with begin_write(actor) as write:
        write.audit_action(actor, "shared_mode_enabled" if is_enabled else "shared_mode_disabled")
