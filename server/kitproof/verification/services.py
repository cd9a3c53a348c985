import logging
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from uuid import UUID

from kitproof.audit_chain.printed_heads import PrintedHeadStatus, compare_printed_head
from kitproof.audit_chain.selectors import ChainLink
from kitproof.audit_chain.verification import ChainVerification, verify_audit_chain
from kitproof.media.models import Media
from kitproof.media.storage import STORAGE_ERRORS
from kitproof.verification.checkpoints import is_checkpoint_valid
from kitproof.verification.consistency import verify_derived_columns
from kitproof.verification.files import verify_files
from kitproof.verification.mismatch_details import DetailedMismatch, add_mismatch_details
from kitproof.verification.records import Mismatch, MismatchReason, verify_records
from kitproof.verification.steps import read_record_batches
from kitproof.verification.stored_heads import StoredHeadComparison, StoredHeadStatus, compare_stored_heads

MAX_MISMATCH_COUNT = 1000

logger = logging.getLogger(__name__)


@dataclass(frozen=True, kw_only=True)
class Verification:
    chain: ChainVerification
    is_checkpoint_valid: bool
    # None before the last step.
    stored_heads: StoredHeadComparison | None
    printed_head_status: PrintedHeadStatus | None
    mismatches: list[DetailedMismatch]

    @property
    def first_invalid_sequence(self) -> int | None:
        if not self.is_checkpoint_valid:
            return 1
        if self.chain.is_chain_valid and self.stored_heads:
            return self.stored_heads.first_invalid_sequence
        return self.chain.first_invalid_sequence

    @property
    def next_after_sequence(self) -> int | None:
        return self.chain.next_after_sequence if self.is_chain_valid else None

    @property
    def is_chain_valid(self) -> bool:
        return self.first_invalid_sequence is None

    @property
    def are_records_valid(self) -> bool:
        return not self.mismatches


def verify_organisation(
    organisation_id: UUID,
    *,
    after_sequence: int = 0,
    step_size: int | None = None,
    printed_head: ChainLink | None = None,
) -> Verification:
    """Verify everything, or one step: the `step_size` entries after `after_sequence`, and their records."""
    chain = verify_audit_chain(organisation_id, after_sequence=after_sequence, step_size=step_size)
    has_valid_checkpoint = is_checkpoint_valid(organisation_id)
    printed_head_status = compare_printed_head(organisation_id, printed_head) if printed_head else None
    if printed_head_status == PrintedHeadStatus.BEFORE_CHECKPOINT and not has_valid_checkpoint:
        printed_head_status = PrintedHeadStatus.DIFFERS
    mismatches = list(islice(find_mismatches(organisation_id, chain), MAX_MISMATCH_COUNT))
    return Verification(
        chain=chain,
        is_checkpoint_valid=has_valid_checkpoint,
        stored_heads=None if chain.next_after_sequence else compare_available_heads(organisation_id),
        printed_head_status=printed_head_status,
        mismatches=exclude_explained_inconsistencies(add_mismatch_details(organisation_id, mismatches)),
    )


def compare_available_heads(organisation_id: UUID) -> StoredHeadComparison:
    try:
        return compare_stored_heads(organisation_id)
    except STORAGE_ERRORS:
        logger.exception("The chain heads could not be read from the backup storage.")
        return StoredHeadComparison(StoredHeadStatus.UNAVAILABLE)


def find_mismatches(organisation_id: UUID, step: ChainVerification) -> Iterator[Mismatch]:
    for model, record_ids in read_record_batches(organisation_id, step):
        mismatches = verify_records(organisation_id, model, record_ids)
        yield from mismatches
        matching_ids = record_ids - {row.entity_id for row in mismatches}
        yield from verify_derived_columns(organisation_id, model, matching_ids)
        if model is Media:
            yield from verify_files(organisation_id, matching_ids)


def exclude_explained_inconsistencies(mismatches: list[DetailedMismatch]) -> list[DetailedMismatch]:
    """A forged record also differs from the untouched summary of it on its asset."""
    explained_ids = {row.asset_id for row in mismatches if row.reason != MismatchReason.INCONSISTENT}
    return [
        row
        for row in mismatches
        if row.reason != MismatchReason.INCONSISTENT or row.entity_id not in explained_ids
    ]


def is_chain_prefix_valid(organisation_id: UUID, *, entry_count: int) -> bool:
    """Return whether the first `entry_count` entries can be deleted without hiding an alteration."""
    stored_head_status = compare_available_heads(organisation_id).status
    return (
        stored_head_status in (StoredHeadStatus.MATCHES, StoredHeadStatus.NONE_STORED)
        and is_checkpoint_valid(organisation_id)
        and verify_audit_chain(organisation_id, step_size=entry_count).is_chain_valid
    )
