from datetime import UTC, datetime, timedelta

import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.checklists.tests.factories import build_item, create_template
from kitproof.inspections.tests.factories import build_failed_answer, create_inspection
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.services import extend_loan
from kitproof.loans.tests.factories import create_loan, create_returned_loan
from kitproof.media.storage import get_media_storage
from kitproof.media.tests.factories import create_media
from kitproof.reports.tests.downloads import ALL_DATES, download_pdf, download_pdf_text


def download_pack_text(tenant, asset, **query):
    return download_pdf_text(tenant.supervisor_client, f"/assets/{asset.id}/evidence.pdf", **query)


def download_inspection_text(tenant, inspection):
    return download_pdf_text(tenant.staff_client, f"/inspections/{inspection.id}/evidence.pdf")


def test_pack_without_history_says_so(tenant):
    create_inspection(tenant)

    assert "No checks in this period." in download_pack_text(tenant, create_asset(tenant))


def test_pack_says_that_the_next_inspection_is_overdue(tenant):
    inspection = create_inspection(
        tenant, startedAt="2023-12-25T09:00Z", submittedAt="2023-12-25T09:00Z", recordedOffline=True
    )

    assert "Next check due 1 Jan 2024, 09:00, overdue" in download_pack_text(tenant, inspection.asset)


def test_pack_of_an_uninspected_asset_prints_its_restriction(tenant):
    assert "Readiness Check first Restrictions Has not passed a check yet" in download_pack_text(
        tenant, create_asset(tenant)
    )


def test_pack_prints_an_advisory_issue_under_the_readiness(tenant):
    issue = create_issue(tenant, create_inspection(tenant).asset, severity="low")

    assert "Readiness In date Restrictions Open issue: Guard is cracked" in download_pack_text(
        tenant, issue.asset
    )


def test_inspection_shows_when_it_was_started(tenant):
    inspection = create_inspection(
        tenant, startedAt="2024-01-01T09:00Z", submittedAt="2024-01-04T10:00Z", recordedOffline=True
    )

    assert "Started 1 Jan 2024, 09:00" in download_inspection_text(tenant, inspection)


@pytest.fixture
def empty_inspection(tenant):
    asset = create_asset(tenant)
    answers = [{"itemId": asset.template.items[0]["id"], "value": "na", "note": "Could not find it"}]
    return create_inspection(tenant, asset, answers=answers, recordedOffline=True)


def test_empty_inspection_is_not_printed_as_passed(tenant, empty_inspection):
    assert "Result Nothing inspected" in download_inspection_text(tenant, empty_inspection)


def test_report_counts_only_a_pass_without_findings_as_passed(tenant, empty_inspection):
    create_inspection(
        tenant, create_asset(tenant, create_template(tenant, [build_item(critical=False)])), is_failed=True
    )
    create_inspection(tenant, aiCondition={"score": 1})

    text = download_pdf_text(tenant.admin_client, "/reports/inspections.pdf")

    assert "3 Checks 0 Passed 1 Failed 3 Location verified 1 Passed with failed items 1 Not inspected" in text


@pytest.mark.parametrize(
    "path",
    [
        "/assets/{record.asset_id}/evidence.pdf",
        "/inspections/{record.id}/evidence.pdf",
        "/reports/audit.pdf",
        "/reports/inspections.pdf",
        "/reports/issues.pdf",
    ],
)
def test_inspection_with_200_long_failed_labels_is_printed(tenant, path):
    items = [build_item(label=f"{'Guard closes fully ' * 15}#{index}") for index in range(200)]
    inspection = create_inspection(
        tenant, create_asset(tenant, create_template(tenant, items)), is_failed=True
    )

    assert "#199" in download_pdf_text(tenant.admin_client, path.format(record=inspection))


def test_answers_follow_the_template_version_that_was_used(tenant):
    asset = create_inspection(tenant).asset
    edit = tenant.admin_client.patch(f"/templates/{asset.template_id}", {"items": [build_item(label="New")]})
    assert edit.json()["version"] == 2

    assert "1 Guard closes (critical) Passed" in download_pack_text(tenant, asset)


def test_number_outside_its_range_is_marked(tenant):
    item = build_item(label="Pressure", type="number", critical=False, min=6, max=8, unit="bar")
    asset = create_asset(tenant, create_template(tenant, [item]))
    create_inspection(tenant, asset, answers=[build_failed_answer(item, 5.5)])

    assert "Pressure (6 to 8 bar) 5.5 bar, out of range Sticks open" in download_pack_text(tenant, asset)


def test_inspection_shows_its_position(tenant):
    assert "Position 53.80000, -1.55000" in download_inspection_text(tenant, create_inspection(tenant))


def test_inspection_shows_both_scores(tenant):
    inspection = create_inspection(tenant, aiCondition={"score": 3, "aiScore": 5, "notes": ""})

    assert "3 of 5, Fair (AI suggested 5 of 5, As new)" in download_inspection_text(tenant, inspection)


def test_pass_with_unserviceable_score_says_that_it_blocked_the_asset(tenant):
    inspection = create_inspection(tenant, aiCondition={"score": 1})

    assert "Result Passed, but taken out of service" in download_inspection_text(tenant, inspection)


def test_pass_with_a_failed_non_critical_item_says_so(tenant):
    asset = create_asset(tenant, create_template(tenant, [build_item(critical=False)]))
    inspection = create_inspection(tenant, asset, is_failed=True)

    assert "Result Passed, with 1 failed item" in download_inspection_text(tenant, inspection)


def test_earlier_pass_shows_that_the_asset_is_now_out_of_service(tenant):
    inspection = create_inspection(tenant)
    create_issue(tenant, inspection.asset)

    assert "Status of the asset today Out of service" in download_inspection_text(tenant, inspection)


def test_timeline_orders_records_of_every_kind_by_time(tenant):
    author = tenant.create_user(name="Sam Reed")
    asset = create_asset(tenant)
    create_inspection(tenant, asset, author, submittedAt="2024-01-03T09:00Z", recordedOffline=True)
    create_issue(tenant, asset, actor=author, severity="low", reported_at=datetime(2024, 1, 2, 9, tzinfo=UTC))
    create_loan(tenant, asset, borrower_user=author, out_at=datetime(2024, 1, 1, 9, tzinfo=UTC))

    assert (
        "1 Jan 2024, 09:00 Borrowed Sam Reed 4 of 5, Good "
        "2 Jan 2024, 09:00 Issue reported Sam Reed Low severity "
        "3 Jan 2024, 09:00 Check Sam Reed Passed"
    ) in download_pack_text(tenant, asset)


def test_largest_inspection_is_printed_in_full(tenant):
    items = [build_item(label=f"Bolt {index}") for index in range(200)]
    answers = [{"itemId": item["id"], "value": "pass"} for item in items]
    answers[0]["note"] = "§\n" * 1000
    asset = create_asset(tenant, create_template(tenant, items))
    create_inspection(tenant, asset, answers=answers, lat=50, locationReason="¶" * 2000)

    text = download_pack_text(tenant, asset)

    assert (text.count("Bolt"), text.count("§"), text.count("¶")) == (200, 1000, 2000)


def test_issue_shows_its_resolution(tenant):
    issue = create_issue(tenant)
    tenant.supervisor_client.post(f"/issues/{issue.id}/resolve", {"note": "Guard replaced"})

    assert "Resolution Guard replaced" in download_pack_text(tenant, issue.asset)


def test_loan_shows_its_extension(tenant):
    loan = create_loan(tenant)
    extend_loan(actor=tenant.admin, loan=loan, due_at=loan.due_at + timedelta(days=1), reason="Job overran")

    assert f"by {tenant.admin.name}) Job overran" in download_pack_text(tenant, loan.asset)


@pytest.mark.parametrize(
    ("day", "is_included"), [("2024-01-09", False), ("2024-01-15", True), ("2024-01-21", False)]
)
def test_loan_is_included_if_it_was_open_during_the_period(tenant, day, is_included):
    loan = create_loan(tenant, out_at=datetime(2024, 1, 10, tzinfo=UTC))
    create_returned_loan(tenant, loan, returned_at=datetime(2024, 1, 20, tzinfo=UTC))

    assert ("Loan to" in download_pack_text(tenant, loan.asset, startDate=day, endDate=day)) == is_included


def test_loan_embeds_both_signatures(tenant):
    loan = create_loan(
        tenant, out_signature_key=create_media(tenant.supervisor, "signature", size=(90, 30)).id
    )
    return_signature = create_media(tenant.staff, "signature", size=(80, 30))
    create_returned_loan(tenant, loan, return_signature_key=return_signature.id)

    [page] = download_pdf(tenant.staff_client, f"/loans/{loan.id}/evidence.pdf").pages

    assert sorted(image.image.size for image in page.images) == [(80, 30), (90, 30)]


def test_photo_that_is_still_uploading_is_noted(tenant):
    inspection = create_inspection(tenant, is_failed=True)

    assert "Pictures not yet uploaded: Item 1" in download_pack_text(tenant, inspection.asset)


def test_photo_that_is_missing_from_storage_is_noted(tenant):
    photo = create_media(tenant.staff)
    issue = create_issue(tenant, photo_keys=[photo.id])
    get_media_storage().delete(photo.storage_name)

    assert "Pictures that could not be read: As reported" in download_pack_text(tenant, issue.asset)


def test_routine_photos_are_left_out_before_signatures(tenant, monkeypatch):
    monkeypatch.setattr("kitproof.reports.pdf.images.MAX_IMAGE_COUNT", 1)
    asset = create_inspection(tenant, photoKeys=[str(create_media(tenant.staff).id)]).asset
    create_loan(tenant, asset, out_signature_key=create_media(tenant.supervisor, "signature").id)

    text = download_pack_text(tenant, asset)

    assert "limit the file size: Condition" in text
    assert "limit the file size: Loan signed" not in text


@pytest.mark.parametrize("limit_name", ["MAX_RECORD_COUNT", "MAX_ANSWER_COUNT"])
def test_pack_over_a_limit_is_refused(tenant, monkeypatch, limit_name):
    monkeypatch.setattr(f"kitproof.reports.evidence.pack.{limit_name}", 0)
    inspection = create_inspection(tenant)

    response = tenant.admin_client.get(f"/assets/{inspection.asset_id}/evidence.pdf", ALL_DATES)

    assert (response.status_code, response.json()["code"]) == (422, "evidence_pack_too_large")


def test_staff_cannot_export_the_inspection_of_a_colleague(tenant):
    inspection = create_inspection(tenant, author=tenant.create_user())

    assert tenant.staff_client.get(f"/inspections/{inspection.id}/evidence.pdf").status_code == 403


def test_staff_cannot_export_the_loan_of_a_colleague(tenant):
    loan = create_loan(tenant, borrower_user=tenant.create_user())

    assert tenant.staff_client.get(f"/loans/{loan.id}/evidence.pdf").status_code == 404


def test_staff_cannot_export_a_return_that_a_supervisor_signed(tenant):
    loan = create_loan(tenant)
    create_returned_loan(tenant, loan, actor=tenant.supervisor)

    assert tenant.staff_client.get(f"/loans/{loan.id}/evidence.pdf").status_code == 403


@pytest.mark.parametrize(
    ("entity", "create_row"),
    [("asset", create_asset), ("inspection", create_inspection), ("loan", create_loan)],
)
def test_export_is_audited(tenant, entity, create_row):
    download_pdf(tenant.admin_client, f"/{entity}s/{create_row(tenant).id}/evidence.pdf")

    entry = tenant.admin_client.get("/audit-entries").json()["results"][0]
    assert (entry["entity"], entry["action"]) == (entity, "exported")
