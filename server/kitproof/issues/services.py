from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.assets.flags import compute_record_flags
from kitproof.assets.models import Asset
from kitproof.assets.status import (
    has_unresolved_blocking_issue,
    refresh_asset_status,
    register_history,
    schedule_recheck,
)
from kitproof.core.errors import ConflictError
from kitproof.issues.models import Issue, IssueStatus, Severity
from kitproof.issues.signals import issue_opened
from kitproof.media.models import MediaKind
from kitproof.media.services import link_media
from kitproof.notifications.inbox import dismiss_notifications
from kitproof.writes.transaction import Write, begin_write

UNSERVICEABLE_DESCRIPTION = "Condition scored 1 of 5, Unserviceable"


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
        return open_issue(
            write,
            id=client_id,
            asset=write.reload_row(asset),
            author=actor,
            severity=severity,
            description=description,
            photo_keys=list(photo_keys),
            reported_at=reported_at or write.now,
            recorded_offline=recorded_offline,
        )


def open_issue(
    write: Write, *, asset: Asset, author: User, severity: str, reported_at: datetime, **fields: Any
) -> Issue:
    """Store an issue for `asset`, which was read under the lock. Critical severity blocks the asset."""
    issue = Issue(
        organisation_id=write.organisation_id,
        asset=asset,
        site_id=asset.site_id,
        author=author,
        severity=severity,
        is_blocking=severity == Severity.CRITICAL,
        reported_at=min(reported_at, write.now),
        received_at=write.now,
        flags=compute_record_flags(asset, device_time=reported_at, received_at=write.now),
        **fields,
    )
    write.create_row(issue)
    link_media(write, issue, issue.photo_keys, author=author, kind=MediaKind.EVIDENCE, field_name="photoKeys")
    register_history(write, asset)
    refresh_asset_status(write, asset)
    issue_opened.send(Issue, write=write, issue=issue)
    return issue


def acknowledge_issue(*, actor: User, issue: Issue) -> Issue:
    with begin_write(actor) as write:
        issue = reload_unresolved_issue(write, issue)
        if issue.status == IssueStatus.OPEN:
            write.update_row(
                issue,
                action="acknowledged",
                status=IssueStatus.ACKNOWLEDGED,
                acknowledged_by=actor,
                acknowledged_at=write.now,
            )
    return issue


def resolve_issue(*, actor: User, issue: Issue, note: str, photo_keys: Sequence[UUID] = ()) -> Issue:
    with begin_write(actor) as write:
        issue = reload_unresolved_issue(write, issue)
        write.update_row(
            issue,
            action="resolved",
            status=IssueStatus.RESOLVED,
            resolved_by=actor,
            resolved_at=write.now,
            resolution_note=note,
            resolution_photo_keys=list(photo_keys),
        )
        link_media(write, issue, photo_keys, author=actor, kind=MediaKind.EVIDENCE, field_name="photoKeys")
        refresh_asset_status(write, issue.asset)
        dismiss_notifications(write, [issue.id])
        if issue.is_blocking and not has_unresolved_blocking_issue(issue.asset):
            schedule_recheck(write, issue.asset)
    return issue


def reload_unresolved_issue(write: Write, issue: Issue) -> Issue:
    issue = write.reload_row(issue)
    if issue.status == IssueStatus.RESOLVED:
        raise ConflictError("issue_already_resolved", f"Issue {issue.id} is already resolved.")
    return issue
