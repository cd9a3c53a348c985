import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from kitproof.accounts.tests.factories import TeamFactory
from kitproof.assets.models import Asset
from kitproof.assets.schedule_settings import ScheduleSettings
from kitproof.assets.tests.factories import create_asset, create_category
from kitproof.assignments.models import Assignment
from kitproof.audit_chain.models import AuditEntry
from kitproof.checklists.tests.factories import create_template
from kitproof.loans.tests.factories import create_loan
from kitproof.workflows.assets import archive_asset, delete_asset

REQUESTS = [
    ("edit", {"changes": {"make": "Makita", "category": "Saws", "intervalDays": 30}}),
    ("archive", {"reason": "sold"}),
]


def post_bulk_request(tenant, operation, assets, **body):
    body["assetIds"] = [str(asset.id) for asset in assets]
    return tenant.supervisor_client.post(f"/assets/bulk-{operation}", body)


def read_values(assets, field_name):
    return [getattr(Asset.unscoped.get(pk=asset.pk), field_name) for asset in assets]


@pytest.mark.parametrize(
    ("changes", "field_name", "expected_value"),
    [
        ({"make": "Makita"}, "make", "Makita"),
        ({"category": "Saws"}, "category_name", "Saws"),
        ({"intervalDays": 30}, "interval_days", 30),
    ],
)
def test_edit_changes_every_asset(tenant, changes, field_name, expected_value):
    assets = [create_asset(tenant), create_asset(tenant)]

    post_bulk_request(tenant, "edit", assets, changes=changes)

    assert read_values(assets, field_name) == [expected_value, expected_value]


def test_edit_keeps_omitted_fields(tenant):
    assets = [create_asset(tenant, model="A1"), create_asset(tenant, model="B2")]

    post_bulk_request(tenant, "edit", assets, changes={"make": "Makita"})

    assert read_values(assets, "model") == ["A1", "B2"]


def test_new_template_keeps_each_interval(tenant):
    assets = [create_asset(tenant, interval_days=7), create_asset(tenant, interval_days=14)]

    post_bulk_request(tenant, "edit", assets, changes={"templateId": str(create_template(tenant).id)})

    assert read_values(assets, "interval_days") == [7, 14]


def test_new_team_receives_the_open_assignment(tenant):
    asset, team = create_asset(tenant), TeamFactory(organisation=tenant.organisation)

    post_bulk_request(tenant, "edit", [asset], changes={"responsibleTeamId": str(team.id)})

    assert Assignment.unscoped.get(asset=asset).team_id == team.id


def test_edit_without_changes_is_invalid(tenant):
    response = post_bulk_request(tenant, "edit", [create_asset(tenant)], changes={})

    assert list(response.json()["fieldErrors"]) == ["changes"]


@pytest.mark.parametrize("remove_asset", [archive_asset, delete_asset])
def test_edit_refuses_only_the_removed_asset(tenant, remove_asset):
    removed_asset = remove_asset(actor=tenant.admin, asset=create_asset(tenant))

    response = post_bulk_request(
        tenant, "edit", [removed_asset, create_asset(tenant)], changes={"make": "Makita"}
    )

    assert response.json() == {
        "acceptedCount": 1,
        "refusals": [{"code": "asset_archived", "assetIds": [str(removed_asset.id)]}],
    }


def test_interval_is_refused_for_an_asset_inspected_every_shift(tenant):
    asset = create_asset(tenant, schedules=[ScheduleSettings(create_template(tenant).id, 1, "shift")])

    response = post_bulk_request(tenant, "edit", [asset], changes={"intervalDays": 7})

    assert response.json()["refusals"] == [{"code": "interval_not_in_days", "assetIds": [str(asset.id)]}]


def test_archiving_skips_an_asset_on_loan(tenant):
    assets = [create_loan(tenant).asset, create_asset(tenant)]

    post_bulk_request(tenant, "archive", assets, reason="sold")

    assert read_values(assets, "status") == ["on_loan", "archived"]


def test_archiving_names_an_asset_on_loan(tenant):
    asset = create_loan(tenant).asset

    response = post_bulk_request(tenant, "archive", [asset], reason="sold")

    assert response.json()["refusals"] == [{"code": "asset_on_loan", "assetIds": [str(asset.id)]}]


def test_archiving_keeps_an_earlier_reason(tenant):
    asset = archive_asset(actor=tenant.admin, asset=create_asset(tenant), reason="stolen")

    post_bulk_request(tenant, "archive", [asset], reason="sold")

    assert read_values([asset], "archive_reason") == ["stolen"]


@pytest.mark.parametrize(("operation", "body"), REQUESTS)
def test_each_asset_is_audited(tenant, operation, body):
    assets = [create_asset(tenant), create_asset(tenant)]

    post_bulk_request(tenant, operation, assets, **body)

    entries = AuditEntry.unscoped.filter(entity="asset").exclude(action="created")
    assert {entry.entity_id for entry in entries} == {asset.id for asset in assets}


@pytest.mark.parametrize(("operation", "body"), REQUESTS)
def test_repeated_request_appends_no_audit_entry(tenant, operation, body):
    assets = [create_asset(tenant)]
    post_bulk_request(tenant, operation, assets, **body)
    entry_count = AuditEntry.unscoped.count()

    response = post_bulk_request(tenant, operation, assets, **body)

    assert (response.json()["acceptedCount"], AuditEntry.unscoped.count()) == (1, entry_count)


@pytest.mark.parametrize(("operation", "body"), REQUESTS)
def test_query_count_does_not_grow_with_asset_count(tenant, operation, body):
    create_category(tenant, "Saws")

    def count_queries(asset_count):
        assets = [create_asset(tenant) for _ in range(asset_count)]
        with CaptureQueriesContext(connection) as queries:
            post_bulk_request(tenant, operation, assets, **body)
        return len(queries)

    assert count_queries(2) >= count_queries(6)
