"""The notifications about loans."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from django.utils import timezone

from kitproof.accounts.selectors import get_supervisor_ids
from kitproof.assets.formatting import describe_asset
from kitproof.assets.models import Asset
from kitproof.assets.restrictions import Restriction, is_asset_blocked
from kitproof.assets.timed_blocks import is_certificate_blocking
from kitproof.core.times import format_local_time
from kitproof.documents.formatting import describe_score
from kitproof.loans.contacts import get_borrower_contact_ids
from kitproof.loans.models import ConflictReason, Loan, LoanRequest, LoanReturn
from kitproof.notifications.models import NotificationKind
from kitproof.notifications.services import Message

CONFLICT_TOPIC = "conflict"
CONFLICT_BODIES: dict[str, str] = {
    ConflictReason.ASSET_ON_LOAN: "{asset} was lent twice. Confirm who has it.",
    ConflictReason.ASSET_OUT_OF_SERVICE: "{asset} was lent with no signal and is out of service.",
    ConflictReason.ASSET_ARCHIVED: "{asset} was lent with no signal and is archived.",
    ConflictReason.QUALIFICATION_MISSING: "{asset} was lent to someone who has no qualification for it.",
    ConflictReason.QUALIFICATION_EXPIRED: "{asset} was lent to someone whose qualification has expired.",
    ConflictReason.BORROWER_INACTIVE: "{asset} was lent to someone whose account is deactivated.",
    ConflictReason.LOAN_REQUEST_CLOSED: "{asset} was collected on a request that is no longer open.",
    ConflictReason.LOAN_REQUEST_USED: "{asset} was collected on a request that had already been used.",
    ConflictReason.ISSUER_DEMOTED: "{asset} was lent by someone who is no longer a supervisor.",
}


def format_due_time(loan: Loan) -> str:
    return format_local_time(loan.due_at, loan.site.time_zone)


def build_overdue_message(loan: Loan, supervisor_ids: Sequence[UUID]) -> Message:
    """All of `supervisor_ids` replace an issuer who is no longer one of them."""
    responsible_ids = [loan.issued_by_id] if loan.issued_by_id in supervisor_ids else supervisor_ids
    return Message(
        recipient_ids=[loan.borrower_user_id, *responsible_ids],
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


def get_blocked_instruction(row: Loan | LoanRequest) -> str:
    if not row.borrower_user.can_sign_in:
        return "Tell its borrower, who does not get this warning."
    return "Stop using it and return it." if isinstance(row, Loan) else "You cannot collect it for now."


def build_unqualified_message(row: Loan | LoanRequest, block: Restriction) -> Message:
    cause = f"{describe_asset(row.asset)} needs a qualification that is missing or has expired."
    return Message(
        recipient_ids=get_borrower_contact_ids(row),
        kind=NotificationKind.LOAN_DUE,
        subject=row,
        topic=f"{block.code}:{block.ref_id}",
        title=f"Not authorised to use {row.asset.name}",
        body=f"{cause} {get_blocked_instruction(row)}",
        is_urgent=True,
    )


def build_blocked_message(row: Loan | LoanRequest, cause_id: UUID) -> Message:
    """The borrower is warned once for each `cause_id`."""
    return Message(
        recipient_ids=get_borrower_contact_ids(row),
        kind=NotificationKind.LOAN_DUE,
        subject=row,
        topic=f"unsafe:{cause_id}",
        title=f"Do not use {row.asset.name}",
        body=f"{describe_asset(row.asset)} {describe_block(row.asset)}. {get_blocked_instruction(row)}",
        is_urgent=True,
    )


def describe_block(asset: Asset) -> str:
    if asset.missing_since:
        return "is marked as missing"
    for summary in asset.certificate_summaries:
        if is_certificate_blocking(summary, timezone.now()):
            return f"is out of service and needs a certificate: {summary['typeName']}"
    return "is out of service"


def build_conflict_message(loan: Loan, *, at: datetime) -> Message:
    return Message(
        recipient_ids=get_supervisor_ids(loan.organisation_id),
        kind=NotificationKind.LOAN_DUE,
        subject=loan,
        topic=CONFLICT_TOPIC,
        title="Loan to settle",
        body=CONFLICT_BODIES[loan.conflict_reason].format(asset=describe_asset(loan.asset)),
        is_urgent=is_asset_blocked(loan.asset, at=at),
    )


def build_settlement_message(loan: Loan) -> Message:
    asset = describe_asset(loan.asset)
    if loan.returned_at:
        title, body = "Loan closed", f"A supervisor closed your loan of {asset}. Tell them if you have it."
    else:
        title, body = "Loan confirmed", f"{asset} stays on loan to you, due back {format_due_time(loan)}."
    return Message(
        recipient_ids=[loan.borrower_user_id],
        kind=NotificationKind.LOAN_DUE,
        subject=loan,
        topic=f"settled:{loan.settled_at}",
        title=title,
        body=body,
    )


def build_lower_score_message(loan_return: LoanReturn) -> Message:
    loan = loan_return.loan
    out_score = describe_score(loan.out_condition["score"])
    return_score = describe_score(loan_return.condition["score"])
    return Message(
        recipient_ids=set(get_supervisor_ids(loan.organisation_id)) - {loan_return.author_id},
        kind=NotificationKind.LOAN_DUE,
        subject=loan,
        topic=f"worse:{loan_return.id}",
        title=f"Came back worse: {loan.asset.name}",
        body=f"{describe_asset(loan.asset)} was lent as {out_score}, and returned as {return_score}.",
    )


def build_unrelated_photo_message(loan_return: LoanReturn) -> Message:
    loan = loan_return.loan
    return Message(
        recipient_ids=set(get_supervisor_ids(loan.organisation_id)) - {loan_return.author_id},
        kind=NotificationKind.LOAN_DUE,
        subject=loan,
        topic=f"photo_unrelated:{loan_return.id}",
        title=f"Check what came back: {loan.asset.name}",
        body=f"The return photo does not look like {describe_asset(loan.asset)}.",
    )


def build_write_off_message(loan: Loan) -> Message:
    return Message(
        recipient_ids=[loan.borrower_user_id],
        kind=NotificationKind.LOAN_DUE,
        subject=loan,
        topic="written_off",
        title="Loan closed",
        body=f"A supervisor recorded {describe_asset(loan.asset)} as {loan.write_off_outcome}.",
    )


def build_superseded_write_off_message(loan: Loan) -> Message:
    asset, outcome = describe_asset(loan.asset), loan.write_off_outcome
    return Message(
        recipient_ids=get_supervisor_ids(loan.organisation_id),
        kind=NotificationKind.LOAN_DUE,
        subject=loan,
        topic="write_off_superseded",
        title="Returned after a write-off",
        body=f"{asset} was recorded as {outcome}, but a signed return has arrived. Check where it is.",
    )
