from kitproof.assets.tests.factories import create_asset
from kitproof.core.times import format_iso_instant
from kitproof.inspections.tests.factories import create_inspection
from kitproof.inventory.tests.factories import build_stocktake_body, create_transfer
from kitproof.loans.tests.factories import create_loan, create_returned_loan


def get_last_seen(tenant, asset):
    return tenant.staff_client.get(f"/assets/{asset.id}").json()["lastSeen"]


def test_new_asset_has_not_been_seen(tenant):
    assert get_last_seen(tenant, create_asset(tenant)) is None


def test_inspection_is_a_sighting_that_names_no_user(tenant):
    inspection = create_inspection(tenant)

    assert get_last_seen(tenant, inspection.asset) == {
        "seenAt": format_iso_instant(inspection.checked_at),
        "seenIn": "inspection",
        "siteId": str(tenant.site.id),
        "location": "",
    }


def test_unverified_inspection_gives_no_site(tenant):
    inspection = create_inspection(tenant, lat=50.0, locationReason="At the customer's")

    assert get_last_seen(tenant, inspection.asset)["siteId"] is None


def test_handover_is_a_sighting(tenant):
    loan = create_loan(tenant)

    assert get_last_seen(tenant, loan.asset)["seenAt"] == format_iso_instant(loan.out_at)


def test_return_is_a_sighting(tenant):
    loan = create_returned_loan(tenant)

    assert get_last_seen(tenant, loan.asset)["seenAt"] == format_iso_instant(loan.returned_at)


def test_unexpected_asset_was_seen_where_it_was_counted(tenant, other_site):
    asset = create_asset(tenant)

    tenant.staff_client.post("/stocktakes", build_stocktake_body([asset], other_site, location="Bay 2"))

    last_seen = get_last_seen(tenant, asset)
    assert (last_seen["siteId"], last_seen["location"]) == (str(other_site.id), "Bay 2")


def test_late_record_does_not_replace_a_newer_sighting(tenant, other_site):
    asset = create_asset(tenant)
    late_body = build_stocktake_body([asset], tenant.site, recordedOffline=True)
    create_transfer(tenant, asset, site=other_site)

    tenant.staff_client.post("/stocktakes", late_body)

    assert get_last_seen(tenant, asset)["seenIn"] == "transfer"
