"""A link's token is its signed id, so neither the database nor the task queue holds a usable one."""

from django.conf import settings
from django.core.signing import BadSignature, Signer
from django.urls import reverse
from django.utils import timezone

from kitproof.accounts.models import PasswordLink


def create_signer() -> Signer:
    return Signer(salt="kitproof.accounts.password_link", sep=".")


def build_link_url(link: PasswordLink) -> str:
    return settings.PUBLIC_URL + reverse("set-password", query={"token": create_signer().sign(link.id.hex)})


def find_valid_link(token: str) -> PasswordLink | None:
    try:
        link_id = create_signer().unsign(token)
    except BadSignature:
        return None
    links = PasswordLink.objects.select_related("user__organisation")
    return links.filter(pk=link_id, expires_at__gt=timezone.now(), user__is_active=True).first()
