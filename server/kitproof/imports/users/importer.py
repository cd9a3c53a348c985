from collections.abc import Iterable
from functools import partial
from typing import Any

from kitproof.accounts.models import Team
from kitproof.accounts.users import invite_users, translate_email_conflict
from kitproof.core.roles import Role
from kitproof.imports.models import ImportKind
from kitproof.imports.plans import (
    Action,
    Importer,
    ImportOptions,
    Plan,
    UnappliedReason,
    get_rows_with_action,
)
from kitproof.imports.progress import ImportStage
from kitproof.imports.results import build_record
from kitproof.imports.rows import Row
from kitproof.imports.users.fields import list_user_fields
from kitproof.imports.users.matching import match_users
from kitproof.imports.users.planning import PlannedUser, UserPlanner
from kitproof.imports.users.rows import UserRowReader
from kitproof.qualifications.models import QualificationType
from kitproof.sync.events import revalidate_sockets
from kitproof.writes.transaction import Write


def build_user_importer(*, allow_promotions: bool = False) -> Importer[PlannedUser]:
    return Importer(
        kind=ImportKind.USERS,
        list_fields=list_user_fields,
        build_plan=partial(build_user_plan, allow_promotions=allow_promotions),
        apply_plan=apply_user_plan,
        describe_plan=describe_user_plan,
    )


def build_user_plan(
    rows: Iterable[Row], options: ImportOptions, *, allow_promotions: bool
) -> list[PlannedUser]:
    user_rows = list(filter(None, map(UserRowReader(options).read_row, rows)))
    planner = UserPlanner(options.actor, allow_promotions=allow_promotions)
    return [planner.plan_user(match) for match in match_users(options.actor.organisation_id, user_rows)]


def list_new_teams(items: list[PlannedUser]) -> list[Team]:
    return list(dict.fromkeys(team for item in items for team in item.new_teams))


def list_new_types(items: list[PlannedUser]) -> list[QualificationType]:
    return list(dict.fromkeys(row for item in items for row in item.new_qualification_types))


def apply_user_plan(write: Write, plan: list[PlannedUser], options: ImportOptions) -> None:
    write.create_rows(list_new_teams(plan), action="imported")
    write.create_rows(list_new_types(plan), action="imported")
    changed_items = [item for item in plan if item.action != Action.KEEP]
    for items in options.progress.track_batches(ImportStage.SAVING, changed_items, len(changed_items)):
        store_users(write, items)
        write.create_rows([row for item in items for row in item.qualifications], action="imported")


def store_users(write: Write, items: list[PlannedUser]) -> None:
    new_users = [build_record(item) for item in get_rows_with_action(items, Action.CREATE)]
    updates = get_rows_with_action(items, Action.UPDATE)
    with translate_email_conflict():
        write.create_rows(new_users, action="imported")
        write.update_rows((item.record, item.changes) for item in updates)
    former_borrowers = [item.record for item in updates if item.is_invited]
    invite_users(write, [user for user in new_users if user.can_sign_in] + former_borrowers)
    revalidate_sockets(
        write.organisation_id,
        *(item.record.id for item in updates if item.changes.keys() & {"role", "team_ids"}),
    )


def describe_user_plan(plan: Plan[PlannedUser], options: ImportOptions) -> dict[str, Any]:
    items = plan.valid_items if plan.is_accepted else []
    reasons = [difference.unapplied_reason for item in items for difference in item.differences]
    return {
        "invitation_count": sum(item.is_invited for item in items),
        "new_borrower_count": sum(
            not item.can_sign_in for item in get_rows_with_action(items, Action.CREATE)
        ),
        "withheld_promotion_count": reasons.count(UnappliedReason.PROMOTION_NOT_ALLOWED),
        "elevated_users": [
            build_record(item) for item in items if item.changes.get("role", Role.STAFF) != Role.STAFF
        ],
        "namesake_names": [item.record.name for item in items if item.has_namesake],
        "new_team_names": [team.name for team in list_new_teams(items)],
        "new_qualification_type_names": [row.name for row in list_new_types(items)],
    }
