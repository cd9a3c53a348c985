from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.assets.models import Asset
from kitproof.issues.models import Issue
from kitproof.issues.services import open_issue
from kitproof.loans.effects import warn_borrowers
from kitproof.writes.transaction import begin_write


def report_issue(
    *,
    actor: User,
    client_id: UUID,
    asset: Asset,
    severity: str,
    description: str,
    photo_keys: Sequence[UUID] = (),
    reported_at: datetime | None = None,
    recorded_offline: bool = False,
) -> Issue:
    with begin_write(actor) as write:
        issue = open_issue(
            write,
            issue_id=client_id,
            asset=write.reload_row(asset),
            author=actor,
            severity=severity,
            description=description,
            photo_keys=photo_keys,
            reported_at=reported_at or write.now,
            recorded_offline=recorded_offline,
        )
        if issue.is_blocking:
            warn_borrowers(write, [issue.asset], cause_id=issue.id)
    return issue
