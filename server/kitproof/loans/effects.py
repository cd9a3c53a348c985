"""What a change to an asset does to its loans and loan requests."""

from collections.abc import Sequence
from uuid import UUID

from kitproof.assets.models import Asset
from kitproof.loans import messages, request_messages
from kitproof.loans.models import OPEN_REQUEST_STATUSES, Loan, LoanRequest, LoanRequestStatus
from kitproof.loans.reservations import refresh_booked_periods
from kitproof.notifications.inbox import dismiss_notifications
from kitproof.notifications.services import send_notifications
from kitproof.writes.transaction import Write


def warn_borrowers(write: Write, assets: Sequence[Asset], *, cause_id: UUID) -> None:
    """Tell each user who holds one of `assets`, or has an approved request for it, that it is blocked.

    Call it when a blocking restriction begins. A user is warned once for each `cause_id`.
    """
    open_loans = Loan.get_organisation_rows(write.organisation_id).filter(asset__in=assets, returned_at=None)
    approved_requests = LoanRequest.get_organisation_rows(write.organisation_id).filter(
        asset__in=assets, status=LoanRequestStatus.APPROVED
    )
    rows: list[Loan | LoanRequest] = [
        *open_loans.select_related("asset", "borrower_user"),
        *approved_requests.select_related("asset", "borrower_user"),
    ]
    send_notifications(write, [messages.build_blocked_message(row, cause_id) for row in rows])


def cancel_archived_asset_requests(write: Write, assets: Sequence[Asset]) -> None:
    archived_assets = [asset for asset in assets if asset.archived_at]
    loan_requests = list(
        LoanRequest.get_organisation_rows(write.organisation_id)
        .filter(asset__in=archived_assets, status__in=OPEN_REQUEST_STATUSES)
        .select_related("asset", "site", "borrower_user")
    )
    close_requests(write, loan_requests, LoanRequestStatus.CANCELLED)
    notify_status_change(write, loan_requests)


def close_requests(write: Write, loan_requests: Sequence[LoanRequest], status: LoanRequestStatus) -> None:
    reserved_assets = {row.asset for row in loan_requests if row.status == LoanRequestStatus.APPROVED}
    changes: dict[str, object] = {"status": status}
    if status == LoanRequestStatus.CANCELLED:
        changes |= {"cancelled_by_id": write.actor_id, "cancelled_at": write.now}
    write.update_rows(((row, changes) for row in loan_requests), action=status.value)
    refresh_booked_periods(write, reserved_assets)
    dismiss_notifications(write, [row.id for row in loan_requests])


def notify_status_change(write: Write, loan_requests: Sequence[LoanRequest]) -> None:
    send_notifications(write, request_messages.build_status_messages(loan_requests, actor_id=write.actor_id))
