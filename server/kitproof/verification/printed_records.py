"""Verifies the records of one PDF, at a cost that does not grow with the rest of the chain."""

from collections.abc import Collection, Iterator
from typing import Any
from uuid import UUID

from django.db.models import Exists, ForeignKey, OuterRef, Q, QuerySet

from kitproof.audit_chain.selectors import get_chain_entries
from kitproof.audit_chain.verification import find_invalid_sequences
from kitproof.core.models import Entity
from kitproof.verification.records import (
    Mismatch,
    MismatchReason,
    group_ids_by_model,
    verify_records,
)


def verify_printed_rows(organisation_id: UUID, rows: Collection[Entity]) -> dict[Entity, list[Mismatch]]:
    """Return, for each row, its own mismatch and those of the related rows that were loaded with it."""
    keys_by_row = {row: list(list_record_keys(row)) for row in rows}
    all_keys = {key for keys in keys_by_row.values() for key in keys}
    mismatches = find_records_with_invalid_entries(organisation_id, [row.id for row in rows])
    for model, record_ids in group_ids_by_model(all_keys).items():
        mismatches += verify_records(organisation_id, model, record_ids)
    mismatches_by_key = {(mismatch.entity, mismatch.entity_id): mismatch for mismatch in mismatches}
    return {
        row: [mismatches_by_key[key] for key in dict.fromkeys(keys) if key in mismatches_by_key]
        for row, keys in keys_by_row.items()
    }


def list_record_keys(row: Entity) -> Iterator[tuple[str, UUID]]:
    yield row.entity_name, row.id
    for field in row._meta.concrete_fields:
        if (
            isinstance(field, ForeignKey)
            and field.is_cached(row)
            and (related_row := getattr(row, field.name))
        ):
            yield related_row.entity_name, related_row.id


def find_records_with_invalid_entries(organisation_id: UUID, record_ids: list[UUID]) -> list[Mismatch]:
    entries = get_chain_entries(organisation_id).filter(entity_id__in=record_ids)
    sequences = list(entries.values_list("sequence", flat=True))
    invalid_entries = entries.filter(sequence__in=find_invalid_sequences(organisation_id, sequences))
    return [Mismatch(entry.entity, entry.entity_id, MismatchReason.CHANGED) for entry in invalid_entries]


def verify_absent_records(
    organisation_id: UUID, entry_filter: Q, present_rows: QuerySet[Any]
) -> list[Mismatch]:
    """Verify the records that have an entry matching `entry_filter`, but are not among `present_rows`.

    This finds a record that is absent from a PDF because it was deleted, or moved to another asset or date.
    """
    model = present_rows.model
    entries = get_chain_entries(organisation_id).filter(entry_filter, entity=model.entity_name)
    absent_ids = entries.filter(~Exists(present_rows.filter(pk=OuterRef("entity_id")))).values_list(
        "entity_id", flat=True
    )
    return verify_records(organisation_id, model, set(absent_ids))
