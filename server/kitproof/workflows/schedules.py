"""Adds, edits and removes schedules. No function runs a query for each asset."""

from collections.abc import Mapping, Sequence
from dataclasses import replace
from typing import NamedTuple, TypedDict, Unpack
from uuid import UUID, uuid4

from django.db.models import prefetch_related_objects

from kitproof.accounts.models import User
from kitproof.assets import schedules
from kitproof.assets.deadlines import Pass
from kitproof.assets.models import Asset, IntervalUnit, Schedule
from kitproof.assets.schedule_settings import ScheduleSettings, list_schedule_settings, validate_schedule_list
from kitproof.assets.status import AssetFacts, store_asset_facts
from kitproof.assignments.recurring import reconcile_assignments
from kitproof.checklists.services import validate_templates_not_archived
from kitproof.core.errors import ConflictError
from kitproof.inspections.passes import find_last_passes
from kitproof.writes.transaction import Write, begin_write


class ScheduleChanges(TypedDict, total=False):
    template_id: UUID
    interval_count: int
    interval_unit: str
    is_use_based: bool
    team_id: UUID | None


class PlannedSchedule(NamedTuple):
    settings: ScheduleSettings
    # The row that takes `settings`. None adds one, with `new_id` if that is given.
    stored: Schedule | None = None
    new_id: UUID | None = None


def create_schedule(
    *, actor: User, asset: Asset, client_id: UUID | None = None, **values: Unpack[ScheduleChanges]
) -> Schedule:
    with begin_write(actor) as write:
        asset = write.reload_row(asset)
        if asset.archived_at:
            raise ConflictError("asset_archived", f"Asset {asset.id} is archived.", field_name="assetId")
        schedule_id = client_id or uuid4()
        plan = [*load_plans([asset])[asset], PlannedSchedule(ScheduleSettings(**values), new_id=schedule_id)]
        apply_plans(write, {asset: plan})
        reconcile_assignments(write, [asset])
        return asset.schedules.get(pk=schedule_id)


def update_schedule(*, actor: User, schedule: Schedule, **changes: Unpack[ScheduleChanges]) -> Schedule:
    with begin_write(actor) as write:
        asset = write.reload_row(schedule).asset
        plan = [
            PlannedSchedule(replace(item.settings, **changes), item.stored)
            if item.stored == schedule
            else item
            for item in load_plans([asset])[asset]
        ]
        apply_plans(write, {asset: plan})
        reconcile_assignments(write, [asset])
        return write.reload_row(schedule)


def delete_schedule(*, actor: User, schedule: Schedule) -> None:
    with begin_write(actor) as write:
        asset = write.reload_row(schedule).asset
        if schedule.is_primary:
            raise ConflictError(
                "schedule_primary", f"Schedule {schedule.id} is the primary one of its asset."
            )
        apply_plans(write, {asset: [item for item in load_plans([asset])[asset] if item.stored != schedule]})
        reconcile_assignments(write, [asset])


def replace_schedules(write: Write, settings_by_asset: Mapping[Asset, Sequence[ScheduleSettings]]) -> None:
    """Give each asset exactly these schedules. The first one's settings go to its primary schedule."""
    plans = {
        asset: match_schedules(stored_schedules, settings_by_asset[asset])
        for asset, stored_schedules in schedules.load_schedules(settings_by_asset).items()
    }
    apply_plans(write, plans)
    reconcile_assignments(write, list(plans))


def change_primary_schedules(
    write: Write, settings_by_asset: Mapping[Asset, ScheduleSettings], *, can_postpone_overdue: bool
) -> None:
    """The caller reconciles the assignments."""
    changed_assets = [
        asset
        for asset, settings in settings_by_asset.items()
        if settings != list_schedule_settings(asset)[0] or settings.imported_due_at
    ]
    plans = {
        asset: [PlannedSchedule(settings_by_asset[asset], primary.stored), *others]
        for asset, (primary, *others) in load_plans(changed_assets).items()
    }
    apply_plans(write, plans, can_postpone_overdue=can_postpone_overdue)


def load_plans(assets: Sequence[Asset]) -> dict[Asset, list[PlannedSchedule]]:
    """Return, for each asset, the plan that changes nothing."""
    return {
        asset: list(map(PlannedSchedule, list_schedule_settings(asset), stored_schedules))
        for asset, stored_schedules in schedules.load_schedules(assets).items()
    }


def match_schedules(
    stored_schedules: Sequence[Schedule], settings_list: Sequence[ScheduleSettings]
) -> list[PlannedSchedule]:
    """Reuse a row that has the same template and unit, so that it keeps its due time and assignment."""
    primary, *unmatched = stored_schedules
    plan = [PlannedSchedule(settings, primary) for settings in settings_list[:1]]
    for settings in settings_list[1:]:
        stored = next((row for row in unmatched if has_same_basis(row, settings)), None)
        unmatched = [row for row in unmatched if row != stored]
        plan.append(PlannedSchedule(settings, stored))
    return plan


def has_same_basis(schedule: Schedule, settings: ScheduleSettings) -> bool:
    return (schedule.template_id, schedule.interval_unit) == (settings.template_id, settings.interval_unit)


def apply_plans(
    write: Write, plans: Mapping[Asset, Sequence[PlannedSchedule]], *, can_postpone_overdue: bool = True
) -> None:
    """Store each plan, primary first, and delete the schedules that it omits."""
    for plan in plans.values():
        validate_schedule_list([item.settings for item in plan])
    new_bases = [
        (asset, item.settings.template_id)
        for asset, plan in plans.items()
        for item in plan
        if not (item.stored and has_same_basis(item.stored, item.settings))
    ]
    validate_templates_not_archived(template_id for _, template_id in new_bases)
    recorded_passes = find_last_passes(new_bases)
    prefetch_related_objects(list(plans), "site")

    rows_by_asset: dict[Asset, list[Schedule]] = {asset: [] for asset in plans}
    new_rows, updates = [], {}
    for asset, plan in plans.items():
        for item in plan:
            last_pass = choose_last_pass(item, recorded_passes.get((asset.id, item.settings.template_id)))
            if row := item.stored:
                updates[row] = schedules.build_edited_values(
                    row, item.settings, last_pass, now=write.now, can_postpone_overdue=can_postpone_overdue
                )
            else:
                row = schedules.build_schedule(asset, item.settings, last_pass, now=write.now)
                row.id = item.new_id or row.id
                new_rows.append(row)
            rows_by_asset[asset].append(row)
    write.update_rows(updates.items())
    write.create_rows(new_rows, action="added")
    keep_only_schedules(write, rows_by_asset)


def choose_last_pass(item: PlannedSchedule, recorded_pass: Pass | None) -> Pass | None:
    """`recorded_pass` is the last inspection that passed with the planned template, if it was looked up."""
    stored, settings = item.stored, item.settings
    stored_pass = None
    if stored and stored.last_passed_at and stored.template_id == settings.template_id:
        stored_pass = Pass(stored.last_passed_at, meter_reading=stored.last_passed_reading)
    if stored and has_same_basis(stored, settings):
        return stored_pass
    if settings.interval_unit == IntervalUnit.METER:
        # Without its reading, nothing says how far the meter has run since an earlier pass.
        return recorded_pass if recorded_pass and recorded_pass.meter_reading is not None else None
    if settings.interval_unit == IntervalUnit.SHIFT and recorded_pass:
        # No other pass has the end of its author's shift.
        return recorded_pass
    imported_pass = schedules.get_imported_pass(stored.asset) if stored and stored.is_primary else None
    passes = filter(None, [recorded_pass, stored_pass, imported_pass])
    return max(passes, key=lambda last_pass: last_pass.passed_at, default=None)


def keep_only_schedules(write: Write, rows_by_asset: Mapping[Asset, Sequence[Schedule]]) -> None:
    """Delete the other schedules of each asset, and store the summaries of these in their order."""
    kept_ids = {str(row.id) for rows in rows_by_asset.values() for row in rows}
    stored_ids = {summary["id"] for asset in rows_by_asset for summary in asset.schedule_summaries}
    write.delete_rows(list(Schedule.unscoped.filter(pk__in=stored_ids - kept_ids).select_related("asset")))
    facts_by_asset = {
        asset: AssetFacts(schedule_summaries=[schedules.summarise_schedule(row) for row in rows])
        for asset, rows in rows_by_asset.items()
    }
    store_asset_facts(write, facts_by_asset)
