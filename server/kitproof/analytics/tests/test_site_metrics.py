import pytest

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.analytics.tests.history import (
    fetch_json,
    record_assignment,
    record_inspection,
    record_issue,
    register_asset,
)


@pytest.fixture
def york_asset(tenant, asset):
    """Its site sorts after that of `asset`."""
    return register_asset(tenant, site=SiteFactory(organisation=tenant.organisation, name="York Yard"))


def fetch_site_values(tenant, *names):
    return [[site[name] for name in names] for site in fetch_json(tenant, "/analytics/sites")["sites"]]


def test_each_site_counts_its_assets_by_readiness(tenant, york_asset):
    record_issue(tenant, york_asset, "2026-10-05 08:00")

    values = fetch_site_values(tenant, "assetCount", "checkRequiredCount", "blockedCount")

    assert values == [[1, 1, 0], [1, 0, 1]]


def test_each_site_counts_its_missed_assignments(tenant, york_asset):
    record_assignment(tenant, "2026-10-05 16:00", "2026-10-05 09:00", asset=york_asset)
    record_assignment(tenant, "2026-10-20 16:00", asset=register_asset(tenant, site=york_asset.site))

    # The pass of 5 October makes the recurring assignment due a week later.
    assert fetch_site_values(tenant, "assignedCount", "missedCount") == [[0, 0], [3, 2]]


def test_each_site_counts_its_failed_inspections(tenant, asset, york_asset):
    record_inspection(tenant, asset, "2026-10-05 09:00")
    record_inspection(tenant, york_asset, "2026-10-05 09:00", is_failed=True)

    assert fetch_site_values(tenant, "inspectionCount", "failedCount") == [[1, 0], [1, 1]]


def test_each_site_sums_its_downtime(tenant, york_asset):
    record_issue(tenant, york_asset, "2026-10-05 08:00", "2026-10-05 16:00")

    assert [downtime["hours"] for [downtime] in fetch_site_values(tenant, "downtime")] == [0, 8]
