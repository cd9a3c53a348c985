from datetime import timedelta
from typing import Any

from django.db.models import Count, Exists, OuterRef, Q, QuerySet, Sum

from kitproof.analytics.arithmetic import compute_ratio, convert_to_hours
from kitproof.analytics.intervals import build_duration_sum, remove_overlaps
from kitproof.analytics.loan_metrics import filter_loan_intervals, select_loans
from kitproof.analytics.scope import Scope
from kitproof.assets.meters import HOUR_UNIT_PATTERN
from kitproof.assets.models import Asset, Schedule
from kitproof.assets.restrictions import Readiness, build_readiness_filter
from kitproof.inspections.models import Inspection
from kitproof.loans.models import Loan

MAX_LISTED_ASSET_COUNT = 3
HAS_METER_HOURS = Q(meter_usage__isnull=False, meter_unit__iregex=HOUR_UNIT_PATTERN)


def compute_compliance(scope: Scope) -> dict[str, Any]:
    """Count the unarchived assets by their readiness at `scope.now`. The period does not apply."""
    requires_inspection = build_readiness_filter(Readiness.CHECK_REQUIRED, at=scope.now)
    missed_schedules = Schedule.get_organisation_rows(scope.organisation_id).filter(
        is_use_based=False, next_due_at__lt=scope.now
    )
    is_overdue = Q(pk__in=missed_schedules.values("asset_id"))
    counts = scope.get_current_assets().aggregate(
        asset_count=Count("*"),
        in_date_count=Count("id", filter=build_readiness_filter(Readiness.READY, at=scope.now)),
        overdue_count=Count("id", filter=requires_inspection & is_overdue),
        awaiting_check_count=Count("id", filter=requires_inspection & ~is_overdue),
        out_of_service_count=Count("id", filter=build_readiness_filter(Readiness.BLOCKED, at=scope.now)),
    )
    return counts | {"in_date_rate": compute_ratio(counts["in_date_count"], counts["asset_count"])}


def compute_utilisation(scope: Scope) -> dict[str, Any]:
    """An asset counts by its hour meter if that was read in the period, and otherwise by its loans."""
    loans = select_loans(scope)
    summary = summarise_intervals(loans, scope)
    readings = scope.get_asset_records(Inspection).filter(
        scope.build_period_filter("checked_at"), HAS_METER_HOURS
    )
    meter_totals = readings.aggregate(
        meter_hours=Sum("meter_usage", default=0), metered_asset_count=Count("asset_id", distinct=True)
    )
    used_hours = summary["hours"]
    if meter_totals["metered_asset_count"]:
        unmetered_loans = loans.exclude(asset_id__in=readings.values("asset_id"))
        used_hours = summarise_intervals(unmetered_loans, scope)["hours"] + meter_totals["meter_hours"]
    registered_hours = compute_registered_hours(scope)
    # A loan stays with its site when the asset moves, so a site's loans can exceed `registered_hours`.
    rate = compute_ratio(min(used_hours, registered_hours), registered_hours)
    return {**summary, **meter_totals, "rate": rate, "idle_asset_count": select_idle_assets(scope).count()}


def compute_registered_hours(scope: Scope) -> float:
    """Sum the time for which each asset existed and was not archived."""
    assets = scope.get_assets()
    duration = assets.aggregate(
        total=build_duration_sum(*scope.build_elapsed_range("past_site_id"), "created_at", "archived_at")
    )["total"]
    restored_assets = assets.filter(pk__in=[interval.asset_id for interval in scope.archived_intervals])
    restored_ids = set(restored_assets.values_list("id", flat=True))
    for asset_id, archived_at, restored_at in scope.archived_intervals:
        if asset_id in restored_ids:
            duration -= max(
                min(restored_at, scope.ended_at) - max(archived_at, scope.started_at), timedelta()
            )
    return convert_to_hours(duration)


def select_idle_assets(scope: Scope) -> QuerySet[Asset]:
    """Select those that were registered and unarchived at the end of the period, and unused in it."""
    loans = filter_loan_intervals(Loan.get_organisation_rows(scope.organisation_id), scope)
    readings = Inspection.get_organisation_rows(scope.organisation_id).filter(
        scope.build_period_filter("checked_at"), meter_usage__gt=0
    )
    later_restored_ids = [
        asset_id
        for asset_id, archived_at, restored_at in scope.archived_intervals
        if archived_at < scope.ended_at <= restored_at
    ]
    return scope.get_assets().filter(
        ~Exists(loans.filter(asset=OuterRef("pk"))),
        ~Exists(readings.filter(asset=OuterRef("pk"))),
        scope.calendar.copy_with_site_field("past_site_id").build_end_filter("created_at", scope.end_date),
        ~Q(archived_at__lt=scope.ended_at),
        ~Q(pk__in=later_restored_ids),
    )


def summarise_intervals(intervals: QuerySet[Any], scope: Scope) -> dict[str, Any]:
    totals = remove_overlaps(intervals).aggregate(
        duration=build_duration_sum(*scope.build_elapsed_range()),
        asset_count=Count("asset_id", distinct=True),
    )
    counts_by_asset = intervals.values("asset_id").annotate(count=Count("*")).order_by("-count", "asset_id")
    return {
        "hours": convert_to_hours(totals["duration"]),
        "asset_count": totals["asset_count"],
        "most_frequent_assets": list(counts_by_asset[:MAX_LISTED_ASSET_COUNT]),
    }
