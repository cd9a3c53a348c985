from kitproof.assessment.tests.factories import add_rust, draw_item
from kitproof.inspections.tests.factories import create_inspection
from kitproof.issues.services import resolve_issue
from kitproof.issues.tests.factories import create_resolved_issue


def score_unserviceable_and_repair(tenant, asset):
    create_inspection(tenant, asset, aiCondition={"score": 1})
    resolve_issue(actor=tenant.supervisor, issue=asset.issues.get(), note="Frame replaced")


def test_suggestion_starts_again_after_repair(post_photos, tenant, asset):
    score_unserviceable_and_repair(tenant, asset)

    assert post_photos(draw_item(), asset=asset).json() == {
        "score": 4,
        "notes": "No new rust seen. Other damage was not checked. "
        "It was scored 1 before its repair, so this starts again from 4.",
        "isConclusive": False,
        "suspectRegions": [],
    }


def test_rust_still_caps_score_after_repair(post_photos, tenant, asset):
    score_unserviceable_and_repair(tenant, asset)

    assert post_photos(add_rust(draw_item()), asset=asset).json()["score"] == 3


def test_repair_is_incomplete_while_blocking_issue_remains(post_photos, tenant, asset):
    create_inspection(tenant, asset, aiCondition={"score": 1})
    create_resolved_issue(tenant, asset)

    assert post_photos(draw_item(), asset=asset).json()["score"] == 1


def test_repair_before_last_score_does_not_raise_it(post_photos, tenant, asset):
    create_resolved_issue(tenant, asset)
    create_inspection(tenant, asset, aiCondition={"score": 2})

    assert post_photos(draw_item(), asset=asset).json()["score"] == 2


def test_repair_does_not_lower_score(post_photos, tenant, asset):
    create_inspection(tenant, asset, aiCondition={"score": 5})
    create_resolved_issue(tenant, asset)

    assert post_photos(draw_item(), asset=asset).json()["score"] == 5
