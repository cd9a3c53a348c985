"""Each test starts on 10 December 2030, and reports on December."""

from importlib import import_module

import pytest
from django.apps import apps

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.assets.models import Asset
from kitproof.assets.tests.factories import create_asset, create_schedule
from kitproof.assignments.tests.factories import find_recurring_assignment
from kitproof.checklists.tests.factories import create_template
from kitproof.imports.tests.files import send_file
from kitproof.inspections.tests.factories import create_inspection
from kitproof.issues.tests.factories import create_issue, create_resolved_issue
from kitproof.reports.tests.downloads import download_csv_rows, download_pdf_text
from kitproof.workflows.assets import archive_asset, update_asset
from tests.tenant import create_client

DECEMBER = {"startDate": "2030-12-01", "endDate": "2030-12-31"}
IN_JANUARY = "2031-01-09T10:00Z"


def edit_assignment(tenant, asset, **body):
    response = create_client(tenant.admin).patch(f"/assignments/{find_recurring_assignment(asset).id}", body)
    assert response.status_code == 200, response.content


LATER_EVENTS = {
    "critical issue": create_issue,
    "repair": create_resolved_issue,
    "pass": create_inspection,
    "archiving": lambda tenant, asset: archive_asset(actor=tenant.admin, asset=asset),
    "rescheduling": lambda tenant, asset: edit_assignment(tenant, asset, dueAt="2031-01-20T10:00Z"),
    "reassignment": lambda tenant, asset: edit_assignment(tenant, asset, assigneeUserId=tenant.admin.id),
    "move": lambda tenant, asset: update_asset(
        actor=tenant.admin, asset=asset, site=SiteFactory(organisation=tenant.organisation, name="York Yard")
    ),
}


@pytest.fixture
def asset(tenant, time_machine):
    """Its first inspection is assigned to the Staff user, and due by the end of 11 December."""
    time_machine.move_to("2030-12-10T10:00Z")
    asset = create_asset(tenant, interval_days=90)
    edit_assignment(tenant, asset, assigneeUserId=tenant.staff.id)
    return asset


@pytest.fixture
def imported_overdue_asset(tenant, time_machine):
    """Its inspection was due on 8 November."""
    time_machine.move_to("2030-12-10T10:00Z")
    content = "Name,Interval,Last Check\nSaw,7,2030-11-01"
    send_file(tenant, "assets", content, templateId=create_template(tenant).id)
    return Asset.get_visible_rows(tenant.admin).get()


def list_rows(tenant, **query):
    return download_csv_rows(create_client(tenant.admin), "assignments", **DECEMBER, **query)


def list_outcomes(tenant):
    return [row["outcome"] for row in list_rows(tenant)]


@pytest.mark.parametrize(
    ("instant", "expected_outcome"), [("2030-12-11T23:00Z", "not_yet_due"), ("2030-12-12T01:00Z", "missed")]
)
def test_open_assignment_is_missed_after_its_due_time(tenant, asset, time_machine, instant, expected_outcome):
    time_machine.move_to(instant)

    assert list_outcomes(tenant) == [expected_outcome]


@pytest.mark.parametrize(
    ("instant", "expected_outcome"),
    [("2030-12-11T10:00Z", "on_time"), ("2030-12-31T10:00Z", "late"), (IN_JANUARY, "missed")],
)
def test_outcome_follows_the_completion_time(tenant, asset, time_machine, instant, expected_outcome):
    time_machine.move_to(instant)

    create_inspection(tenant, asset)

    assert list_outcomes(tenant) == [expected_outcome]


def test_assignment_that_was_cancelled_before_its_due_time_is_not_missed(tenant, asset, time_machine):
    create_issue(tenant, asset)

    time_machine.move_to(IN_JANUARY)

    assert list_outcomes(tenant) == ["cancelled"]


@pytest.mark.parametrize("event_name", LATER_EVENTS)
def test_later_event_changes_nothing(tenant, asset, time_machine, event_name):
    create_schedule(tenant, asset)
    time_machine.move_to(IN_JANUARY)
    expected_rows = list_rows(tenant)

    LATER_EVENTS[event_name](tenant, asset)

    assert list_rows(tenant, siteId=tenant.site.id) == expected_rows


def test_later_shortening_of_the_interval_adds_no_missed_assignment(tenant, asset, time_machine):
    create_inspection(tenant, asset)
    time_machine.move_to(IN_JANUARY)

    update_asset(actor=tenant.admin, asset=asset, interval_days=7)

    assert list_outcomes(tenant) == ["on_time"]


def test_inspection_that_was_overdue_before_its_import_is_not_missed(tenant, imported_overdue_asset):
    period = {"startDate": "2030-11-01", "endDate": "2030-12-31"}

    assert download_csv_rows(tenant.admin_client, "assignments", **period) == []


def test_inspection_that_was_overdue_before_its_import_counts_once_done(tenant, imported_overdue_asset):
    create_inspection(tenant, imported_overdue_asset)

    assert list_outcomes(tenant) == ["late", "not_yet_due"]


def test_pdf_names_who_missed_an_assignment_that_was_reassigned(tenant, asset, time_machine):
    time_machine.move_to(IN_JANUARY)
    edit_assignment(tenant, asset, assigneeUserId=tenant.admin.id)

    text = download_pdf_text(create_client(tenant.admin), "/reports/assignments.pdf", **DECEMBER)

    assert f"{tenant.staff.name} Missed" in text


def test_migration_marks_an_assignment_that_was_cancelled_while_overdue(tenant, asset, time_machine):
    time_machine.move_to(IN_JANUARY)
    create_issue(tenant, asset)
    expected_rows = list_rows(tenant)
    asset.assignments.update(missed_at=None, missed_site_id=None, missed_user_id=None)

    import_module("kitproof.assignments.migrations.0004_mark_missed_assignments").mark_missed_assignments(
        apps, None
    )

    assert list_rows(tenant) == expected_rows
