"""The effects of a stored inspection on its asset, schedules and assignments."""

from kitproof.assets.models import Schedule
from kitproof.assets.schedules import renew_schedules
from kitproof.assets.status import record_condition
from kitproof.assignments.lifecycle import complete_assignments
from kitproof.assignments.models import Assignment
from kitproof.assignments.selectors import load_open_assignments
from kitproof.core.models import RecordFlag
from kitproof.core.times import format_iso_instant, get_local_date
from kitproof.inspections.models import Inspection
from kitproof.inspections.passes import counts_as_pass, counts_as_performed, get_pass, get_pass_time
from kitproof.writes.transaction import Write


def update_inspection_summary(write: Write, inspection: Inspection, *, template_name: str) -> None:
    """Copy `inspection` to its asset, unless it inspected nothing or a later one is already there."""
    if RecordFlag.NOTHING_INSPECTED in inspection.flags:
        return
    asset, score = inspection.asset, inspection.ai_condition["score"]
    if asset.last_check_at is None or inspection.checked_at >= asset.last_check_at:
        summary = {
            "inspectionId": str(inspection.id),
            "userId": str(inspection.author_id),
            "templateName": template_name,
            "result": inspection.result,
            "locationVerified": inspection.location_verified,
            "conditionScore": score,
            "failedItemLabels": inspection.failed_item_labels,
            "flags": inspection.flags,
        }
        write.update_row(asset, action="checked", last_check_at=inspection.checked_at, last_check=summary)
    record_condition(write, asset, score=score, assessed_at=inspection.checked_at)


def add_review_to_summary(write: Write, inspection: Inspection) -> None:
    """Call when `inspection` is accepted or rejected. Offline, a device has only its asset's summary."""
    asset = inspection.asset
    if asset.last_check and asset.last_check["inspectionId"] == str(inspection.id):
        review = {"reviewedAt": format_iso_instant(write.now), "isRejected": inspection.is_rejected}
        write.update_row(asset, last_check=asset.last_check | review)


def credit_inspection(write: Write, inspection: Inspection) -> None:
    """Renew the schedules and complete the assignments that `inspection` satisfies."""
    if not counts_as_performed(inspection):
        return
    renewed_schedules = find_renewed_schedules(inspection)
    renew_schedules(write, dict.fromkeys(renewed_schedules, get_pass(inspection)))
    renewed_ids = {schedule.id for schedule in renewed_schedules}
    satisfied_assignments = [
        assignment
        for assignment in load_open_assignments([inspection.asset])
        if satisfies_assignment(
            inspection, assignment, has_renewed_schedule=assignment.schedule_id in renewed_ids
        )
    ]
    complete_assignments(
        write,
        satisfied_assignments,
        inspection_id=inspection.id,
        completed_by=inspection.author,
        completed_at=inspection.checked_at,
        template_version=inspection.template_version,
    )


def find_renewed_schedules(inspection: Inspection) -> list[Schedule]:
    """A record that arrives after a later pass renews nothing."""
    if not counts_as_pass(inspection):
        return []
    schedules = inspection.asset.schedules.filter(template_id=inspection.template_id)
    return list(schedules.exclude(last_passed_at__gt=inspection.checked_at))


def satisfies_assignment(
    inspection: Inspection, assignment: Assignment, *, has_renewed_schedule: bool
) -> bool:
    is_named = assignment.id == inspection.assignment_id
    had_been_created = is_named or assignment.created_at <= inspection.checked_at
    if assignment.template_id != inspection.template_id or not had_been_created:
        return False
    if assignment.is_recurring:
        return has_renewed_schedule or inspection.is_blocking
    time_zone = inspection.asset.site.time_zone
    due_date = get_local_date(assignment.due_at, time_zone)
    return is_named or get_local_date(get_pass_time(inspection), time_zone) >= due_date
