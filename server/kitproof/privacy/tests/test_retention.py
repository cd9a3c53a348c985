from datetime import timedelta

import pytest
from django.utils import timezone

from kitproof.accounts.organisations import update_organisation
from kitproof.assets.models import Asset
from kitproof.assets.tests.factories import create_asset, create_missing_report
from kitproof.assignments.tests.factories import create_assignment
from kitproof.audit_chain.models import AuditEntry, AuditPayload
from kitproof.audit_chain.selectors import get_chain_checkpoint, get_chain_head
from kitproof.audit_chain.verification import verify_audit_chain
from kitproof.certificates.tests.factories import create_certificate, get_day
from kitproof.checklists.tests.factories import create_template
from kitproof.inspections.tests.factories import create_inspection
from kitproof.inventory.tests.factories import create_stocktake, create_transfer
from kitproof.issues.services import resolve_issue
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.tests.factories import (
    create_approved_request,
    create_loan,
    create_loan_request,
    create_returned_loan,
)
from kitproof.privacy.retention import purge
from kitproof.privacy.retention.expiry import list_purged_models
from kitproof.privacy.retention.purge import purge_organisation
from kitproof.privacy.tasks import start_nightly_purges
from kitproof.privacy.tests.factories import create_data_request, create_renamed_user, post_erasure
from kitproof.privacy.tests.history import (
    annotate_record,
    create_closed_records,
    create_superseded_inspection,
    is_stored,
)
from kitproof.qualifications.tests.factories import create_qualification
from kitproof.shifts.tests.factories import create_shift
from kitproof.sync.models import Change
from kitproof.sync.tests.pulling import get_current_cursor, pull_records
from kitproof.workflows.assets import archive_asset
from tests.tenant import create_client

MODELS_BY_PREVIEW_KEY = {
    **{f"{model.entity_name}Count": model for model in list_purged_models()},
    "auditEntryCount": AuditEntry,
}


def get_preview_counts(tenant, years):
    preview = tenant.admin_client.get("/organisation/retention-preview", {"retentionYears": years}).json()
    return {key: count for key, count in preview.items() if key not in ("cutoffAt", "borrowerCount")}


def create_shifts(tenant, shift_count):
    return [create_shift(tenant, user=tenant.create_user()) for _ in range(shift_count)]


@pytest.mark.parametrize(("years", "expected_status"), [(0, 400), (1, 200), (50, 200), (51, 400)])
def test_retention_period_has_limits(tenant, years, expected_status):
    response = tenant.admin_client.patch("/organisation", {"retentionYears": years})

    assert response.status_code == expected_status


def test_nightly_job_purges_expired_records(tenant, advance_years, monkeypatch):
    monkeypatch.setattr("kitproof.privacy.tasks.enqueue_task", lambda task, *arguments: task(*arguments))
    records = create_closed_records(tenant)
    advance_years(7)

    start_nightly_purges()

    assert list(filter(is_stored, records)) == []


def test_records_within_the_period_are_kept(tenant, advance_years):
    records = create_closed_records(tenant)
    advance_years(5)

    purge_organisation(tenant.organisation.id)

    assert list(filter(is_stored, records)) == records


def test_records_of_another_organisation_are_kept(tenant, other_tenant, advance_years):
    records = create_closed_records(other_tenant)
    advance_years(7)

    purge_organisation(tenant.organisation.id)

    assert list(filter(is_stored, records)) == records


def test_preview_counts_what_the_purge_removes(tenant, advance_years):
    create_closed_records(tenant)
    for create_record in (create_missing_report, create_stocktake, create_transfer):
        create_record(tenant)
    create_qualification(tenant, expires_on=get_day(1))
    archive_asset(actor=tenant.admin, asset=create_certificate(tenant).asset)
    advance_years(6)
    preview_counts = get_preview_counts(tenant, years=2)
    rows_by_key = {key: list(model.unscoped.all()) for key, model in MODELS_BY_PREVIEW_KEY.items()}
    update_organisation(actor=tenant.admin, retention_years=2)

    purge_organisation(tenant.organisation.id)

    removed_counts = {key: sum(not is_stored(row) for row in rows) for key, rows in rows_by_key.items()}
    assert removed_counts == preview_counts
    assert 0 not in preview_counts.values()


@pytest.mark.parametrize(
    "create_record", [create_loan, create_issue, create_assignment, create_loan_request, create_data_request]
)
def test_open_record_is_kept(tenant, advance_years, create_record):
    record = create_record(tenant)
    advance_years(7)

    purge_organisation(tenant.organisation.id)

    assert is_stored(record)


def test_only_inspection_is_kept_when_an_imported_last_check_is_later(tenant, advance_years):
    inspection = create_inspection(tenant)
    Asset.unscoped.update(last_check_at=inspection.checked_at + timedelta(hours=1))
    advance_years(7)

    purge_organisation(tenant.organisation.id)

    assert is_stored(inspection)


def test_period_of_a_loan_runs_from_its_return(tenant, advance_years):
    loan_request = create_approved_request(tenant)
    loan = create_loan(tenant, loan_request.asset, loan_request=loan_request)
    advance_years(7)
    create_returned_loan(tenant, loan)

    purge_organisation(tenant.organisation.id)

    assert (is_stored(loan), is_stored(loan_request)) == (True, True)


def test_latest_inspection_is_kept_with_its_assignment_and_issue(tenant, advance_years):
    assignment = create_assignment(tenant)
    inspection = create_inspection(tenant, assignment.asset, is_failed=True, assignmentId=str(assignment.id))
    issue = resolve_issue(actor=tenant.supervisor, issue=inspection.issues.get(), note="Repaired")
    advance_years(7)

    purge_organisation(tenant.organisation.id)

    assert [is_stored(row) for row in (inspection, assignment, issue)] == [True, True, True]


def test_pass_that_keeps_its_asset_in_date_is_kept(tenant, advance_years):
    asset = create_asset(tenant, interval_days=3650)
    inspection = create_inspection(tenant, asset)
    create_inspection(tenant, asset, templateId=create_template(tenant, items=asset.template.items).id)
    advance_years(7)

    purge_organisation(tenant.organisation.id)

    assert is_stored(inspection)


def test_archived_asset_loses_its_latest_inspection_and_summary(tenant, advance_years):
    inspection = create_inspection(tenant)
    asset = inspection.asset
    tenant.admin_client.post(f"/assets/{asset.id}/archive")
    advance_years(7)

    purge_organisation(tenant.organisation.id)

    asset.refresh_from_db()
    assert (is_stored(inspection), asset.last_check, asset.last_check_at) == (False, None, None)


def test_inspection_of_unresolved_issue_is_kept(tenant, advance_years):
    inspection = create_superseded_inspection(tenant, is_failed=True)
    advance_years(7)

    purge_organisation(tenant.organisation.id)

    assert is_stored(inspection)


@pytest.mark.parametrize("create_record", [create_superseded_inspection, create_returned_loan])
def test_recent_annotation_keeps_its_record(tenant, advance_years, create_record):
    record = create_record(tenant)
    advance_years(7)
    annotate_record(tenant, record)

    purge_organisation(tenant.organisation.id)

    assert is_stored(record)


def test_device_clock_in_the_past_does_not_expire_an_inspection(tenant):
    device_time = (timezone.now() - timedelta(days=3650)).isoformat()
    inspection = create_superseded_inspection(tenant, startedAt=device_time, submittedAt=device_time)

    purge_organisation(tenant.organisation.id)

    assert is_stored(inspection)


def test_each_batch_is_audited_with_its_count(tenant, advance_years, monkeypatch):
    monkeypatch.setattr(purge, "ROWS_PER_BATCH", 2)
    create_shifts(tenant, 3)
    advance_years(7)

    purge_organisation(tenant.organisation.id)

    entries = tenant.admin_client.get("/audit-entries").json()["results"]
    assert [entry["after"] for entry in reversed(entries)] == [
        {"recordType": "shift", "recordCount": 2},
        {"recordType": "shift", "recordCount": 1},
        {"recordType": "audit entry", "recordCount": 2},
        {"recordType": "audit entry", "recordCount": 1},
    ]


def test_longer_period_stops_a_running_purge(tenant, advance_years, monkeypatch):
    shifts = create_shifts(tenant, 3)
    advance_years(7)
    delete_records = purge.delete_records

    def delete_and_lengthen_period(write, records):
        delete_records(write, records)
        tenant.organisation.retention_years = 10
        tenant.organisation.save()

    monkeypatch.setattr(purge, "ROWS_PER_BATCH", 1)
    monkeypatch.setattr(purge, "delete_records", delete_and_lengthen_period)

    purge_organisation(tenant.organisation.id)

    assert sum(map(is_stored, shifts)) == 2


def test_purged_content_is_in_no_audit_payload(tenant, advance_years):
    create_closed_records(tenant)
    advance_years(7)

    purge_organisation(tenant.organisation.id)

    assert not AuditPayload.unscoped.filter(content__regex="Guard replaced|Sticks open").exists()


def test_audit_chain_verifies_from_the_last_expired_entry(tenant, advance_years, monkeypatch):
    monkeypatch.setattr(purge, "ROWS_PER_BATCH", 2)
    user = create_renamed_user(tenant)
    last_expired_link = get_chain_head(tenant.organisation.id)
    advance_years(7)
    post_erasure(tenant, user)

    purge_organisation(tenant.organisation.id)

    assert get_chain_checkpoint(tenant.organisation.id) == last_expired_link
    assert verify_audit_chain(tenant.organisation.id).is_chain_valid


def test_old_audit_entry_after_a_recent_one_is_kept(tenant, advance_years):
    create_shifts(tenant, 1)
    advance_years(-7)
    create_shifts(tenant, 1)
    advance_years(7)

    purge_organisation(tenant.organisation.id)

    assert AuditEntry.unscoped.filter(entity="shift").count() == 2


def test_sync_changes_of_purged_records_are_deleted(tenant, advance_years):
    records = create_closed_records(tenant)
    advance_years(7)

    purge_organisation(tenant.organisation.id)

    assert not Change.unscoped.filter(entity_id__in=[record.id for record in records]).exists()


def test_only_a_device_that_missed_a_purged_tombstone_gets_a_full_pull(tenant, advance_years):
    issue = create_issue(tenant)
    stale_cursor = get_current_cursor(create_client(tenant.staff))
    resolve_issue(actor=tenant.supervisor, issue=issue, note="Repaired")
    current_cursor = get_current_cursor(create_client(tenant.staff))
    advance_years(7)

    purge_organisation(tenant.organisation.id)

    assert list(pull_records(tenant.staff_client, "site", stale_cursor)) == [str(tenant.site.id)]
    assert pull_records(tenant.staff_client, "site", current_cursor) == {}
