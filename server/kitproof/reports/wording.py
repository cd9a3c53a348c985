"""Text that both the tabular reports and the evidence PDFs print."""

from datetime import datetime
from typing import Any

from kitproof.accounts.models import Site, User
from kitproof.core.wording import describe_choice, describe_score, format_instant, join_lines
from kitproof.reports.pdf.text import AlertText

ALERT_CHOICES = {"critical", "fail", "open", "out_of_service", "overdue"}


def describe_state(value: str) -> str:
    """Describe a result, severity or status, highlighted if it needs attention."""
    label = "On loan" if value == "active" else describe_choice(value)
    return AlertText(label) if value in ALERT_CHOICES else label


def describe_event(instant: datetime | None, site: Site, user: User | None = None) -> str:
    """Return text such as "8 Jan 2027, 15:30 by Sam Reed", or "" if `instant` is None."""
    if instant is None:
        return ""
    local_time = format_instant(instant, site.time_zone)
    return f"{local_time} by {user.name}" if user else local_time


def describe_condition(condition: dict[str, Any]) -> str:
    ai_score = condition["aiScore"]
    suggestion = f" (AI suggested {describe_score(ai_score)})" if ai_score else ""
    return join_lines(describe_score(condition["score"]) + suggestion, condition["notes"])
