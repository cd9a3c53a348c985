"""The names that PDFs print for users: "Sam Reed (Supervisor)" if another user is also Sam Reed."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from contextvars import ContextVar
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.accounts.namesakes import load_qualifiers

active_qualifiers: ContextVar[Mapping[UUID, str]] = ContextVar("active_qualifiers")


@contextmanager
def qualify_namesakes(reader: User) -> Iterator[None]:
    """Within this block, `describe_user` distinguishes the namesakes that `reader` can see."""
    token = active_qualifiers.set(load_qualifiers(reader))
    try:
        yield
    finally:
        active_qualifiers.reset(token)


def describe_user(user: User) -> str:
    return qualify_name(user.id, user.name)


def qualify_name(user_id: UUID, name: str) -> str:
    qualifier = active_qualifiers.get({}).get(user_id)
    return f"{name} ({qualifier})" if qualifier else name
