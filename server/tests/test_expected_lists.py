"""A PATCH replaces a list only if `expectedLists` shows that its client has read the stored one."""

import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.assignments.tests.factories import create_staff_team
from kitproof.checklists.tests.factories import create_template


def arrange_asset_barcodes(tenant):
    asset = create_asset(tenant, barcodes=["5012345678900"])
    return f"/assets/{asset.id}", {"barcodes": asset.barcodes}


def arrange_team_members(tenant):
    return f"/teams/{create_staff_team(tenant).id}", {"memberIds": [tenant.staff.id]}


def arrange_user_teams(tenant):
    return f"/users/{tenant.staff.id}", {"teamIds": [create_staff_team(tenant).id]}


def arrange_category_schedules(tenant):
    schedule = {"templateId": create_template(tenant).id, "intervalCount": 7, "intervalUnit": "day"}
    category = tenant.admin_client.post("/categories", {"name": "Saws", "schedules": [schedule]}).json()
    return f"/categories/{category['id']}", {"schedules": category["schedules"]}


pytestmark = pytest.mark.parametrize(
    "arrange_list",
    [arrange_asset_barcodes, arrange_team_members, arrange_user_teams, arrange_category_schedules],
)


def test_current_list_is_accepted(tenant, arrange_list):
    path, stored_lists = arrange_list(tenant)

    response = tenant.admin_client.patch(path, stored_lists | {"expectedLists": stored_lists})

    assert response.status_code == 200


def test_stale_list_is_refused(tenant, arrange_list):
    path, stored_lists = arrange_list(tenant)
    stale_lists = {name: [] for name in stored_lists}

    response = tenant.admin_client.patch(path, stored_lists | {"expectedLists": stale_lists})

    assert (response.status_code, response.json()["code"]) == (409, "list_stale")
