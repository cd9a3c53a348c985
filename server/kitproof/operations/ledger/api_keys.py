"""A key that is newer than the backup is lost, and an Admin makes another."""

from django.db.models import Q

from kitproof.api_keys.models import ApiKey
from kitproof.operations.ledger.base import LedgerKind
from kitproof.writes.transaction import Write


def replay_revocation(write: Write, recorded: ApiKey, restored: ApiKey | None) -> None:
    if restored and restored.revoked_at is None:
        write.update_row(
            restored, action="revoked", revoked_at=recorded.revoked_at, revoked_by_id=recorded.revoked_by_id
        )


REVOKED_API_KEY = LedgerKind(
    name="revoked_api_key",
    model=ApiKey,
    condition=Q(revoked_at__isnull=False),
    field_names=["revoked_at", "revoked_by_id"],
    replay_row=replay_revocation,
)
