import codecs

import pytest

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.assets.tests.factories import create_asset
from kitproof.certificates.tests.factories import create_certificate
from kitproof.inspections.tests.factories import create_inspection
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.tests.factories import build_condition, create_loan, create_returned_loan
from kitproof.qualifications.tests.factories import create_qualification
from kitproof.reports.tabular.exports import REPORT_CLASSES
from kitproof.reports.tests.downloads import ALL_DATES, download_csv_rows


def create_inspection_at(tenant, instant, asset=None):
    return create_inspection(tenant, asset, startedAt=instant, submittedAt=instant, recordedOffline=True)


def test_inspections_have_one_row_each(tenant):
    author = tenant.create_user(name="Siân Wójcik")
    asset = create_asset(tenant)
    create_inspection(tenant, asset, author)
    create_inspection(tenant, asset, author, lat=50, locationReason="At the repair shop")
    create_inspection(tenant, asset, author, is_failed=True)

    rows = download_csv_rows(tenant.supervisor_client, "inspections")

    assert [(row["asset"], row["user"], row["result"], row["verified"]) for row in rows] == [
        ("Circular saw", "Siân Wójcik", "pass", "true"),
        ("Circular saw", "Siân Wójcik", "pass", "false"),
        ("Circular saw", "Siân Wójcik", "fail", "true"),
    ]


@pytest.mark.parametrize("report_type", REPORT_CLASSES)
def test_empty_report_is_a_byte_order_mark_and_a_header(tenant, report_type):
    content = tenant.supervisor_client.get(f"/reports/{report_type}.csv", ALL_DATES).getvalue()

    assert (content[:3], content.count(b"\n")) == (codecs.BOM_UTF8, 1)


@pytest.mark.parametrize("report_type", REPORT_CLASSES)
def test_rows_of_another_organisation_are_excluded(tenant, other_tenant, report_type):
    create_inspection(other_tenant, is_failed=True)
    create_loan(other_tenant)

    assert download_csv_rows(tenant.admin_client, report_type) == []


def test_dates_are_inclusive_in_the_time_zone_of_the_site(tenant):
    for instant in ["06-30T22:59", "06-30T23:00", "07-01T22:59", "07-01T23:00"]:
        create_inspection_at(tenant, f"2024-{instant}Z")

    rows = download_csv_rows(tenant.admin_client, "inspections", startDate="2024-07-01", endDate="2024-07-01")

    assert [row["checked_at"] for row in rows] == ["2024-07-01 00:00:00", "2024-07-01 23:59:00"]


def test_site_filter_excludes_other_sites(tenant):
    site = SiteFactory(organisation=tenant.organisation, name="York Yard")
    create_issue(tenant, create_asset(tenant, site=site))
    create_issue(tenant)

    rows = download_csv_rows(tenant.admin_client, "issues", siteId=site.id)

    assert [row["site"] for row in rows] == ["York Yard"]


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "\r=1"])
def test_formula_is_prefixed_with_an_apostrophe(tenant, text):
    create_issue(tenant, description=text)

    [row] = download_csv_rows(tenant.admin_client, "issues")

    assert row["description"] == f"'{text}"


@pytest.mark.parametrize("report_type", REPORT_CLASSES)
def test_no_cell_starts_a_formula(tenant, report_type):
    user = tenant.create_user(name="=1+1", role="supervisor")
    site = SiteFactory(organisation=tenant.organisation, name="=1+1")
    asset = create_asset(tenant, name="=1+1", asset_tag="=1+1", site=site)
    condition = build_condition() | {"notes": "=1+1"}
    loan = create_loan(tenant, asset, actor=user, borrower_user=user, out_condition=condition)
    create_returned_loan(tenant, loan, return_condition=condition)
    create_inspection(tenant, asset, user, is_failed=True, lat=50, locationReason="=1+1")
    create_certificate(tenant, asset, actor=user, examiner_name="=1+1", reference="=1+1")
    create_qualification(tenant, user=user, reference="=1+1")

    cells = [cell for row in download_csv_rows(tenant.admin_client, report_type) for cell in row.values()]

    assert "'=1+1" in cells
    assert [cell for cell in cells if cell.startswith("=")] == []


def test_quotes_commas_and_line_breaks_stay_in_one_cell(tenant):
    create_issue(tenant, description='Blade, 7" 100%\nworn')

    [row] = download_csv_rows(tenant.admin_client, "issues")

    assert row["description"] == 'Blade, 7" 100%\nworn'


def test_loan_row_has_both_condition_scores(tenant):
    create_returned_loan(tenant, return_condition=build_condition(2))

    [row] = download_csv_rows(tenant.admin_client, "loans")

    assert (row["status"], row["out_score"], row["return_score"]) == ("returned", "4", "2")


@pytest.mark.parametrize("report_type", REPORT_CLASSES)
def test_count_equals_the_exported_rows(tenant, report_type, monkeypatch):
    monkeypatch.setattr("kitproof.reports.tabular.audit.SEQUENCES_PER_QUERY", 3)
    create_inspection(tenant, is_failed=True)
    create_loan(tenant)
    create_certificate(tenant)
    create_qualification(tenant)

    row_count = tenant.admin_client.get(f"/reports/{report_type}/count", ALL_DATES).json()["rowCount"]

    assert row_count == len(download_csv_rows(tenant.admin_client, report_type)) > 0


@pytest.mark.parametrize("file_format", ["csv", "xlsx", "pdf"])
def test_export_is_audited(tenant, file_format):
    tenant.admin_client.get(f"/reports/loans.{file_format}", ALL_DATES)

    [entry] = tenant.admin_client.get("/audit-entries").json()["results"]
    assert entry["after"] == {"reportType": "loans", "fileFormat": file_format, "siteId": None, **ALL_DATES}


def test_reversed_period_is_refused(tenant):
    response = tenant.admin_client.get("/reports/loans.csv", ALL_DATES | {"endDate": "1999-12-31"})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, ["endDate"])


def test_site_of_another_organisation_is_not_found(tenant, other_tenant):
    response = tenant.admin_client.get("/reports/loans.csv", ALL_DATES | {"siteId": other_tenant.site.id})

    assert response.status_code == 404


def test_unknown_type_is_not_found(tenant):
    assert tenant.admin_client.get("/reports/shifts.csv", ALL_DATES).status_code == 404
