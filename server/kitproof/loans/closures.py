from collections.abc import Sequence

from kitproof.assets.models import Asset
from kitproof.loans.asset_state import refresh_loan_due_at
from kitproof.loans.borrower_assignments import cancel_borrower_assignments
from kitproof.loans.conflicts import notify_open_conflicts, reconcile_conflicts
from kitproof.loans.models import Loan
from kitproof.notifications.inbox import dismiss_notifications
from kitproof.writes.transaction import Write


def apply_closure_effects(write: Write, loan: Loan) -> None:
    """Call once, when a return, a write-off or a settlement closes the open `loan`."""
    dismiss_notifications(write, [loan.id])
    cancel_borrower_assignments(write, loan)


def refresh_custody(write: Write, asset: Asset, changed_loans: Sequence[Loan]) -> None:
    """Derive the conflicts and the status of `asset` after `changed_loans` were closed or settled."""
    reconcile_conflicts(write, asset, since=min(loan.out_at for loan in changed_loans))
    refresh_loan_due_at(write, asset)
    notify_open_conflicts(write, asset)
