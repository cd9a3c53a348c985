from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
import time_machine
from django.utils import timezone

from kitproof.assets.tests.factories import create_asset
from kitproof.assignments.services import cancel_assignment, update_assignment
from kitproof.assignments.tasks import scan_due_assignments
from kitproof.assignments.tests.factories import create_assignment, find_recurring_assignment, import_assets
from tests.concurrency import run_concurrently

LONDON = ZoneInfo("Europe/London")
DUE_AT = datetime(2030, 6, 14, 8, tzinfo=UTC)
SECOND, HOUR, DAY = timedelta(seconds=1), timedelta(hours=1), timedelta(days=1)


def create_assignment_before(tenant, due_at, lead_time=3 * DAY):
    with time_machine.travel(due_at.astimezone(UTC) - lead_time):
        return create_assignment(tenant, due_at=due_at)


def run_scans_at(*instants):
    for instant in instants:
        with time_machine.travel(instant, tick=False):
            scan_due_assignments()


def list_kinds(user):
    return list(user.notifications.order_by("sent_at").values_list("kind", flat=True))


@pytest.mark.parametrize(
    ("scan_time", "expected_status"), [(DUE_AT, "pending"), (DUE_AT + SECOND, "overdue")]
)
def test_assignment_is_overdue_only_after_its_due_time(tenant, scan_time, expected_status):
    assignment = create_assignment_before(tenant, DUE_AT)

    run_scans_at(scan_time)

    assignment.refresh_from_db()
    assert assignment.status == expected_status


def test_scans_repeated_by_a_restarted_beat_send_each_reminder_once(tenant):
    create_assignment_before(tenant, DUE_AT)

    run_scans_at(DUE_AT - DAY, DUE_AT - DAY, DUE_AT + SECOND, DUE_AT + SECOND, DUE_AT + DAY)

    assert list_kinds(tenant.staff) == ["assignment", "due_soon", "overdue"]


def test_reminders_that_fell_in_an_hours_outage_are_sent_afterwards(tenant):
    create_assignment_before(tenant, DUE_AT)

    run_scans_at(DUE_AT - DAY + HOUR, DUE_AT + HOUR)

    assert list_kinds(tenant.staff) == ["assignment", "due_soon", "overdue"]


def test_due_soon_reminder_is_skipped_once_the_inspection_is_overdue(tenant):
    create_assignment_before(tenant, DUE_AT)

    run_scans_at(DUE_AT + HOUR)

    assert list_kinds(tenant.staff) == ["assignment", "overdue"]


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(("time_until_due", "expected_kind"), [(HOUR, "due_soon"), (-HOUR, "overdue")])
def test_concurrent_workers_send_a_reminder_once(tenant, time_until_due, expected_kind):
    create_assignment_before(tenant, timezone.now() + time_until_due)

    run_concurrently(lambda index: scan_due_assignments(), thread_count=4)

    assert list_kinds(tenant.staff) == ["assignment", expected_kind]


def test_assignment_created_within_a_day_of_its_due_time_gets_no_due_soon_reminder(tenant):
    create_assignment_before(tenant, DUE_AT, lead_time=23 * HOUR)

    run_scans_at(DUE_AT - HOUR)

    assert list_kinds(tenant.staff) == ["assignment"]


def test_cancelled_assignment_gets_no_reminder(tenant):
    cancel_assignment(actor=tenant.supervisor, assignment=create_assignment_before(tenant, DUE_AT))

    run_scans_at(DUE_AT - HOUR, DUE_AT + HOUR)

    assert list_kinds(tenant.staff) == ["assignment"]


def test_rescheduled_assignment_gets_reminders_for_its_new_due_time(tenant):
    assignment = create_assignment_before(tenant, DUE_AT)
    run_scans_at(DUE_AT + SECOND)
    with time_machine.travel(DUE_AT + HOUR):
        update_assignment(actor=tenant.supervisor, assignment=assignment, due_at=DUE_AT + 2 * DAY)

    run_scans_at(DUE_AT + DAY, DUE_AT + 3 * DAY)

    assert list_kinds(tenant.staff) == ["assignment", "overdue", "assignment", "due_soon", "overdue"]


def test_supervisors_are_told_of_an_overdue_unassigned_assignment(tenant):
    run_scans_at(create_asset(tenant).next_due_at + SECOND)

    assert (list_kinds(tenant.supervisor), list_kinds(tenant.staff)) == (["overdue"], [])


def test_one_scan_processes_every_batch(tenant, monkeypatch):
    monkeypatch.setattr("kitproof.writes.batches.ROWS_PER_WRITE", 2)

    run_scans_at(import_assets(tenant, 5)[0].next_due_at + SECOND)

    assert list_kinds(tenant.supervisor) == ["overdue"] * 5


def test_reminder_key_has_the_format_that_the_app_builds(tenant):
    assignment = create_assignment_before(tenant, DUE_AT)

    run_scans_at(DUE_AT + SECOND)

    assert (
        tenant.staff.notifications.get(kind="overdue").deduplication_key
        == f"{assignment.id}:overdue:1907654400"
    )


@pytest.mark.parametrize(
    ("due_at", "expected_sent_at", "expected_text"),
    [
        (datetime(2030, 3, 31, 9, tzinfo=LONDON), datetime(2030, 3, 30, 8, tzinfo=UTC), "Sun 31 Mar, 09:00"),
        (
            datetime(2030, 10, 27, 9, tzinfo=LONDON),
            datetime(2030, 10, 26, 9, tzinfo=UTC),
            "Sun 27 Oct, 09:00",
        ),
    ],
    ids=["clocks go forward", "clocks go back"],
)
def test_reminder_is_sent_24_elapsed_hours_before_across_a_clock_change(
    tenant, due_at, expected_sent_at, expected_text
):
    create_assignment_before(tenant, due_at)

    run_scans_at(expected_sent_at - SECOND, expected_sent_at, expected_sent_at + HOUR)

    reminder = tenant.staff.notifications.get(kind="due_soon")
    assert reminder.sent_at == expected_sent_at
    assert reminder.body.endswith(expected_text)


def test_due_time_in_the_repeated_hour_sends_one_overdue_reminder(tenant):
    due_at = datetime(2030, 10, 27, 1, 30, tzinfo=LONDON, fold=1).astimezone(UTC)
    create_assignment_before(tenant, due_at)

    run_scans_at(due_at - HOUR + SECOND, due_at + SECOND)

    assert tenant.staff.notifications.get(kind="overdue").sent_at == datetime(
        2030, 10, 27, 1, 30, 1, tzinfo=UTC
    )


@pytest.mark.parametrize(
    ("created_at", "expected_due_at"),
    [
        (datetime(2030, 3, 30, 12, tzinfo=UTC), datetime(2030, 3, 31, 22, 59, 59, tzinfo=UTC)),
        (datetime(2030, 10, 26, 12, tzinfo=UTC), datetime(2030, 10, 27, 23, 59, 59, tzinfo=UTC)),
    ],
    ids=["clocks go forward", "clocks go back"],
)
def test_first_inspection_is_due_at_local_midnight_across_a_clock_change(tenant, created_at, expected_due_at):
    with time_machine.travel(created_at):
        asset = create_asset(tenant)

    assert find_recurring_assignment(asset).due_at == expected_due_at
