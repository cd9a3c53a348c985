from typing import Any

from django.core.management import BaseCommand

from kitproof.verification.attestations import is_authentic, sign_attestation
from kitproof.verification.models import Attestation


class Command(BaseCommand):
    help = (
        "After a change of SECRET_KEY, sign the attestations that the backup storage does not confirm. "
        "This trusts the database, so run verify_audit_chain before changing the key."
    )

    def handle(self, *arguments: Any, **options: Any) -> None:
        signed_count = 0
        for attestation in Attestation.unscoped.iterator(chunk_size=100):
            if not is_authentic(attestation):
                sign_attestation(attestation)
                signed_count += 1
        self.stdout.write(f"Signed {signed_count} attestations.")
