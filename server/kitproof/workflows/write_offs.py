from uuid import UUID

from kitproof.accounts.models import User
from kitproof.assets.models import ArchiveReason
from kitproof.loans.closures import apply_closure_effects, refresh_custody
from kitproof.loans.effects import warn_borrowers
from kitproof.loans.messages import build_write_off_message
from kitproof.loans.models import Loan, LoanStatus, WriteOffOutcome
from kitproof.loans.services import reload_open_loan
from kitproof.notifications.services import send_notifications
from kitproof.workflows.assets import mark_assets_archived
from kitproof.workflows.missing_assets import mark_assets_missing
from kitproof.writes.transaction import begin_write


def write_off_loan(
    *, actor: User, client_id: UUID, loan: Loan, outcome: str, note: str, reference: str = ""
) -> Loan:
    """Close `loan` once per `client_id`. Its asset is archived if it was destroyed, and missing otherwise."""
    with begin_write(actor) as write:
        if stored_loan := Loan.unscoped.filter(pk=loan.pk, write_off_id=client_id).first():
            return stored_loan
        loan = reload_open_loan(write, loan)
        write.update_row(
            loan,
            action="written_off",
            write_off_id=client_id,
            write_off_outcome=outcome,
            write_off_note=note,
            write_off_reference=reference,
            written_off_by=actor,
            written_off_at=write.now,
            status=LoanStatus.RETURNED,
            returned_at=write.now,
        )
        # The asset is blocked first, so that the audit trail never shows it as available.
        if outcome == WriteOffOutcome.DESTROYED:
            mark_assets_archived(write, [loan.asset], is_deleted=False, reason=ArchiveReason.SCRAPPED)
            warn_borrowers(write, [loan.asset], cause_id=client_id)
        else:
            mark_assets_missing(write, [loan.asset], since=write.now, cause_id=client_id)
        apply_closure_effects(write, loan)
        refresh_custody(write, loan.asset, [loan])
        send_notifications(write, [build_write_off_message(loan)])
        return write.reload_row(loan)
