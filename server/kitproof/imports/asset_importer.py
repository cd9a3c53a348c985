"""An import never lifts an asset's status or moves the due date of an overdue check."""

from datetime import datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone

from kitproof.accounts.models import Site, User
from kitproof.assets.models import Asset, AssetStatus
from kitproof.assets.services import get_schedule_changes, insert_assets
from kitproof.assets.signals import assets_changed
from kitproof.assets.status import derive_asset_status
from kitproof.checklists.models import Template
from kitproof.imports import asset_matching, asset_rows
from kitproof.imports.asset_rows import INTERVAL, LAST_CHECK, SITE, TEMPLATE, AssetRow
from kitproof.imports.lookups import build_site_lookup, build_template_lookup
from kitproof.imports.plans import Action, Importer, ImportOptions, PlannedRow, plan_update
from kitproof.imports.rows import Row
from kitproof.issues.models import Issue, Severity
from kitproof.issues.signals import issue_opened
from kitproof.writes.transaction import Write

MIDDAY = time(12)


def build_asset_plan(rows: list[Row], options: ImportOptions) -> list[PlannedRow]:
    sites = build_site_lookup(options.actor.organisation_id)
    templates = build_template_lookup(options.actor.organisation_id)
    items = [asset_rows.read_asset_row(row, sites, templates, options.date_order) for row in rows]
    assets = list(Asset.get_visible_rows(options.actor).prefetch_related("site"))
    identified, described = asset_matching.match_assets(items, assets, options.site)
    known_faults = load_known_faults(identified)
    plan = []
    for item in items:
        if item in identified:
            stored_asset = identified[item]
            values = build_updated_values(item, stored_asset)
            values |= build_blocking_values(item, stored_asset, known_faults)
            plan.append(plan_update(item.row, stored_asset, values))
        elif item in described:
            # The row could describe any of several identical assets, so it updates none of them.
            plan.append(PlannedRow(item.row, Action.KEEP, described[item]))
        elif asset := build_new_asset(item, options):
            plan.append(PlannedRow(item.row, Action.CREATE, asset))
    return plan


def build_new_asset(item: AssetRow, options: ImportOptions) -> Asset | None:
    site = item.site or options.site
    template = item.template or options.template
    interval_days = item.interval_days or options.interval_days
    for field, value in ((SITE, site), (TEMPLATE, template), (INTERVAL, interval_days)):
        if value is None:
            item.row.require_text(field)
    if not (site and template and interval_days):
        return None
    is_unusable = bool(asset_rows.describe_fault(item.row))
    return Asset(
        organisation_id=site.organisation_id,
        name=item.name,
        asset_tag=item.asset_tag,
        category=item.category,
        serial=item.serial,
        site=site,
        template=template,
        interval_days=interval_days,
        last_check_at=get_last_check_time(item, site),
        status=derive_asset_status(is_archived=False, has_blocking_issue=is_unusable, has_open_loan=False),
        has_history=is_unusable,
    )


def get_last_check_time(item: AssetRow, site: Site) -> datetime | None:
    """Return midday on the row's date, or the current time if that is earlier."""
    if item.last_check_day is None:
        return None
    now = timezone.now()
    zone = ZoneInfo(site.time_zone)
    if item.last_check_day > now.astimezone(zone).date():
        item.row.add_problem(LAST_CHECK, "date_in_future")
    return min(datetime.combine(item.last_check_day, MIDDAY, zone).astimezone(now.tzinfo), now)


def build_updated_values(item: AssetRow, asset: Asset) -> dict[str, Any]:
    """A blank cell keeps the stored value."""
    cell_values = {
        "name": item.name,
        "category": item.category,
        "serial": item.serial,
        "site_id": item.site and item.site.id,
        "template_id": item.template and item.template.id,
        "interval_days": item.interval_days,
    }
    values = {name: value for name, value in cell_values.items() if value}
    last_check_at = get_last_check_time(item, asset.site)
    if asset.next_due_at < timezone.now():
        return values
    if last_check_at and asset.last_check_at is None and not asset.has_history:
        next_due_at = last_check_at + timedelta(days=item.interval_days or asset.interval_days)
        return values | {"last_check_at": last_check_at, "next_due_at": next_due_at}
    return values | get_schedule_changes(asset, values)


def load_known_faults(matches: asset_matching.Matches) -> set[tuple[UUID, str]]:
    asset_ids = [asset.id for item, asset in matches.items() if asset_rows.describe_fault(item.row)]
    return set(Issue.unscoped.filter(asset_id__in=asset_ids).values_list("asset_id", "description"))


def build_blocking_values(
    item: AssetRow, asset: Asset, known_faults: set[tuple[UUID, str]]
) -> dict[str, Any]:
    """A fault blocks an asset once, so repeating an import after the repair changes nothing."""
    fault = asset_rows.describe_fault(item.row)
    is_usable = asset.status in (AssetStatus.AVAILABLE, AssetStatus.ON_LOAN)
    if not (fault and is_usable) or (asset.id, fault) in known_faults:
        return {}
    return {"status": AssetStatus.OUT_OF_SERVICE, "status_changed_at": timezone.now(), "has_history": True}


def apply_asset_plan(write: Write, plan: list[PlannedRow], actor: User) -> None:
    creations = [item for item in plan if item.action == Action.CREATE]
    if creations:
        insert_assets(write, [item.record for item in creations])
    issues = [build_blocking_issue(item, actor, write.now) for item in plan if needs_blocking_issue(item)]
    write.create_rows(issues)
    updates = [item for item in plan if item.action == Action.UPDATE]
    if updates:
        write.update_rows([(item.record, item.changes) for item in updates])
        assets_changed.send(Asset, write=write, assets=[item.record for item in updates])
    for issue in issues:
        # The signal sends notifications, which an import does only to warn a current borrower.
        if issue.asset.loan_due_at:
            issue_opened.send(Issue, write=write, issue=issue)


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
        description=asset_rows.describe_fault(item.row),
        reported_at=now,
        received_at=now,
    )


ASSET_IMPORTER = Importer(
    fields=asset_rows.FIELDS,
    date_fields=[LAST_CHECK],
    source_models=[Asset, Site, Template],
    build_plan=build_asset_plan,
    apply_plan=apply_asset_plan,
)
