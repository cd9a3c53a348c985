import pytest

from kitproof.inspections.tests.factories import create_inspection
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.tests.factories import create_loan
from kitproof.qualifications.tests.factories import create_qualification
from kitproof.reports.tests.downloads import download_csv_rows, download_pdf_text


@pytest.mark.parametrize(
    ("path", "create_record"),
    [
        ("/reports/inspections.pdf", create_inspection),
        ("/reports/answers.pdf", create_inspection),
        ("/reports/issues.pdf", create_issue),
        ("/reports/loans.pdf", create_loan),
        ("/reports/assets.pdf", create_loan),
        ("/reports/qualifications.pdf", create_qualification),
        ("/assets/{record.asset_id}/evidence.pdf", create_inspection),
        ("/inspections/{record.id}/evidence.pdf", create_inspection),
        ("/loans/{record.id}/evidence.pdf", create_loan),
    ],
)
def test_pdf_adds_the_role_of_a_namesake(tenant, path, create_record):
    tenant.create_user(name=tenant.staff.name, role="supervisor")

    text = download_pdf_text(tenant.admin_client, path.format(record=create_record(tenant)))

    assert f"{tenant.staff.name} (Staff)" in text


def test_pdf_adds_the_email_of_a_namesake_with_the_same_role(tenant):
    tenant.create_user(name=tenant.staff.name.upper())

    text = download_pdf_text(tenant.admin_client, f"/loans/{create_loan(tenant).id}/evidence.pdf")

    assert f"{tenant.staff.name} ({tenant.staff.email})" in text


def test_pdf_for_staff_has_no_email_of_a_namesake(tenant):
    tenant.create_user(name=tenant.supervisor.name, role="supervisor")

    text = download_pdf_text(tenant.staff_client, f"/loans/{create_loan(tenant).id}/evidence.pdf")

    assert f"{tenant.supervisor.name} (#{tenant.supervisor.id.hex[:4].upper()})" in text


@pytest.mark.parametrize(
    ("report_type", "header", "create_record"),
    [
        ("inspections", "user_id", create_inspection),
        ("answers", "user_id", create_inspection),
        ("issues", "reported_by_id", create_issue),
        ("loans", "borrower_id", create_loan),
        ("qualifications", "person_id", create_qualification),
    ],
)
def test_spreadsheet_has_the_id_of_the_user(tenant, report_type, header, create_record):
    create_record(tenant)

    assert download_csv_rows(tenant.admin_client, report_type)[0][header] == str(tenant.staff.id)
