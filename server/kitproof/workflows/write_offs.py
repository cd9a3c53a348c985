from collections.abc import Collection
from datetime import timedelta
from typing import Any
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.assets.models import ArchiveReason
from kitproof.loans.closures import apply_closure_effects, refresh_custody
from kitproof.loans.effects import warn_borrowers
from kitproof.loans.messages import build_write_off_message
from kitproof.loans.models import IS_WRITTEN_OFF, Loan, LoanStatus, WriteOffOutcome
from kitproof.loans.services import reload_open_loan
from kitproof.notifications.services import send_notifications
from kitproof.workflows.assets import mark_asset_restored, mark_assets_archived
from kitproof.workflows.missing_assets import mark_assets_missing
from kitproof.writes.transaction import Write, begin_write

# A later correction would change the figures of a past period.
CORRECTION_PERIOD = timedelta(hours=1)


def write_off_loan(
    *,
    actor: User,
    client_id: UUID,
    loan: Loan,
    outcome: str,
    note: str,
    reference: str = "",
    replaced_client_ids: Collection[UUID] = (),
) -> Loan:
    """Close `loan` once per `client_id`, or correct the write-off of `actor` in `replaced_client_ids`."""
    values: dict[str, Any] = {
        "write_off_id": client_id,
        "write_off_outcome": outcome,
        "write_off_note": note,
        "write_off_reference": reference,
    }
    loans = Loan.unscoped.filter(pk=loan.pk)
    replaced_loans = loans.filter(IS_WRITTEN_OFF, written_off_by=actor, write_off_id__in=replaced_client_ids)
    with begin_write(actor) as write:
        if stored_loan := loans.filter(write_off_id=client_id).first():
            return stored_loan
        if stored_loan := replaced_loans.filter(written_off_at__gt=write.now - CORRECTION_PERIOD).first():
            write.update_row(stored_loan, action="write_off_corrected", **values)
            apply_outcome(write, stored_loan, cause_id=client_id)
            return stored_loan
        loan = reload_open_loan(write, loan)
        write.update_row(
            loan,
            action="written_off",
            **values,
            written_off_by=actor,
            written_off_at=write.now,
            status=LoanStatus.RETURNED,
            returned_at=write.now,
        )
        # The asset is blocked first, so that the audit trail never shows it as available.
        apply_outcome(write, loan, cause_id=client_id)
        apply_closure_effects(write, loan)
        refresh_custody(write, loan.asset, [loan])
        send_notifications(write, [build_write_off_message(loan)])
        return write.reload_row(loan)


def apply_outcome(write: Write, loan: Loan, *, cause_id: UUID) -> None:
    """Archive the asset of `loan` if it was destroyed, and mark it as missing otherwise."""
    asset = loan.asset
    if loan.write_off_outcome == WriteOffOutcome.DESTROYED:
        mark_assets_archived(write, [asset], is_deleted=False, reason=ArchiveReason.SCRAPPED)
        warn_borrowers(write, [asset], cause_id=cause_id)
        return
    mark_assets_missing(write, [asset], since=write.now, cause_id=cause_id)
    was_archived_by_replaced_outcome = asset.archived_at == loan.written_off_at
    if was_archived_by_replaced_outcome:
        mark_asset_restored(write, asset)
