import pytest

from kitproof.issues.tests.factories import create_issue
from kitproof.loans.tests.factories import create_loan
from kitproof.reports.tests.downloads import ALL_DATES, download_csv_rows, download_pdf_text


@pytest.mark.parametrize("path", ["/loans/{id}/evidence.pdf", "/reports/loans.pdf"])
def test_pdf_prints_a_shown_issue_with_its_description(tenant, path):
    restriction = {"code": "open_issue", "level": "advisory", "description": "Cable sheath split"}
    loan = create_loan(tenant, shown_restrictions=[restriction])

    text = download_pdf_text(tenant.supervisor_client, path.format(id=loan.id), **ALL_DATES)

    assert "Open issue: “Cable sheath split” (shown before signing)" in text


def test_pdf_marks_a_restriction_that_was_not_shown(tenant):
    loan = create_loan(tenant, create_issue(tenant).asset, recorded_offline=True)

    text = download_pdf_text(tenant.supervisor_client, f"/loans/{loan.id}/evidence.pdf")

    assert "Out of service: “Guard is cracked” (not shown before signing)" in text


def test_csv_lists_the_restrictions(tenant):
    restriction = {"code": "open_issue", "level": "advisory", "description": "Cable sheath split"}
    create_loan(tenant, shown_restrictions=[restriction])

    [row] = download_csv_rows(tenant.admin_client, "loans")

    assert row["restrictions"] == "open_issue: Cable sheath split; never_inspected (not shown)"
