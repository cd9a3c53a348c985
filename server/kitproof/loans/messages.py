"""The notifications about loans and loan requests."""

from uuid import UUID

from kitproof.accounts.selectors import get_supervisor_ids
from kitproof.assets.formatting import describe_asset
from kitproof.assets.restrictions import is_asset_blocked
from kitproof.core.times import format_local_time
from kitproof.loans.models import ConflictReason, Loan, LoanRequest, LoanRequestStatus
from kitproof.notifications.models import NotificationKind
from kitproof.notifications.services import Message

DECISION_BODIES: dict[str, str] = {
    LoanRequestStatus.APPROVED: "Sign for {asset} when you collect it.",
    LoanRequestStatus.DECLINED: "Open your request for {asset} to see why.",
    LoanRequestStatus.CANCELLED: "A supervisor cancelled your request for {asset}.",
}

CONFLICT_BODIES: dict[str, str] = {
    ConflictReason.ASSET_ON_LOAN: "{asset} was lent twice. Confirm who has it.",
    ConflictReason.ASSET_OUT_OF_SERVICE: "{asset} was lent with no signal and is out of service.",
    ConflictReason.ASSET_ARCHIVED: "{asset} was lent with no signal and is archived.",
    ConflictReason.BORROWER_INACTIVE: "{asset} was lent to someone whose account is deactivated.",
    ConflictReason.LOAN_REQUEST_CLOSED: "{asset} was collected on a request that is no longer open.",
}


def format_due_time(row: Loan | LoanRequest) -> str:
    return format_local_time(row.due_at, row.site.time_zone)


def build_request_message(loan_request: LoanRequest) -> Message:
    due_text = format_due_time(loan_request)
    return Message(
        recipient_ids=get_supervisor_ids(loan_request.organisation_id),
        kind=NotificationKind.LOAN_DUE,
        subject=loan_request,
        topic="requested",
        title="Loan request to review",
        body=f"{describe_asset(loan_request.asset)} is requested until {due_text}.",
    )


def build_decision_message(loan_request: LoanRequest) -> Message:
    return Message(
        recipient_ids=[loan_request.borrower_user_id],
        kind=NotificationKind.LOAN_DUE,
        subject=loan_request,
        topic=loan_request.status,
        title=f"Loan request {loan_request.status}",
        body=DECISION_BODIES[loan_request.status].format(asset=describe_asset(loan_request.asset)),
    )


def build_overdue_message(loan: Loan) -> Message:
    return Message(
        recipient_ids=[loan.borrower_user_id, loan.issued_by_id],
        kind=NotificationKind.LOAN_DUE,
        subject=loan,
        topic=f"overdue:{len(loan.extensions)}",
        title="Loan overdue",
        body=f"{describe_asset(loan.asset)} was due back {format_due_time(loan)}.",
    )


def build_extension_message(loan: Loan) -> Message:
    return Message(
        recipient_ids=[loan.borrower_user_id],
        kind=NotificationKind.LOAN_DUE,
        subject=loan,
        topic=f"extended:{len(loan.extensions)}",
        title="Loan extended",
        body=f"{describe_asset(loan.asset)} is now due back {format_due_time(loan)}.",
    )


def build_blocked_message(row: Loan | LoanRequest, cause_id: UUID) -> Message:
    """The borrower is warned once for each `cause_id`."""
    instruction = (
        "Stop using it and return it." if isinstance(row, Loan) else "You cannot collect it for now."
    )
    return Message(
        recipient_ids=[row.borrower_user_id],
        kind=NotificationKind.LOAN_DUE,
        subject=row,
        topic=f"unsafe:{cause_id}",
        title=f"Do not use {row.asset.name}",
        body=f"{describe_asset(row.asset)} is out of service. {instruction}",
        is_urgent=True,
    )


def build_conflict_messages(loan: Loan) -> list[Message]:
    is_blocked = is_asset_blocked(loan.asset, at=loan.received_at)
    supervisor_message = Message(
        recipient_ids=get_supervisor_ids(loan.organisation_id),
        kind=NotificationKind.LOAN_DUE,
        subject=loan,
        topic="conflict",
        title="Loan to settle",
        body=CONFLICT_BODIES[loan.conflict_reason].format(asset=describe_asset(loan.asset)),
        is_urgent=is_blocked,
    )
    return [supervisor_message, build_blocked_message(loan, loan.id)] if is_blocked else [supervisor_message]
