"""Each list returns the records that its figure counts."""

import pytest

from kitproof.analytics.tests.history import (
    OCTOBER,
    fetch_json,
    record_answers,
    record_assignment,
    record_issue,
    record_loan,
    record_write_off,
    register_asset,
)
from kitproof.assignments.selectors import Assignee
from kitproof.assignments.services import update_assignment
from kitproof.workflows.assets import archive_asset

DUE_AT = "2026-10-12 16:00"


def fetch_records(tenant, list_name, **query):
    return fetch_json(tenant, f"/analytics/{list_name}", **query)["results"]


def test_blocked_assets_exclude_archived_ones(tenant, asset):
    record_issue(tenant, asset, "2026-10-05 08:00")
    archive_asset(actor=tenant.admin, asset=register_asset(tenant))

    assert [row["id"] for row in fetch_records(tenant, "assets", readiness="blocked")] == [str(asset.id)]


@pytest.mark.parametrize(
    ("query", "expected_outcomes"),
    [
        ({}, ["late", "missed", "on_time"]),
        ({"isDone": True}, ["late", "on_time"]),
        ({"outcome": "missed"}, ["missed"]),
    ],
)
def test_assignments_are_filtered_by_their_outcome_in_the_period(tenant, query, expected_outcomes):
    for done_at in (DUE_AT, "2026-10-13 09:00", "2026-11-02 09:00"):
        record_assignment(tenant, DUE_AT, done_at)

    assignments = fetch_records(tenant, "assignments", **query)

    assert sorted(assignment["outcome"] for assignment in assignments) == expected_outcomes


def test_missed_assignment_is_listed_for_the_user_who_missed_it(tenant):
    assignment = record_assignment(tenant, DUE_AT)
    update_assignment(actor=tenant.admin, assignment=assignment, assignee=Assignee(tenant.admin.id))

    [row] = fetch_records(tenant, "assignments", userId=tenant.staff.id)

    assert (row["id"], row["countedUserId"]) == (str(assignment.id), str(tenant.staff.id))


def test_second_page_of_assignments_has_the_earlier_one(tenant):
    earlier_assignment = record_assignment(tenant, DUE_AT)
    record_assignment(tenant, "2026-10-20 09:00")
    first_page = tenant.supervisor_client.get("/analytics/assignments", OCTOBER | {"pageSize": 1}).json()

    second_page = tenant.supervisor_client.get(first_page["next"]).json()

    assert [row["id"] for row in second_page["results"]] == [str(earlier_assignment.id)]


def test_inspections_are_filtered_by_a_failed_item(tenant):
    inspection = record_answers(tenant, {"Cable": "fail", "Guard": "fail"})
    record_answers(tenant, {"Cable": "pass", "Guard": "fail"})

    rows = fetch_records(tenant, "inspections", failedItemLabel="Cable")

    assert [row["id"] for row in rows] == [str(inspection.id)]


def test_resolved_issues_are_those_resolved_in_the_period(tenant, asset):
    record_issue(tenant, asset, "2026-09-30 09:00", "2026-10-01 09:00", severity="low")
    record_issue(tenant, asset, "2026-10-30 08:00", "2026-11-02 08:00")

    assert [row["severity"] for row in fetch_records(tenant, "resolved-issues")] == ["low"]


def test_loans_are_those_open_in_the_period(tenant, asset):
    record_loan(tenant, asset, "2026-09-29 09:00", "2026-10-02 09:00")
    record_loan(tenant, register_asset(tenant), "2026-09-10 09:00", "2026-09-11 09:00")

    assert [row["assetId"] for row in fetch_records(tenant, "loans")] == [str(asset.id)]


def test_write_offs_are_filtered_by_outcome(tenant):
    record_write_off(tenant, "2026-10-15 09:00", "lost")
    stolen_loan = record_write_off(tenant, "2026-10-16 09:00", "stolen")

    assert [row["id"] for row in fetch_records(tenant, "write-offs", outcome="stolen")] == [
        str(stolen_loan.id)
    ]


def test_outages_are_merged_and_clipped_to_the_period(tenant, asset):
    record_issue(tenant, asset, "2026-10-30 08:00", "2026-10-31 08:00")
    record_issue(tenant, asset, "2026-10-30 12:00")

    assert fetch_records(tenant, "outages") == [
        {
            "id": str(asset.id),
            "outages": [{"startedAt": "2026-10-30T08:00:00Z", "endedAt": "2026-11-01T00:00:00Z"}],
        }
    ]
