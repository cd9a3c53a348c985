"""Durations of loans and issues. Time that several intervals of one asset cover is counted once."""

from datetime import timedelta
from typing import Any

from django.db.models import DurationField, Expression, F, Max, QuerySet, RowRange, Sum, Value, Window
from django.db.models.functions import Greatest, Least

from kitproof.analytics.scope import Scope
from kitproof.core.intervals import build_interval_end


def filter_intervals(rows: QuerySet[Any], scope: Scope, start_field: str, end_field: str) -> QuerySet[Any]:
    """Return the rows that overlap the period, with the aliases `interval_start` and `interval_end`."""
    intervals: QuerySet[Any] = rows.alias(
        interval_start=F(start_field), interval_end=build_interval_end(end_field)
    )
    return intervals.filter(scope.build_start_filter("interval_end"), scope.build_end_filter(start_field))


def remove_overlaps(intervals: QuerySet[Any]) -> QuerySet[Any]:
    """Annotate `disjoint_start`: the instant from which no earlier interval of the asset covers the row."""
    previous_end = Window(
        Max("interval_end"), partition_by="asset_id", order_by="interval_start", frame=RowRange(end=-1)
    )
    # GREATEST ignores the null `previous_end` of an asset's first interval.
    disjoint_intervals: QuerySet[Any] = intervals.annotate(
        disjoint_start=Greatest("interval_start", previous_end), disjoint_end=F("interval_end")
    )
    return disjoint_intervals


def build_duration_sum(
    range_start: Expression,
    range_end: Expression,
    start_field: str = "disjoint_start",
    end_field: str = "disjoint_end",
) -> Sum:
    """Sum the part of each row's interval that lies in the range. A null `end_field` means `range_end`."""
    duration = Least(end_field, range_end) - Greatest(start_field, range_start)
    return Sum(Greatest(duration, Value(timedelta()), output_field=DurationField()))
