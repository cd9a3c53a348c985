from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.accounts.selectors import get_supervisor_ids
from kitproof.assets.formatting import describe_asset
from kitproof.assets.models import Asset, MissingReport
from kitproof.assets.selectors import list_assets_by_ids
from kitproof.assets.status import AssetFacts, store_asset_facts
from kitproof.assignments.recurring import reconcile_assignments
from kitproof.loans.effects import warn_borrowers
from kitproof.notifications.inbox import dismiss_notifications
from kitproof.notifications.models import NotificationKind
from kitproof.notifications.services import Message, send_notifications
from kitproof.workflows.assets import return_to_service
from kitproof.writes.batches import begin_bulk_write
from kitproof.writes.transaction import Write, begin_write


def report_missing_assets(
    *,
    actor: User,
    client_id: UUID,
    asset_ids: Sequence[UUID],
    note: str = "",
    reported_at: datetime | None = None,
    recorded_offline: bool = False,
) -> MissingReport:
    with begin_bulk_write(actor, row_count=len(asset_ids)) as write:
        assets = list_assets_by_ids(actor, asset_ids, can_omit_unknown=recorded_offline)
        report = MissingReport(
            id=client_id,
            organisation_id=actor.organisation_id,
            author=actor,
            asset_ids=[asset.id for asset in assets],
            note=note,
            reported_at=min(reported_at, write.now) if reported_at and recorded_offline else write.now,
            received_at=write.now,
            recorded_offline=recorded_offline,
        )
        write.create_row(report)
        if marked_assets := mark_assets_missing(write, assets, since=report.reported_at, cause_id=report.id):
            send_notifications(write, [build_missing_message(report, marked_assets)])
    return report


def mark_assets_missing(
    write: Write, assets: Sequence[Asset], *, since: datetime, cause_id: UUID
) -> list[Asset]:
    """Block `assets`, except those that are already missing or were found after `since`. Return the rest."""
    marked_assets = [
        asset
        for asset in assets
        if asset.missing_since is None and (asset.found_at is None or asset.found_at <= since)
    ]
    changes = {"missing_since": since, "has_history": True}
    write.update_rows(((asset, changes) for asset in marked_assets), action="marked_missing")
    store_asset_facts(write, dict.fromkeys(marked_assets, AssetFacts()))
    reconcile_assignments(write, marked_assets)
    warn_borrowers(write, marked_assets, cause_id=cause_id)
    return marked_assets


def mark_asset_found(*, actor: User, asset: Asset) -> Asset:
    """An asset that is not missing is returned unchanged."""
    with begin_write(actor) as write:
        asset = write.reload_row(asset)
        if asset.missing_since:
            write.update_row(asset, action="marked_found", missing_since=None, found_at=write.now)
            dismiss_notifications(write, [asset.id])
            return_to_service(write, asset)
    return asset


def build_missing_message(report: MissingReport, assets: Sequence[Asset]) -> Message:
    first_asset, *other_assets = assets
    title, names = f"Missing: {first_asset.name}", describe_asset(first_asset)
    if other_assets:
        title, names = f"{len(assets):,} assets are missing", f"{names} and {len(other_assets):,} more"
    return Message(
        recipient_ids=set(get_supervisor_ids(report.organisation_id)) - {report.author_id},
        kind=NotificationKind.ISSUE,
        subject=first_asset,
        all_subjects=assets,
        topic=f"missing:{report.id}",
        title=title,
        body=f"{names} could not be found.",
    )
