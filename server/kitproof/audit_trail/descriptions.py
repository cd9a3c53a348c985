from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from kitproof.accounts.models import Site, User
from kitproof.audit_chain.models import AuditEntry
from kitproof.audit_trail.causes import get_cause_phrase, load_causes
from kitproof.audit_trail.changes import Change, list_changes
from kitproof.audit_trail.names import load_names
from kitproof.audit_trail.sentences import SYSTEM_ACTOR_NAME, build_sentence
from kitproof.audit_trail.values import get_audit_value
from kitproof.audit_trail.visibility import get_visible_actor_id, parse_visible_payload
from kitproof.core.times import DEFAULT_TIME_ZONE
from kitproof.entities.audit_values import ReferenceValue, ValueContext
from kitproof.entities.declarations import get_audit_rules


@dataclass(frozen=True)
class DescribedEntry:
    entry: AuditEntry
    before: dict[str, Any] | None
    after: dict[str, Any] | None
    is_erased: bool
    time_zone: str
    is_automatic: bool
    # For an automatic entry, `actor_id` is the user who caused it, and `actor_name` is SYSTEM_ACTOR_NAME.
    actor_id: UUID | None
    actor_name: str
    sentence: str
    changes: list[Change]


def describe_entries(entries: Sequence[Any], reader: User) -> list[DescribedEntry]:
    """Describe `entries`, which come from `get_visible_audit_entries(reader)`."""
    payloads = [parse_visible_payload(entry.entity, entry.payload_content, reader) for entry in entries]
    names_by_id = load_names(reader, collect_ids(entries, payloads))
    time_zones = dict(Site.get_organisation_rows(reader.organisation_id).values_list("id", "time_zone"))
    causes = load_causes(reader.organisation_id, entries)
    return [
        describe_entry(
            entry,
            reader,
            payload=payload,
            cause=causes.get(entry),
            context=ValueContext(names_by_id, time_zones.get(entry.site_id, DEFAULT_TIME_ZONE)),
        )
        for entry, payload in zip(entries, payloads, strict=True)
    ]


def collect_ids(entries: Sequence[AuditEntry], payloads: list[dict[str, Any]]) -> dict[str, set[Any]]:
    ids_by_entity: dict[str, set[Any]] = defaultdict(set)
    for entry, payload in zip(entries, payloads, strict=True):
        for entity, row_ids in find_references(entry.entity, payload):
            ids_by_entity[entity].update(row_ids)
        ids_by_entity[entry.entity].add(entry.entity_id)
        ids_by_entity["asset"].add(entry.asset_id)
        ids_by_entity["user"].add(entry.actor_id)
    return ids_by_entity


def find_references(entity: str, payload: dict[str, Any]) -> Iterator[tuple[str, list[str]]]:
    """Yield the name of each entity that `payload` refers to, with the ids."""
    for values in filter(None, payload.values()):
        for key, value in values.items():
            audit_value = get_audit_value(entity, key)
            if value and isinstance(audit_value, ReferenceValue):
                yield audit_value.entity_name, audit_value.list_ids(value)


def describe_entry(
    entry: Any, reader: User, *, payload: dict[str, Any], cause: AuditEntry | None, context: ValueContext
) -> DescribedEntry:
    """`cause` is None unless `entry` is automatic."""
    names_by_id = context.names_by_id
    values = payload["after"] or payload["before"] or {}
    actor_id = get_visible_actor_id(entry, reader)
    user_name = context.get_name(str(actor_id))
    actor_name = user_name if actor_id and not cause else SYSTEM_ACTOR_NAME
    # A deleted row is named by its payload.
    payload_name = values.get("name") or context.get_name(values.get("userId", ""))
    sentence = build_sentence(
        entity=entry.entity,
        phrase_key=get_audit_rules()[entry.entity].get_phrase_key(entry.action, payload),
        actor_name=actor_name,
        name=names_by_id.get(str(entry.entity_id), payload_name),
        asset_name=names_by_id.get(str(entry.asset_id), "an asset"),
    )
    if actor_id and cause:
        sentence += f" after {user_name} {get_cause_phrase(cause, reader)}"
    return DescribedEntry(
        entry=entry,
        before=payload["before"],
        after=payload["after"],
        is_erased=entry.payload_content is None,
        time_zone=context.time_zone,
        is_automatic=cause is not None,
        actor_id=actor_id,
        actor_name=actor_name,
        sentence=sentence,
        changes=list_changes(entity=entry.entity, context=context, **payload),
    )
