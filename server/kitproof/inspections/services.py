from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db.models import Q

from kitproof.accounts.models import User
from kitproof.assets.models import Asset
from kitproof.assets.status import record_condition, register_history
from kitproof.assignments.lifecycle import complete_assignments
from kitproof.assignments.models import Assignment
from kitproof.assignments.recurring import reconcile_assignments
from kitproof.assignments.selectors import get_open_assignments
from kitproof.checklists.models import Template
from kitproof.checklists.selectors import get_template_version
from kitproof.core.errors import ConflictError, RequestError
from kitproof.core.models import RecordFlag
from kitproof.core.times import DEVICE_CLOCK_TOLERANCE, is_device_clock_ahead
from kitproof.inspections.answers import match_answers
from kitproof.inspections.geofence import Position, compute_distance_m, is_location_verified
from kitproof.inspections.models import Inspection, InspectionResult
from kitproof.inspections.results import AnsweredItem, compute_result
from kitproof.issues.models import Severity
from kitproof.issues.services import UNSERVICEABLE_DESCRIPTION, UNSERVICEABLE_SCORE, open_issue
from kitproof.media.models import MediaKind
from kitproof.media.services import link_media
from kitproof.writes.transaction import Write, begin_write


def submit_inspection(
    *,
    actor: User,
    client_id: UUID,
    asset: Asset,
    template: Template,
    template_version: int,
    answers: list[dict[str, Any]],
    position: Position | None,
    ai_condition: dict[str, Any],
    started_at: datetime,
    submitted_at: datetime,
    assignment: Assignment | None = None,
    photo_keys: Sequence[UUID] = (),
    location_reason: str = "",
    recorded_offline: bool = False,
) -> Inspection:
    checklist = get_template_version(template, template_version)
    answered_items = match_answers(checklist.items, answers)
    with begin_write(actor) as write:
        asset = write.reload_row(asset)
        inspection = Inspection(
            id=client_id,
            organisation_id=actor.organisation_id,
            author=actor,
            asset=asset,
            site=asset.site,
            assignment=write.reload_row(assignment) if assignment else None,
            template=template,
            template_version=template_version,
            answers=[answered.answer for answered in answered_items],
            photo_keys=list(photo_keys),
            location_verified=is_location_verified(position, asset.site),
            location_reason=location_reason,
            result=compute_result(answered_items),
            ai_condition=ai_condition,
            assessed_item_count=sum(answered.is_assessed for answered in answered_items),
            failed_item_labels=[answered.item["label"] for answered in answered_items if answered.is_failed],
            started_at=started_at,
            submitted_at=submitted_at,
            received_at=write.now,
            checked_at=min(submitted_at, write.now),
            recorded_offline=recorded_offline,
        )
        if position:
            inspection.lat, inspection.lng, inspection.accuracy_m = (
                position.lat,
                position.lng,
                position.accuracy_m,
            )
            inspection.distance_m = compute_distance_m(position, asset.site)
        inspection.flags = compute_flags(inspection, answered_items)
        store_inspection(write, inspection, answered_items, template_name=checklist.name)
    return inspection


def store_inspection(
    write: Write, inspection: Inspection, answered_items: list[AnsweredItem], *, template_name: str
) -> None:
    if not (inspection.recorded_offline or is_blocking(inspection)):
        validate_online_pass(inspection)
    write.create_row(inspection, action="submitted")
    keys = [*inspection.photo_keys, *(key for answer in inspection.answers for key in answer["photoKeys"])]
    link_media(
        write, inspection, keys, author=inspection.author, kind=MediaKind.EVIDENCE, field_name="photoKeys"
    )
    register_history(write, inspection.asset)
    update_last_check(write, inspection, template_name)
    record_condition(
        write, inspection.asset, score=inspection.ai_condition["score"], assessed_at=inspection.checked_at
    )
    complete_assignments(
        write,
        find_satisfied_assignments(inspection),
        inspection_id=inspection.id,
        completed_by=inspection.author,
        completed_at=inspection.checked_at,
        template_version=inspection.template_version,
    )
    if is_blocking(inspection):
        open_blocking_issue(write, inspection, answered_items)
    else:
        reconcile_assignments(write, [inspection.asset], is_routine=True)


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


def review_inspection(*, actor: User, inspection: Inspection) -> Inspection:
    with begin_write(actor) as write:
        inspection = write.reload_row(inspection)
        if inspection.needs_review:
            write.update_row(
                inspection,
                action="reviewed",
                reviewed_at=write.now,
                reviewed_by=actor,
                reviewed_flags=inspection.flags,
            )
    return inspection


def is_blocking(inspection: Inspection) -> bool:
    return (
        inspection.result == InspectionResult.FAIL or inspection.ai_condition["score"] == UNSERVICEABLE_SCORE
    )


def validate_online_pass(inspection: Inspection) -> None:
    """These rules apply only while the user can correct the record. Otherwise it is stored and flagged."""
    if inspection.asset.archived_at:
        raise ConflictError("asset_archived", f"Asset {inspection.asset_id} is archived.")
    if not (inspection.location_verified or inspection.location_reason):
        message = "locationReason is required when the location is not verified."
        raise RequestError("location_reason_required", message, field_name="locationReason")


def compute_flags(inspection: Inspection, answered_items: list[AnsweredItem]) -> list[str]:
    assignment = inspection.assignment
    expected_version = (
        assignment.template_version if assignment and assignment.started_at else inspection.template.version
    )
    conditions = {
        RecordFlag.LOCATION_UNVERIFIED: not inspection.location_verified,
        RecordFlag.CRITICAL_ITEM_NOT_APPLICABLE: any(
            answered.item["critical"] and answered.is_not_applicable for answered in answered_items
        ),
        RecordFlag.DEVICE_CLOCK_AHEAD: is_device_clock_ahead(inspection.submitted_at, inspection.received_at),
        RecordFlag.ASSET_ARCHIVED: inspection.asset.archived_at is not None,
        RecordFlag.ASSIGNMENT_CLOSED: assignment is not None and not assignment.is_open,
        RecordFlag.TEMPLATE_OUTDATED: inspection.template_version < expected_version,
    }
    return [flag for flag, applies in conditions.items() if applies]


def update_last_check(write: Write, inspection: Inspection, template_name: str) -> None:
    """A record that arrives late never moves `last_check_at` or `next_due_at` backwards."""
    asset = inspection.asset
    if asset.last_check_at and inspection.checked_at < asset.last_check_at:
        return
    precedes_repair = (
        asset.returned_to_service_at is not None and inspection.checked_at < asset.returned_to_service_at
    )
    # A one-off check with another checklist does not stand in for the asset's recurring check.
    uses_other_template = inspection.template_id != asset.template_id
    keeps_due_date = is_blocking(inspection) or precedes_repair or uses_other_template
    write.update_row(
        asset,
        action="checked",
        last_check_at=inspection.checked_at,
        next_due_at=asset.next_due_at
        if keeps_due_date
        else inspection.checked_at + timedelta(days=asset.interval_days),
        last_check={
            "inspectionId": str(inspection.id),
            "userId": str(inspection.author_id),
            "templateName": template_name,
            "result": inspection.result,
            "locationVerified": inspection.location_verified,
        },
    )


def open_blocking_issue(write: Write, inspection: Inspection, answered_items: list[AnsweredItem]) -> None:
    failed_items = [answered for answered in answered_items if answered.fails_inspection]
    description = "\n".join(f"{failed.answer['note']} ({failed.item['label']})" for failed in failed_items)
    photo_keys = [UUID(key) for failed in failed_items for key in failed.answer["photoKeys"]]
    open_issue(
        write,
        asset=inspection.asset,
        author=inspection.author,
        inspection=inspection,
        severity=Severity.CRITICAL,
        description=description or UNSERVICEABLE_DESCRIPTION,
        photo_keys=list(dict.fromkeys(photo_keys or inspection.photo_keys)),
        reported_at=inspection.checked_at,
        recorded_offline=inspection.recorded_offline,
    )
