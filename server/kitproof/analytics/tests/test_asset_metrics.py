import pytest

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.analytics.tests.history import (
    NOVEMBER,
    fetch_json,
    record_assignment,
    record_inspection,
    record_issue,
    record_loan,
    register_asset,
    travel_to,
)
from kitproof.assets.tests.factories import create_asset
from kitproof.assignments.tests.factories import create_staff_team
from kitproof.checklists.tests.factories import create_template
from kitproof.workflows.assets import archive_asset

parametrize_interval_kinds = pytest.mark.parametrize(
    ("record_interval", "section"), [(record_issue, "downtime"), (record_loan, "utilisation")]
)


def fetch_section(tenant, section, **query):
    return fetch_json(tenant, "/analytics", **query)[section]


def test_each_unarchived_asset_has_one_compliance_class(tenant):
    record_inspection(tenant, register_asset(tenant), "2026-11-03 09:00")
    record_inspection(tenant, register_asset(tenant), "2026-10-01 09:00")
    record_inspection(tenant, register_asset(tenant), "2026-11-03 09:00", is_failed=True)
    create_asset(tenant)
    archive_asset(actor=tenant.supervisor, asset=register_asset(tenant))

    assert fetch_section(tenant, "compliance") == {
        "assetCount": 4,
        "inDateCount": 1,
        "overdueCount": 1,
        "outOfServiceCount": 1,
        "awaitingCheckCount": 1,
        "inDateRate": 0.25,
    }


def test_repaired_asset_is_not_in_date_before_its_reinspection(tenant, asset):
    record_inspection(tenant, asset, "2026-11-03 09:00")
    record_issue(tenant, asset, "2026-11-04 09:00", "2026-11-04 10:00")

    compliance = fetch_section(tenant, "compliance")

    assert (compliance["inDateCount"], compliance["awaitingCheckCount"]) == (0, 1)


def test_pass_of_another_template_does_not_count_as_in_date(tenant, asset):
    template = create_template(tenant, name="Other check")
    answers = [{"itemId": template.items[0]["id"], "value": "pass"}]
    record_inspection(tenant, asset, "2026-11-03 09:00", templateId=str(template.id), answers=answers)

    assert fetch_section(tenant, "compliance")["inDateCount"] == 0


def test_asset_with_an_overdue_one_off_assignment_is_not_in_date(tenant, asset):
    record_inspection(tenant, asset, "2026-11-02 09:00")
    record_assignment(tenant, "2026-11-03 09:00", asset=asset)

    assert fetch_section(tenant, "compliance")["inDateCount"] == 0


@parametrize_interval_kinds
def test_overlapping_intervals_of_one_asset_count_once(tenant, asset, record_interval, section):
    record_interval(tenant, asset, "2026-10-05 08:00", "2026-10-05 16:00")
    record_interval(tenant, asset, "2026-10-05 09:00", "2026-10-05 10:00")
    record_interval(tenant, asset, "2026-10-05 14:00", "2026-10-05 18:00")

    assert fetch_section(tenant, section)["hours"] == 10


@parametrize_interval_kinds
def test_simultaneous_intervals_of_two_assets_add_up(tenant, asset, record_interval, section):
    record_interval(tenant, asset, "2026-10-05 08:00", "2026-10-05 16:00")
    record_interval(tenant, register_asset(tenant), "2026-10-05 09:00", "2026-10-05 10:00")

    metrics = fetch_section(tenant, section)

    assert (metrics["hours"], metrics["assetCount"]) == (9, 2)


@parametrize_interval_kinds
def test_intervals_are_clipped_to_the_period(tenant, asset, record_interval, section):
    record_interval(tenant, asset, "2026-09-10 09:00", "2026-09-11 09:00")
    record_interval(tenant, asset, "2026-09-29 09:00", "2026-10-01 02:00")  # Until 03:00 BST
    record_interval(tenant, asset, "2026-10-31 20:00", "2026-11-02 09:00")

    assert fetch_section(tenant, section)["hours"] == 7


@parametrize_interval_kinds
def test_open_interval_counts_until_now(tenant, asset, record_interval, section):
    record_interval(tenant, asset, "2026-10-20 09:00")

    assert fetch_section(tenant, section, **NOVEMBER)["hours"] == 84


@parametrize_interval_kinds
def test_most_frequent_assets_are_ordered_by_interval_count(tenant, asset, record_interval, section):
    other_asset = register_asset(tenant)
    record_interval(tenant, other_asset, "2026-10-01 08:00", "2026-10-09 08:00")
    record_interval(tenant, asset, "2026-10-05 08:00", "2026-10-05 09:00")
    record_interval(tenant, asset, "2026-10-06 08:00", "2026-10-06 09:00")

    assert fetch_section(tenant, section)["mostFrequentAssets"] == [
        {"assetId": str(asset.id), "count": 2},
        {"assetId": str(other_asset.id), "count": 1},
    ]


@parametrize_interval_kinds
@pytest.mark.parametrize("parameter", ["siteId", "teamId"])
def test_filter_keeps_intervals_of_its_assets(tenant, asset, record_interval, section, parameter):
    site, team = SiteFactory(organisation=tenant.organisation), create_staff_team(tenant)
    matching_asset = register_asset(tenant, site=site, responsible_team=team)
    record_interval(tenant, asset, "2026-10-05 08:00", "2026-10-05 16:00")
    record_interval(tenant, matching_asset, "2026-10-05 08:00", "2026-10-05 10:00")
    ids = {"siteId": site.id, "teamId": team.id}

    assert fetch_section(tenant, section, **{parameter: ids[parameter]})["hours"] == 2


def test_non_blocking_issue_is_not_downtime(tenant, asset):
    record_issue(tenant, asset, "2026-10-05 08:00", severity="high")

    assert fetch_section(tenant, "downtime") == {"hours": 0, "assetCount": 0, "mostFrequentAssets": []}


def test_resolution_time_is_the_mean_over_issues_resolved_in_the_period(tenant, asset):
    record_issue(tenant, asset, "2026-09-30 09:00", "2026-10-01 09:00", severity="low")
    record_issue(tenant, asset, "2026-10-05 08:00", "2026-10-05 10:00")
    record_issue(tenant, asset, "2026-10-06 08:00", "2026-10-06 12:00")
    record_issue(tenant, asset, "2026-10-30 08:00", "2026-11-02 08:00")
    record_issue(tenant, asset, "2026-10-30 08:00")

    assert fetch_section(tenant, "resolution") == {
        "resolvedCount": 3,
        "meanHours": 10,
        "severities": [
            {"severity": "critical", "resolvedCount": 2, "meanHours": 3},
            {"severity": "low", "resolvedCount": 1, "meanHours": 24},
        ],
    }


def test_utilisation_is_loan_hours_over_registered_hours(tenant, asset):
    record_loan(tenant, asset, "2026-10-05 08:00", "2026-10-05 11:00")
    with travel_to("2026-10-05 09:00"):
        six_hour_asset = create_asset(tenant)
    with travel_to("2026-10-05 15:00"):
        archive_asset(actor=tenant.supervisor, asset=six_hour_asset)

    assert fetch_section(tenant, "utilisation", startDate="2026-10-05", endDate="2026-10-05")["rate"] == 0.1


def test_idle_assets_existed_and_were_not_on_loan_in_the_period(tenant, asset):
    record_loan(tenant, asset, "2026-09-10 09:00", "2026-09-11 09:00")
    record_loan(tenant, register_asset(tenant), "2026-09-10 09:00")
    with travel_to("2026-10-20 09:00"):
        archive_asset(actor=tenant.supervisor, asset=register_asset(tenant))
    create_asset(tenant)

    idle_assets = fetch_json(tenant, "/analytics/idle-assets")["results"]

    assert [idle_asset["id"] for idle_asset in idle_assets] == [str(asset.id)]
    assert fetch_section(tenant, "utilisation")["idleAssetCount"] == 1


def test_empty_organisation_has_null_rates(tenant):
    body = fetch_json(tenant, "/analytics")

    assert body["compliance"]["inDateRate"] is None
    assert body["inspections"]["verifiedRate"] is None
    assert body["resolution"]["meanHours"] is None
    assert body["utilisation"]["rate"] is None
