"""Maintains the columns of `Asset` that summarise its schedules, issues, assignments and loans.

Each function takes assets that were read under the lock. Within one write, use one instance of each asset.
"""

from collections.abc import Mapping
from datetime import datetime
from typing import Any, TypedDict
from uuid import UUID

from kitproof.assets.booked_periods import BookedPeriod
from kitproof.assets.models import Asset, AssetStatus, EndedTimedBlock, IntervalUnit
from kitproof.assets.restrictions import AssignmentSummary, ScheduleSummary, get_in_date_until
from kitproof.assets.tags import generate_tag, is_tag_used_by_other_asset
from kitproof.assets.timed_blocks import CertificateSummary, IssueSummary, list_block_times
from kitproof.core.models import BULK_BATCH_SIZE
from kitproof.writes.transaction import Write


class AssetFacts(TypedDict, total=False):
    """What the apps that own the rows report about an asset. An absent key keeps its stored value."""

    schedule_summaries: list[ScheduleSummary]
    open_issue_summaries: list[IssueSummary]
    one_off_summaries: list[AssignmentSummary]
    certificate_summaries: list[CertificateSummary]
    booked_periods: list[BookedPeriod]
    loan_due_at: datetime | None


def store_asset_facts(write: Write, facts_by_asset: Mapping[Asset, AssetFacts]) -> None:
    values_by_asset = {
        asset: derive_asset_values(asset, facts, now=write.now) for asset, facts in facts_by_asset.items()
    }
    record_ended_blocks(values_by_asset, now=write.now)
    write.update_rows(values_by_asset.items(), action="status_changed")


def record_ended_blocks(values_by_asset: Mapping[Asset, dict[str, Any]], *, now: datetime) -> None:
    """Store each timed block that has begun, and that the new values of its asset end."""
    ended_blocks = []
    for asset, values in values_by_asset.items():
        if asset.status == AssetStatus.ARCHIVED or asset.blocked_from is None:
            continue
        started_at = max(asset.blocked_from, asset.status_changed_at)
        is_ending = values["blocked_from"] != asset.blocked_from or values["status"] == AssetStatus.ARCHIVED
        if is_ending and started_at < now:
            ended_blocks.append(
                EndedTimedBlock(asset=asset, site_id=asset.site_id, started_at=started_at, ended_at=now)
            )
    EndedTimedBlock.objects.bulk_create(ended_blocks, batch_size=BULK_BATCH_SIZE)


def derive_asset_values(asset: Asset, facts: AssetFacts, *, now: datetime) -> dict[str, Any]:
    """Return `facts` and every column of `asset` that follows from them."""
    schedules = facts.get("schedule_summaries", asset.schedule_summaries)
    open_issues = facts.get("open_issue_summaries", asset.open_issue_summaries)
    one_off_assignments = facts.get("one_off_summaries", asset.one_off_summaries)
    certificates = facts.get("certificate_summaries", asset.certificate_summaries)
    blocked_from = min(list_block_times(certificates, open_issues), default=None)
    previous = asset.get_status(now)
    status = derive_asset_status(
        is_archived=asset.archived_at is not None,
        has_timed_block=blocked_from is not None and blocked_from <= now,
        has_blocking_issue=any(issue["isBlocking"] for issue in open_issues),
        has_open_loan=facts.get("loan_due_at", asset.loan_due_at) is not None,
        is_missing=asset.missing_since is not None,
    )
    return {
        **facts,
        "status": status,
        "status_changed_at": previous.started_at if status == previous.status else now,
        "blocked_from": blocked_from,
        "in_date_until": get_in_date_until(schedules, one_off_assignments),
        "template_id": UUID(schedules[0]["templateId"]),
        "interval_days": approximate_interval_days(schedules[0]),
        "next_due_at": min(
            datetime.fromisoformat(schedule["nextDueAt"]) for schedule in schedules if schedule["nextDueAt"]
        ),
    }


def approximate_interval_days(schedule: ScheduleSummary) -> int:
    """A shift counts as one day, and a month as a twelfth of 365."""
    count = schedule["intervalCount"]
    return count * 365 // 12 if schedule["intervalUnit"] == IntervalUnit.MONTH else count


def derive_asset_status(
    *,
    is_archived: bool,
    has_blocking_issue: bool,
    has_open_loan: bool,
    is_missing: bool = False,
    has_timed_block: bool = False,
) -> AssetStatus:
    if is_archived:
        return AssetStatus.ARCHIVED
    if has_blocking_issue or has_timed_block or is_missing:
        return AssetStatus.OUT_OF_SERVICE
    return AssetStatus.ON_LOAN if has_open_loan else AssetStatus.AVAILABLE


def register_history(write: Write, asset: Asset) -> None:
    """Call when a field record for `asset` is stored. A deleted asset is restored as archived."""
    if asset.deleted_at:
        asset_tag = (
            generate_tag(asset) if is_tag_used_by_other_asset(asset, asset.asset_tag) else asset.asset_tag
        )
        write.update_row(asset, action="undeleted", deleted_at=None, asset_tag=asset_tag)
    write.update_row(asset, has_history=True)


def record_condition(write: Write, asset: Asset, *, score: int, assessed_at: datetime) -> None:
    """Keep `score` as the asset's condition unless a later assessment is already stored."""
    if asset.condition_assessed_at is None or assessed_at >= asset.condition_assessed_at:
        write.update_row(
            asset, action="condition_changed", condition_score=score, condition_assessed_at=assessed_at
        )
