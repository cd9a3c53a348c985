from collections.abc import Iterable
from datetime import datetime
from typing import NamedTuple

from reportlab.platypus import Flowable

from kitproof.accounts.models import Site, User
from kitproof.reports.formatting import describe_event
from kitproof.reports.namesakes import describe_user
from kitproof.reports.pdf.tables import Column, build_data_table
from kitproof.reports.pdf.text import SECTION_STYLE, build_paragraph

TIMELINE_COLUMNS = [Column("When", 20), Column("What", 18), Column("Who", 24), Column("Outcome", 38)]


class TimelineEvent(NamedTuple):
    at: datetime
    site: Site
    user: User
    title: str
    outcome: str


def build_timeline(events: Iterable[TimelineEvent]) -> list[Flowable]:
    """Return a table of `events`, oldest first. Simultaneous events keep their order."""
    rows = [
        [describe_event(event.at, event.site), event.title, describe_user(event.user), event.outcome]
        for event in sorted(events, key=lambda event: event.at)
    ]
    if not rows:
        return []
    return [build_paragraph("Timeline", SECTION_STYLE), build_data_table(TIMELINE_COLUMNS, rows)]
