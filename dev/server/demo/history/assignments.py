"""One-off checks for the coming days, and the reminders of the last few."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from functools import partial

from demo.context import Demo, Event
from kitproof.assignments.pinning import start_assignment
from kitproof.assignments.reminders import send_due_reminders
from kitproof.assignments.selectors import Assignee
from kitproof.assignments.services import create_assignments
from kitproof.inspections.models import NEEDS_REVIEW, Inspection
from kitproof.notifications.inbox import delete_expired_notifications, mark_read
from kitproof.notifications.models import Notification, PendingEmail
from kitproof.workflows.inspections import review_inspection
from kitproof.writes.transaction import begin_system_write

# Tag, assignee (a first name or a town), due day from today, due hour, and who has started it.
ONE_OFF_ASSIGNMENTS = [
    ("LD-014", "Sam", 0, 14, None),
    ("AP-001", "Leeds", 0, 22, "Łukasz"),
    ("LF-005", "Sam", 0, 23, None),
    ("HN-101", "Priya", 1, 10, None),
    ("AP-002", "Megan", 2, 9, None),
]
UNREAD_PERIOD = timedelta(hours=12)


def build_events(demo: Demo) -> Iterator[Event]:
    for tag, assignee_name, days_ahead, hour, starter_name in ONE_OFF_ASSIGNMENTS:
        due_at = demo.get_time(-days_ahead, hour)
        yield Event(
            demo.get_time(1, 16), partial(assign_inspection, demo, tag, assignee_name, due_at, starter_name)
        )
    for days_ago in (2, 1, 0):
        yield Event(demo.get_time(days_ago, 6), send_due_reminders)
    yield Event(demo.get_time(7, 17), partial(review_inspections, demo))
    yield Event(demo.now, partial(mark_old_notifications_read, demo))


def assign_inspection(
    demo: Demo, asset_tag: str, assignee_name: str, due_at: datetime, starter_name: str | None
) -> None:
    asset = demo.get_asset(asset_tag)
    team = demo.teams.get(assignee_name)
    [assignment] = create_assignments(
        actor=demo.supervisor,
        template=asset.template,
        asset_ids=[asset.id],
        assignee=Assignee(team_id=team.id) if team else Assignee(user_id=demo.users[assignee_name].id),
        due_at=due_at,
    )
    if starter_name:
        start_assignment(actor=demo.users[starter_name], assignment=assignment)


def review_inspections(demo: Demo) -> None:
    for inspection in Inspection.get_visible_rows(demo.supervisor).filter(NEEDS_REVIEW):
        review_inspection(actor=demo.supervisor, inspection=inspection)


def mark_old_notifications_read(demo: Demo) -> None:
    """Leave only the latest notifications unread, and none to e-mail."""
    send_due_reminders()
    delete_expired_notifications()
    notifications = Notification.get_organisation_rows(demo.admin.organisation_id)
    with begin_system_write(demo.admin.organisation_id) as write:
        mark_read(write, notifications.filter(sent_at__lt=demo.now - UNREAD_PERIOD))
    PendingEmail.objects.filter(notification__in=notifications).delete()
