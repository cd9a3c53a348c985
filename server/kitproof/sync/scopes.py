"""A scope is a part of a working set that is the same for each of its users, so a device stores it once."""

from dataclasses import dataclass
from hashlib import sha256
from typing import TYPE_CHECKING
from uuid import UUID, uuid4

from django.contrib.auth import get_user_model

from kitproof.core.roles import Role
from kitproof.sync.cursors import PAYLOAD_VERSION
from kitproof.sync.registry import ScopeKind, get_replicated_entities

if TYPE_CHECKING:
    from kitproof.accounts.models import User


@dataclass(frozen=True)
class SyncScope:
    name: str
    # The scope holds the rows and fields that this user may read.
    reader: "User"
    entity_names: tuple[str, ...]

    def compute_digest(self, epoch: UUID) -> str:
        """Cover everything that defines the scope's content. A different digest requires a full pull."""
        reader = self.reader
        parts = [PAYLOAD_VERSION, epoch, self.name, reader.role, *sorted(reader.team_ids), *self.entity_names]
        return sha256("|".join(map(str, parts)).encode()).hexdigest()[:12]


def get_working_set_scope(user: "User") -> SyncScope:
    return SyncScope(f"workingSet:{user.id}", user, tuple(get_replicated_entities()))


def list_scopes(user: "User") -> list[SyncScope]:
    """Divide the working set of `user`. `listScopes` in the app derives the same names."""
    organisation_id = user.organisation_id
    return [
        build_scope(ScopeKind.REGISTER, str(organisation_id), build_reader(organisation_id)),
        build_scope(
            ScopeKind.DIRECTORY, f"{organisation_id}:{user.role}", build_reader(organisation_id, user.role)
        ),
        *list_work_scopes(user),
        build_scope(ScopeKind.PERSONAL, str(user.id), user),
    ]


def list_work_scopes(user: "User") -> list[SyncScope]:
    organisation_id = user.organisation_id
    if user.is_supervisor:
        readers_by_key = {f"organisation:{organisation_id}": build_reader(organisation_id, Role.SUPERVISOR)}
    else:
        readers_by_key = {f"user:{user.id}": build_reader(organisation_id, user_id=user.id)} | {
            f"team:{team_id}": build_reader(organisation_id, team_id=team_id) for team_id in user.team_ids
        }
    return [build_scope(ScopeKind.WORK, key, reader) for key, reader in readers_by_key.items()]


def build_scope(kind: ScopeKind, key: str, reader: "User") -> SyncScope:
    entity_names = [name for name, entity in get_replicated_entities().items() if entity.scope_kind == kind]
    return SyncScope(f"{kind}:{key}", reader, tuple(entity_names))


def build_reader(
    organisation_id: UUID, role: str = Role.STAFF, *, user_id: UUID | None = None, team_id: UUID | None = None
) -> "User":
    """Return an unsaved user who has only the access that all users of a scope have in common."""
    return get_user_model()(
        id=user_id or uuid4(),
        organisation_id=organisation_id,
        role=role,
        team_ids=[team_id] if team_id else [],
    )
