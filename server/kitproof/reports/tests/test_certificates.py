import pytest
from django.core.files.base import ContentFile

from kitproof.assets.tests.factories import create_asset
from kitproof.certificates.tests.factories import (
    create_certificate,
    create_certificate_type,
    create_requiring_category,
    get_day,
)
from kitproof.loans.tests.factories import create_loan
from kitproof.media.storage import get_media_storage
from kitproof.media.tests.factories import create_document
from kitproof.qualifications.tests.factories import create_qualification, create_restricted_asset
from kitproof.reports.tests.downloads import download_csv_rows, download_pdf, download_pdf_text


def download_pack_text(tenant, asset):
    return download_pdf_text(tenant.supervisor_client, f"/assets/{asset.id}/evidence.pdf")


def list_references(tenant, report_type, **query):
    return [row["reference"] for row in download_csv_rows(tenant.supervisor_client, report_type, **query)]


@pytest.fixture
def document(tenant):
    return create_document(tenant.supervisor, page_count=2)


@pytest.fixture
def certificate(tenant, document):
    return create_certificate(tenant, reference="TE-1", document_keys=[document.id])


def test_pack_ends_with_an_image_of_each_page_of_the_report(tenant, certificate):
    pages = download_pdf(tenant.supervisor_client, f"/assets/{certificate.asset_id}/evidence.pdf").pages

    assert [len(page.images) for page in pages[-2:]] == [1, 1]
    assert "page 2 of 2" in pages[-1].extract_text()


def test_pack_lists_a_report_that_exceeds_the_page_limit(tenant, certificate, monkeypatch):
    monkeypatch.setattr("kitproof.reports.pdf.attachments.MAX_APPENDED_PAGE_COUNT", 1)

    assert "Left out to limit the file size" in download_pack_text(tenant, certificate.asset)


def test_pack_does_not_append_a_replaced_report(tenant, certificate, document):
    get_media_storage().delete(document.storage_name)
    get_media_storage().save(document.storage_name, ContentFile(b"%PDF-1.4"))

    text = download_pack_text(tenant, certificate.asset)

    assert "Does not match the audit trail" in text
    assert "· page 1" not in text


def test_pack_prints_the_qualification_of_a_borrower_and_of_nobody_else(tenant):
    qualification_type = create_qualification(tenant).qualification_type
    create_qualification(tenant, qualification_type, user=tenant.admin, reference="OP-2")
    loan = create_loan(tenant, create_restricted_asset(tenant, qualification_type))

    text = download_pack_text(tenant, loan.asset)

    assert text.count("Card number") == 1
    assert "Card number OP-204518" in text


def test_pack_of_an_asset_without_certificates_has_no_such_chapter(tenant):
    assert "ertificates" not in download_pack_text(tenant, create_asset(tenant))


def test_certificates_report_holds_those_that_cover_part_of_the_period(tenant):
    create_certificate(tenant, reference="earlier", examined_on=get_day(-200), expires_on=get_day(-20))
    create_certificate(tenant, reference="in force")

    assert list_references(tenant, "certificates", startDate=get_day(-5), endDate=get_day(0)) == ["in force"]


def test_qualifications_report_holds_one_without_an_expiry_date(tenant):
    create_qualification(tenant, reference="earlier", expires_on=get_day(-20))
    create_qualification(tenant, reference="=unlimited", expires_on=None)

    assert list_references(tenant, "qualifications", startDate=get_day(-5)) == ["'=unlimited"]


@pytest.mark.parametrize(
    ("report_type", "create_record"),
    [("certificates-due", create_certificate), ("qualifications-due", create_qualification)],
)
def test_due_list_includes_what_expired_before_the_period(tenant, report_type, create_record):
    for day_count in (31, 30, -5):
        create_record(tenant, reference=f"day {day_count}", expires_on=get_day(day_count))

    assert list_references(tenant, report_type, startDate=get_day(0), endDate=get_day(30)) == [
        "day -5",
        "day 30",
    ]


@pytest.mark.parametrize(
    "report_type", ["certificates", "certificates-due", "qualifications", "qualifications-due"]
)
def test_pdf_report_prints_the_reference(tenant, report_type):
    create_certificate(tenant, reference="REF-77")
    create_qualification(tenant, reference="REF-77")

    assert "REF-77" in download_pdf_text(
        tenant.supervisor_client, f"/reports/{report_type}.pdf", siteId=tenant.site.id
    )


@pytest.fixture
def uncertified_asset(tenant):
    return create_asset(
        tenant, category_name=create_requiring_category(tenant, create_certificate_type(tenant)).name
    )


def test_due_csv_holds_an_asset_without_its_required_certificate(tenant, uncertified_asset):
    [row] = download_csv_rows(tenant.supervisor_client, "certificates-due")

    assert (row["asset_tag"], row["type"], row["reference"]) == (
        uncertified_asset.asset_tag,
        "Thorough examination",
        "",
    )


def test_due_count_includes_an_asset_without_its_required_certificate(tenant, uncertified_asset):
    period = {"startDate": "2030-01-01", "endDate": "2030-01-31"}

    response = tenant.supervisor_client.get("/reports/certificates-due/count", period)

    assert response.json()["rowCount"] == 1


def test_due_pdf_holds_an_asset_without_its_required_certificate(tenant, uncertified_asset):
    text = download_pdf_text(tenant.supervisor_client, "/reports/certificates-due.pdf")

    assert f"No certificate yet {uncertified_asset.name}" in text
