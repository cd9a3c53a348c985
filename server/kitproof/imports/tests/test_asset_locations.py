import json
from functools import partial

import pytest

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.assets.tests.factories import create_asset
from kitproof.imports.tests.files import list_values, read_sample
from tests.tenant import Tenant


@pytest.fixture(autouse=True)
def other_site(tenant):
    return SiteFactory(organisation=tenant.organisation, name="York Yard")


@pytest.fixture
def import_assets(tenant, import_assets):
    return partial(import_assets, siteId=tenant.site.id)


def list_locations(tenant):
    return list_values(tenant, "assets", "siteId", "location")


def test_unknown_location_is_within_the_default_site(tenant, import_assets):
    import_assets(read_sample("room-as-location"))

    assert list_locations(tenant) == [(str(tenant.site.id), "Store room 2")]


def test_location_that_names_a_site_is_that_site(tenant, import_assets, other_site):
    import_assets(read_sample("barcode-location-name"))

    assert list_locations(tenant) == [(str(other_site.id), "")]


def test_unknown_location_can_be_mapped_to_a_site(tenant, import_assets, other_site):
    import_assets("Name,Site,Room\nSaw,York,Bay 2", siteMapping=json.dumps({"York": str(other_site.id)}))

    assert list_locations(tenant) == [(str(other_site.id), "Bay 2")]


def test_unknown_site_is_kept_in_the_location(tenant, import_assets):
    import_assets("Name,Site,Room\nSaw,Annexe,Bay 2")

    assert list_locations(tenant) == [(str(tenant.site.id), "Annexe, Bay 2")]


def test_each_unknown_location_is_listed_once(import_assets):
    result = import_assets("Name,Location\nSaw,Van 3\nDrill,van 3\nHoist,York Yard", dryRun=True)

    assert result["siteValues"] == [{"value": "Van 3", "rowCount": 2, "siteId": None}]


def test_unknown_location_does_not_move_a_stored_asset_to_the_default_site(tenant, import_assets, other_site):
    create_asset(tenant, asset_tag="A1", site=other_site)

    import_assets("Name,Tag,Location\nCircular saw,A1,Bay 2")

    assert list_locations(tenant) == [(str(other_site.id), "Bay 2")]


def test_move_to_another_site_clears_the_location(tenant, import_assets, other_site):
    create_asset(tenant, asset_tag="A1", location="Bay 2")

    import_assets("Name,Tag,Site\nCircular saw,A1,York Yard")

    assert list_locations(tenant) == [(str(other_site.id), "")]


def test_site_of_another_organisation_is_refused(import_assets):
    result = import_assets("Name,Site\nSaw,York", siteMapping=json.dumps({"York": str(Tenant().site.id)}))

    assert list(result["fieldErrors"]) == ["siteMapping"]
