"""Stores a plan of assets, under the lock."""

from dataclasses import replace
from datetime import datetime
from typing import Any

from kitproof.accounts.models import User
from kitproof.assets.deadlines import Pass
from kitproof.assets.models import Asset
from kitproof.assets.schedules import backdate_passes, load_primary_schedules, renew_schedules
from kitproof.assets.tags import fill_blank_tags
from kitproof.assignments.recurring import reconcile_assignments
from kitproof.certificates.blocks import refresh_blocks
from kitproof.certificates.services import store_certificates
from kitproof.imports.assets.planned_assets import PlannedAsset
from kitproof.imports.assets.statuses import build_issue_description
from kitproof.imports.plans import Action, ImportOptions, get_rows_with_action, track_new_records
from kitproof.issues.messages import notify_supervisors
from kitproof.issues.models import Issue, Severity
from kitproof.issues.summaries import refresh_issue_summaries, summarise_issue
from kitproof.loans.effects import warn_borrowers
from kitproof.workflows.asset_categories import change_categories_by_name
from kitproof.workflows.assets import insert_assets
from kitproof.workflows.schedules import change_primary_schedules
from kitproof.writes.transaction import Write

# A plan holds these for its preview. They are stored by changing the asset's category, schedule or issues.
DERIVED_FIELDS = {"status", "category_name", "template_id", "interval_days"}


def apply_asset_plan(write: Write, plan: list[PlannedAsset], options: ImportOptions) -> None:
    creations, updates = get_rows_with_action(plan, Action.CREATE), get_rows_with_action(plan, Action.UPDATE)
    issues_by_asset = {
        planned.record: build_blocking_issue(planned, options.actor, write.now)
        for planned in plan
        if planned.opens_blocking_issue
    }
    # A generated tag must differ from the tags of updated assets and of later batches.
    write.update_rows(
        (
            planned.record,
            {name: value for name, value in planned.changes.items() if name not in DERIVED_FIELDS},
        )
        for planned in updates
    )
    settings_by_asset = {planned.record: planned.schedules for planned in creations}
    fill_blank_tags(list(settings_by_asset))
    for asset in issues_by_asset.keys() & settings_by_asset.keys():
        # The asset is inserted as blocked, so it never gets an assignment.
        asset.open_issue_summaries = [summarise_issue(issues_by_asset[asset])]
    for assets in track_new_records(plan, options.progress):
        insert_assets(write, assets, settings_by_asset)
    write.create_rows(list(issues_by_asset.values()))

    update_derived_fields(write, updates)
    if certificates := [certificate for planned in plan for certificate in planned.certificates]:
        store_certificates(write, certificates)
    notify_of_blocks(
        write, [issues_by_asset[planned.record] for planned in updates if planned.opens_blocking_issue]
    )


def update_derived_fields(write: Write, updates: list[PlannedAsset]) -> None:
    update_schedules(write, updates)
    change_categories_by_name(write, select_changes(updates, "category_name"))
    moved_assets = select_changes(updates, "site") | select_changes(updates, "location")
    write.update_unaudited_rows(list(moved_assets), moved_at=write.now)
    refresh_blocks(write, list(select_changes(updates, "site")))
    refresh_issue_summaries(write, [planned.record for planned in updates if planned.opens_blocking_issue])
    reconcile_assignments(write, [planned.record for planned in updates])


def update_schedules(write: Write, updates: list[PlannedAsset]) -> None:
    """An inspection date starts the new interval, and a due date then limits it."""
    settings_by_asset = {planned.record: planned.schedules[0] for planned in updates if planned.schedules}
    undated_settings = {
        asset: replace(settings, imported_due_at=None) for asset, settings in settings_by_asset.items()
    }
    change_primary_schedules(write, undated_settings, can_postpone_overdue=False)

    inspection_times = select_changes(updates, "imported_check_at")
    passes = {row: Pass(inspection_times[row.asset]) for row in load_primary_schedules(inspection_times)}
    backdate_passes(write, {row: last_pass for row, last_pass in passes.items() if row.last_passed_at})
    renew_schedules(write, {row: last_pass for row, last_pass in passes.items() if not row.last_passed_at})

    change_primary_schedules(write, settings_by_asset, can_postpone_overdue=False)


def select_changes(updates: list[PlannedAsset], name: str) -> dict[Asset, Any]:
    return {planned.record: planned.changes[name] for planned in updates if name in planned.changes}


def notify_of_blocks(write: Write, issues: list[Issue]) -> None:
    """A file can block many assets, so the Supervisors are notified only of those that are on loan."""
    if issues:
        warn_borrowers(write, [issue.asset for issue in issues], cause_id=issues[0].id)
        notify_supervisors(write, [issue for issue in issues if issue.asset.loan_due_at])


def build_blocking_issue(planned: PlannedAsset, actor: User, now: datetime) -> Issue:
    return Issue(
        organisation_id=actor.organisation_id,
        asset=planned.record,
        site=planned.changes.get("site", planned.record.site),
        author=actor,
        severity=Severity.CRITICAL,
        is_blocking=True,
        description=build_issue_description(planned.item.blocking_status),
        reported_at=now,
        received_at=now,
    )
