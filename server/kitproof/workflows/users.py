from typing import Unpack

from kitproof.accounts.models import User
from kitproof.accounts.users import UserChanges, apply_user_changes
from kitproof.api_keys.services import can_own_api_keys, revoke_user_api_keys
from kitproof.assignments.deactivation import unassign_user
from kitproof.core.partial_updates import ExpectedLists, check_expected_lists
from kitproof.shifts.services import delete_future_shifts
from kitproof.writes.transaction import begin_write


def update_user(
    *, actor: User, user: User, expected_lists: ExpectedLists | None = None, **changes: Unpack[UserChanges]
) -> User:
    with begin_write(actor) as write:
        check_expected_lists(expected_lists, team_ids=write.reload_row(user).team_ids)
        user = apply_user_changes(write, user, changes)
        if not can_own_api_keys(user):
            revoke_user_api_keys(write, user)
        if not user.is_active:
            unassign_user(write, user)
            delete_future_shifts(write, user)
    return user
