from collections.abc import Iterator
from itertools import chain

from reportlab.lib.pagesizes import A4, landscape

from kitproof.core.errors import UnprocessableError
from kitproof.core.times import DEFAULT_TIME_ZONE
from kitproof.documents.formatting import join_lines
from kitproof.reports.mismatches import describe_mismatches
from kitproof.reports.pdf.document import Cover, render_document
from kitproof.reports.pdf.tables import build_data_table, build_summary_tiles
from kitproof.reports.pdf.text import SECTION_STYLE, AlertText, build_paragraph
from kitproof.reports.services import audit_export
from kitproof.reports.tabular.audit import AuditReport
from kitproof.reports.tabular.base import Report
from kitproof.reports.tabular.certificates import CertificateReport
from kitproof.reports.tabular.due_certificates import DueCertificateReport
from kitproof.reports.tabular.inspections import InspectionReport
from kitproof.reports.tabular.issues import IssueReport
from kitproof.reports.tabular.loans import LoanReport
from kitproof.reports.tabular.qualifications import DueQualificationReport, QualificationReport
from kitproof.verification.records import Mismatch

MAX_PDF_ROW_COUNT = 5000
REPORT_CLASSES: dict[str, type[Report]] = {
    report_class.report_type: report_class
    for report_class in (
        InspectionReport,
        LoanReport,
        IssueReport,
        CertificateReport,
        DueCertificateReport,
        QualificationReport,
        DueQualificationReport,
        AuditReport,
    )
}


def export_report_csv(report: Report) -> Iterator[bytes]:
    # The rows are selected first, so that an audit report does not list its own export.
    chunks = report.generate_csv(report.rows)
    audit_report_export(report, "csv")
    return chunks


def export_report_pdf(report: Report) -> bytes:
    if report.restrict_rows(MAX_PDF_ROW_COUNT + 1) > MAX_PDF_ROW_COUNT:
        message = f"A PDF holds at most {MAX_PDF_ROW_COUNT} rows. Request the CSV or a shorter period."
        raise UnprocessableError("report_too_large", message)
    cells_by_record = report.list_pdf_rows()
    mismatches_by_record = report.verify_rows(cells_by_record)
    rows = [
        mark_row(cells, mismatches_by_record.get(record, [])) for record, cells in cells_by_record.items()
    ]
    content = [
        build_paragraph("Summary", SECTION_STYLE),
        build_summary_tiles(report.compute_summary()),
        build_paragraph("Records", SECTION_STYLE),
        build_paragraph(report.pdf_note),
        build_data_table(report.pdf_columns, rows) if rows else build_paragraph("No records in this period."),
    ]
    cover = Cover(
        title=report.title,
        author=report.reader,
        site_name=report.site.name if report.site else "All sites",
        time_zone=report.site.time_zone if report.site else DEFAULT_TIME_ZONE,
        period=report.period,
        mismatches=[*chain.from_iterable(mismatches_by_record.values()), *report.find_absent_records()],
    )
    audit_report_export(report, "pdf")
    return render_document(cover, content, landscape(A4))


def mark_row(cells: list[str], mismatches: list[Mismatch]) -> list[str]:
    if not mismatches:
        return cells
    *other_cells, last_cell = cells
    return [
        AlertText(cell) for cell in [*other_cells, join_lines(describe_mismatches(mismatches), last_cell)]
    ]


def audit_report_export(report: Report, file_format: str) -> None:
    values = {
        "reportType": report.report_type,
        "fileFormat": file_format,
        **report.period.audit_values,
        "siteId": report.site.id if report.site else None,
    }
    audit_export(actor=report.reader, row=report.reader.organisation, action="report_exported", values=values)
