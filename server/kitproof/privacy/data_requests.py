from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from django.utils import timezone

from kitproof.accounts.models import User
from kitproof.accounts.users import check_not_last_admin, reload_editable_user
from kitproof.core.errors import ConflictError, ForbiddenError
from kitproof.core.times import DEFAULT_TIME_ZONE, get_start_of_day
from kitproof.loans.models import Loan
from kitproof.notifications.inbox import dismiss_notifications
from kitproof.notifications.services import send_notifications
from kitproof.privacy import messages
from kitproof.privacy.erasure import erase_user
from kitproof.privacy.models import DataRequest, DataRequestKind, DataRequestStatus
from kitproof.writes.transaction import Write, begin_system_write, begin_write

REMINDER_LEAD_TIME = timedelta(days=7)


def compute_deadline(requested_at: datetime) -> datetime:
    """Return the end of the same UK date in the next month, or of that month's last day if it is shorter."""
    due_date = requested_at.astimezone(ZoneInfo(DEFAULT_TIME_ZONE)).date() + relativedelta(months=1)
    return get_start_of_day(due_date + timedelta(days=1), DEFAULT_TIME_ZONE) - timedelta(seconds=1)


def create_data_request(
    *,
    actor: User,
    kind: str = DataRequestKind.ERASURE,
    user: User | None = None,
    requested_at: datetime | None = None,
    note: str = "",
    client_id: UUID | None = None,
    replaced_client_ids: Sequence[UUID] = (),
) -> DataRequest:
    user = user or actor
    if not actor.is_admin and (user.id != actor.id or requested_at):
        raise ForbiddenError("permission_denied", "Only an Admin may set userId or requestedAt.")
    with begin_write(actor) as write:
        user = reload_editable_user(write, user)
        own_requests = DataRequest.unscoped.filter(recorded_by=actor, status=DataRequestStatus.OPEN)
        for replaced_request in own_requests.filter(pk__in=replaced_client_ids):
            close_request(write, replaced_request, actor=actor, status=DataRequestStatus.WITHDRAWN)
        if has_open_request(user, kind):
            raise ConflictError("data_request_exists", f"User {user.id} has an open {kind} request.")
        requested_at = min(requested_at or write.now, write.now)
        data_request = DataRequest(
            id=client_id or uuid4(),
            organisation_id=actor.organisation_id,
            user=user,
            kind=kind,
            note=note,
            recorded_by=actor,
            requested_at=requested_at,
            due_at=compute_deadline(requested_at),
        )
        write.create_row(data_request, action="recorded")
        send_notifications(write, [messages.build_request_message(data_request)])
    return data_request


def complete_erasure_request(*, actor: User, data_request: DataRequest) -> DataRequest:
    check_kind(data_request, DataRequestKind.ERASURE)
    with begin_write(actor) as write:
        data_request = close_request(write, data_request, actor=actor, status=DataRequestStatus.COMPLETED)
        check_erasable(data_request.user)
        erase_user(write, data_request.user)
        return write.reload_row(data_request)


def repeat_erasure(write: Write, user: User) -> None:
    """Erase `user` again after a restore. A loan that they had returned may be open again, and stays open."""
    open_requests = user.data_requests.filter(kind=DataRequestKind.ERASURE, status=DataRequestStatus.OPEN)
    if data_request := open_requests.first():
        close_request(write, data_request, actor=None, status=DataRequestStatus.COMPLETED)
    erase_user(write, user)


def complete_access_request(*, actor: User, data_request: DataRequest) -> DataRequest:
    check_kind(data_request, DataRequestKind.ACCESS)
    with begin_write(actor) as write:
        return close_request(write, data_request, actor=actor, status=DataRequestStatus.COMPLETED)


def decline_data_request(*, actor: User, data_request: DataRequest, reason: str) -> DataRequest:
    with begin_write(actor) as write:
        data_request = close_request(
            write, data_request, actor=actor, status=DataRequestStatus.DECLINED, reason=reason
        )
        send_notifications(write, [messages.build_decline_message(data_request)])
    return data_request


def withdraw_data_request(*, actor: User, data_request: DataRequest) -> DataRequest:
    with begin_write(actor) as write:
        return close_request(write, data_request, actor=actor, status=DataRequestStatus.WITHDRAWN)


def send_deadline_reminders() -> None:
    open_requests = DataRequest.unscoped.filter(status=DataRequestStatus.OPEN)
    due_requests = open_requests.filter(due_at__lte=timezone.now() + REMINDER_LEAD_TIME)
    for organisation_id in due_requests.values_list("organisation_id", flat=True).distinct():
        with begin_system_write(organisation_id) as write:
            data_requests = due_requests.filter(organisation_id=organisation_id)
            send_notifications(write, [messages.build_reminder_message(row) for row in data_requests])


def has_open_request(user: User, kind: str) -> bool:
    return user.data_requests.filter(kind=kind, status=DataRequestStatus.OPEN).exists()


def check_erasable(user: User) -> None:
    if has_open_request(user, DataRequestKind.ACCESS):
        raise ConflictError("access_request_open", f"User {user.id} has an open access request.")
    check_not_last_admin(user)
    if Loan.get_organisation_rows(user.organisation_id).filter(borrower_user=user, returned_at=None).exists():
        raise ConflictError("user_has_open_loans", f"User {user.id} is the borrower of an open loan.")


def check_kind(data_request: DataRequest, expected_kind: DataRequestKind) -> None:
    if data_request.kind != expected_kind:
        message = f"Request {data_request.id} has the kind {data_request.kind}; expected {expected_kind}."
        raise ConflictError("data_request_kind_mismatch", message)


def close_request(
    write: Write,
    data_request: DataRequest,
    *,
    actor: User | None,
    status: DataRequestStatus,
    reason: str = "",
) -> DataRequest:
    data_request = write.reload_row(data_request)
    if data_request.status != DataRequestStatus.OPEN:
        raise ConflictError("data_request_closed", f"Request {data_request.id} is {data_request.status}.")
    dismiss_notifications(write, [data_request.id])
    return write.update_row(
        data_request,
        action=status.value,
        status=status,
        decided_by=actor,
        decided_at=write.now,
        decision_reason=reason,
    )
