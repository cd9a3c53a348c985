from datetime import datetime
from typing import Any
from uuid import UUID

from django.utils import timezone

from kitproof.accounts.models import Organisation
from kitproof.verification.marker_files import MarkerDirectory
from kitproof.verification.models import Attestation, AttestationKind
from kitproof.verification.signatures import (
    compute_attestation_digest,
    compute_signature,
    has_valid_signature,
)


def sign_attestation(attestation: Attestation) -> Attestation:
    attestation.signature = compute_signature(attestation)
    attestation.save()
    return attestation


def create_attestation(organisation_id: UUID, kind: AttestationKind, content: dict[str, Any]) -> Attestation:
    return sign_attestation(Attestation(organisation_id=organisation_id, kind=kind, content=content))


def is_authentic(attestation: Attestation) -> bool:
    directory = MarkerDirectory(attestation.organisation_id, "attestations")
    return has_valid_signature(attestation) or directory.has_marker(compute_attestation_digest(attestation))


def list_attested_contents(organisation_id: UUID, kind: AttestationKind) -> list[dict[str, Any]]:
    attestations = Attestation.unscoped.filter(organisation_id=organisation_id, kind=kind)
    return [attestation.content for attestation in attestations if is_authentic(attestation)]


def store_attestation_digests(organisation_id: UUID) -> None:
    """Copy the digests to the backup storage, so that the attestations survive a change of SECRET_KEY."""
    directory = MarkerDirectory(organisation_id, "attestations")
    stored_digests = set(directory.list_markers())
    for attestation in Attestation.unscoped.filter(organisation_id=organisation_id).iterator(chunk_size=100):
        digest = compute_attestation_digest(attestation)
        if digest not in stored_digests and has_valid_signature(attestation):
            directory.add_marker(digest)


def attest_restore(*, backup_started_at: datetime) -> None:
    """Declare that the entries written since the backup were lost to a restore, and not cut off."""
    content = {"backupStartedAt": backup_started_at.isoformat(), "restoredAt": timezone.now().isoformat()}
    for organisation_id in Organisation.unscoped.values_list("id", flat=True):
        create_attestation(organisation_id, AttestationKind.RESTORE, content)
