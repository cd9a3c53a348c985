from django.db.models import Q, QuerySet, Value
from django.utils import timezone

from kitproof.core.times import DEFAULT_TIME_ZONE, get_end_of_day, get_local_date
from kitproof.documents.formatting import format_instant, join_lines
from kitproof.qualifications.models import Qualification
from kitproof.qualifications.selectors import get_unrenewed_qualifications
from kitproof.reports import documented_records as text
from kitproof.reports.pdf.tables import Column
from kitproof.reports.tabular import csv_columns as columns
from kitproof.reports.tabular.base import DocumentedRecordReport
from kitproof.reports.tabular.due_certificates import DUE_NOTE, DUE_SUMMARY_FILTERS


class QualificationReport(DocumentedRecordReport):
    report_type = "qualifications"
    title = "Qualifications report"
    ordering = ("received_at", "id")
    csv_columns = {
        "person": columns.build_text_column("user__name"),
        "type": columns.build_text_column("qualification_type__name"),
        "reference": columns.build_text_column("reference"),
        "expires_on": "expires_on",
        **columns.build_documented_record_columns(Value(DEFAULT_TIME_ZONE)),
    }
    pdf_columns = [
        Column("Person", 18),
        Column("Qualification", 20),
        Column("Card number", 14),
        Column("Valid to", 14),
        Column("Entered", 16),
        Column("Attached", 18),
    ]
    summary_filters = {
        "Qualifications": Q(),
        "Without a document": Q(document_keys=[]),
        "Voided": ~Q(voided_at=None),
    }
    pdf_note = "Every qualification that was entered by the end of the period, and had not expired before it."

    def __post_init__(self) -> None:
        # A user belongs to no site.
        self.site = None

    def get_visible_rows(self) -> QuerySet[Qualification]:
        return Qualification.get_visible_rows(self.reader)

    def build_row_filter(self) -> Q:
        period_end = get_end_of_day(self.period.end_date, DEFAULT_TIME_ZONE)
        return Q(received_at__lte=period_end) & ~Q(expires_on__lt=self.period.start_date)

    def list_pdf_rows(self) -> dict[Qualification, list[str]]:
        today = get_local_date(timezone.now(), DEFAULT_TIME_ZONE)
        return {
            qualification: [
                qualification.user.name,
                qualification.qualification_type.name,
                qualification.reference,
                text.describe_expiry(qualification.expires_on, today),
                join_lines(
                    format_instant(qualification.received_at, DEFAULT_TIME_ZONE), qualification.author.name
                ),
                text.describe_voiding(qualification, DEFAULT_TIME_ZONE)
                or text.describe_documents(qualification),
            ]
            for qualification in self.rows.select_related("user", "qualification_type", "author")
        }


class DueQualificationReport(QualificationReport):
    report_type = "qualifications-due"
    title = "Qualifications due"
    ordering = ("expires_on", "id")
    summary_filters = DUE_SUMMARY_FILTERS
    pdf_note = DUE_NOTE

    def get_visible_rows(self) -> QuerySet[Qualification]:
        return get_unrenewed_qualifications(self.reader.organisation_id)

    def build_row_filter(self) -> Q:
        return Q(expires_on__lte=self.period.end_date)
