"""The notifications about data requests. They name nobody, so erasure has nothing to redact in them."""

from zoneinfo import ZoneInfo

from kitproof.accounts.selectors import get_admin_ids
from kitproof.core.times import DEFAULT_TIME_ZONE
from kitproof.documents.formatting import format_date
from kitproof.notifications.models import NotificationKind
from kitproof.notifications.services import Message
from kitproof.privacy.models import DataRequest, DataRequestKind

DEADLINE_BODIES: dict[str, str] = {
    DataRequestKind.ERASURE: "Someone has asked for their account to be deleted. Answer by {date}.",
    DataRequestKind.ACCESS: "Someone has asked for a copy of their data. Answer by {date}.",
}


def describe_deadline(data_request: DataRequest) -> str:
    due_date = data_request.due_at.astimezone(ZoneInfo(DEFAULT_TIME_ZONE))
    return DEADLINE_BODIES[data_request.kind].format(date=format_date(due_date))


def build_request_message(data_request: DataRequest) -> Message:
    return Message(
        recipient_ids=get_admin_ids(data_request.organisation_id) - {data_request.recorded_by_id},
        kind=NotificationKind.ASSIGNMENT,
        subject=data_request,
        topic="requested",
        title="New data request",
        body=describe_deadline(data_request),
    )


def build_reminder_message(data_request: DataRequest) -> Message:
    return Message(
        recipient_ids=get_admin_ids(data_request.organisation_id),
        kind=NotificationKind.DUE_SOON,
        subject=data_request,
        topic="due_soon",
        title="Data request not answered",
        body=describe_deadline(data_request),
    )


def build_decline_message(data_request: DataRequest) -> Message:
    return Message(
        recipient_ids=[data_request.user_id],
        kind=NotificationKind.ASSIGNMENT,
        subject=data_request,
        topic="declined",
        title="Data request declined",
        body="Open your request to see why.",
    )
