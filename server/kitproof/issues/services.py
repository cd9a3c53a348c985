from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4, uuid5

from kitproof.accounts.models import User
from kitproof.assets.flags import compute_record_flags
from kitproof.assets.models import Asset
from kitproof.assets.schedules import require_reinspection
from kitproof.assets.status import register_history
from kitproof.assets.timed_blocks import is_issue_blocking
from kitproof.assignments.recurring import reconcile_assignments
from kitproof.core.errors import ConflictError
from kitproof.inspections.models import Inspection
from kitproof.issues.messages import notify_supervisors
from kitproof.issues.models import Issue, IssueStatus, Severity
from kitproof.issues.summaries import refresh_issue_summaries
from kitproof.media.documents import link_documents
from kitproof.media.models import MediaKind
from kitproof.media.services import link_media
from kitproof.notifications.inbox import dismiss_notifications
from kitproof.writes.transaction import Write, begin_write

UNSERVICEABLE_DESCRIPTION = "Condition scored 1 of 5, Unserviceable"


def derive_blocking_issue_id(record_id: UUID) -> UUID:
    """Return the id of the blocking issue that the inspection, loan or return `record_id` opens."""
    return uuid5(record_id, "blocking_issue")


def find_replayed_issue(asset: Asset, issue_id: UUID) -> Issue | None:
    """After a restore from a backup, a blocking issue exists before a device resends its record."""
    return Issue.unscoped.filter(pk=issue_id, asset=asset, is_blocking=True).first()


def open_issue(
    write: Write,
    *,
    asset: Asset,
    author: User,
    severity: str,
    description: str,
    photo_keys: Sequence[UUID],
    reported_at: datetime,
    recorded_offline: bool,
    issue_id: UUID | None = None,
    inspection: Inspection | None = None,
    item_id: UUID | None = None,
    failed_item_labels: Sequence[str] = (),
) -> Issue:
    """Store an issue for `asset`, which was read under the lock, and notify the Supervisors.

    Critical severity blocks the asset. The caller must then also call `loans.effects.warn_borrowers`.
    """
    issue = Issue(
        id=issue_id or uuid4(),
        organisation_id=write.organisation_id,
        asset=asset,
        site_id=asset.site_id,
        author=author,
        inspection=inspection,
        item_id=item_id,
        severity=severity,
        is_blocking=severity == Severity.CRITICAL,
        description=description,
        photo_keys=list(photo_keys),
        reported_at=min(reported_at, write.now),
        received_at=write.now,
        recorded_offline=recorded_offline,
        flags=compute_record_flags(asset, device_time=reported_at, received_at=write.now),
    )
    write.create_row(issue)
    link_media(write, issue, issue.photo_keys, author=author, kind=MediaKind.EVIDENCE, field_name="photoKeys")
    register_history(write, asset)
    refresh_issue_summaries(write, [asset])
    if issue.is_blocking:
        reconcile_assignments(write, [asset])
    notify_supervisors(write, [issue], failed_item_labels=failed_item_labels)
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


def resolve_issue(
    *,
    actor: User,
    issue: Issue,
    note: str,
    photo_keys: Sequence[UUID] = (),
    repaired_by: str = "",
    repair_cost_pence: int | None = None,
    job_sheet_keys: Sequence[UUID] = (),
) -> Issue:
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
            repaired_by=repaired_by,
            repair_cost_pence=repair_cost_pence,
            job_sheet_keys=list(job_sheet_keys),
        )
        link_documents(write, {issue: job_sheet_keys}, field_name="jobSheetKeys", is_shared=False)
        link_media(write, issue, photo_keys, author=actor, kind=MediaKind.EVIDENCE, field_name="photoKeys")
        dismiss_notifications(write, [issue.id])
        asset = issue.asset
        had_blocking_issue = has_blocking_issue(asset, write.now)
        refresh_issue_summaries(write, [asset])
        if had_blocking_issue and not has_blocking_issue(asset, write.now):
            require_reinspection(write, asset, returned_at=write.now)
            reconcile_assignments(write, [asset])
    return issue


def has_blocking_issue(asset: Asset, at: datetime) -> bool:
    return any(is_issue_blocking(summary, at) for summary in asset.open_issue_summaries)


def reload_unresolved_issue(write: Write, issue: Issue) -> Issue:
    issue = write.reload_row(issue)
    if issue.status == IssueStatus.RESOLVED:
        raise ConflictError("issue_already_resolved", f"Issue {issue.id} is already resolved.")
    return issue
