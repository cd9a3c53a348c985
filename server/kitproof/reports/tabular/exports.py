from collections.abc import Iterator
from itertools import chain
from tempfile import TemporaryFile
from typing import IO

from reportlab.lib.pagesizes import A4, landscape

from kitproof.api_keys.models import ApiKey
from kitproof.core.errors import UnprocessableError
from kitproof.core.times import DEFAULT_TIME_ZONE
from kitproof.documents.formatting import join_lines
from kitproof.reports.mismatches import describe_mismatches
from kitproof.reports.pdf.document import Cover, render_document
from kitproof.reports.pdf.tables import build_data_table, build_summary_tiles
from kitproof.reports.pdf.text import SECTION_STYLE, AlertText, build_paragraph
from kitproof.reports.services import audit_api_key_export, audit_export
from kitproof.reports.tabular.answers import AnswerReport
from kitproof.reports.tabular.assets import AssetReport
from kitproof.reports.tabular.assignments import AssignmentReport
from kitproof.reports.tabular.audit import AuditReport
from kitproof.reports.tabular.base import Report
from kitproof.reports.tabular.certificates import CertificateReport
from kitproof.reports.tabular.csv_files import encode_header
from kitproof.reports.tabular.due_certificates import DueCertificateReport
from kitproof.reports.tabular.inspections import InspectionReport
from kitproof.reports.tabular.issues import IssueReport
from kitproof.reports.tabular.loans import LoanReport
from kitproof.reports.tabular.qualifications import DueQualificationReport, QualificationReport
from kitproof.reports.tabular.workbooks import MAX_COLUMN_COUNT, write_workbook
from kitproof.verification.records import Mismatch

MAX_PDF_ROW_COUNT = 5000
# Nothing is sent until a workbook is complete, and Power Query times out after 100 s.
MAX_XLSX_ROW_COUNT = 50_000
REPORT_CLASSES: dict[str, type[Report]] = {
    report_class.report_type: report_class
    for report_class in (
        AssetReport,
        InspectionReport,
        AnswerReport,
        AssignmentReport,
        LoanReport,
        IssueReport,
        CertificateReport,
        DueCertificateReport,
        QualificationReport,
        DueQualificationReport,
        AuditReport,
    )
}


def export_report_csv(report: Report, api_key: ApiKey | None) -> Iterator[bytes]:
    header = encode_header(report.list_headers())
    audit_report_export(report, "csv", api_key)

    # Unlike `itertools.chain`, a generator passes on `close`, which cancels the query.
    def generate_chunks() -> Iterator[bytes]:
        yield header
        yield from report.generate_csv_rows()

    return generate_chunks()


def export_report_xlsx(report: Report, api_key: ApiKey | None) -> IO[bytes]:
    """Return a temporary file, which is deleted when the caller closes it."""
    validate_row_count(report, MAX_XLSX_ROW_COUNT, "A workbook")
    headers = report.list_headers()
    if len(headers) > MAX_COLUMN_COUNT:
        message = f"A workbook holds at most {MAX_COLUMN_COUNT} columns. Request the CSV."
        raise UnprocessableError("report_too_large", message)
    file = TemporaryFile()  # noqa: SIM115
    write_workbook(file, report.report_type, headers, report.generate_rows())
    audit_report_export(report, "xlsx", api_key)
    file.seek(0)
    return file


def export_report_pdf(report: Report, api_key: ApiKey | None) -> bytes:
    validate_row_count(report, MAX_PDF_ROW_COUNT, "A PDF")
    report.freeze_rows()
    pdf_rows = report.list_pdf_rows()
    mismatches_by_record = report.verify_rows({record for record, _ in pdf_rows})
    rows = [mark_row(cells, mismatches_by_record.get(record, [])) for record, cells in pdf_rows]
    empty_text = "No records in this period." if report.has_period else "No records."
    content = [
        build_paragraph("Summary", SECTION_STYLE),
        build_summary_tiles(report.compute_summary()),
        build_paragraph("Records", SECTION_STYLE),
        build_paragraph(report.pdf_note),
        build_data_table(report.pdf_columns, rows) if rows else build_paragraph(empty_text),
    ]
    cover = Cover(
        title=report.title,
        author=report.reader,
        site_name=report.site.name if report.site else "All sites",
        time_zone=report.site.time_zone if report.site else DEFAULT_TIME_ZONE,
        period=report.period if report.has_period else None,
        api_key_name=api_key.name if api_key else None,
        mismatches=[*chain.from_iterable(mismatches_by_record.values()), *report.find_absent_records()],
    )
    audit_report_export(report, "pdf", api_key)
    return render_document(cover, content, landscape(A4))


def validate_row_count(report: Report, max_row_count: int, file_noun: str) -> None:
    if report.count_rows(limit=max_row_count + 1) > max_row_count:
        message = (
            f"{file_noun} holds at most {max_row_count} rows. Request the CSV, a shorter period or one site."
        )
        raise UnprocessableError("report_too_large", message)


def mark_row(cells: list[str], mismatches: list[Mismatch]) -> list[str]:
    if not mismatches:
        return cells
    *other_cells, last_cell = cells
    return [
        AlertText(cell) for cell in [*other_cells, join_lines(describe_mismatches(mismatches), last_cell)]
    ]


def audit_report_export(report: Report, file_format: str, api_key: ApiKey | None) -> None:
    values = {
        "reportType": report.report_type,
        "fileFormat": file_format,
        **(report.period.audit_values if report.has_period else {}),
        "siteId": report.site.id if report.site else None,
    }
    if api_key:
        audit_api_key_export(api_key=api_key, values=values)
    else:
        audit_export(
            actor=report.reader, row=report.reader.organisation, action="report_exported", values=values
        )
