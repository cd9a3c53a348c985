from django.db.models import Q, QuerySet

from kitproof.assets.formatting import describe_asset
from kitproof.certificates.models import Certificate
from kitproof.documents.formatting import format_date, join_lines
from kitproof.reports import documented_records as text
from kitproof.reports.past_values import annotate_past_values, load_past_instances
from kitproof.reports.pdf.tables import Column
from kitproof.reports.tabular import columns
from kitproof.reports.tabular.base import IntervalReport, PdfRow

EXAMINATION_COLUMNS = {
    "type": "certificate_type__name",
    "examined_on": "examined_on",
    "expires_on": "expires_on",
    "examiner": "examiner_name",
    "examiner_company": "examiner_company",
    "reference": "reference",
}


class CertificateReport(IntervalReport):
    report_type = "certificates"
    title = "Certificates report"
    ordering = ("examined_on", "id")
    data_columns = {
        **columns.ASSET_COLUMNS,
        **EXAMINATION_COLUMNS,
        "defect_count": columns.build_length_column("defects"),
        "current": "past_is_current",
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
        "Voided": ~Q(past_voided_at=None),
    }
    pdf_note = "Every certificate whose dates cover part of the period, as it stood at the end of the period."

    def select_rows(self) -> QuerySet[Certificate]:
        certificates = Certificate.get_visible_rows(self.reader).filter(
            examined_on__lte=self.period.end_date, expires_on__gte=self.period.start_date
        )
        return annotate_past_values(certificates, self.scope)

    def list_pdf_rows(self) -> list[PdfRow]:
        certificates = load_past_instances(self.rows.select_related("asset", "site", "certificate_type"))
        return [(certificate, build_pdf_row(certificate)) for certificate in certificates]


def build_pdf_row(certificate: Certificate) -> list[str]:
    return [
        format_date(certificate.examined_on),
        join_lines(describe_asset(certificate.asset), certificate.site.name),
        certificate.certificate_type.name,
        text.describe_examiner(certificate),
        format_date(certificate.expires_on),
        text.describe_defects(certificate),
        text.describe_voiding(certificate, certificate.site.time_zone)
        or join_lines(certificate.reference, text.describe_documents(certificate)),
    ]
