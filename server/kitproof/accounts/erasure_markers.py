"""Lets an import recognise the address of a recently erased user without keeping it.

A name gets no marker: it does not identify one user, and a match would disclose the erasure.
"""

from collections.abc import Iterable
from uuid import UUID

from dateutil.relativedelta import relativedelta
from django.utils import timezone
from django.utils.crypto import salted_hmac

from kitproof.accounts.models import ErasureMarker, User

# It ends on the first of a month, because an exact time would match the `erased_at` of one user.
MARKER_LIFETIME = relativedelta(years=1, day=1)


def compute_email_digest(organisation_id: UUID, email: str) -> str:
    return salted_hmac(f"erasure-marker:{organisation_id}", email.lower(), algorithm="sha256").hexdigest()


def store_erasure_marker(user: User) -> None:
    if user.email:
        ErasureMarker.objects.update_or_create(
            digest=compute_email_digest(user.organisation_id, user.email),
            defaults={"expires_on": timezone.localdate() + MARKER_LIFETIME},
        )


def select_erased_emails(organisation_id: UUID, emails: Iterable[str]) -> set[str]:
    emails_by_digest = {compute_email_digest(organisation_id, email): email for email in emails}
    return {emails_by_digest[digest] for digest in ErasureMarker.objects.in_bulk(emails_by_digest)}
