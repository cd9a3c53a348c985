from collections import Counter
from datetime import date
from typing import Any
from uuid import UUID

from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string

from kitproof.accounts.models import Organisation, User
from kitproof.audit_chain.printed_heads import format_printed_hash
from kitproof.audit_chain.selectors import get_chain_head
from kitproof.documents.formatting import format_date
from kitproof.weekly_summary.sections import build_sections
from kitproof.weekly_summary.unsubscribe_links import build_unsubscribe_url

# By section kind.
TILE_STYLES = {
    "blocked": {"label": "Do not use", "color": "#c40909", "background": "#fdecec"},
    "overdue": {"label": "Overdue", "color": "#b54708", "background": "#fef5d6"},
    "expiring": {"label": "To renew", "color": "#006ec2", "background": "#e6f1fa"},
}


def build_summary_context(organisation_id: UUID, today: date) -> dict[str, Any]:
    """Return the template context that all recipients in the organisation share."""
    sections = build_sections(organisation_id, today)
    counts_by_kind: Counter[str] = Counter()
    for section in sections:
        counts_by_kind[section.kind] += section.row_count
    head = get_chain_head(organisation_id)
    return {
        "organisation_name": Organisation.unscoped.get(pk=organisation_id).name,
        "date": format_date(today),
        "tiles": [style | {"count": counts_by_kind[kind]} for kind, style in TILE_STYLES.items()],
        "sections": sections,
        "head_sequence": head.sequence,
        "head_hash": format_printed_hash(head.hash),
    }


def build_summary_email(user: User, summary_context: dict[str, Any]) -> EmailMultiAlternatives:
    unsubscribe_url = build_unsubscribe_url(user)
    context = summary_context | {"unsubscribe_url": unsubscribe_url}
    subject = f"Weekly summary for {context['organisation_name']}, {context['date']}"
    email = EmailMultiAlternatives(
        # A header must not contain a line break.
        subject=" ".join(subject.split()),
        body=render_to_string("weekly_summary/email.txt", context),
        to=[str(user.email)],
        # RFC 8058: a mail client's own Unsubscribe button posts to the URL.
        headers={
            "List-Unsubscribe": f"<{unsubscribe_url}>",
            "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
        },
    )
    email.attach_alternative(render_to_string("weekly_summary/email.html", context), "text/html")
    return email
