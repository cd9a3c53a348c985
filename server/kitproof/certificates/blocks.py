"""The effects of a block that a certificate or a defect causes: its status, assignments and warnings."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime
from uuid import uuid4

from django.utils import timezone

from kitproof.assets.models import Asset
from kitproof.assets.restrictions import Restriction, RestrictionLevel, list_asset_restrictions
from kitproof.assets.schedules import resume_schedules
from kitproof.assets.timed_blocks import list_block_times
from kitproof.assignments.recurring import reconcile_assignments
from kitproof.certificates.defects import notify_of_overdue_defects
from kitproof.certificates.summaries import refresh_certificate_summaries
from kitproof.issues.summaries import refresh_issue_summaries
from kitproof.loans.effects import warn_borrowers
from kitproof.writes.batches import process_in_batches
from kitproof.writes.transaction import Write


def refresh_blocks(write: Write, assets: Sequence[Asset]) -> None:
    """Call after a change to the category, its requirements, the site or the time zone of `assets`."""
    if not assets:
        return
    with apply_block_effects(write, assets):
        refresh_issue_summaries(write, [asset for asset in assets if has_timed_defect(asset)])
        refresh_certificate_summaries(write, assets)


def has_timed_defect(asset: Asset) -> bool:
    return any("blocksAt" in issue for issue in asset.open_issue_summaries)


@contextmanager
def apply_block_effects(write: Write, assets: Sequence[Asset]) -> Iterator[None]:
    """Apply the effects of each block that the body begins or ends, or that the clock has begun."""
    announced_blocks = {asset: list_blocks(asset, get_announced_until(asset, write.now)) for asset in assets}
    previously_blocked = {asset for asset in assets if list_blocks(asset, write.now)}
    # An import blocks and certifies a new asset in one write, which keeps the register's due date.
    blocked_before_write = [
        asset for asset in previously_blocked if asset.get_status(write.now).started_at < write.now
    ]
    yield
    blocks = {asset: list_blocks(asset, write.now) for asset in assets}
    write.update_rows(
        (asset, {"next_block_at": find_next_block_time(asset, write.now)})
        for asset in assets
        if asset.blocked_from or asset.next_block_at
    )
    resume_schedules(write, [asset for asset in blocked_before_write if not blocks[asset]])
    reconcile_assignments(write, [asset for asset in assets if blocks[asset] or asset in previously_blocked])
    newly_blocked = [asset for asset in assets if blocks[asset] - announced_blocks[asset]]
    warn_borrowers(write, newly_blocked, cause_id=uuid4())


def list_blocks(asset: Asset, at: datetime) -> set[Restriction]:
    restrictions = list_asset_restrictions(asset, at=at)
    return {restriction for restriction in restrictions if restriction.level == RestrictionLevel.BLOCKING}


def get_announced_until(asset: Asset, now: datetime) -> datetime:
    return min(now, asset.next_block_at - datetime.resolution) if asset.next_block_at else now


def find_next_block_time(asset: Asset, now: datetime) -> datetime | None:
    block_times = list_block_times(asset.certificate_summaries, asset.open_issue_summaries)
    return min((block_time for block_time in block_times if block_time > now), default=None)


def apply_due_blocks() -> None:
    process_in_batches(Asset.unscoped.filter(next_block_at__lte=timezone.now()), apply_due_batch)


def apply_due_batch(write: Write, assets: list[Asset]) -> None:
    refresh_blocks(write, assets)
    notify_of_overdue_defects(write, assets)
