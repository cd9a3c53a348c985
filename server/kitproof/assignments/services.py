from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4, uuid5

from kitproof.accounts.models import User
from kitproof.accounts.users import check_can_sign_in
from kitproof.assets.models import Asset
from kitproof.assets.schedules import move_due_time
from kitproof.assignments import lifecycle, messages
from kitproof.assignments.models import Assignment
from kitproof.assignments.selectors import Assignee, get_active_member_ids, get_assignee, get_open_assignments
from kitproof.assignments.summaries import refresh_one_off_summaries
from kitproof.checklists.models import Template
from kitproof.checklists.services import validate_templates_not_archived
from kitproof.core.errors import ConflictError, NotFoundError
from kitproof.writes.transaction import Write, begin_write


def create_assignment(
    *,
    actor: User,
    template: Template,
    asset_id: UUID,
    assignee: Assignee,
    due_at: datetime,
    client_id: UUID | None = None,
) -> Assignment:
    with begin_write(actor) as write:
        [assignment] = assign_assets(
            write, {client_id or uuid4(): asset_id}, template=template, assignee=assignee, due_at=due_at
        )
    return assignment


def create_assignments(
    *,
    actor: User,
    template: Template,
    asset_ids: Sequence[UUID],
    assignee: Assignee,
    due_at: datetime,
    client_id: UUID | None = None,
    replaced_client_ids: Sequence[UUID] = (),
) -> list[Assignment]:
    """Create one assignment for each asset, or none if any is refused, and return the new ones.

    Each id derives from `client_id` and the asset's id, so a repeated request creates nothing.
    """
    namespace = client_id or uuid4()
    asset_ids_by_id = {derive_assignment_id(namespace, asset_id): asset_id for asset_id in asset_ids}
    with begin_write(actor) as write:
        assignments = Assignment.get_organisation_rows(write.organisation_id)
        for stored_id in assignments.filter(pk__in=list(asset_ids_by_id)).values_list("id", flat=True):
            del asset_ids_by_id[stored_id]
        if not asset_ids_by_id:
            return []
        if replaced_client_ids:
            cancel_replaced_assignments(write, replaced_client_ids)
        return assign_assets(write, asset_ids_by_id, template=template, assignee=assignee, due_at=due_at)


def derive_assignment_id(client_id: UUID, asset_id: UUID) -> UUID:
    return uuid5(client_id, str(asset_id))


def cancel_replaced_assignments(write: Write, replaced_client_ids: Sequence[UUID]) -> None:
    one_off_assignments = get_open_assignments(write.organisation_id).filter(is_recurring=False)
    replaced_ids = [
        assignment_id
        for assignment_id, asset_id in one_off_assignments.values_list("id", "asset_id")
        if any(
            assignment_id == derive_assignment_id(client_id, asset_id) for client_id in replaced_client_ids
        )
    ]
    replaced_assignments = one_off_assignments.filter(pk__in=replaced_ids).prefetch_related("asset")
    lifecycle.cancel_assignments(write, list(replaced_assignments))


def assign_assets(
    write: Write,
    asset_ids_by_id: dict[UUID, UUID],
    *,
    template: Template,
    assignee: Assignee,
    due_at: datetime,
) -> list[Assignment]:
    """`asset_ids_by_id` maps the id of each new assignment to the id of its asset."""
    template = write.reload_row(template)
    validate_templates_not_archived([template.id])
    validate_assignee(write, assignee)
    assets_by_id = load_assignable_assets(write, list(asset_ids_by_id.values()))
    assets_by_assignment_id = {
        assignment_id: assets_by_id[asset_id] for assignment_id, asset_id in asset_ids_by_id.items()
    }
    return insert_assignments(
        write, assets_by_assignment_id, template=template, assignee=assignee, due_at=due_at
    )


def insert_assignments(
    write: Write,
    assets_by_assignment_id: dict[UUID, Asset],
    *,
    template: Template,
    assignee: Assignee,
    due_at: datetime,
) -> list[Assignment]:
    """Store and announce one-off assignments of assets that were read under the lock. Nothing is refused."""
    assignments = [
        Assignment(
            id=assignment_id,
            organisation_id=write.organisation_id,
            asset=asset,
            site_id=asset.site_id,
            template=template,
            template_version=template.version,
            assignee_user_id=assignee.user_id,
            team_id=assignee.team_id,
            is_manually_assigned=True,
            due_at=due_at,
            remind_at=lifecycle.compute_remind_at(due_at, write.now),
            created_at=write.now,
        )
        for assignment_id, asset in assets_by_assignment_id.items()
    ]
    write.create_rows(assignments)
    refresh_one_off_summaries(write, assignments)
    messages.notify_assignees(write, assignments, messages.ASSIGNED)
    return assignments


def update_assignment(
    *, actor: User, assignment: Assignment, assignee: Assignee | None = None, due_at: datetime | None = None
) -> Assignment:
    """Reassign or reschedule. Rescheduling a recurring assignment moves its schedule's due time too."""
    with begin_write(actor) as write:
        assignment = reload_open_assignment(write, assignment)
        rescheduled = lifecycle.change_due_times(write, {assignment: due_at or assignment.due_at})
        if rescheduled and assignment.schedule_id:
            move_due_time(write, assignment.asset.schedules.get(pk=assignment.schedule_id), assignment.due_at)
        reassigned = assign_manually(write, [assignment], assignee) if assignee else []
        if not reassigned:
            messages.notify_assignees(write, rescheduled, messages.RESCHEDULED)
    return assignment


def reassign_user_assignments(*, actor: User, from_user: User, assignee: Assignee) -> list[Assignment]:
    with begin_write(actor) as write:
        assignments = get_open_assignments(write.organisation_id).filter(assignee_user=from_user)
        return assign_manually(write, list(assignments), assignee)


def assign_unassigned_assignments(
    *, actor: User, assignment_ids: Sequence[UUID], assignee: Assignee
) -> list[Assignment]:
    """An assignment of a team that has no active member counts as unassigned."""
    with begin_write(actor) as write:
        assignments = Assignment.get_organisation_rows(write.organisation_id).in_bulk(assignment_ids)
        if unknown_ids := set(assignment_ids) - assignments.keys():
            raise NotFoundError("not_found", f"No assignment has the id {min(unknown_ids)}.")
        member_ids = get_active_member_ids(
            write.organisation_id, set(map(get_assignee, assignments.values()))
        )
        unassigned_assignments = [
            assignment
            for assignment in assignments.values()
            if assignment.is_open and get_assignee(assignment) not in member_ids
        ]
        return assign_manually(write, unassigned_assignments, assignee)


def cancel_assignment(*, actor: User, assignment: Assignment) -> Assignment:
    with begin_write(actor) as write:
        assignment = reload_open_assignment(write, assignment)
        if assignment.is_recurring:
            message = f"Assignment {assignment.id} is recurring: reschedule it or change its schedule."
            raise ConflictError("assignment_recurring", message)
        lifecycle.cancel_assignments(write, [assignment])
    return assignment


def assign_manually(write: Write, assignments: Sequence[Assignment], assignee: Assignee) -> list[Assignment]:
    validate_assignee(write, assignee)
    reassigned = lifecycle.change_assignees(write, dict.fromkeys(assignments, assignee))
    write.update_rows((assignment, {"is_manually_assigned": True}) for assignment in reassigned)
    messages.notify_assignees(write, reassigned, messages.ASSIGNED)
    return reassigned


def load_assignable_assets(write: Write, asset_ids: Sequence[UUID]) -> dict[UUID, Asset]:
    assets_by_id = (
        Asset.get_organisation_rows(write.organisation_id).filter(deleted_at=None).in_bulk(asset_ids)
    )
    for asset_id in asset_ids:
        if asset_id not in assets_by_id:
            raise NotFoundError("not_found", f"No asset has the id {asset_id}.")
        if assets_by_id[asset_id].archived_at:
            raise ConflictError("asset_archived", f"Asset {asset_id} is archived.")
    return assets_by_id


def validate_assignee(write: Write, assignee: Assignee) -> None:
    if assignee.user_id is None:
        return
    user = User.get_organisation_rows(write.organisation_id).get(pk=assignee.user_id)
    check_can_sign_in(user, field_name="assigneeUserId")
    if not user.is_active:
        message = f"User {assignee.user_id} is deactivated."
        raise ConflictError("assignee_inactive", message, field_name="assigneeUserId")


def reload_open_assignment(write: Write, assignment: Assignment) -> Assignment:
    assignment = write.reload_row(assignment)
    if not assignment.is_open:
        raise ConflictError("assignment_closed", f"Assignment {assignment.id} is {assignment.status}.")
    return assignment
