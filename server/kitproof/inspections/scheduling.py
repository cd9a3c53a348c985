"""The effects of a stored inspection on its asset's check dates and assignments."""

from datetime import datetime, timedelta
from typing import Any

from django.db.models import Q

from kitproof.assignments.lifecycle import complete_assignments
from kitproof.assignments.models import Assignment
from kitproof.assignments.selectors import get_open_assignments
from kitproof.core.times import DEVICE_CLOCK_TOLERANCE
from kitproof.inspections.models import Inspection
from kitproof.writes.transaction import Write


def update_schedule(write: Write, inspection: Inspection, *, template_name: str) -> None:
    assignments = find_satisfied_assignments(inspection)
    changes: dict[str, Any] = {"next_due_at": compute_next_due_at(inspection, assignments)}
    if is_latest_check(inspection):
        changes["last_check_at"] = inspection.checked_at
        changes["last_check"] = {
            "inspectionId": str(inspection.id),
            "userId": str(inspection.author_id),
            "templateName": template_name,
            "result": inspection.result,
            "locationVerified": inspection.location_verified,
            "conditionScore": inspection.ai_condition["score"],
        }
    write.update_row(inspection.asset, action="checked", **changes)
    complete_assignments(
        write,
        assignments,
        inspection_id=inspection.id,
        completed_by=inspection.author,
        completed_at=inspection.checked_at,
        template_version=inspection.template_version,
    )


def find_satisfied_assignments(inspection: Inspection) -> list[Assignment]:
    """Return the open assignments of the asset and template that existed when the check was made."""
    clock_tolerance = timedelta() if inspection.recorded_offline else DEVICE_CLOCK_TOLERANCE
    return list(
        get_open_assignments(inspection.organisation_id).filter(
            Q(created_at__lte=inspection.checked_at + clock_tolerance) | Q(pk=inspection.assignment_id),
            asset=inspection.asset,
            template=inspection.template,
        )
    )


def is_latest_check(inspection: Inspection) -> bool:
    last_check_at = inspection.asset.last_check_at
    return last_check_at is None or inspection.checked_at >= last_check_at


def compute_next_due_at(inspection: Inspection, satisfied_assignments: list[Assignment]) -> datetime:
    asset = inspection.asset
    precedes_repair = asset.returned_to_service_at and inspection.checked_at < asset.returned_to_service_at
    # A one-off check with another template does not replace the asset's recurring check.
    uses_other_template = inspection.template_id != asset.template_id
    if inspection.is_blocking or precedes_repair or uses_other_template:
        return asset.next_due_at
    interval_end = inspection.checked_at + timedelta(days=asset.interval_days)
    if is_latest_check(inspection):
        return interval_end
    # A late record counts if the recurring check is still open, but never moves the date backwards.
    completes_recurring_check = any(assignment.is_recurring for assignment in satisfied_assignments)
    return max(asset.next_due_at, interval_end) if completes_recurring_check else asset.next_due_at
