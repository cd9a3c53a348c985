"""The single-use links of invitations and password resets."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from django.utils import timezone

from kitproof.accounts.models import LinkPurpose, PasswordLink, User
from kitproof.accounts.tasks import retry_unsent_password_links, send_password_link
from kitproof.infrastructure.celery_tasks import enqueue_task

LINK_LIFETIMES = {LinkPurpose.INVITATION: timedelta(days=7), LinkPurpose.RESET: timedelta(hours=1)}


def create_password_link(user: User | None, purpose: LinkPurpose) -> PasswordLink:
    """Store a link and email it after commit."""
    expires_at = timezone.now() + LINK_LIFETIMES[purpose]
    link = PasswordLink.objects.create(user=user, purpose=purpose, expires_at=expires_at)
    enqueue_task(send_password_link, str(link.id))
    return link


def create_invitation_links(users: Sequence[User]) -> datetime:
    """Like `create_password_link`, with one task that finds every link. Returns their expiry."""
    expires_at = timezone.now() + LINK_LIFETIMES[LinkPurpose.INVITATION]
    links = [PasswordLink(user=user, purpose=LinkPurpose.INVITATION, expires_at=expires_at) for user in users]
    if PasswordLink.objects.bulk_create(links):
        enqueue_task(retry_unsent_password_links)
    return expires_at


def request_password_reset(*, email: str) -> None:
    """Store a link even if no user has `email`, so that the response time does not reveal whether one has."""
    create_password_link(User.unscoped.filter(email=email, is_active=True).first(), LinkPurpose.RESET)
