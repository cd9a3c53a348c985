"""The expiry reminders. Each function takes its records earliest first."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from kitproof.accounts.selectors import get_supervisor_ids
from kitproof.assets.formatting import describe_asset
from kitproof.certificates.models import Certificate
from kitproof.documents.formatting import format_date
from kitproof.notifications.models import NotificationKind
from kitproof.notifications.services import Message
from kitproof.qualifications.models import Qualification

ExpiringRecord = Certificate | Qualification

PERIODS_BY_MAX_DAY_COUNT = {-1: "expired", 7: "due within 7 days", 30: "due within 30 days"}


def build_certificate_messages(certificates: Sequence[Certificate], today: date) -> list[Message]:
    if not certificates:
        return []
    first = certificates[0]
    record_name = f"{first.certificate_type.name} for {describe_asset(first.asset)}"
    supervisor_ids = get_supervisor_ids(first.organisation_id)
    return [build_message(certificates, supervisor_ids, record_name=record_name, today=today)]


def build_qualification_messages(qualifications: Sequence[Qualification], today: date) -> list[Message]:
    """Return one message for the Supervisors, which names no user, and one for each holder."""
    if not qualifications:
        return []
    first = qualifications[0]
    record_name = f"Someone's {first.qualification_type.name}"
    supervisor_ids = get_supervisor_ids(first.organisation_id)
    rows_by_user_id = defaultdict(list)
    for qualification in qualifications:
        rows_by_user_id[qualification.user_id].append(qualification)
    holder_messages = [
        build_message(rows, [user_id], record_name=f"Your {rows[0].qualification_type.name}", today=today)
        for user_id, rows in rows_by_user_id.items()
    ]
    return [
        build_message(qualifications, supervisor_ids, record_name=record_name, today=today),
        *holder_messages,
    ]


def build_message(
    records: Sequence[ExpiringRecord], recipient_ids: list[UUID], *, record_name: str, today: date
) -> Message:
    """`record_name` names the first of `records`, and is used if it is the only one."""
    noun = records[0].entity_name
    expiry_dates = [record.expires_on for record in records if record.expires_on]
    if len(records) > 1:
        title, body = f"{len(records):,} {noun}s to renew", summarise_dates(expiry_dates, today)
    elif expiry_dates[0] < today:
        title, body = f"{noun} expired", f"{record_name} expired on {format_date(expiry_dates[0])}."
    else:
        title, body = f"{noun} expires soon", f"{record_name} expires on {format_date(expiry_dates[0])}."
    return Message(
        recipient_ids=recipient_ids,
        kind=NotificationKind.EXPIRY,
        subject=records[0],
        all_subjects=records,
        # A Supervisor who holds every one of `records` gets only the holder's message.
        topic=f"expiry:{today}:{len(records)}",
        title=title.capitalize(),
        body=body,
    )


def summarise_dates(expiry_dates: Sequence[date], today: date) -> str:
    """Return text such as "2 expired, 34 due within 30 days"."""
    counts = Counter(describe_period((expires_on - today).days) for expires_on in expiry_dates)
    return ", ".join(f"{count:,} {period}" for period, count in counts.items())


def describe_period(day_count: int) -> str:
    return next(period for max_count, period in PERIODS_BY_MAX_DAY_COUNT.items() if day_count <= max_count)
