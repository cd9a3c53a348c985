"""Replays the audit entries and baselines of records, to find the values that their rows must have."""

import heapq
from collections.abc import Collection, Iterator
from functools import cache
from operator import attrgetter
from typing import Any, NamedTuple
from uuid import UUID

import orjson
from django.apps import apps
from django.db.models import Exists, Field, OuterRef, QuerySet

from kitproof.audit_chain.hashing import compute_payload_digest
from kitproof.audit_chain.models import AuditEntry
from kitproof.audit_chain.selectors import get_chain_entries
from kitproof.core.models import Entity, VerificationLevel
from kitproof.core.naming import convert_to_camel_case
from kitproof.verification.attestations import is_authentic
from kitproof.verification.models import Attestation, AttestationKind, RecordBaseline
from kitproof.verification.signatures import compute_baseline_digest

# JSON values by payload key. None stands for a deleted record.
AuditedValues = dict[str, Any] | None


class RecordChange(NamedTuple):
    sequence: int
    record_id: UUID
    values: AuditedValues


@cache
def get_verified_models() -> dict[str, type[Entity]]:
    """Return the models by entity name. Every entity is verified unless its model opts out."""
    return {
        model.entity_name: model
        for model in apps.get_models()
        if issubclass(model, Entity) and model.verification_level != VerificationLevel.NONE
    }


def get_audited_fields(model: type[Entity]) -> dict[str, Field]:
    """Return the fields by payload key."""
    excluded_names = model.unaudited_fields | {"id", "organisation_id"}
    fields = [field for field in model._meta.concrete_fields if field.attname not in excluded_names]
    return {convert_to_camel_case(field.attname): field for field in fields}


def load_audited_values(
    organisation_id: UUID, model: type[Entity], record_ids: Collection[UUID]
) -> dict[UUID, AuditedValues]:
    """Return the latest values by record id. A record that no entry or baseline describes is absent."""
    baselines = list_authentic_baselines(organisation_id, model, record_ids)
    entries = get_chain_entries(organisation_id).filter(entity=model.entity_name, entity_id__in=record_ids)
    if baselines:
        baseline_rows = RecordBaseline.unscoped.filter(pk__in=[baseline.pk for baseline in baselines])
        entries = exclude_replaced_entries(entries, baseline_rows)
    baseline_changes = [
        RecordChange(baseline.sequence, baseline.entity_id, orjson.loads(baseline.content))
        for baseline in baselines
    ]
    # At an equal sequence, `merge` yields the entry before the baseline.
    changes = heapq.merge(read_entry_changes(entries), baseline_changes, key=attrgetter("sequence"))

    fields = get_audited_fields(model)
    values_by_id: dict[UUID, AuditedValues] = {}
    for _, record_id, values in changes:
        if values is None:
            values_by_id[record_id] = None
        elif field_values := {key: value for key, value in values.items() if key in fields}:
            values_by_id[record_id] = (values_by_id.get(record_id) or {}) | field_values
    return values_by_id


def list_authentic_baselines(
    organisation_id: UUID, model: type[Entity], record_ids: Collection[UUID]
) -> list[RecordBaseline]:
    rows = RecordBaseline.unscoped.filter(entity=model.entity_name, entity_id__in=record_ids)
    baselines = list(rows.order_by("sequence", "id"))
    attestations = Attestation.unscoped.filter(
        organisation_id=organisation_id,
        kind=AttestationKind.BASELINES,
        pk__in={baseline.attestation_id for baseline in baselines},
    )
    digests = {digest for row in attestations if is_authentic(row) for digest in row.content["digests"]}
    return [baseline for baseline in baselines if compute_baseline_digest(baseline) in digests]


def exclude_replaced_entries(
    entries: QuerySet[AuditEntry], baselines: QuerySet[RecordBaseline]
) -> QuerySet[AuditEntry]:
    replacements = baselines.filter(
        is_complete=True, entity_id=OuterRef("entity_id"), sequence__gte=OuterRef("sequence")
    )
    return entries.filter(~Exists(replacements))


def read_entry_changes(entries: QuerySet[AuditEntry]) -> Iterator[RecordChange]:
    """A payload that was erased or edited changes nothing."""
    columns = ["sequence", "entity_id", "payload_digest", "payload__salt", "payload__content"]
    rows = entries.order_by("sequence").values_list(*columns)
    for sequence, record_id, digest, salt, content in rows.iterator():
        if content is None or compute_payload_digest(salt, content) != digest:
            continue
        payload = orjson.loads(content)
        # An event such as an export has neither side. A deletion has only `before`.
        if payload["before"] is not None or payload["after"] is not None:
            yield RecordChange(sequence, record_id, payload["after"])
