from datetime import timedelta

from django.utils import timezone

from kitproof.loans.tests.factories import (
    build_condition,
    create_conflicting_loan,
    create_loan,
    create_returned_loan,
)
from kitproof.loans.tests.queries import get_loan, list_notification_titles

NO_CONFLICT = (False, None)
OPEN_OVERLAP = (True, "asset_on_loan")


def get_past_time(hour_count):
    return timezone.now() - timedelta(hours=hour_count)


def get_conflict(tenant, loan):
    body = get_loan(tenant, loan)
    return body["hasConflict"], body["conflictReason"]


def create_late_loan(tenant, asset, **overrides):
    """The handover was recorded offline five hours ago."""
    return create_loan(tenant, asset, out_at=get_past_time(5), recorded_offline=True, **overrides)


def test_conflict_notifies_supervisors(tenant):
    create_conflicting_loan(tenant)

    assert list_notification_titles(tenant.supervisor) == ["Loan to settle"]


def test_conflict_moves_to_the_loan_that_stays_open(tenant):
    open_loan = create_loan(tenant)

    create_returned_loan(tenant, create_conflicting_loan(tenant, open_loan))

    assert get_conflict(tenant, open_loan) == OPEN_OVERLAP
    assert list_notification_titles(tenant.supervisor, ref_id=open_loan.id) == ["Loan to settle"]


def test_conflict_ends_when_both_loans_are_returned(tenant):
    first_loan = create_loan(tenant)
    create_returned_loan(tenant, create_conflicting_loan(tenant, first_loan))

    create_returned_loan(tenant, first_loan)

    assert tenant.supervisor_client.get("/loans", {"hasConflict": True}).json()["results"] == []


def test_late_loan_conflicts_with_a_returned_loan_that_it_overlaps(tenant):
    late_loan = create_late_loan(tenant, create_returned_loan(tenant).asset)

    assert get_conflict(tenant, late_loan) == OPEN_OVERLAP


def test_conflict_lists_the_returned_loan_too(tenant):
    returned_loan = create_returned_loan(tenant)
    late_loan = create_late_loan(tenant, returned_loan.asset)

    loans = tenant.supervisor_client.get(f"/loans/{late_loan.id}/conflict").json()["loans"]

    assert [loan["id"] for loan in loans] == [str(late_loan.id), str(returned_loan.id)]


def test_return_that_ends_an_apparent_overlap_leaves_no_trace_of_it(tenant):
    current_loan = create_loan(tenant)
    late_loan = create_late_loan(tenant, current_loan.asset)

    create_returned_loan(tenant, late_loan, returned_at=get_past_time(3), recorded_offline=True)

    assert [get_conflict(tenant, loan) for loan in (current_loan, late_loan)] == [NO_CONFLICT, NO_CONFLICT]
    assert list_notification_titles(tenant.supervisor) == []


def test_overlap_is_not_reported_while_the_return_is_queued(tenant):
    create_late_loan(tenant, create_loan(tenant).asset, is_return_queued=True)

    assert list_notification_titles(tenant.supervisor) == []


def test_overlap_that_outlasts_a_queued_return_is_reported(tenant):
    late_loan = create_late_loan(tenant, create_loan(tenant).asset, is_return_queued=True)

    create_returned_loan(tenant, late_loan, recorded_offline=True)

    assert list_notification_titles(tenant.supervisor) == ["Loan to settle"]


def test_slow_clock_at_an_online_handover_causes_no_conflict(tenant):
    returned_loan = create_returned_loan(tenant, create_late_loan(tenant, None))
    online_loan = create_loan(tenant, returned_loan.asset, out_at=get_past_time(1))

    create_returned_loan(tenant, returned_loan, recorded_offline=True)

    assert get_conflict(tenant, online_loan) == NO_CONFLICT


def test_late_unserviceable_return_flags_an_open_offline_loan(tenant):
    earlier_loan = create_late_loan(tenant, None)
    open_loan = create_conflicting_loan(tenant, earlier_loan)

    create_returned_loan(
        tenant, earlier_loan, returned_at=get_past_time(3), return_condition=build_condition(1)
    )

    assert get_conflict(tenant, open_loan) == (True, "asset_out_of_service")
