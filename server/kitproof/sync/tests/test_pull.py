from uuid import uuid4

import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.core.models import WriteCounter
from kitproof.issues.services import resolve_issue
from kitproof.issues.tests.factories import create_issue
from kitproof.sync.tests.pulling import get_current_cursor, pull_changes, pull_records
from kitproof.workflows.assets import delete_asset, update_asset


@pytest.fixture(autouse=True)
def use_small_pages(monkeypatch):
    monkeypatch.setattr("kitproof.sync.selectors.PAGE_SIZE", 3)


def is_full_pull(client, cursor):
    return client.get("/sync", {"cursor": cursor}).json()["fullPullRowCount"] is not None


def test_full_pull_pages_through_working_set(tenant):
    expected_ids = {str(create_asset(tenant).id) for _ in range(7)}

    assert pull_records(tenant.staff_client, "asset").keys() == expected_ids


def test_full_pull_sends_assets_before_users(tenant):
    create_asset(tenant)

    changes, _ = pull_changes(tenant.staff_client)

    entity_names = list(dict.fromkeys(change["entity"] for change in changes))
    assert entity_names == [
        "organisation",
        "site",
        "templateVersion",
        "template",
        "category",
        "asset",
        "user",
    ]


def test_delta_pull_pages_through_new_rows_only(tenant):
    create_asset(tenant)
    cursor = get_current_cursor(tenant.staff_client)
    expected_ids = {str(create_asset(tenant).id) for _ in range(4)}

    assert pull_records(tenant.staff_client, "asset", cursor).keys() == expected_ids


def test_pull_without_writes_is_empty(tenant):
    create_asset(tenant)

    assert pull_changes(tenant.staff_client, get_current_cursor(tenant.staff_client))[0] == []


def test_write_to_row_already_sent_in_full_pull_follows_as_delta(tenant):
    asset = min((create_asset(tenant) for _ in range(7)), key=lambda asset: asset.id)
    page = {"cursor": "", "changes": []}
    while str(asset.id) not in [change["id"] for change in page["changes"]]:
        page = tenant.staff_client.get("/sync", {"cursor": page["cursor"]}).json()

    update_asset(actor=tenant.admin, asset=asset, name="Renamed")

    assert pull_records(tenant.staff_client, "asset", page["cursor"])[str(asset.id)]["name"] == "Renamed"


def test_deleted_asset_arrives_as_tombstone(tenant):
    asset = create_asset(tenant)
    cursor = get_current_cursor(tenant.staff_client)

    delete_asset(actor=tenant.admin, asset=asset)

    assert pull_records(tenant.staff_client, "asset", cursor) == {str(asset.id): None}


def test_resolved_issue_leaves_working_set(tenant):
    issue = create_issue(tenant)
    cursor = get_current_cursor(tenant.staff_client)

    resolve_issue(actor=tenant.admin, issue=issue, note="Repaired")

    assert pull_records(tenant.staff_client, "issue", cursor) == {str(issue.id): None}


@pytest.mark.parametrize(("field_name", "value"), [("role", "supervisor"), ("team_ids", [uuid4()])])
def test_change_of_scope_forces_full_pull(tenant, field_name, value):
    cursor = get_current_cursor(tenant.staff_client)

    setattr(tenant.staff, field_name, value)
    tenant.staff.save()

    assert is_full_pull(tenant.staff_client, cursor)


def test_new_epoch_forces_full_pull(tenant):
    cursor = get_current_cursor(tenant.staff_client)

    WriteCounter.objects.update(epoch=uuid4())

    assert is_full_pull(tenant.staff_client, cursor)


def test_staff_receive_only_their_own_email(tenant):
    users = pull_records(tenant.staff_client, "user").values()

    assert {user["email"] for user in users} == {tenant.staff.email, None}
