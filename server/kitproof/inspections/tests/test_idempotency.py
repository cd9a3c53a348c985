import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.audit_chain.models import AuditEntry
from kitproof.inspections.tests.factories import build_inspection_body, create_inspection
from tests.concurrency import run_concurrently
from tests.tenant import create_client


def test_repeat_returns_stored_record_before_validation(tenant):
    inspection = create_inspection(tenant)

    response = tenant.staff_client.post("/inspections", {"clientId": str(inspection.id)})

    assert (response.status_code, response.json()["id"]) == (200, str(inspection.id))


def test_client_id_of_another_author_is_a_conflict(tenant):
    inspection = create_inspection(tenant)

    response = tenant.admin_client.post("/inspections", {"clientId": str(inspection.id)})

    assert (response.status_code, response.json()["code"]) == (409, "client_id_conflict")


@pytest.mark.django_db(transaction=True)
def test_simultaneous_posts_store_one_inspection_issue_and_set_of_audit_entries(tenant):
    asset = create_asset(tenant)
    body = build_inspection_body(asset, is_failed=True)
    clients = [create_client(tenant.staff) for _ in range(20)]

    status_codes = run_concurrently(lambda index: clients[index].post("/inspections", body).status_code, 20)

    assert sorted(status_codes) == [200] * 19 + [201]
    assert (asset.inspections.count(), asset.issues.count()) == (1, 1)
    assert AuditEntry.unscoped.filter(entity__in=["inspection", "issue"]).count() == 2
