from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.assets.models import Asset
from kitproof.assets.sightings import SightingSource, record_sighting
from kitproof.assets.status import register_history
from kitproof.assignments.models import Assignment
from kitproof.assignments.recurring import reconcile_assignments
from kitproof.checklists.models import Template
from kitproof.checklists.selectors import get_template_version
from kitproof.core.errors import ConflictError, RequestError
from kitproof.core.models import RecordFlag
from kitproof.inspections.answers import match_answers
from kitproof.inspections.flags import compute_inspection_flags
from kitproof.inspections.geofence import Position, compute_distance_m, is_location_verified
from kitproof.inspections.meter_readings import accept_reading, assess_reading, record_reading
from kitproof.inspections.models import Inspection
from kitproof.inspections.passes import get_pass_time, is_awaiting_acceptance
from kitproof.inspections.results import AnsweredItem, compute_result
from kitproof.inspections.scheduling import (
    add_review_to_summary,
    credit_inspection,
    update_inspection_summary,
)
from kitproof.inventory.placements import find_asset_site
from kitproof.issues.services import derive_blocking_issue_id
from kitproof.media.models import MediaKind
from kitproof.media.services import link_media
from kitproof.shifts.selectors import find_shift_end
from kitproof.workflows.inspection_issues import open_blocking_issue, plan_item_issues, record_item_issues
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
    answered_version = get_template_version(template, template_version)
    answered_items = match_answers(answered_version.items, answers)
    with begin_write(actor) as write:
        asset = write.reload_row(asset)
        checked_at = min(submitted_at, write.now) if recorded_offline else write.now
        site = find_asset_site(asset, at=checked_at)
        inspection = Inspection(
            id=client_id,
            organisation_id=actor.organisation_id,
            author=actor,
            asset=asset,
            site=site,
            assignment=write.reload_row(assignment) if assignment else None,
            template=template,
            template_version=template_version,
            answers=[answered.answer for answered in answered_items],
            photo_keys=list(photo_keys),
            location_verified=is_location_verified(position, site),
            location_reason=location_reason,
            result=compute_result(answered_items),
            ai_condition=ai_condition,
            assessed_item_count=sum(answered.is_assessed for answered in answered_items),
            failed_item_labels=[answered.item["label"] for answered in answered_items if answered.is_failed],
            started_at=started_at,
            submitted_at=submitted_at,
            received_at=write.now,
            checked_at=checked_at,
            recorded_offline=recorded_offline,
        )
        if position:
            inspection.lat = position.lat
            inspection.lng = position.lng
            inspection.accuracy_m = position.accuracy_m
            inspection.distance_m = compute_distance_m(position, site)
        inspection.flags = compute_inspection_flags(inspection, answered_items)
        inspection.shift_end_at = find_shift_end(actor, get_pass_time(inspection))
        assess_reading(inspection, answered_items)
        inspection.blocking_issue_id = (
            derive_blocking_issue_id(inspection.id) if inspection.is_blocking else None
        )
        inspection.item_issues = plan_item_issues(inspection, answered_items)
        store_inspection(write, inspection, answered_items, template_name=answered_version.name)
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
    record_sighting(
        write,
        [inspection.asset],
        source=SightingSource.INSPECTION,
        seen_at=inspection.checked_at,
        site_id=inspection.site_id if inspection.location_verified else None,
    )
    update_inspection_summary(write, inspection, template_name=template_name)
    record_reading(write, inspection)
    credit_inspection(write, inspection)
    if inspection.blocking_issue_id:
        open_blocking_issue(write, inspection, answered_items, inspection.blocking_issue_id)
    else:
        reconcile_assignments(write, [inspection.asset], is_routine=True)
    record_item_issues(write, inspection, answered_items)


def review_inspection(*, actor: User, inspection: Inspection, is_rejected: bool = False) -> Inspection:
    """The first review decides whether an inspection that awaits acceptance counts."""
    with begin_write(actor) as write:
        inspection = write.reload_row(inspection)
        was_awaiting_acceptance = is_awaiting_acceptance(inspection)
        if is_rejected and not (was_awaiting_acceptance or inspection.is_rejected):
            message = f"Inspection {inspection.id} is not awaiting acceptance, so it cannot be rejected."
            raise ConflictError("inspection_not_rejectable", message)
        if inspection.needs_review:
            write.update_row(
                inspection,
                action="reviewed",
                reviewed_at=write.now,
                reviewed_by=actor,
                reviewed_flags=inspection.flags,
                is_rejected=inspection.is_rejected or is_rejected,
            )
        if was_awaiting_acceptance:
            add_review_to_summary(write, inspection)
        if was_awaiting_acceptance and not is_rejected:
            credit_inspection(write, inspection)
            reconcile_assignments(write, [inspection.asset], is_routine=True)
    return inspection


def accept_inspection_reading(*, actor: User, inspection: Inspection, acceptance: str) -> Inspection:
    with begin_write(actor) as write:
        inspection = write.reload_row(inspection)
        accept_reading(write, inspection, acceptance)
        reconcile_assignments(write, [inspection.asset], is_routine=True)
    return inspection


def validate_online_pass(inspection: Inspection) -> None:
    """These rules apply only while the user can correct the record. Otherwise it is stored and flagged."""
    if inspection.asset.archived_at:
        raise ConflictError("asset_archived", f"Asset {inspection.asset_id} is archived.")
    if RecordFlag.NOTHING_INSPECTED in inspection.flags:
        message = "answers has the value na for every pass_fail and number item."
        raise RequestError("nothing_inspected", message, field_name="answers")
    if not (inspection.location_verified or inspection.location_reason):
        message = "locationReason is required when the location is not verified."
        raise RequestError("location_reason_required", message, field_name="locationReason")
