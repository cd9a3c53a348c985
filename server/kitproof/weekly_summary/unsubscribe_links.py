"""A link's token is the signed id of its user. It does not expire, and can only mute the weekly summary."""

from django.conf import settings
from django.core.signing import BadSignature, Signer
from django.urls import reverse

from kitproof.accounts.models import User


def create_signer() -> Signer:
    return Signer(salt="kitproof.weekly_summary.unsubscribe", sep=".")


def build_unsubscribe_url(user: User) -> str:
    return settings.PUBLIC_URL + reverse("unsubscribe", query={"token": create_signer().sign(user.id.hex)})


def find_token_user(token: str) -> User | None:
    try:
        user_id = create_signer().unsign(token)
    except BadSignature:
        return None
    return User.unscoped.filter(pk=user_id, erased_at=None).first()
