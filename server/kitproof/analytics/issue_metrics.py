from typing import Any

from django.db.models import Count, F, QuerySet, Sum

from kitproof.analytics.arithmetic import compute_ratio, convert_to_hours
from kitproof.analytics.scope import Scope
from kitproof.core.intervals import build_interval_end
from kitproof.issues.models import Issue, Severity


def select_resolved_issues(scope: Scope) -> QuerySet[Issue]:
    """Select the issues resolved in the period, whenever they were reported."""
    issues = scope.get_asset_records(Issue).alias(interval_end=build_interval_end("resolved_at"))
    return issues.filter(scope.build_period_filter("interval_end"), resolved_at__isnull=False)


def compute_resolution_times(scope: Scope) -> dict[str, Any]:
    groups = (
        select_resolved_issues(scope)
        .values("severity")
        .annotate(count=Count("*"), duration=Sum(F("resolved_at") - F("reported_at")))
    )
    resolved_count = sum(group["count"] for group in groups)
    total_hours = sum(convert_to_hours(group["duration"]) for group in groups)
    return {
        "resolved_count": resolved_count,
        "mean_hours": compute_ratio(total_hours, resolved_count),
        "severities": [
            {
                "severity": group["severity"],
                "resolved_count": group["count"],
                "mean_hours": convert_to_hours(group["duration"]) / group["count"],
            }
            for group in sorted(groups, key=lambda group: -Severity.values.index(group["severity"]))
        ],
    }
