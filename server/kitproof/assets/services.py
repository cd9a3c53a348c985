from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any

from kitproof.accounts.models import User
from kitproof.assets.models import Asset
from kitproof.assets.signals import assets_changed
from kitproof.assets.status import refresh_asset_status
from kitproof.assets.tags import fill_blank_tags, is_tag_used_by_other_asset
from kitproof.checklists.services import validate_templates_not_archived
from kitproof.core.errors import ConflictError
from kitproof.core.times import get_end_of_next_day
from kitproof.media.models import MediaKind
from kitproof.media.services import link_media
from kitproof.writes.transaction import Write, begin_write


def create_asset(*, actor: User, **fields: Any) -> Asset:
    asset = Asset(organisation_id=actor.organisation_id, **fields)
    with begin_write(actor) as write:
        validate_tag(asset, asset.asset_tag)
        link_reference_photos(write, asset, actor)
        insert_assets(write, [asset])
    return asset


def insert_assets(write: Write, assets: Sequence[Asset]) -> None:
    """Store new assets, with generated tags where blank and their first due dates."""
    validate_templates_not_archived(asset.template_id for asset in assets)
    fill_blank_tags(assets)
    for asset in assets:
        if asset.last_check_at:
            asset.next_due_at = asset.last_check_at + timedelta(days=asset.interval_days)
        else:
            asset.next_due_at = get_end_of_next_day(write.now, asset.site.time_zone)
    write.create_rows(assets)
    assets_changed.send(Asset, write=write, assets=assets)


def update_asset(*, actor: User, asset: Asset, **changes: Any) -> Asset:
    with begin_write(actor) as write:
        asset = write.reload_row(asset)
        changes["asset_tag"] = changes.get("asset_tag") or asset.asset_tag
        validate_tag(asset, changes["asset_tag"])
        if "template" in changes and changes["template"].id != asset.template_id:
            validate_templates_not_archived([changes["template"].id])
        write.update_row(asset, **changes, **get_schedule_changes(asset, changes))
        link_reference_photos(write, asset, actor)
        assets_changed.send(Asset, write=write, assets=[asset])
    return asset


def get_schedule_changes(asset: Asset, changes: dict[str, Any]) -> dict[str, Any]:
    """A new interval moves a due date that the old interval set. A first check or re-check keeps its date."""
    interval_days = changes.get("interval_days", asset.interval_days)
    interval_start = asset.next_due_at - timedelta(days=asset.interval_days)
    if interval_days == asset.interval_days or not was_checked_at(asset, interval_start):
        return {}
    return {"next_due_at": interval_start + timedelta(days=interval_days)}


def was_checked_at(asset: Asset, instant: datetime) -> bool:
    if asset.last_check_at is None:
        return False
    # A check with another template moves `last_check_at` but starts no interval.
    return instant == asset.last_check_at or asset.inspections.filter(checked_at=instant).exists()


def archive_asset(*, actor: User, asset: Asset) -> Asset:
    with begin_write(actor) as write:
        asset = write.reload_row(asset)
        mark_asset_archived(write, asset, action="archived")
    return asset


def delete_asset(*, actor: User, asset: Asset) -> Asset:
    """Soft-delete an asset without history; archive one that has history."""
    with begin_write(actor) as write:
        asset = write.reload_row(asset)
        if asset.has_history:
            mark_asset_archived(write, asset, action="archived")
        else:
            mark_asset_archived(write, asset, action="deleted", deleted_at=write.now)
    return asset


def mark_asset_archived(write: Write, asset: Asset, *, action: str, **changes: Any) -> None:
    if asset.loan_due_at:
        raise ConflictError("asset_on_loan", f"Asset {asset.id} has an open loan.")
    write.update_row(asset, action=action, archived_at=asset.archived_at or write.now, **changes)
    refresh_asset_status(write, asset)
    assets_changed.send(Asset, write=write, assets=[asset])


def restore_asset(*, actor: User, asset: Asset) -> Asset:
    with begin_write(actor) as write:
        asset = write.reload_row(asset)
        if asset.deleted_at is None:
            validate_templates_not_archived([asset.template_id])
            write.update_row(asset, action="restored", archived_at=None)
            refresh_asset_status(write, asset)
            assets_changed.send(Asset, write=write, assets=[asset])
    return asset


def validate_tag(asset: Asset, asset_tag: str) -> None:
    if asset_tag and is_tag_used_by_other_asset(asset, asset_tag):
        raise ConflictError(
            "asset_tag_in_use", f"Another asset has the tag {asset_tag!r}.", field_name="assetTag"
        )


def link_reference_photos(write: Write, asset: Asset, actor: User) -> None:
    link_media(write, asset, asset.photo_keys, author=actor, kind=MediaKind.REFERENCE, field_name="photoKeys")
