"""A user's week is claimed before their e-mail is sent, so no retry or second worker sends it again."""

import logging
from datetime import date, timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused, SMTPResponseException
from uuid import UUID

from django.core.mail import EmailMessage, get_connection

from kitproof.accounts.models import User
from kitproof.accounts.selectors import get_supervisor_ids
from kitproof.assets.models import Asset
from kitproof.expiries.reminders import compute_reminder_dates
from kitproof.notifications.digests import MIN_PERMANENT_SMTP_CODE, get_reply_code
from kitproof.notifications.models import NotificationKind, NotificationSettings, WeeklySummaryState
from kitproof.weekly_summary.emails import build_summary_context, build_summary_email

logger = logging.getLogger(__name__)


def send_weekly_summaries() -> None:
    for organisation_id, today in compute_reminder_dates().items():
        week_start = today - timedelta(days=today.weekday())
        recipients = list_recipients(organisation_id, week_start)
        if recipients and has_assets_before(organisation_id, week_start):
            context = build_summary_context(organisation_id, today)
            for user in recipients:
                send_email_once(build_summary_email(user, context), user, week_start)


def has_assets_before(organisation_id: UUID, week_start: date) -> bool:
    assets = Asset.get_organisation_rows(organisation_id)
    return assets.filter(archived_at=None, created_at__date__lt=week_start).exists()


def list_recipients(organisation_id: UUID, week_start: date) -> list[User]:
    """An invited user is omitted, since nothing confirms yet that the address is theirs."""
    muted_settings = NotificationSettings.get_organisation_rows(organisation_id).filter(
        muted_kinds__contains=[NotificationKind.WEEKLY_SUMMARY]
    )
    return list(
        User.unscoped.filter(pk__in=get_supervisor_ids(organisation_id), invitation_expires_at=None)
        .exclude(email=None)
        .exclude(pk__in=muted_settings.values("pk"))
        .exclude(pk__in=WeeklySummaryState.objects.filter(week_start__gte=week_start).values("pk"))
    )


def send_email_once(email: EmailMessage, user: User, week_start: date) -> None:
    """The claim is released only if the mail server has said that it did not accept `email`."""
    previous_state, _ = WeeklySummaryState.objects.get_or_create(user=user)
    unclaimed_states = WeeklySummaryState.objects.filter(user=user).exclude(week_start__gte=week_start)
    # The connection opens first, so an unreachable mail server leaves the week unclaimed.
    with get_connection() as connection:
        if not unclaimed_states.update(week_start=week_start):
            return
        try:
            connection.send_messages([email])
        except (SMTPDataError, SMTPRecipientsRefused) as error:
            reply_code = get_reply_code(error)
            logger.warning(
                "The mail server replied %s to the weekly summary of user %s.", reply_code, user.id
            )
            if reply_code < MIN_PERMANENT_SMTP_CODE:
                previous_state.save()
        except SMTPResponseException:
            previous_state.save()
            raise
