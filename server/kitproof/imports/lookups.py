"""Finds an organisation's users, sites and templates by the names that a file uses."""

from collections import defaultdict
from collections.abc import Callable, Iterable
from typing import Generic, TypeVar
from uuid import UUID

from django.db.models import QuerySet

from kitproof.accounts.models import Site, User
from kitproof.checklists.models import Template
from kitproof.core.naming import build_name_key, build_user_key
from kitproof.imports.problems import CellError

NamedEntity = TypeVar("NamedEntity", User, Site, Template)


class NameLookup(Generic[NamedEntity]):
    def __init__(
        self,
        model: type[NamedEntity],
        rows: Iterable[NamedEntity],
        build_key: Callable[[str], str] = build_name_key,
    ) -> None:
        self.entity_name = model.entity_name
        self.build_key = build_key
        self.rows_by_key: dict[str, list[NamedEntity]] = defaultdict(list)
        for row in rows:
            self.rows_by_key[build_key(row.name)].append(row)

    def find_row(self, name: str) -> NamedEntity | None:
        """Return None unless exactly one row has `name`."""
        rows = self.rows_by_key.get(self.build_key(name), [])
        return rows[0] if len(rows) == 1 else None

    def get_row(self, name: str) -> NamedEntity:
        if row := self.find_row(name):
            return row
        reason = "ambiguous" if self.build_key(name) in self.rows_by_key else "unknown"
        raise CellError(f"{self.entity_name}_{reason}")


def build_user_lookup(organisation_id: UUID) -> NameLookup[User]:
    """Of the users who can have a shift."""
    return index_users(User.get_organisation_rows(organisation_id).filter(is_active=True, can_sign_in=True))


def build_ineligible_user_lookup(organisation_id: UUID) -> NameLookup[User]:
    return index_users(User.get_organisation_rows(organisation_id).exclude(is_active=True, can_sign_in=True))


def index_users(users: QuerySet[User]) -> NameLookup[User]:
    """The lookup accepts an e-mail address as well as a name."""
    lookup = NameLookup(User, users, build_user_key)
    lookup.rows_by_key.update({build_user_key(user.email): [user] for user in users if user.email})
    return lookup


def build_site_lookup(organisation_id: UUID) -> NameLookup[Site]:
    return NameLookup(Site, Site.get_organisation_rows(organisation_id))


def build_template_lookup(organisation_id: UUID) -> NameLookup[Template]:
    return NameLookup(Template, Template.get_organisation_rows(organisation_id).filter(archived_at=None))
