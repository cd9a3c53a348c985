"""What the restriction rule knows about bookings. A period holds only times, so it identifies no user."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import TypedDict


class BookedPeriod(TypedDict):
    """It includes `startAt` and excludes `dueAt`."""

    startAt: str
    dueAt: str


@dataclass(frozen=True)
class IntendedLoan:
    until: datetime
    # The booked periods of the intended borrower, which do not restrict them.
    own_periods: Sequence[BookedPeriod]


def is_reserved(periods: Sequence[BookedPeriod], intended_loan: IntendedLoan, *, at: datetime) -> bool:
    return any(
        is_overlapping(period, at=at, until=intended_loan.until)
        for period in periods
        if period not in intended_loan.own_periods
    )


def is_overlapping(period: BookedPeriod, *, at: datetime, until: datetime) -> bool:
    """If `until` equals `at`, the period must contain that instant."""
    start_at, due_at = datetime.fromisoformat(period["startAt"]), datetime.fromisoformat(period["dueAt"])
    return at < due_at and (start_at <= at or start_at < until)
