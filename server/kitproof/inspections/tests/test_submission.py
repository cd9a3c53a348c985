from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from kitproof.assets.tests.factories import create_asset
from kitproof.checklists.tests.factories import build_item, create_template
from kitproof.inspections.tests.factories import (
    build_failed_answer,
    build_inspection_body,
    create_inspection,
    create_past_inspection,
)
from kitproof.issues.services import resolve_issue
from kitproof.issues.tests.factories import create_issue
from kitproof.workflows.assets import archive_asset, delete_asset
from tests.tenant import create_client

LATITUDE_2_KM_AWAY = 53.818


@pytest.fixture
def asset(tenant):
    return create_asset(tenant)


def get_asset_status(tenant, asset):
    return tenant.staff_client.get(f"/assets/{asset.id}").json()["status"]


def test_failed_critical_item_fails_inspection(tenant, asset):
    response = tenant.staff_client.post("/inspections", build_inspection_body(asset, is_failed=True))

    assert response.json()["result"] == "fail"


def test_failed_inspection_takes_asset_out_of_service(tenant, asset):
    create_inspection(tenant, asset, is_failed=True)

    assert get_asset_status(tenant, asset) == "out_of_service"


def test_two_failed_items_open_one_blocking_issue(tenant):
    asset = create_asset(
        tenant, create_template(tenant, [build_item(label="Guard"), build_item(label="Cable")])
    )

    create_inspection(tenant, asset, is_failed=True)

    issue = asset.issues.get(is_blocking=True)
    assert issue.description == "Sticks open (failed: Guard)\nSticks open (failed: Cable)"


def test_out_of_range_number_takes_asset_out_of_service(tenant):
    item = build_item(type="number", critical=False, max=4)
    asset = create_asset(tenant, create_template(tenant, [item]))

    create_inspection(tenant, asset, answers=[build_failed_answer(item, 4.5)])

    assert get_asset_status(tenant, asset) == "out_of_service"


def test_failed_non_critical_item_leaves_asset_available(tenant):
    asset = create_asset(tenant, create_template(tenant, [build_item(critical=False)]))

    create_inspection(tenant, asset, is_failed=True)

    assert get_asset_status(tenant, asset) == "available"


def test_condition_score_of_one_takes_asset_out_of_service(tenant, asset):
    create_inspection(tenant, asset, aiCondition={"score": 1})

    assert get_asset_status(tenant, asset) == "out_of_service"


def test_inspection_summary_of_asset_has_condition_score(tenant, asset):
    create_inspection(tenant, asset, aiCondition={"score": 1})

    assert tenant.staff_client.get(f"/assets/{asset.id}").json()["lastCheck"]["conditionScore"] == 1


def test_later_pass_leaves_asset_out_of_service(tenant, asset):
    create_inspection(tenant, asset, is_failed=True)

    create_inspection(tenant, asset)

    assert get_asset_status(tenant, asset) == "out_of_service"


def test_client_cannot_set_result_or_location_verified(tenant, asset):
    inspection = create_inspection(
        tenant, asset, is_failed=True, lat=LATITUDE_2_KM_AWAY, result="pass", locationVerified=True
    )

    assert (inspection.result, inspection.location_verified) == ("fail", False)


def test_absent_ai_score_is_noted(tenant):
    assert create_inspection(tenant).ai_condition == {"score": 4, "aiScore": None, "notes": "AI unavailable"}


def test_unverified_location_requires_reason(tenant, asset):
    response = tenant.staff_client.post("/inspections", build_inspection_body(asset, lat=LATITUDE_2_KM_AWAY))

    assert (response.status_code, response.json()["code"]) == (400, "location_reason_required")


@pytest.mark.parametrize(
    "position",
    [{"lat": LATITUDE_2_KM_AWAY}, {"lat": None, "lng": None, "accuracyM": None}, {"isPositionMocked": True}],
)
def test_unverified_location_with_reason_is_flagged(tenant, position):
    inspection = create_inspection(tenant, locationReason="Off site", **position)

    assert (inspection.location_verified, inspection.flags) == (False, ["location_unverified"])


def test_pass_sets_next_due_date_from_interval(tenant, asset):
    inspection = create_inspection(tenant, asset)

    assert inspection.asset.next_due_at == inspection.submitted_at + timedelta(days=7)


def test_late_record_does_not_replace_the_summary_of_a_later_inspection(tenant, asset):
    latest = create_inspection(tenant, asset)

    late = create_past_inspection(tenant, asset, age=timedelta(days=2))

    assert late.asset.last_check_at == latest.checked_at


def test_late_record_does_not_move_schedule_backwards(tenant, asset):
    latest = create_inspection(tenant, asset)

    late = create_past_inspection(tenant, asset, age=timedelta(days=2))

    assert late.asset.next_due_at == latest.submitted_at + timedelta(days=7)


def test_pass_made_before_repair_does_not_cancel_reinspection(tenant, asset):
    submitted_at = timezone.now()
    issue = resolve_issue(actor=tenant.admin, issue=create_issue(tenant, asset), note="Repaired")

    late = create_inspection(tenant, asset, submittedAt=submitted_at, recordedOffline=True)

    assert late.asset.next_due_at == issue.asset.next_due_at


def test_reason_is_kept_when_the_location_is_verified(tenant):
    assert create_inspection(tenant, locationReason="Started off site").location_reason == "Started off site"


def test_future_device_time_is_flagged(tenant):
    device_time = timezone.now() + timedelta(days=30)

    inspection = create_inspection(tenant, startedAt=device_time, submittedAt=device_time)

    assert inspection.flags == ["device_clock_ahead"]


def test_interval_of_a_future_device_time_runs_from_the_receipt(tenant):
    device_time = timezone.now() + timedelta(days=30)

    inspection = create_inspection(tenant, startedAt=device_time, submittedAt=device_time)

    assert inspection.asset.next_due_at == inspection.received_at + timedelta(days=7)


def test_online_pass_of_archived_asset_is_refused(tenant, asset):
    archive_asset(actor=tenant.admin, asset=asset)

    response = tenant.staff_client.post("/inspections", build_inspection_body(asset))

    assert (response.status_code, response.json()["code"]) == (409, "asset_archived")


@pytest.mark.parametrize("overrides", [{"recordedOffline": True}, {"is_failed": True}])
def test_offline_or_failed_inspection_of_archived_asset_is_stored(tenant, asset, overrides):
    archive_asset(actor=tenant.admin, asset=asset)

    assert create_inspection(tenant, asset, **overrides).flags == ["asset_archived"]


def test_offline_inspection_is_stored_without_its_unknown_assignment(tenant):
    assert create_inspection(tenant, assignmentId=uuid4(), recordedOffline=True).assignment is None


def test_late_record_restores_deleted_asset_as_archived(tenant, asset):
    delete_asset(actor=tenant.admin, asset=asset)
    create_asset(tenant, asset_tag=asset.asset_tag)

    create_inspection(tenant, asset, recordedOffline=True)

    assert get_asset_status(tenant, asset) == "archived"


@pytest.mark.parametrize("method", ["put", "patch", "delete"])
def test_inspection_cannot_be_changed(tenant, method):
    response = getattr(tenant.admin_client, method)(f"/inspections/{create_inspection(tenant).id}")

    assert response.status_code == 405


def test_staff_do_not_receive_colleague_coordinates(tenant):
    inspection = create_inspection(tenant)

    body = create_client(tenant.create_user()).get(f"/inspections/{inspection.id}").json()

    assert [body[key] for key in ("lat", "lng", "accuracyM", "distanceM")] == [None] * 4
