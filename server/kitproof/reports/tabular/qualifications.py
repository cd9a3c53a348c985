from datetime import date

from django.db.models import Q, QuerySet, Value

from kitproof.core.times import DEFAULT_TIME_ZONE, get_end_of_day
from kitproof.documents.formatting import format_instant, join_lines
from kitproof.qualifications.models import Qualification
from kitproof.qualifications.selectors import get_unrenewed_qualifications
from kitproof.reports import documented_records as text
from kitproof.reports.namesakes import describe_user
from kitproof.reports.past_values import annotate_past_values, load_past_instances
from kitproof.reports.pdf.tables import Column
from kitproof.reports.tabular import columns
from kitproof.reports.tabular.base import IntervalReport, PdfRow
from kitproof.reports.tabular.due_certificates import DUE_NOTE, DUE_SUMMARY_FILTERS


class QualificationReport(IntervalReport):
    report_type = "qualifications"
    title = "Qualifications report"
    ordering = ("received_at", "id")
    site_lookup = None
    data_columns = {
        "person": "user__name",
        "type": "qualification_type__name",
        "reference": "reference",
        "expires_on": "expires_on",
        **columns.build_documented_record_columns(Value(DEFAULT_TIME_ZONE)),
        "person_id": "user_id",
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
        "Voided": ~Q(past_voided_at=None),
    }
    pdf_note = "Every qualification that was entered by the end of the period, and had not expired before it."

    def select_rows(self) -> QuerySet[Qualification]:
        period_end = get_end_of_day(self.period.end_date, DEFAULT_TIME_ZONE)
        qualifications = Qualification.get_visible_rows(self.reader).filter(received_at__lte=period_end)
        return annotate_past_values(qualifications.exclude(expires_on__lt=self.period.start_date), self.scope)

    def list_pdf_rows(self) -> list[PdfRow]:
        last_date = self.period.get_last_elapsed_date(DEFAULT_TIME_ZONE)
        qualifications = load_past_instances(self.rows.select_related("user", "qualification_type", "author"))
        return [(qualification, build_pdf_row(qualification, last_date)) for qualification in qualifications]


class DueQualificationReport(QualificationReport):
    report_type = "qualifications-due"
    title = "Qualifications due"
    ordering = ("expires_on", "id")
    summary_filters = DUE_SUMMARY_FILTERS
    pdf_note = DUE_NOTE

    def select_rows(self) -> QuerySet[Qualification]:
        qualifications = get_unrenewed_qualifications(self.reader.organisation_id)
        return annotate_past_values(qualifications.filter(expires_on__lte=self.period.end_date), self.scope)


def build_pdf_row(qualification: Qualification, last_date: date) -> list[str]:
    return [
        describe_user(qualification.user),
        qualification.qualification_type.name,
        qualification.reference,
        text.describe_expiry(qualification.expires_on, last_date),
        join_lines(
            format_instant(qualification.received_at, DEFAULT_TIME_ZONE), describe_user(qualification.author)
        ),
        text.describe_voiding(qualification, DEFAULT_TIME_ZONE) or text.describe_documents(qualification),
    ]
