"""The figures by which sites are compared. Each equals its counterpart in a scope with that one site."""

from collections import defaultdict
from typing import Any

from django.db.models import Count, Q

from kitproof.accounts.models import Site
from kitproof.analytics.downtime import compute_downtime, list_outages
from kitproof.analytics.inspection_metrics import select_inspections
from kitproof.analytics.performance import select_assignments
from kitproof.analytics.scope import Scope
from kitproof.assets.restrictions import Readiness, build_readiness_filter
from kitproof.assignments.outcomes import Outcome
from kitproof.core.text_keys import build_sort_key
from kitproof.inspections.models import InspectionResult

COUNT_NAMES = [
    "asset_count",
    "check_required_count",
    "blocked_count",
    "assigned_count",
    "missed_count",
    "inspection_count",
    "failed_count",
]


def compare_sites(scope: Scope) -> list[dict[str, Any]]:
    sites = Site.get_organisation_rows(scope.organisation_id).order_by(build_sort_key("name"), "id")
    counts_by_site_id: dict[Any, dict[str, int]] = defaultdict(lambda: dict.fromkeys(COUNT_NAMES, 0))
    for counts in [*count_assets(scope), *count_inspections(scope)]:
        counts_by_site_id[counts.pop("site_id")].update(counts)
    for counts in count_assignments(scope):
        counts_by_site_id[counts.pop("counted_site_id")].update(counts)
    outages_by_site_id = defaultdict(list)
    for outage in list_outages(scope):
        outages_by_site_id[outage.site_id].append(outage)
    return [
        {
            "id": site_id,
            **counts_by_site_id[site_id],
            "downtime": compute_downtime(outages_by_site_id[site_id]),
        }
        for site_id in sites.values_list("id", flat=True)
    ]


def count_assets(scope: Scope) -> list[Any]:
    return list(
        scope.get_current_assets()
        .values("site_id")
        .annotate(
            asset_count=Count("*"),
            check_required_count=Count(
                "id", filter=build_readiness_filter(Readiness.CHECK_REQUIRED, at=scope.now)
            ),
            blocked_count=Count("id", filter=build_readiness_filter(Readiness.BLOCKED, at=scope.now)),
        )
    )


def count_inspections(scope: Scope) -> list[Any]:
    failed_count = Count("result", filter=Q(result=InspectionResult.FAIL))
    groups = select_inspections(scope).values("site_id")
    return list(groups.annotate(inspection_count=Count("*"), failed_count=failed_count))


def count_assignments(scope: Scope) -> list[Any]:
    missed_count = Count("due_at", filter=Q(outcome=Outcome.MISSED))
    groups = select_assignments(scope).values("counted_site_id")
    return list(groups.annotate(assigned_count=Count("*"), missed_count=missed_count))
