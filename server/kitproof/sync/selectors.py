"""A full pull pages through the working set; a delta pull reads `Change` rows after a version."""

from collections import defaultdict
from dataclasses import dataclass, replace
from hashlib import sha256
from typing import TYPE_CHECKING, Any
from uuid import UUID

from kitproof.core.models import WriteCounter
from kitproof.sync.cursors import PAYLOAD_VERSION, SyncCursor
from kitproof.sync.models import Change
from kitproof.sync.registry import get_replicated_entities

if TYPE_CHECKING:
    from kitproof.accounts.models import User

PAGE_SIZE = 500


@dataclass(frozen=True)
class RowChange:
    entity: str
    id: UUID
    version: int
    row: Any | None


@dataclass(frozen=True)
class SyncPage:
    changes: list[RowChange]
    cursor: SyncCursor
    has_more: bool
    epoch: UUID
    # The size of the working set on the first page of a full pull, otherwise None.
    full_pull_row_count: int | None = None


def get_sync_page(user: "User", cursor: SyncCursor | None) -> SyncPage:
    # Read first: every change up to counter.version has committed, so none can be skipped.
    counter = WriteCounter.objects.get(pk=user.organisation_id)
    scope = compute_scope(user, counter.epoch)
    if cursor is None or cursor.scope != scope or not is_delta_available(counter, cursor.version):
        entities = get_replicated_entities()
        first_page = get_snapshot_page(
            user, SyncCursor(scope, counter.version, next(iter(entities))), counter
        )
        row_count = sum(entity.get_working_set(user).count() for entity in entities.values())
        return replace(first_page, full_pull_row_count=row_count)
    if cursor.snapshot_entity:
        return get_snapshot_page(user, cursor, counter)
    return get_delta_page(user, cursor, counter)


def is_delta_available(counter: WriteCounter, after_version: int) -> bool:
    return counter.pruned_version <= after_version <= counter.version


def compute_scope(user: "User", epoch: UUID) -> str:
    parts = [str(PAYLOAD_VERSION), str(epoch), *sorted(user.get_memberships()), *get_replicated_entities()]
    return sha256("|".join(parts).encode()).hexdigest()[:16]


def get_snapshot_page(user: "User", cursor: SyncCursor, counter: WriteCounter) -> SyncPage:
    entities = get_replicated_entities()
    entity_names = list(entities)
    changes: list[RowChange] = []
    for name in entity_names[entity_names.index(str(cursor.snapshot_entity)) :]:
        rows = entities[name].get_working_set(user).order_by("id")
        if name == cursor.snapshot_entity and cursor.snapshot_last_id:
            rows = rows.filter(id__gt=cursor.snapshot_last_id)
        changes += [RowChange(name, row.id, cursor.version, row) for row in rows[: PAGE_SIZE - len(changes)]]
        if len(changes) == PAGE_SIZE:
            next_cursor = replace(cursor, snapshot_entity=name, snapshot_last_id=str(changes[-1].id))
            return SyncPage(changes, next_cursor, True, counter.epoch)
    # Writes that committed during the full pull follow as a delta.
    has_more = cursor.version < counter.version
    return SyncPage(changes, SyncCursor(cursor.scope, cursor.version), has_more, counter.epoch)


def get_delta_page(user: "User", cursor: SyncCursor, counter: WriteCounter) -> SyncPage:
    changed_keys = list(
        Change.unscoped.filter(
            organisation_id=user.organisation_id,
            version__gt=cursor.version,
            audience__in=user.get_memberships(),
        )
        .order_by("version")
        .distinct("version")
        .values_list("entity", "entity_id", "version")[:PAGE_SIZE]
    )
    ids_by_entity = defaultdict(list)
    for name, row_id, _ in changed_keys:
        ids_by_entity[name].append(row_id)
    rows_by_entity = {
        name: get_replicated_entities()[name].get_working_set(user).in_bulk(row_ids)
        for name, row_ids in ids_by_entity.items()
    }
    changes = [
        RowChange(name, row_id, version, rows_by_entity[name].get(row_id))
        for name, row_id, version in changed_keys
    ]
    has_more = len(changes) == PAGE_SIZE
    last_version = changes[-1].version if changes else cursor.version
    # The last page also moves the cursor past the changes of other audiences.
    next_version = last_version if has_more else max(last_version, counter.version)
    return SyncPage(changes, replace(cursor, version=next_version), has_more, counter.epoch)
