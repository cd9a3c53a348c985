from typing import NamedTuple
from uuid import UUID

from django.db.models import QuerySet

from kitproof.audit_chain.models import AuditCheckpoint, AuditEntry
from kitproof.core.models import WriteCounter


class ChainLink(NamedTuple):
    sequence: int
    hash: str


def get_chain_head(organisation_id: UUID) -> ChainLink:
    counter = WriteCounter.objects.get(pk=organisation_id)
    return ChainLink(counter.audit_sequence, counter.audit_head_hash)


def get_chain_checkpoint(organisation_id: UUID) -> ChainLink:
    checkpoint = AuditCheckpoint.unscoped.filter(pk=organisation_id).first() or AuditCheckpoint()
    return ChainLink(checkpoint.sequence, checkpoint.hash)


def get_entries_in_range(
    organisation_id: UUID, after_sequence: int, last_sequence: int
) -> QuerySet[AuditEntry]:
    return AuditEntry.unscoped.filter(
        organisation_id=organisation_id, sequence__gt=after_sequence, sequence__lte=last_sequence
    )


def get_chain_entries(organisation_id: UUID) -> QuerySet[AuditEntry]:
    """A row before the checkpoint or after the head is not verified, and so is not part of the chain."""
    checkpoint, head = get_chain_checkpoint(organisation_id), get_chain_head(organisation_id)
    return get_entries_in_range(organisation_id, checkpoint.sequence, head.sequence)
