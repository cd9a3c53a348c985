from datetime import timedelta

import pytest
from django.utils import timezone

from kitproof.assets.tests.factories import create_asset
from kitproof.assignments.tests.factories import create_assignment
from kitproof.inspections.tests.factories import create_inspection, create_past_inspection
from kitproof.issues.tests.factories import create_issue, create_resolved_issue
from kitproof.workflows.assets import archive_asset


@pytest.fixture
def asset(tenant):
    return create_inspection(tenant).asset


def get_asset_body(tenant, asset):
    return tenant.staff_client.get(f"/assets/{asset.id}").json()


def get_restrictions(client, asset, **query):
    return client.get(f"/assets/{asset.id}/restrictions", query)


def create_asset_in_each_state(tenant):
    def create_passed_asset(name):
        return create_inspection(tenant, create_asset(tenant, name=name)).asset

    create_passed_asset("In date")
    create_issue(tenant, create_passed_asset("Minor issue"), severity="high")
    create_asset(tenant, name="Never inspected")
    create_past_inspection(tenant, create_asset(tenant, name="Overdue"), age=timedelta(days=99))
    create_assignment(tenant, create_passed_asset("Late one-off"), due_at=timezone.now() - timedelta(hours=1))
    create_resolved_issue(tenant, create_passed_asset("Repaired"))
    create_issue(tenant, create_passed_asset("Broken"))
    archive_asset(actor=tenant.admin, asset=create_passed_asset("Archived"))


@pytest.mark.parametrize(
    ("readiness", "expected_names"),
    [
        ("ready", ["In date", "Minor issue"]),
        ("check_required", ["Late one-off", "Never inspected", "Overdue", "Repaired"]),
        ("blocked", ["Archived", "Broken"]),
    ],
)
def test_filter_lists_the_assets_whose_payload_has_that_readiness(tenant, readiness, expected_names):
    create_asset_in_each_state(tenant)

    results = tenant.staff_client.get("/assets", {"readiness": readiness}).json()["results"]

    assert {row["name"]: row["readiness"] for row in results} == dict.fromkeys(expected_names, readiness)


def test_payload_has_the_primary_schedule(tenant):
    asset = create_asset(tenant)

    create_inspection(
        tenant, asset, startedAt="2026-01-05T08:55Z", submittedAt="2026-01-05T09:00Z", recordedOffline=True
    )

    assert get_asset_body(tenant, asset)["schedules"] == [
        {
            "id": str(asset.schedules.get().id),
            "templateId": str(asset.template_id),
            "intervalCount": 7,
            "intervalUnit": "day",
            "isUseBased": False,
            "teamId": None,
            "lastPassedAt": "2026-01-05T09:00:00Z",
            "nextDueAt": "2026-01-12T09:00:00Z",
            "nextDueReading": None,
            "dueReason": "interval",
        }
    ]


def test_payload_lists_unresolved_issues_oldest_first(tenant, asset):
    create_resolved_issue(tenant, asset)
    newer = create_issue(tenant, asset)
    older = create_issue(tenant, asset, severity="low", reported_at=timezone.now() - timedelta(days=1))

    assert get_asset_body(tenant, asset)["openIssues"] == [
        {"id": str(older.id), "isBlocking": False},
        {"id": str(newer.id), "isBlocking": True},
    ]


def test_staff_see_the_one_off_assignment_of_a_colleague_without_its_assignee(tenant, asset):
    assignment = create_assignment(tenant, asset, user=tenant.admin)

    [summary] = get_asset_body(tenant, asset)["oneOffAssignments"]

    assert (summary["id"], set(summary)) == (str(assignment.id), {"id", "templateId", "dueAt"})


def test_restrictions_name_their_causes(tenant, asset):
    issue = create_issue(tenant, asset, severity="low")
    archive_asset(actor=tenant.admin, asset=asset)

    assert get_restrictions(tenant.staff_client, asset).json() == {
        "readiness": "blocked",
        "restrictions": [
            {"code": "archived", "level": "blocking"},
            {"code": "open_issue", "level": "advisory", "refId": str(issue.id)},
        ],
    }


@pytest.mark.parametrize(("day_offset", "expected_readiness"), [(6, "ready"), (8, "check_required")])
def test_restrictions_are_evaluated_at_the_given_instant(tenant, asset, day_offset, expected_readiness):
    at = timezone.now() + timedelta(days=day_offset)

    assert get_restrictions(tenant.staff_client, asset, at=at).json()["readiness"] == expected_readiness


def test_period_that_ends_before_it_starts_is_refused(tenant, asset):
    response = get_restrictions(tenant.staff_client, asset, at="2027-01-02T00:00Z", until="2027-01-01T00:00Z")

    assert list(response.json()["fieldErrors"]) == ["until"]


def test_staff_may_name_themselves(tenant, asset):
    assert get_restrictions(tenant.staff_client, asset, userId=tenant.staff.id).status_code == 200


def test_staff_may_not_name_a_colleague(tenant, asset):
    assert get_restrictions(tenant.staff_client, asset, userId=tenant.admin.id).status_code == 403


def test_user_of_another_organisation_is_not_found(tenant, other_tenant, asset):
    assert get_restrictions(tenant.admin_client, asset, userId=other_tenant.staff.id).status_code == 404
