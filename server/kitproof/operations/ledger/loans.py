"""Staff may collect only on an approval, so without it a handover that their device resends is refused."""

from datetime import timedelta

from django.db.models import Q
from django.db.models.functions import Now

from kitproof.assets.models import Asset
from kitproof.loans.models import LoanRequest, LoanRequestStatus
from kitproof.loans.reservations import refresh_booked_periods
from kitproof.operations.ledger.base import LedgerKind
from kitproof.writes.transaction import Write

# A device resends the records of this period after a restore.
RESEND_PERIOD = timedelta(days=7)
APPROVAL_FIELD_NAMES = ["asset_id", "start_at", "due_at", "decided_by_id", "decided_at"]


def replay_approval(write: Write, recorded: LoanRequest, restored: LoanRequest | None) -> None:
    """A fulfilled request also returns as approved. Its resent handover fulfils it again."""
    if restored and restored.status != LoanRequestStatus.REQUESTED:
        return
    asset = Asset.unscoped.filter(pk=recorded.asset_id, archived_at=None).first()
    if asset is None or recorded.borrower_user.erased_at:
        return
    recorded.site_id, recorded.status = asset.site_id, LoanRequestStatus.APPROVED
    if restored:
        changes = {name: getattr(recorded, name) for name in [*APPROVAL_FIELD_NAMES, "site_id", "status"]}
        write.update_row(restored, action="approved", **changes)
    else:
        write.create_row(recorded, action="approved")
    write.update_row(asset, has_history=True)
    refresh_booked_periods(write, [asset])


APPROVED_REQUEST = LedgerKind(
    name="approved_request",
    model=LoanRequest,
    condition=Q(
        status__in=[LoanRequestStatus.APPROVED, LoanRequestStatus.FULFILLED],
        decided_by__isnull=False,
        due_at__gte=Now() - RESEND_PERIOD,
    ),
    field_names=[*APPROVAL_FIELD_NAMES, "booking_id", "borrower_user_id", "requested_at"],
    replay_row=replay_approval,
)
