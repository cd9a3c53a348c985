"""The notifications about issues."""

from collections.abc import Sequence

from django.utils.text import Truncator

from kitproof.accounts.selectors import get_supervisor_ids
from kitproof.issues.models import Issue
from kitproof.notifications.models import NotificationKind
from kitproof.notifications.services import Message, send_notifications
from kitproof.writes.transaction import Write

MAX_CAUSE_LENGTH = 160


def notify_supervisors(
    write: Write, issues: Sequence[Issue], *, failed_item_labels: Sequence[str] = ()
) -> None:
    supervisor_ids = set(get_supervisor_ids(write.organisation_id))
    messages = [
        Message(
            recipient_ids=supervisor_ids - {issue.author_id},
            kind=NotificationKind.ISSUE,
            subject=issue,
            topic="opened",
            title=f"{'Out of service' if issue.is_blocking else 'Issue reported'}: {issue.asset.name}",
            body=f"{issue.asset.asset_tag} · {describe_cause(issue, failed_item_labels)}",
            is_urgent=issue.is_blocking,
        )
        for issue in issues
    ]
    send_notifications(write, messages)


def notify_of_missed_repair_dates(write: Write, issues: Sequence[Issue]) -> None:
    supervisor_ids = get_supervisor_ids(write.organisation_id)
    messages = [
        Message(
            recipient_ids=supervisor_ids,
            kind=NotificationKind.ISSUE,
            subject=issue,
            topic="repair_overdue",
            title=f"Out of service: {issue.asset.name}",
            body=f"{issue.asset.asset_tag} · A defect was not repaired by the examiner's date",
            is_urgent=True,
        )
        for issue in issues
    ]
    send_notifications(write, messages)


def describe_cause(issue: Issue, failed_item_labels: Sequence[str]) -> str:
    """`issue.description` is not used, because free text can name a user."""
    if failed_item_labels:
        return Truncator(f"Failed: {', '.join(failed_item_labels)}").chars(MAX_CAUSE_LENGTH)
    return f"{issue.get_severity_display()} severity"
