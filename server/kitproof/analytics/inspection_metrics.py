from datetime import date
from functools import partial
from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.db.models import Count, DateTimeField, Func, IntegerField, Q, QuerySet, TextField, Value

from kitproof.analytics.arithmetic import compute_ratio
from kitproof.analytics.scope import Scope
from kitproof.analytics.weeks import list_week_start_dates
from kitproof.core.times import get_start_of_day
from kitproof.inspections.models import HAS_FAILED_ITEMS, Inspection, InspectionResult

MAX_FAILED_ITEM_COUNT = 5


def select_inspections(scope: Scope) -> QuerySet[Inspection]:
    inspections = scope.get_rows(Inspection).filter(scope.build_period_filter("checked_at"))
    return inspections.filter(author_id__in=list(scope.team_ids_by_user_id)) if scope.team else inspections


def compute_inspection_metrics(scope: Scope) -> dict[str, Any]:
    inspections = select_inspections(scope)
    weeks = count_by_week(inspections, scope)
    total_count = sum(week["passed_count"] + week["failed_count"] for week in weeks)
    verified_count = sum(week["verified_count"] for week in weeks)
    return {
        "total_count": total_count,
        "failed_count": sum(week["failed_count"] for week in weeks),
        "verified_count": verified_count,
        "verified_rate": compute_ratio(verified_count, total_count),
        "weeks": weeks,
        "most_failed_items": list_most_failed_items(inspections),
    }


def count_by_week(inspections: QuerySet[Inspection], scope: Scope) -> list[dict[str, Any]]:
    start_dates = list_week_start_dates(scope.start_date, scope.end_date)
    weeks = [
        {"start_date": start_date, "passed_count": 0, "failed_count": 0, "verified_count": 0}
        for start_date in start_dates
    ]
    week_number = scope.calendar.build_local_expression(partial(build_week_number, start_dates))
    groups = inspections.values(week_number=week_number).annotate(
        passed_count=Count("result", filter=Q(result=InspectionResult.PASS)),
        failed_count=Count("result", filter=Q(result=InspectionResult.FAIL)),
        verified_count=Count("result", filter=Q(location_verified=True)),
    )
    for group in groups:
        weeks[group["week_number"] - 1].update(group)
    return weeks


def build_week_number(start_dates: list[date], time_zone: str) -> Func:
    """Number weeks from 1. A search of the boundaries is faster than converting each row to local time."""
    boundaries = [get_start_of_day(start_date, time_zone) for start_date in start_dates]
    return Func(
        "checked_at",
        Value(boundaries, ArrayField(DateTimeField())),
        function="width_bucket",
        output_field=IntegerField(),
    )


def list_most_failed_items(inspections: QuerySet[Inspection]) -> list[Any]:
    return list(
        inspections.filter(HAS_FAILED_ITEMS)
        .values(label=Func("failed_item_labels", function="unnest", output_field=TextField()))
        .annotate(count=Count("*"))
        .order_by("-count", "label")[:MAX_FAILED_ITEM_COUNT]
    )
