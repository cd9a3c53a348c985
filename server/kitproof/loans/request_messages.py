"""The notifications about loan requests. A `booking` is a list of requests with the same `booking_id`."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID

from kitproof.accounts.selectors import get_supervisor_ids
from kitproof.assets.formatting import describe_asset
from kitproof.core.times import format_local_time
from kitproof.loans.contacts import get_borrower_contact_ids
from kitproof.loans.models import Loan, LoanRequest, LoanRequestStatus
from kitproof.notifications.models import NotificationKind
from kitproof.notifications.services import Message

STATUS_BODIES: dict[str, str] = {
    LoanRequestStatus.APPROVED: "Booked {period}: {assets}. It is signed for on collection.",
    LoanRequestStatus.DECLINED: "Open the request for {assets} to see why.",
    LoanRequestStatus.CANCELLED: "A supervisor cancelled the request for {assets}.",
    LoanRequestStatus.EXPIRED: "The request for {assets} ended without a handover.",
}


def describe_assets(booking: Sequence[LoanRequest]) -> str:
    first_asset_text = describe_asset(booking[0].asset)
    return first_asset_text if len(booking) == 1 else f"{first_asset_text} and {len(booking) - 1} more"


def describe_period(loan_request: LoanRequest) -> str:
    time_zone = loan_request.site.time_zone
    start_text = format_local_time(loan_request.start_at, time_zone)
    return f"from {start_text} until {format_local_time(loan_request.due_at, time_zone)}"


def build_review_message(booking: Sequence[LoanRequest]) -> Message:
    return Message(
        recipient_ids=get_supervisor_ids(booking[0].organisation_id),
        kind=NotificationKind.LOAN_DUE,
        subject=booking[0],
        topic="requested",
        title="Loan request to review",
        body=f"Requested {describe_period(booking[0])}: {describe_assets(booking)}.",
    )


def build_status_messages(loan_requests: Iterable[LoanRequest], *, actor_id: UUID | None) -> list[Message]:
    """Return one message for each booking. The user who changed the status is not told."""
    bookings_by_id = defaultdict(list)
    for loan_request in loan_requests:
        bookings_by_id[loan_request.booking_id].append(loan_request)
    return [build_status_message(booking, actor_id) for booking in bookings_by_id.values()]


def build_status_message(booking: Sequence[LoanRequest], actor_id: UUID | None) -> Message:
    first_request = booking[0]
    return Message(
        recipient_ids=[user_id for user_id in get_borrower_contact_ids(first_request) if user_id != actor_id],
        kind=NotificationKind.LOAN_DUE,
        subject=first_request,
        topic=first_request.status,
        title=f"Loan request {first_request.status}",
        body=STATUS_BODIES[first_request.status].format(
            assets=describe_assets(booking), period=describe_period(first_request)
        ),
    )


def build_override_message(loan_request: LoanRequest, loan: Loan) -> Message:
    due_text = format_local_time(loan.due_at, loan.site.time_zone)
    return build_risk_message(
        loan_request,
        topic=f"overridden:{loan.id}:{len(loan.extensions)}",
        title="Booked equipment lent to someone else",
        cause=f"is on loan until {due_text}",
    )


def build_overdue_asset_message(loan_request: LoanRequest, loan: Loan) -> Message:
    due_text = format_local_time(loan.due_at, loan.site.time_zone)
    return build_risk_message(
        loan_request,
        topic=f"overdue:{loan.id}:{len(loan.extensions)}",
        title="Booked equipment is not back",
        cause=f"was due back {due_text}",
    )


def build_risk_message(loan_request: LoanRequest, *, topic: str, title: str, cause: str) -> Message:
    return Message(
        recipient_ids=get_borrower_contact_ids(loan_request),
        kind=NotificationKind.LOAN_DUE,
        subject=loan_request,
        topic=topic,
        title=title,
        body=f"{describe_asset(loan_request.asset)} {cause}. It is booked {describe_period(loan_request)}.",
    )
