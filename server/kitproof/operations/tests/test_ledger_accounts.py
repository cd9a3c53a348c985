import re

import pytest
from django.core.files.base import ContentFile

from kitproof.accounts.tests.factories import NEW_PASSWORD, PASSWORD, TeamFactory, build_user_body
from kitproof.accounts.tests.requests import patch_user, post_login
from kitproof.audit_chain.models import AuditEntry, AuditPayload
from kitproof.infrastructure.backup_storage import get_backup_storage
from kitproof.loans.tests.factories import create_loan, create_returned_loan
from kitproof.operations.ledger.recording import update_ledger
from kitproof.operations.models import LedgerState
from kitproof.privacy.tests.factories import IDENTITY_PATTERN, create_data_request, post_erasure
from tests.tenant import create_client


def get_user(tenant, user):
    return create_client(tenant.admin).get(f"/users/{user.id}").json()


def test_deactivated_admin_cannot_sign_in(tenant, lose_changes):
    admin = tenant.create_user(role="admin")

    with lose_changes():
        patch_user(tenant, admin.id, active=False)

    assert post_login(admin.email).status_code == 401


def test_demotion_is_kept(tenant, lose_changes):
    with lose_changes():
        patch_user(tenant, tenant.supervisor.id, role="staff")

    assert get_user(tenant, tenant.supervisor)["role"] == "staff"


@pytest.mark.parametrize(("password", "expected_status"), [(PASSWORD, 401), (NEW_PASSWORD, 200)])
def test_password_change_is_kept(tenant, lose_changes, password, expected_status):
    with lose_changes():
        tenant.staff_client.post("/auth/password", {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD})

    assert post_login(tenant.staff.email, password).status_code == expected_status


def test_only_admin_of_the_backup_is_replaced_by_their_successor(tenant, lose_changes):
    with lose_changes():
        successor = tenant.create_user(role="admin")
        patch_user(tenant, tenant.admin.id, active=False)

    assert [post_login(user.email).status_code for user in (tenant.admin, successor)] == [401, 200]


def test_users_who_exchanged_addresses_keep_their_new_ones(tenant, lose_changes):
    first_user, second_user = tenant.staff, tenant.supervisor

    with lose_changes():
        patch_user(tenant, first_user.id, email="interim@example.com")
        patch_user(tenant, second_user.id, email=first_user.email)
        patch_user(tenant, first_user.id, email=second_user.email)

    emails = [get_user(tenant, user)["email"] for user in (first_user, second_user)]
    assert emails == [second_user.email, first_user.email]


def test_address_that_moved_from_another_organisation_is_kept(tenant, other_tenant, lose_changes):
    with lose_changes():
        post_erasure(other_tenant, other_tenant.staff)
        user = tenant.create_user(email=other_tenant.staff.email)

    assert post_login(user.email).json()["user"]["id"] == str(user.id)


def test_team_that_is_newer_than_the_backup_is_omitted(tenant, lose_changes):
    old_team = TeamFactory(organisation=tenant.organisation)

    with lose_changes():
        new_team = TeamFactory(organisation=tenant.organisation)
        patch_user(tenant, tenant.staff.id, teamIds=[old_team.id, new_team.id])

    assert get_user(tenant, tenant.staff)["teamIds"] == [str(old_team.id)]


def test_open_loan_does_not_prevent_a_replayed_erasure(tenant, lose_changes):
    loan = create_loan(tenant)

    with lose_changes():
        create_returned_loan(tenant, loan)
        post_erasure(tenant, tenant.staff)

    assert get_user(tenant, tenant.staff)["status"] == "erased"


def test_replay_completes_the_open_erasure_request(tenant, lose_changes):
    path = f"/data-requests/{create_data_request(tenant).id}"

    with lose_changes():
        tenant.admin_client.post(f"{path}/erase")

    assert create_client(tenant.admin).get(path).json()["status"] == "completed"


def test_erasure_removes_a_name_that_an_earlier_ledger_file_replayed(tenant, lose_changes):
    with lose_changes():
        patch_user(tenant, tenant.staff.id, name="Zofia Quill")
        update_ledger()
        # A restored database does not know the last file of the lost one, and so leaves it in place.
        LedgerState.objects.all().delete()
        post_erasure(tenant, tenant.staff)

    assert (
        re.findall(IDENTITY_PATTERN, "".join(AuditPayload.unscoped.values_list("content", flat=True))) == []
    )


def test_unchanged_accounts_get_no_audit_entry(tenant, lose_changes):
    post_erasure(tenant, tenant.staff)
    tenant.admin_client.post("/users", build_user_body())
    last_sequence = AuditEntry.unscoped.count()

    with lose_changes():
        pass

    new_entries = AuditEntry.unscoped.filter(sequence__gt=last_sequence)
    assert [entry.action for entry in new_entries] == ["backup_restored"]


def test_erasure_recorded_by_version_1_1_0_is_replayed(tenant, lose_changes):
    with lose_changes():
        get_backup_storage().save(f"erasures/{tenant.staff.id}", ContentFile(b""))

    assert get_user(tenant, tenant.staff)["status"] == "erased"


def test_public_status_that_was_turned_off_after_the_backup_stays_off(tenant, lose_changes):
    tenant.admin_client.patch("/organisation", {"isStatusPublic": True})

    with lose_changes():
        tenant.admin_client.patch("/organisation", {"isStatusPublic": False})

    tenant.organisation.refresh_from_db()
    assert tenant.organisation.is_status_public is False
