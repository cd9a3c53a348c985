import re
from io import BytesIO

import pytest
from pypdf import PdfReader
from reportlab.platypus import SimpleDocTemplate

from kitproof.documents.tests.fonts import require_font_for
from kitproof.inspections.tests.factories import create_inspection
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.settlements import settle_conflict
from kitproof.loans.tests.factories import create_conflicting_loan, create_loan, create_returned_loan
from kitproof.reports.pdf.tables import build_fact_table
from kitproof.reports.tabular.exports import REPORT_CLASSES
from kitproof.reports.tabular.issues import IssueReport
from kitproof.reports.tests.downloads import ALL_DATES, download_pdf, download_pdf_text, extract_page_texts


@pytest.mark.parametrize("report_type", REPORT_CLASSES)
def test_empty_report_says_so(tenant, report_type):
    assert "No records" in download_pdf_text(tenant.admin_client, f"/reports/{report_type}.pdf")


@pytest.mark.parametrize(
    ("report_type", "expected_text"),
    [
        ("inspections", "1 Checks 0 Passed 1 Failed 1 Location verified"),
        ("inspections", "Failed: Guard closes"),
        ("loans", "1 Loans 1 Returned on time 0 Returned late"),
        ("issues", "0 Resolved 1 Not yet resolved"),
        ("audit", "submitted a check of Circular saw"),
    ],
)
def test_report_describes_its_records(tenant, report_type, expected_text):
    create_inspection(tenant, is_failed=True)
    create_returned_loan(tenant)

    assert expected_text in download_pdf_text(tenant.admin_client, f"/reports/{report_type}.pdf")


def test_loan_closed_by_a_settlement_is_not_counted_as_returned(tenant):
    loan = create_conflicting_loan(tenant)
    settle_conflict(actor=tenant.supervisor, loan=loan, kept_loan=loan, note="Wrong tag")

    text = download_pdf_text(tenant.admin_client, "/reports/loans.pdf")

    assert "0 Returned on time 0 Returned late 0 Written off 1 Closed without a return" in text


def test_offline_loan_of_out_of_service_asset_says_so(tenant):
    create_loan(tenant, create_issue(tenant).asset, recorded_offline=True)

    assert "the asset was out of service" in download_pdf_text(tenant.admin_client, "/reports/loans.pdf")


def test_summary_omits_a_record_that_arrives_after_the_rows_are_read(tenant, monkeypatch):
    create_issue(tenant)
    compute_summary = IssueReport.compute_summary

    def compute_summary_after_new_issue(report):
        create_issue(tenant)
        return compute_summary(report)

    monkeypatch.setattr(IssueReport, "compute_summary", compute_summary_after_new_issue)

    assert "Summary 1 Issues" in download_pdf_text(tenant.admin_client, "/reports/issues.pdf")


def test_cover_names_organisation_site_period_and_author(tenant, time_machine):
    time_machine.move_to("2030-07-01T08:30Z", tick=False)

    text = download_pdf_text(tenant.admin_client, "/reports/loans.pdf", siteId=tenant.site.id)

    assert (
        f"Organisation {tenant.organisation.name} Site {tenant.site.name} Period 1 Jan 2000 to 1 Jan 2199 "
        f"Produced 1 Jul 2030, 09:30 by {tenant.admin.name}"
    ) in text


def test_headings_are_printed_once_on_each_page(tenant):
    create_issue(tenant)
    create_issue(tenant, description="Worn\n" * 30)

    pages = extract_page_texts(download_pdf(tenant.admin_client, "/reports/issues.pdf"))

    assert [page.count("Severity Description") for page in pages] == [1, 1]


def test_row_taller_than_a_page_continues_under_repeated_headings(tenant):
    create_issue(tenant, description="Worn\n" * 80)

    pages = extract_page_texts(download_pdf(tenant.admin_client, "/reports/issues.pdf"))

    assert [re.search(r"Page \d of \d", page)[0] for page in pages if "Severity Description" in page] == [
        "Page 1 of 3",
        "Page 2 of 3",
        "Page 3 of 3",
    ]
    assert " ".join(pages).count("Worn") == 80


@pytest.mark.parametrize("line_count", range(14, 32))
def test_row_of_any_height_is_split_across_pages(line_count):
    output = BytesIO()

    SimpleDocTemplate(output, pagesize=(600, 350)).build(
        [build_fact_table([("Note", "Worn\n" * line_count)])]
    )

    assert " ".join(extract_page_texts(PdfReader(output))).count("Worn") == line_count


@pytest.mark.parametrize(
    ("description", "expected_text"),
    [
        ("Glyndŵr Llŷn Łukasz Żółć Ștefan Țăranu", "Glyndŵr Llŷn Łukasz Żółć Ștefan Țăranu"),
        ("<b>Gap < 5 &amp; <para", "<b>Gap < 5 &amp; <para"),
        ("Hot 🔥", "Hot [U+1F525]"),
        pytest.param("Ask 王伟", "Ask 王伟", marks=require_font_for("王")),
    ],
)
def test_text_of_users_is_printed_without_loss(tenant, description, expected_text):
    create_issue(tenant, description=description)

    assert expected_text in download_pdf_text(tenant.admin_client, "/reports/issues.pdf")


def test_printed_head_matches_the_chain_after_later_writes(tenant):
    text = download_pdf_text(tenant.admin_client, "/reports/issues.pdf")
    sequence, printed_hash = re.search(r"entry (\d+), fingerprint ([0-9a-f ]{71})", text).groups()
    create_issue(tenant)

    query = {"printedSequence": sequence, "printedHash": printed_hash}
    body = tenant.admin_client.get("/audit-entries/verify", query).json()

    assert (body["isChainValid"], body["printedHeadStatus"]) == (True, "matches")


@pytest.mark.parametrize(("issue_count", "expected_status"), [(2, 200), (3, 422)])
def test_row_limit_is_enforced(tenant, monkeypatch, issue_count, expected_status):
    monkeypatch.setattr("kitproof.reports.tabular.exports.MAX_PDF_ROW_COUNT", 2)
    for _ in range(issue_count):
        create_issue(tenant)

    assert tenant.admin_client.get("/reports/issues.pdf", ALL_DATES).status_code == expected_status
