from uuid import uuid4

from kitproof.analytics.tests.history import fetch_json, register_asset, travel_to
from kitproof.loans.tests.factories import create_loan, create_returned_loan
from kitproof.workflows.write_offs import write_off_loan


def record_write_off(tenant, instant, outcome):
    with travel_to(instant):
        loan = create_loan(tenant, register_asset(tenant))
        return write_off_loan(actor=tenant.admin, client_id=uuid4(), loan=loan, outcome=outcome, note="Gone")


def test_write_offs_of_the_period_are_counted_by_outcome(tenant):
    record_write_off(tenant, "2026-08-15 09:00", "lost")
    record_write_off(tenant, "2026-10-15 09:00", "stolen")

    assert fetch_json(tenant, "/analytics")["writeOffs"] == [{"outcome": "stolen", "count": 1}]


def test_write_off_with_a_later_signed_return_is_not_counted(tenant):
    create_returned_loan(tenant, record_write_off(tenant, "2026-10-15 09:00", "lost"), recorded_offline=True)

    assert fetch_json(tenant, "/analytics")["writeOffs"] == []
