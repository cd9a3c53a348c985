from datetime import timedelta

import pytest
from django.utils import timezone

from kitproof.assets.tests.factories import create_asset
from kitproof.checklists.tests.factories import build_item, create_template
from kitproof.inspections.tests.factories import create_inspection


@pytest.fixture
def asset(tenant, settings):
    """Its three items need 6 seconds."""
    settings.MIN_SECONDS_PER_PASSED_ITEM = 2
    return create_asset(tenant, create_template(tenant, [build_item() for _ in range(3)]))


def create_timed_inspection(tenant, asset, seconds, **overrides):
    now = timezone.now()
    return create_inspection(
        tenant, asset, startedAt=now - timedelta(seconds=seconds), submittedAt=now, **overrides
    )


@pytest.mark.parametrize(("seconds", "expected_flags"), [(5, ["duration_implausible"]), (6, [])])
def test_pass_below_the_minimum_duration_is_flagged(tenant, asset, seconds, expected_flags):
    assert create_timed_inspection(tenant, asset, seconds).flags == expected_flags


def test_fast_pass_is_listed_for_review(tenant, asset):
    inspection = create_timed_inspection(tenant, asset, 1)

    page = tenant.supervisor_client.get("/inspections", {"needsReview": True}).json()

    assert [row["id"] for row in page["results"]] == [str(inspection.id)]


def test_fast_pass_renews_the_schedule(tenant, asset):
    create_timed_inspection(tenant, asset, 1)

    assert tenant.staff_client.get(f"/assets/{asset.id}").json()["readiness"] == "ready"


def test_fast_blocking_inspection_is_not_flagged(tenant, asset):
    assert create_timed_inspection(tenant, asset, 1, aiCondition={"score": 1}).flags == []
