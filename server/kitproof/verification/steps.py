"""Divides an organisation's records among the steps of a verification, which are ranges of the chain."""

from collections.abc import Iterator
from itertools import islice
from uuid import UUID

from django.db.models import Exists, OuterRef

from kitproof.audit_chain.selectors import get_chain_entries, get_entries_in_range
from kitproof.audit_chain.verification import ChainVerification
from kitproof.core.models import Entity
from kitproof.verification.audited_values import get_verified_models
from kitproof.verification.models import RecordBaseline
from kitproof.verification.records import get_organisation_rows, group_ids_by_model

RECORDS_PER_BATCH = 1000
MAX_UUID_VALUE = 2**128 - 1

RecordBatch = tuple[type[Entity], set[UUID]]


def read_record_batches(organisation_id: UUID, step: ChainVerification) -> Iterator[RecordBatch]:
    yield from read_batches_with_entries(organisation_id, step)
    for model in get_verified_models().values():
        yield from read_batches_without_entries(organisation_id, model, get_id_range(step))


def read_batches_with_entries(organisation_id: UUID, step: ChainVerification) -> Iterator[RecordBatch]:
    """A record belongs to the step that holds its first entry."""
    record_entries = get_chain_entries(organisation_id).filter(
        entity=OuterRef("entity"), entity_id=OuterRef("entity_id")
    )
    is_first_entry = ~Exists(record_entries.filter(sequence__lt=OuterRef("sequence")))
    for after_sequence in range(step.after_sequence, step.last_sequence, RECORDS_PER_BATCH):
        last_sequence = min(after_sequence + RECORDS_PER_BATCH, step.last_sequence)
        entries = get_entries_in_range(organisation_id, after_sequence, last_sequence).filter(is_first_entry)
        yield from group_ids_by_model(entries.order_by("sequence").values_list("entity", "entity_id")).items()


def get_id_range(step: ChainVerification) -> tuple[UUID, UUID]:
    """Records without entries are divided by id: a tenth of the chain takes a tenth of all ids."""
    if step.entry_count <= 0:
        return UUID(int=0), UUID(int=MAX_UUID_VALUE)
    checkpoint_sequence = step.head_sequence - step.entry_count
    first_id, last_id = (
        UUID(int=MAX_UUID_VALUE * (sequence - checkpoint_sequence) // step.entry_count)
        for sequence in (step.after_sequence, step.last_sequence)
    )
    return first_id, last_id


def read_batches_without_entries(
    organisation_id: UUID, model: type[Entity], id_range: tuple[UUID, UUID]
) -> Iterator[RecordBatch]:
    """Find rows that were inserted or have outlived their entries, and baselines whose rows are gone."""
    entries = get_chain_entries(organisation_id).filter(entity=model.entity_name)
    rows = get_organisation_rows(organisation_id, model).filter(
        ~Exists(entries.filter(entity_id__range=id_range, entity_id=OuterRef("id"))), id__range=id_range
    )
    baselines = RecordBaseline.unscoped.filter(
        ~Exists(entries.filter(entity_id__range=id_range, entity_id=OuterRef("entity_id"))),
        attestation__organisation_id=organisation_id,
        entity=model.entity_name,
        entity_id__range=id_range,
    )
    record_ids = rows.values_list("id", flat=True).union(baselines.values_list("entity_id")).iterator()
    while batch_ids := set(islice(record_ids, RECORDS_PER_BATCH)):
        yield model, batch_ids
