from datetime import date, datetime

import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.certificates.tests.factories import create_certificate
from kitproof.inspections.tests.factories import create_inspection
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.tests.factories import create_loan
from kitproof.qualifications.tests.factories import create_qualification
from kitproof.reports.tabular.exports import REPORT_CLASSES
from kitproof.reports.tests.downloads import ALL_DATES, download_csv_rows, download_workbook_rows


@pytest.mark.parametrize("report_type", REPORT_CLASSES)
def test_first_row_fills_the_same_columns_as_in_the_csv(tenant, report_type):
    create_inspection(tenant, is_failed=True)
    create_loan(tenant)
    create_certificate(tenant)
    create_qualification(tenant)
    csv_row = download_csv_rows(tenant.admin_client, report_type)[0]

    row = download_workbook_rows(tenant.admin_client, report_type)[0]

    assert [(header, cell.value is None) for header, cell in row.items()] == [
        (header, text == "") for header, text in csv_row.items()
    ]


@pytest.mark.parametrize(
    "text", ["00123", "1E5", "=1+1", "{=A1}", "-5", "#N/A", "<r><t>x</t></r>", "http://a.b"]
)
def test_text_of_users_is_a_text_cell(tenant, text):
    create_issue(tenant, create_asset(tenant, asset_tag=text))

    [row] = download_workbook_rows(tenant.admin_client, "issues")

    cell = row["asset_tag"]
    assert (cell.value, cell.data_type, cell.number_format, cell.hyperlink) == (text, "s", "@", None)


def test_times_numbers_and_booleans_are_typed(tenant, time_machine):
    time_machine.move_to("2030-07-01T08:30Z", tick=False)
    create_inspection(tenant)

    [row] = download_workbook_rows(tenant.admin_client, "inspections")

    assert [
        (row[name].value, row[name].data_type) for name in ("checked_at", "condition_score", "verified")
    ] == [
        (datetime.fromisoformat("2030-07-01T09:30"), "d"),
        (4, "n"),
        (True, "b"),
    ]


def test_date_is_shown_without_a_time(tenant):
    create_certificate(tenant, expires_on=date(2040, 3, 1))

    [row] = download_workbook_rows(tenant.admin_client, "certificates")

    assert (row["expires_on"].value.date(), row["expires_on"].number_format) == (
        date(2040, 3, 1),
        "dd/mm/yyyy",
    )


@pytest.mark.parametrize(("issue_count", "expected_status"), [(2, 200), (3, 422)])
def test_row_limit_is_enforced(tenant, monkeypatch, issue_count, expected_status):
    monkeypatch.setattr("kitproof.reports.tabular.exports.MAX_XLSX_ROW_COUNT", 2)
    for _ in range(issue_count):
        create_issue(tenant)

    assert tenant.admin_client.get("/reports/issues.xlsx", ALL_DATES).status_code == expected_status
