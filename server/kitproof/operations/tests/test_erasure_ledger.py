from pathlib import Path

from kitproof.audit_chain.selectors import get_chain_head
from kitproof.infrastructure.backup_storage import get_backup_storage
from kitproof.loans.tests.factories import create_loan
from kitproof.operations.backups.erasure_ledger import read_erasure_ledger, replay_erasures
from kitproof.operations.tasks import record_erasures
from kitproof.privacy.tests.factories import create_data_request, post_erasure


def test_ledger_lists_only_erased_users(tenant):
    tenant.create_user(is_active=False)
    post_erasure(tenant, tenant.staff)

    record_erasures()

    assert read_erasure_ledger(get_backup_storage()) == {tenant.staff.id}


def test_nothing_is_recorded_without_backups(tenant, settings):
    settings.BACKUP_PUBLIC_KEYS = []
    post_erasure(tenant, tenant.staff)

    record_erasures()

    assert not Path(settings.BACKUP_DIRECTORY).exists()


def test_open_loan_does_not_prevent_a_replayed_erasure(tenant):
    create_loan(tenant)

    replay_erasures({tenant.staff.id})

    assert tenant.admin_client.get(f"/users/{tenant.staff.id}").json()["status"] == "erased"


def test_replay_completes_the_open_erasure_request(tenant):
    data_request = create_data_request(tenant)

    replay_erasures({tenant.staff.id})

    assert tenant.admin_client.get(f"/data-requests/{data_request.id}").json()["status"] == "completed"


def test_user_who_is_erased_in_the_backup_is_not_erased_again(tenant):
    post_erasure(tenant, tenant.staff)
    expected_head = get_chain_head(tenant.organisation.id)

    replay_erasures({tenant.staff.id})

    assert get_chain_head(tenant.organisation.id) == expected_head
