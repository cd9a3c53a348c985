import pytest

from kitproof.assets.tests.factories import create_asset
from kitproof.loans.tests.requests import post_loan


@pytest.mark.parametrize(
    ("out_at", "signed_due_at", "expected_due_at"),
    [
        ("2026-01-08T15:02:00Z", "2026-01-08T15:00:00Z", "2026-01-08T23:59:59Z"),
        ("2026-01-09T00:00:30Z", "2026-01-08T23:59:59Z", "2026-01-09T23:59:59Z"),
        ("2026-01-08T23:59:59.5Z", "2026-01-08T23:59:59Z", "2026-01-09T23:59:59Z"),
        ("2026-01-08T14:58:00Z", "2026-01-08T15:00:00Z", "2026-01-08T15:00:00Z"),
    ],
)
def test_offline_loan_is_never_due_before_it_was_lent(tenant, out_at, signed_due_at, expected_due_at):
    response = post_loan(
        tenant, create_asset(tenant), outAt=out_at, dueAt=signed_due_at, recordedOffline=True
    )

    assert (response.json()["dueAt"], response.json()["signedDueAt"]) == (expected_due_at, signed_due_at)
