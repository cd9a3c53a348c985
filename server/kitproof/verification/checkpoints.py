"""Whether the entries before the checkpoint were removed by retention."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from kitproof.accounts.models import Organisation
from kitproof.audit_chain.models import AuditEntry
from kitproof.audit_chain.selectors import ChainLink, get_chain_checkpoint, get_chain_entries
from kitproof.verification.attestations import create_attestation, list_attested_contents
from kitproof.verification.models import Attestation, AttestationKind

MIN_RETENTION_PERIOD = timedelta(days=365)


def attest_checkpoint(organisation_id: UUID, checkpoint: ChainLink) -> None:
    Attestation.unscoped.filter(organisation_id=organisation_id, kind=AttestationKind.CHECKPOINT).delete()
    create_attestation(organisation_id, AttestationKind.CHECKPOINT, checkpoint._asdict())


def find_last_purge(entries: QuerySet[AuditEntry], record_type: str) -> AuditEntry | None:
    """Return the last of `entries` in which retention reports a deleted batch of `record_type`."""
    purges = entries.filter(entity="organisation", action="records_purged", at__lte=timezone.now())
    return (
        purges.filter(payload__content__contains=f'"recordType":"{record_type}"').order_by("sequence").last()
    )


def is_checkpoint_plausible(entries: QuerySet[AuditEntry], organisation_created_at: datetime) -> bool:
    """Return whether retention reported deleting entries at a time when some could have expired."""
    purge = find_last_purge(entries, "audit entry")
    return purge is not None and purge.at - organisation_created_at >= MIN_RETENTION_PERIOD


def is_checkpoint_valid(organisation_id: UUID) -> bool:
    checkpoint = get_chain_checkpoint(organisation_id)
    if checkpoint == ChainLink(sequence=0, hash=""):
        return True
    if checkpoint._asdict() not in list_attested_contents(organisation_id, AttestationKind.CHECKPOINT):
        # Retention may have replaced the checkpoint and its attestation between the two queries.
        return get_chain_checkpoint(organisation_id) != checkpoint and is_checkpoint_valid(organisation_id)
    organisation = Organisation.unscoped.get(pk=organisation_id)
    return is_checkpoint_plausible(get_chain_entries(organisation_id), organisation.created_at)
