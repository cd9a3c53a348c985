from datetime import date

import pytest

from kitproof.analytics.tests.history import NOVEMBER, fetch_json, record_issue, register_asset, travel_to
from kitproof.certificates.defects import Defect
from kitproof.certificates.services import void_certificate
from kitproof.certificates.tests.factories import create_certificate, create_certificate_type
from kitproof.workflows.assets import archive_asset, restore_asset
from kitproof.workflows.categories import update_category


@pytest.fixture
def certificate_type(tenant):
    return create_certificate_type(tenant)


@pytest.fixture
def expiring_asset(tenant, certificate_type):
    """Its required certificate expires at 00:00 UTC on 2 November, 60 hours before `NOW`."""
    asset = register_asset(tenant)
    with travel_to("2026-09-01 09:00"):
        create_certificate(tenant, asset, certificate_type, expires_on=date(2026, 11, 1))
        start_dates = {certificate_type.id: None}
        update_category(actor=tenant.admin, category=asset.category, certificate_start_dates=start_dates)
    return asset


def fetch_downtime(tenant):
    return fetch_json(tenant, "/analytics", **NOVEMBER)["downtime"]


def test_expired_certificate_counts_until_now(tenant, expiring_asset):
    assert fetch_downtime(tenant)["hours"] == 60


def test_expired_certificate_does_not_count_in_an_earlier_period(tenant, expiring_asset):
    assert fetch_json(tenant, "/analytics")["downtime"]["assetCount"] == 0


def test_expired_certificate_counts_until_its_renewal(tenant, expiring_asset, certificate_type):
    with travel_to("2026-11-02 10:00"):
        create_certificate(tenant, expiring_asset, certificate_type)

    assert fetch_downtime(tenant)["hours"] == 10


def test_expired_certificate_counts_until_the_asset_is_archived(tenant, expiring_asset):
    with travel_to("2026-11-02 10:00"):
        archive_asset(actor=tenant.supervisor, asset=expiring_asset)

    assert fetch_downtime(tenant)["hours"] == 10


def test_removing_the_requirement_keeps_past_downtime(tenant, expiring_asset):
    update_category(actor=tenant.admin, category=expiring_asset.category, certificate_start_dates={})

    assert fetch_downtime(tenant)["hours"] == 60


def test_voided_renewal_counts_from_its_voiding(tenant, expiring_asset, certificate_type):
    with travel_to("2026-10-30 09:00"):
        renewal = create_certificate(tenant, expiring_asset, certificate_type)
    with travel_to("2026-11-04 09:00"):
        void_certificate(actor=tenant.supervisor, certificate=renewal, reason="Wrong machine")

    assert fetch_downtime(tenant)["hours"] == 3


def test_issue_that_overlaps_an_expiry_forms_one_outage(tenant, expiring_asset):
    record_issue(tenant, expiring_asset, "2026-11-01 20:00", "2026-11-02 08:00")

    assert fetch_downtime(tenant) == {
        "hours": 64,
        "assetCount": 1,
        "mostFrequentAssets": [{"assetId": str(expiring_asset.id), "count": 1}],
    }


def test_timed_defect_counts_from_the_end_of_its_repair_date(tenant, asset):
    with travel_to("2026-10-20 09:00"):
        create_certificate(tenant, asset, defects=[Defect("Worn chain", "timed", date(2026, 11, 3))])

    assert fetch_downtime(tenant)["hours"] == 12


@pytest.fixture
def archived_asset(tenant, asset):
    """It was archived 10 hours into November, with an unresolved blocking issue."""
    record_issue(tenant, asset, "2026-10-20 09:00")
    with travel_to("2026-11-01 10:00"):
        return archive_asset(actor=tenant.supervisor, asset=asset)


def test_blocking_issue_counts_until_the_asset_is_archived(tenant, archived_asset):
    assert fetch_downtime(tenant)["hours"] == 10


def test_blocking_issue_counts_again_from_the_restoration_of_the_asset(tenant, archived_asset):
    with travel_to("2026-11-04 09:00"):
        restore_asset(actor=tenant.supervisor, asset=archived_asset)

    assert fetch_downtime(tenant)["hours"] == 13
