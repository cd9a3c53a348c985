from collections.abc import Collection
from uuid import UUID, uuid4

from django.db.models import QuerySet

from kitproof.accounts.models import Team, User
from kitproof.accounts.organisations import check_name_is_unique, delete_unreferenced_row
from kitproof.accounts.users import check_can_sign_in
from kitproof.core.errors import NotFoundError
from kitproof.core.partial_updates import ExpectedLists, check_expected_lists
from kitproof.sync.events import revalidate_sockets
from kitproof.writes.transaction import Write, begin_write


def create_team(
    *, actor: User, name: str, member_ids: Collection[UUID] = (), client_id: UUID | None = None
) -> Team:
    team = Team(id=client_id or uuid4(), organisation_id=actor.organisation_id, name=name)
    with begin_write(actor) as write:
        check_name_is_unique(team, name)
        write.create_row(team)
        replace_members(write, team, member_ids)
    return team


def update_team(
    *,
    actor: User,
    team: Team,
    name: str | None = None,
    member_ids: Collection[UUID] | None = None,
    expected_lists: ExpectedLists | None = None,
) -> Team:
    with begin_write(actor) as write:
        team = write.reload_row(team)
        if name is not None:
            check_name_is_unique(team, name)
            write.update_row(team, name=name)
        if member_ids is not None:
            stored_member_ids = sorted(get_members(team).values_list("id", flat=True))
            check_expected_lists(expected_lists, member_ids=stored_member_ids)
            replace_members(write, team, member_ids)
    return team


def delete_team(*, actor: User, team: Team) -> None:
    with begin_write(actor) as write:
        delete_unreferenced_row(write, write.reload_row(team))
        replace_members(write, team, [])


def get_members(team: Team) -> QuerySet[User]:
    return User.get_organisation_rows(team.organisation_id).filter(team_ids__contains=[team.id])


def replace_members(write: Write, team: Team, member_ids: Collection[UUID]) -> None:
    users = User.get_organisation_rows(write.organisation_id)
    new_members = set(users.filter(pk__in=member_ids))
    if len(new_members) < len(set(member_ids)):
        raise NotFoundError("not_found", "memberIds names an unknown user.", field_name="memberIds")
    for user in new_members:
        check_can_sign_in(user, field_name="memberIds")
    previous_members = set(get_members(team))
    team_ids_by_user = {user: {*user.team_ids, team.id} for user in new_members - previous_members}
    team_ids_by_user |= {user: set(user.team_ids) - {team.id} for user in previous_members - new_members}
    write.update_rows((user, {"team_ids": sorted(team_ids)}) for user, team_ids in team_ids_by_user.items())
    revalidate_sockets(write.organisation_id, *(user.id for user in team_ids_by_user))
