import logging
from uuid import UUID

from django.utils import timezone

from kitproof.accounts.models import Organisation
from kitproof.accounts.selectors import get_admin_ids
from kitproof.documents.formatting import describe_count
from kitproof.notifications.inbox import dismiss_notifications
from kitproof.notifications.models import NotificationKind
from kitproof.notifications.services import Message, send_notifications
from kitproof.verification.attestations import store_attestation_digests
from kitproof.verification.baselines import compact_long_histories
from kitproof.verification.services import Verification, verify_organisation
from kitproof.verification.signatures import compute_digest
from kitproof.verification.stored_heads import store_chain_head
from kitproof.writes.transaction import begin_system_write

logger = logging.getLogger(__name__)


def run_nightly_verification(organisation_id: UUID) -> None:
    try:
        verification = verify_organisation(organisation_id)
        if verification.is_chain_valid and verification.are_records_valid:
            with begin_system_write(organisation_id) as write:
                dismiss_notifications(write, [organisation_id])
        else:
            report_findings(organisation_id, verification)
        if verification.is_chain_valid:
            compact_long_histories(organisation_id)
        store_chain_head(organisation_id)
        store_attestation_digests(organisation_id)
    except Exception:
        # Otherwise a forged value that raises an error would silence the nightly run.
        notify_admins(
            organisation_id,
            topic=f"verification_incomplete:{timezone.now().date()}",
            title="Records could not be verified",
            body="The nightly verification did not finish. Tell whoever runs your Kitproof server.",
        )
        raise


def report_findings(organisation_id: UUID, verification: Verification) -> None:
    """The same findings are logged every night, but notified only once."""
    mismatch_count = len(verification.mismatches)
    fields = {
        "organisationId": str(organisation_id),
        "firstInvalidSequence": verification.first_invalid_sequence,
        "mismatchCount": mismatch_count,
    }
    logger.error("Verification failed.", extra={"fields": fields})
    if verification.is_chain_valid:
        title = "Records do not match the audit trail"
        finding = f"The nightly verification found {describe_count(mismatch_count, 'difference')}."
    else:
        title = "The audit trail has been altered"
        finding = "The nightly verification found entries that were changed or removed."
    digest = compute_digest(verification.first_invalid_sequence, sorted(verification.mismatches))
    body = f"{finding} Open Audit trail and tap Verify for the details."
    notify_admins(organisation_id, topic=f"verification_failed:{digest}", title=title, body=body)


def notify_admins(organisation_id: UUID, *, topic: str, title: str, body: str) -> None:
    with begin_system_write(organisation_id) as write:
        message = Message(
            recipient_ids=get_admin_ids(organisation_id),
            kind=NotificationKind.ISSUE,
            subject=Organisation.unscoped.get(pk=organisation_id),
            topic=topic,
            title=title,
            body=body,
            is_urgent=True,
        )
        send_notifications(write, [message])
