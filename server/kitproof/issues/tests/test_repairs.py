import pytest

from kitproof.issues.tests.factories import create_issue
from kitproof.media.tests.factories import create_document


@pytest.fixture
def repair(tenant):
    job_sheet_key = str(create_document(tenant.supervisor).id)
    return {"repairedBy": "Aire Hydraulics", "repairCostPence": 18550, "jobSheetKeys": [job_sheet_key]}


@pytest.fixture
def issue(tenant, repair):
    path = f"/issues/{create_issue(tenant).id}/resolve"
    return tenant.supervisor_client.post(path, {"note": "New hose", **repair}).json()


def test_resolution_stores_the_repair_details(issue, repair):
    assert {key: issue[key] for key in repair} == repair


def test_staff_see_neither_the_cost_nor_the_job_sheet(tenant, issue):
    payload = tenant.staff_client.get(f"/issues/{issue['id']}").json()

    assert (payload["repairCostPence"], payload["jobSheetKeys"]) == (None, [])
    assert tenant.staff_client.get(f"/media/{issue['jobSheetKeys'][0]}").status_code == 404


def test_audit_trail_shows_the_cost_only_to_supervisors(tenant, issue):
    clients = [tenant.supervisor_client, tenant.staff_client]

    trails = [client.get("/audit-entries", {"assetId": issue["assetId"]}).text for client in clients]

    assert ["£185.50" in trail for trail in trails] == [True, False]
