"""The notifications about assignments."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db.models import prefetch_related_objects

from kitproof.accounts.selectors import get_supervisor_ids
from kitproof.assignments.models import UNDATED_DUE_AT, Assignment
from kitproof.assignments.selectors import get_active_member_ids, get_assignee
from kitproof.core.times import format_local_time
from kitproof.documents.formatting import format_number
from kitproof.notifications.models import NotificationKind
from kitproof.notifications.services import Message, send_notifications
from kitproof.writes.transaction import Write

# Above this count, one assignee's assignments share a single notification.
MAX_SEPARATE_MESSAGE_COUNT = 20


@dataclass(frozen=True)
class MessageType:
    kind: NotificationKind
    heading: str
    # Follows a count, as in "25 checks overdue".
    summary: str
    is_routine: bool = False


ASSIGNED = MessageType(NotificationKind.ASSIGNMENT, "New check", "new checks")
RESCHEDULED = MessageType(NotificationKind.ASSIGNMENT, "Check rescheduled", "checks rescheduled")
RECURRED = MessageType(NotificationKind.ASSIGNMENT, "Next check", "checks scheduled", is_routine=True)
DUE_SOON = MessageType(NotificationKind.DUE_SOON, "Check due soon", "checks due soon")
OVERDUE = MessageType(NotificationKind.OVERDUE, "Check overdue", "checks overdue")


def notify_assignees(write: Write, assignments: Sequence[Assignment], message_type: MessageType) -> None:
    assignments_by_assignee = defaultdict(list)
    for assignment in sorted(assignments, key=lambda row: (row.due_at, row.id)):
        assignments_by_assignee[get_assignee(assignment)].append(assignment)
    member_ids = get_active_member_ids(write.organisation_id, assignments_by_assignee)
    # An overdue assignment that has no active assignee is reported to the Supervisors.
    fallback_ids = get_supervisor_ids(write.organisation_id) if message_type is OVERDUE else []

    groups: list[list[Assignment]] = []
    for rows in assignments_by_assignee.values():
        groups += [rows] if len(rows) > MAX_SEPARATE_MESSAGE_COUNT else [[row] for row in rows]
    prefetch_related_objects([group[0] for group in groups], "asset", "site", "template")
    messages = [
        build_message(write, group, message_type, member_ids.get(get_assignee(group[0]), fallback_ids))
        for group in groups
    ]
    send_notifications(write, messages)


def build_message(
    write: Write, group: Sequence[Assignment], message_type: MessageType, recipient_ids: list[UUID]
) -> Message:
    assignment = group[0]
    due_text = describe_deadline(assignment)
    if len(group) == 1:
        title = f"{message_type.heading}: {assignment.asset.name}"
        template_names = [assignment.template.name] if len(assignment.asset.schedule_summaries) > 1 else []
        body = " · ".join([assignment.asset.asset_tag, *template_names, f"Due {due_text}"])
    else:
        title = f"{len(group):,} {message_type.summary}"
        body = f"Earliest due {due_text}"
    return Message(
        recipient_ids=recipient_ids,
        kind=message_type.kind,
        subject=assignment,
        all_subjects=group,
        topic=build_topic(write, assignment, message_type.kind),
        title=title,
        body=body,
        is_routine=message_type.is_routine,
    )


def describe_deadline(assignment: Assignment) -> str:
    if assignment.due_at != UNDATED_DUE_AT:
        return format_local_time(assignment.due_at, assignment.site.time_zone)
    if assignment.due_reading is None:
        return "by the meter"
    return f"at {format_number(assignment.due_reading, assignment.asset.meter_unit)}"


def build_topic(write: Write, assignment: Assignment, kind: NotificationKind) -> str:
    if kind == NotificationKind.ASSIGNMENT:
        return f"{kind}:{write.now.timestamp()}"
    # The app builds the same key for its local reminders, so that it never shows one twice.
    return f"{kind}:{int(assignment.due_at.timestamp())}"
