import pytest

from kitproof.accounts.models import Team
from kitproof.audit_chain.models import AuditEntry
from kitproof.writes.transaction import begin_write


def test_update_audits_only_changed_values(tenant):
    with begin_write(tenant.admin) as write:
        write.update_row(tenant.site, radius_m=200, lat=tenant.site.lat)

    [entry] = tenant.admin_client.get("/audit-entries").json()["results"]
    assert (entry["before"], entry["after"]) == ({"radiusM": 150}, {"radiusM": 200})


def test_update_without_change_is_not_audited(tenant):
    with begin_write(tenant.admin) as write:
        write.update_row(tenant.site, radius_m=150)

    assert AuditEntry.unscoped.count() == 0


def test_nested_write_raises_and_rolls_back(tenant):
    with (
        pytest.raises(RuntimeError, match="nested"),
        begin_write(tenant.admin),
        begin_write(tenant.admin) as write,
    ):
        write.create_row(Team(organisation=tenant.organisation, name="Yard"))

    assert Team.unscoped.count() == 0
