"""Versions, audits and announces changes to `Entity` rows in one transaction.

Retention, erasure and data migrations also change rows directly, without the methods of `Write`.
"""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence
from contextlib import AbstractContextManager, contextmanager
from typing import TYPE_CHECKING, Any, TypeVar
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from kitproof.audit_chain.services import UnchainedEntry, append_audit_entries, build_unchained_entry
from kitproof.core.errors import NotFoundError
from kitproof.core.models import BULK_BATCH_SIZE, Entity, WriteCounter
from kitproof.core.naming import convert_to_camel_case
from kitproof.sync.services import RowKey, record_changes

if TYPE_CHECKING:
    from kitproof.accounts.models import User

EntityType = TypeVar("EntityType", bound=Entity)


def begin_write(actor: "User") -> AbstractContextManager["Write"]:
    """Lock the organisation of `actor` until the block exits. Do no network or image work inside it."""
    return _open_locked_write(actor.organisation_id, actor.id)


def begin_system_write(organisation_id: UUID) -> AbstractContextManager["Write"]:
    """Like `begin_write`, for a scheduled job: the audit entries have no actor."""
    return _open_locked_write(organisation_id, None)


@contextmanager
def _open_locked_write(organisation_id: UUID, actor_id: UUID | None) -> Iterator["Write"]:
    with transaction.atomic():
        locked_counter = WriteCounter.objects.select_for_update().get(pk=organisation_id)
        write = Write(locked_counter, actor_id)
        yield write
        write.flush_changes()


def read_field_values(row: Entity) -> dict[str, Any]:
    return {field.attname: getattr(row, field.attname) for field in row._meta.concrete_fields}


def build_audit_values(row: Entity, values: Mapping[str, Any]) -> dict[str, Any]:
    excluded_names = row.unaudited_fields | {"id", "organisation_id"}
    return {
        convert_to_camel_case(name): value for name, value in values.items() if name not in excluded_names
    }


def save_columns(rows: Sequence[Entity], names: Sequence[str]) -> None:
    """Store the attributes `names` of `rows`, which exist and are all of one model."""
    manager = type(rows[0]).unscoped
    first_values = {name: getattr(rows[0], name) for name in names}
    if all(getattr(row, name) == first_values[name] for row in rows for name in names):
        manager.filter(pk__in=[row.pk for row in rows]).update(**first_values)
    else:
        # This upsert only updates. `bulk_update` builds a CASE branch for each value, which is slower.
        manager.bulk_create(
            rows, batch_size=BULK_BATCH_SIZE, update_conflicts=True, unique_fields=["pk"], update_fields=names
        )


class Write:
    """The rows changed by one transaction. A function that takes a `Write` runs under its lock."""

    def __init__(self, locked_counter: WriteCounter, actor_id: UUID | None) -> None:
        self.locked_counter = locked_counter
        self.organisation_id = locked_counter.organisation_id
        self.actor_id = actor_id
        self.now = timezone.now()
        self.audit_entries: list[UnchainedEntry] = []
        self.audiences_by_row: dict[RowKey, set[str]] = defaultdict(set)

    def flush_changes(self) -> None:
        """Store the audit entries and sync changes. This is the last step of the transaction."""
        counter = self.locked_counter
        unchanged_counters = WriteCounter.objects.filter(
            pk=counter.pk, version=counter.version, audit_sequence=counter.audit_sequence
        )
        append_audit_entries(counter=counter, entries=self.audit_entries, actor_id=self.actor_id, at=self.now)
        record_changes(counter=counter, audiences_by_row=self.audiences_by_row)
        if not unchanged_counters.update(
            version=counter.version,
            audit_sequence=counter.audit_sequence,
            audit_head_hash=counter.audit_head_hash,
        ):
            raise RuntimeError("begin_write blocks must not be nested: pass the outer Write to the callee.")

    def reload_row(self, row: EntityType) -> EntityType:
        """Return the current state of `row`. A row read before the lock may be stale."""
        current_row = type(row).unscoped.filter(pk=row.pk).first()
        if current_row is None:
            raise NotFoundError("not_found", f"No {row.entity_name} has the id {row.pk}.")
        return current_row

    def create_row(self, row: EntityType, *, action: str = "created") -> EntityType:
        self.create_rows([row], action=action)
        return row

    def create_rows(self, rows: Sequence[Entity], *, action: str = "created") -> None:
        """Insert `rows`, all of one model."""
        self.create_unaudited_rows(rows)
        for row in rows:
            self.audit_action(row, action, after=build_audit_values(row, read_field_values(row)))

    def create_unaudited_rows(self, rows: Sequence[Entity]) -> None:
        """Like `create_rows`, for `rows` that another audit entry of this write covers."""
        if rows:
            type(rows[0]).unscoped.bulk_create(rows, batch_size=BULK_BATCH_SIZE)
        for row in rows:
            self.queue_sync_change(row)

    def update_row(self, row: EntityType, *, action: str = "updated", **changes: Any) -> EntityType:
        """Apply `changes` to `row`. Values that are already current are neither saved nor audited."""
        if changed_names := self._apply_changes(row, action, changes):
            row.save(update_fields=changed_names)
        return row

    def update_rows(
        self, updates: Iterable[tuple[Entity, Mapping[str, Any]]], *, action: str = "updated"
    ) -> None:
        """Apply `(row, changes)` pairs, all of one model, in bulk."""
        rows_by_changed_names: dict[tuple[str, ...], list[Entity]] = defaultdict(list)
        for row, changes in updates:
            if changed_names := self._apply_changes(row, action, changes):
                rows_by_changed_names[changed_names].append(row)
        for changed_names, rows in rows_by_changed_names.items():
            save_columns(rows, changed_names)

    def update_unaudited_rows(self, rows: Sequence[Entity], **changes: Any) -> None:
        """Apply `changes` to `rows`, all of one model, which another audit entry of this write covers.

        The previous values enter no audit payload. `changes` must not alter a row's audiences.
        """
        if rows:
            type(rows[0]).unscoped.filter(pk__in=[row.pk for row in rows]).update(**changes)
        for row in rows:
            for name, value in changes.items():
                setattr(row, name, value)
            self.queue_sync_change(row)

    def delete_rows(self, rows: Sequence[Entity], *, action: str = "deleted") -> None:
        """Delete `rows`, all of one model."""
        for row in rows:
            self.audit_action(row, action, before=build_audit_values(row, read_field_values(row)))
            self.queue_sync_change(row)
        if rows:
            type(rows[0]).unscoped.filter(pk__in=[row.pk for row in rows]).delete()

    def audit_action(
        self,
        row: Entity,
        action: str,
        *,
        before: dict[str, Any] | None = None,
        after: dict[str, Any] | None = None,
    ) -> None:
        """Append an audit entry about `row`. `action` is a past-tense verb in snake_case."""
        before = before and row.add_derived_audit_values(before)
        after = after and row.add_derived_audit_values(after)
        self.audit_entries.append(build_unchained_entry(row, action, before=before, after=after))

    def queue_sync_change(self, row: Entity) -> None:
        """Make the current audiences of `row` pull it again."""
        self.audiences_by_row[RowKey(row.entity_name, row.pk)].update(row.get_audiences())

    def _apply_changes(self, row: Entity, action: str, changes: Mapping[str, Any]) -> tuple[str, ...]:
        # `get_field` raises for an unknown name. Fields sort in the order in which the model declares them.
        fields: list[Any] = [row._meta.get_field(name) for name in changes]
        previous_values = {field.attname: getattr(row, field.attname) for field in sorted(fields)}
        previous_audiences = row.get_audiences()
        for name, value in changes.items():
            setattr(row, name, value)
        new_values = {
            name: getattr(row, name) for name, value in previous_values.items() if getattr(row, name) != value
        }
        if after := build_audit_values(row, new_values):
            before = build_audit_values(row, {name: previous_values[name] for name in new_values})
            self.audit_action(row, action, before=before, after=after)
        if new_values:
            self.queue_sync_change(row)
            # An audience that the row has left receives a tombstone.
            self.audiences_by_row[RowKey(row.entity_name, row.pk)].update(previous_audiences)
        return tuple(new_values)
