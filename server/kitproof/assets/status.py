"""How inspections, issues and loans change an asset. Each function takes an asset read under the lock."""

from datetime import datetime

from django.db.models import Min

from kitproof.assets.models import Asset, AssetStatus
from kitproof.assets.signals import assets_changed
from kitproof.assets.tags import generate_tag, is_tag_used_by_other_asset
from kitproof.core.times import get_end_of_next_day
from kitproof.writes.transaction import Write


def derive_asset_status(*, is_archived: bool, has_blocking_issue: bool, has_open_loan: bool) -> AssetStatus:
    if is_archived:
        return AssetStatus.ARCHIVED
    if has_blocking_issue:
        return AssetStatus.OUT_OF_SERVICE
    return AssetStatus.ON_LOAN if has_open_loan else AssetStatus.AVAILABLE


def has_unresolved_blocking_issue(asset: Asset) -> bool:
    return asset.issues.filter(is_blocking=True, resolved_at=None).exists()


def refresh_asset_status(write: Write, asset: Asset) -> None:
    loan_due_at = asset.loans.filter(returned_at=None).aggregate(earliest=Min("due_at"))["earliest"]
    status = derive_asset_status(
        is_archived=asset.archived_at is not None,
        has_blocking_issue=has_unresolved_blocking_issue(asset),
        has_open_loan=loan_due_at is not None,
    )
    changed_at = asset.status_changed_at if status == asset.status else write.now
    write.update_row(
        asset, action="status_changed", status=status, status_changed_at=changed_at, loan_due_at=loan_due_at
    )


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


def schedule_recheck(write: Write, asset: Asset) -> None:
    next_due_at = get_end_of_next_day(write.now, asset.site.time_zone)
    write.update_row(
        asset, action="returned_to_service", returned_to_service_at=write.now, next_due_at=next_due_at
    )
    assets_changed.send(Asset, write=write, assets=[asset])
