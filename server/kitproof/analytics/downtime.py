"""The time for which unarchived assets were blocked by an issue, a certificate or a timed defect."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models.functions import Greatest, Least

from kitproof.analytics.arithmetic import convert_to_hours
from kitproof.analytics.asset_metrics import MAX_LISTED_ASSET_COUNT
from kitproof.analytics.edit_history import ArchivedInterval
from kitproof.analytics.intervals import filter_intervals
from kitproof.analytics.scope import Scope, build_past_id
from kitproof.assets.models import EndedTimedBlock
from kitproof.issues.models import Issue


class Outage(NamedTuple):
    asset_id: UUID
    started_at: datetime
    ended_at: datetime
    site_id: UUID


def compute_downtime(outages: Iterable[Outage]) -> dict[str, Any]:
    merged = merge_outages(outages)
    counts = Counter(outage.asset_id for outage in merged)
    return {
        "hours": convert_to_hours(sum((row.ended_at - row.started_at for row in merged), timedelta())),
        "asset_count": len(counts),
        "most_frequent_assets": [
            {"asset_id": asset_id, "count": count}
            for asset_id, count in counts.most_common(MAX_LISTED_ASSET_COUNT)
        ],
    }


def list_outages(scope: Scope) -> list[Outage]:
    """Each is clipped to the elapsed part of the period. They may overlap or be empty."""
    outages = [*list_issue_outages(scope), *list_timed_outages(scope)]
    return remove_archived_time(outages, scope.archived_intervals)


def list_issue_outages(scope: Scope) -> list[Outage]:
    range_start, range_end = scope.build_elapsed_range()
    issues = scope.get_asset_records(Issue).filter(is_blocking=True)
    rows = filter_intervals(issues, scope, "reported_at", "resolved_at").values_list(
        "asset_id",
        Greatest("reported_at", range_start),
        Least("resolved_at", "asset__archived_at", range_end),
        "site_id",
    )
    return [Outage(*row) for row in rows]


def list_timed_outages(scope: Scope) -> list[Outage]:
    """Each belongs to the site that its asset had at the end of the period."""
    range_start, range_end = scope.build_elapsed_range("past_site_id")
    ended_blocks = (
        EndedTimedBlock.objects.filter(
            scope.build_start_filter("ended_at"),
            site__organisation_id=scope.organisation_id,
            asset__in=scope.get_assets().values("id"),
        )
        .annotate(past_site_id=build_past_id("site_id", scope.past_site_ids, prefix="asset__"))
        .values_list(
            "asset_id", Greatest("started_at", range_start), Least("ended_at", range_end), "past_site_id"
        )
    )
    blocked_assets = scope.get_assets().filter(archived_at=None, blocked_from__lte=scope.now)
    # `blocked_from` can precede the write that caused the block, such as the voiding of a certificate.
    current_blocks = blocked_assets.values_list(
        "id", Greatest("blocked_from", "status_changed_at", range_start), range_end, "past_site_id"
    )
    return [Outage(*row) for row in [*ended_blocks, *current_blocks]]


def group_by_asset(outages: Iterable[Outage]) -> dict[UUID, list[Outage]]:
    outages_by_asset_id = defaultdict(list)
    for outage in outages:
        outages_by_asset_id[outage.asset_id].append(outage)
    return outages_by_asset_id


def remove_archived_time(outages: Iterable[Outage], intervals: Iterable[ArchivedInterval]) -> list[Outage]:
    outages_by_asset_id = group_by_asset(outages)
    for asset_id, archived_at, restored_at in intervals:
        rows = outages_by_asset_id[asset_id]
        parts = [
            *(row._replace(ended_at=min(row.ended_at, archived_at)) for row in rows),
            *(row._replace(started_at=max(row.started_at, restored_at)) for row in rows),
        ]
        outages_by_asset_id[asset_id] = remove_empty_outages(parts)
    return [outage for rows in outages_by_asset_id.values() for outage in rows]


def remove_empty_outages(outages: Iterable[Outage]) -> list[Outage]:
    return [outage for outage in outages if outage.started_at < outage.ended_at]


def merge_outages(outages: Iterable[Outage]) -> list[Outage]:
    """Join the outages of an asset that overlap or touch, and drop the empty ones."""
    merged: list[Outage] = []
    for outage in sorted(remove_empty_outages(outages)):
        if merged and merged[-1].asset_id == outage.asset_id and outage.started_at <= merged[-1].ended_at:
            merged[-1] = merged[-1]._replace(ended_at=max(merged[-1].ended_at, outage.ended_at))
        else:
            merged.append(outage)
    return merged
