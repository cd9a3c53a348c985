from django.db.models import F, Q, QuerySet
from django.db.models.fields.json import KT

from kitproof.assets.wording import describe_asset
from kitproof.core.wording import describe_score
from kitproof.loans.models import Loan, LoanStatus
from kitproof.reports.pdf.tables import Column
from kitproof.reports.pdf.text import AlertText
from kitproof.reports.tabular import csv_columns as columns
from kitproof.reports.tabular.base import Report
from kitproof.reports.wording import describe_event, describe_state


class LoanReport(Report):
    report_type = "loans"
    title = "Loans report"
    ordering = ("out_at", "id")
    csv_columns = {
        "lent_at": columns.build_time_column("out_at"),
        **columns.ASSET_COLUMNS,
        "borrower": columns.build_text_column("borrower_user__name"),
        "issued_by": columns.build_text_column("issued_by__name"),
        "status": "status",
        "signed_due_at": columns.build_time_column("signed_due_at"),
        "due_at": columns.build_time_column("due_at"),
        "returned_at": columns.build_time_column("returned_at"),
        "return_signed_by": columns.build_text_column("return_signer__name"),
        "out_score": KT("out_condition__score"),
        "out_ai_score": KT("out_condition__aiScore"),
        "out_notes": columns.build_text_column(KT("out_condition__notes")),
        "return_score": KT("return_condition__score"),
        "return_ai_score": KT("return_condition__aiScore"),
        "return_notes": columns.build_text_column(KT("return_condition__notes")),
        "conflict_reason": "conflict_reason",
        "settlement_note": columns.build_text_column("settlement_note"),
        **columns.RECORD_COLUMNS,
    }
    pdf_columns = [
        Column("Lent", 11.5),
        Column("Asset", 16),
        Column("Site", 10),
        Column("Borrower", 11),
        Column("Issued by", 11),
        Column("Due back", 11.5),
        Column("Returned", 11.5),
        Column("Status", 7),
        Column("Condition out", 9),
        Column("Condition in", 9),
    ]
    summary_filters = {
        "Loans": Q(),
        "Returned on time": Q(returned_at__lte=F("due_at")),
        "Returned late": Q(returned_at__gt=F("due_at")),
        "On loan, not yet due": Q(status=LoanStatus.ACTIVE),
        "Overdue": Q(status=LoanStatus.OVERDUE),
    }

    def get_visible_rows(self) -> QuerySet[Loan]:
        return Loan.get_visible_rows(self.reader)

    def list_pdf_rows(self) -> list[list[str]]:
        loans = self.rows.select_related("asset", "site", "borrower_user", "issued_by")
        return [build_pdf_row(loan) for loan in loans]


def build_pdf_row(loan: Loan) -> list[str]:
    return [
        describe_event(loan.out_at, loan.site),
        describe_asset(loan.asset),
        loan.site.name,
        loan.borrower_user.name,
        loan.issued_by.name,
        describe_event(loan.due_at, loan.site),
        describe_event(loan.returned_at, loan.site),
        AlertText("In conflict") if loan.has_conflict else describe_state(loan.status),
        describe_score(loan.out_condition["score"]),
        describe_score(loan.return_condition["score"]) if loan.return_condition else "",
    ]
