"""Closed records for the retention tests."""

from uuid import uuid4

from kitproof.annotations.services import create_annotation
from kitproof.assignments.tests.factories import create_assignment
from kitproof.inspections.tests.factories import create_inspection
from kitproof.issues.services import resolve_issue
from kitproof.loans.tests.factories import create_approved_request, create_loan, create_returned_loan
from kitproof.privacy.data_requests import withdraw_data_request
from kitproof.privacy.tests.factories import create_data_request
from kitproof.shifts.tests.factories import create_shift


def is_stored(row):
    return type(row).unscoped.filter(pk=row.pk).exists()


def annotate_record(tenant, record):
    return create_annotation(actor=tenant.supervisor, client_id=uuid4(), subject=record, text="Seen")


def create_superseded_inspection(tenant, asset=None, **overrides):
    inspection = create_inspection(tenant, asset, **overrides)
    create_inspection(tenant, inspection.asset)
    return inspection


def create_closed_records(tenant):
    """Return one closed record of each kind, linked as far as they can be."""
    assignment = create_assignment(tenant)
    inspection = create_superseded_inspection(
        tenant, assignment.asset, is_failed=True, assignmentId=str(assignment.id)
    )
    issue = resolve_issue(actor=tenant.supervisor, issue=inspection.issues.get(), note="Guard replaced")
    loan_request = create_approved_request(tenant)
    loan = create_returned_loan(tenant, create_loan(tenant, loan_request.asset, loan_request=loan_request))
    data_request = withdraw_data_request(actor=tenant.staff, data_request=create_data_request(tenant))
    return [
        assignment,
        inspection,
        issue,
        loan_request,
        loan,
        loan.returns.get(),
        annotate_record(tenant, loan),
        create_shift(tenant),
        data_request,
    ]
