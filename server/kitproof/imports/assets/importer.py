"""An import never lifts an asset's status or moves the due date of an overdue inspection."""

from collections.abc import Iterable
from dataclasses import replace
from datetime import datetime, time
from typing import Any
from zoneinfo import ZoneInfo

from django.db.models import prefetch_related_objects
from django.utils import timezone

from kitproof.accounts.models import Site, User
from kitproof.assets.categories import CategoryLookup
from kitproof.assets.deadlines import Pass
from kitproof.assets.models import Asset, AssetStatus
from kitproof.assets.schedule_settings import derive_primary_settings
from kitproof.assets.schedules import load_primary_schedules, renew_schedules
from kitproof.assets.status import derive_asset_status
from kitproof.assets.tags import fill_blank_tags
from kitproof.assignments.recurring import reconcile_assignments
from kitproof.imports.assets import matching as asset_matching
from kitproof.imports.assets import rows as asset_rows
from kitproof.imports.assets.rows import INTERVAL, LAST_INSPECTION, SITE, TEMPLATE, AssetRow
from kitproof.imports.assets.statuses import ImportedBlocks, is_new_block, load_imported_blocks
from kitproof.imports.lookups import build_site_lookup, build_template_lookup
from kitproof.imports.models import ImportKind
from kitproof.imports.plans import (
    Action,
    Importer,
    ImportOptions,
    PlannedRow,
    get_rows_with_action,
    plan_update,
    track_new_records,
)
from kitproof.imports.rows import Row
from kitproof.issues.messages import notify_supervisors
from kitproof.issues.models import Issue, Severity
from kitproof.issues.summaries import refresh_issue_summaries, summarise_issue
from kitproof.loans.effects import warn_borrowers
from kitproof.workflows.asset_categories import change_categories_by_name
from kitproof.workflows.assets import insert_assets
from kitproof.workflows.schedules import change_primary_schedules
from kitproof.writes.transaction import Write

MIDDAY = time(12)
# A plan holds these for its preview. They are stored by changing the asset's category, schedule or issues.
DERIVED_FIELDS = {"status", "category_name", "template_id", "interval_days"}


def build_asset_plan(rows: Iterable[Row], options: ImportOptions) -> list[PlannedRow]:
    sites = build_site_lookup(options.actor.organisation_id)
    templates = build_template_lookup(options.actor.organisation_id)
    items = [asset_rows.read_asset_row(row, sites, templates, options.date_order) for row in rows]
    categories = CategoryLookup(options.actor.organisation_id)
    items = [replace(item, category_name=categories.get_current_name(item.category_name)) for item in items]
    assets = asset_matching.load_candidate_assets(items, options.actor)
    imported_blocks = load_imported_blocks(
        options.actor.organisation_id, {item.block_reason for item in items if item.block_reason}
    )
    identified, described = asset_matching.match_assets(items, assets, options.site, imported_blocks)
    plan = []
    for item in items:
        if item in identified:
            plan.append(plan_stored_asset(item, imported_blocks, identified[item]))
        elif item in described:
            # The row could describe any of several identical assets, so it updates none of them.
            plan.append(PlannedRow(item.row, Action.KEEP, described[item]))
        elif asset := build_new_asset(item, options):
            plan.append(PlannedRow(item.row, Action.CREATE, asset))
    return plan


def plan_stored_asset(item: AssetRow, imported_blocks: ImportedBlocks, asset: Asset) -> PlannedRow:
    values = build_updated_values(item, asset)
    if is_new_block(item.block_reason, asset, imported_blocks):
        values |= {
            "status": AssetStatus.OUT_OF_SERVICE,
            "has_history": True,
        }
    return plan_update(item.row, asset, values)


def build_new_asset(item: AssetRow, options: ImportOptions) -> Asset | None:
    site = item.site or options.site
    template = item.template or options.template
    interval_days = item.interval_days or options.interval_days
    for field, value in ((SITE, site), (TEMPLATE, template), (INTERVAL, interval_days)):
        if value is None:
            item.row.require_text(field)
    if not (site and template and interval_days):
        return None
    is_unusable = bool(item.block_reason)
    last_check_at = get_last_inspection_time(item, site)
    return Asset(
        organisation_id=site.organisation_id,
        name=item.name,
        asset_tag=item.asset_tag,
        category_name=item.category_name,
        serial=item.serial,
        site=site,
        template=template,
        interval_days=interval_days,
        last_check_at=last_check_at,
        imported_check_at=last_check_at,
        status=derive_asset_status(is_archived=False, has_blocking_issue=is_unusable, has_open_loan=False),
        has_history=is_unusable,
    )


def get_last_inspection_time(item: AssetRow, site: Site) -> datetime | None:
    """Return midday on the row's date, or the current time if that is earlier."""
    if item.last_inspection_date is None:
        return None
    now = timezone.now()
    zone = ZoneInfo(site.time_zone)
    if item.last_inspection_date > now.astimezone(zone).date():
        item.row.add_problem(LAST_INSPECTION, "date_in_future")
    return min(datetime.combine(item.last_inspection_date, MIDDAY, zone).astimezone(now.tzinfo), now)


def build_updated_values(item: AssetRow, asset: Asset) -> dict[str, Any]:
    """A blank cell keeps the stored value."""
    cell_values = {
        "name": item.name,
        "category_name": item.category_name,
        "serial": item.serial,
        "site_id": item.site and item.site.id,
        "template_id": item.template and item.template.id,
        "interval_days": item.interval_days,
    }
    values: dict[str, Any] = {name: value for name, value in cell_values.items() if value}
    last_check_at = get_last_inspection_time(item, asset.site)
    awaits_first_inspection = asset.last_check_at is None and not asset.has_history
    if last_check_at and awaits_first_inspection and asset.next_due_at >= timezone.now():
        values |= {"last_check_at": last_check_at, "imported_check_at": last_check_at}
    return values


def apply_asset_plan(write: Write, plan: list[PlannedRow], options: ImportOptions) -> None:
    issues_by_asset = {
        item.record: build_blocking_issue(item, options.actor, write.now)
        for item in plan
        if needs_blocking_issue(item)
    }
    new_assets = [item.record for item in get_rows_with_action(plan, Action.CREATE)]
    # A generated tag must also differ from the tags in later batches.
    fill_blank_tags(new_assets)
    for asset in issues_by_asset.keys() & new_assets:
        # The asset is inserted as blocked, so it never gets an assignment.
        asset.open_issue_summaries = [summarise_issue(issues_by_asset[asset])]
    for assets in track_new_records(plan, options.progress):
        insert_assets(write, assets)
    write.create_rows(list(issues_by_asset.values()))

    updates = get_rows_with_action(plan, Action.UPDATE)
    update_stored_assets(write, updates)
    notify_of_blocks(write, [issues_by_asset[item.record] for item in updates if needs_blocking_issue(item)])


def update_stored_assets(write: Write, updates: list[PlannedRow]) -> None:
    write.update_rows(
        (item.record, {name: value for name, value in item.changes.items() if name not in DERIVED_FIELDS})
        for item in updates
    )
    assets = [item.record for item in updates]
    # A change of `site_id` clears the cached site.
    prefetch_related_objects(assets, "site")
    settings_by_asset = {
        item.record: derive_primary_settings(
            item.record,
            template_id=item.changes.get("template_id", item.record.template_id),
            interval_days=item.changes.get("interval_days", item.record.interval_days),
        )
        for item in updates
    }
    change_primary_schedules(write, settings_by_asset, can_postpone_overdue=False)
    category_names = {
        item.record: item.changes["category_name"] for item in updates if "category_name" in item.changes
    }
    change_categories_by_name(write, category_names)
    inspection_times = {
        item.record: item.changes["imported_check_at"]
        for item in updates
        if "imported_check_at" in item.changes
    }
    schedules = load_primary_schedules(list(inspection_times))
    renew_schedules(write, {schedule: Pass(inspection_times[schedule.asset]) for schedule in schedules})
    refresh_issue_summaries(write, [item.record for item in updates if needs_blocking_issue(item)])
    reconcile_assignments(write, assets)


def notify_of_blocks(write: Write, issues: list[Issue]) -> None:
    """A file can block many assets, so the Supervisors are notified only of those that are on loan."""
    if issues:
        warn_borrowers(write, [issue.asset for issue in issues], cause_id=issues[0].id)
        notify_supervisors(write, [issue for issue in issues if issue.asset.loan_due_at])


def needs_blocking_issue(item: PlannedRow) -> bool:
    status = item.record.status if item.action == Action.CREATE else item.changes.get("status")
    return bool(status == AssetStatus.OUT_OF_SERVICE)


def build_blocking_issue(item: PlannedRow, actor: User, now: datetime) -> Issue:
    return Issue(
        organisation_id=actor.organisation_id,
        asset=item.record,
        site_id=item.record.site_id,
        author=actor,
        severity=Severity.CRITICAL,
        is_blocking=True,
        description=asset_rows.read_block_reason(item.row),
        reported_at=now,
        received_at=now,
    )


ASSET_IMPORTER = Importer(
    kind=ImportKind.ASSETS,
    list_fields=lambda organisation_id: asset_rows.FIELDS,
    build_plan=build_asset_plan,
    apply_plan=apply_asset_plan,
)
