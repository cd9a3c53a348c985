"""A failed item that does not block the asset."""

from uuid import uuid5

import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.assets.tests.queries import list_restriction_codes
from kitproof.checklists.tests.factories import build_item, create_template
from kitproof.inspections.tests.factories import build_failed_answer, create_inspection
from kitproof.issues.services import resolve_issue

GUARD_ITEM = build_item()
VENT_ITEM = build_item(label="Air vents clear", critical=False)


@pytest.fixture
def asset(tenant):
    return create_asset(tenant, create_template(tenant, [GUARD_ITEM, VENT_ITEM]), asset_tag="PT-008")


def fail_vent_item(tenant, asset):
    answers = [{"itemId": GUARD_ITEM["id"], "value": "pass"}, build_failed_answer(VENT_ITEM)]
    return create_inspection(tenant, asset, answers=answers)


def list_results(tenant, path, **query):
    return tenant.staff_client.get(path, query).json()["results"]


def test_failure_opens_an_issue_with_the_note_and_photos_of_its_answer(tenant, asset):
    inspection = fail_vent_item(tenant, asset)

    [issue] = list_results(tenant, "/issues")
    expected = {
        "id": str(uuid5(inspection.id, VENT_ITEM["id"])),
        "inspectionId": str(inspection.id),
        "itemId": VENT_ITEM["id"],
        "severity": "medium",
        "description": "Sticks open (failed: Air vents clear)",
        "photoKeys": inspection.answers[1]["photoKeys"],
    }
    assert {key: issue[key] for key in expected} == expected


def test_asset_is_in_date_with_an_advisory(tenant, asset):
    fail_vent_item(tenant, asset)

    assert list_restriction_codes(asset) == ["open_issue"]


def test_supervisors_are_notified(tenant, asset):
    fail_vent_item(tenant, asset)

    assert tenant.supervisor.notifications.get().body == "PT-008 · Failed: Air vents clear"


def test_inspection_summary_on_the_asset_names_the_item(tenant, asset):
    assert fail_vent_item(tenant, asset).asset.last_check["failedItemLabels"] == ["Air vents clear"]


def test_repeated_failure_refers_to_the_open_issue(tenant, asset):
    fail_vent_item(tenant, asset)

    fail_vent_item(tenant, asset)

    expected_item_issues = [{"itemId": VENT_ITEM["id"], "issueId": str(asset.issues.get().id)}]
    assert [row["itemIssues"] for row in list_results(tenant, "/inspections")] == [expected_item_issues] * 2


def test_repeated_failure_annotates_the_open_issue(tenant, asset):
    fail_vent_item(tenant, asset)

    fail_vent_item(tenant, asset)

    annotations = list_results(tenant, "/annotations", issueId=asset.issues.get().id)
    assert [annotation["text"] for annotation in annotations] == ["Failed again in a check: Sticks open"]


def test_failure_after_the_resolution_opens_a_new_issue(tenant, asset):
    resolve_issue(actor=tenant.supervisor, issue=fail_vent_item(tenant, asset).issues.get(), note="Cleaned")

    inspection = fail_vent_item(tenant, asset)

    assert inspection.issues.get().status == "open"


def test_same_item_of_another_asset_has_its_own_issue(tenant, asset):
    fail_vent_item(tenant, asset)

    inspection = fail_vent_item(tenant, create_asset(tenant, asset.template))

    assert inspection.issues.count() == 1


def test_issue_outlasts_the_blocking_issue_of_the_same_inspection(tenant, asset):
    inspection = create_inspection(tenant, asset, is_failed=True)

    resolve_issue(actor=tenant.supervisor, issue=inspection.issues.get(is_blocking=True), note="Replaced")

    assert asset.issues.get(resolved_at=None).description == "Sticks open (failed: Air vents clear)"
