"""Retention and erasure raise no false alarm, and hide no tampering."""

from datetime import timedelta

import pytest
from django.core.management import call_command
from django.utils import timezone

from kitproof.audit_chain.selectors import get_chain_checkpoint, get_chain_head
from kitproof.inspections.tests.factories import create_inspection
from kitproof.issues.services import resolve_issue
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.models import LoanRequest
from kitproof.media.tests.factories import create_media
from kitproof.privacy.retention import purge
from kitproof.privacy.tests.factories import (
    IDENTITY_PATTERN,
    create_renamed_user,
    create_user_with_history,
    post_erasure,
)
from kitproof.privacy.tests.history import create_closed_records, create_superseded_inspection, is_stored
from kitproof.verification.checkpoints import attest_checkpoint
from kitproof.verification.models import Attestation, RecordBaseline
from kitproof.verification.signatures import compute_attestation_digest, compute_baseline_digest
from kitproof.verification.stored_heads import store_chain_head
from kitproof.verification.tests.requests import get_verification, list_mismatches
from kitproof.verification.tests.tampering import (
    delete_row,
    insert_copy,
    overwrite_row,
    remove_entries_up_to,
    shorten_chain,
)

NEW_SECRET_KEY = "rotated-" * 8


@pytest.fixture
def purge_after_years(tenant, time_machine):
    def run_purge(years):
        time_machine.move_to(timezone.now() + timedelta(days=366 * years))
        purge.purge_organisation(tenant.organisation.id)

    return run_purge


@pytest.fixture
def issue_without_entries(tenant, purge_after_years):
    issue = create_issue(tenant)
    purge_after_years(7)
    return issue


@pytest.fixture
def erased_user(tenant):
    user = create_user_with_history(tenant)
    assert post_erasure(tenant, user, note="Zofia asked by phone").status_code == 200
    return user


def get_outcome(tenant):
    body = get_verification(tenant)
    return body["isChainValid"], body["mismatches"]


def test_purge_in_several_batches_is_valid(tenant, purge_after_years, monkeypatch):
    monkeypatch.setattr(purge, "ROWS_PER_BATCH", 7)
    create_closed_records(tenant)

    purge_after_years(7)

    assert get_outcome(tenant) == (True, [])


def test_purge_that_stops_before_the_audit_entries_is_valid(tenant, purge_after_years, monkeypatch):
    monkeypatch.setattr(purge, "purge_audit_entries", lambda policy: None)
    create_closed_records(tenant)

    purge_after_years(7)

    assert get_outcome(tenant) == (True, [])


def test_purge_of_an_abandoned_upload_is_valid(tenant, purge_after_years):
    photo = create_media(tenant.staff)

    purge_after_years(1)

    assert (is_stored(photo), list_mismatches(tenant)) == (False, [])


def test_update_of_a_record_without_entries_is_valid(tenant, issue_without_entries):
    resolve_issue(actor=tenant.supervisor, issue=issue_without_entries, note="Repaired")

    assert list_mismatches(tenant) == []


def test_change_to_a_record_without_entries_is_reported(tenant, issue_without_entries):
    overwrite_row(issue_without_entries, severity="low")

    assert list_mismatches(tenant) == [("issue", "changed")]


def test_deletion_of_a_record_without_entries_is_reported(tenant, issue_without_entries):
    """No entry links the issue to the asset whose summary still lists it, so both are reported."""
    delete_row(issue_without_entries)

    assert list_mismatches(tenant) == [("asset", "inconsistent"), ("issue", "deleted")]


def test_record_inserted_before_the_checkpoint_is_reported(tenant, issue_without_entries):
    insert_copy(issue_without_entries)

    assert list_mismatches(tenant) == [("issue", "inserted")]


def test_forged_baseline_is_ignored(tenant, issue_without_entries):
    overwrite_row(issue_without_entries, severity="low")
    baseline = RecordBaseline.unscoped.get(entity="issue")
    baseline.content = baseline.content.replace("critical", "low")
    baseline.save()
    overwrite_row(baseline.attestation, content={"digests": [compute_baseline_digest(baseline)]})

    assert list_mismatches(tenant) == [("issue", "inserted")]


def test_change_made_before_the_purge_is_still_reported(tenant, purge_after_years):
    overwrite_row(create_issue(tenant), severity="low")

    purge_after_years(7)

    assert list_mismatches(tenant) == [("issue", "changed")]


def test_record_that_was_backdated_to_be_purged_is_reported(tenant, purge_after_years):
    expired_at = timezone.now() - timedelta(days=3650)
    overwrite_row(create_superseded_inspection(tenant), checked_at=expired_at, received_at=expired_at)

    purge_after_years(0)

    assert list_mismatches(tenant) == [("inspection", "deleted")]


def test_baseline_is_purged_with_its_record(tenant, issue_without_entries, purge_after_years):
    resolve_issue(actor=tenant.supervisor, issue=issue_without_entries, note="Repaired")

    purge_after_years(7)

    assert not RecordBaseline.unscoped.filter(entity="issue").exists()


def test_inserted_checkpoint_is_invalid(tenant):
    create_inspection(tenant)
    remove_entries_up_to(tenant, 3)

    body = get_verification(tenant)

    assert (body["isChainValid"], body["isCheckpointValid"]) == (False, False)


def test_inserted_checkpoint_does_not_excuse_a_printed_head(tenant):
    create_inspection(tenant)
    remove_entries_up_to(tenant, 3)

    assert get_verification(tenant, printedSequence=1, printedHash="0" * 16)["printedHeadStatus"] == "differs"


def test_signed_checkpoint_that_retention_could_not_have_made_is_invalid(tenant):
    create_inspection(tenant)
    remove_entries_up_to(tenant, 3)
    attest_checkpoint(tenant.organisation.id, get_chain_checkpoint(tenant.organisation.id))

    assert get_verification(tenant)["isCheckpointValid"] is False


def test_advanced_checkpoint_is_invalid(tenant, purge_after_years):
    create_issue(tenant)
    purge_after_years(3)
    create_issue(tenant)
    last_retained_sequence = get_chain_head(tenant.organisation.id).sequence
    purge_after_years(4)

    remove_entries_up_to(tenant, last_retained_sequence)

    assert get_verification(tenant)["isCheckpointValid"] is False


def test_printed_head_before_a_valid_checkpoint_is_too_old(tenant, issue_without_entries):
    body = get_verification(tenant, printedSequence=1, printedHash="0" * 16)

    assert body["printedHeadStatus"] == "before_checkpoint"


def test_entries_of_an_altered_chain_are_not_purged(tenant, purge_after_years):
    create_inspection(tenant)
    store_chain_head(tenant.organisation.id)
    shorten_chain(3)

    purge_after_years(7)

    assert get_chain_checkpoint(tenant.organisation.id).sequence == 0


def test_backup_storage_authenticates_a_purge_after_the_key_changes(tenant, issue_without_entries, settings):
    settings.SECRET_KEY = NEW_SECRET_KEY

    assert get_outcome(tenant) == (True, [])


def test_command_signs_with_the_new_key_if_there_are_no_backups(tenant, issue_without_entries, settings):
    settings.SECRET_KEY, settings.BACKUP_PUBLIC_KEYS = NEW_SECRET_KEY, []

    call_command("sign_attestations")

    assert get_outcome(tenant) == (True, [])


def test_unsigned_attestation_is_not_copied_to_the_backup_storage(tenant, purge_after_years, tmp_path):
    attestation = Attestation.unscoped.create(
        organisation=tenant.organisation, kind="checkpoint", content={}, signature="0"
    )

    purge_after_years(0)

    digest = compute_attestation_digest(attestation)
    assert list(tmp_path.glob(f"backups/audit-chain/*/attestations/{digest}")) == []


def test_erasure_is_valid(tenant, erased_user):
    assert get_outcome(tenant) == (True, [])


def test_purge_after_an_erasure_is_valid(tenant, erased_user, purge_after_years):
    purge_after_years(7)

    assert get_outcome(tenant) == (True, [])


def test_name_given_to_an_erased_user_is_reported(tenant, erased_user):
    overwrite_row(erased_user, name="Sam Reed")

    assert list_mismatches(tenant) == [("user", "changed")]


def test_change_to_a_record_with_an_erased_payload_is_reported(tenant, erased_user):
    LoanRequest.unscoped.update(borrower_user=tenant.staff)

    assert list_mismatches(tenant) == [("loanRequest", "changed")]


def test_erasure_removes_personal_data_from_baselines(tenant, purge_after_years):
    user = create_renamed_user(tenant)
    purge_after_years(7)

    post_erasure(tenant, user)

    assert not RecordBaseline.unscoped.filter(content__regex=IDENTITY_PATTERN).exists()
