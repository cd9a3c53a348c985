"""Stores the baselines that keep records verifiable after retention and erasure."""

import secrets
from collections.abc import Collection, Iterable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from django.db.models import CASCADE, Count, Exists, ForeignKey, OuterRef, QuerySet

from kitproof.audit_chain.selectors import get_chain_entries, get_chain_head
from kitproof.core.batching import split_into_batches
from kitproof.core.json_codec import encode_json
from kitproof.core.models import Entity
from kitproof.core.naming import convert_to_camel_case
from kitproof.verification.attestations import create_attestation
from kitproof.verification.audited_values import (
    AuditedValues,
    exclude_replaced_entries,
    get_verified_models,
    load_audited_values,
)
from kitproof.verification.models import Attestation, AttestationKind, RecordBaseline
from kitproof.verification.records import compare_records, group_ids_by_model
from kitproof.verification.signatures import compute_baseline_digest
from kitproof.writes.transaction import Write, begin_system_write

# A record with more entries than this gets a baseline, so that a PDF need not replay its whole history.
MAX_REPLAYED_ENTRY_COUNT = 20
RECORDS_PER_WRITE = 200


def replace_baselines(write: Write, model: type[Entity], values_by_id: Mapping[UUID, AuditedValues]) -> None:
    """Store the values that the records have before the entries of `write`."""
    if not values_by_id:
        return
    head_sequence = get_chain_head(write.organisation_id).sequence
    baselines = [
        RecordBaseline(
            entity=model.entity_name,
            entity_id=record_id,
            sequence=head_sequence,
            is_complete=True,
            salt=secrets.token_hex(16),
            content=encode_json(values).decode(),
        )
        for record_id, values in values_by_id.items()
    ]
    digests = [compute_baseline_digest(baseline) for baseline in baselines]
    attestation = create_attestation(write.organisation_id, AttestationKind.BASELINES, {"digests": digests})
    for baseline in baselines:
        baseline.attestation = attestation
    RecordBaseline.unscoped.filter(entity=model.entity_name, entity_id__in=values_by_id).delete()
    RecordBaseline.unscoped.bulk_create(baselines)


def store_baselines(write: Write, record_keys: Iterable[tuple[str, UUID]]) -> None:
    """Keep the audited values of `(entity name, id)` pairs. Values are never taken from the rows."""
    for model, record_ids in group_ids_by_model(record_keys).items():
        values_by_id = load_audited_values(write.organisation_id, model, record_ids)
        replace_baselines(write, model, {key: values for key, values in values_by_id.items() if values})


def declare_purged_records(write: Write, model: type[Entity], record_ids: Collection[UUID]) -> None:
    """Call before retention deletes the records. It covers those that are deleted with them by a cascade.

    A record that mismatches is not declared, so backdating a row is no way to have it deleted unnoticed.
    """
    mismatches = compare_records(write.organisation_id, model, record_ids)
    valid_ids = set(record_ids) - {mismatch.entity_id for mismatch in mismatches}
    replace_baselines(write, model, dict.fromkeys(valid_ids))
    for referrer in get_verified_models().values():
        for field in referrer._meta.concrete_fields:
            if (
                isinstance(field, ForeignKey)
                and field.related_model is model
                and field.remote_field.on_delete is CASCADE
            ):
                rows = referrer.unscoped.filter(**{f"{field.name}__in": record_ids})
                declare_purged_records(write, referrer, list(rows.values_list("id", flat=True)))


@contextmanager
def keep_verifiable(write: Write, rows: QuerySet[Any], erased_field_names: Sequence[str]) -> Iterator[None]:
    """Wrap an erasure that overwrites the named fields unaudited, and deletes the payloads that hold them."""
    values_by_id = load_audited_values(
        write.organisation_id, rows.model, list(rows.values_list("id", flat=True))
    )
    yield
    for row in rows.values("id", *erased_field_names):
        if values := values_by_id.get(row["id"]):
            values.update({convert_to_camel_case(name): row[name] for name in erased_field_names})
    replace_baselines(write, rows.model, values_by_id)


def compact_long_histories(organisation_id: UUID) -> None:
    entries = exclude_replaced_entries(get_chain_entries(organisation_id), RecordBaseline.unscoped.all())
    counts = entries.values("entity", "entity_id").annotate(entry_count=Count("id"))
    long_histories = counts.filter(entry_count__gt=MAX_REPLAYED_ENTRY_COUNT)
    for batch in split_into_batches(long_histories.values_list("entity", "entity_id"), RECORDS_PER_WRITE):
        with begin_system_write(organisation_id) as write:
            store_baselines(write, batch)


def delete_obsolete_baselines(organisation_id: UUID) -> None:
    """The baseline of a purged record is needed only while the chain has an entry about the record."""
    with begin_system_write(organisation_id):
        attestations = Attestation.unscoped.filter(
            organisation_id=organisation_id, kind=AttestationKind.BASELINES
        )
        has_entry = Exists(get_chain_entries(organisation_id).filter(entity_id=OuterRef("entity_id")))
        RecordBaseline.unscoped.filter(~has_entry, attestation__in=attestations, content="null").delete()
        attestations.filter(baselines=None).delete()
