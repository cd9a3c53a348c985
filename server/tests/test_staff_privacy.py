"""Every GET operation, read by a member of Staff who owns none of the organisation's records."""

import re

import pytest

from kitproof.accounts.models import User
from kitproof.accounts.tests.factories import create_borrower
from kitproof.loans.models import Loan, LoanRequest
from kitproof.media.models import Media
from kitproof.notifications.models import Notification
from kitproof.qualifications.models import Qualification
from kitproof.shifts.models import Shift
from tests.access import load_access_cases, send_call

PHONE_NUMBER = "07700 900123"
READ_CASES = [case for case in load_access_cases() if case.operation.startswith("GET ")]


@pytest.fixture
def reader(tenant):
    return tenant.create_user(role="staff")


@pytest.fixture
def bodies_by_operation(tenant, reader):
    tenant.create_user(phone=PHONE_NUMBER)
    create_borrower(tenant, phone=PHONE_NUMBER)
    calls = [(case, case.build_call(tenant, tenant.staff)) for case in READ_CASES]
    responses = {case.operation: send_call(case, call, reader) for case, call in calls}
    return {
        operation: response.getvalue().decode(errors="replace")
        for operation, response in responses.items()
        if response.status_code == 200
    }


def find_operations(bodies_by_operation, pattern):
    return [operation for operation, body in bodies_by_operation.items() if re.search(pattern, body)]


def test_staff_receive_no_email_address_of_a_colleague(reader, bodies_by_operation):
    emails = User.unscoped.exclude(pk=reader.pk).exclude(email=None).values_list("email", flat=True)

    assert find_operations(bodies_by_operation, "|".join(map(re.escape, emails))) == []


def test_staff_receive_no_phone_number(bodies_by_operation):
    assert find_operations(bodies_by_operation, PHONE_NUMBER) == []


def test_staff_receive_no_coordinates_but_those_of_sites(bodies_by_operation):
    assert find_operations(bodies_by_operation, r'"lng":[-\d.]+[,}](?!"radiusM")') == []


def test_staff_receive_no_private_record_of_a_colleague(bodies_by_operation):
    rows = [
        row
        for model in (Loan, LoanRequest, Shift, Notification, Qualification)
        for row in model.unscoped.all()
    ]
    rows += Media.unscoped.filter(kind="signature")

    assert find_operations(bodies_by_operation, "|".join(str(row.id) for row in rows)) == []
