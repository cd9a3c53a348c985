from dataclasses import dataclass, field, replace
from uuid import UUID

from django.db.models import Prefetch
from reportlab.platypus import Flowable

from kitproof.annotations.models import Annotation
from kitproof.core.models import Entity
from kitproof.documents.formatting import describe_choices, join_lines
from kitproof.inspections.models import Inspection
from kitproof.issues.models import Issue
from kitproof.loans.models import Loan
from kitproof.reports.evidence.timeline import TimelineEvent
from kitproof.reports.formatting import describe_event
from kitproof.reports.mismatches import describe_mismatches
from kitproof.reports.past_values import get_period_end
from kitproof.reports.pdf.images import Figure, ImageSet
from kitproof.reports.pdf.tables import Column, build_data_table, build_fact_table, build_warning_box
from kitproof.reports.pdf.text import RECORD_STYLE, build_paragraph
from kitproof.verification.printed_records import verify_printed_rows
from kitproof.verification.records import Mismatch

ANSWER_COLUMNS = [Column("Item", 6), Column("Question", 44), Column("Answer", 18), Column("Note", 32)]


@dataclass(frozen=True, kw_only=True)
class RecordSection:
    """What a PDF prints about one record."""

    # The record first, then each other row that is printed. Related rows loaded with them are verified too.
    rows: list[Entity]
    mismatches: list[Mismatch] = field(default_factory=list)
    heading: str
    timeline_events: list[TimelineEvent]
    facts: list[tuple[str, str]]
    answer_rows: list[list[str]] = field(default_factory=list)
    figures: list[Figure]
    # Signatures and photos of failures, which are the last of `figures` to be left out of a large pack.
    priority_figures: list[Figure]
    # Documents, whose pages follow the last record.
    attachments: list[Figure] = field(default_factory=list)

    def build_flowables(self, images: ImageSet) -> list[Flowable]:
        return [
            build_paragraph(self.heading, RECORD_STYLE),
            *build_warning_box(describe_mismatches(self.mismatches)),
            build_fact_table(self.facts),
            *([build_data_table(ANSWER_COLUMNS, self.answer_rows)] if self.answer_rows else []),
            *images.build_grid(self.figures),
        ]


def verify_sections(organisation_id: UUID, sections: list[RecordSection]) -> list[RecordSection]:
    """Return `sections` with their `mismatches`."""
    mismatches_by_row = verify_printed_rows(
        organisation_id, [row for section in sections for row in section.rows]
    )
    return [
        replace(section, mismatches=[mismatch for row in section.rows for mismatch in mismatches_by_row[row]])
        for section in sections
    ]


def prefetch_annotations() -> Prefetch:
    return Prefetch("annotations", Annotation.unscoped.select_related("author").order_by("written_at"))


def list_closing_facts(record: Inspection | Issue | Loan) -> list[tuple[str, str]]:
    """Return the facts that every kind of field record has."""
    receipt = f"Received {describe_event(record.received_at, record.site)}"
    notes = [
        join_lines(describe_event(annotation.written_at, record.site, annotation.author), annotation.text)
        for annotation in record.annotations.all()
        if annotation.written_at < get_period_end(record)
    ]
    return [
        ("Recorded offline", receipt if record.recorded_offline else ""),
        ("Flagged for review", describe_choices(record.flags)),
        *(("Note added", note) for note in notes),
    ]
