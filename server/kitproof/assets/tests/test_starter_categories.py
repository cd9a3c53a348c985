import pytest

from kitproof.accounts.tests.requests import post_registration
from kitproof.assets.tests.factories import build_asset_body, create_asset
from kitproof.checklists.tests.factories import create_template
from kitproof.workflows.starter_categories import STARTER_NAMES
from tests.tenant import create_client


def add_starters(tenant, *names):
    return tenant.admin_client.post("/categories/starters", {"names": names}).json()


def post_asset(tenant, **fields):
    return tenant.supervisor_client.post("/assets", build_asset_body(tenant, **fields))


@pytest.mark.django_db
def test_new_organisation_has_every_starter():
    headers = {"Authorization": f"Bearer {post_registration().json()['access']}"}

    categories = create_client().get("/categories", headers=headers).json()["results"]

    assert {category["name"] for category in categories} == set(STARTER_NAMES)


def test_every_starter_can_set_up_an_asset(tenant):
    add_starters(tenant, *STARTER_NAMES)

    responses = [
        post_asset(tenant, category=name, templateId=None, intervalDays=None) for name in STARTER_NAMES
    ]

    assert {response.status_code for response in responses} == {201}


def test_lift_truck_is_checked_weekly_each_shift_and_by_its_meter(tenant):
    [category] = add_starters(tenant, "Lift trucks")

    assert [
        (row["intervalCount"], row["intervalUnit"], row["isUseBased"]) for row in category["schedules"]
    ] == [
        (7, "day", False),
        (1, "shift", True),
        (500, "meter", False),
    ]


def test_starter_adds_no_schedule_to_an_explicit_template_and_interval(tenant):
    add_starters(tenant, "Lift trucks")

    schedules = post_asset(tenant, category="Lift trucks", intervalDays=3).json()["schedules"]

    assert [schedule["intervalCount"] for schedule in schedules] == [3]


def test_starter_completes_an_existing_category_and_changes_no_asset(tenant):
    asset = create_asset(tenant, category_name="ladders")
    expected_asset = tenant.staff_client.get(f"/assets/{asset.id}").json()

    [category] = add_starters(tenant, "Ladders")

    assert (category["id"], category["icon"]) == (str(asset.category_id), "ladder")
    assert tenant.staff_client.get(f"/assets/{asset.id}").json() == expected_asset


def test_starter_reuses_a_template_with_its_name(tenant):
    template = create_template(tenant, name="Ladder check")

    [category] = add_starters(tenant, "Ladders")

    assert category["schedules"][0]["templateId"] == str(template.id)


def test_repeated_request_adds_nothing(tenant):
    add_starters(tenant, "Vans")

    assert add_starters(tenant, "Vans") == []
