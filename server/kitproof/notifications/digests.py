"""E-mails the important notifications that stay unread, since a push cannot reach a closed app."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused

from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone

from kitproof.accounts.models import User
from kitproof.notifications.models import Notification, PendingEmail
from kitproof.notifications.selectors import exclude_muted

EMAIL_DELAY = timedelta(minutes=15)
MIN_PERMANENT_SMTP_CODE = 500

logger = logging.getLogger(__name__)


def queue_emails(notifications: Sequence[Notification]) -> None:
    PendingEmail.objects.bulk_create(
        [PendingEmail(notification_id=row.id, due_at=row.sent_at + EMAIL_DELAY) for row in notifications]
    )


def send_due_digests() -> None:
    """Send each user one e-mail. If the mail server fails, the unsent rows stay queued for the next run."""
    due_emails = PendingEmail.objects.filter(due_at__lte=timezone.now())
    for user in User.unscoped.filter(pk__in=due_emails.values("notification__user_id")):
        with transaction.atomic():
            # A concurrent worker waits for these locks and then finds the rows deleted.
            locked_emails = due_emails.filter(notification__user=user).select_for_update(of=["self"])
            notification_ids = [email.pk for email in locked_emails.order_by("pk")]
            unread_rows = Notification.get_visible_rows(user).filter(pk__in=notification_ids, read_at=None)
            try:
                send_digest(user, list(unread_rows.order_by("-is_urgent", "sent_at", "title")))
            except (SMTPDataError, SMTPRecipientsRefused) as error:
                reply_code = get_reply_code(error)
                logger.warning("The mail server replied %s to the digest of user %s.", reply_code, user.id)
                if reply_code < MIN_PERMANENT_SMTP_CODE:
                    continue
            PendingEmail.objects.filter(pk__in=notification_ids).delete()


def send_digest(user: User, unread_notifications: Sequence[Notification]) -> None:
    notifications = exclude_muted(user.organisation_id, unread_notifications)
    if not (notifications and user.is_active and user.email):
        return
    # An asset's name can hold a line break, which a header cannot.
    subject = " ".join(notifications[0].title.split())
    if len(notifications) > 1:
        subject += f", and {len(notifications) - 1} more"
    body = render_to_string("notifications/digest.txt", {"user": user, "notifications": notifications})
    send_mail(subject, body, None, [user.email])


def get_reply_code(error: SMTPDataError | SMTPRecipientsRefused) -> int:
    if isinstance(error, SMTPDataError):
        return error.smtp_code
    [(reply_code, _)] = error.recipients.values()
    return reply_code
