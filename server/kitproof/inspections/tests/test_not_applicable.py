from datetime import timedelta

import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.assets.tests.queries import list_restriction_codes
from kitproof.assignments.tests.factories import create_assignment, find_recurring_assignment
from kitproof.checklists.tests.factories import build_item, create_template
from kitproof.inspections.models import Inspection
from kitproof.inspections.tests.factories import (
    build_inspection_body,
    create_inspection,
    create_past_inspection,
)
from kitproof.issues.tests.factories import create_resolved_issue

CRITICAL_ITEM = build_item()
MINOR_ITEM = build_item(critical=False)
TEXT_ITEM = build_item(type="text", critical=False)


def build_answer(item, value):
    return {"itemId": item["id"], "value": value, "note": "Could not find it"}


TEXT_ANSWER = build_answer(TEXT_ITEM, "Not in the store")
EMPTY_ANSWERS = [build_answer(CRITICAL_ITEM, "na"), build_answer(MINOR_ITEM, "na"), TEXT_ANSWER]
SKIPPING_ANSWERS = [build_answer(CRITICAL_ITEM, "na"), build_answer(MINOR_ITEM, "pass"), TEXT_ANSWER]


@pytest.fixture
def asset(tenant):
    return create_asset(tenant, create_template(tenant, [CRITICAL_ITEM, MINOR_ITEM, TEXT_ITEM]))


def post_review(tenant, inspection, **body):
    return tenant.supervisor_client.post(f"/inspections/{inspection.id}/review", body)


class TestEveryItemNotApplicable:
    def test_online_record_is_refused(self, tenant, asset):
        body = build_inspection_body(asset, answers=EMPTY_ANSWERS)

        response = tenant.staff_client.post("/inspections", body)

        assert (response.status_code, response.json()["code"]) == (400, "nothing_inspected")

    def test_offline_record_is_flagged(self, tenant, asset):
        inspection = create_inspection(tenant, asset, answers=EMPTY_ANSWERS, recordedOffline=True)

        assert inspection.flags == ["nothing_inspected", "critical_item_not_applicable"]

    def test_offline_record_renews_nothing_even_when_reviewed(self, tenant, asset):
        post_review(tenant, create_inspection(tenant, asset, answers=EMPTY_ANSWERS, recordedOffline=True))

        assert list_restriction_codes(asset) == ["never_inspected"]

    def test_offline_record_is_not_summarised_on_the_asset(self, tenant, asset):
        inspection = create_inspection(tenant, asset, answers=EMPTY_ANSWERS, recordedOffline=True)

        assert inspection.asset.last_check is None

    def test_offline_record_leaves_its_assignment_open(self, tenant, asset):
        fields = {"assignmentId": create_assignment(tenant, asset).id, "recordedOffline": True}

        inspection = create_inspection(tenant, asset, answers=EMPTY_ANSWERS, **fields)

        assert inspection.assignment.status == "pending"

    def test_online_record_with_a_score_of_one_blocks_the_asset(self, tenant, asset):
        create_inspection(tenant, asset, answers=EMPTY_ANSWERS, aiCondition={"score": 1})

        assert list_restriction_codes(asset) == ["blocking_issue", "never_inspected"]


class TestEveryCriticalItemNotApplicable:
    @pytest.fixture
    def inspection(self, tenant, asset):
        return create_inspection(tenant, asset, answers=SKIPPING_ANSWERS)

    def test_record_is_flagged(self, inspection):
        assert inspection.flags == ["critical_items_skipped", "critical_item_not_applicable"]

    def test_record_renews_nothing(self, inspection):
        assert list_restriction_codes(inspection.asset) == ["never_inspected"]

    def test_acceptance_renews_the_schedule_from_the_submission(self, tenant, inspection):
        post_review(tenant, inspection)

        assert inspection.asset.schedules.get().last_passed_at == inspection.submitted_at

    def test_acceptance_completes_the_recurring_assignment(self, tenant, inspection):
        assignment = find_recurring_assignment(inspection.asset)

        post_review(tenant, inspection)

        assignment.refresh_from_db()
        assert assignment.inspection_id == inspection.id

    def test_acceptance_after_a_repair_leaves_the_reinspection_due(self, tenant, inspection):
        create_resolved_issue(tenant, inspection.asset)

        post_review(tenant, inspection)

        assert list_restriction_codes(inspection.asset) == ["never_inspected", "reinspection_due"]

    @pytest.mark.parametrize("is_rejected", [False, True])
    def test_review_is_summarised_on_the_asset(self, tenant, inspection, is_rejected):
        reviewed_at = post_review(tenant, inspection, isRejected=is_rejected).json()["reviewedAt"]

        summary = tenant.staff_client.get(f"/assets/{inspection.asset_id}").json()["lastCheck"]

        assert (summary["reviewedAt"], summary["isRejected"]) == (reviewed_at, is_rejected)

    def test_rejection_is_a_review(self, tenant, inspection):
        body = post_review(tenant, inspection, isRejected=True).json()

        assert (body["isRejected"], body["needsReview"]) == (True, False)

    def test_rejection_renews_nothing(self, tenant, inspection):
        post_review(tenant, inspection, isRejected=True)

        assert list_restriction_codes(inspection.asset) == ["never_inspected"]

    def test_review_of_a_later_flag_keeps_the_rejection(self, tenant, inspection):
        post_review(tenant, inspection, isRejected=True)
        Inspection.unscoped.update(flags=[*inspection.flags, "media_missing"])

        assert post_review(tenant, inspection).json()["isRejected"] is True

    def test_rejection_after_acceptance_is_a_conflict(self, tenant, inspection):
        post_review(tenant, inspection)

        assert post_review(tenant, inspection, isRejected=True).json()["code"] == "inspection_not_rejectable"


def test_template_without_assessable_items_can_be_passed(tenant):
    asset = create_asset(tenant, create_template(tenant, [TEXT_ITEM]))

    create_inspection(tenant, asset, answers=[TEXT_ANSWER])

    assert list_restriction_codes(asset) == []


class TestOneOfTwoCriticalItemsNotApplicable:
    @pytest.fixture
    def inspection(self, tenant):
        other_item = build_item()
        asset = create_asset(tenant, create_template(tenant, [CRITICAL_ITEM, other_item]))
        answers = [build_answer(CRITICAL_ITEM, "na"), build_answer(other_item, "pass")]
        return create_inspection(tenant, asset, answers=answers)

    def test_record_is_flagged(self, inspection):
        assert inspection.flags == ["critical_item_not_applicable"]

    def test_record_renews_the_schedule(self, inspection):
        assert list_restriction_codes(inspection.asset) == []

    def test_record_stays_the_last_pass_when_the_interval_unit_changes(self, tenant, inspection):
        create_past_inspection(tenant, inspection.asset, age=timedelta(days=60))
        path = f"/schedules/{inspection.asset.schedules.get().id}"

        tenant.supervisor_client.patch(path, {"intervalCount": 1, "intervalUnit": "month"})

        assert list_restriction_codes(inspection.asset) == []
