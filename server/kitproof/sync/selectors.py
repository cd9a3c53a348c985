"""A full pull pages through the rows of a scope; a delta pull reads `Change` rows after a version."""

from collections import defaultdict
from dataclasses import dataclass, replace
from typing import TYPE_CHECKING, Any, NamedTuple
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import QuerySet

from kitproof.core.models import WriteCounter
from kitproof.sync.cursors import SyncCursor
from kitproof.sync.models import Change
from kitproof.sync.registry import get_replicated_entities
from kitproof.sync.scopes import SyncScope

if TYPE_CHECKING:
    from kitproof.accounts.models import User

PAGE_SIZE = 500


class ChangedKey(NamedTuple):
    version: int
    entity: str
    id: UUID
    audiences: list[str]


@dataclass(frozen=True)
class RowChange:
    scope: SyncScope
    entity: str
    id: UUID
    version: int
    row: Any | None


@dataclass
class ScopePull:
    scope: SyncScope
    # Advances as rows are added to the page.
    cursor: SyncCursor
    starts_full_pull: bool

    @property
    def snapshot_entity(self) -> str | None:
        """The entity that a full pull sends next, or None once it has sent them all."""
        index, names = self.cursor.snapshot_index, self.scope.entity_names
        return names[index] if index is not None and index < len(names) else None


@dataclass(frozen=True)
class SyncPage:
    user: "User"
    changes: list[RowChange]
    pulls: list[ScopePull]
    has_more: bool
    epoch: UUID
    # The size of the scopes whose full pull starts with this page, or None if there is none.
    full_pull_row_count: int | None


def get_sync_page(user: "User", scopes: list[SyncScope], cursors: dict[str, SyncCursor]) -> SyncPage:
    # Read first: every change up to counter.version has committed, so none can be skipped.
    counter = WriteCounter.objects.get(pk=user.organisation_id)
    pulls = [resume_pull(scope, cursors, counter) for scope in scopes]
    changes = read_deltas(pulls, counter)
    changes += read_snapshots(pulls, PAGE_SIZE - len(changes))
    row_counts = [count_rows(pull.scope) for pull in pulls if pull.starts_full_pull]
    return SyncPage(
        user=user,
        changes=changes,
        pulls=pulls,
        # Writes that committed during a full pull follow as a delta.
        has_more=any(pull.snapshot_entity or pull.cursor.version < counter.version for pull in pulls),
        epoch=counter.epoch,
        full_pull_row_count=sum(row_counts) if row_counts else None,
    )


def resume_pull(scope: SyncScope, cursors: dict[str, SyncCursor], counter: WriteCounter) -> ScopePull:
    digest = scope.compute_digest(counter.epoch)
    cursor = cursors.get(digest)
    if cursor and counter.pruned_version <= cursor.version <= counter.version:
        return ScopePull(scope, cursor, starts_full_pull=False)
    return ScopePull(scope, SyncCursor(digest, counter.version, snapshot_index=0), starts_full_pull=True)


def get_rows(scope: SyncScope, entity_name: str) -> QuerySet[Any]:
    return get_replicated_entities()[entity_name].get_working_set(scope.reader)


def count_rows(scope: SyncScope) -> int:
    return sum(get_rows(scope, name).count() for name in scope.entity_names)


def read_snapshots(pulls: list[ScopePull], limit: int) -> list[RowChange]:
    """Return at most `limit` rows of the full pulls among `pulls`, and advance their cursors."""
    changes: list[RowChange] = []
    for name in get_replicated_entities():
        for pull in pulls:
            if pull.snapshot_entity == name and len(changes) < limit:
                changes += read_entity_snapshot(pull, name, limit - len(changes))
    return changes


def read_entity_snapshot(pull: ScopePull, entity_name: str, limit: int) -> list[RowChange]:
    scope, cursor = pull.scope, pull.cursor
    rows = get_rows(scope, entity_name).order_by("id")
    if cursor.snapshot_last_id:
        rows = rows.filter(id__gt=cursor.snapshot_last_id)
    changes = [RowChange(scope, entity_name, row.id, cursor.version, row) for row in rows[:limit]]
    if len(changes) == limit:
        pull.cursor = replace(cursor, snapshot_last_id=changes[-1].id)
    else:
        next_index = scope.entity_names.index(entity_name) + 1
        pull.cursor = replace(cursor, snapshot_index=next_index, snapshot_last_id=None)
    return changes


def read_deltas(pulls: list[ScopePull], counter: WriteCounter) -> list[RowChange]:
    """Return a page of changes for the delta pulls among `pulls`, and advance their cursors."""
    # Scopes that were last pulled together have the same version, and share one query.
    pulls_by_version = defaultdict(list)
    for pull in pulls:
        if not pull.snapshot_entity and pull.cursor.version < counter.version:
            pulls_by_version[pull.cursor.version].append(pull)

    changes: list[RowChange] = []
    for version, version_pulls in pulls_by_version.items():
        limit = PAGE_SIZE - len(changes)
        if limit <= 0:
            break
        keys = list_changed_keys(counter, [pull.scope for pull in version_pulls], version, limit)
        last_version = keys[-1].version if keys else version
        # The last page also moves the cursors past the changes of other audiences.
        next_version = last_version if len(keys) == limit else max(last_version, counter.version)
        for pull in version_pulls:
            changes += list_row_changes(pull.scope, keys)
            pull.cursor = SyncCursor(pull.cursor.scope_digest, next_version)
    return changes


def list_changed_keys(
    counter: WriteCounter, scopes: list[SyncScope], after_version: int, limit: int
) -> list[ChangedKey]:
    changes = Change.unscoped.filter(
        organisation_id=counter.organisation_id,
        version__gt=after_version,
        entity__in={name for scope in scopes for name in scope.entity_names},
        audience__in={audience for scope in scopes for audience in scope.reader.get_memberships()},
    )
    rows = changes.values_list("version", "entity", "entity_id").annotate(audiences=ArrayAgg("audience"))
    return [ChangedKey(*row) for row in rows.order_by("version")[:limit]]


def list_row_changes(scope: SyncScope, keys: list[ChangedKey]) -> list[RowChange]:
    memberships = set(scope.reader.get_memberships())
    scope_keys = [
        key for key in keys if key.entity in scope.entity_names and memberships.intersection(key.audiences)
    ]
    ids_by_entity = defaultdict(list)
    for key in scope_keys:
        ids_by_entity[key.entity].append(key.id)
    rows_by_entity = {name: get_rows(scope, name).in_bulk(row_ids) for name, row_ids in ids_by_entity.items()}
    return [
        RowChange(scope, key.entity, key.id, key.version, rows_by_entity[key.entity].get(key.id))
        for key in scope_keys
    ]
