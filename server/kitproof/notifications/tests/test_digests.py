from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused
from unittest.mock import patch

import pytest
import time_machine
from django.utils import timezone

from kitproof.assignments.tests.factories import create_assignment
from kitproof.inspections.tests.factories import create_inspection
from kitproof.issues.services import resolve_issue
from kitproof.issues.tests.factories import create_issue
from kitproof.notifications.tasks import scan_pending_emails
from kitproof.notifications.tests.factories import send_message
from tests.concurrency import run_concurrently

SEND_MAIL_PATH = "kitproof.notifications.digests.send_mail"


def build_recipient_refusal(reply_code):
    return SMTPRecipientsRefused({"sam@example.com": (reply_code, b"Refused")})


def build_message_refusal(reply_code):
    return SMTPDataError(reply_code, b"Refused")


def scan_after(minute_count):
    with time_machine.travel(timezone.now() + timedelta(minutes=minute_count)):
        scan_pending_emails()


def test_nothing_is_emailed_before_15_minutes(tenant, mailoutbox):
    send_message(tenant)

    scan_after(14)

    assert mailoutbox == []


def test_unread_notifications_share_one_email_with_the_urgent_one_first(tenant, mailoutbox):
    send_message(tenant, title="New check: Block & tackle")
    send_message(tenant, kind="issue", is_urgent=True, title="Out of service: Hoist")

    scan_after(15)

    [email] = mailoutbox
    assert (email.to, email.subject) == ([tenant.staff.email], "Out of service: Hoist, and 1 more")
    assert "New check: Block & tackle" in email.body


@pytest.mark.parametrize("fields", [{"kind": "issue"}, {"kind": "overdue"}, {"is_routine": True}])
def test_minor_issues_reminders_and_routine_inspections_are_not_emailed(tenant, mailoutbox, fields):
    send_message(tenant, **fields)

    scan_after(15)

    assert mailoutbox == []


def test_read_notification_is_not_emailed(tenant, mailoutbox):
    [notification] = send_message(tenant)
    tenant.staff_client.post(f"/notifications/{notification.id}/read")

    scan_after(15)

    assert mailoutbox == []


def test_muted_kind_is_not_emailed(tenant, mailoutbox):
    tenant.staff_client.put("/me/notification-settings", {"mutedKinds": ["assignment"]})
    send_message(tenant)

    scan_after(15)

    assert mailoutbox == []


def test_blocked_loan_warning_is_emailed_although_loans_are_muted(tenant, mailoutbox):
    tenant.staff_client.put("/me/notification-settings", {"mutedKinds": ["loan_due"]})
    send_message(tenant, kind="loan_due", is_urgent=True, title="Do not use Hoist")

    scan_after(15)

    assert [email.subject for email in mailoutbox] == ["Do not use Hoist"]


def test_completed_assignment_is_not_emailed(tenant, mailoutbox):
    assignment = create_assignment(tenant)
    create_inspection(tenant, assignment.asset, assignmentId=assignment.id)

    scan_after(15)

    assert mailoutbox == []


def test_resolved_issue_is_not_emailed(tenant, mailoutbox):
    resolve_issue(actor=tenant.supervisor, issue=create_issue(tenant), note="Guard replaced")

    scan_after(15)

    assert mailoutbox == []


def test_line_break_in_a_title_does_not_reach_the_header(tenant, mailoutbox):
    send_message(tenant, title="New check: Saw\nBcc: other@example.com")

    scan_after(15)

    assert mailoutbox[0].subject == "New check: Saw Bcc: other@example.com"


def test_digest_is_sent_once_the_mail_server_recovers(tenant, mailoutbox):
    send_message(tenant)
    with patch(SEND_MAIL_PATH, side_effect=ConnectionRefusedError), pytest.raises(ConnectionRefusedError):
        scan_after(15)

    scan_after(16)

    assert len(mailoutbox) == 1


@pytest.mark.parametrize("build_refusal", [build_recipient_refusal, build_message_refusal])
@pytest.mark.parametrize(("reply_code", "expected_email_count"), [(450, 1), (550, 0)])
def test_only_a_temporary_refusal_is_retried(
    tenant, mailoutbox, build_refusal, reply_code, expected_email_count
):
    send_message(tenant)
    with patch(SEND_MAIL_PATH, side_effect=build_refusal(reply_code)):
        scan_after(15)

    scan_after(16)

    assert len(mailoutbox) == expected_email_count


@pytest.mark.parametrize("build_refusal", [build_recipient_refusal, build_message_refusal])
@pytest.mark.parametrize("reply_code", [450, 550])
def test_refusal_does_not_block_other_users(tenant, build_refusal, reply_code):
    send_message(tenant, recipient_ids=[tenant.staff.id, tenant.admin.id])

    with patch(SEND_MAIL_PATH, side_effect=[build_refusal(reply_code), 1]) as send_mail:
        scan_after(15)

    assert send_mail.call_count == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_one_digest(tenant, mailoutbox):
    with time_machine.travel(timezone.now() - timedelta(minutes=16)):
        send_message(tenant)

    run_concurrently(lambda index: scan_pending_emails(), thread_count=4)

    assert len(mailoutbox) == 1
