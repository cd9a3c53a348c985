"""The data migration for loans that version 1.1.0 closed."""

from importlib import import_module

import pytest
from django.apps import apps

from kitproof.loans.models import Loan, LoanReturn
from kitproof.loans.tests.factories import build_condition, create_returned_loan
from kitproof.loans.tests.queries import get_loan
from kitproof.verification.records import verify_records
from kitproof.writes.transaction import begin_write

migration = import_module("kitproof.loans.migrations.0006_repair_closed_loans")


@pytest.fixture
def migrated_loan(tenant):
    loan = create_returned_loan(tenant, return_condition=build_condition(2))
    with begin_write(tenant.admin) as write:
        write.update_row(loan, return_condition=None, return_signature_key=None, return_signer=None)
        write.update_row(loan, has_conflict=True, needs_review=False)
        write.update_row(loan.returns.get(), is_duplicate=True)
    migration.clear_closed_conflicts(apps, None)
    migration.promote_late_returns(apps, None)
    return loan


def test_closed_loan_loses_its_conflict(tenant, migrated_loan):
    assert get_loan(tenant, migrated_loan)["hasConflict"] is False


def test_return_after_a_settlement_becomes_the_loans_return(tenant, migrated_loan):
    body = get_loan(tenant, migrated_loan)

    assert (body["returnCondition"]["score"], body["duplicateReturns"], body["needsReview"]) == (2, [], True)


def test_migrated_rows_pass_verification(tenant, migrated_loan):
    assert verify_records(tenant.organisation.id, Loan, [migrated_loan.id]) == []
    assert verify_records(tenant.organisation.id, LoanReturn, [migrated_loan.returns.get().id]) == []
