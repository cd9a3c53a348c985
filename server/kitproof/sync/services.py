from typing import NamedTuple
from uuid import UUID

from django.db.models import Max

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


def record_changes(*, counter: WriteCounter, audiences_by_row: dict[RowKey, set[str]]) -> None:
    """Give each row the next version of `counter`, which the caller locks and saves, and announce it."""
    changes = []
    events = []
    for row, audiences in audiences_by_row.items():
        counter.version += 1
        message = {"type": "change", "entity": row.entity, "id": row.id, "version": counter.version}
        events.append(Event(list(audiences), message))
        if row.entity in get_replicated_entities():
            changes += [
                Change(
                    organisation_id=counter.organisation_id,
                    entity=row.entity,
                    entity_id=row.id,
                    audience=audience,
                    version=counter.version,
                )
                for audience in audiences
            ]
    Change.unscoped.bulk_create(
        changes,
        batch_size=BULK_BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["entity_id", "entity", "audience"],
        update_fields=["version"],
    )
    publish_events(counter.organisation_id, coalesce_events(events))


def prune_changes(organisation_id: UUID, entity: str, row_ids: list[UUID]) -> None:
    """Delete the tombstones of rows that have left every working set. The caller holds the write lock."""
    changes = Change.unscoped.filter(entity=entity, entity_id__in=row_ids)
    if last_version := changes.aggregate(last_version=Max("version"))["last_version"]:
        counters = WriteCounter.objects.filter(pk=organisation_id, pruned_version__lt=last_version)
        counters.update(pruned_version=last_version)
        changes.delete()


def coalesce_events(events: list[Event]) -> list[Event]:
    if len(events) <= MAX_EVENTS_PER_WRITE:
        return events
    latest_messages = {audience: event.message for event in events for audience in event.audiences}
    return [Event([audience], message) for audience, message in latest_messages.items()]
