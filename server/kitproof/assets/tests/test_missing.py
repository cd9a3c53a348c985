from datetime import timedelta
from uuid import uuid4

from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from kitproof.assets.tests.factories import create_asset, create_missing_report
from kitproof.assignments.tests.factories import find_recurring_assignment
from kitproof.inspections.tests.factories import create_inspection
from kitproof.loans.tests.factories import create_inspected_asset, create_loan
from kitproof.loans.tests.queries import get_asset
from kitproof.loans.tests.requests import post_loan
from kitproof.notifications.models import Notification


def post_report(tenant, asset_ids, **overrides):
    body = {"clientId": uuid4(), "assetIds": asset_ids} | overrides
    return tenant.staff_client.post("/missing-reports", body)


def post_found(tenant, asset):
    return tenant.supervisor_client.post(f"/assets/{asset.id}/found")


def create_missing_asset(tenant):
    asset = create_inspected_asset(tenant)
    create_missing_report(tenant, asset)
    return asset


def list_restriction_codes(tenant, asset):
    restrictions = tenant.staff_client.get(f"/assets/{asset.id}/restrictions").json()["restrictions"]
    return [restriction["code"] for restriction in restrictions]


def list_titles(user, **filters):
    return [notification.title for notification in Notification.get_visible_rows(user).filter(**filters)]


def count_report_queries(tenant, asset_count):
    asset_ids = [create_asset(tenant).id for _ in range(asset_count)]
    client = tenant.staff_client
    with CaptureQueriesContext(connection) as queries:
        client.post("/missing-reports", {"clientId": uuid4(), "assetIds": asset_ids})
    return len(queries)


def test_report_takes_the_asset_out_of_service(tenant):
    asset = create_inspected_asset(tenant)

    post_report(tenant, [asset.id])

    assert list_restriction_codes(tenant, asset) == ["asset_missing"]
    assert get_asset(tenant, asset.id)["status"] == "out_of_service"


def test_missing_asset_cannot_be_lent(tenant):
    assert post_loan(tenant, create_missing_asset(tenant)).status_code == 409


def test_missing_asset_has_no_recurring_assignment(tenant):
    assert find_recurring_assignment(create_missing_asset(tenant)) is None


def test_report_warns_the_borrower(tenant):
    create_missing_report(tenant, create_loan(tenant).asset, actor=tenant.admin)

    assert list_titles(tenant.staff, is_urgent=True) == ["Do not use Circular saw"]


def test_report_of_several_assets_makes_one_notification(tenant):
    post_report(tenant, [create_asset(tenant).id for _ in range(3)])

    assert list_titles(tenant.supervisor, kind="issue") == ["3 assets are missing"]


def test_query_count_does_not_grow_with_the_assets(tenant):
    assert count_report_queries(tenant, 6) == count_report_queries(tenant, 2)


def test_supervisor_reads_the_note_by_asset(tenant):
    create_missing_report(tenant, note="Another asset")
    [asset_id] = create_missing_report(tenant, note="Not in bay 2").asset_ids

    reports = tenant.supervisor_client.get("/missing-reports", {"assetId": asset_id}).json()["results"]

    assert [report["note"] for report in reports] == ["Not in bay 2"]


def test_offline_report_is_stored_without_its_unknown_assets(tenant):
    asset = create_asset(tenant)

    response = post_report(tenant, [asset.id, uuid4()], recordedOffline=True)

    assert response.json()["assetIds"] == [str(asset.id)]


def test_found_asset_needs_a_reinspection(tenant):
    asset = create_missing_asset(tenant)

    post_found(tenant, asset)

    assert list_restriction_codes(tenant, asset) == ["reinspection_due"]


def test_repeated_found_request_keeps_the_reinspection_that_followed(tenant):
    asset = create_missing_asset(tenant)
    post_found(tenant, asset)
    create_inspection(tenant, asset, startedAt=timezone.now().isoformat())

    assert post_found(tenant, asset).json()["readiness"] == "ready"


def test_late_report_does_not_mark_an_asset_that_was_found_since(tenant):
    asset = create_missing_asset(tenant)
    post_found(tenant, asset)

    response = post_report(
        tenant, [asset.id], reportedAt=timezone.now() - timedelta(hours=1), recordedOffline=True
    )

    assert (response.status_code, get_asset(tenant, asset.id)["missingSince"]) == (201, None)
