import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.assignments.tests.factories import create_staff_team
from kitproof.checklists.tests.factories import build_item, create_template
from kitproof.inspections.tests.factories import create_inspection


def list_ids(tenant, **query):
    return [row["id"] for row in tenant.supervisor_client.get("/inspections", query).json()["results"]]


@pytest.mark.parametrize(
    "fields", [{"is_failed": True}, {"aiCondition": {"score": 1}}, {"lat": None, "locationReason": "Indoors"}]
)
def test_blocking_or_flagged_inspection_needs_review(tenant, fields):
    create_inspection(tenant)
    inspection = create_inspection(tenant, **fields)

    assert list_ids(tenant, needsReview=True) == [str(inspection.id)]


def test_pass_with_a_score_of_one_says_that_it_needs_review(tenant):
    assert create_inspection(tenant, aiCondition={"score": 1}).needs_review is True


def test_reviewed_inspection_leaves_the_review_list(tenant):
    inspection = create_inspection(tenant, is_failed=True, lat=None)

    response = tenant.supervisor_client.post(f"/inspections/{inspection.id}/review")

    assert (response.json()["needsReview"], list_ids(tenant, needsReview=True)) == (False, [])


def test_flag_raised_after_a_review_needs_another_review(tenant):
    inspection = create_inspection(tenant, is_failed=True)
    tenant.supervisor_client.post(f"/inspections/{inspection.id}/review")

    inspection.flags = ["media_missing"]
    inspection.save(update_fields=["flags"])

    assert list_ids(tenant, needsReview=True) == [str(inspection.id)]


def test_failed_items_filter_includes_a_pass_with_a_minor_failure(tenant):
    create_inspection(tenant)
    asset = create_asset(tenant, create_template(tenant, [build_item(critical=False)]))
    inspection = create_inspection(tenant, asset, is_failed=True)

    assert list_ids(tenant, hasFailedItems=True, result="pass") == [str(inspection.id)]


def test_team_filter_keeps_the_inspections_of_its_members(tenant):
    create_inspection(tenant, author=tenant.admin)
    inspection = create_inspection(tenant)

    assert list_ids(tenant, teamId=create_staff_team(tenant).id) == [str(inspection.id)]
