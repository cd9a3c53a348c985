"""These kinds only ever restrict an asset. An Admin repeats a repair or an unarchiving that was lost."""

from dataclasses import replace
from uuid import uuid4

from django.db.models import Q

from kitproof.accounts.models import Site
from kitproof.assets.formatting import describe_asset
from kitproof.assets.models import Asset, AssetStatus
from kitproof.assets.schedule_settings import list_schedule_settings
from kitproof.assets.schedules import require_reinspection
from kitproof.assets.tags import is_tag_used_by_other_asset
from kitproof.assignments.recurring import reconcile_assignments
from kitproof.checklists.models import Template
from kitproof.issues.models import Issue, Severity
from kitproof.issues.services import open_issue
from kitproof.loans.effects import warn_borrowers
from kitproof.operations.ledger.base import LedgerKind, ReplayFailure
from kitproof.workflows.assets import insert_assets, mark_assets_archived
from kitproof.workflows.missing_assets import mark_assets_missing
from kitproof.writes.transaction import Write


def replay_blocked_asset(write: Write, recorded: Asset, restored: Asset | None) -> ReplayFailure | None:
    """Add an asset that is newer than the backup, so that the later kinds can block it."""
    if restored:
        return None
    if not can_insert_asset(recorded):
        message = f"Asset {recorded.asset_tag} was blocked, but is newer than this backup."
        return ReplayFailure(message, lost_asset_name=describe_asset(recorded))
    # A schedule's team may also be newer than the backup.
    schedules = [replace(settings, team_id=None) for settings in list_schedule_settings(recorded)]
    insert_assets(write, [recorded], {recorded: schedules})
    return None


def can_insert_asset(asset: Asset) -> bool:
    template_ids = {settings.template_id for settings in list_schedule_settings(asset)}
    usable_templates = Template.unscoped.filter(pk__in=template_ids, archived_at=None)
    return (
        bool(template_ids)
        and usable_templates.count() == len(template_ids)
        and Site.unscoped.filter(pk=asset.site_id).exists()
        and not is_tag_used_by_other_asset(asset, asset.asset_tag)
    )


def replay_return_to_service(write: Write, recorded: Asset, restored: Asset | None) -> None:
    """An asset that failed and was repaired after the backup must not rely on the pass before the fault."""
    if restored is None or any(issue["isBlocking"] for issue in restored.open_issue_summaries):
        return
    returned_at, known_returned_at = recorded.returned_to_service_at, restored.returned_to_service_at
    if returned_at and (known_returned_at is None or known_returned_at < returned_at):
        require_reinspection(write, restored, returned_at=returned_at)
        reconcile_assignments(write, [restored])


def replay_blocking_issue(write: Write, recorded: Issue, restored: Issue | None) -> None:
    """The issue keeps its id and photo keys, so a device that resends it adds the photos and no duplicate."""
    if restored is None and (asset := Asset.unscoped.filter(pk=recorded.asset_id).first()):
        open_issue(
            write,
            issue_id=recorded.id,
            asset=asset,
            author=recorded.author,
            severity=Severity.CRITICAL,
            description=recorded.description,
            photo_keys=recorded.photo_keys,
            reported_at=recorded.reported_at,
            recorded_offline=recorded.recorded_offline,
        )
        warn_borrowers(write, [asset], cause_id=recorded.id)


def replay_archiving(write: Write, recorded: Asset, restored: Asset | None) -> None:
    if restored and restored.archived_at is None:
        mark_assets_archived(write, [restored], is_deleted=False, reason=recorded.archive_reason)


def replay_missing_asset(write: Write, recorded: Asset, restored: Asset | None) -> None:
    if restored and recorded.missing_since:
        mark_assets_missing(write, [restored], since=recorded.missing_since, cause_id=uuid4())


RETURN_TO_SERVICE = LedgerKind(
    name="return_to_service",
    model=Asset,
    condition=Q(returned_to_service_at__isnull=False),
    field_names=["returned_to_service_at"],
    replay_row=replay_return_to_service,
)

BLOCKING_ISSUE = LedgerKind(
    name="blocking_issue",
    model=Issue,
    condition=Q(is_blocking=True, resolved_at=None),
    field_names=["asset_id", "author_id", "description", "photo_keys", "reported_at", "recorded_offline"],
    replay_row=replay_blocking_issue,
)

ARCHIVED_ASSET = LedgerKind(
    name="archived_asset",
    model=Asset,
    condition=Q(archived_at__isnull=False),
    field_names=["archive_reason"],
    replay_row=replay_archiving,
)

MISSING_ASSET = LedgerKind(
    name="missing_asset",
    model=Asset,
    condition=Q(missing_since__isnull=False),
    field_names=["missing_since"],
    replay_row=replay_missing_asset,
)

BLOCKED_ASSET = LedgerKind(
    name="blocked_asset",
    model=Asset,
    condition=Q(status=AssetStatus.OUT_OF_SERVICE),
    field_names=[
        "name",
        "asset_tag",
        "serial",
        "barcodes",
        "make",
        "model",
        "category_name",
        "site_id",
        "location",
        "schedule_summaries",
    ],
    replay_row=replay_blocked_asset,
)
