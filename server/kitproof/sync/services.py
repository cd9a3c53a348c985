from dataclasses import dataclass
from uuid import UUID

from kitproof.core.models import WriteCounter
from kitproof.sync.events import Event, publish_events
from kitproof.sync.models import Change
from kitproof.sync.registry import get_replicated_entities

# Above this count a transaction sends one event per audience, since any event triggers a pull.
MAX_EVENTS_PER_WRITE = 20


@dataclass(frozen=True)
class RowKey:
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
        update_conflicts=True,
        unique_fields=["entity_id", "entity", "audience"],
        update_fields=["version"],
    )
    publish_events(counter.organisation_id, coalesce_events(events))


def coalesce_events(events: list[Event]) -> list[Event]:
    if len(events) <= MAX_EVENTS_PER_WRITE:
        return events
    latest_messages = {audience: event.message for event in events for audience in event.audiences}
    return [Event([audience], message) for audience, message in latest_messages.items()]
