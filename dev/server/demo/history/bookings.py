"""A subcontractor who cannot sign in, and bookings for the coming week."""

from collections.abc import Iterator
from functools import partial

from django.utils import timezone

from demo.context import Demo, Event
from kitproof.accounts.borrowers import create_borrower
from kitproof.accounts.models import User
from kitproof.assets.restrictions import is_asset_blocked
from kitproof.loans.loan_requests import request_loan


def build_events(demo: Demo) -> Iterator[Event]:
    yield Event(demo.get_time(1, 10), partial(book_for_subcontractor, demo))
    yield Event(demo.get_time(1, 11), partial(book_equipment, demo, demo.users["Siân"], ["LD-015"], 5))


def book_for_subcontractor(demo: Demo) -> None:
    borrower = create_borrower(
        actor=demo.supervisor, name="Kofi Mensah", company="Pennine Roofing", phone="07700 900123"
    )
    book_equipment(demo, borrower, ["LD-015", "PL-001"], 2)


def book_equipment(demo: Demo, borrower: User, asset_tags: list[str], days_ahead: int) -> None:
    assets = [demo.get_asset(tag) for tag in asset_tags]
    if usable_assets := [asset for asset in assets if not is_asset_blocked(asset, at=timezone.now())]:
        request_loan(
            actor=demo.supervisor,
            borrower_user=borrower,
            assets=usable_assets,
            start_at=demo.get_time(-days_ahead, 7),
            due_at=demo.get_time(-days_ahead - 1, 17),
        )
