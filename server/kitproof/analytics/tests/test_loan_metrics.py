from kitproof.analytics.tests.history import NOVEMBER, fetch_json, record_write_off
from kitproof.loans.tests.factories import create_returned_loan


def test_write_offs_of_the_period_are_counted_by_outcome(tenant):
    record_write_off(tenant, "2026-08-15 09:00", "lost")
    record_write_off(tenant, "2026-10-15 09:00", "stolen")

    assert fetch_json(tenant, "/analytics")["writeOffs"] == [{"outcome": "stolen", "count": 1}]


def test_write_off_with_a_signed_return_in_the_period_is_not_counted(tenant):
    create_returned_loan(tenant, record_write_off(tenant, "2026-11-02 09:00", "lost"), recorded_offline=True)

    assert fetch_json(tenant, "/analytics", **NOVEMBER)["writeOffs"] == []
