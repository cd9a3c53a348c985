from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime

from reportlab.platypus import Flowable, KeepTogether

from kitproof.assets.models import Asset, Schedule
from kitproof.certificates.models import Certificate
from kitproof.core.documented_records import DocumentedRecord
from kitproof.core.models import FieldRecord
from kitproof.core.times import get_local_date
from kitproof.documents.formatting import format_date, join_lines
from kitproof.inspections.models import Inspection
from kitproof.issues.models import Issue
from kitproof.qualifications.selectors import describe_required_types
from kitproof.reports import documented_records as text
from kitproof.reports.evidence.asset_state import describe_interval
from kitproof.reports.formatting import describe_event, describe_inspection_result, describe_state
from kitproof.reports.namesakes import describe_user
from kitproof.reports.past_state.reconstruction import Holder, PastState
from kitproof.reports.pdf.tables import Column, build_data_table
from kitproof.reports.pdf.text import SECTION_STYLE, AlertText, build_paragraph

COLUMN_WIDTHS = (28, 26, 26, 20)


@dataclass(frozen=True)
class PastStateTables:
    """Words the records of `asset` from the point of view of the instant `at`."""

    asset: Asset
    at: datetime

    @property
    def day(self) -> date:
        return get_local_date(self.at, self.asset.site.time_zone)

    def build_flowables(self, state: PastState, certificates: list[Certificate]) -> list[Flowable]:
        return [
            build_section(
                "Certificates",
                ["Type", "Examined", "Valid to"],
                [self.build_certificate_row(certificate) for certificate in certificates],
                empty_text="It had no certificate.",
            ),
            build_section(
                "Last check of each schedule",
                ["Checklist", "Checked", "Result"],
                [self.build_inspection_row(*pair) for pair in state.last_inspections.items()],
                empty_text="It had no regular check.",
            ),
            build_section(
                "Open issues",
                ["Description", "Reported", "Severity"],
                [self.build_issue_row(issue) for issue in state.rows.issues],
                empty_text="It had no open issue.",
            ),
            build_section(
                "Who held it",
                ["Borrower", "Lent", "Qualification"],
                [self.build_holder_row(holder) for holder in state.holders],
                empty_text="It was not on loan.",
            ),
        ]

    def build_certificate_row(self, certificate: Certificate) -> list[str]:
        return [
            join_lines(
                certificate.certificate_type.name, certificate.reference, text.describe_documents(certificate)
            ),
            join_lines(format_date(certificate.examined_on), text.describe_examiner(certificate)),
            text.describe_expiry(certificate.expires_on, self.day),
            self.describe_receipt(certificate),
        ]

    def build_inspection_row(self, schedule: Schedule, inspection: Inspection | None) -> list[str]:
        name = f"{schedule.template.name}, {describe_interval(schedule)}"
        if inspection is None:
            imported_time = describe_event(schedule.last_passed_at, self.asset.site)
            return [name, imported_time or "Never", "Imported date" if imported_time else "", ""]
        return [
            name,
            describe_event(inspection.checked_at, self.asset.site, inspection.author),
            describe_inspection_result(inspection),
            self.describe_receipt(inspection),
        ]

    def build_issue_row(self, issue: Issue) -> list[str]:
        return [
            issue.description,
            describe_event(issue.reported_at, self.asset.site, issue.author),
            f"To fix by {format_date(issue.fix_by)}" if issue.fix_by else describe_state(issue.severity),
            self.describe_receipt(issue),
        ]

    def build_holder_row(self, holder: Holder) -> list[str]:
        loan = holder.loan
        return [
            describe_user(loan.borrower_user),
            describe_event(loan.out_at, self.asset.site, loan.issued_by),
            self.describe_qualification(holder),
            self.describe_receipt(loan),
        ]

    def describe_qualification(self, holder: Holder) -> str:
        qualification = holder.qualification
        if qualification is None:
            absence = f"Not authorised: no {describe_required_types(self.asset)}"
            return AlertText(absence) if holder.block else "None was required"
        expiry = text.describe_expiry(qualification.expires_on, self.day)
        receipt = self.describe_receipt(qualification)
        description = join_lines(
            qualification.qualification_type.name,
            qualification.reference,
            f"Valid to {expiry}" if qualification.expires_on else expiry,
            receipt if isinstance(receipt, AlertText) else "",
        )
        return AlertText(description) if holder.block or isinstance(receipt, AlertText) else description

    def describe_receipt(self, record: FieldRecord | DocumentedRecord) -> str:
        """Return an `AlertText` if `record` was received or voided after `at`."""
        site = self.asset.site
        receipt_time = describe_event(record.received_at, site)
        if record.received_at > self.at:
            return AlertText(join_lines("Entered later", receipt_time))
        if isinstance(record, DocumentedRecord) and record.voided_at:
            return AlertText(
                join_lines(f"Entered {receipt_time}", text.describe_voiding(record, site.time_zone))
            )
        return receipt_time


def build_section(title: str, headings: Sequence[str], rows: list[list[str]], *, empty_text: str) -> Flowable:
    columns = list(map(Column, [*headings, "Entered"], COLUMN_WIDTHS))
    body = build_data_table(columns, rows) if rows else build_paragraph(empty_text)
    return KeepTogether([build_paragraph(title, SECTION_STYLE), body])
