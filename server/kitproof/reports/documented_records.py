"""Text that every kind of PDF prints about certificates and qualifications."""

from datetime import date

from kitproof.certificates.models import Certificate, StoredDefect
from kitproof.core.documented_records import DocumentedRecord
from kitproof.documents.formatting import (
    describe_choice,
    describe_count,
    format_date,
    format_instant,
    join_lines,
)
from kitproof.qualifications.models import Qualification
from kitproof.reports.namesakes import describe_user
from kitproof.reports.pdf.images import Figure
from kitproof.reports.pdf.text import AlertText


def describe_certificate(certificate: Certificate) -> str:
    return f"{certificate.certificate_type.name} on {format_date(certificate.examined_on)}"


def describe_qualification(qualification: Qualification) -> str:
    return f"{qualification.qualification_type.name} of {describe_user(qualification.user)}"


def describe_examiner(certificate: Certificate) -> str:
    return ", ".join(filter(None, [certificate.examiner_name, certificate.examiner_company]))


def describe_defects(certificate: Certificate) -> str:
    return join_lines(*map(describe_defect, certificate.defects)) or "None"


def describe_defect(defect: StoredDefect) -> str:
    deadline = f", to fix by {format_date(date.fromisoformat(defect['fixBy']))}" if defect["fixBy"] else ""
    return f"{describe_choice(defect['kind'])}{deadline}: {defect['description']}"


def describe_expiry(expires_on: date | None, today: date) -> str:
    if expires_on is None:
        return "Does not expire"
    return AlertText(f"{format_date(expires_on)}, expired") if expires_on < today else format_date(expires_on)


def describe_documents(record: DocumentedRecord) -> str:
    return describe_count(len(record.document_keys), "document") if record.document_keys else "No document"


def describe_voiding(record: DocumentedRecord, time_zone: str) -> str:
    if record.voided_at is None:
        return ""
    return AlertText(join_lines(f"Voided {format_instant(record.voided_at, time_zone)}", record.void_reason))


def list_attachments(record: DocumentedRecord, title: str) -> list[Figure]:
    title += " (voided)" if record.voided_at else ""
    if len(record.document_keys) == 1:
        return [Figure(record.document_keys[0], title)]
    return [
        Figure(key, f"{title}, document {number}") for number, key in enumerate(record.document_keys, start=1)
    ]
