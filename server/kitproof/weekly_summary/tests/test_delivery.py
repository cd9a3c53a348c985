import json
from contextlib import suppress
from smtplib import SMTPDataError, SMTPSenderRefused, SMTPServerDisconnected
from unittest.mock import patch

import pytest
from django.utils import timezone

from kitproof.assets.tests.factories import create_asset
from kitproof.weekly_summary.tasks import scan_weekly_summaries
from tests.concurrency import run_concurrently

BACKEND_PATH = "django.core.mail.backends.locmem.EmailBackend"


def count_emails(mailoutbox, user):
    return sum(email.to == [user.email] for email in mailoutbox)


def test_only_active_supervisors_and_admins_receive_it(tenant, asset, run_scan, mailoutbox):
    tenant.create_user(role="supervisor", is_active=False)
    tenant.create_user(role="supervisor", invitation_expires_at=timezone.now())

    run_scan()

    assert sorted(email.to for email in mailoutbox) == sorted(
        [[tenant.admin.email], [tenant.supervisor.email]]
    )


def test_organisation_without_assets_receives_nothing(tenant, run_scan, mailoutbox):
    run_scan()

    assert mailoutbox == []


def test_first_asset_does_not_trigger_it_in_the_same_week(tenant, mailoutbox):
    create_asset(tenant)

    scan_weekly_summaries()

    assert mailoutbox == []


def test_muted_user_receives_nothing(tenant, asset, run_scan, mailoutbox):
    tenant.admin_client.put("/me/notification-settings", {"mutedKinds": ["weekly_summary"]})

    run_scan()

    assert [email.to for email in mailoutbox] == [[tenant.supervisor.email]]


@pytest.mark.parametrize(("instant", "expected_count"), [("2030-07-08T05:59Z", 1), ("2030-07-08T06:00Z", 2)])
def test_next_one_waits_for_monday_morning(tenant, asset, run_scan, mailoutbox, instant, expected_count):
    run_scan()

    run_scan(instant)

    assert count_emails(mailoutbox, tenant.admin) == expected_count


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_it_once(tenant, asset, time_machine, mailoutbox):
    time_machine.move_to("2030-07-01T12:00Z")

    run_concurrently(lambda index: scan_weekly_summaries(), 2)

    assert count_emails(mailoutbox, tenant.admin) == 1


@pytest.mark.parametrize(
    ("method_name", "error", "expected_count"),
    [
        ("open", ConnectionRefusedError(), 2),
        ("send_messages", SMTPDataError(451, b"Try again"), 2),
        ("send_messages", SMTPSenderRefused(550, b"Unknown sender", "kitproof@example.com"), 2),
        ("send_messages", SMTPDataError(554, b"Refused"), 0),
        # The mail server may have accepted the first recipient's message.
        ("send_messages", SMTPServerDisconnected(), 1),
    ],
)
def test_retry_sends_only_what_was_certainly_not_sent(
    asset, run_scan, mailoutbox, method_name, error, expected_count
):
    with patch(f"{BACKEND_PATH}.{method_name}", side_effect=error), suppress(OSError):
        run_scan()

    run_scan()

    assert len(mailoutbox) == expected_count


def test_personal_data_export_has_the_last_week(tenant, asset, run_scan):
    run_scan()

    export = json.loads(tenant.supervisor_client.get("/me/export").getvalue())

    assert [row["weekStart"] for row in export["lastWeeklyEmail"]] == ["2030-07-01"]
