from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.assets.tests.factories import create_asset
from kitproof.assignments.models import Assignment
from kitproof.audit_chain.models import AuditEntry
from kitproof.certificates.tests.factories import create_certificate, get_day, get_day_start
from kitproof.core.times import format_iso_instant
from kitproof.inspections.tests.factories import build_inspection_body
from kitproof.inventory.tests.factories import (
    build_offline_transfer_body,
    build_transfer_body,
    create_stocktake,
    create_transfer,
)
from kitproof.verification.tests.requests import list_mismatches
from kitproof.workflows.assets import archive_asset, update_asset


def post_transfer(tenant, body):
    return tenant.supervisor_client.post("/transfers", body)


def get_stored_placement(asset):
    asset.refresh_from_db()
    return asset.site, asset.location


def test_transfer_sets_the_site_and_location_of_each_asset(tenant, other_site):
    assets = [create_asset(tenant), create_asset(tenant)]

    response = post_transfer(tenant, build_transfer_body(assets, other_site, location="Bay 2"))

    assert response.status_code == 201
    assert [get_stored_placement(asset) for asset in assets] == [(other_site, "Bay 2")] * 2


def test_location_at_the_previous_site_is_cleared(tenant, other_site):
    asset = create_asset(tenant, location="Rack A")

    create_transfer(tenant, asset, site=other_site)

    assert get_stored_placement(asset) == (other_site, "")


def test_asset_already_at_the_site_keeps_its_location(tenant):
    asset = create_asset(tenant, location="Rack A")

    create_transfer(tenant, asset, site=tenant.site)

    assert get_stored_placement(asset) == (tenant.site, "Rack A")


def test_repeated_transfer_does_not_move_the_asset_again(tenant, other_site):
    asset = create_asset(tenant)
    body = build_transfer_body([asset], other_site)
    post_transfer(tenant, body)
    create_transfer(tenant, asset, site=tenant.site)

    assert post_transfer(tenant, body).status_code == 200
    assert get_stored_placement(asset) == (tenant.site, "")


def test_late_transfer_moves_only_assets_without_a_newer_move(tenant, other_site):
    asset, moved_asset = create_asset(tenant), create_asset(tenant)
    late_body = build_offline_transfer_body([asset, moved_asset], other_site)
    create_transfer(tenant, moved_asset, location="Rack B")

    response = post_transfer(tenant, late_body)

    assert response.json()["supersededAssetIds"] == [str(moved_asset.id)]
    assert get_stored_placement(moved_asset) == (tenant.site, "Rack B")
    assert get_stored_placement(asset) == (other_site, "")


@pytest.mark.parametrize(("edit", "is_moved"), [({"location": "Rack B"}, False), ({"name": "Saw"}, True)])
def test_only_an_edit_of_the_placement_supersedes_a_late_transfer(tenant, other_site, edit, is_moved):
    asset = create_asset(tenant)
    late_body = build_offline_transfer_body([asset], other_site)
    update_asset(actor=tenant.admin, asset=asset, site=tenant.site, **edit)

    post_transfer(tenant, late_body)

    assert (get_stored_placement(asset) == (other_site, "")) is is_moved


def test_device_clock_ahead_does_not_supersede_later_transfers(tenant, other_site):
    asset = create_asset(tenant)
    tomorrow = timezone.now() + timedelta(days=1)
    post_transfer(tenant, build_offline_transfer_body([asset], other_site, movedAt=tomorrow))

    create_transfer(tenant, asset, site=tenant.site)

    assert get_stored_placement(asset) == (tenant.site, "")


@pytest.mark.parametrize(("recorded_offline", "status_code"), [(False, 409), (True, 201)])
def test_archived_asset_is_refused_only_online(tenant, other_site, recorded_offline, status_code):
    asset = archive_asset(actor=tenant.admin, asset=create_asset(tenant))
    body = build_transfer_body([asset], other_site, recordedOffline=recorded_offline)

    assert post_transfer(tenant, body).status_code == status_code


def test_offline_transfer_omits_an_unknown_asset(tenant, other_site):
    asset = create_asset(tenant)
    body = build_offline_transfer_body([], other_site, assetIds=[asset.id, uuid4()])

    assert post_transfer(tenant, body).json()["assetIds"] == [str(asset.id)]


def test_transfer_is_audited_at_both_sites(tenant, other_site):
    asset = create_asset(tenant)

    create_transfer(tenant, asset, site=other_site)

    def list_actions(site):
        entries = AuditEntry.unscoped.filter(entity_id=asset.id, site_id=site.id).order_by("sequence")
        return [entry.action for entry in entries]

    assert (list_actions(tenant.site), list_actions(other_site)) == (["created", "moved_out"], ["moved"])


def test_staff_do_not_see_who_moved_an_asset(tenant, other_site):
    asset = create_asset(tenant)
    create_transfer(tenant, asset, site=other_site, actor=tenant.admin)

    entries = tenant.staff_client.get("/audit-entries", {"assetId": asset.id}).json()["results"]

    assert [entry["actorId"] for entry in entries if entry["action"].startswith("moved")] == [None, None]


def test_records_verify_after_a_transfer_and_a_stocktake(tenant, other_site):
    create_transfer(tenant, site=other_site, location="Bay 2")
    create_stocktake(tenant)

    assert list_mismatches(tenant) == []


def test_open_assignment_follows_the_asset(tenant, other_site):
    asset = create_asset(tenant)

    create_transfer(tenant, asset, site=other_site)

    assert Assignment.unscoped.get(asset=asset).site == other_site


def test_certificate_expires_at_midnight_of_the_new_site(tenant):
    asset = create_asset(tenant)
    create_certificate(tenant, asset, expires_on=get_day(9))

    create_transfer(tenant, asset, site=SiteFactory(organisation=tenant.organisation, time_zone="Asia/Dubai"))

    [summary] = tenant.staff_client.get(f"/assets/{asset.id}").json()["certificates"]
    assert summary["expiresAt"] == format_iso_instant(get_day_start(10, "Asia/Dubai"))


def test_late_inspection_is_verified_against_the_site_at_its_time(tenant, other_site):
    asset = create_asset(tenant)
    late_body = build_inspection_body(asset, recordedOffline=True)
    create_transfer(tenant, asset, site=other_site)
    create_transfer(tenant, asset, site=SiteFactory(organisation=tenant.organisation, lat=50.0))

    inspection = tenant.staff_client.post("/inspections", late_body).json()

    assert (inspection["siteId"], inspection["locationVerified"]) == (str(tenant.site.id), True)
