"""Each test starts on 28 November 2030, and reports on 1 to 2 December."""

import re
from datetime import date, datetime
from uuid import uuid4

import pytest

from kitproof.annotations.services import create_annotation
from kitproof.assets.tests.factories import create_asset
from kitproof.certificates.tests.factories import create_certificate
from kitproof.inspections.tests.factories import create_inspection
from kitproof.issues.services import acknowledge_issue, resolve_issue
from kitproof.issues.tests.factories import create_issue, create_resolved_issue
from kitproof.loans.services import extend_loan
from kitproof.loans.tests.factories import build_condition, create_loan, create_returned_loan
from kitproof.qualifications.tests.factories import create_qualification, void_qualification
from kitproof.reports.tests.downloads import download_csv_rows, download_pdf_text
from kitproof.workflows.write_offs import write_off_loan
from tests.tenant import create_client

PERIOD = {"startDate": "2030-12-01", "endDate": "2030-12-02"}
IN_PERIOD = "2030-12-01T10:00Z"
AFTER_PERIOD = "2030-12-03T10:00Z"
LATER_DUE_AT = datetime.fromisoformat("2030-12-20T10:00Z")
# A footer, and the header of the next page.
PAGE_BREAK_PATTERN = re.compile(r"Audit trail entry \d+, fingerprint .*? Page \d+ of \d+(.*? Kitproof )?")

LOAN_EVENTS = {
    "return": lambda tenant, loan: create_returned_loan(tenant, loan, return_condition=build_condition(2)),
    "extension": lambda tenant, loan: extend_loan(actor=tenant.admin, loan=loan, due_at=LATER_DUE_AT),
    "write-off": lambda tenant, loan: write_off_loan(
        actor=tenant.admin, client_id=uuid4(), loan=loan, outcome="stolen", note="Taken from the van"
    ),
    "annotation": lambda tenant, loan: create_annotation(
        actor=tenant.admin, client_id=uuid4(), subject=loan, text="Chased"
    ),
}


@pytest.fixture(autouse=True)
def start_before_period(time_machine):
    time_machine.move_to("2030-11-28T10:00Z")


def list_rows(tenant, report_type):
    return download_csv_rows(create_client(tenant.admin), report_type, **PERIOD)


def read_pdf_from_summary(tenant, path):
    text = download_pdf_text(create_client(tenant.admin), path, **PERIOD)
    return PAGE_BREAK_PATTERN.sub("", text.partition("Summary")[2])


def read_documents(tenant, report_type, asset=None):
    return [
        list_rows(tenant, report_type),
        read_pdf_from_summary(tenant, f"/reports/{report_type}.pdf"),
        asset and read_pdf_from_summary(tenant, f"/assets/{asset.id}/evidence.pdf"),
    ]


def test_loan_that_spans_the_period_is_listed_as_open(tenant, time_machine):
    loan = create_loan(tenant, due_at=LATER_DUE_AT)
    time_machine.move_to(AFTER_PERIOD)
    create_returned_loan(tenant, loan)

    assert [(row["status"], row["returned_at"]) for row in list_rows(tenant, "loans")] == [("active", "")]


def test_loan_that_ended_before_the_period_is_not_listed(tenant):
    create_returned_loan(tenant)

    assert list_rows(tenant, "loans") == []


def test_loan_written_off_before_the_period_is_not_listed_after_a_later_return(tenant, time_machine):
    loan = create_loan(tenant)
    LOAN_EVENTS["write-off"](tenant, loan)
    time_machine.move_to(AFTER_PERIOD)

    create_returned_loan(tenant, loan, recorded_offline=True)

    assert list_rows(tenant, "loans") == []


def test_extension_in_the_period_sets_the_due_time(tenant, time_machine):
    loan = create_loan(tenant)
    time_machine.move_to(IN_PERIOD)
    extend_loan(actor=tenant.admin, loan=loan, due_at=LATER_DUE_AT)

    assert [row["due_at"] for row in list_rows(tenant, "loans")] == ["2030-12-20 10:00:00"]


def test_offline_return_from_the_period_counts_when_it_arrives(tenant, time_machine):
    loan = create_loan(tenant)
    time_machine.move_to(AFTER_PERIOD)

    create_returned_loan(tenant, loan, returned_at=datetime.fromisoformat(IN_PERIOD), recorded_offline=True)

    assert [row["status"] for row in list_rows(tenant, "loans")] == ["returned"]


@pytest.mark.parametrize("event_name", LOAN_EVENTS)
def test_later_event_of_a_loan_changes_nothing(tenant, time_machine, event_name):
    loan = create_loan(tenant)
    time_machine.move_to(AFTER_PERIOD)
    expected_documents = read_documents(tenant, "loans", loan.asset)

    LOAN_EVENTS[event_name](tenant, loan)

    assert read_documents(tenant, "loans", loan.asset) == expected_documents


def test_only_the_earlier_issue_that_was_still_open_is_listed(tenant):
    create_resolved_issue(tenant, create_asset(tenant))
    create_issue(tenant, description="Cable split")

    assert [row["description"] for row in list_rows(tenant, "issues")] == ["Cable split"]


def test_pack_counts_an_issue_that_was_resolved_later_as_unresolved(tenant, time_machine):
    issue = create_issue(tenant)
    time_machine.move_to(AFTER_PERIOD)

    resolve_issue(actor=tenant.admin, issue=issue, note="Guard replaced")

    assert "1 Unresolved issues" in read_pdf_from_summary(tenant, f"/assets/{issue.asset_id}/evidence.pdf")


def test_later_repair_changes_nothing(tenant, time_machine):
    issue = create_issue(tenant)
    time_machine.move_to(AFTER_PERIOD)
    expected_documents = read_documents(tenant, "issues", issue.asset)

    acknowledge_issue(actor=tenant.admin, issue=issue)
    resolve_issue(actor=tenant.admin, issue=issue, note="Guard replaced", repaired_by="Acme")

    assert read_documents(tenant, "issues", issue.asset) == expected_documents


def test_later_review_of_an_inspection_changes_nothing(tenant, time_machine):
    time_machine.move_to(IN_PERIOD)
    inspection = create_inspection(tenant, lat=50, locationReason="At the repair shop")
    time_machine.move_to(AFTER_PERIOD)
    expected_documents = read_documents(tenant, "inspections", inspection.asset)

    assert create_client(tenant.admin).post(f"/inspections/{inspection.id}/review").status_code == 200

    assert read_documents(tenant, "inspections", inspection.asset) == expected_documents


def test_later_expiry_and_renewal_of_a_certificate_change_nothing(tenant, time_machine):
    certificate = create_certificate(tenant, expires_on=date(2030, 12, 5))
    time_machine.move_to(AFTER_PERIOD)
    expected_documents = read_documents(tenant, "certificates", certificate.asset)

    time_machine.move_to("2030-12-30T10:00Z")
    create_certificate(tenant, certificate.asset, certificate.certificate_type)

    assert read_documents(tenant, "certificates", certificate.asset) == expected_documents


def test_later_voiding_of_a_qualification_changes_nothing(tenant, time_machine):
    qualification = create_qualification(tenant)
    time_machine.move_to(AFTER_PERIOD)
    expected_documents = read_documents(tenant, "qualifications")

    void_qualification(tenant, qualification)

    assert read_documents(tenant, "qualifications") == expected_documents
