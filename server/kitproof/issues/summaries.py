from collections.abc import Sequence
from uuid import UUID

from kitproof.assets.models import Asset
from kitproof.assets.restrictions import IssueSummary
from kitproof.assets.status import AssetFacts, store_asset_facts
from kitproof.issues.models import Issue
from kitproof.writes.transaction import Write


def refresh_issue_summaries(write: Write, assets: Sequence[Asset]) -> None:
    """Copy the unresolved issues to each of `assets`, which also derives its status again."""
    summaries_by_asset_id: dict[UUID, list[IssueSummary]] = {asset.id: [] for asset in assets}
    open_issues = Issue.unscoped.filter(asset_id__in=summaries_by_asset_id, resolved_at=None)
    for issue in open_issues.only("asset_id", "is_blocking").order_by("reported_at", "id"):
        summaries_by_asset_id[issue.asset_id].append(summarise_issue(issue))
    store_asset_facts(
        write, {asset: AssetFacts(open_issue_summaries=summaries_by_asset_id[asset.id]) for asset in assets}
    )


def summarise_issue(issue: Issue) -> IssueSummary:
    return {"id": str(issue.id), "isBlocking": issue.is_blocking}
