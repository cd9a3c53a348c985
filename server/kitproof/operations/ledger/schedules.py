"""Without these kinds, an asset would be in date by the backup's schedules although a newer one is due."""

from dataclasses import replace

from django.db.models import Exists, OuterRef, Q

from kitproof.accounts.models import Team
from kitproof.assets.models import Asset, DueReason, Schedule
from kitproof.assets.schedule_settings import MAX_SCHEDULE_COUNT, ScheduleSettings
from kitproof.assets.schedules import move_due_time
from kitproof.assignments.recurring import reconcile_assignments
from kitproof.checklists.models import Template
from kitproof.checklists.services import build_template_version
from kitproof.operations.ledger.base import LedgerKind, ReplayFailure
from kitproof.workflows.schedules import PlannedSchedule, apply_plans, load_plans
from kitproof.writes.transaction import Write


def replay_template(write: Write, recorded: Template, restored: Template | None) -> None:
    if restored:
        write.update_row(restored, action="restored", archived_at=None)
    else:
        write.create_row(recorded)
        write.create_row(build_template_version(recorded, author=None))


def replay_schedule(write: Write, recorded: Schedule, restored: Schedule | None) -> ReplayFailure | None:
    settings = build_settings(recorded)
    if restored and build_settings(restored) == settings:
        return None
    asset = Asset.unscoped.filter(pk=recorded.asset_id).first()
    if asset is None:
        return None
    if recorded.team_id and Team.unscoped.filter(pk=recorded.team_id).exists():
        settings = replace(settings, team_id=recorded.team_id)
    plan = load_plans([asset])[asset]
    if stored := restored or find_equivalent_schedule(asset, recorded):
        plan = [PlannedSchedule(settings, item.stored) if item.stored == stored else item for item in plan]
    else:
        plan.append(PlannedSchedule(settings, new_id=recorded.id))
    if len(plan) > MAX_SCHEDULE_COUNT:
        return ReplayFailure(f"Asset {asset.asset_tag} has {MAX_SCHEDULE_COUNT} schedules, so one was lost.")
    apply_plans(write, {asset: plan}, can_postpone_overdue=False)
    reconcile_assignments(write, [asset])
    return None


def build_settings(schedule: Schedule) -> ScheduleSettings:
    """Return the settings without the team, which restricts nothing and may be newer than the backup."""
    return ScheduleSettings(
        schedule.template_id, schedule.interval_count, schedule.interval_unit, schedule.is_use_based
    )


def find_equivalent_schedule(asset: Asset, recorded: Schedule) -> Schedule | None:
    """The schedules of an asset that the ledger added have new ids."""
    schedules = asset.schedules.filter(is_primary=recorded.is_primary)
    if recorded.is_primary:
        return schedules.get()
    return next((row for row in schedules if build_settings(row) == build_settings(recorded)), None)


def replay_due_time(write: Write, recorded: Schedule, restored: Schedule | None) -> None:
    due_at = recorded.next_due_at
    if restored and due_at and (restored.next_due_at is None or due_at < restored.next_due_at):
        move_due_time(write, restored, due_at)
        reconcile_assignments(write, [restored.asset])


SCHEDULED_TEMPLATE = LedgerKind(
    name="scheduled_template",
    model=Template,
    condition=Q(Exists(Schedule.unscoped.filter(template=OuterRef("pk"))), archived_at=None),
    field_names=["name", "version", "items", "needs_review"],
    replay_row=replay_template,
)

SCHEDULE = LedgerKind(
    name="schedule",
    model=Schedule,
    condition=Q(asset__archived_at=None, template__archived_at=None),
    field_names=[
        "asset_id",
        "is_primary",
        "template_id",
        "interval_count",
        "interval_unit",
        "is_use_based",
        "team_id",
    ],
    replay_row=replay_schedule,
)

MOVED_DUE_TIME = LedgerKind(
    name="moved_due_time",
    model=Schedule,
    condition=Q(due_reason=DueReason.RESCHEDULED),
    field_names=["next_due_at"],
    replay_row=replay_due_time,
)
