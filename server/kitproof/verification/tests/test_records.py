from datetime import datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from django.apps import apps
from django.core.management import CommandError, call_command

from kitproof.accounts.models import Team, User
from kitproof.accounts.users import create_user
from kitproof.assets.tests.factories import create_asset
from kitproof.checklists.tests.factories import build_item, create_template
from kitproof.core.models import Entity
from kitproof.inspections.tests.factories import create_inspection
from kitproof.issues.models import Issue
from kitproof.issues.services import resolve_issue
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.tests.factories import create_loan
from kitproof.privacy.tests.history import create_closed_records
from kitproof.shifts.tests.factories import create_shift
from kitproof.verification import records
from kitproof.verification.audited_values import get_verified_models
from kitproof.verification.tests.requests import (
    extract_mismatches,
    get_verification,
    get_verification_steps,
    list_mismatches,
)
from kitproof.verification.tests.tampering import delete_row, insert_copy, overwrite_row


def test_untouched_records_are_valid(tenant):
    create_closed_records(tenant)

    body = get_verification(tenant)

    assert (body["areRecordsValid"], body["mismatches"]) == (True, [])


def test_only_notifications_are_exempt():
    entity_names = {model.entity_name for model in apps.get_models() if issubclass(model, Entity)}

    assert entity_names - get_verified_models().keys() == {"notification"}


def test_failed_inspection_changed_to_a_pass_is_reported(tenant, time_machine):
    time_machine.move_to("2030-07-01T08:30Z", tick=False)
    inspection = create_inspection(tenant, is_failed=True)
    overwrite_row(inspection, result="pass")

    body = get_verification(tenant)

    assert body["areRecordsValid"] is False
    assert body["mismatches"] == [
        {
            "entity": "inspection",
            "entityId": str(inspection.id),
            "reason": "changed",
            "assetId": str(inspection.asset_id),
            "recordedAt": "2030-07-01T08:30:00Z",
        }
    ]


def test_changed_borrower_is_reported(tenant):
    overwrite_row(create_loan(tenant), borrower_user=tenant.admin)

    assert list_mismatches(tenant) == [("loan", "changed")]


def test_lowered_severity_is_reported_after_a_later_update(tenant):
    issue = create_issue(tenant)
    overwrite_row(issue, severity="low")
    resolve_issue(actor=tenant.supervisor, issue=issue, note="Repaired")

    assert list_mismatches(tenant) == [("issue", "changed")]


def test_changed_template_item_is_reported(tenant):
    overwrite_row(create_template(tenant).versions.get(), items=[build_item(label="Paint is clean")])

    assert list_mismatches(tenant) == [("templateVersion", "changed")]


def test_renamed_user_is_reported(tenant):
    user = create_user(actor=tenant.admin, name="Sam Reed", email="sam@example.com", role="staff")
    overwrite_row(user, name="Priya Nair")

    assert list_mismatches(tenant) == [("user", "changed")]


def test_inserted_admin_is_reported(tenant):
    User.unscoped.create(organisation=tenant.organisation, name="Sam Reed", role="admin")

    assert list_mismatches(tenant) == [("user", "inserted")]


def test_inserted_site_is_reported(tenant):
    insert_copy(tenant.site)

    assert list_mismatches(tenant) == [("site", "inserted")]


def test_inserted_team_is_reported(tenant):
    Team.unscoped.create(organisation=tenant.organisation, name="Night crew")

    assert list_mismatches(tenant) == [("team", "inserted")]


def test_deleted_inspection_is_reported(tenant):
    delete_row(create_inspection(tenant))

    assert list_mismatches(tenant) == [("inspection", "deleted")]


def test_inserted_inspection_is_reported(tenant):
    insert_copy(create_inspection(tenant))

    assert list_mismatches(tenant) == [("inspection", "inserted")]


def test_export_does_not_legitimise_an_inserted_inspection(tenant):
    tenant.admin_client.get(f"/inspections/{insert_copy(create_inspection(tenant)).id}/evidence.pdf")

    assert list_mismatches(tenant) == [("inspection", "inserted")]


def test_audited_deletion_is_valid(tenant):
    tenant.admin_client.delete(f"/shifts/{create_shift(tenant).id}")

    assert list_mismatches(tenant) == []


def test_row_that_returns_after_its_deletion_is_reported(tenant):
    shift = create_shift(tenant)
    tenant.admin_client.delete(f"/shifts/{shift.id}")
    shift.save()

    assert list_mismatches(tenant) == [("shift", "inserted")]


def test_mismatch_of_another_organisation_is_not_reported(tenant, other_tenant):
    insert_copy(create_issue(other_tenant))

    assert list_mismatches(tenant) == []


def test_time_audited_with_an_offset_is_valid(tenant):
    create_issue(tenant, reported_at=datetime(2024, 7, 1, 9, tzinfo=ZoneInfo("Europe/London")))

    assert list_mismatches(tenant) == []


def test_number_that_jsonb_reformats_is_valid(tenant):
    create_template(tenant, [build_item(type="number", min=0.1, max=1e23)])

    assert list_mismatches(tenant) == []


@pytest.fixture
def issue_older_than_a_field(tenant, monkeypatch):
    """Its entry does not mention `resolution_photo_keys`, as if a later migration had added that field."""
    with monkeypatch.context() as patch:
        patch.setattr(Issue, "unaudited_fields", frozenset({"resolution_photo_keys"}))
        return create_issue(tenant)


def test_default_in_a_newer_field_is_valid(tenant, issue_older_than_a_field):
    assert list_mismatches(tenant) == []


def test_forged_value_in_a_newer_field_is_reported(tenant, issue_older_than_a_field):
    overwrite_row(issue_older_than_a_field, resolution_photo_keys=[uuid4()])

    assert list_mismatches(tenant) == [("issue", "changed")]


@pytest.mark.parametrize("step_size", [2, 7])
def test_steps_report_each_mismatch_once(tenant, step_size):
    inspection = create_inspection(tenant)
    insert_copy(inspection)
    delete_row(inspection)
    overwrite_row(inspection.asset, serial="Forged")

    steps = get_verification_steps(tenant, step_size)

    assert sorted(mismatch for step in steps for mismatch in extract_mismatches(step)) == [
        ("asset", "changed"),
        ("inspection", "deleted"),
        ("inspection", "inserted"),
    ]


def test_write_during_verification_is_not_reported(tenant, monkeypatch):
    issue = create_issue(tenant)

    def load_values_after_write(*arguments):
        monkeypatch.undo()
        resolve_issue(actor=tenant.supervisor, issue=issue, note="Repaired")
        return records.load_audited_values(*arguments)

    monkeypatch.setattr(records, "load_audited_values", load_values_after_write)

    assert records.verify_records(tenant.organisation.id, Issue, [issue.id]) == []


def test_list_of_mismatches_is_limited(tenant, monkeypatch):
    monkeypatch.setattr("kitproof.verification.services.MAX_MISMATCH_COUNT", 1)
    overwrite_row(create_asset(tenant), serial="Forged")
    overwrite_row(create_asset(tenant), serial="Forged")

    assert list_mismatches(tenant) == [("asset", "changed")]


def test_command_fails_and_names_the_record(tenant, capsys):
    issue = create_issue(tenant)
    overwrite_row(issue, severity="low")

    with pytest.raises(CommandError):
        call_command("verify_audit_chain")
    assert f"issue {issue.id}: changed" in capsys.readouterr().out
