"""Each morning's reminders commit together with its `ReminderState`, so they are sent exactly once."""

from datetime import date, timedelta
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from kitproof.accounts.models import Site
from kitproof.core.times import get_local_date
from kitproof.expiries.messages import build_certificate_messages, build_qualification_messages
from kitproof.expiries.models import ReminderState
from kitproof.expiries.selectors import get_current_certificates
from kitproof.notifications.services import send_notifications
from kitproof.qualifications.selectors import get_unrenewed_qualifications
from kitproof.writes.transaction import Write, begin_system_write

# The days from a reminder to `expires_on`. A record has expired on the day after that date.
REMINDER_DAY_COUNTS = (30, 7, -1)
DELAY_AFTER_MIDNIGHT = timedelta(hours=7)


def send_expiry_reminders() -> None:
    reminded_dates = dict(ReminderState.objects.values_list("pk", "reminded_on"))
    for organisation_id, today in compute_reminder_dates().items():
        if reminded_dates.get(organisation_id, date.min) < today:
            with begin_system_write(organisation_id) as write:
                remind_organisation(write, today)


def compute_reminder_dates() -> dict[UUID, date]:
    """Return, by organisation id, the last date whose morning has begun at every site."""
    instant = timezone.now() - DELAY_AFTER_MIDNIGHT
    dates: dict[UUID, date] = {}
    for organisation_id, time_zone in Site.unscoped.values_list("organisation_id", "time_zone").distinct():
        dates[organisation_id] = min(dates.get(organisation_id, date.max), get_local_date(instant, time_zone))
    return dates


def remind_organisation(write: Write, today: date) -> None:
    state, _ = ReminderState.objects.get_or_create(
        pk=write.organisation_id, defaults={"reminded_on": today - timedelta(days=1)}
    )
    is_due = Q()
    for day_count in REMINDER_DAY_COUNTS:
        offset = timedelta(days=day_count)
        is_due |= Q(expires_on__gt=state.reminded_on + offset, expires_on__lte=today + offset)
    certificates = get_current_certificates(write.organisation_id).filter(is_due)
    qualifications = get_unrenewed_qualifications(write.organisation_id).filter(is_due)
    messages = [
        *build_certificate_messages(list(certificates.order_by("expires_on", "id")), today),
        *build_qualification_messages(
            list(qualifications.select_related("qualification_type").order_by("expires_on", "id")), today
        ),
    ]
    send_notifications(write, messages)
    state.reminded_on = today
    state.save()
