from typing import NamedTuple
from uuid import UUID

from django.db import connection
from django.db.models import Max

from kitproof.core.json_codec import encode_json
from kitproof.core.models import WriteCounter
from kitproof.sync.events import Event, publish_events
from kitproof.sync.models import Change
from kitproof.sync.registry import get_replicated_entities

# Above this count a transaction sends one event per audience, since any event triggers a pull.
MAX_EVENTS_PER_WRITE = 20

# One JSON parameter, because building a `Change` instance for each row of an import prolongs the lock.
UPSERT_CHANGES_SQL = """
    INSERT INTO sync_change (organisation_id, entity, entity_id, audience, version)
    SELECT %s, entity, id, audience, version
    FROM json_to_recordset(%s) AS change (entity text, id uuid, audience text, version bigint)
    ON CONFLICT (entity_id, entity, audience) DO UPDATE SET version = excluded.version
"""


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
            changes += [message | {"audience": audience} for audience in audiences]
    if changes:
        with connection.cursor() as cursor:
            cursor.execute(UPSERT_CHANGES_SQL, [counter.organisation_id, encode_json(changes).decode()])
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
