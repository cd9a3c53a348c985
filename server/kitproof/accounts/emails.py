from django.core.mail import send_mail
from django.template.loader import render_to_string

from kitproof.accounts.link_tokens import build_link_url
from kitproof.accounts.models import LinkPurpose, PasswordLink, User

SUBJECTS: dict[str, str] = {
    LinkPurpose.INVITATION: "Join {organisation_name} on Kitproof",
    LinkPurpose.RESET: "Reset your Kitproof password",
}


def send_link_email(link: PasswordLink, user: User) -> None:
    context = {
        "name": user.name,
        # A header must not contain a line break.
        "organisation_name": " ".join(user.organisation.name.split()),
        "url": build_link_url(link),
    }
    send_mail(
        subject=SUBJECTS[link.purpose].format(**context),
        message=render_to_string(f"accounts/emails/{link.purpose}.txt", context),
        html_message=render_to_string(f"accounts/emails/{link.purpose}.html", context),
        from_email=None,
        recipient_list=[str(user.email)],
    )
