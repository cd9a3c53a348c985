import pytest
from django.utils import timezone

from kitproof.verification.attestations import attest_restore
from kitproof.verification.models import Attestation
from kitproof.verification.stored_heads import store_chain_head
from kitproof.verification.tests.requests import get_verification, get_verification_steps
from kitproof.verification.tests.tampering import shorten_chain
from kitproof.writes.transaction import begin_write


def append_entries(tenant, entry_count):
    with begin_write(tenant.admin) as write:
        for _ in range(entry_count):
            write.audit_action(tenant.organisation, "report_exported")


def get_outcome(tenant):
    body = get_verification(tenant)
    return body["isChainValid"], body["storedHeadStatus"], body["firstInvalidSequence"]


@pytest.fixture(autouse=True)
def backup_started_at(tenant):
    """Store the heads 2 and 4, and return a time between them."""
    append_entries(tenant, 2)
    store_chain_head(tenant.organisation.id)
    started_at = timezone.now()
    append_entries(tenant, 2)
    store_chain_head(tenant.organisation.id)
    return started_at


def test_chain_that_has_grown_matches(tenant):
    append_entries(tenant, 1)

    assert get_outcome(tenant) == (True, "matches", None)


def test_shortened_chain_is_invalid(tenant):
    shorten_chain(3)

    assert get_outcome(tenant) == (False, "after_head", 4)


def test_rebuilt_chain_is_invalid_after_the_last_matching_head(tenant):
    shorten_chain(3)
    append_entries(tenant, 2)

    assert get_outcome(tenant) == (False, "differs", 3)


def test_storing_the_head_of_a_rebuilt_chain_does_not_make_it_valid(tenant):
    shorten_chain(3)
    append_entries(tenant, 1)

    store_chain_head(tenant.organisation.id)

    assert get_outcome(tenant) == (False, "differs", 3)


def test_last_step_compares_the_heads(tenant):
    assert [step["storedHeadStatus"] for step in get_verification_steps(tenant, 2)] == [None, "matches"]


def test_restored_chain_is_valid(tenant, backup_started_at):
    shorten_chain(2)

    attest_restore(backup_started_at=backup_started_at)

    assert get_outcome(tenant) == (True, "matches", None)


def test_restore_does_not_excuse_the_loss_of_entries_in_its_backup(tenant, backup_started_at):
    shorten_chain(1)

    attest_restore(backup_started_at=backup_started_at)

    assert get_outcome(tenant) == (False, "after_head", 2)


def test_restore_does_not_excuse_a_later_shortening(tenant, backup_started_at):
    shorten_chain(2)
    attest_restore(backup_started_at=backup_started_at)
    append_entries(tenant, 1)
    store_chain_head(tenant.organisation.id)

    shorten_chain(2)

    assert get_outcome(tenant) == (False, "after_head", 3)


def test_forged_restore_excuses_nothing(tenant, backup_started_at):
    shorten_chain(2)
    attest_restore(backup_started_at=backup_started_at)

    Attestation.unscoped.update(signature="0" * 64)

    assert get_outcome(tenant) == (False, "after_head", 3)


def test_no_head_is_stored_without_backups(tenant, settings):
    settings.BACKUP_PUBLIC_KEYS = []

    assert get_outcome(tenant) == (True, "none_stored", None)


def test_unavailable_backup_storage_is_not_reported_as_tampering(tenant, monkeypatch):
    def raise_timeout(*arguments):
        raise TimeoutError

    monkeypatch.setattr("django.core.files.storage.FileSystemStorage.listdir", raise_timeout)

    assert get_outcome(tenant) == (True, "unavailable", None)
