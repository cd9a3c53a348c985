import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from kitproof.accounts.tests.factories import TeamFactory
from kitproof.assets.tests.factories import build_asset_body
from kitproof.checklists.tests.factories import build_item, create_template

# A schedule is written here as its template's name, interval count and interval unit.
WEEKLY = ("Weekly", 7, "day")
FORTNIGHTLY = ("Weekly", 14, "day")
DAILY = ("Weekly", 1, "day")
SHIFT = ("Pre-use", 1, "shift")
SERVICE = ("Service", 500, "meter")
UNRELATED = ("Other", 30, "day")


class Register:
    """Sends a Supervisor's requests."""

    def __init__(self, tenant):
        self.tenant = tenant
        self.client = tenant.supervisor_client
        self.template_ids = {
            name: str(create_template(tenant, [build_item(type="number", isMeter=True)], name).id)
            for name in ("Weekly", "Pre-use", "Service", "Other")
        }

    def build_schedules(self, schedules):
        return [
            {"templateId": self.template_ids[name], "intervalCount": count, "intervalUnit": unit}
            for name, count, unit in schedules
        ]

    def create_category(self, schedules, name="Trucks"):
        body = {"name": name, "schedules": self.build_schedules(schedules)}
        return self.client.post("/categories", body).json()["id"]

    def change_defaults(self, category_id, schedules, **options):
        body = {"schedules": self.build_schedules(schedules), **options}
        return self.client.patch(f"/categories/{category_id}", body)

    def post_asset(self, **fields):
        defaults = {"category": "Trucks", "templateId": None, "intervalDays": None}
        return self.client.post("/assets", build_asset_body(self.tenant, **defaults | fields))

    def create_asset(self, schedules=None, **fields):
        return self.post_asset(schedules=schedules and self.build_schedules(schedules), **fields).json()["id"]

    def list_schedules(self, asset_id):
        names = {template_id: name for name, template_id in self.template_ids.items()}
        schedules = self.client.get(f"/assets/{asset_id}").json()["schedules"]
        return [(names[row["templateId"]], row["intervalCount"], row["intervalUnit"]) for row in schedules]


@pytest.fixture
def register(tenant):
    return Register(tenant)


def test_new_asset_takes_the_defaults(register):
    register.create_category([WEEKLY, SHIFT, SERVICE])

    assert register.list_schedules(register.create_asset()) == [WEEKLY, SHIFT, SERVICE]


@pytest.mark.parametrize(
    ("defaults", "primary", "expected_schedules"),
    [
        ([WEEKLY, SHIFT], FORTNIGHTLY, [FORTNIGHTLY, SHIFT]),
        ([WEEKLY, SHIFT], UNRELATED, [UNRELATED, SHIFT]),
        ([SHIFT, WEEKLY], FORTNIGHTLY, [FORTNIGHTLY, SHIFT]),
        ([SHIFT], UNRELATED, [UNRELATED, SHIFT]),
    ],
)
def test_explicit_template_and_interval_are_primary(register, defaults, primary, expected_schedules):
    register.create_category(defaults)
    template_name, interval_days, _ = primary

    asset_id = register.create_asset(
        templateId=register.template_ids[template_name], intervalDays=interval_days
    )

    assert register.list_schedules(asset_id) == expected_schedules


def test_template_and_interval_are_required_without_defaults(register):
    response = register.post_asset()

    assert (response.status_code, list(response.json()["fieldErrors"])) == (
        400,
        ["templateId", "intervalDays"],
    )
    assert register.client.get("/categories").json()["results"] == []


def test_schedules_cannot_be_sent_with_an_interval(register):
    response = register.post_asset(schedules=register.build_schedules([WEEKLY]), intervalDays=14)

    assert list(response.json()["fieldErrors"]) == ["schedules"]


@pytest.mark.parametrize(
    ("asset_schedules", "new_defaults", "expected_schedules"),
    [
        pytest.param([WEEKLY, SHIFT], [DAILY, SHIFT], [DAILY, SHIFT], id="changed default"),
        pytest.param([WEEKLY, SHIFT], [WEEKLY, SHIFT, SERVICE], [WEEKLY, SHIFT, SERVICE], id="added default"),
        pytest.param([WEEKLY, SHIFT], [WEEKLY], [WEEKLY], id="removed default"),
        pytest.param([WEEKLY, SHIFT], [], [WEEKLY], id="the primary outlives the last default"),
        pytest.param([FORTNIGHTLY, SHIFT], [DAILY, SERVICE], [FORTNIGHTLY, SERVICE], id="own interval"),
        pytest.param([WEEKLY, SHIFT, UNRELATED], [DAILY], [DAILY, UNRELATED], id="own schedule"),
        pytest.param([WEEKLY], [DAILY, SHIFT], [DAILY], id="default that the asset removed"),
        pytest.param([SHIFT], [WEEKLY, SERVICE], [SHIFT, SERVICE], id="a meter schedule is never primary"),
    ],
)
def test_change_of_defaults_keeps_what_an_asset_changed(
    register, asset_schedules, new_defaults, expected_schedules
):
    category_id = register.create_category([WEEKLY, SHIFT])
    asset_id = register.create_asset(asset_schedules)

    register.change_defaults(category_id, new_defaults)

    assert register.list_schedules(asset_id) == expected_schedules


def test_first_defaults_are_added_to_existing_schedules(register):
    category_id = register.create_category([])
    asset_id = register.create_asset([WEEKLY])

    register.change_defaults(category_id, [WEEKLY, SHIFT])

    assert register.list_schedules(asset_id) == [WEEKLY, SHIFT]


def test_reset_replaces_own_schedules(register):
    category_id = register.create_category([WEEKLY, SHIFT])
    asset_id = register.create_asset([UNRELATED])

    register.client.patch(f"/categories/{category_id}", {"resetsAssets": True})

    assert register.list_schedules(asset_id) == [WEEKLY, SHIFT]


def test_restored_asset_gains_the_defaults_added_while_it_was_archived(register):
    category_id = register.create_category([WEEKLY])
    asset_id = register.create_asset()
    register.client.post(f"/assets/{asset_id}/archive")
    register.change_defaults(category_id, [DAILY, SHIFT])

    register.client.post(f"/assets/{asset_id}/restore")

    assert register.list_schedules(asset_id) == [DAILY, SHIFT]


def test_asset_edit_replaces_its_schedules(register):
    asset_id = register.create_asset([UNRELATED])

    register.client.patch(f"/assets/{asset_id}", {"schedules": register.build_schedules([WEEKLY, SHIFT])})

    assert register.list_schedules(asset_id) == [WEEKLY, SHIFT]


def test_preview_counts_assets_and_changes_nothing(register):
    category_id = register.create_category([WEEKLY])
    asset_ids = [
        register.create_asset(schedules) for schedules in ([WEEKLY], [WEEKLY], [FORTNIGHTLY], [DAILY])
    ]

    body = {"schedules": register.build_schedules([DAILY])}
    preview = register.client.post(f"/categories/{category_id}/preview", body).json()

    assert preview == {"affectedAssetCount": 2, "differingAssetCount": 1, "resetAssetCount": 3}
    assert register.list_schedules(asset_ids[0]) == [WEEKLY]


def test_change_that_overfills_one_asset_changes_no_asset(register):
    category_id = register.create_category([WEEKLY])
    asset_id = register.create_asset()
    register.create_asset([WEEKLY, *(("Other", count, "month") for count in range(1, 10))])

    response = register.change_defaults(category_id, [WEEKLY, SHIFT])

    assert (response.status_code, register.list_schedules(asset_id)) == (400, [WEEKLY])


def test_query_count_of_a_change_is_independent_of_asset_count(register):
    def count_queries(name, asset_count):
        category_id = register.create_category([WEEKLY, SHIFT], name)
        for _ in range(asset_count):
            register.create_asset(category=name)
        with CaptureQueriesContext(connection) as queries:
            register.change_defaults(category_id, [DAILY, SERVICE])
        return len(queries)

    assert count_queries("Few", 2) == count_queries("Many", 5)


def test_merge_adds_the_targets_defaults_and_removes_no_schedule(register):
    source_id = register.create_category([DAILY, SHIFT])
    asset_id = register.create_asset()
    target_id = register.create_category([WEEKLY, SERVICE], "Plant")

    register.client.post(f"/categories/{source_id}/merge", {"targetCategoryId": target_id})

    assert set(register.list_schedules(asset_id)) == {DAILY, SHIFT, SERVICE}


def test_merge_preview_counts_the_targets_assets_that_gain_defaults(register):
    source_id = register.create_category([WEEKLY])
    register.create_asset()
    target_id = register.create_category([], "Plant")
    for _ in range(2):
        register.create_asset([UNRELATED], category="Plant")

    response = register.client.get(f"/categories/{source_id}/merge-preview", {"targetCategoryId": target_id})

    assert response.json() == {"movedAssetCount": 1, "affectedAssetCount": 2, "blockedAssetCount": 0}


def test_archived_template_leaves_the_defaults(register, tenant):
    register.create_category([WEEKLY, SERVICE, SHIFT])

    tenant.admin_client.post(f"/templates/{register.template_ids['Weekly']}/archive")

    assert register.list_schedules(register.create_asset()) == [SHIFT, SERVICE]


def test_team_of_a_default_cannot_be_deleted(register, tenant):
    team = TeamFactory(organisation=tenant.organisation)
    [schedule] = register.build_schedules([WEEKLY])
    register.client.post("/categories", {"name": "Trucks", "schedules": [schedule | {"teamId": team.id}]})

    assert tenant.admin_client.delete(f"/teams/{team.id}").json()["code"] == "team_in_use"


def test_template_of_another_organisation_is_not_found(register, other_tenant):
    register.template_ids["Weekly"] = str(create_template(other_tenant).id)

    assert register.change_defaults(register.create_category([]), [WEEKLY]).status_code == 404
