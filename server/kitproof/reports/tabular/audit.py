from collections.abc import Collection, Iterator, Mapping

from django.db.models import Max, Min, Q, QuerySet

from kitproof.audit_chain.models import AuditEntry
from kitproof.audit_chain.verification import find_invalid_sequences
from kitproof.audit_trail.descriptions import DescribedEntry, describe_entries
from kitproof.audit_trail.visibility import get_visible_audit_entries
from kitproof.documents.formatting import format_instant
from kitproof.reports.pdf.tables import Column
from kitproof.reports.tabular.base import PdfRow, Report
from kitproof.reports.tabular.columns import Cell, convert_to_local_time
from kitproof.verification.records import Mismatch, MismatchReason

HEADERS = [
    "entry",
    "at",
    "user",
    "summary",
    "changes",
    "entity",
    "action",
    "entity_id",
    "time_zone",
    "hash",
]
SEQUENCES_PER_QUERY = 2000
# Excel spills a cell of more than 32,767 characters into the following rows.
MAX_CELL_LENGTH = 32_000


class AuditReport(Report):
    report_type = "audit"
    title = "Audit trail report"
    ordering = ("at", "sequence")
    pdf_columns = [Column("Entry", 6), Column("When", 11), Column("What happened", 33), Column("Details", 50)]
    pdf_note = (
        "Entry numbers skip the entries that are outside this report, such as private notifications. "
        "The fingerprint covers those too."
    )
    summary_filters = {
        "Entries": Q(),
        "About checks": Q(entity__in=["assignment", "inspection"]),
        "About issues": Q(entity="issue"),
        "About loans": Q(entity__in=["loan", "loanRequest", "loanReturn"]),
        "About assets": Q(entity="asset"),
    }

    def select_rows(self) -> QuerySet[AuditEntry]:
        return get_visible_audit_entries(self.reader).filter(self.scope.build_period_filter("at"))

    def list_pdf_rows(self) -> list[PdfRow]:
        described_entries = describe_entries(list(self.rows), self.reader)
        return [(described.entry, build_pdf_row(described)) for described in described_entries]

    def verify_rows(self, rows: Collection[AuditEntry]) -> Mapping[AuditEntry, list[Mismatch]]:
        invalid_sequences = find_invalid_sequences(
            self.reader.organisation_id, [row.sequence for row in rows]
        )
        return {
            entry: [Mismatch("auditEntry", entry.id, MismatchReason.CHANGED)]
            for entry in rows
            if entry.sequence in invalid_sequences
        }

    def find_absent_records(self) -> list[Mismatch]:
        """A removed entry invalidates the entries on either side of it."""
        return []

    def list_headers(self) -> list[str]:
        return HEADERS

    def generate_rows(self) -> Iterator[list[Cell]]:
        bounds = self.rows.aggregate(first=Min("sequence", default=1), last=Max("sequence", default=0))
        for sequence in range(bounds["first"], bounds["last"] + 1, SEQUENCES_PER_QUERY):
            entries = self.rows.filter(sequence__gte=sequence, sequence__lt=sequence + SEQUENCES_PER_QUERY)
            yield from map(build_data_row, describe_entries(list(entries), self.reader))


def describe_changes(described: DescribedEntry) -> str:
    if described.is_erased:
        return "The details were erased to protect personal data."
    return " · ".join(map(str, described.changes))


def build_pdf_row(described: DescribedEntry) -> list[str]:
    local_time = format_instant(described.entry.at, described.time_zone)
    return [str(described.entry.sequence), local_time, described.sentence, describe_changes(described)]


def build_data_row(described: DescribedEntry) -> list[Cell]:
    entry, changes = described.entry, describe_changes(described)
    return [
        entry.sequence,
        convert_to_local_time(entry.at, described.time_zone),
        described.actor_name,
        described.sentence,
        changes if len(changes) <= MAX_CELL_LENGTH else f"{changes[:MAX_CELL_LENGTH]}…",
        entry.entity,
        entry.action,
        entry.entity_id,
        described.time_zone,
        entry.hash,
    ]
