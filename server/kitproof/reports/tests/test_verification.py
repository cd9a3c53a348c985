import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.assignments.tests.factories import create_assignment
from kitproof.audit_chain.hashing import compute_payload_digest
from kitproof.audit_chain.models import AuditPayload
from kitproof.certificates.tests.factories import create_certificate, get_day
from kitproof.inspections.tests.factories import create_inspection
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.tests.factories import create_loan
from kitproof.media.tests.factories import create_media
from kitproof.media.verified_files import read_stored_file
from kitproof.privacy.tests.history import annotate_record, create_closed_records
from kitproof.qualifications.tests.factories import create_qualification
from kitproof.reports.tests.downloads import download_pdf, download_pdf_text, extract_page_texts
from kitproof.verification.tests.tampering import (
    delete_row,
    execute_without_triggers,
    insert_copy,
    overwrite_file,
    overwrite_row,
)
from kitproof.workflows.users import update_user

PACK_PATH = "/assets/{record.asset_id}/evidence.pdf"
INSPECTION_PATH = "/inspections/{record.id}/evidence.pdf"
INSPECTION_LIST_PATHS = [PACK_PATH, "/reports/inspections.pdf"]


def download_text(tenant, path, record):
    return download_pdf_text(tenant.admin_client, path.format(record=record))


@pytest.mark.parametrize(
    "path", [*INSPECTION_LIST_PATHS, "/reports/loans.pdf", "/reports/issues.pdf", "/reports/audit.pdf"]
)
def test_untouched_records_are_not_marked(tenant, path):
    assert "match the audit trail" not in download_text(tenant, path, create_closed_records(tenant)[0])


@pytest.mark.parametrize("path", [INSPECTION_PATH, *INSPECTION_LIST_PATHS])
def test_changed_inspection_is_marked_on_the_cover_and_beside_the_record(tenant, path):
    inspection = create_inspection(tenant)
    overwrite_row(inspection, location_verified=False)

    assert download_text(tenant, path, inspection).count("1 check changed outside Kitproof") == 2


@pytest.mark.parametrize("path", [PACK_PATH, "/loans/{record.id}/evidence.pdf", "/reports/loans.pdf"])
def test_changed_borrower_is_marked(tenant, path):
    loan = create_loan(tenant)
    overwrite_row(loan, borrower_user=tenant.admin)

    assert "1 loan changed outside Kitproof" in download_text(tenant, path, loan)


@pytest.mark.parametrize("path", [PACK_PATH, "/reports/issues.pdf"])
def test_inserted_issue_is_marked(tenant, path):
    assert "1 issue added outside Kitproof" in download_text(tenant, path, insert_copy(create_issue(tenant)))


@pytest.mark.parametrize("path", INSPECTION_LIST_PATHS)
def test_deleted_inspection_is_noted(tenant, path):
    inspection = create_inspection(tenant)
    delete_row(inspection)

    assert "1 check deleted outside Kitproof" in download_text(tenant, path, inspection)


@pytest.mark.parametrize("path", INSPECTION_LIST_PATHS)
def test_inspection_moved_out_of_the_period_is_noted(tenant, path):
    inspection = create_inspection(tenant)
    overwrite_row(inspection, checked_at="1999-01-01T00:00Z")

    assert "1 check changed outside Kitproof" in download_text(tenant, path, inspection)


@pytest.mark.parametrize(
    ("report_type", "create_record"),
    [
        ("certificates", create_certificate),
        ("certificates-due", create_certificate),
        ("qualifications", create_qualification),
    ],
)
def test_deleted_record_that_was_entered_before_the_period_is_noted(tenant, report_type, create_record):
    delete_row(create_record(tenant))

    text = download_pdf_text(tenant.admin_client, f"/reports/{report_type}.pdf", startDate=get_day(30))

    assert "deleted outside Kitproof" in text


def test_pack_notes_a_deleted_loan_that_began_before_the_period(tenant):
    loan = create_loan(tenant)
    delete_row(loan)

    text = download_pdf_text(tenant.admin_client, PACK_PATH.format(record=loan), startDate=get_day(30))

    assert "1 loan deleted outside Kitproof" in text


def test_deleted_assignment_is_noted(tenant):
    assignment = create_assignment(tenant)
    delete_row(assignment)

    assert "1 record deleted outside Kitproof" in download_text(tenant, PACK_PATH, assignment)


def test_deleted_annotation_is_noted(tenant):
    inspection = create_inspection(tenant)
    delete_row(annotate_record(tenant, inspection))

    assert "1 note deleted outside Kitproof" in download_text(tenant, INSPECTION_PATH, inspection)


def test_removed_answer_is_marked(tenant):
    inspection = create_inspection(tenant)
    overwrite_row(inspection, answers=[])

    assert "Guard closes (critical) Missing" in download_text(tenant, INSPECTION_PATH, inspection)


def test_renamed_author_is_marked(tenant):
    inspection = create_inspection(tenant)
    overwrite_row(update_user(actor=tenant.admin, user=tenant.staff, name="Sam Reed"), name="Priya Nair")

    assert "1 person's account changed" in download_text(tenant, INSPECTION_PATH, inspection)


def test_record_changed_together_with_its_entry_is_marked(tenant):
    issue = create_issue(tenant)
    overwrite_row(issue, severity="low")
    execute_without_triggers(
        "UPDATE audit_auditpayload SET content = replace(content, ':\"critical\"', ':\"low\"')"
    )
    payload = AuditPayload.unscoped.get(entry__entity="issue")
    digest = compute_payload_digest(payload.salt, payload.content)
    execute_without_triggers(
        f"UPDATE audit_auditentry SET payload_digest = '{digest}' WHERE entity = 'issue'"
    )

    assert "1 issue changed outside Kitproof" in download_text(tenant, "/reports/issues.pdf", issue)


def test_edited_entry_is_marked_in_the_audit_report(tenant):
    issue = create_issue(tenant)
    execute_without_triggers("UPDATE audit_auditentry SET actor_id = NULL WHERE entity = 'issue'")

    assert "changed outside Kitproof" in download_text(tenant, "/reports/audit.pdf", issue)


def test_every_page_warns_of_a_mismatch(tenant):
    overwrite_row(create_issue(tenant), description="Worn\n" * 80)

    pages = extract_page_texts(download_pdf(tenant.admin_client, "/reports/issues.pdf"))

    assert ["Parts of this document do not match" in page for page in pages] == [True, True, True]


def test_forged_summaries_do_not_change_the_printed_readiness(tenant):
    asset = create_asset(tenant)
    overwrite_row(asset, schedule_summaries=create_inspection(tenant).asset.schedule_summaries)

    assert "Readiness Check first" in download_pdf_text(
        tenant.admin_client, f"/assets/{asset.id}/evidence.pdf"
    )


@pytest.mark.parametrize("byte_count", [1, 400])
def test_truncated_photo_is_marked(tenant, byte_count):
    photo = create_media(tenant.staff)
    issue = create_issue(tenant, photo_keys=[photo.id])
    overwrite_file(photo.storage_name, read_stored_file(photo.storage_name)[:byte_count])

    assert "Pictures that do not match the audit trail: As reported" in download_text(
        tenant, PACK_PATH, issue
    )


def test_overwritten_thumbnail_is_not_embedded(tenant, monkeypatch):
    monkeypatch.setattr("kitproof.reports.pdf.images.MAX_FULL_SIZE_IMAGE_COUNT", 0)
    photo = create_media(tenant.staff)
    issue = create_issue(tenant, photo_keys=[photo.id])
    overwrite_file(photo.thumbnail_storage_name)

    pdf = download_pdf(tenant.admin_client, PACK_PATH.format(record=issue))

    assert [image for page in pdf.pages for image in page.images] == []
