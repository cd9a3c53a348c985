from django.db.models import Func, IntegerField, Q, QuerySet

from kitproof.assets.formatting import describe_asset
from kitproof.certificates.models import Certificate
from kitproof.documents.formatting import format_date, join_lines
from kitproof.reports import documented_records as text
from kitproof.reports.pdf.tables import Column
from kitproof.reports.tabular import csv_columns as columns
from kitproof.reports.tabular.base import DocumentedRecordReport

EXAMINATION_COLUMNS = {
    "type": columns.build_text_column("certificate_type__name"),
    "examined_on": "examined_on",
    "expires_on": "expires_on",
    "examiner": columns.build_text_column("examiner_name"),
    "examiner_company": columns.build_text_column("examiner_company"),
    "reference": columns.build_text_column("reference"),
}


class CertificateReport(DocumentedRecordReport):
    report_type = "certificates"
    title = "Certificates report"
    ordering = ("examined_on", "id")
    csv_columns = {
        **columns.ASSET_COLUMNS,
        **EXAMINATION_COLUMNS,
        "defect_count": Func("defects", function="jsonb_array_length", output_field=IntegerField()),
        "current": columns.build_boolean_column("is_current"),
        **columns.build_documented_record_columns("site__time_zone"),
    }
    pdf_columns = [
        Column("Examined", 9),
        Column("Asset", 17),
        Column("Type", 17),
        Column("Examiner", 14),
        Column("Valid to", 10),
        Column("Defects", 19),
        Column("Report", 14),
    ]
    summary_filters = {
        "Certificates": Q(),
        "With defects": ~Q(defects=[]),
        "Without a document": Q(document_keys=[]),
        "Voided": ~Q(voided_at=None),
    }
    pdf_note = "Every certificate whose dates cover part of the period."

    def get_visible_rows(self) -> QuerySet[Certificate]:
        return Certificate.get_visible_rows(self.reader)

    def build_row_filter(self) -> Q:
        covers_period = Q(examined_on__lte=self.period.end_date, expires_on__gte=self.period.start_date)
        return covers_period & Q(site=self.site) if self.site else covers_period

    def list_pdf_rows(self) -> dict[Certificate, list[str]]:
        return {
            certificate: [
                format_date(certificate.examined_on),
                join_lines(describe_asset(certificate.asset), certificate.site.name),
                certificate.certificate_type.name,
                text.describe_examiner(certificate),
                format_date(certificate.expires_on),
                text.describe_defects(certificate),
                text.describe_voiding(certificate, certificate.site.time_zone)
                or join_lines(certificate.reference, text.describe_documents(certificate)),
            ]
            for certificate in self.rows.select_related("asset", "site", "certificate_type")
        }
