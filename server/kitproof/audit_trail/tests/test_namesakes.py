import pytest

from kitproof.accounts.tests.factories import UserFactory
from kitproof.assets.tests.factories import create_asset
from kitproof.audit_trail.tests.requests import list_entries


@pytest.fixture
def edited_asset(tenant):
    asset = create_asset(tenant)
    tenant.supervisor_client.patch(f"/assets/{asset.id}", {"serial": "SN-1"})
    return asset


def create_namesake(tenant, **fields):
    return UserFactory(organisation=tenant.organisation, name=tenant.supervisor.name.upper(), **fields)


def get_actor_text(client, asset):
    return list_entries(client, assetId=asset.id)[0]["sentence"].partition(" changed ")[0]


def test_role_qualifies_a_namesake(tenant, edited_asset):
    create_namesake(tenant, role="staff")

    assert get_actor_text(tenant.admin_client, edited_asset) == f"{tenant.supervisor.name} (Supervisor)"


def test_email_qualifies_a_namesake_with_the_same_role(tenant, edited_asset):
    create_namesake(tenant, role="supervisor")

    assert get_actor_text(tenant.admin_client, edited_asset).endswith(f"({tenant.supervisor.email})")


def test_staff_see_an_id_prefix_in_place_of_the_email(tenant, edited_asset):
    create_namesake(tenant, role="supervisor")
    id_prefix = tenant.supervisor.id.hex[:4].upper()

    assert get_actor_text(tenant.staff_client, edited_asset).endswith(f"(#{id_prefix})")


def test_staff_do_not_learn_of_a_borrower_with_the_same_name(tenant, edited_asset):
    create_namesake(tenant, can_sign_in=False, email=None)

    assert get_actor_text(tenant.staff_client, edited_asset) == tenant.supervisor.name
