"""Plans the asset of a row that matches no stored one."""

from dataclasses import replace

from kitproof.assets.category_schedules import choose_initial_schedules, get_basis, list_default_settings
from kitproof.assets.deadlines import Pass, compute_interval_end
from kitproof.assets.models import Asset
from kitproof.assets.schedule_settings import ScheduleSettings
from kitproof.assets.status import derive_asset_status
from kitproof.core.times import get_local_date
from kitproof.imports.assets.fields import NEXT_DUE, SITE, TEMPLATE
from kitproof.imports.assets.intervals import find_interval_between
from kitproof.imports.assets.planned_assets import (
    PlannedAsset,
    PlanningContext,
    format_local_date,
    get_due_time,
    get_interval_days,
    get_last_inspection_time,
    override_settings,
    validate_list_lengths,
)
from kitproof.imports.assets.rows import AssetRow
from kitproof.imports.assets.statuses import requires_inspection
from kitproof.imports.plans import Action, Difference, ImportOptions, UnappliedReason


def plan_new_asset(item: AssetRow, context: PlanningContext) -> PlannedAsset | None:
    """Return None after recording the problem if neither the row nor a default gives a site or template."""
    site = item.site or context.options.site
    schedules = choose_schedules(item, context.options)
    if site is None and item.row.get_text(SITE):
        item.row.add_problem(SITE, "site_unknown")
    elif site is None:
        item.row.require_text(SITE)
    if not schedules:
        item.row.require_text(TEMPLATE)
    if not (site and schedules):
        return None
    validate_list_lengths(item.row, item.barcodes, item.custom_fields)
    primary = replace(
        schedules[0],
        imported_due_at=get_due_time(item, site.time_zone),
        is_imported_as_lapsed=requires_inspection(item.row),
    )
    inspected_at = get_last_inspection_time(item, site.time_zone, context.now)
    opens_blocking_issue = bool(item.blocking_status) and not item.is_archived
    asset = Asset(
        organisation_id=site.organisation_id,
        name=item.name,
        asset_tag=item.asset_tag,
        category=item.category,
        category_name=item.category_name,
        make=item.make,
        model=item.model,
        serial=item.serial,
        barcodes=item.barcodes,
        site=site,
        location=item.location,
        custom_fields=item.custom_fields,
        template_id=primary.template_id,
        interval_days=get_interval_days(primary),
        last_check_at=inspected_at,
        imported_check_at=inspected_at,
        status=derive_asset_status(
            is_archived=item.is_archived, has_blocking_issue=opens_blocking_issue, has_open_loan=False
        ),
        archived_at=context.now if item.is_archived else None,
        has_history=opens_blocking_issue,
    )
    return PlannedAsset(
        item.row,
        Action.CREATE,
        asset,
        differences=list_unapplied_due_dates(item, asset, primary),
        item=item,
        schedules=[primary, *schedules[1:]],
        certificates=[
            context.certificate_planner.build_certificate(item, asset, dates) for dates in item.certificates
        ],
        opens_blocking_issue=opens_blocking_issue,
    )


def choose_schedules(item: AssetRow, options: ImportOptions) -> list[ScheduleSettings]:
    """The row's own values come first, then its category's schedules, then the defaults in `options`."""
    interval = item.interval
    if interval is None and item.last_inspection_date and item.next_due_date:
        interval = find_interval_between(item.last_inspection_date, item.next_due_date)
    category, template = item.category, item.template or options.template
    defaults = list_default_settings(category)
    if category and defaults and interval is None:
        # Nobody chose a starter category's schedules, so the default template replaces them.
        chosen_template = template if category.is_starter else item.template
        if chosen_template is None or chosen_template.id == defaults[0].template_id:
            return defaults
    if template is None:
        return []
    primary, *others = choose_initial_schedules(
        category, template_id=template.id, interval_days=options.interval_days
    )
    primary = override_settings(primary, template, interval)
    return [primary, *(settings for settings in others if get_basis(settings) != get_basis(primary))]


def list_unapplied_due_dates(item: AssetRow, asset: Asset, primary: ScheduleSettings) -> list[Difference]:
    """A due date after the end of the interval is not applied."""
    if not (asset.imported_check_at and item.next_due_date):
        return []
    time_zone = asset.site.time_zone
    interval_end = compute_interval_end(primary, Pass(asset.imported_check_at), time_zone)
    if interval_end is None or item.next_due_date <= get_local_date(interval_end, time_zone):
        return []
    dates = format_local_date(interval_end, time_zone), format_local_date(primary.imported_due_at, time_zone)
    return [Difference(item.row.get_header(NEXT_DUE), *dates, UnappliedReason.DUE_DATE_LATER)]
