import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.certificates.tests.factories import create_certificate, get_day


def fetch_blocked_count(tenant, source, target_id):
    path = f"/categories/{source.id}/merge-preview"
    return tenant.admin_client.get(path, {"targetCategoryId": target_id}).json()["blockedAssetCount"]


def test_asset_without_the_gained_certificate_is_counted(tenant, category):
    assert fetch_blocked_count(tenant, category, create_asset(tenant).category_id) == 1


@pytest.mark.parametrize(("expiry_day_offset", "expected_count"), [(-1, 1), (1, 0)])
def test_certified_asset_is_counted_after_expiry(
    tenant, category, certificate_type, expiry_day_offset, expected_count
):
    asset = create_asset(tenant)
    create_certificate(tenant, asset, certificate_type, expires_on=get_day(expiry_day_offset))

    assert fetch_blocked_count(tenant, category, asset.category_id) == expected_count


def test_asset_that_is_already_blocked_is_not_counted(tenant, asset):
    target_id = tenant.admin_client.post("/categories", {"name": "Hired plant"}).json()["id"]

    assert fetch_blocked_count(tenant, asset.category, target_id) == 0
