import pytest

from kitproof.accounts.tests.factories import SiteFactory, TeamFactory
from kitproof.assets.tests.factories import create_asset


@pytest.fixture
def team(tenant):
    return TeamFactory(organisation=tenant.organisation, name="Leeds")


@pytest.fixture
def site(tenant):
    return SiteFactory(organisation=tenant.organisation, name="Leeds", address="Hunslet", radius_m=400)


def test_site_update_keeps_omitted_fields(tenant, site):
    body = tenant.admin_client.patch(f"/sites/{site.id}", {"timeZone": "Europe/Dublin"}).json()

    assert (body["timeZone"], body["address"], body["radiusM"]) == ("Europe/Dublin", "Hunslet", 400)


@pytest.mark.parametrize(
    "changes", [{"timeZone": "Europe/Leeds"}, {"lng": 181}, {"radiusM": 0}, {"name": " "}]
)
def test_invalid_site_field_is_named(tenant, site, changes):
    response = tenant.admin_client.patch(f"/sites/{site.id}", changes)

    assert list(response.json()["fieldErrors"]) == list(changes)


@pytest.mark.parametrize("path", ["/sites", "/teams"])
def test_name_is_unique_in_any_case(tenant, site, team, path):
    response = tenant.admin_client.post(path, {"name": "LEEDS", "lat": 0, "lng": 0})

    assert response.json()["code"] == "name_in_use"


def test_only_site_cannot_be_deleted(tenant):
    assert tenant.admin_client.delete(f"/sites/{tenant.site.id}").json()["code"] == "last_site"


def test_site_with_assets_cannot_be_deleted(tenant, site):
    create_asset(tenant, site=site)

    assert tenant.admin_client.delete(f"/sites/{site.id}").json()["code"] == "site_in_use"


def test_team_with_assets_cannot_be_deleted(tenant, team):
    create_asset(tenant, responsible_team=team)

    assert tenant.admin_client.delete(f"/teams/{team.id}").json()["code"] == "team_in_use"


def test_member_ids_replace_members(tenant, team):
    tenant.create_user(team_ids=[team.id])

    tenant.admin_client.patch(f"/teams/{team.id}", {"memberIds": [tenant.staff.id]})

    members = tenant.admin_client.get("/users", {"teamId": team.id}).json()["results"]
    assert [member["id"] for member in members] == [str(tenant.staff.id)]


def test_deleted_team_is_removed_from_its_members(tenant, team):
    other_team = TeamFactory(organisation=tenant.organisation)
    user = tenant.create_user(team_ids=[team.id, other_team.id])

    tenant.admin_client.delete(f"/teams/{team.id}")

    assert tenant.admin_client.get(f"/users/{user.id}").json()["teamIds"] == [str(other_team.id)]
