from datetime import timedelta
from typing import Any

from django.db.models import Count, F, QuerySet
from django.db.models.functions import Least

from kitproof.analytics.intervals import filter_intervals
from kitproof.analytics.scope import Scope
from kitproof.loans.models import IS_WRITTEN_OFF, Loan


def filter_loan_intervals(loans: QuerySet[Loan], scope: Scope) -> QuerySet[Any]:
    """As `filter_intervals`. A write-off ends a loan, although a later return replaces its `returned_at`."""
    intervals: QuerySet[Any] = filter_intervals(loans, scope, "out_at", "returned_at").alias(
        interval_end=Least("interval_end", "written_off_at")
    )
    return intervals.filter(scope.build_start_filter("interval_end"))


def select_loans(scope: Scope) -> QuerySet[Loan]:
    return filter_loan_intervals(scope.get_asset_records(Loan), scope)


def select_write_offs(scope: Scope) -> QuerySet[Loan]:
    was_returned_later = scope.calendar.build_start_filter("returned_at", scope.end_date + timedelta(days=1))
    return scope.get_asset_records(Loan).filter(
        IS_WRITTEN_OFF | was_returned_later, scope.build_period_filter("written_off_at")
    )


def count_write_offs(scope: Scope) -> list[Any]:
    counts = select_write_offs(scope).values(outcome=F("write_off_outcome")).annotate(count=Count("*"))
    return list(counts.order_by("-count", "outcome"))
