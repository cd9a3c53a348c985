from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import Max

from kitproof.core.batching import split_into_batches
from kitproof.core.models import BULK_BATCH_SIZE, WriteCounter
from kitproof.sync.events import Event, publish_events
from kitproof.sync.models import Change
from kitproof.sync.registry import get_replicated_entities

# A write that changes more rows than this sends only its last event to each audience. That is enough,
# because a device responds to any event by pulling every change.
MAX_EVENTS_PER_WRITE = 20


class RowKey(NamedTuple):
    entity: str
    id: UUID


class RowChange(NamedTuple):
    row: RowKey
    audiences: set[str]
    version: int


def record_changes(*, counter: WriteCounter, audiences_by_row: dict[RowKey, set[str]]) -> None:
    """Give each row the next version of `counter`, which the caller locks and saves, and announce it."""
    row_changes = [
        RowChange(row, audiences, version)
        for version, (row, audiences) in enumerate(audiences_by_row.items(), start=counter.version + 1)
    ]
    counter.version += len(row_changes)
    changes = (
        Change(
            organisation_id=counter.organisation_id,
            entity=row.entity,
            entity_id=row.id,
            audience=audience,
            version=version,
        )
        for row, audiences, version in row_changes
        if row.entity in get_replicated_entities()
        for audience in audiences
    )
    for batch in split_into_batches(changes, BULK_BATCH_SIZE):
        Change.unscoped.bulk_create(
            batch,
            update_conflicts=True,
            unique_fields=["entity_id", "entity", "audience"],
            update_fields=["version"],
        )
    publish_events(counter.organisation_id, build_events(row_changes))


def prune_changes(organisation_id: UUID, entity: str, row_ids: list[UUID]) -> None:
    """Delete the tombstones of rows that have left every working set. The caller holds the write lock."""
    changes = Change.unscoped.filter(entity=entity, entity_id__in=row_ids)
    if last_version := changes.aggregate(last_version=Max("version"))["last_version"]:
        counters = WriteCounter.objects.filter(pk=organisation_id, pruned_version__lt=last_version)
        counters.update(pruned_version=last_version)
        changes.delete()


def build_events(row_changes: list[RowChange]) -> list[Event]:
    if len(row_changes) <= MAX_EVENTS_PER_WRITE:
        return [Event(list(change.audiences), build_message(change)) for change in row_changes]
    latest_changes = {audience: change for change in row_changes for audience in change.audiences}
    return [Event([audience], build_message(change)) for audience, change in latest_changes.items()]


def build_message(change: RowChange) -> dict[str, Any]:
    return {"type": "change", "entity": change.row.entity, "id": change.row.id, "version": change.version}
