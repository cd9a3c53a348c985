"""A qualifier distinguishes users with one name: "Supervisor" in "Sam Reed (Supervisor)"."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.core.text_keys import build_search_text

ID_PREFIX_LENGTH = 4


def load_qualifiers(reader: User) -> dict[UUID, str]:
    """Erased users share one name, and must remain indistinguishable."""
    users = User.get_visible_rows(reader).filter(erased_at=None)
    users_by_name = defaultdict(list)
    for user in users.annotate(search_name=build_search_text("name")):
        users_by_name[tuple(user.search_name.split())].append(user)
    return {
        user.id: choose_qualifier(user, namesakes, reader)
        for namesakes in users_by_name.values()
        if len(namesakes) > 1
        for user in namesakes
    }


def choose_qualifier(user: User, namesakes: Sequence[User], reader: User) -> str:
    role = describe_role(user)
    if all(describe_role(other) != role for other in namesakes if other != user):
        return role
    if reader.is_supervisor and user.email:
        return user.email
    return f"#{user.id.hex[:ID_PREFIX_LENGTH].upper()}"


def describe_role(user: User) -> str:
    role = user.get_role_display() if user.can_sign_in else "Outside borrower"
    return f"{role}, {user.company}" if user.company else role
