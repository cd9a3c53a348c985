"""Bookings and requests whose periods are whole days, counted from the start of today in UTC."""

from datetime import timedelta

from django.utils import timezone

from kitproof.core.times import format_iso_instant, get_start_of_day
from kitproof.loans.tests.factories import create_loan_request


def get_day_start(day_index):
    return get_start_of_day(timezone.now().date() + timedelta(days=day_index), "UTC")


def build_period(start_day, due_day):
    return {
        "startAt": format_iso_instant(get_day_start(start_day)),
        "dueAt": format_iso_instant(get_day_start(due_day)),
    }


def create_booking(tenant, asset=None, *, start_day=3, due_day=5, borrower_user=None):
    """The Supervisor books `asset`, by default for a new Staff user."""
    return create_loan_request(
        tenant,
        asset,
        actor=tenant.supervisor,
        borrower_user=borrower_user or tenant.create_user(),
        start_at=get_day_start(start_day),
        due_at=get_day_start(due_day),
    )


def post_booking(client, assets, *, start_day=3, due_day=5, **fields):
    body = {"assetIds": [asset.id for asset in assets], **build_period(start_day, due_day), **fields}
    return client.post("/loan-requests", body)
