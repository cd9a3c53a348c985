from datetime import timedelta

from celery import shared_task
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from kitproof.accounts.emails import send_link_email
from kitproof.accounts.models import ErasureMarker, LinkPurpose, PasswordLink, Session, User
from kitproof.infrastructure.celery_tasks import enqueue_task, schedule_task
from kitproof.writes.transaction import begin_system_write

FIRST_RETRY_DELAY = timedelta(minutes=1)


@shared_task
def send_password_link(link_id: str) -> None:
    """Make one delivery attempt. The retry is stored first, so it survives a crash of the worker."""
    now = timezone.now()
    due_links = PasswordLink.objects.filter(pk=link_id, next_attempt_at__lte=now)
    link = due_links.select_related("user__organisation").first()
    if link is None:
        return
    retry_at = now + FIRST_RETRY_DELAY * 2**link.attempt_count
    if not due_links.update(next_attempt_at=retry_at, attempt_count=link.attempt_count + 1):
        return  # Another worker has claimed this attempt.
    if link.user:
        deliver_link(link, link.user)
    PasswordLink.objects.filter(pk=link_id).update(next_attempt_at=None)


def deliver_link(link: PasswordLink, user: User) -> None:
    try:
        send_link_email(link, user)
    except Exception:
        store_delivery_result(link, user, has_failed=True)
        raise
    store_delivery_result(link, user, has_failed=False)


def store_delivery_result(link: PasswordLink, user: User, *, has_failed: bool) -> None:
    if link.purpose != LinkPurpose.INVITATION or user.has_invitation_failed == has_failed:
        return
    with begin_system_write(user.organisation_id) as write:
        # The link may have been replaced or used during the attempt.
        if PasswordLink.objects.filter(pk=link.pk).exists():
            write.update_row(write.reload_row(user), has_invitation_failed=has_failed)


@schedule_task(timedelta(seconds=15))
def retry_unsent_password_links() -> None:
    now = timezone.now()
    for link in PasswordLink.objects.filter(next_attempt_at__lte=now, expires_at__gt=now):
        enqueue_task(send_password_link, str(link.id))


@schedule_task(timedelta(hours=1))
def delete_expired_credentials() -> None:
    now = timezone.now()
    PasswordLink.objects.filter(expires_at__lte=now).delete()
    Session.objects.filter(created_at__lt=now - RefreshToken.lifetime).delete()


@schedule_task(timedelta(hours=1))
def delete_expired_erasure_markers() -> None:
    ErasureMarker.objects.filter(expires_on__lte=timezone.localdate()).delete()
