from datetime import timedelta

import pytest
import time_machine

from kitproof.certificates.tests.factories import create_certificate, get_day, get_day_start
from kitproof.documents.formatting import format_date
from kitproof.expiries.reminders import send_expiry_reminders
from kitproof.notifications.models import Notification
from kitproof.qualifications.tests.factories import create_qualification, void_qualification


def run_scan(day_offset, hour=8):
    with time_machine.travel(get_day_start(day_offset) + timedelta(hours=hour, minutes=30)):
        send_expiry_reminders()


def list_reminders(user):
    return list(
        Notification.unscoped.filter(user=user, kind="expiry")
        .order_by("sent_at")
        .values_list("title", "body")
    )


def test_supervisor_is_reminded_at_30_days_7_days_and_expiry(tenant):
    create_certificate(tenant, expires_on=get_day(32))

    reminded_offsets = []
    for day_offset in range(36):
        previous_count = len(list_reminders(tenant.supervisor))
        run_scan(day_offset)
        reminded_offsets += [day_offset] * (len(list_reminders(tenant.supervisor)) - previous_count)

    assert reminded_offsets == [2, 25, 33]


def test_many_certificates_share_one_summary(tenant):
    for day_count in (30, 30, 7, -1):
        create_certificate(tenant, expires_on=get_day(day_count))

    run_scan(0)
    run_scan(0)

    assert list_reminders(tenant.supervisor) == [
        ("4 certificates to renew", "1 expired, 1 due within 7 days, 2 due within 30 days")
    ]


def test_reminder_waits_for_the_morning(tenant):
    create_certificate(tenant, expires_on=get_day(31))

    run_scan(1, hour=3)

    assert list_reminders(tenant.supervisor) == []


def test_reminder_that_fell_in_an_outage_is_sent_after_it(tenant):
    create_certificate(tenant, expires_on=get_day(9))
    run_scan(0)

    run_scan(5)

    assert [title for title, _ in list_reminders(tenant.supervisor)] == ["Certificate expires soon"]


def test_holder_is_reminded_of_their_own_qualification_alone(tenant):
    create_qualification(tenant, expires_on=get_day(7))
    create_qualification(tenant, expires_on=get_day(7), user=tenant.create_user())

    run_scan(0)

    assert list_reminders(tenant.staff) == [
        ("Qualification expires soon", f"Your IPAF PAL card expires on {format_date(get_day(7))}.")
    ]
    assert list_reminders(tenant.supervisor) == [("2 qualifications to renew", "2 due within 7 days")]


def renew_qualification(tenant, qualification):
    create_qualification(tenant, qualification.qualification_type)


@pytest.mark.parametrize("replace_qualification", [renew_qualification, void_qualification])
def test_renewed_or_voided_qualification_causes_no_reminder(tenant, replace_qualification):
    replace_qualification(tenant, create_qualification(tenant, expires_on=get_day(7)))

    run_scan(0)

    assert list_reminders(tenant.staff) == []
