from datetime import UTC, datetime, timedelta

from kitproof.operations.tests.factories import create_notice
from tests.tenant import create_client


def list_restores(admin):
    return create_client(admin).get("/backups/status").json()["restores"]


def acknowledge_restore(tenant, notice):
    return tenant.admin_client.post(f"/restores/{notice.id}/acknowledge")


def test_admin_is_told_the_lost_period(tenant, lose_changes, time_machine):
    time_machine.move_to(datetime(2027, 3, 10, 2, tzinfo=UTC), tick=False)

    with lose_changes():
        time_machine.shift(timedelta(hours=7))

    [restore] = list_restores(tenant.admin)
    assert (restore["backupStartedAt"], restore["restoredAt"]) == (
        "2027-03-10T02:00:00Z",
        "2027-03-10T09:00:00Z",
    )


def test_restore_is_in_the_audit_trail(tenant, lose_changes):
    with lose_changes():
        pass

    [entry] = tenant.supervisor_client.get("/audit-entries").json()["results"]
    assert entry["action"] == "backup_restored"


def test_acknowledgement_applies_only_to_its_admin(tenant):
    admins = [tenant.admin, tenant.create_user(role="admin")]

    acknowledge_restore(tenant, create_notice(tenant))

    assert [list_restores(admin)[0]["isAcknowledged"] for admin in admins] == [True, False]


def test_repeated_acknowledgement_is_audited_once(tenant):
    notice = create_notice(tenant)
    acknowledge_restore(tenant, notice)

    acknowledge_restore(tenant, notice)

    assert len(tenant.admin_client.get("/audit-entries").json()["results"]) == 1


def test_notice_of_another_organisation_is_not_listed(tenant, other_tenant):
    create_notice(other_tenant)

    assert list_restores(tenant.admin) == []
