from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.accounts.role_history import was_demoted_since
from kitproof.assets.flags import compute_condition_flags, compute_record_flags
from kitproof.assets.models import Asset
from kitproof.assets.restrictions import USER_BLOCK_CODES, is_asset_blocked
from kitproof.core.errors import ConflictError, ForbiddenError, RequestError
from kitproof.core.times import get_end_of_day, get_local_date
from kitproof.loans import conflicts, messages
from kitproof.loans.borrower_assignments import assign_skipped_inspections
from kitproof.loans.effects import close_requests
from kitproof.loans.evidence import Evidence, LoanCondition, apply_evidence, validate_signature
from kitproof.loans.loan_requests import get_overlapping_requests
from kitproof.loans.models import OPEN_REQUEST_STATUSES, ConflictReason, Loan, LoanRequest, LoanRequestStatus
from kitproof.loans.reservations import override_reservations
from kitproof.loans.restrictions import (
    ShownRestriction,
    build_loan_restrictions,
    find_handover_block_reason,
    find_qualification_reason,
    get_handover_time,
    validate_user_qualified,
)
from kitproof.notifications.services import send_notifications
from kitproof.writes.transaction import Write, begin_write

# How long after a demotion a device without a connection may still allow a handover.
MAX_STALE_ROLE_AGE = timedelta(days=30)
# How long after its due time a handover that was in progress can still be signed.
HANDOVER_GRACE_PERIOD = timedelta(minutes=15)


def lend_asset(
    *,
    actor: User,
    client_id: UUID,
    asset: Asset,
    borrower_user: User,
    out_at: datetime,
    due_at: datetime,
    out_condition: LoanCondition,
    out_signature_key: UUID,
    signature_point_count: int,
    shown_restrictions: Sequence[ShownRestriction] = (),
    loan_request: LoanRequest | None = None,
    override_reservation: bool = False,
    recorded_offline: bool = False,
    is_return_queued: bool = False,
) -> Loan:
    validate_signature(signature_point_count)
    with begin_write(actor) as write:
        asset = write.reload_row(asset)
        loan = Loan(
            id=client_id,
            organisation_id=actor.organisation_id,
            author=actor,
            asset=asset,
            site_id=asset.site_id,
            borrower_user=write.reload_row(borrower_user),
            out_at=min(out_at, write.now),
            signed_due_at=due_at,
            due_at=due_at,
            out_condition=out_condition,
            out_signature_key=out_signature_key,
            received_at=write.now,
            recorded_offline=recorded_offline,
        )
        loan.due_at = resolve_due_time(loan, due_at)
        loan.loan_request = write.reload_row(loan_request) if loan_request else find_handover_request(loan)
        loan.issued_by = get_issuer(loan)
        loan.restrictions = build_loan_restrictions(loan, shown_restrictions)
        loan.conflict_reason = find_conflict_reason(loan)
        loan.flags = compute_record_flags(asset, device_time=out_at, received_at=write.now)
        loan.flags += compute_condition_flags(out_condition)
        store_loan(write, loan)
        # A loan that has already been returned puts no booking at risk.
        if not (recorded_offline and is_return_queued):
            can_override = recorded_offline or (override_reservation and actor.is_supervisor)
            override_reservations(write, loan, start_at=get_handover_time(loan), is_allowed=can_override)
        fulfil_request(write, loan)
        if recorded_offline:
            notify_offline_handover(write, loan, is_return_queued=is_return_queued)
    return loan


def resolve_due_time(loan: Loan, due_at: datetime) -> datetime:
    """A `due_at` that had passed at the handover becomes the end of that day at the site."""
    if due_at > loan.out_at:
        return due_at
    time_zone = loan.site.time_zone
    # In the last second of a day, its 23:59:59 has passed too.
    return get_end_of_day(get_local_date(loan.out_at + timedelta(seconds=1), time_zone), time_zone)


def find_handover_request(loan: Loan) -> LoanRequest | None:
    """An offline handover cannot have answered a request that was made after it."""
    handover_time = get_handover_time(loan)
    requests = get_overlapping_requests(
        loan.asset, loan.borrower_user, start_at=handover_time, due_at=loan.due_at
    ).filter(requested_at__lte=handover_time)
    open_request = requests.filter(status__in=OPEN_REQUEST_STATUSES).first()
    if open_request or loan.author.is_supervisor or not loan.recorded_offline:
        return open_request
    # The approval that allowed an offline collection may have been closed since.
    return requests.exclude(decided_by=None).exclude(status=LoanRequestStatus.DECLINED).last()


def fulfil_request(write: Write, loan: Loan) -> None:
    request = loan.loan_request
    if request is None:
        return
    expired_after_handover = request.status == LoanRequestStatus.EXPIRED and not is_approval_closed(loan)
    if request.status in OPEN_REQUEST_STATUSES or expired_after_handover:
        close_requests(write, [request], LoanRequestStatus.FULFILLED)


def get_issuer(loan: Loan) -> User:
    """Return the user whose authority the device had for the handover."""
    if loan.author.is_supervisor:
        return loan.author
    if approver := find_approver(loan):
        return approver
    if loan.recorded_offline and was_demoted_since(loan.author, loan.out_at - MAX_STALE_ROLE_AGE):
        return loan.author
    raise ForbiddenError("loan_not_approved", "Staff need an approved loan request of their own.")


def find_approver(loan: Loan) -> User | None:
    """Return the Supervisor who approved a loan that its borrower recorded.

    The request may have been closed after its approval, which a device that was offline cannot know.
    """
    request = loan.loan_request
    if (
        request is None
        or request.status == LoanRequestStatus.DECLINED
        or loan.borrower_user_id != loan.author_id
        or (not loan.recorded_offline and is_request_used(request))
    ):
        return None
    if request.decided_by and loan.signed_due_at > resolve_due_time(loan, request.due_at):
        message = f"dueAt is later than the approved {request.due_at.isoformat()}."
        raise ForbiddenError("loan_not_approved", message, field_name="dueAt")
    return request.decided_by


def is_request_used(request: LoanRequest) -> bool:
    return request.status == LoanRequestStatus.FULFILLED or request.loans.exists()


def find_conflict_reason(loan: Loan) -> str:
    """For an offline handover, `conflicts.py` derives the reasons that depend on other loans."""
    if block_reason := find_handover_block_reason(loan):
        return block_reason
    if reason := find_qualification_reason(loan.asset, loan.borrower_user_id, at=loan.received_at):
        return reason
    if loan.asset.loan_due_at and not loan.recorded_offline:
        return ConflictReason.ASSET_ON_LOAN
    if not loan.borrower_user.is_active:
        return ConflictReason.BORROWER_INACTIVE
    if loan.author.is_supervisor:
        return ""
    if loan.issued_by == loan.author:
        return ConflictReason.ISSUER_DEMOTED
    return ConflictReason.LOAN_REQUEST_CLOSED if is_approval_closed(loan) else ""


def is_approval_closed(loan: Loan) -> bool:
    request = loan.loan_request
    return request is not None and (
        request.status == LoanRequestStatus.CANCELLED
        or get_handover_time(loan) > request.due_at + HANDOVER_GRACE_PERIOD
    )


def validate_online_loan(loan: Loan) -> None:
    """An offline handover has already happened, so only an online one is refused."""
    if loan.conflict_reason in USER_BLOCK_CODES:
        validate_user_qualified(loan.asset, loan.borrower_user_id, at=loan.received_at)
    if loan.conflict_reason:
        code = str(loan.conflict_reason)
        raise ConflictError(code, f"Asset {loan.asset_id} cannot be lent: {code}.")
    if loan.out_at > loan.signed_due_at + HANDOVER_GRACE_PERIOD:
        raise RequestError("loan_due_in_past", "dueAt must be later than outAt.", field_name="dueAt")
    if loan.loan_request and not loan.author.is_supervisor:
        validate_request_started(loan.loan_request, at=loan.received_at)


def validate_request_started(request: LoanRequest, *, at: datetime) -> None:
    start_date = get_local_date(request.start_at, request.site.time_zone)
    if get_local_date(at, request.site.time_zone) < start_date:
        raise ConflictError("loan_request_not_started", f"Staff can collect from {start_date}.")


def store_loan(write: Write, loan: Loan) -> None:
    if loan.recorded_offline:
        insert_offline_loan(write, loan)
    else:
        validate_online_loan(loan)
        write.create_row(loan, action="lent")
    evidence = Evidence(
        field_prefix="out",
        record_id=loan.id,
        author=loan.author,
        signer=loan.borrower_user,
        signature_key=loan.out_signature_key,
        condition=loan.out_condition,
        signed_at=loan.out_at,
        recorded_offline=loan.recorded_offline,
    )
    apply_evidence(write, loan, evidence)
    assign_skipped_inspections(write, loan)


def insert_offline_loan(write: Write, loan: Loan) -> None:
    # `loan_open_unique` needs `has_conflict` before the insert.
    related_loans = conflicts.load_related_loans(loan.asset, [loan])
    loan.has_conflict, loan.conflict_reason = conflicts.derive_conflict_state(loan, related_loans)
    write.create_row(loan, action="lent")
    if related_loans:
        conflicts.reconcile_conflicts(write, loan.asset, since=loan.out_at)


def notify_offline_handover(write: Write, loan: Loan, *, is_return_queued: bool) -> None:
    """A queued return may end an overlap, so that one is reported when the return arrives."""
    if not (is_return_queued and loan.conflict_reason == ConflictReason.ASSET_ON_LOAN):
        conflicts.notify_open_conflicts(write, loan.asset)
    if loan.has_conflict and not is_return_queued and is_asset_blocked(loan.asset, at=write.now):
        send_notifications(write, [messages.build_blocked_message(loan, loan.id)])
