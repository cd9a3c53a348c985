import pytest

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.analytics.tests.history import (
    OCTOBER,
    fetch_json,
    record_answers,
    record_inspection,
    register_asset,
)
from kitproof.assignments.tests.factories import create_staff_team

CLOCK_CHANGE_PERIOD = {"startDate": "2026-10-14", "endDate": "2026-10-27"}


def fetch_metrics(tenant, **query):
    return fetch_json(tenant, "/analytics", **query)["inspections"]


def test_weeks_start_at_local_midnight_across_a_clock_change(tenant, asset):
    record_inspection(tenant, asset, "2026-10-18 23:00")  # Monday 00:00 BST
    record_inspection(tenant, asset, "2026-10-25 23:59")  # Sunday 23:59 GMT
    record_inspection(tenant, asset, "2026-10-26 00:00", is_failed=True)

    assert fetch_metrics(tenant, **CLOCK_CHANGE_PERIOD)["weeks"] == [
        {"startDate": "2026-10-12", "passedCount": 0, "failedCount": 0},
        {"startDate": "2026-10-19", "passedCount": 2, "failedCount": 0},
        {"startDate": "2026-10-26", "passedCount": 0, "failedCount": 1},
    ]


def test_weeks_follow_the_time_zone_of_each_site(tenant, asset):
    site = SiteFactory(organisation=tenant.organisation, time_zone="Europe/Warsaw")
    record_inspection(tenant, asset, "2026-10-25 23:30")
    record_inspection(tenant, register_asset(tenant, site=site), "2026-10-25 23:30")

    weeks = fetch_metrics(tenant, **CLOCK_CHANGE_PERIOD)["weeks"]

    assert [week["passedCount"] for week in weeks] == [0, 1, 1]


@pytest.mark.parametrize(
    ("checked_at", "expected_count"),
    [("2026-09-30 22:59", 0), ("2026-09-30 23:00", 1), ("2026-10-31 23:59", 1), ("2026-11-01 00:00", 0)],
)
def test_period_is_local_to_the_site_of_the_record(tenant, asset, checked_at, expected_count):
    for time_zone in ("Europe/Warsaw", "America/New_York"):
        SiteFactory(organisation=tenant.organisation, time_zone=time_zone)
    record_inspection(tenant, asset, checked_at)

    assert fetch_metrics(tenant)["totalCount"] == expected_count


def test_verified_rate_is_verified_over_all_inspections(tenant, asset):
    for day in (10, 11, 12):
        record_inspection(tenant, asset, f"2026-10-{day} 09:00")
    record_inspection(tenant, asset, "2026-10-13 09:00", lat=51.5, locationReason="At a customer")

    assert fetch_metrics(tenant)["verifiedRate"] == 0.75


def test_most_failed_items_are_ordered_by_failure_count(tenant):
    record_answers(tenant, {"Cable": "fail", "Guard": "fail", "Blade": "pass"})
    record_answers(tenant, {"Cable": "pass", "Guard": "fail"})

    assert fetch_metrics(tenant)["mostFailedItems"] == [
        {"itemLabel": "Guard", "count": 2},
        {"itemLabel": "Cable", "count": 1},
    ]


def test_team_filter_keeps_inspections_by_its_members(tenant):
    record_answers(tenant, {"Guard": "pass"})
    record_answers(tenant, {"Guard": "pass"}, author=tenant.supervisor)

    assert fetch_metrics(tenant, teamId=create_staff_team(tenant).id)["totalCount"] == 1


def test_reversed_period_is_refused(tenant):
    response = tenant.supervisor_client.get("/analytics", OCTOBER | {"endDate": "2026-09-30"})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, ["endDate"])


def test_period_over_the_limit_is_refused(tenant):
    response = tenant.supervisor_client.get("/analytics", OCTOBER | {"startDate": "2024-10-01"})

    assert (response.status_code, response.json()["code"]) == (400, "period_too_long")


def test_site_of_another_organisation_is_not_found(tenant, other_tenant):
    response = tenant.supervisor_client.get("/analytics", OCTOBER | {"siteId": other_tenant.site.id})

    assert response.status_code == 404
