"""What lets a person find the record that a mismatch is about."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from kitproof.audit_chain.selectors import get_chain_entries
from kitproof.media.models import MediaLink
from kitproof.verification.records import Mismatch, MismatchReason, get_organisation_rows, group_ids_by_model


class DetailedMismatch(NamedTuple):
    entity: str
    entity_id: UUID
    reason: MismatchReason
    asset_id: UUID | None
    recorded_at: datetime | None


def add_mismatch_details(organisation_id: UUID, mismatches: list[Mismatch]) -> list[DetailedMismatch]:
    """A photo or signature takes the details of the record that names it."""
    mismatch_ids = [mismatch.entity_id for mismatch in mismatches]
    linked_ids = dict(MediaLink.objects.filter(media__in=mismatch_ids).values_list("media_id", "row_id"))
    record_ids = [linked_ids.get(mismatch_id, mismatch_id) for mismatch_id in mismatch_ids]

    details_by_id: dict[UUID, tuple[UUID | None, datetime | None]] = {}
    inserted_keys = [
        (row.entity, row.entity_id) for row in mismatches if row.reason == MismatchReason.INSERTED
    ]
    for model, inserted_ids in group_ids_by_model(inserted_keys).items():
        for row in get_organisation_rows(organisation_id, model).filter(pk__in=inserted_ids):
            details_by_id[row.id] = (row.get_audit_asset_id(), None)
    entries = get_chain_entries(organisation_id).filter(entity_id__in=record_ids)
    for first_entry in entries.order_by("entity_id", "sequence").distinct("entity_id"):
        details_by_id[first_entry.entity_id] = (first_entry.asset_id, first_entry.at)
    return [
        DetailedMismatch(*mismatch, *details_by_id.get(record_id, (None, None)))
        for mismatch, record_id in zip(mismatches, record_ids, strict=True)
    ]
