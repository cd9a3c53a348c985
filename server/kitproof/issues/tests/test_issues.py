from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from django.utils import timezone

from kitproof.assets.tests.factories import create_asset
from kitproof.issues.tests.factories import build_issue_body, create_issue
from kitproof.workflows.assets import archive_asset


def post_resolution(tenant, issue, note="Guard replaced"):
    response = tenant.supervisor_client.post(f"/issues/{issue.id}/resolve", {"note": note})
    issue.asset.refresh_from_db()
    return response


@pytest.mark.parametrize(
    ("severity", "expected_status"), [("critical", "out_of_service"), ("high", "available")]
)
def test_only_critical_severity_blocks_asset(tenant, severity, expected_status):
    asset = create_asset(tenant)

    tenant.staff_client.post("/issues", build_issue_body(asset, severity=severity))

    asset.refresh_from_db()
    assert asset.status == expected_status


def test_future_device_time_is_flagged(tenant):
    issue = create_issue(tenant, reported_at=timezone.now() + timedelta(hours=2))

    assert issue.flags == ["device_clock_ahead"]


def test_future_device_time_is_replaced_by_the_receipt_time(tenant):
    issue = create_issue(tenant, reported_at=timezone.now() + timedelta(hours=2))

    assert issue.reported_at == issue.received_at


def test_issue_of_archived_asset_is_stored_and_flagged(tenant):
    asset = archive_asset(actor=tenant.admin, asset=create_asset(tenant))

    assert tenant.staff_client.post("/issues", build_issue_body(asset)).json()["flags"] == ["asset_archived"]


def test_acknowledgement_changes_the_status(tenant):
    response = tenant.supervisor_client.post(f"/issues/{create_issue(tenant).id}/acknowledge")

    assert response.json()["status"] == "acknowledged"


def test_acknowledged_issue_still_blocks_asset(tenant):
    issue = create_issue(tenant)

    tenant.supervisor_client.post(f"/issues/{issue.id}/acknowledge")

    issue.asset.refresh_from_db()
    assert issue.asset.status == "out_of_service"


def test_resolution_requires_note(tenant):
    assert list(post_resolution(tenant, create_issue(tenant), note=" ").json()["fieldErrors"]) == ["note"]


def test_asset_stays_out_of_service_while_another_blocking_issue_is_open(tenant):
    issue = create_issue(tenant)
    create_issue(tenant, issue.asset)

    post_resolution(tenant, issue)

    assert issue.asset.status == "out_of_service"


def test_resolving_last_blocking_issue_makes_asset_available(tenant):
    issue = create_issue(tenant)

    post_resolution(tenant, issue)

    assert issue.asset.status == "available"


def test_resolving_last_blocking_issue_makes_reinspection_due_by_end_of_next_day(tenant):
    issue = create_issue(tenant)

    with time_machine.travel(datetime(2030, 7, 1, 9, tzinfo=UTC)):
        post_resolution(tenant, issue)

    assert issue.asset.next_due_at == datetime(2030, 7, 2, 22, 59, 59, tzinfo=UTC)


def test_second_resolution_is_a_conflict(tenant):
    issue = create_issue(tenant)
    post_resolution(tenant, issue)

    assert post_resolution(tenant, issue).json()["code"] == "issue_already_resolved"


@pytest.mark.parametrize("search", ["RUNG", "rüng", "ladder", "ld-014", "LD014", "ladder loose"])
def test_search_matches_description_and_asset(tenant, search):
    ladder = create_asset(tenant, name="Extension ladder", asset_tag="LD-014")
    create_issue(tenant, ladder, description="Rung is loose")
    create_issue(tenant, description="Blade is loose")

    results = tenant.staff_client.get("/issues", {"search": search}).json()["results"]

    assert [issue["description"] for issue in results] == ["Rung is loose"]
