"""Who is notified on behalf of a borrower."""

from uuid import UUID

from kitproof.accounts.selectors import get_supervisor_ids
from kitproof.loans.models import Loan, LoanRequest


def get_borrower_contact_ids(row: Loan | LoanRequest) -> list[UUID]:
    """Return the borrower, or the issuer for a borrower who cannot sign in."""
    return [row.borrower_user_id] if row.borrower_user.can_sign_in else get_issuer_contact_ids(row)


def get_issuer_contact_ids(row: Loan | LoanRequest) -> list[UUID]:
    """Return the issuer or approver, or every Supervisor if that user is no longer an active one."""
    issuer = row.issued_by if isinstance(row, Loan) else row.decided_by
    if issuer and issuer.is_active and issuer.is_supervisor:
        return [issuer.id]
    return get_supervisor_ids(row.organisation_id)
