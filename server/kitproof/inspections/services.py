from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.assets.flags import compute_record_flags
from kitproof.assets.models import Asset
from kitproof.assets.status import record_condition, register_history
from kitproof.assignments.models import Assignment
from kitproof.assignments.recurring import reconcile_assignments
from kitproof.checklists.models import Template
from kitproof.checklists.selectors import get_template_version
from kitproof.core.errors import ConflictError, RequestError
from kitproof.core.models import RecordFlag
from kitproof.inspections.answers import match_answers
from kitproof.inspections.geofence import Position, compute_distance_m, is_location_verified
from kitproof.inspections.models import Inspection
from kitproof.inspections.results import AnsweredItem, compute_result
from kitproof.inspections.scheduling import update_schedule
from kitproof.issues.models import Severity
from kitproof.issues.services import UNSERVICEABLE_DESCRIPTION, open_issue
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
            inspection.lat = position.lat
            inspection.lng = position.lng
            inspection.accuracy_m = position.accuracy_m
            inspection.distance_m = compute_distance_m(position, asset.site)
        inspection.flags = compute_inspection_flags(inspection, answered_items)
        store_inspection(write, inspection, answered_items, template_name=checklist.name)
    return inspection


def store_inspection(
    write: Write, inspection: Inspection, answered_items: list[AnsweredItem], *, template_name: str
) -> None:
    if not (inspection.recorded_offline or inspection.is_blocking):
        validate_online_pass(inspection)
    write.create_row(inspection, action="submitted")
    keys = [*inspection.photo_keys, *(key for answer in inspection.answers for key in answer["photoKeys"])]
    link_media(
        write, inspection, keys, author=inspection.author, kind=MediaKind.EVIDENCE, field_name="photoKeys"
    )
    register_history(write, inspection.asset)
    update_schedule(write, inspection, template_name=template_name)
    record_condition(
        write, inspection.asset, score=inspection.ai_condition["score"], assessed_at=inspection.checked_at
    )
    if inspection.is_blocking:
        open_blocking_issue(write, inspection, answered_items)
    else:
        reconcile_assignments(write, [inspection.asset], is_routine=True)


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


def validate_online_pass(inspection: Inspection) -> None:
    """These rules apply only while the user can correct the record. Otherwise it is stored and flagged."""
    if inspection.asset.archived_at:
        raise ConflictError("asset_archived", f"Asset {inspection.asset_id} is archived.")
    if not (inspection.location_verified or inspection.location_reason):
        message = "locationReason is required when the location is not verified."
        raise RequestError("location_reason_required", message, field_name="locationReason")


def compute_inspection_flags(inspection: Inspection, answered_items: list[AnsweredItem]) -> list[str]:
    assignment = inspection.assignment
    expected_version = (
        assignment.template_version if assignment and assignment.started_at else inspection.template.version
    )
    conditions = {
        RecordFlag.LOCATION_UNVERIFIED: not inspection.location_verified,
        RecordFlag.CRITICAL_ITEM_NOT_APPLICABLE: any(
            answered.item["critical"] and answered.is_not_applicable for answered in answered_items
        ),
        RecordFlag.ASSIGNMENT_CLOSED: assignment is not None and not assignment.is_open,
        RecordFlag.TEMPLATE_OUTDATED: inspection.template_version < expected_version,
    }
    record_flags = compute_record_flags(
        inspection.asset, device_time=inspection.submitted_at, received_at=inspection.received_at
    )
    return [*(flag for flag, applies in conditions.items() if applies), *record_flags]


def open_blocking_issue(write: Write, inspection: Inspection, answered_items: list[AnsweredItem]) -> None:
    failed_items = [answered for answered in answered_items if answered.fails_inspection]
    description = "\n".join(
        f"{failed.answer['note']} (failed: {failed.item['label']})" for failed in failed_items
    )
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
