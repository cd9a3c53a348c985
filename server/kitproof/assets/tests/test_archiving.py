import pytest

from kitproof.loans.tests.factories import create_inspected_asset
from kitproof.workflows.assets import archive_asset


def post_restoration(tenant, asset):
    return tenant.supervisor_client.post(f"/assets/{asset.id}/restore").json()


def create_sold_asset(tenant):
    return archive_asset(actor=tenant.admin, asset=create_inspected_asset(tenant), reason="sold")


@pytest.mark.parametrize(("body", "expected_reason"), [({"reason": "off_hired"}, "off_hired"), (None, None)])
def test_archiving_stores_an_optional_reason(tenant, body, expected_reason):
    asset = tenant.supervisor_client.post(f"/assets/{create_inspected_asset(tenant).id}/archive", body).json()

    assert (asset["status"], asset["archiveReason"]) == ("archived", expected_reason)


def test_restoring_clears_the_reason(tenant):
    assert post_restoration(tenant, create_sold_asset(tenant))["archiveReason"] is None


def test_restored_asset_needs_a_reinspection(tenant):
    assert post_restoration(tenant, create_sold_asset(tenant))["readiness"] == "check_required"


def test_restoring_an_unarchived_asset_changes_nothing(tenant):
    assert post_restoration(tenant, create_inspected_asset(tenant))["readiness"] == "ready"
