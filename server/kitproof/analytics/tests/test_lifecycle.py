from kitproof.analytics.tests.history import record_inspection, record_loan
from kitproof.loans.tests.factories import build_condition, create_returned_loan
from tests.tenant import create_client


def fetch_lifecycle(tenant, asset):
    """Read as a Staff user who borrowed nothing."""
    return create_client(tenant.create_user()).get(f"/assets/{asset.id}/lifecycle").json()


def test_conditions_merge_inspections_handovers_and_returns(tenant, asset):
    record_inspection(tenant, asset, "2026-10-01 09:00", aiCondition={"score": 5, "aiScore": 3, "notes": ""})
    record_loan(tenant, asset, "2026-10-02 09:00", "2026-10-04 09:00", return_condition=build_condition(2))
    record_inspection(tenant, asset, "2026-10-03 09:00", aiCondition={"score": 3, "aiScore": 3, "notes": ""})

    assert fetch_lifecycle(tenant, asset)["conditions"] == [
        {"assessedAt": "2026-10-01T09:00:00Z", "score": 5},
        {"assessedAt": "2026-10-02T09:00:00Z", "score": 4},
        {"assessedAt": "2026-10-03T09:00:00Z", "score": 3},
        {"assessedAt": "2026-10-04T09:00:00Z", "score": 2},
    ]


def test_conditions_include_a_second_return_of_one_loan(tenant, asset):
    record_loan(tenant, asset, "2026-10-02 09:00", "2026-10-04 09:00")
    create_returned_loan(tenant, asset.loans.get(), return_condition=build_condition(1))

    assert [condition["score"] for condition in fetch_lifecycle(tenant, asset)["conditions"]] == [4, 4, 1]


def test_conditions_are_limited_to_the_latest_twenty(tenant, asset):
    for day in range(10, 31):
        record_inspection(tenant, asset, f"2026-10-{day} 09:00")

    conditions = fetch_lifecycle(tenant, asset)["conditions"]

    assert (len(conditions), conditions[0]["assessedAt"]) == (20, "2026-10-11T09:00:00Z")


def test_open_loan_is_split_over_local_weeks_until_now(tenant, asset):
    record_loan(tenant, asset, "2026-10-18 21:00")

    assert fetch_lifecycle(tenant, asset)["usageWeeks"][-4:] == [
        {"startDate": "2026-10-12", "loanHours": 2, "meterUsage": 0},
        {"startDate": "2026-10-19", "loanHours": 169, "meterUsage": 0},
        {"startDate": "2026-10-26", "loanHours": 168, "meterUsage": 0},
        {"startDate": "2026-11-02", "loanHours": 60, "meterUsage": 0},
    ]


def test_overlapping_loans_count_once(tenant, asset):
    record_loan(tenant, asset, "2026-11-02 08:00", "2026-11-02 12:00")
    record_loan(tenant, asset, "2026-11-02 10:00", "2026-11-02 14:00")

    assert fetch_lifecycle(tenant, asset)["usageWeeks"][-1]["loanHours"] == 6


def test_asset_without_history_has_ten_empty_weeks(tenant, asset):
    assert [week["loanHours"] for week in fetch_lifecycle(tenant, asset)["usageWeeks"]] == [0] * 10
