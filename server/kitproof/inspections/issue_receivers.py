"""Receivers of `issue_opened`, for an issue from a failed inspection or from a report."""

from typing import Any

from django.utils.text import Truncator

from kitproof.accounts.selectors import get_supervisor_ids
from kitproof.assignments.recurring import reconcile_assignments
from kitproof.issues.models import Issue
from kitproof.notifications.models import NotificationKind
from kitproof.notifications.services import Message, send_notifications
from kitproof.writes.transaction import Write

MAX_CAUSE_LENGTH = 160


def suspend_recurring_check(*, write: Write, issue: Issue, **kwargs: Any) -> None:
    if issue.is_blocking:
        reconcile_assignments(write, [issue.asset])


def notify_supervisors(*, write: Write, issue: Issue, **kwargs: Any) -> None:
    heading = "Out of service" if issue.is_blocking else "Issue reported"
    message = Message(
        recipient_ids=set(get_supervisor_ids(write.organisation_id)) - {issue.author_id},
        kind=NotificationKind.ISSUE,
        subject=issue,
        topic="opened",
        title=f"{heading}: {issue.asset.name}",
        body=f"{issue.asset.asset_tag} · {describe_cause(issue)}",
        is_urgent=issue.is_blocking,
    )
    send_notifications(write, [message])


def describe_cause(issue: Issue) -> str:
    """`issue.description` is not used, because free text can name a person."""
    if issue.inspection and issue.inspection.failed_item_labels:
        labels = ", ".join(issue.inspection.failed_item_labels)
        return Truncator(f"Failed: {labels}").chars(MAX_CAUSE_LENGTH)
    return f"{issue.get_severity_display()} severity"
