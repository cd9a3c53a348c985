from datetime import timedelta

import pytest
from django.utils import timezone

from kitproof.assets.tests.factories import create_asset
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.tests.bookings import build_period, create_booking, get_day_start
from kitproof.loans.tests.factories import create_loan, create_loan_request


def count_available_assets(tenant, **query):
    """Count those that are free from day 3 to day 5."""
    return len(tenant.staff_client.get("/available-assets", build_period(3, 5) | query).json()["results"])


@pytest.mark.parametrize(("start_day", "due_day", "expected_count"), [(2, 3, 1), (4, 6, 0), (5, 6, 1)])
def test_booked_asset_is_available_outside_its_booking(tenant, start_day, due_day, expected_count):
    create_booking(tenant, start_day=start_day, due_day=due_day)

    assert count_available_assets(tenant) == expected_count


@pytest.mark.parametrize(("due_day", "expected_count"), [(3, 1), (4, 0)])
def test_lent_asset_is_available_once_it_is_due_back(tenant, due_day, expected_count):
    create_loan(tenant, due_at=get_day_start(due_day))

    assert count_available_assets(tenant) == expected_count


def test_overdue_asset_is_not_available(tenant):
    now = timezone.now()
    create_loan(tenant, out_at=now - timedelta(days=2), due_at=now - timedelta(days=1))

    assert count_available_assets(tenant) == 0


def test_blocked_asset_is_not_available(tenant):
    create_issue(tenant, create_asset(tenant))

    assert count_available_assets(tenant) == 0


def test_unapproved_request_reserves_nothing(tenant):
    create_loan_request(tenant, due_at=get_day_start(5))

    assert count_available_assets(tenant) == 1


def test_available_assets_can_be_limited_to_a_category(tenant):
    create_asset(tenant, category_name="Platforms")
    create_asset(tenant, category_name="Ladders")

    assert count_available_assets(tenant, category="Platforms") == 1
