from collections.abc import Sequence
from uuid import UUID

from kitproof.assets.models import Asset
from kitproof.assets.status import AssetFacts, store_asset_facts
from kitproof.assets.timed_blocks import IssueSummary, format_day_end
from kitproof.issues.models import Issue
from kitproof.writes.transaction import Write


def refresh_issue_summaries(write: Write, assets: Sequence[Asset]) -> None:
    """Copy the unresolved issues to each of `assets`, which also derives its status again."""
    summaries_by_asset_id: dict[UUID, list[IssueSummary]] = {asset.id: [] for asset in assets}
    open_issues = Issue.unscoped.filter(asset_id__in=summaries_by_asset_id, resolved_at=None)
    open_issues = open_issues.select_related("asset__site").only(
        "is_blocking", "fix_by", "asset__site__time_zone"
    )
    for issue in open_issues.order_by("reported_at", "id"):
        summaries_by_asset_id[issue.asset_id].append(summarise_issue(issue))
    store_asset_facts(
        write, {asset: AssetFacts(open_issue_summaries=summaries_by_asset_id[asset.id]) for asset in assets}
    )


def summarise_issue(issue: Issue) -> IssueSummary:
    summary = IssueSummary(id=str(issue.id), isBlocking=issue.is_blocking)
    if issue.fix_by:
        summary["blocksAt"] = format_day_end(issue.fix_by, issue.asset.site.time_zone)
    return summary
