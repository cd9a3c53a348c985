"""Lets an import recognise an erased user without keeping their name or address."""

from uuid import UUID

from django.utils.crypto import salted_hmac

from kitproof.accounts.models import ErasureMarker, User
from kitproof.core.naming import build_user_key


def compute_identity_digest(organisation_id: UUID, name_or_email: str) -> str:
    key_salt = f"erasure-marker:{organisation_id}"
    return salted_hmac(key_salt, build_user_key(name_or_email), algorithm="sha256").hexdigest()


def store_erasure_markers(user: User) -> None:
    digests = [
        compute_identity_digest(user.organisation_id, text) for text in (user.name, user.email) if text
    ]
    ErasureMarker.objects.bulk_create(
        [ErasureMarker(digest=digest) for digest in digests], ignore_conflicts=True
    )


def select_erased_identities(organisation_id: UUID, names_and_emails: list[str]) -> set[str]:
    digests = {text: compute_identity_digest(organisation_id, text) for text in names_and_emails}
    markers = ErasureMarker.objects.in_bulk(digests.values())
    return {text for text, digest in digests.items() if digest in markers}
