"""The working set: each app lists what devices replicate in `replication.REPLICATED_ENTITIES`."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from typing import TYPE_CHECKING, Any

from django.db.models import Q, QuerySet
from rest_framework.serializers import Serializer

from kitproof.core.discovery import import_app_modules

if TYPE_CHECKING:
    from kitproof.accounts.models import User

# A device can show and check an asset once it has these, so a full pull sends them first.
FIRST_ENTITY_NAMES = (
    "organisation",
    "site",
    "team",
    "templateVersion",
    "template",
    "category",
    "qualificationType",
    "qualification",
    "asset",
)


class ScopeKind(StrEnum):
    """Determines which users of a device share one copy of the rows of an entity."""

    # Every member of the organisation.
    REGISTER = "register"
    # The users who have the same role.
    DIRECTORY = "directory"
    # Supervisors and Admins. A Staff user has a copy of their own rows, and shares those of each team.
    WORK = "work"
    # Each user has their own copy.
    PERSONAL = "personal"


@dataclass(frozen=True)
class ReplicatedEntity:
    model: Any
    serializer_class: type[Serializer]
    # Narrows the visible rows to the working set, for example to those that are still open.
    build_filter: Callable[["User"], Q] = lambda user: Q()
    prefetched_relations: tuple[str, ...] = ()
    scope_kind: ScopeKind = ScopeKind.PERSONAL

    def get_working_set(self, user: "User") -> QuerySet[Any]:
        rows: QuerySet[Any] = self.model.get_visible_rows(user)
        return rows.filter(self.build_filter(user)).prefetch_related(*self.prefetched_relations)


@cache
def get_replicated_entities() -> dict[str, ReplicatedEntity]:
    """Return the entities by name, in the order in which a full pull sends them."""
    entities = {
        entity.model.entity_name: entity
        for module in import_app_modules("replication")
        for entity in module.REPLICATED_ENTITIES
    }
    return {name: entities[name] for name in FIRST_ENTITY_NAMES} | entities
