import pytest

from kitproof.certificates.tasks import scan_due_blocks
from kitproof.certificates.tests.factories import create_certificate, get_day, get_day_start
from kitproof.inspections.tests.factories import create_inspection
from kitproof.loans.tests.requests import post_loan
from kitproof.notifications.models import Notification


@pytest.mark.parametrize(
    ("valid_day_count", "loan_day_count", "expected_codes"), [(60, 90, ["certificate_due"]), (10, 5, [])]
)
def test_loan_stores_only_an_expiry_within_its_period(
    tenant, asset, certificate_type, valid_day_count, loan_day_count, expected_codes
):
    create_certificate(tenant, asset, certificate_type, expires_on=get_day(valid_day_count))
    create_inspection(tenant, asset)

    loan = post_loan(tenant, asset, dueAt=get_day_start(loan_day_count)).json()

    assert [restriction["code"] for restriction in loan["restrictions"]] == expected_codes


def test_warning_to_the_holder_names_the_expired_certificate(tenant, asset, certificate_type, time_machine):
    create_certificate(tenant, asset, certificate_type, expires_on=get_day(0))
    post_loan(tenant, asset)
    time_machine.move_to(get_day_start(1))

    scan_due_blocks()

    warning = Notification.unscoped.get(user=tenant.staff, is_urgent=True)
    assert warning.body.endswith("needs a certificate: Thorough examination. Stop using it and return it.")
