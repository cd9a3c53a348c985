from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from kitproof.accounts.models import Site, User
from kitproof.audit_chain.models import AuditEntry
from kitproof.audit_chain.selectors import parse_visible_payload
from kitproof.audit_trail.actors import get_visible_actor_id
from kitproof.audit_trail.changes import Change, ChangeFormatter, convert_to_list
from kitproof.audit_trail.fields import LABELS_BY_VALUE_TYPE, ValueType
from kitproof.audit_trail.names import REFERENCED_ENTITIES, REMOVED_NAME, load_names
from kitproof.audit_trail.sentences import SYSTEM_ACTOR_NAME, build_sentence
from kitproof.core.times import DEFAULT_TIME_ZONE

REFERENCE_KEYS = LABELS_BY_VALUE_TYPE[ValueType.REFERENCE].keys()


@dataclass(frozen=True)
class DescribedEntry:
    entry: AuditEntry
    before: dict[str, Any] | None
    after: dict[str, Any] | None
    is_erased: bool
    time_zone: str
    actor_id: UUID | None
    actor_name: str
    sentence: str
    changes: list[Change]


def describe_entries(entries: Sequence[Any], reader: User) -> list[DescribedEntry]:
    """Describe `entries`, which come from `get_visible_audit_entries(reader)`."""
    payloads = [parse_visible_payload(entry.payload_content, reader) for entry in entries]
    names_by_id = load_names(reader.organisation_id, collect_ids(entries, payloads))
    sites = Site.get_organisation_rows(reader.organisation_id).values_list("id", "name", "time_zone")
    names_by_id |= {str(site_id): name for site_id, name, _ in sites}
    time_zones = {site_id: time_zone for site_id, _, time_zone in sites}
    return [
        describe_entry(entry, reader, payload, names_by_id, time_zones.get(entry.site_id, DEFAULT_TIME_ZONE))
        for entry, payload in zip(entries, payloads, strict=True)
    ]


def collect_ids(entries: Sequence[AuditEntry], payloads: list[dict[str, Any]]) -> dict[str, set[Any]]:
    ids_by_entity: dict[str, set[Any]] = defaultdict(set)
    for key, value in find_references(payloads):
        ids_by_entity[REFERENCED_ENTITIES.get(key, "user")].update(convert_to_list(value))
    for entry in entries:
        ids_by_entity[entry.entity].add(entry.entity_id)
        ids_by_entity["asset"].add(entry.asset_id)
        ids_by_entity["user"].add(entry.actor_id)
    return ids_by_entity


def find_references(payloads: list[dict[str, Any]]) -> Iterator[tuple[str, Any]]:
    for payload in payloads:
        for values in filter(None, payload.values()):
            yield from ((key, values[key]) for key in values.keys() & REFERENCE_KEYS if values[key])


def describe_entry(
    entry: Any, reader: User, payload: dict[str, Any], names_by_id: dict[str, str], time_zone: str
) -> DescribedEntry:
    values = payload["after"] or payload["before"] or {}
    actor_id = get_visible_actor_id(entry, reader)
    actor_name = names_by_id.get(str(actor_id), REMOVED_NAME) if actor_id else SYSTEM_ACTOR_NAME
    # A deleted row is named by its payload.
    payload_name = values.get("name") or names_by_id.get(values.get("userId", ""), REMOVED_NAME)
    # The actor did not choose to create a recurring assignment: it followed from their record.
    is_recurrence = entry.action == "created" and values.get("isRecurring")
    return DescribedEntry(
        entry=entry,
        before=payload["before"],
        after=payload["after"],
        is_erased=entry.payload_content is None,
        time_zone=time_zone,
        actor_id=actor_id,
        actor_name=actor_name,
        sentence=build_sentence(
            entity=entry.entity,
            action="recurred" if is_recurrence else entry.action,
            actor_name=actor_name,
            name=names_by_id.get(str(entry.entity_id), payload_name),
            asset_name=names_by_id.get(str(entry.asset_id), "an asset"),
        ),
        changes=ChangeFormatter(names_by_id, time_zone).list_changes(**payload),
    )
