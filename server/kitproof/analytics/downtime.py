"""The time for which assets were blocked by an issue, a certificate or a timed defect."""

from collections import Counter
from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import QuerySet
from django.db.models.functions import Greatest, Least

from kitproof.analytics.arithmetic import convert_to_hours
from kitproof.analytics.asset_metrics import MAX_LISTED_ASSET_COUNT
from kitproof.analytics.intervals import filter_intervals
from kitproof.analytics.scope import Scope
from kitproof.assets.models import EndedTimedBlock
from kitproof.issues.models import Issue


class Outage(NamedTuple):
    asset_id: UUID
    started_at: datetime
    ended_at: datetime


def compute_downtime(scope: Scope) -> dict[str, Any]:
    blocking_issues = scope.get_asset_records(Issue).filter(is_blocking=True)
    outages = merge_outages(
        [
            *list_outages(blocking_issues, scope, "reported_at", "resolved_at"),
            *list_outages(get_ended_blocks(scope), scope, "started_at", "ended_at"),
            *list_current_timed_outages(scope),
        ]
    )
    counts = Counter(outage.asset_id for outage in outages)
    return {
        "hours": convert_to_hours(sum((row.ended_at - row.started_at for row in outages), timedelta())),
        "asset_count": len(counts),
        "most_frequent_assets": [
            {"asset_id": asset_id, "count": count}
            for asset_id, count in counts.most_common(MAX_LISTED_ASSET_COUNT)
        ],
    }


def get_ended_blocks(scope: Scope) -> QuerySet[EndedTimedBlock]:
    blocks = EndedTimedBlock.objects.filter(
        scope.build_start_filter("ended_at"), site__organisation_id=scope.organisation_id
    )
    if scope.site:
        blocks = blocks.filter(site=scope.site)
    return blocks.filter(asset__responsible_team=scope.team) if scope.team else blocks


def list_outages(rows: QuerySet[Any], scope: Scope, start_field: str, end_field: str) -> list[Outage]:
    """Return the interval of each row, clipped to the elapsed part of the period."""
    range_start, range_end = scope.build_elapsed_range()
    intervals = filter_intervals(rows, scope, start_field, end_field).values_list(
        "asset_id", Greatest(start_field, range_start), Least(end_field, range_end)
    )
    return [Outage(*interval) for interval in intervals]


def list_current_timed_outages(scope: Scope) -> list[Outage]:
    range_start, range_end = scope.build_elapsed_range()
    assets = scope.get_assets().filter(archived_at=None, blocked_from__lte=scope.now)
    # `blocked_from` can precede the write that caused the block, such as the voiding of a certificate.
    intervals = assets.values_list(
        "id", Greatest("blocked_from", "status_changed_at", range_start), range_end
    )
    return [Outage(*interval) for interval in intervals]


def merge_outages(outages: Iterable[Outage]) -> list[Outage]:
    """Join the outages of an asset that overlap or touch, and drop the empty ones."""
    merged: list[Outage] = []
    for outage in sorted(row for row in outages if row.started_at < row.ended_at):
        if merged and merged[-1].asset_id == outage.asset_id and outage.started_at <= merged[-1].ended_at:
            merged[-1] = merged[-1]._replace(ended_at=max(merged[-1].ended_at, outage.ended_at))
        else:
            merged.append(outage)
    return merged
