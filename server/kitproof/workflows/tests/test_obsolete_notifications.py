"""Each `begin_` function causes an unread notification, and returns a function that ends its cause."""

from datetime import timedelta

import pytest
from django.utils import timezone

from kitproof.assets.tests.factories import create_asset, create_missing_report
from kitproof.assignments.reminders import send_due_reminders
from kitproof.assignments.selectors import Assignee
from kitproof.assignments.services import cancel_assignment, create_assignments, update_assignment
from kitproof.assignments.tests.factories import create_assignment, create_staff_team
from kitproof.certificates.tests.factories import create_certificate, get_day
from kitproof.expiries.reminders import send_expiry_reminders
from kitproof.issues.services import resolve_issue
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.services import extend_loan, mark_overdue_loans
from kitproof.loans.tests.factories import create_approved_request, create_loan, create_returned_loan
from kitproof.loans.unqualified_borrowers import warn_unqualified_borrowers
from kitproof.notifications.models import Notification, SummarySubjects
from kitproof.qualifications.tests.factories import (
    create_qualification,
    create_restricted_asset,
    void_qualification,
)
from kitproof.workflows.assets import archive_asset
from kitproof.workflows.missing_assets import mark_asset_found
from kitproof.workflows.tasks import scan_obsolete_notifications


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to("2030-07-01T12:00Z")
    return time_machine


@pytest.fixture
def summarised_assignments(tenant, monkeypatch):
    monkeypatch.setattr("kitproof.assignments.messages.MAX_SEPARATE_MESSAGE_COUNT", 1)
    assets = [create_asset(tenant), create_asset(tenant)]
    assignments = create_assignments(
        actor=tenant.supervisor,
        template=assets[0].template,
        asset_ids=[asset.id for asset in assets],
        assignee=Assignee(user_id=tenant.staff.id),
        due_at=timezone.now() + timedelta(days=2),
    )
    return sorted(assignments, key=lambda assignment: assignment.id)


def begin_due_soon(tenant, clock):
    create_assignment(tenant)
    clock.shift(timedelta(hours=36))
    send_due_reminders()
    clock.shift(timedelta(days=1))
    return send_due_reminders


def begin_team_assignment(tenant, clock):
    create_assignment(tenant, team=create_staff_team(tenant))
    return lambda: tenant.admin_client.patch(f"/users/{tenant.staff.id}", {"teamIds": []})


def begin_issue(tenant, clock):
    issue = create_issue(tenant)
    return lambda: archive_asset(actor=tenant.admin, asset=issue.asset)


def begin_missing_assets(tenant, clock):
    assets = [create_asset(tenant), create_asset(tenant)]
    create_missing_report(tenant, asset_ids=[asset.id for asset in assets])
    mark_asset_found(actor=tenant.admin, asset=assets[0])
    return lambda: mark_asset_found(actor=tenant.admin, asset=assets[1])


def begin_overdue_loan(tenant, clock):
    loan = create_loan(tenant)
    clock.shift(timedelta(hours=25))
    mark_overdue_loans()
    return lambda: extend_loan(actor=tenant.admin, loan=loan, due_at=timezone.now() + timedelta(days=1))


def begin_blocked_loan(tenant, clock):
    issue = create_issue(tenant, create_loan(tenant).asset, actor=tenant.admin)
    return lambda: resolve_issue(actor=tenant.admin, issue=issue, note="Guard replaced")


def begin_unqualified_loan(tenant, clock):
    qualification = create_qualification(tenant)
    create_loan(tenant, create_restricted_asset(tenant, qualification.qualification_type))
    void_qualification(tenant, qualification)
    warn_unqualified_borrowers()
    return lambda: create_qualification(tenant, qualification.qualification_type)


def begin_booking_at_risk(tenant, clock):
    asset = create_approved_request(tenant).asset
    loan = create_loan(tenant, asset, borrower_user=tenant.admin, override_reservation=True)
    clock.shift(timedelta(hours=25))
    mark_overdue_loans()
    return lambda: create_returned_loan(tenant, loan)


def begin_certificate_expiry(tenant, clock):
    certificate = create_certificate(tenant, expires_on=get_day(7))
    send_expiry_reminders()
    return lambda: create_certificate(tenant, certificate.asset, certificate.certificate_type)


def begin_qualification_expiry(tenant, clock):
    qualification = create_qualification(tenant, expires_on=get_day(7))
    send_expiry_reminders()
    return lambda: create_qualification(tenant, qualification.qualification_type)


CAUSES_BY_TITLE = {
    "2 assets are missing": begin_missing_assets,
    "Booked equipment is not back": begin_booking_at_risk,
    "Booked equipment lent": begin_booking_at_risk,
    "Certificate expires": begin_certificate_expiry,
    "Check due soon": begin_due_soon,
    "Do not use": begin_blocked_loan,
    "Loan overdue": begin_overdue_loan,
    "New check": begin_team_assignment,
    "Not authorised": begin_unqualified_loan,
    "Out of service": begin_issue,
    "Qualification expires": begin_qualification_expiry,
}


def is_unread_after_scan(title):
    scan_obsolete_notifications()
    return Notification.unscoped.filter(title__startswith=title, read_at=None).exists()


@pytest.mark.parametrize("title", CAUSES_BY_TITLE)
def test_notification_is_unread_until_its_cause_ends(tenant, clock, title):
    end_cause = CAUSES_BY_TITLE[title](tenant, clock)
    assert is_unread_after_scan(title)

    end_cause()

    assert not is_unread_after_scan(title)


def test_summary_stays_unread_while_a_later_row_is_open(tenant, summarised_assignments):
    cancel_assignment(actor=tenant.admin, assignment=summarised_assignments[0])

    assert is_unread_after_scan("2 new checks")


def test_summary_is_read_once_each_row_is_closed_or_reassigned(tenant, summarised_assignments):
    first, second = summarised_assignments

    cancel_assignment(actor=tenant.admin, assignment=first)
    update_assignment(actor=tenant.admin, assignment=second, assignee=Assignee(user_id=tenant.admin.id))

    assert not is_unread_after_scan("2 new checks")


def test_summary_without_stored_subjects_is_not_judged_by_its_first_row(tenant, summarised_assignments):
    SummarySubjects.objects.all().delete()

    cancel_assignment(actor=tenant.admin, assignment=summarised_assignments[0])

    assert is_unread_after_scan("2 new checks")
