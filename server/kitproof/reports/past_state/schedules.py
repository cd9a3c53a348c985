from datetime import datetime

from django.db.models import QuerySet

from kitproof.assets.deadlines import Deadline, Pass, compute_first_deadline
from kitproof.assets.models import Asset, DueReason, Schedule
from kitproof.assets.schedules import get_imported_pass
from kitproof.audit_chain.selectors import get_chain_entries
from kitproof.core.times import get_end_of_next_day
from kitproof.inspections.models import Inspection
from kitproof.inspections.passes import COUNTS_AS_PASS, get_pass
from kitproof.reports.past_state.rewinding import load_past_rows


def load_past_schedules(asset: Asset, inspections: QuerySet[Inspection], *, at: datetime) -> list[Schedule]:
    """Return them primary first. `asset` is in its state at `at`, and `inspections` were made by then."""
    later_entries = get_chain_entries(asset.organisation_id).filter(
        asset_id=asset.id, entity=Schedule.entity_name, at__gt=at
    )
    schedule_ids = {
        *asset.schedules.values_list("id", flat=True),
        *later_entries.values_list("entity_id", flat=True),
    }
    schedules = load_past_rows(Schedule, asset.organisation_id, schedule_ids, at=at).values()
    for schedule in schedules:
        schedule.asset = asset
        passes = inspections.filter(COUNTS_AS_PASS, template_id=schedule.template_id)
        reconcile_schedule(schedule, passes.order_by("checked_at").last(), at=at)
    return sorted(schedules, key=lambda schedule: (not schedule.is_primary, schedule.template.name))


def reconcile_schedule(schedule: Schedule, last_inspection: Inspection | None, *, at: datetime) -> None:
    """Correct what audit entries cannot give: a pass that arrived late, or a state before version 1.2.0."""
    passed_at = schedule.last_passed_at
    if passed_at and passed_at > at:
        imported_pass = get_imported_pass(schedule.asset)
        earlier_import = imported_pass if imported_pass and imported_pass.passed_at <= at else None
        apply_pass(schedule, get_pass(last_inspection) if last_inspection else earlier_import)
    elif last_inspection and last_inspection.received_at > at:
        late_pass = get_pass(last_inspection)
        if passed_at is None or late_pass.passed_at > passed_at:
            apply_pass(schedule, late_pass)


def apply_pass(schedule: Schedule, last_pass: Pass | None) -> None:
    asset = schedule.asset
    deadline = compute_first_deadline(asset, schedule, last_pass, now=asset.created_at)
    repaired_at = asset.returned_to_service_at if schedule.is_primary else None
    if repaired_at and (last_pass is None or last_pass.passed_at < repaired_at):
        deadline = Deadline(get_end_of_next_day(repaired_at, asset.site.time_zone), DueReason.REINSPECTION)
    schedule.last_passed_at = last_pass.passed_at if last_pass else None
    schedule.next_due_at, schedule.due_reason = deadline
